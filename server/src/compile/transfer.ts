import { LINK_RANK } from '@offline-transit/timetable/format';
import type { DayRun } from '@offline-transit/timetable/time';
import type { GtfsRoute } from '../gtfs/routes';
import type { GtfsStop } from '../gtfs/stops';
import type { TripTag } from './runs';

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

/** Says only that riders can change between these stops' stations. */
export function linkBetween(from: GtfsStop[], to: GtfsStop[]): Transfer {
  return {
    from: { stops: from, trips: null, route: null },
    to: { stops: to, trips: null, route: null },
    rank: LINK_RANK,
    minimum: null,
    forbidden: false,
    days: null,
  };
}
