import type { Feed } from '@offline-transit/timetable/format';
import {
  joinRuns,
  weekdayOf,
  type Day,
  type DayRun,
} from '@offline-transit/timetable/time';
import { minBy } from 'es-toolkit';
import type { Calendar } from '../gtfs/calendars';
import { nextOn, weeklyStarts, type Services } from './services';

const NEIGHBOURS = [-7, -1, 1, 7];

export interface CoveredDates extends Pick<
  Feed,
  'firstDay' | 'lastDay' | 'thinDays'
> {
  /** The last date with trips that is not thin. */
  lastFullDay: Day;
  /** Where its earliest row of calendar.txt starts, if it has any. */
  firstWeeklyDay: Day | undefined;
  /** How many trips run on each date from `firstDay`. */
  trips: Float64Array;
  /** How many usually do, by weekday. */
  usual: number[];
}

/** The dates that a feed covers; undefined if no trip runs on any. */
export function coveredDatesOf(
  tripCounts: Map<Calendar, number>,
  services: Services,
): CoveredDates | undefined {
  let firstDay = Infinity;
  let lastDay = -Infinity;
  for (const calendar of tripCounts.keys()) {
    const ends = calendar.ranges.flatMap((r) => [r.firstDay, r.lastDay]);
    for (const day of [...ends, ...calendar.added]) {
      firstDay = Math.min(firstDay, day);
      lastDay = Math.max(lastDay, day);
    }
  }
  if (firstDay > lastDay) return undefined;

  const trips = tripsByDay(tripCounts, services, firstDay, lastDay);
  const usual = usualTrips(trips, firstDay);
  const thin: DayRun[] = [];
  let lastFullDay: Day | undefined;
  for (const [index, count] of trips.entries()) {
    const day = firstDay + index;
    if (count * 3 < usual[weekdayOf(day)]!) thin.push([day, day]);
    else if (count > 0) lastFullDay = day;
  }
  if (lastFullDay === undefined) return undefined;
  const rows = [...tripCounts.keys()]
    .flatMap(({ ranges }) => ranges)
    .filter(({ weekdays }) => weekdays !== 0);
  const firstWeeklyDay = minBy(rows, (row) => row.firstDay)?.firstDay;
  const thinDays = joinRuns(thin);
  return {
    firstDay,
    lastDay,
    thinDays,
    lastFullDay,
    firstWeeklyDay,
    trips,
    usual,
  };
}

/** Sums week-to-week changes, so a century-long calendar costs no more. */
function tripsByDay(
  tripCounts: Map<Calendar, number>,
  services: Services,
  firstDay: Day,
  lastDay: Day,
): Float64Array {
  const length = lastDay - firstDay + 1;
  const trips = new Float64Array(length + 7);
  const change = (from: Day, until: Day, count: number): void => {
    trips[from - firstDay]! += count;
    trips[until - firstDay]! -= count;
  };
  for (const [calendar, count] of tripCounts) {
    const service = services(calendar);
    for (const day of weeklyStarts(service)) {
      change(day, nextOn(weekdayOf(day), service.lastDay + 1), count);
    }
    for (const day of service.added) change(day, day + 7, count);
    for (const day of service.removed) change(day, day + 7, -count);
  }
  for (let i = 7; i < length; i++) trips[i]! += trips[i - 7]!;
  return trips.subarray(0, length);
}

/** By weekday. Neighbours cap a day, so one odd date sets no standard. */
function usualTrips(trips: Float64Array, firstDay: Day): number[] {
  const usual = new Array<number>(7).fill(0);
  trips.forEach((count, index) => {
    const busiest = Math.max(...NEIGHBOURS.map((by) => trips[index + by] ?? 0));
    const weekday = weekdayOf(firstDay + index);
    usual[weekday] = Math.max(
      usual[weekday]!,
      Math.min(count, busiest || count),
    );
  });
  return usual;
}
