import { LEAST_CHANGE } from '@offline-transit/timetable/format';
import { intersection, memoize, partition, uniqBy } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';
import { linkBetween, type Transfer } from './transfer';

/**
 * Keeps each transfer that sets a time or forbids, and each that may override such a
 * one. The others, of which a feed may have thousands, become a few bare links.
 */
export function decisiveTransfers(transfers: Transfer[]): Transfer[] {
  let lists = 0;
  const idOf = memoize<(stops: GtfsStop[]) => number>(() => lists++);
  const endsOf = ({ from, to }: Transfer): string =>
    `${idOf(from.stops)} ${idOf(to.stops)}`;
  // Leaving trips out of account keeps a few rows more, and the work linear.
  const kinds = uniqBy(
    transfers.filter(hasEffect),
    (t) => `${t.rank} ${endsOf(t)}`,
  );
  const kindsFrom = memoize<(stop: GtfsStop) => Transfer[]>(() => []);
  for (const kind of kinds) {
    for (const stop of kind.from.stops) kindsFrom(stop).push(kind);
  }

  const [kept, idle] = partition(
    transfers,
    (each) =>
      hasEffect(each) ||
      each.from.stops.some((stop) =>
        kindsFrom(stop).some((kind) => mayOverride(each, kind)),
      ),
  );
  const links = uniqBy(idle, endsOf).map(({ from, to }) =>
    linkBetween(from.stops, to.stops),
  );
  return [...kept, ...links];
}

function hasEffect(transfer: Transfer): boolean {
  const { forbidden, minimum } = transfer;
  if (minimum === null) return forbidden;
  return minimum > LEAST_CHANGE || mayWalk(transfer);
}

/** Of two from one stop. At equal rank the stricter decides, which a walk may be. */
function mayOverride(transfer: Transfer, other: Transfer): boolean {
  return (
    (transfer.rank > other.rank ||
      (transfer.rank === other.rank && mayWalk(transfer))) &&
    intersection(transfer.to.stops, other.to.stops).length > 0
  );
}

/** True where a change without a minimum may take longer than the least. */
function mayWalk({ from, to }: Transfer): boolean {
  const stops = [...from.stops, ...to.stops];
  return new Set(stops.map((stop) => stop.parent ?? stop)).size > 1;
}
