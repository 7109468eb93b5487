import { memoize, sortBy } from 'es-toolkit';
import type { GtfsRoute } from '../gtfs/routes';
import type { GtfsTrip } from '../gtfs/trip';

/** A trip counts once for each different row that trips.txt has for it. */
export interface TripCount {
  /** Undefined for the trips of unknown routes. */
  route: GtfsRoute | undefined;
  listed: number;
  /** Those of them that riders do not get, whatever the cause. */
  dropped: number;
}

/** For each route that has trips, in order of id. */
export function tripCountsOf(
  trips: GtfsTrip[],
  kept: Map<GtfsTrip, unknown>,
): TripCount[] {
  const counts = new Map<GtfsRoute | undefined, TripCount>();
  const countOf = memoize(
    (route: GtfsRoute | undefined) => ({ route, listed: 0, dropped: 0 }),
    { cache: counts },
  );
  function add(route: GtfsRoute | undefined, dropped: boolean): void {
    const count = countOf(route);
    count.listed++;
    if (dropped) count.dropped++;
  }
  for (const trip of trips) {
    for (const { course } of trip.tripRows.values())
      add(course.route, !kept.has(trip));
    for (const route of trip.lostRows?.values() ?? []) add(route, true);
  }
  return sortBy([...counts.values()], [({ route }) => route?.id ?? '']);
}
