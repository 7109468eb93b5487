import { memoize, uniq } from 'es-toolkit';
import { FeedError } from '../gtfs/feed-error';
import type { GtfsStop } from '../gtfs/stops';
import { NOT_ALLOWED, keyOf, type Call, type Timing } from './deduplicator';
import type { FeedTrips, RoutePattern } from './feed-trips';

/** Positions of the calls in a row at one stop, of which the first arrives. */
type Visit = [arrives: number, leaves: number];

/**
 * Takes out of every trip the points where no trip picks up or sets down, such
 * as yards and tunnel mouths. Their times have already served interpolation.
 *
 * @throws FeedError where that leaves no trip.
 */
export function dropPassingPoints(feed: FeedTrips): void {
  const points = passingPointsOf(feed.routePatterns);
  if (points.size === 0) return;
  for (const { id } of points) {
    feed.notes.at('passingPoint', { file: 'stop_times.txt' }, `stop ${id}`);
  }
  feed.routePatterns = feed.routePatterns.flatMap(shortener(points));
  feed.continuations = feed.continuations.filter(
    ({ blockStop }) => !blockStop || !points.has(blockStop),
  );
  if (feed.routePatterns.length === 0) {
    const reason = 'no trip takes riders from one stop to another';
    throw new FeedError({ feed: feed.id }, feed.notes.explain(reason));
  }
  // A trip's new ends may have been the only reason to keep another point.
  dropPassingPoints(feed);
}

function passingPointsOf(routePatterns: RoutePattern[]): Set<GtfsStop> {
  const [passed, served] = [new Set<GtfsStop>(), new Set<GtfsStop>()];
  for (const calls of uniq(routePatterns.map((each) => each.calls))) {
    for (const { stop, pickup, dropOff } of calls) {
      const closed = pickup === NOT_ALLOWED && dropOff === NOT_ALLOWED;
      (closed ? passed : served).add(stop);
    }
  }
  return new Set([...passed].filter((stop) => !served.has(stop)));
}

/** Equal calls, and equal timings, stay one array. */
function shortener(
  points: Set<GtfsStop>,
): (pattern: RoutePattern) => RoutePattern[] {
  const shared = memoize((timing: Timing) => timing, { getCacheKey: keyOf });
  const shortened = memoize((all: Call[]) => {
    const visits = visitsOf(all, points);
    return {
      calls: callsAt(visits, all),
      skipped: visits[0]?.[1] ?? 0,
      timingOf: memoize((timing: Timing) => shared(timingAt(visits, timing))),
    };
  });
  return (pattern) => {
    if (!pattern.calls.some(({ stop }) => points.has(stop))) return [pattern];
    const { calls, skipped, timingOf } = shortened(pattern.calls);
    if (calls.every(({ terminus }) => terminus)) return [];
    const trips = pattern.trips.map((trip) => ({
      ...trip,
      start: trip.start + trip.timing[skipped]!,
      timing: timingOf(trip.timing),
    }));
    return [{ ...pattern, calls, trips }];
  };
}

function visitsOf(calls: Call[], points: Set<GtfsStop>): Visit[] {
  const visits: Visit[] = [];
  calls.forEach(({ stop }, at) => {
    if (points.has(stop)) return;
    const last = visits.at(-1);
    if (last && calls[last[1]]!.stop === stop) last[1] = at;
    else visits.push([at, at]);
  });
  return visits;
}

/** A trip that ended at a passing point now ends at its last stop. */
function callsAt(visits: Visit[], all: Call[]): Call[] {
  return visits.map(([arrives, leaves], index) => {
    const ends = index === visits.length - 1 && all.at(-1)!.terminus;
    return {
      ...all[leaves]!,
      ...(ends && { terminus: true, pickup: NOT_ALLOWED, headsign: '' }),
      dropOff: index === 0 ? NOT_ALLOWED : all[arrives]!.dropOff,
    };
  });
}

function timingAt(visits: Visit[], timing: Timing): Timing {
  const count = timing.length / 3;
  const start = timing[visits[0]![1]]!;
  const arrival = (at: number): number => timing[at]! - timing[count + at]!;
  return Int32Array.from([
    ...visits.map(([, leaves]) => timing[leaves]! - start),
    ...visits.map(([arrives, leaves]) => timing[leaves]! - arrival(arrives)),
    ...visits.map(([, leaves]) => timing[2 * count + leaves]!),
  ]);
}
