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

export interface PatternRows {
  pattern: PatternRow[];
  call: CallRow[];
  services: Service[];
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
    latestSecond: 0,
    trips: 0,
    stopTimes: 0,
  };

  patterns.forEach((pattern, id) => {
    const { key, feed, line, direction, calls, headsigns } = pattern;
    const translated = pattern.headsignTranslations;
    const timings = uniq(pattern.trips.map(({ timing }) => timing));
    const timingIds = new Map(timings.map((timing, id) => [timing, id]));
    const trips = distinctTrips(pattern.trips, serviceIds, timingIds);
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
  trips: Trip[],
  serviceIds: Map<Service, number>,
  timingIds: Map<Timing, number>,
): Trip[] {
  const compare = (a: Trip, b: Trip): number =>
    serviceIds.get(a.service)! - serviceIds.get(b.service)! ||
    a.start - b.start ||
    timingIds.get(a.timing)! - timingIds.get(b.timing)!;
  return trips
    .toSorted((a, b) => compare(a, b) || a.headway - b.headway)
    .filter((trip, i, all) => i === 0 || compare(all[i - 1]!, trip) !== 0);
}

function packUnlessZero(values: number[]): Packed | null {
  return values.some((value) => value !== 0) ? pack(values) : null;
}
