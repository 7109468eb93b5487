import { LINK_RANK } from '@offline-transit/timetable/format';
import { memoize } from 'es-toolkit';
import { FeedError } from '../gtfs/feed-error';
import { LIMITS, overLimit } from '../gtfs/limits';
import type { GtfsFeed } from '../gtfs/read-feed';
import type { GtfsRoute } from '../gtfs/routes';
import type { GtfsTransferEnd } from '../gtfs/transfers';
import { decisiveTransfers } from './decisive-transfers';
import type { RoutePattern } from './feed-trips';
import { tagOf, type Runs, type TripTag } from './runs';
import { type Transfer, type TransferEnd } from './transfer';

/** Summed over both ends, these give GTFS's order, then stops over stations. */
const WEIGHTS = { trip: 9, route: 3, stop: 1 };

/** @throws FeedError past the limit on transfers. */
export function feedTransfers(
  { id, transfers, stops }: GtfsFeed,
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
  const all = transfers.map(({ from, to, minimum, forbidden }) => ({
    from: endOf(from),
    to: endOf(to),
    rank: LINK_RANK + 1 + weightOf(from) + weightOf(to),
    minimum,
    forbidden,
    days: null,
  }));
  const kept = decisiveTransfers(all);
  if (kept.length <= LIMITS.transfers) return kept;
  throw new FeedError(
    { feed: id, file: 'transfers.txt' },
    overLimit(LIMITS.transfers, 'transfers that can change an answer'),
  );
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
