import type { Point } from '@offline-transit/timetable/geo';
import {
  loadStopCalls,
  nearestStations,
  type Mode,
  type NearbyStation,
  type StopCalls,
  type Timetable,
} from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';

export const FAR_AWAY_M = 10_000;

export interface NearestStation extends NearbyStation {
  stopCalls: StopCalls;
}

export interface NearestStations {
  from: Point;
  mode: Mode;
  stations: NearestStation[];
}

export async function nearestWithCalls(
  timetable: Timetable,
  from: Point,
  mode: Mode,
  at: Instant,
): Promise<NearestStations> {
  const stations = (await nearestStations(timetable, from, mode, { at })).map(
    async (nearby) => ({
      ...nearby,
      stopCalls: await loadStopCalls(timetable, nearby, mode),
    }),
  );
  return { from, mode, stations: await Promise.all(stations) };
}
