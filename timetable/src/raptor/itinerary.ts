import { changesOf } from '../trips/leg';
import type { Ride } from './rides';
import type { Search } from './search';

/** A journey before its stops are read. Its times are signed instants. */
export interface Itinerary {
  rides: Ride[];
  leaves: number;
  arrives: number;
  changes: number;
  walksAtAnEnd: boolean;
  /** No journey that arrives as early, with as few changes, leaves after this. */
  latestLeaving: number;
}

export function itineraryOf(
  { sign, origin, destination }: Search,
  rides: Ride[],
): Itinerary {
  const [first, last] = [rides[0]!, rides.at(-1)!];
  const [on, off] = [first.board.stopRow, last.alight.stopRow];
  const [start, end] = [origin.get(on)!, destination.get(off)!];
  const departure = first.times.departure(first.board) - start.seconds;
  const arrival = last.times.arrival(last.alight) + end.seconds;
  const [leaves, arrives] =
    sign > 0 ? [departure, arrival] : [-arrival, -departure];
  return {
    rides,
    leaves,
    arrives,
    changes: changesOf({ legs: rides }),
    walksAtAnEnd: start.own !== on || end.own !== off,
    latestLeaving: leaves,
  };
}
