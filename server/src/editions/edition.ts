import { uniq } from 'es-toolkit';
import { feedTripsOf, type FeedTrips } from '../compile/feed-trips';
import { dropNextStopHeadsigns } from '../compile/headsigns';
import { dropPassingPoints } from '../compile/passing-points';
import { readFeed } from '../gtfs/read-feed';
import type { GtfsStop } from '../gtfs/stops';

/** One timetable of a feed, as its publisher gave it. */
export interface Edition extends FeedTrips {
  /** The zip, folder or schedule file that it was read from. */
  path: string;
  /** Where that is a schedule file: the id of its feed there. */
  recoveredFeed?: string;
}

/**
 * @param label What messages call it.
 * @throws FeedError where it cannot be read without guessing.
 */
export async function readEdition(
  label: string,
  path: string,
): Promise<Edition> {
  const feed = feedTripsOf(await readFeed(label, path));
  dropNextStopHeadsigns(feed);
  dropPassingPoints(feed);
  return { ...feed, path };
}

/** The stops that its trips call at. */
export function stopsOf({
  routePatterns,
}: Pick<Edition, 'routePatterns'>): GtfsStop[] {
  const stops = new Set<GtfsStop>();
  for (const calls of uniq(routePatterns.map((each) => each.calls))) {
    for (const { stop } of calls) stops.add(stop);
  }
  return [...stops];
}
