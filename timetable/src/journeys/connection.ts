import { Network } from '../raptor/network';
import type { Timetable } from '../tables/timetable';
import type { Leg } from '../trips/leg';
import { OTHER_WAYS, type Connection } from './journey';

function continuesAs(
  network: Network,
  { trip, alightIndex }: Leg,
  { trip: next }: Leg,
): boolean {
  const { id, firstCall, lastCall } = trip.pattern;
  if (alightIndex < lastCall - firstCall || next.boardingIndex > 0)
    return false;
  const days = next.times.serviceDay.day - trip.times.serviceDay.day;
  const all = network.directed(1).continuations.after(id).get(trip.times.index);
  return !!all?.some(
    (each) =>
      each.pattern === next.pattern.id &&
      each.trip === next.times.index &&
      each.days === days,
  );
}

/** How a rider gets from one leg to the next; undefined where they cannot. */
export async function connectionBetween(
  timetable: Timetable,
  first: Leg,
  second: Leg,
): Promise<Connection | undefined> {
  const network = await Network.of(timetable);
  const gap = second.departure - first.arrival;
  if (gap >= 0 && continuesAs(network, first, second)) {
    return { stayAboard: true, changeSeconds: 0 };
  }
  if (first.to.dropOff === 'none' || second.from.pickup === 'none')
    return undefined;
  const nodeOf = ({ trip: { pattern, times } }: Leg, stopRow: number): number =>
    network.nodes.of({ pattern, stopRow }, times.index);
  const changeSeconds = network
    .changesAfter(
      1,
      OTHER_WAYS.maxWalk,
    )(first.trip.times)
    .between(
      nodeOf(first, first.to.stop.row),
      nodeOf(second, second.from.stop.row),
    );
  return changeSeconds <= gap
    ? { stayAboard: false, changeSeconds }
    : undefined;
}
