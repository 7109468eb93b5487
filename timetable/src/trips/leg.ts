import type { Instant } from '../time/dates';
import type { StopTime, Trip } from './trip';

export interface Leg {
  trip: Trip;
  /** From where the rider gets on to where they get off. */
  stopTimes: StopTime[];
  from: StopTime;
  to: StopTime;
  departure: Instant;
  arrival: Instant;
}

/** The ride from a trip's boarding stop to its stop time at `alight`. */
export function legTo(trip: Trip, alight: number): Leg {
  const stopTimes = trip.stopTimes.slice(trip.boardingIndex, alight + 1);
  const [from, to] = [stopTimes[0]!, stopTimes.at(-1)!];
  const [{ departure }, { arrival }] = [from, to];
  return { trip, stopTimes, from, to, departure, arrival };
}
