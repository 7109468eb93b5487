import {
  MODES,
  findStops,
  loadStopCalls,
  type Mode,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import { useTimetableQuery, type TimetableQuery } from '@/core/database';
import { useMode } from '@/core/mode';
import { useLinkParams } from '@/core/use-link-params';

export interface LinkedStop {
  stopCalls: StopCalls;
  mode: Mode;
}

/** What calls at the link's station or stop, in its mode or else the rider's. */
export function useStopCalls(): TimetableQuery<LinkedStop> {
  const { id = '', mode: linked } = useLinkParams();
  const chosen = useMode();
  const wanted = MODES.find((mode) => mode === linked) ?? chosen;
  return useTimetableQuery(['stop', id, wanted], async (timetable) => {
    const found = await findStops(timetable, id);
    if (!found) return undefined;
    // A link can open a stop that only the other mode serves.
    const modes = found.stops.flatMap((stop) => stop.modes);
    const mode = modes.includes(wanted) ? wanted : (modes[0] ?? wanted);
    return { stopCalls: await loadStopCalls(timetable, found, mode), mode };
  });
}
