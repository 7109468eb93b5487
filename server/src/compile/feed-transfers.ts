import type { DayRun } from '@offline-transit/timetable/time';
import { memoize } from 'es-toolkit';
import type { GtfsFeed } from '../gtfs/read-feed';
import type { GtfsRoute } from '../gtfs/routes';
import type { GtfsStop } from '../gtfs/stops';
import type { GtfsTransferEnd } from '../gtfs/transfers';
import type { RoutePattern } from './feed-trips';
import { tagOf, type Runs, type TripTag } from './runs';

export interface TransferEnd {
  stops: GtfsStop[];
  /** Null for any trip. */
  trips: TripTag[] | null;
  /** Where `trips` are all of one route's. */
  route: GtfsRoute | null;
}

/** A rule about changing vehicles; see `TransferRow`. */
export interface Transfer {
  from: TransferEnd;
  to: TransferEnd;
  rank: number;
  minimum: number | null;
  forbidden: boolean;
  /** Null for all of its edition's dates. */
  days: DayRun[] | null;
}

/** Summed over both ends, these give GTFS's order, then stops over stations. */
const WEIGHTS = { trip: 9, route: 3, stop: 1 };

/** Below every row of a feed, so it decides no change that one of them could. */
export const LINK_RANK = 0;

export function feedTransfers(
  { transfers, stops }: GtfsFeed,
  runs: Runs,
  routePatterns: RoutePattern[],
): Transfer[] {
  const tripsOf = routeTrips(routePatterns);
  const endOf = ({ stopId, trip, route }: GtfsTransferEnd): TransferEnd => ({
    stops: stops.within(stopId),
    trips: trip
      ? (runs.get(trip) ?? []).map((run) => tagOf(run.trip))
      : route && tripsOf(route),
    route,
  });
  const weightOf = ({ stopId, trip, route }: GtfsTransferEnd): number =>
    (trip ? WEIGHTS.trip : route ? WEIGHTS.route : 0) +
    (stops.parentOf(stopId)?.id === stopId ? 0 : WEIGHTS.stop);
  return transfers.map(({ from, to, minimum, forbidden }) => ({
    from: endOf(from),
    to: endOf(to),
    rank: LINK_RANK + 1 + weightOf(from) + weightOf(to),
    minimum,
    forbidden,
    days: null,
  }));
}

export function routeTrips(
  routePatterns: RoutePattern[],
): (route: GtfsRoute) => TripTag[] {
  return memoize((route: GtfsRoute) =>
    routePatterns
      .filter((each) => each.route === route)
      .flatMap(({ trips }) => trips.map(tagOf)),
  );
}
