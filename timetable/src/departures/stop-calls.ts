import type { Mode } from '../format/modes';
import type { CallRow, PatternRow } from '../format/rows';
import type { Stop } from '../network/stop';
import type { Line } from '../network/line';
import {
  PatternTrips,
  TRIPS_COLUMNS,
  pickDropOf,
  callTimes,
} from '../network/pattern-trips';
import type { PickDrop, CallTimes, TripsRow } from '../network/pattern-trips';
import type { StationStops } from '../stations/find-stops';
import type { Timetable } from '../timetable';
import { tellApart } from './via';
import type { HeadsignGroup, GroupCall } from './via';

export interface StopCall extends GroupCall {
  patternKey: string;
  feed: number;
  stop: Stop;
  pickup: PickDrop;
  approximate: boolean;
  times: CallTimes;
}

/**
 * All that calls at a stop, on any date. It is read once, and then answers
 * every date and time without waiting on SQLite.
 */
export interface StopCalls extends StationStops {
  timetable: Timetable;
  calls: StopCall[];
  lines: Line[];
}

type BoardRow = TripsRow &
  Pick<CallRow, 'stop' | 'pattern' | 'pickup' | 'approximate' | 'departures'> &
  Pick<PatternRow, 'key' | 'feed' | 'line' | 'direction' | 'headsign'> & {
    position: number;
  };

/** @param mode Leaves out the other mode's lines. */
export async function loadStopCalls(
  timetable: Timetable,
  stationStops: StationStops,
  mode?: Mode,
): Promise<StopCalls> {
  const rows = await timetable.sql.all<BoardRow>(
    `SELECT call.stop, call.pattern, call.id - firstCall AS position, pickup,
       approximate, departures, key, feed, line, direction,
       coalesce(call.headsign, pattern.headsign) AS headsign, ${TRIPS_COLUMNS}
     FROM call JOIN pattern ON pattern.id = call.pattern
     WHERE call.stop IN (SELECT value FROM json_each(?))
     ORDER BY line, direction, call.id`,
    [JSON.stringify(stationStops.stops.map((stop) => stop.row))],
  );

  const groups = new Map<string, HeadsignGroup>();
  const calls: StopCall[] = [];
  for (const row of rows) {
    const line = timetable.lines[row.line]!;
    if (mode && line.mode !== mode) continue;
    const { direction, headsign } = row;
    const key = `${row.line} ${direction} ${headsign}`;
    let group = groups.get(key);
    if (!group) {
      const order = groups.size;
      group = { order, line, direction, headsign, via: null, aside: null };
      groups.set(key, group);
    }
    calls.push({
      group,
      pattern: row.pattern,
      patternKey: row.key,
      position: row.position,
      feed: row.feed,
      stop: stationStops.stops.find((stop) => stop.row === row.stop)!,
      pickup: pickDropOf(row.pickup),
      approximate: row.approximate === 1,
      trips: new PatternTrips(timetable.header.services, row),
      times: callTimes(row),
    });
  }
  await tellApart(timetable, calls.filter(canBoard));
  const lines = [...new Set(calls.map((call) => call.group.line))];
  return { ...stationStops, timetable, calls, lines };
}

export function canBoard(call: StopCall): boolean {
  return call.pickup !== 'none';
}

/** The same board with one line alone. */
export function onlyLine(stopCalls: StopCalls, line: Line): StopCalls {
  const calls = stopCalls.calls.filter((call) => call.group.line === line);
  return { ...stopCalls, calls, lines: [line] };
}

/** Where the vehicles from some boarding points go, busiest first by line. */
export function groupsLeaving(
  stopCalls: StopCalls,
  stops: readonly Stop[],
): HeadsignGroup[] {
  const trips = new Map<HeadsignGroup, number>();
  for (const call of stopCalls.calls) {
    if (!canBoard(call) || !stops.includes(call.stop)) continue;
    trips.set(call.group, (trips.get(call.group) ?? 0) + call.trips.count);
  }
  return [...trips.keys()].sort(
    (a, b) => a.line.row - b.line.row || trips.get(b)! - trips.get(a)!,
  );
}
