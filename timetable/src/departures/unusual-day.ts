import { maxBy } from 'es-toolkit/array/maxBy';
import { memoize } from 'es-toolkit/function/memoize';
import { servesFully } from '../calendar/coverage';
import type { Feed } from '../format/header';
import { canBoard, type Call } from '../network/pattern';
import type { Timetable } from '../tables/timetable';
import { dayOf, type Day, type IsoDate } from '../time/dates';
import { feedsOf, type StopCalls } from './stop-calls';

/** Seasons change the timetable, so "usual" is judged on the weeks around. */
const WEEKS_EACH_WAY = 4;

export interface UnusualDay {
  departures: number;
  usualDepartures: number;
}

/** The calls whose departures are compared: a stop's, or a line's first ones. */
interface Boardings {
  timetable: Timetable;
  feeds: readonly Feed[];
  /** Departures with the same `slot` and time are one. */
  boardings: { call: Call; slot: number }[];
}

interface DayPrint {
  count: number;
  /** Equal for days with the same departures. */
  key: string;
}

function dayPrint({ timetable, boardings }: Boardings, day: Day): DayPrint {
  const { zone, header } = timetable;
  const serviceDay = zone.serviceDay(day);
  const seen = new Set<number>();
  let sum = 0;
  for (const { call, slot } of boardings) {
    for (const trip of call.pattern.trips.runningOn(serviceDay)) {
      const second = trip.departure(call) - serviceDay.start;
      const { size } = seen;
      seen.add(slot * (header.latestSecond + 1) + second);
      // Riders see minutes, so a change of seconds is no change.
      if (seen.size > size) sum += Math.floor(second / 60) ** 2;
    }
  }
  return { count: seen.size, key: `${seen.size} ${sum}` };
}

/**
 * How a date's departures differ from what most of that weekday's neighbours
 * have. Undefined where they do not, or nothing is usual.
 */
export function unusualDepartures(
  of: Boardings,
  date: IsoDate,
): UnusualDay | undefined {
  const day = dayOf(date);
  // Most weeks run the same services, and so need no second look.
  const printOf = memoize((each: Day) => dayPrint(of, each), {
    getCacheKey: (each) =>
      of.boardings
        .map(({ call }) => call.pattern.trips.servicesOn(each))
        .join(';'),
  });
  const others: DayPrint[] = [];
  for (let week = -WEEKS_EACH_WAY; week <= WEEKS_EACH_WAY; week++) {
    const other = day + week * 7;
    if (week !== 0 && of.feeds.every((feed) => servesFully(feed, other))) {
      others.push(printOf(other));
    }
  }
  const own = printOf(day);
  const votes = ({ key }: DayPrint): number =>
    [own, ...others].filter((print) => print.key === key).length;
  const usual = maxBy([own, ...others], votes);
  return usual === own
    ? undefined
    : { departures: own.count, usualDepartures: usual.count };
}

/** `unusualDepartures` at a stop. */
export function unusualDay(
  stopCalls: StopCalls,
  date: IsoDate,
): UnusualDay | undefined {
  const { timetable, stops, calls } = stopCalls;
  const boardings = calls.filter(canBoard).map((call) => ({
    call,
    slot: call.group.order * stops.length + stops.indexOf(call.stop),
  }));
  const feeds = feedsOf(stopCalls);
  return unusualDepartures({ timetable, feeds, boardings }, date);
}
