import { sumBy } from 'es-toolkit';
import { FeedError } from '../gtfs/feed-error';
import type { GtfsFeed } from '../gtfs/read-feed';
import type { GtfsTrip } from '../gtfs/trip';

/** Past both of these, the fault is the feed's rather than a few trips'. */
const MOST_TRIPS = 5;
const MOST_PERCENT = 5;

/**
 * Notes each trip that no repair could mend.
 *
 * @throws FeedError where they are too many, or no other trip was `kept`.
 */
export function accountForFaults(feed: GtfsFeed, kept: number): void {
  const { id, trips, notes, unlistedTrips } = feed;
  const faulty = trips.filter(({ fault }) => fault);
  for (const trip of faulty) {
    notes.at(trip.fault!.kind, trip.fault!.place, causeOf(trip), rowsOf(trip));
  }

  // A file that is cut short is judged by the trips that it loses, as an update.
  const flawed = faulty.filter(({ fault }) => fault!.kind !== 'cutRow');
  const count = sumBy(flawed, rowsOf);
  const total = sumBy(trips, rowsOf) + unlistedTrips;
  const tooMany = count > MOST_TRIPS && count * 100 > total * MOST_PERCENT;
  const [example] = flawed;
  if (!example || (kept > 0 && !tooMany)) return;
  const verdict = tooMany
    ? `which is more than ${MOST_TRIPS} and more than ${MOST_PERCENT}%`
    : 'and none is left';
  throw new FeedError(
    { ...example.fault!.place, feed: id },
    notes.explain(
      `${causeOf(example)}. ${count} of ${total} trips cannot be mended, ${verdict}`,
    ),
  );
}

function causeOf({ id, fault }: GtfsTrip): string {
  return id ? `${fault!.cause}, in trip ${id}` : fault!.cause;
}

/** Two trips that clash under one id are two. */
function rowsOf({ tripRows, lostRows }: GtfsTrip): number {
  return tripRows.size + (lostRows?.size ?? 0);
}
