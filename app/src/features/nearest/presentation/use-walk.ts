import { metresBetween, type Point } from '@offline-transit/timetable/geo';
import { walkingTarget } from '@offline-transit/timetable/queries';
import { useTimetableQuery } from '@/core/database';
import {
  FAR_AWAY_M,
  type NearestStation,
  type NearestStations,
} from '../domain/nearest-stations';

export interface StopWalk {
  distanceM: number;
  path: Point[];
  straight: boolean;
  /** Of a path. A straight line's are the station's own. */
  walkMin?: number;
}

/** The way to one of the stations found, unless it is too far to think of. */
export function useWalk(
  found: NearestStations | null | undefined,
  to: NearestStation | undefined,
): StopWalk | undefined {
  const stop = to && to.distanceM <= FAR_AWAY_M ? to.stop : undefined;
  const { data } = useTimetableQuery(
    ['walk', found?.from, found?.mode, stop?.id],
    async (timetable) => {
      if (!found || !stop) return undefined;
      const { from, mode } = found;
      const end = await walkingTarget(timetable, stop, from, mode);
      const distanceM = metresBetween(from, end);
      return { stop, walk: { distanceM, path: [from, end], straight: true } };
    },
  );
  // The last answer stays while the next is found, and may be another stop's.
  return data?.stop.id === stop?.id ? data?.walk : undefined;
}
