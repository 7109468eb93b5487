import type { Service } from '@offline-transit/timetable/format';
import { sortBy } from 'es-toolkit';
import type { Calendar } from '../gtfs/calendars';
import { FeedError } from '../gtfs/feed-error';
import { LIMITS, overLimit } from '../gtfs/limits';
import type { GtfsFeed } from '../gtfs/read-feed';
import {
  isRunning,
  type Frequency,
  type GtfsTrip,
  type TripCourse,
  type TripDetails,
} from '../gtfs/trip';
import { continuationsOf, type Continuation } from './continuations';
import {
  deduplicator,
  type Call,
  type Timing,
  type TripStopTimes,
} from './deduplicator';
import { coveredDatesOf, type CoveredDates } from './covered-dates';
import { accountForFaults } from './faulty-trips';
import { feedTransfers } from './feed-transfers';
import { runOf, type Run, type TripTag } from './runs';
import { sharedServices } from './services';
import type { Transfer } from './transfer';
import { merged } from './translations';
import { tripCountsOf, type TripCount } from './trip-counts';

export interface Trip extends TripDetails {
  service: Service;
  start: number;
  timing: Timing;
  /** Seconds between inexact frequency trips, else 0. */
  headway: number;
  tag: TripTag | null;
}

/** Trips that differ only in their times and days. */
export interface RoutePattern extends TripCourse {
  calls: Call[];
  trips: Trip[];
}

/** A feed without its stop times, which take nearly all of its memory. */
export interface FeedTrips extends Omit<
  GtfsFeed,
  'trips' | 'stopTimes' | 'stops' | 'transfers' | 'tripLinks'
> {
  routePatterns: RoutePattern[];
  transfers: Transfer[];
  continuations: Continuation[];
  coverage: CoveredDates;
  tripCounts: TripCount[];
}

/** @throws FeedError where many trips cannot be mended, or none ever runs. */
export function feedTripsOf(feed: GtfsFeed): FeedTrips {
  const { id, digest, info, unlistedTrips, shapes, linkedParents, notes } =
    feed;
  const services = sharedServices();
  const stopTimesOf = deduplicator(feed);
  const byCalls = new Map<Call[], Map<string, RoutePattern>>();
  const counts = new Map<Calendar, number>();
  const kept = new Map<GtfsTrip, Run[]>();
  let total = 0;

  // In order of id, so that the order of rows leaves no trace.
  for (const trip of sortBy(feed.trips, ['id'])) {
    const stopTimes = isRunning(trip) && stopTimesOf(trip);
    if (!stopTimes) continue;
    const { calls, timing } = stopTimes;
    const starts = startsOf(stopTimes, trip.frequencies);
    if (starts.length === 0) continue;
    const runs: Run[] = [];
    kept.set(trip, runs);
    total += starts.length * trip.tripRows.size;
    if (total > LIMITS.trips) {
      const place = { feed: id, file: 'trips.txt' };
      throw new FeedError(place, overLimit(LIMITS.trips, 'trips'));
    }
    const byRow = byCalls.get(calls) ?? new Map<string, RoutePattern>();
    byCalls.set(calls, byRow);
    const rows = sortBy([...trip.tripRows], [([, row]) => keyOf(row.course)]);
    for (const [calendar, { course, block, name, wheelchair }] of rows) {
      const key = keyOf(course);
      if (!byRow.has(key)) byRow.set(key, { ...course, calls, trips: [] });
      const { trips } = byRow.get(key)!;
      const service = services(calendar);
      for (const [start, headway] of starts) {
        const each = {
          service,
          start,
          timing,
          headway,
          name,
          wheelchair,
          tag: null,
        };
        trips.push(each);
        runs.push(runOf(trip, each, stopTimes, block));
      }
      counts.set(calendar, (counts.get(calendar) ?? 0) + starts.length);
    }
  }

  const coverage = coveredDatesOf(counts, services);
  accountForFaults(feed, kept.size);
  if (!coverage) {
    throw new FeedError(
      { feed: id },
      notes.explain('no trip runs on any date'),
    );
  }
  const routePatterns = [...byCalls.values()].flatMap((rows) => [
    ...rows.values(),
  ]);
  return {
    id,
    digest,
    info,
    agencies: sortBy(feed.agencies, ['id']),
    shapes,
    linkedParents,
    transfers: feedTransfers(feed, kept, routePatterns),
    continuations: continuationsOf(feed, kept, services),
    notes,
    routePatterns,
    coverage,
    tripCounts: tripCountsOf(feed.trips, kept),
    unlistedTrips,
  };
}

function keyOf(course: TripCourse): string {
  const { route, headsign, direction, shapeId, translations } = course;
  return JSON.stringify([
    route.id,
    headsign,
    direction,
    shapeId,
    merged([translations]),
  ]);
}

function startsOf(
  stopTimes: TripStopTimes,
  frequencies: Frequency[] | null,
): [start: number, headway: number][] {
  if (!frequencies) return [[stopTimes.start, 0]];
  return frequencies.flatMap(({ start, headway, count, exact }) =>
    Array.from({ length: count }, (_, index): [number, number] => [
      start + index * headway + stopTimes.lead,
      exact ? 0 : headway,
    ]),
  );
}
