import type { Service } from '@offline-transit/timetable/format';
import { inRuns } from '@offline-transit/timetable/time';
import { memoize } from 'es-toolkit';
import type { RoutePattern } from '../compile/feed-trips';
import { everRuns, type Services } from '../compile/services';
import type { Term } from './succession';

/** An edition's trips on the dates that it answers for, and on no other. */
export function termTrips(
  { edition, days }: Term,
  services: Services,
): RoutePattern[] {
  const cut = memoize((whole: Service): Service | undefined => {
    const service = services({
      ranges: days
        .map(([first, last]) => ({
          weekdays: whole.weekdays,
          firstDay: Math.max(first, whole.firstDay),
          lastDay: Math.min(last, whole.lastDay),
        }))
        .filter(({ firstDay, lastDay }) => firstDay <= lastDay),
      added: new Set(whole.added.filter((day) => inRuns(days, day))),
      removed: new Set(whole.removed),
    });
    return everRuns(service) === everRuns(whole) ? service : undefined;
  });
  return edition.routePatterns
    .map((each) => ({
      ...each,
      trips: each.trips
        .filter(({ service }) => cut(service))
        .map((trip) => ({ ...trip, service: cut(trip.service)! })),
    }))
    .filter(({ trips }) => trips.length > 0);
}
