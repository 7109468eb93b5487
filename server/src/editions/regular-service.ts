import type { Day } from '@offline-transit/timetable/time';
import { memoize, range, sum, sumBy } from 'es-toolkit';
import type { Edition } from './edition';

/** An edition without its stray dates and its thin ends. */
export interface RegularService {
  begins: Day;
  ends: Day;
  /** Its usual number of trips in a week. */
  weekly: number;
}

export function tripsOn({ coverage }: Edition, day: Day): number {
  return coverage.trips[day - coverage.firstDay] ?? 0;
}

export function tripsInWeek(edition: Edition, from: Day): number {
  return sumBy(range(from, from + 7), (day) => tripsOn(edition, day));
}

export const regularService = memoize(
  (edition: Edition): RegularService => {
    const { firstDay, lastDay, usual } = edition.coverage;
    const days = range(firstDay, lastDay + 1).filter((day) =>
      tripsOn(edition, day),
    );
    // Where dates lie far apart, no week has every weekday's usual trips.
    const busiest = days.reduce(
      (most, day) => Math.max(most, tripsInWeek(edition, day)),
      0,
    );
    const weekly = Math.min(sum(usual), busiest);
    const isRegular = (from: Day): boolean =>
      tripsInWeek(edition, from) * 3 >= weekly;
    return {
      begins: days.find(isRegular)!,
      ends: days.findLast((day) => isRegular(day - 6))!,
      weekly,
    };
  },
  { cache: new WeakMap() as Map<Edition, RegularService> },
);
