import type { Point } from '@offline-transit/timetable/geo';
import {
  loadStopCalls,
  nearestStations,
  type Departure,
  type Mode,
  type NearbyStation,
  type StopCalls,
  type StopSchedule,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { MINUTE, type Instant } from '@offline-transit/timetable/time';

export interface NearestStations {
  mode: Mode;
  stations: (NearbyStation & { stopCalls: StopCalls })[];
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
  return { mode, stations: await Promise.all(stations) };
}

export interface NextDeparture {
  departure: Departure;
  /** It leaves before the walk would end. */
  tooSoon: boolean;
}

/**
 * For each line and destination, soonest first: its next departure, then the
 * first after it that the rider can catch or, failing that, its last.
 */
export function nextByGroup(
  { groups, from }: StopSchedule,
  walkMin: number,
): NextDeparture[][] {
  // `from` is the start of this minute, so the walk ends a little after this.
  const arrival = from + walkMin * MINUTE;
  return groups
    .filter(({ departures }) => departures.length > 0)
    .map(({ departures: [next, ...later] }) =>
      [next, later.find(({ at }) => at > arrival) ?? later.at(-1)]
        .filter((departure) => departure !== undefined)
        .map((departure) => ({ departure, tooSoon: departure.at <= arrival })),
    );
}
