import type { Call } from '../network/pattern';
import type { TripTimes } from '../network/trip-times';
import type { Seat } from './convoy';
import type { Sign } from './time';

/** Getting on a trip, with how the rider came there. */
export interface Boarding extends Seat {
  position: number;
  /** Undefined at the journey's start. */
  after: Alighting | undefined;
  stayAboard: boolean;
}

export interface Alighting {
  boarding: Boarding;
  position: number;
}

/** A leg before its stops are read, forwards in time. */
export interface Ride {
  times: TripTimes;
  board: Call;
  alight: Call;
  stayAboard: boolean;
}

/** In the window's seconds, as is `arrivesAt`. */
export function leavesAt({ convoy, trip }: Seat, position: number): number {
  return convoy.starts[trip]! + convoy.timings[trip]!.leaves[position]!;
}

export function arrivesAt({ convoy, trip }: Seat, position: number): number {
  return convoy.starts[trip]! + convoy.timings[trip]!.arrives[position]!;
}

/** Staying aboard from the end of one trip into the next. */
export function stayingOn(
  boarding: Boarding,
  { convoy, trip }: Seat,
): Boarding {
  const after = { boarding, position: boarding.convoy.calls.length - 1 };
  return { convoy, trip, position: 0, after, stayAboard: true };
}

/** The rides that a search in one direction made on its way to an alighting. */
export function ridesTo(last: Alighting, sign: Sign): Ride[] {
  const rides: Ride[] = [];
  let following: Boarding | undefined;
  for (let at: Alighting | undefined = last; at; at = following.after) {
    const { boarding, position }: Alighting = at;
    const { calls, trips } = boarding.convoy;
    const [on, off] = [calls[boarding.position]!, calls[position]!];
    const times = trips[boarding.trip]!;
    rides.push(
      sign > 0
        ? { times, board: on, alight: off, stayAboard: boarding.stayAboard }
        : {
            times,
            board: off,
            alight: on,
            stayAboard: !!following?.stayAboard,
          },
    );
    following = boarding;
  }
  return sign > 0 ? rides.reverse() : rides;
}
