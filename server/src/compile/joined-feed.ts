import type { EditionRecord } from '@offline-transit/timetable/format';
import type { GtfsRoute } from '../gtfs/routes';
import type { GtfsStop } from '../gtfs/stops';
import type { FeedTrips } from './feed-trips';

/** How an earlier edition knows a stop. */
export interface StopAlias extends Pick<GtfsStop, 'id' | 'name' | 'code'> {
  stop: GtfsStop;
  parentId: string | null;
}

/** A feed's editions as one feed, in which each runs on its own dates. */
export interface JoinedFeed extends FeedTrips {
  editions: EditionRecord[];
  stopAliases: StopAlias[];
  /** Each route's ids in all editions. */
  routeIds: Map<GtfsRoute, Set<string>>;
}
