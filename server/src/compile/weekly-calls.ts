import type { Service } from '@offline-transit/timetable/format';
import { memoize, sumBy } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';
import type { JoinedFeed } from './joined-feed';
import type { Pattern } from './patterns';
import { dayCountOf } from './services';

/**
 * The vehicles that call at each stop in an average week of its feed. Counting
 * trips instead would favour a feed that lists each date's on their own.
 */
export function weeklyCalls(
  feeds: JoinedFeed[],
  patterns: Pattern[],
): Map<GtfsStop, number> {
  const daysOf = memoize(dayCountOf);
  const counts = new Map<GtfsStop, number>();
  for (const { feed, calls, trips } of patterns) {
    const { firstDay, lastDay } = feeds[feed]!.coverage;
    // A feed may list one trip several times.
    const startsOf = new Map<Service, Set<number>>();
    for (const { service, start } of trips) {
      startsOf.set(
        service,
        (startsOf.get(service) ?? new Set<number>()).add(start),
      );
    }
    const runs = sumBy(
      [...startsOf],
      ([days, starts]) => daysOf(days) * starts.size,
    );
    const weekly = (runs * 7) / (lastDay - firstDay + 1);
    for (const { stop } of calls) {
      counts.set(stop, (counts.get(stop) ?? 0) + weekly);
    }
  }
  return counts;
}
