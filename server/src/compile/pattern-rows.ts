import {
  pack,
  packRepeating,
  type CallRow,
  type Packed,
  type PatternRow,
  type Service,
} from '@offline-transit/timetable/format';
import { memoize, sortBy, uniq } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';
import type { Timing } from './deduplicator';
import type { Trip } from './feed-trips';
import type { Pattern } from './patterns';
import type { TripTag } from './runs';

/** Where the file has a trip. Equal trips have one object. */
export interface StoredTrip {
  pattern: number;
  position: number;
}

export interface PatternRows {
  pattern: PatternRow[];
  call: CallRow[];
  services: Service[];
  /** Lacks the trips that a repair or a later edition took out. */
  stored: Map<TripTag, StoredTrip>;
  latestSecond: number;
  trips: number;
  stopTimes: number;
}

export interface RowIds {
  stopIds: Map<GtfsStop, number>;
  stationOf: Map<GtfsStop, number>;
  shapeOf: Map<Pattern, number>;
}

export function patternRows(patterns: Pattern[], ids: RowIds): PatternRows {
  const used = new Set<Service>();
  for (const { trips } of patterns) for (const t of trips) used.add(t.service);
  const services = sortBy([...used], [memoize((s) => JSON.stringify(s))]);
  const serviceIds = new Map(services.map((service, id) => [service, id]));
  const rows: PatternRows = {
    pattern: [],
    call: [],
    services,
    stored: new Map(),
    latestSecond: 0,
    trips: 0,
    stopTimes: 0,
  };

  patterns.forEach((pattern, id) => {
    const { key, feed, line, direction, calls, headsigns } = pattern;
    const translated = pattern.headsignTranslations;
    const timings = uniq(pattern.trips.map(({ timing }) => timing));
    const timingIds = new Map(timings.map((timing, id) => [timing, id]));
    const { trips, tagged } = distinctTrips(
      pattern.trips,
      serviceIds,
      timingIds,
    );
    const storedAt = memoize((position: number) => ({ pattern: id, position }));
    for (const [tag, at] of tagged) rows.stored.set(tag, storedAt(at));
    const serviceEnds = new Map(trips.map((t, i) => [t.service, i + 1]));
    rows.pattern.push({
      id,
      key,
      feed,
      line,
      direction,
      headsign: headsigns.usual,
      shape: ids.shapeOf.get(pattern)!,
      firstCall: rows.call.length,
      lastCall: rows.call.length + calls.length - 1,
      stations: pack(calls.map(({ stop }) => ids.stationOf.get(stop)!)),
      services: pack([...serviceEnds.keys()].map((s) => serviceIds.get(s)!)),
      serviceEnds: pack([...serviceEnds.values()]),
      starts: pack(trips.map(({ start }) => start)),
      timings: pack(trips.map(({ timing }) => timingIds.get(timing)!)),
      headways: packUnlessZero(trips.map(({ headway }) => headway)),
      tripNames: trips.some(({ name }) => name)
        ? trips.map(({ name }) => name).join('\n')
        : null,
      tripAccess: packRepeating(trips.map(({ wheelchair }) => wheelchair)),
      headsignTranslations: translated[0] ? JSON.stringify(translated) : null,
    });

    calls.forEach(({ stop, pickup, dropOff, approximate }, at) => {
      rows.call.push({
        id: rows.call.length,
        stop: ids.stopIds.get(stop)!,
        pattern: id,
        pickup,
        dropOff,
        approximate: approximate ? 1 : 0,
        headsign: headsigns.atCalls[at]!,
        departures: pack(timings.map((timing) => timing[at]!)),
        dwells: packUnlessZero(timings.map((t) => t[calls.length + at]!)),
        estimates: packRepeating(timings.map((t) => t[2 * calls.length + at]!)),
      });
    });

    const durationOf = memoize((timing: Timing) =>
      Math.max(...timing.subarray(0, calls.length)),
    );
    for (const { start, timing } of trips) {
      rows.latestSecond = Math.max(
        rows.latestSecond,
        start + durationOf(timing),
      );
    }
    rows.trips += trips.length;
    rows.stopTimes += trips.length * calls.length;
  });
  return rows;
}

/** By service and start. Of equal trips, the one with an exact time stays. */
function distinctTrips(
  all: Trip[],
  serviceIds: Map<Service, number>,
  timingIds: Map<Timing, number>,
): { trips: Trip[]; tagged: [TripTag, position: number][] } {
  const compare = (a: Trip, b: Trip): number =>
    serviceIds.get(a.service)! - serviceIds.get(b.service)! ||
    a.start - b.start ||
    timingIds.get(a.timing)! - timingIds.get(b.timing)!;
  const sorted = all.toSorted((a, b) => compare(a, b) || a.headway - b.headway);
  const trips: Trip[] = [];
  const tagged: [TripTag, number][] = [];
  for (const trip of sorted) {
    const last = trips.at(-1);
    if (!last || compare(last, trip) !== 0) trips.push(trip);
    if (trip.tag) tagged.push([trip.tag, trips.length - 1]);
  }
  return { trips, tagged };
}

function packUnlessZero(values: number[]): Packed | null {
  return values.some((value) => value !== 0) ? pack(values) : null;
}
