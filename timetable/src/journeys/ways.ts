import { serviceDaysTouching } from '../calendar/service-days';
import type { Mode } from '../format/modes';
import { unpack } from '../format/packed';
import type { Call, Pattern } from '../network/pattern';
import type { Station } from '../network/station';
import type { TripTimes } from '../network/trip-times';
import { callsAtStation } from '../tables/patterns';
import type { Timetable } from '../tables/timetable';
import type { Instant } from '../time/dates';

/** A pattern that leaves the origin, or that reaches the destination. */
export interface Way {
  pattern: Pattern;
  stations: number[];
  /** Where riders get on at the origin, or off at the destination. */
  calls: Call[];
  /** Its trips on the service days that the search can touch. */
  runs: TripTimes[];
}

/** A stretch on one vehicle. */
export interface Ride {
  way: Way;
  run: TripTimes;
  board: number;
  alight: number;
  departure: Instant;
  arrival: Instant;
}

export interface WaySearch {
  station: Station;
  mode: Mode;
  /** What a call must allow: getting on, or getting off. */
  end: 'pickup' | 'dropOff';
  from: Instant;
  until: Instant;
}

export async function loadWays(
  timetable: Timetable,
  { station, mode, end, from, until }: WaySearch,
): Promise<Way[]> {
  const days = [...serviceDaysTouching(timetable, from, until)];
  const ways: Way[] = [];
  for (const call of await callsAtStation(timetable, station)) {
    const { pattern } = call;
    if (pattern.line.mode !== mode || call[end] === 'none') continue;
    if (ways.at(-1)?.pattern !== pattern) {
      const runs = days.flatMap((day) => pattern.trips.runningOn(day));
      const stations = runs.length > 0 ? unpack(pattern.stations) : [];
      ways.push({ pattern, stations, calls: [], runs });
    }
    ways.at(-1)!.calls.push(call);
  }
  return ways;
}
