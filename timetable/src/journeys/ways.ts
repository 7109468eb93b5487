import type { Mode } from '../format/modes';
import { unpack } from '../format/packed';
import type { CallRow, PatternRow } from '../format/rows';
import type { Line } from '../network/line';
import {
  PatternTrips,
  TRIPS_COLUMNS,
  callTimes,
} from '../network/pattern-trips';
import type { CallTimes, TripsRow } from '../network/pattern-trips';
import type { Station } from '../network/station';
import { daysRunningOver } from '../time/coverage';
import { dayOf } from '../time/dates';
import type { Day, Instant } from '../time/dates';
import type { Timetable } from '../timetable';

/** A call as the search needs it. */
export interface WayCall {
  position: number;
  times: CallTimes;
}

/** One of a pattern's trips on one service day. */
export interface Run {
  trip: number;
  day: Day;
  dayStart: Instant;
}

/** A pattern that leaves the origin, or that reaches the destination. */
export interface Way {
  pattern: number;
  key: string;
  feed: number;
  line: Line;
  firstCall: number;
  stations: number[];
  trips: PatternTrips;
  /** Where riders get on at the origin, or off at the destination. */
  calls: WayCall[];
  /** Its runs on the service days that the search can touch. */
  runs: Run[];
}

/** A stretch on one vehicle. */
export interface Ride {
  way: Way;
  run: Run;
  board: number;
  alight: number;
  departure: Instant;
  arrival: Instant;
}

export function leaves(way: Way, run: Run, call: WayCall): Instant {
  return run.dayStart + way.trips.departure(run.trip, call.times);
}

export function arrives(way: Way, run: Run, call: WayCall): Instant {
  return run.dayStart + way.trips.arrival(run.trip, call.times);
}

type WayRow = TripsRow &
  Pick<CallRow, 'id' | 'pattern' | 'departures' | 'dwells'> &
  Pick<PatternRow, 'key' | 'feed' | 'line' | 'firstCall' | 'stations'>;

export interface WaySearch {
  station: Station;
  mode: Mode;
  /** The column that must allow it: getting on, or getting off. */
  end: 'pickup' | 'dropOff';
  from: Instant;
  until: Instant;
}

export async function loadWays(
  timetable: Timetable,
  { station, mode, end, from, until }: WaySearch,
): Promise<Way[]> {
  const { sql, header, zone } = timetable;
  const rows = await sql.all<WayRow>(
    `SELECT call.id, call.pattern, departures, dwells, key, pattern.feed, line,
       firstCall, stations, ${TRIPS_COLUMNS}
     FROM stop JOIN call ON call.stop = stop.id
     JOIN pattern ON pattern.id = call.pattern
     WHERE stop.station = ? AND ${end} <> 1 ORDER BY call.id`,
    [station.row],
  );

  const days: Omit<Run, 'trip'>[] = [];
  const firstDay = dayOf(zone.wallTime(from).date) - daysRunningOver(header);
  for (let day = firstDay; zone.serviceDayStart(day) <= until; day++) {
    const dayStart = zone.serviceDayStart(day);
    if (dayStart + header.latestSecond >= from) days.push({ day, dayStart });
  }

  const ways: Way[] = [];
  for (const row of rows) {
    const line = timetable.lines[row.line]!;
    if (line.mode !== mode) continue;
    if (ways.at(-1)?.pattern !== row.pattern) {
      const trips = new PatternTrips(header.services, row);
      const runs = days.flatMap(({ day, dayStart }) =>
        trips.runningOn(day).map((trip) => ({ trip, day, dayStart })),
      );
      ways.push({
        pattern: row.pattern,
        key: row.key,
        feed: row.feed,
        line,
        firstCall: row.firstCall,
        stations: runs.length > 0 ? unpack(row.stations) : [],
        trips,
        calls: [],
        runs,
      });
    }
    const position = row.id - row.firstCall;
    ways.at(-1)!.calls.push({ position, times: callTimes(row) });
  }
  return ways;
}
