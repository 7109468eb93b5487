import {
  unpack,
  type Header,
  type Packed,
} from '@offline-transit/timetable/format';
import type { WholeTables } from '@offline-transit/timetable/queries';
import { chunk, memoize, zip } from 'es-toolkit';
import type { Continuation } from '../compile/continuations';
import { routeTrips } from '../compile/feed-transfers';
import type { RoutePattern } from '../compile/feed-trips';
import { tagOf, type TripTag } from '../compile/runs';
import { datesOf } from '../compile/services';
import type { Transfer, TransferEnd } from '../compile/transfer';
import type { GtfsRoute } from '../gtfs/routes';
import type { GtfsStop } from '../gtfs/stops';

/** What has been read back of one feed, by row. */
interface Recovered {
  feed: number;
  header: Header;
  patterns: Map<number, RoutePattern>;
  stopOf(row: number): GtfsStop;
  routeOf(line: number): GtfsRoute;
}

export function recoveredTransfers(
  { transfer }: WholeTables,
  { feed, header, patterns, stopOf, routeOf }: Recovered,
): Transfer[] {
  const tripsOf = routeTrips([...patterns.values()]);
  const stopsIn = memoize((stops: Packed) => unpack(stops).map(stopOf));
  const daysOf = memoize((service: number) =>
    datesOf(header.services[service]!),
  );
  const tripsIn = (trips: Packed): TripTag[] =>
    chunk(unpack(trips), 2).map(([id, at]) => tagAt(patterns, id!, at!));
  const endOf = (
    stops: Packed,
    line: number | null,
    trips: Packed | null,
  ): TransferEnd => {
    const route = line === null ? null : routeOf(line);
    return {
      stops: stopsIn(stops),
      trips: trips ? tripsIn(trips) : route && tripsOf(route),
      route,
    };
  };
  return transfer
    .filter((row) => stopsIn(row.fromStops)[0]!.feed === feed)
    .map((row) => ({
      from: endOf(row.fromStops, row.fromLine, row.fromTrips),
      to: endOf(row.toStops, row.toLine, row.toTrips),
      rank: row.rank,
      minimum: row.minimum,
      forbidden: row.forbidden === 1,
      days: row.service === null ? null : daysOf(row.service),
    }));
}

export function recoveredContinuations(
  { continuation }: WholeTables,
  { patterns }: Recovered,
): Continuation[] {
  return continuation
    .filter(({ fromPattern }) => patterns.has(fromPattern))
    .flatMap(({ fromPattern, toPattern, fromTrips, toTrips, days }) =>
      zip(unpack(fromTrips), unpack(toTrips)).map(([from, to]) => ({
        from: tagAt(patterns, fromPattern, from),
        to: tagAt(patterns, toPattern, to),
        days,
        blockStop: null,
      })),
    );
}

function tagAt(
  patterns: Recovered['patterns'],
  pattern: number,
  position: number,
): TripTag {
  return tagOf(patterns.get(pattern)!.trips[position]!);
}
