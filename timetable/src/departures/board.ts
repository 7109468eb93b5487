import type { Mode } from '../format/modes';
import type { CallRow, PatternRow } from '../format/rows';
import type { BoardingPoint } from '../network/boarding-point';
import type { Line } from '../network/line';
import {
  PatternTrips,
  TRIPS_COLUMNS,
  boardingOf,
  callTimes,
} from '../network/pattern-trips';
import type { Boarding, CallTimes, TripsRow } from '../network/pattern-trips';
import type { Stop } from '../stations/find-stop';
import type { Timetable } from '../timetable';
import { tellApart } from './via';
import type { Group, GroupCall } from './via';

export interface BoardCall extends GroupCall {
  patternKey: string;
  feed: number;
  point: BoardingPoint;
  pickup: Boarding;
  approximate: boolean;
  times: CallTimes;
}

/**
 * All that calls at a stop, on any date. It is read once, and then answers
 * every date and time without waiting on SQLite.
 */
export interface Board {
  timetable: Timetable;
  stop: Stop;
  calls: BoardCall[];
  lines: Line[];
}

type BoardRow = TripsRow &
  Pick<CallRow, 'stop' | 'pattern' | 'pickup' | 'approximate' | 'departures'> &
  Pick<PatternRow, 'key' | 'feed' | 'line' | 'direction' | 'headsign'> & {
    position: number;
  };

/** @param mode Leaves out the other mode's lines. */
export async function loadBoard(
  timetable: Timetable,
  stop: Stop,
  mode?: Mode,
): Promise<Board> {
  const rows = await timetable.sql.all<BoardRow>(
    `SELECT call.stop, call.pattern, call.id - firstCall AS position, pickup,
       approximate, departures, key, feed, line, direction,
       coalesce(call.headsign, pattern.headsign) AS headsign, ${TRIPS_COLUMNS}
     FROM call JOIN pattern ON pattern.id = call.pattern
     WHERE call.stop IN (SELECT value FROM json_each(?))
     ORDER BY line, direction, call.id`,
    [JSON.stringify(stop.points.map((point) => point.row))],
  );

  const groups = new Map<string, Group>();
  const calls: BoardCall[] = [];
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
      point: stop.points.find((point) => point.row === row.stop)!,
      pickup: boardingOf(row.pickup),
      approximate: row.approximate === 1,
      trips: new PatternTrips(timetable.header.services, row),
      times: callTimes(row),
    });
  }
  await tellApart(timetable, calls.filter(canBoard));
  const lines = [...new Set(calls.map((call) => call.group.line))];
  return { timetable, stop, calls, lines };
}

export function canBoard(call: BoardCall): boolean {
  return call.pickup !== 'none';
}

/** The same board with one line alone. */
export function onlyLine(board: Board, line: Line): Board {
  const calls = board.calls.filter((call) => call.group.line === line);
  return { ...board, calls, lines: [line] };
}

/** Where the vehicles from some boarding points go, busiest first by line. */
export function groupsLeaving(
  board: Board,
  points: readonly BoardingPoint[],
): Group[] {
  const trips = new Map<Group, number>();
  for (const call of board.calls) {
    if (!canBoard(call) || !points.includes(call.point)) continue;
    trips.set(call.group, (trips.get(call.group) ?? 0) + call.trips.count);
  }
  return [...trips.keys()].sort(
    (a, b) => a.line.row - b.line.row || trips.get(b)! - trips.get(a)!,
  );
}
