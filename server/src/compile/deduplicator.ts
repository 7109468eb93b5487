import type {
  PickDropCode,
  Translations,
} from '@offline-transit/timetable/format';
import { memoize } from 'es-toolkit';
import { FeedError } from '../gtfs/feed-error';
import { LIMITS, overLimit } from '../gtfs/limits';
import type { GtfsFeed } from '../gtfs/read-feed';
import { BLANK, type StopTime } from '../gtfs/stop-time-rows';
import type { GtfsStop } from '../gtfs/stops';
import type { GtfsTrip } from '../gtfs/trip';
import { interpolate } from './interpolate';
import { orderedStopTimes, placeOf } from './ordered-stop-times';

export const NOT_ALLOWED = 1;

export interface Call {
  stop: GtfsStop;
  pickup: PickDropCode;
  dropOff: PickDropCode;
  approximate: boolean;
  /** The last call, unless the trip goes on from it on demand or to an unknown stop. */
  terminus: boolean;
  headsign: string;
  /** Of the headsign, unless that is blank. */
  translations: Translations;
}

/**
 * Each call's departure in seconds from the trip's start, then each one's dwell,
 * then 1 for each whose time is an estimate.
 */
export type Timing = Int32Array;

/** A trip's calls and times. Equal calls, and equal timings, are one array. */
export interface TripStopTimes {
  calls: Call[];
  timing: Timing;
  start: number;
  /** Seconds that the trip has run by then, where its first stop is unknown. */
  lead: number;
  /** False where it comes to its first call on demand or from an unknown stop. */
  fromOrigin: boolean;
}

/** A key that is equal exactly when the numbers are. */
export function keyOf({ buffer, byteOffset, byteLength }: Int32Array): string {
  return Buffer.from(buffer, byteOffset, byteLength).toString('latin1');
}

/**
 * Reduces a feed's trips to the few calls and timings that they share. The
 * function gives undefined where a trip has a fault, or no rider could board it.
 *
 * @throws FeedError past the limit on distinct calls.
 */
export function deduplicator(
  feed: GtfsFeed,
): (trip: GtfsTrip) => TripStopTimes | undefined {
  const { notes } = feed;
  const scratch = new Int32Array(3 * LIMITS.callsOfTrip);
  const shared = memoize((timing: Timing) => timing.slice(), {
    getCacheKey: keyOf,
  });
  const callLists = new Map<string, Call[]>();
  let distinctCalls = 0;

  /** Riders still board at the last known stop if the trip goes on from it. */
  function callsOf(known: StopTime[], last: StopTime | undefined): Call[] {
    known.forEach((each, index) => {
      const flags = +(each.departure === BLANK) + 2 * +(each === last);
      scratch[index] = (each.call.index * 4 + each.dropOff) * 4 + flags;
    });
    const key = keyOf(scratch.subarray(0, known.length));
    const seen = callLists.get(key);
    if (seen) return seen;
    distinctCalls += known.length;
    if (distinctCalls > LIMITS.distinctCalls) {
      throw new FeedError(
        { feed: feed.id, file: 'stop_times.txt' },
        overLimit(LIMITS.distinctCalls, 'distinct calls'),
      );
    }
    const calls = known.map((each, index): Call => ({
      stop: each.call.stop!,
      pickup: each === last ? NOT_ALLOWED : each.call.pickup,
      dropOff: index === 0 ? NOT_ALLOWED : each.dropOff,
      approximate: each.departure === BLANK,
      terminus: each === last,
      headsign: each === last ? '' : each.call.headsign,
      translations: each.call.translations,
    }));
    callLists.set(key, calls);
    return calls;
  }

  return (trip) => {
    const ordered = orderedStopTimes(feed, trip);
    if (!ordered) return undefined;
    const { stopTimes: all, origin, terminus } = ordered;
    const known = all.filter((each) => {
      const { stop, stopId } = each.call;
      if (stop) return true;
      notes.at('unknownStop', placeOf(each, 'stop_id'), JSON.stringify(stopId));
      return false;
    });
    if (known.length === 0 || known[0] === terminus) {
      const place = { file: 'trips.txt', line: trip.line, column: 'trip_id' };
      notes.at('shortTrip', place, `trip ${trip.id}`);
      return undefined;
    }
    const calls = callsOf(known, terminus);
    const blanks = known.filter(({ departure }) => departure === BLANK);
    if (blanks[0]) {
      const place = placeOf(blanks[0], 'departure_time');
      notes.at('blankTime', place, `trip ${trip.id}`, blanks.length);
      interpolate(all);
    }
    const start = known[0]!.departure;
    known.forEach(({ arrival, departure, estimated }, index) => {
      scratch[index] = departure - start;
      scratch[known.length + index] = departure - arrival;
      scratch[2 * known.length + index] = +estimated;
    });
    const timing = shared(scratch.subarray(0, 3 * known.length));
    const lead = start - all[0]!.departure;
    return { calls, timing, start, lead, fromOrigin: known[0] === origin };
  };
}
