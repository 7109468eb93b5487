import type { PickDropCode } from '@offline-transit/timetable/format';
import { FeedError } from '../gtfs/feed-error';
import { LIMITS, overLimit } from '../gtfs/limits';
import type { GtfsFeed } from '../gtfs/read-feed';
import { BLANK, type StopTime } from '../gtfs/stop-times';
import type { GtfsStop } from '../gtfs/stops';
import type { GtfsTrip } from '../gtfs/trips';
import { getOrAdd, keyOfNumbers } from './collections';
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

/** Reduces a feed's trips to the few courses that they share. */
export class Deduplicator {
  private readonly callLists = new Map<string, Call[]>();
  private readonly timings = new Map<string, Timing>();
  private readonly scratch = new Int32Array(2 * LIMITS.callsOfTrip);
  private distinctCalls = 0;

  constructor(private readonly feed: GtfsFeed) {}

  /**
   * Undefined where no rider could board the trip.
   *
   * @throws FeedError where its times cannot be read without guessing.
   */
  of(trip: GtfsTrip): TripStopTimes | undefined {
    const { notes } = this.feed;
    const all = orderedStopTimes(this.feed, trip);
    const known = all.filter(({ call }) => {
      if (!call.stop) notes.add('unknownStop', JSON.stringify(call.stopId));
      return call.stop;
    });
    const last = all.at(-1);
    if (known.length === 0 || known[0] === last) {
      notes.add('shortTrip', `trip ${trip.id}`);
      return undefined;
    }
    const calls = this.callsOf(known, last!);
    const blanks = known.filter(
      (stopTime) => stopTime.departure === BLANK,
    ).length;
    if (blanks > 0) {
      notes.add('blankTime', `trip ${trip.id}`, blanks);
      interpolate(all);
    }
    const start = known[0]!.departure;
    const timing = this.timingOf(known, start);
    return { calls, timing, start, lead: start - all[0]!.departure };
  }

  /** Riders still board at the last known stop if the trip goes on from it. */
  private callsOf(known: StopTime[], last: StopTime): Call[] {
    const { scratch } = this;
    known.forEach((stopTime, index) => {
      const flags = +(stopTime.departure === BLANK) + 2 * +(stopTime === last);
      scratch[index] = stopTime.call.index * 4 + flags;
    });
    const key = keyOfNumbers(scratch.subarray(0, known.length));
    return getOrAdd(this.callLists, key, () => {
      this.distinctCalls += known.length;
      if (this.distinctCalls > LIMITS.distinctCalls) {
        throw new FeedError(
          { feed: this.feed.id, file: 'stop_times.txt' },
          overLimit(LIMITS.distinctCalls, 'distinct calls'),
        );
      }
      return known.map((stopTime, index) => ({
        stop: stopTime.call.stop!,
        pickup: stopTime === last ? NOT_ALLOWED : stopTime.call.pickup,
        dropOff: index === 0 ? NOT_ALLOWED : stopTime.call.dropOff,
        approximate: stopTime.departure === BLANK,
        headsign: stopTime === last ? '' : stopTime.call.headsign,
      }));
    });
  }

  private timingOf(known: StopTime[], start: number): Timing {
    const { scratch } = this;
    known.forEach(({ arrival, departure }, index) => {
      scratch[index] = departure - start;
      scratch[known.length + index] = departure - arrival;
    });
    const timing = scratch.subarray(0, 2 * known.length);
    return getOrAdd(this.timings, keyOfNumbers(timing), () => timing.slice());
  }
}
