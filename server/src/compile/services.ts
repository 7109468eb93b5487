import { runsOn, type Service } from '@offline-transit/timetable/format';
import {
  joinRuns,
  weekdayOf,
  type Day,
  type DayRun,
} from '@offline-transit/timetable/time';
import { difference, memoize, sumBy } from 'es-toolkit';
import type { Calendar, DateRange } from '../gtfs/calendars';

const EVERY_WEEKDAY = 0b1111111;
const NEVER: DateRange = { weekdays: 0, firstDay: 0, lastDay: 0 };

export type Services = (calendar: Calendar) => Service;

/** Hands out one object for all services of the same content. */
export function sharedServices(): Services {
  const shared = memoize((service: Service) => service, {
    getCacheKey: JSON.stringify,
  });
  return memoize((calendar: Calendar) => shared(serviceOf(calendar)));
}

/** Counts on `removed` holding only dates of the weekly rule. */
export function dayCountOf(service: Service): number {
  const weekly = sumBy(weeklyStarts(service), (day) => weeksFrom(day, service));
  return weekly + service.added.length - service.removed.length;
}

export function everRuns(service: Service): boolean {
  return dayCountOf(service) > 0;
}

/** True where some date has all of them. */
export function runTogether(...services: Service[]): boolean {
  const hasAll = (day: Day): boolean => services.every((s) => runsOn(s, day));
  const weekly = {
    weekdays: services.reduce((bits, s) => bits & s.weekdays, EVERY_WEEKDAY),
    firstDay: Math.max(...services.map((s) => s.firstDay)),
    lastDay: Math.min(...services.map((s) => s.lastDay)),
  };
  for (const first of weeklyStarts(weekly)) {
    for (let day = first; day <= weekly.lastDay; day += 7) {
      if (hasAll(day)) return true;
    }
  }
  return services.some(({ added }) => added.some(hasAll));
}

/** The service of just these dates. */
export function serviceOn(days: DayRun[]): Service {
  const weekdays = EVERY_WEEKDAY;
  return serviceOf({
    ranges: days.map(([firstDay, lastDay]) => ({
      weekdays,
      firstDay,
      lastDay,
    })),
    added: new Set(),
    removed: new Set(),
  });
}

export function datesOf(service: Service): DayRun[] {
  const days = [
    ...difference(daysOf(service), service.removed),
    ...service.added,
  ];
  return joinRuns(days.map((day) => [day, day]));
}

/** Keeps only the exceptions that change something. */
function serviceOf({ ranges, added, removed }: Calendar): Service {
  const [range, ...others] = ranges.filter(({ weekdays }) => weekdays !== 0);
  if (range && others.length === 0) {
    return {
      ...range,
      added: ascending(added).filter(
        (day) => !removed.has(day) && !inRange(range, day),
      ),
      removed: ascending(removed).filter((day) => inRange(range, day)),
    };
  }
  const days = new Set(added);
  for (const each of ranges) for (const day of daysOf(each)) days.add(day);
  for (const day of removed) days.delete(day);
  return fittedTo(days);
}

/** A list of dates as a weekly rule with the fewest exceptions. */
function fittedTo(days: Set<Day>): Service {
  const sorted = ascending(days);
  const [firstDay, lastDay] = [sorted[0], sorted.at(-1)];
  if (firstDay === undefined || lastDay === undefined) {
    return { ...NEVER, added: [], removed: [] };
  }
  let weekdays = 0;
  for (let weekday = 0; weekday < 7; weekday++) {
    const runs = sorted.filter((day) => weekdayOf(day) === weekday).length;
    const first = nextOn(weekday, firstDay);
    const possible = weeksFrom(first, { lastDay });
    if (runs * 2 > possible) weekdays |= 1 << weekday;
  }
  const range = { weekdays, firstDay, lastDay };
  return {
    ...range,
    added: sorted.filter((day) => !inRange(range, day)),
    removed: ascending(daysOf(range).filter((day) => !days.has(day))),
  };
}

function inRange(range: DateRange, day: Day): boolean {
  return runsOn({ ...range, added: [], removed: [] }, day);
}

function daysOf(range: DateRange): Day[] {
  return weeklyStarts(range).flatMap((first) =>
    Array.from(
      { length: weeksFrom(first, range) },
      (_, week) => first + week * 7,
    ),
  );
}

/** How often a date's weekday comes, from that date to a range's end. */
function weeksFrom(day: Day, { lastDay }: { lastDay: Day }): number {
  return Math.floor((lastDay - day) / 7) + 1;
}

/** The range's first date on each of its weekdays. */
export function weeklyStarts(range: DateRange): Day[] {
  return [0, 1, 2, 3, 4, 5, 6]
    .filter((weekday) => range.weekdays & (1 << weekday))
    .map((weekday) => nextOn(weekday, range.firstDay))
    .filter((day) => day <= range.lastDay);
}

/** The first date from `day` on that falls on `weekday`. */
export function nextOn(weekday: number, day: Day): Day {
  return day + ((weekday - weekdayOf(day) + 7) % 7);
}

function ascending(days: Iterable<Day>): Day[] {
  return [...days].sort((a, b) => a - b);
}
