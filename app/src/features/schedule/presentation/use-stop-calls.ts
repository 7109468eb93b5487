import { MODES } from '@offline-transit/timetable/queries';
import type { TimetableQuery } from '@/core/database';
import { useMode } from '@/core/mode';
import { useLinkParams } from '@/core/use-link-params';
import { useLinkedQuery } from '@/core/use-linked-query';
import {
  findLinkedStop,
  rematchLinkedStop,
  type LinkedStop,
} from '../domain/linked-stop';

/** What calls at the link's station or stop, in its mode or else the rider's. */
export function useStopCalls(): TimetableQuery<LinkedStop> {
  const { id = '', mode: linked } = useLinkParams();
  const chosen = useMode();
  const wanted = MODES.find((mode) => mode === linked) ?? chosen;
  return useLinkedQuery(['stop', wanted], {
    ids: { id },
    find: (timetable) => findLinkedStop(timetable, id, wanted),
    rematch: rematchLinkedStop,
    idsOf: (stop) => ({ id: stop.id }),
  });
}
