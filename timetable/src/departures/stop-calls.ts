import { feedsAt } from '../calendar/coverage';
import type { Feed } from '../format/header';
import type { Mode } from '../format/modes';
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
      const { headsign } = call;
      const key = `${line.row} ${direction} ${headsign}`;
      let group = groups.get(key);
      if (!group) {
        const order = groups.size;
        group = { order, line, direction, headsign, via: null, aside: null };
        groups.set(key, group);
      }
      const stop = stops.find(({ row }) => row === call.stopRow)!;
      return Object.assign(call, { group, stop });
    });
  await tellApart(timetable, calls.filter(canBoard));
  const lines = [...new Set(calls.map((call) => call.pattern.line))];
  return { timetable, station, stops, calls, lines };
}

/** The same calls, of one line alone. */
export function onlyLine(all: StopCalls, line: Line): StopCalls {
  const calls = all.calls.filter((call) => call.pattern.line === line);
  return { ...all, calls, lines: [line] };
}

/** Where the vehicles from some stops go, busiest first by line. */
export function groupsLeaving(
  { calls }: StopCalls,
  stops: readonly Stop[],
): HeadsignGroup[] {
  const trips = new Map<HeadsignGroup, number>();
  for (const { group, stop, pattern } of calls.filter(canBoard)) {
    if (!stops.includes(stop)) continue;
    trips.set(group, (trips.get(group) ?? 0) + pattern.trips.count);
  }
  return [...trips.keys()].sort(
    (a, b) => a.line.row - b.line.row || trips.get(b)! - trips.get(a)!,
  );
}

/** The feeds that the calls come from. */
export function feedsOf({ timetable, calls }: StopCalls): Feed[] {
  const feeds = calls.map((call) => call.pattern.feed);
  return feedsAt(timetable.header, feeds);
}
