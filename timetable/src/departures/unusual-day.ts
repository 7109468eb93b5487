import { maxBy } from 'es-toolkit/array/maxBy';
import { memoize } from 'es-toolkit/function/memoize';
import { servesFully } from '../calendar/coverage';
import { canBoard } from '../network/pattern';
import { dayOf, type Day, type IsoDate } from '../time/dates';
import { feedsOf, type StopCalls } from './stop-calls';

/** Seasons change the timetable, so "usual" is judged on the weeks around. */
const WEEKS_EACH_WAY = 4;

export interface UnusualDay {
  departures: number;
  usualDepartures: number;
}

interface DayPrint {
  count: number;
  /** Equal for days with the same departures. */
  key: string;
}

function dayPrint(stopCalls: StopCalls, day: Day): DayPrint {
  const { zone, header } = stopCalls.timetable;
  const serviceDay = zone.serviceDay(day);
  const seen = new Set<number>();
  let sum = 0;
  for (const call of stopCalls.calls) {
    if (!canBoard(call)) continue;
    const place = call.group.order * stopCalls.stops.length;
    const slot = place + stopCalls.stops.indexOf(call.stop);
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
 * How a date's service at a stop differs from what most of that weekday's
 * neighbours have. Undefined where it does not, or nothing is usual.
 */
export function unusualDay(
  stopCalls: StopCalls,
  date: IsoDate,
): UnusualDay | undefined {
  const day = dayOf(date);
  const feeds = feedsOf(stopCalls);
  // Most weeks run the same services, and so need no second look.
  const printOf = memoize((each: Day) => dayPrint(stopCalls, each), {
    getCacheKey: (each) =>
      stopCalls.calls
        .map(({ pattern }) => pattern.trips.servicesOn(each))
        .join(';'),
  });
  const others: DayPrint[] = [];
  for (let week = -WEEKS_EACH_WAY; week <= WEEKS_EACH_WAY; week++) {
    const other = day + week * 7;
    if (week !== 0 && feeds.every((feed) => servesFully(feed, other))) {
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
