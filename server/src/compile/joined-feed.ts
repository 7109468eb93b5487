import type { EditionRecord, StopRow } from '@offline-transit/timetable/format';
import type { DayRun } from '@offline-transit/timetable/time';
import type { GtfsRoute } from '../gtfs/routes';
import type { GtfsStop } from '../gtfs/stops';
import type { CoveredDates } from './covered-dates';
import type { FeedTrips } from './feed-trips';
import type { Transfer } from './transfer';

/** How one edition knows a stop, and for how long. */
export interface StopAlias
  extends
    Pick<GtfsStop, 'id' | 'name' | 'translations' | 'code'>,
    Pick<StopRow, 'servedFrom' | 'servedUntil'> {
  parentId: string | null;
}

export interface DatedTransfer extends Transfer {
  days: DayRun[];
}

/** A feed's editions as one feed, in which each runs on its own dates. */
export interface JoinedFeed extends Pick<
  FeedTrips,
  | 'id'
  | 'info'
  | 'agencies'
  | 'routePatterns'
  | 'shapes'
  | 'linkedParents'
  | 'continuations'
  | 'notes'
> {
  coverage: Pick<
    CoveredDates,
    'firstDay' | 'lastDay' | 'thinDays' | 'lastFullDay'
  >;
  editions: EditionRecord[];
  transfers: DatedTransfer[];
  /** Each stop's, and each route's ids, from the latest edition back. */
  stopAliases: Map<GtfsStop, StopAlias[]>;
  routeIds: Map<GtfsRoute, Set<string>>;
}
