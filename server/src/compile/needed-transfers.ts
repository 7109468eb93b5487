import { MINUTE, joinRuns } from '@offline-transit/timetable/time';
import { intersection, isEqual, memoize } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';
import { LINK_RANK, type Transfer, type TransferEnd } from './feed-transfers';
import type { DatedTransfer } from './joined-feed';
import { joinedBy } from './order';
import type { PatternRows } from './pattern-rows';
import type { Stations } from './stations';

const LEAST_CHANGE = 2 * MINUTE;

/** The transfers that can change an answer, each with one station at an end. */
export function neededTransfers(
  transfers: DatedTransfer[],
  { stations, stationOf, stored }: Stations & Pick<PatternRows, 'stored'>,
): DatedTransfer[] {
  // A later edition may have parted a parent station's stops.
  const byStation = memoize((stops: GtfsStop[]) =>
    joinedBy(stops, (stop) => stationOf.get(stop)),
  );
  const partsOf = (end: TransferEnd): TransferEnd[] =>
    byStation(end.stops).map((stops) => ({ ...end, stops }));
  const parts = transfers.flatMap((each) =>
    partsOf(each.from).flatMap((from) =>
      partsOf(each.to).map((to) => ({ ...each, from, to })),
    ),
  );

  const stationsOf = ({ from, to }: Transfer): number[] =>
    [from, to]
      .map(({ stops }) => stationOf.get(stops[0]!)!)
      .sort((a, b) => a - b);
  const hasTrips = ({ trips }: TransferEnd): boolean =>
    !trips || trips.some((tag) => stored.has(tag));
  const anyStopOf = (station: number): TransferEnd => ({
    stops: stations[station]!.stops.slice(0, 1),
    trips: null,
    route: null,
  });
  return joinedBy(parts, stationsOf).flatMap((all) => {
    const kept = decisive(
      all.filter((t) => hasTrips(t.from) && hasTrips(t.to)),
    );
    const [from, to] = stationsOf(all[0]!) as [number, number];
    const days = linkedDays(all);
    if (from === to || isEqual(days, linkedDays(kept))) return kept;
    const ends = { from: anyStopOf(from), to: anyStopOf(to) };
    const link = { rank: LINK_RANK, minimum: null, forbidden: false, days };
    return [...kept, { ...ends, ...link }];
  });
}

function linkedDays(transfers: DatedTransfer[]): DatedTransfer['days'] {
  return joinRuns(
    transfers.flatMap((each) => (each.forbidden ? [] : each.days)),
  );
}

/** Each that sets a time or forbids, and each that may override such a one. */
function decisive(transfers: DatedTransfer[]): DatedTransfer[] {
  // Thousands of rows about trips are a few, once only stops and ranks count.
  const kinds = joinedBy(transfers.filter(hasEffect), ({ from, to, rank }) => [
    rank,
    ...[from, to].map(({ stops }) => stops.map(({ id }) => id)),
  ]).map((same) => same[0]!);
  return transfers.filter(
    (each) => hasEffect(each) || kinds.some((kind) => mayOverride(each, kind)),
  );
}

function hasEffect(transfer: Transfer): boolean {
  const { forbidden, minimum } = transfer;
  if (minimum === null) return forbidden;
  return minimum > LEAST_CHANGE || mayWalk(transfer);
}

/** Of equal ranks the stricter decides, and a walk may be the stricter. */
function mayOverride(transfer: Transfer, other: Transfer): boolean {
  return (
    (transfer.rank > other.rank ||
      (transfer.rank === other.rank && mayWalk(transfer))) &&
    intersection(transfer.from.stops, other.from.stops).length > 0 &&
    intersection(transfer.to.stops, other.to.stops).length > 0
  );
}

/** True where a change without a minimum may take longer than the least. */
function mayWalk({ from, to }: Transfer): boolean {
  const place = from.stops[0]!.parent ?? from.stops[0];
  const stops = [...from.stops, ...to.stops];
  return stops.some((stop) => (stop.parent ?? stop) !== place);
}
