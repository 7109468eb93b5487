import { walkMinutes } from '@offline-transit/timetable/geo';
import { walkToStop, type Walk } from '@offline-transit/timetable/streets';
import { useStreetsQuery, useTimetable } from '@/core/database';
import {
  FAR_AWAY_M,
  type NearestStation,
  type NearestStations,
} from '../domain/nearest-stations';

export interface StopWalk extends Walk {
  straight: boolean;
  /** Of a path. A straight line's are the station's own. */
  walkMin?: number;
}

/** The way to one of the stations found, unless it is too far to think of. */
export function useWalk(
  found: NearestStations | null | undefined,
  to: NearestStation | undefined,
): StopWalk | undefined {
  const timetable = useTimetable();
  // Just after a sync, the stations are still those of the earlier timetable.
  const current = to?.stopCalls.timetable === timetable;
  const stop = current && to.distanceM <= FAR_AWAY_M ? to.stop : undefined;
  const { data } = useStreetsQuery(
    ['walk', found?.from.lat, found?.from.lon, found?.mode, stop?.id],
    async (streets) => {
      if (!found || !stop) return undefined;
      const { from, mode } = found;
      const walk = await walkToStop(timetable, streets, from, stop, mode);
      const walkMin = walk.straight ? undefined : walkMinutes(walk.distanceM);
      return { ...walk, walkMin, stopId: stop.id };
    },
  );
  // The last answer stays while the next is found, and may be another stop's.
  return data && data.stopId === stop?.id ? data : undefined;
}
