import { feedsAt } from '../calendar/coverage';
import type { Feed } from '../format/header';
import type { Mode } from '../format/modes';
import { destinationOf } from '../network/destination';
import type { Line } from '../network/line';
import { canBoard, directionKey } from '../network/pattern';
import type { StationStops, Stop } from '../network/station';
import { callsAtStops } from '../tables/patterns';
import type { Timetable } from '../tables/timetable';
import { tellApart, type GroupCall, type HeadsignGroup } from './via';

export interface StopCall extends GroupCall {
  stop: Stop;
}

/**
 * All that calls at a station or a stop, on any date. It is read once, and then
 * answers every date and time without waiting on SQLite.
 */
export interface StopCalls extends StationStops {
  timetable: Timetable;
  calls: StopCall[];
  lines: Line[];
}

/** @param mode Leaves out the other mode's lines. */
export async function loadStopCalls(
  timetable: Timetable,
  { station, stops }: StationStops,
  mode?: Mode,
): Promise<StopCalls> {
  const groups = new Map<string, HeadsignGroup>();
  const calls = (await callsAtStops(timetable, stops))
    .filter(({ pattern }) => !mode || pattern.line.mode === mode)
    .sort((a, b) => directionKey(a.pattern) - directionKey(b.pattern))
    .map((call): StopCall => {
      const { line, direction } = call.pattern;
      const key = `${line.row} ${direction} ${call.headsign}`;
      let group = groups.get(key);
      if (!group) {
        group = {
          order: groups.size,
          line,
          direction,
          ...destinationOf(call),
          via: null,
          aside: null,
        };
        groups.set(key, group);
      }
      const stop = stops.find(({ row }) => row === call.stopRow)!;
      return Object.assign(call, { group, stop });
    });
  const leaving = calls.filter(canBoard);
  await tellApart(timetable, leaving);
  orderGroups([...groups.values()], leaving);
  const lines = [...new Set(calls.map((call) => call.pattern.line))];
  return { timetable, station, stops, calls, lines };
}

/** By line and direction, and then the destination of most trips first. */
function orderGroups(groups: HeadsignGroup[], leaving: StopCall[]): void {
  const trips = groups.map(() => 0);
  for (const { group, pattern } of leaving) {
    trips[group.order]! += pattern.trips.count;
  }
  groups
    .sort(
      (a, b) =>
        directionKey(a) - directionKey(b) || trips[b.order]! - trips[a.order]!,
    )
    .forEach((group, order) => (group.order = order));
}

/** The same calls, of one line alone and perhaps of one direction. */
export function onlyLine(
  all: StopCalls,
  line: Line,
  direction?: 0 | 1,
): StopCalls {
  const calls = all.calls.filter(
    ({ group }) =>
      group.line === line && group.direction === (direction ?? group.direction),
  );
  return { ...all, calls, lines: [line] };
}

/** Where the vehicles from these stops go, on any date, in order. */
export function groupsLeaving(
  { calls, stops: all }: StopCalls,
  stops: readonly Stop[] = all,
): HeadsignGroup[] {
  const groups = calls
    .filter((call) => canBoard(call) && stops.includes(call.stop))
    .map(({ group }) => group);
  return [...new Set(groups)].sort((a, b) => a.order - b.order);
}

/** The feeds that the calls come from. */
export function feedsOf({ timetable, calls }: StopCalls): Feed[] {
  const feeds = calls.map((call) => call.pattern.feed);
  return feedsAt(timetable.header, feeds);
}
