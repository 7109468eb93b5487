import type { Service } from '@offline-transit/timetable';
import type { Calendar } from '../gtfs/calendars';
import { FeedError } from '../gtfs/feed-error';
import { LIMITS, overLimit } from '../gtfs/limits';
import type { GtfsFeed } from '../gtfs/read-feed';
import type { Frequency, Listing } from '../gtfs/trips';
import { addTo, getOrAdd } from './collections';
import { Courses } from './courses';
import type { Call, Course, Timing } from './courses';
import { coveredDatesOf } from './covered-dates';
import type { CoveredDates } from './covered-dates';
import { sortedBy } from './order';
import type { Services } from './services';

export interface Trip {
  service: Service;
  start: number;
  timing: Timing;
  /** Seconds between inexact frequency trips, else 0. */
  headway: number;
}

/** Trips that differ only in their times and days. */
export interface TripGroup extends Listing {
  calls: Call[];
  trips: Trip[];
}

/** A feed without its stop times, which take nearly all of its memory. */
export interface FeedTrips extends Omit<GtfsFeed, 'trips' | 'stopTimes'> {
  groups: TripGroup[];
  coverage: CoveredDates;
}

/** @throws FeedError where a trip is unreadable, or none ever runs. */
export function groupTrips(feed: GtfsFeed, services: Services): FeedTrips {
  const { id, info, shapes, transfers, notes } = feed;
  const courses = new Courses(feed);
  const groups = new Map<Call[], Map<string, TripGroup>>();
  const tripCounts = new Map<Calendar, number>();
  let total = 0;

  // In order of id, so that the order of rows leaves no trace.
  for (const trip of sortedBy(feed.trips, (each) => [each.id])) {
    const course = trip.listings.size > 0 && courses.of(trip);
    if (!course) continue;
    const { calls, timing } = course;
    const starts = startsOf(course, trip.frequencies);
    if (starts.length === 0) continue;
    total += starts.length * trip.listings.size;
    if (total > LIMITS.trips) {
      const place = { feed: id, file: 'trips.txt' };
      throw new FeedError(place, overLimit(LIMITS.trips, 'trips'));
    }
    const listings = sortedBy(trip.listings, ([, each]) => [keyOf(each)]);
    for (const [calendar, listing] of listings) {
      const { trips } = getOrAdd(
        getOrAdd(groups, calls, () => new Map<string, TripGroup>()),
        keyOf(listing),
        (): TripGroup => ({ ...listing, calls, trips: [] }),
      );
      const service = services.of(calendar);
      for (const [start, headway] of starts) {
        trips.push({ service, start, timing, headway });
      }
      addTo(tripCounts, calendar, starts.length);
    }
  }

  const coverage = coveredDatesOf(tripCounts, services);
  if (!coverage) {
    const causes = notes.sentences().map((sentence) => `\n${sentence}`);
    throw new FeedError(
      { feed: id },
      `no trip runs on any date${causes.join('')}`,
    );
  }
  return {
    id,
    info,
    agencies: sortedBy(feed.agencies, (agency) => [agency.id]),
    shapes,
    transfers,
    notes,
    groups: [...groups.values()].flatMap((kinds) => [...kinds.values()]),
    coverage,
  };
}

function keyOf({ route, headsign, direction, shapeId }: Listing): string {
  return JSON.stringify([route.id, headsign, direction, shapeId]);
}

function startsOf(
  course: Course,
  frequencies: Frequency[] | null,
): [start: number, headway: number][] {
  if (!frequencies) return [[course.start, 0]];
  return frequencies.flatMap(({ start, headway, count, exact }) =>
    Array.from({ length: count }, (_, index): [number, number] => [
      start + index * headway + course.lead,
      exact ? 0 : headway,
    ]),
  );
}
