import { legRef, rematchLegs } from '@offline-transit/timetable/queries';
import type { TimetableQuery } from '@/core/database';
import {
  alightingParams,
  linkedAlighting,
  type Alighting,
} from '@/core/domain';
import { useLinkParams } from '@/core/use-link-params';
import { useLinkedQuery } from '@/core/use-linked-query';

/** What the screen's link names, also after a sync. */
export function useAlighting(): TimetableQuery<Alighting> {
  const ids = useLinkParams();
  return useLinkedQuery<Alighting>(['alighting'], {
    ids,
    find: (timetable) => linkedAlighting(timetable, ids),
    async rematch(timetable, earlier) {
      const { legs } = await rematchLegs(timetable, earlier.legs.map(legRef));
      return legs && { legs, leg: earlier.leg };
    },
    idsOf: alightingParams,
  });
}
