import type { Point } from '@offline-transit/timetable/geo';
import {
  loadStopCalls,
  modesIn,
  nearestStations,
  type Mode,
  type NearbyStation,
  type StopCalls,
  type Timetable,
} from '@offline-transit/timetable/queries';
import type { Instant } from '@offline-transit/timetable/time';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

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

/** As many stations as one mode gives, of either where both are asked for. */
export async function nearestInModes(
  timetable: Timetable,
  from: Point,
  mode: Mode | 'all',
  at: Instant,
): Promise<NearbyStation[]> {
  const lists = await Promise.all(
    modesIn(mode).map((each) => nearestStations(timetable, from, each, { at })),
  );
  const merged = sortBy(lists.flat(), ['distanceM']);
  const count = Math.max(...lists.map(({ length }) => length));
  return uniqBy(merged, ({ station }) => station.id).slice(0, count);
}
