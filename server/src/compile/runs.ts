import type { GtfsStop } from '../gtfs/stops';
import type { GtfsTrip } from '../gtfs/trip';
import type { Call, TripStopTimes } from './deduplicator';
import type { Trip } from './feed-trips';

/** Stands for a trip through every copy that repairs and editions make of it. */
export type TripTag = symbol;

/** Only the few trips that something refers to get one. */
export function tagOf(trip: Trip): TripTag {
  return (trip.tag ??= Symbol());
}

/** A trip as transfers.txt and its block see it, before it is stored. */
export interface Run {
  source: GtfsTrip;
  trip: Trip;
  calls: Call[];
  block: string;
  /** Seconds into the service day at which it reaches its last stop. */
  end: number;
  /** Where riders can stay aboard. Null where the feed lacks that end or its time. */
  firstStop: GtfsStop | null;
  lastStop: GtfsStop | null;
}

/** Of each trip that is kept: one for each of its services and starts. */
export type Runs = Map<GtfsTrip, Run[]>;

export function runOf(
  source: GtfsTrip,
  trip: Trip,
  { calls, timing, fromOrigin }: TripStopTimes,
  block: string,
): Run {
  const last = calls.length - 1;
  const exact = trip.headway === 0;
  return {
    source,
    trip,
    calls,
    block,
    end: trip.start + timing[last]! - timing[calls.length + last]!,
    firstStop: exact && fromOrigin ? calls[0]!.stop : null,
    lastStop: exact && calls[last]!.terminus ? calls[last]!.stop : null,
  };
}
