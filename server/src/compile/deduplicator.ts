import type { PickDropCode } from '@offline-transit/timetable/format';
import { memoize } from 'es-toolkit';
import { FeedError } from '../gtfs/feed-error';
import { LIMITS, overLimit } from '../gtfs/limits';
import type { GtfsFeed } from '../gtfs/read-feed';
import { BLANK, type StopTime } from '../gtfs/stop-times';
import type { GtfsStop } from '../gtfs/stops';
import type { GtfsTrip } from '../gtfs/trips';
import { interpolate } from './interpolate';
import { orderedStopTimes } from './ordered-stop-times';

const NOT_ALLOWED = 1;

export interface Call {
  stop: GtfsStop;
  pickup: PickDropCode;
  dropOff: PickDropCode;
  approximate: boolean;
  headsign: string;
}

/** Seconds from a trip's start: each call's departure, then each one's dwell. */
export type Timing = Int32Array;

/** A trip's calls and times. Equal calls, and equal timings, are one array. */
export interface TripStopTimes {
  calls: Call[];
  timing: Timing;
  start: number;
  /** Seconds that the trip has run by then, where its first stop is unknown. */
  lead: number;
}

/** A key that is equal exactly when the numbers are. */
function keyOf({ buffer, byteOffset, byteLength }: Int32Array): string {
  return Buffer.from(buffer, byteOffset, byteLength).toString('latin1');
}

/**
 * Reduces a feed's trips to the few calls and timings that they share. The
 * function gives undefined where no rider could board the trip.
 *
 * @throws FeedError where a trip's times cannot be read without guessing.
 */
export function deduplicator(
  feed: GtfsFeed,
): (trip: GtfsTrip) => TripStopTimes | undefined {
  const { notes } = feed;
  const scratch = new Int32Array(2 * LIMITS.callsOfTrip);
  const shared = memoize((timing: Timing) => timing.slice(), {
    getCacheKey: keyOf,
  });
  const callLists = new Map<string, Call[]>();
  let distinctCalls = 0;

  /** Riders still board at the last known stop if the trip goes on from it. */
  function callsOf(known: StopTime[], last: StopTime): Call[] {
    known.forEach((each, index) => {
      const flags = +(each.departure === BLANK) + 2 * +(each === last);
      scratch[index] = each.call.index * 4 + flags;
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
      dropOff: index === 0 ? NOT_ALLOWED : each.call.dropOff,
      approximate: each.departure === BLANK,
      headsign: each === last ? '' : each.call.headsign,
    }));
    callLists.set(key, calls);
    return calls;
  }

  return (trip) => {
    const all = orderedStopTimes(feed, trip);
    const known = all.filter(({ call }) => {
      if (!call.stop) notes.add('unknownStop', JSON.stringify(call.stopId));
      return call.stop;
    });
    const last = all.at(-1);
    if (known.length === 0 || known[0] === last) {
      notes.add('shortTrip', `trip ${trip.id}`);
      return undefined;
    }
    const calls = callsOf(known, last!);
    const blanks = known.filter(({ departure }) => departure === BLANK).length;
    if (blanks > 0) {
      notes.add('blankTime', `trip ${trip.id}`, blanks);
      interpolate(all);
    }
    const start = known[0]!.departure;
    known.forEach(({ arrival, departure }, index) => {
      scratch[index] = departure - start;
      scratch[known.length + index] = departure - arrival;
    });
    const timing = shared(scratch.subarray(0, 2 * known.length));
    return { calls, timing, start, lead: start - all[0]!.departure };
  };
}
