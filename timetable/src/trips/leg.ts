import type { Call } from '../network/pattern';
import type { Stop } from '../network/station';
import type { TripTimes } from '../network/trip-times';
import { callsOf } from '../tables/patterns';
import type { Timetable } from '../tables/timetable';
import type { Instant } from '../time/dates';
import {
  stopTimeOf,
  tripHead,
  tripOf,
  type StopTime,
  type Trip,
  type TripHead,
} from './trip';

/** A stretch on one trip, by its two ends. */
export interface Leg {
  trip: TripHead;
  from: StopTime;
  to: StopTime;
  /** The position of `to` in the trip. */
  alightIndex: number;
  departure: Instant;
  arrival: Instant;
}

export interface WholeLeg extends Leg {
  trip: Trip;
  /** From where the rider gets on to where they get off. */
  stopTimes: StopTime[];
}

/** @param stops By row, with those of the two calls among them. */
export function legBetween(
  times: TripTimes,
  board: Call,
  alight: Call,
  stops: ReadonlyMap<number, Stop>,
): Leg {
  const from = stopTimeOf(times, board, stops.get(board.stopRow)!);
  const to = stopTimeOf(times, alight, stops.get(alight.stopRow)!);
  return {
    trip: tripHead(times, board),
    from,
    to,
    alightIndex: alight.position,
    departure: from.departure,
    arrival: to.arrival,
  };
}

/** Staying aboard is no change. */
export function changesOf({
  legs,
}: {
  legs: readonly { stayAboard: boolean }[];
}): number {
  return legs.filter((leg) => !leg.stayAboard).length - 1;
}

/** The ride from a trip's boarding stop to its stop time at `alightIndex`. */
export function legTo(trip: Trip, alightIndex: number): WholeLeg {
  const stopTimes = trip.stopTimes.slice(trip.boardingIndex, alightIndex + 1);
  const [from, to] = [stopTimes[0]!, stopTimes.at(-1)!];
  const [{ departure }, { arrival }] = [from, to];
  return { trip, stopTimes, from, to, alightIndex, departure, arrival };
}

/** Reads the stops between a leg's ends, which a list of journeys leaves out. */
export async function wholeLeg(
  timetable: Timetable,
  { trip: { pattern, times, boardingIndex }, alightIndex }: Leg,
): Promise<WholeLeg> {
  const calls = await callsOf(timetable, pattern.key);
  const trip = await tripOf(timetable, times, calls, boardingIndex);
  return legTo(trip, alightIndex);
}
