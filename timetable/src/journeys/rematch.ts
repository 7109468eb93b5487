import { lineRef, rematchLine, type LineRef } from '../lines/find-line';
import {
  rematchStation,
  stationRef,
  type StationRef,
} from '../stations/rematch';
import type { Timetable } from '../tables/timetable';
import { MINUTE, type Instant } from '../time/dates';
import type { Trip } from '../trips/trip';
import { findLeg } from './find-leg';
import type { Leg } from './plan';

/** Trip ids do not outlive a change of times, so the closest trip stands in. */
const FURTHEST_MOVE = 30 * MINUTE;

/** What to store of a leg so that a later schedule can find it again. */
export interface LegRef {
  line: LineRef;
  from: StationRef;
  to: StationRef;
  departureAt: Instant;
  arrivalAt: Instant;
}

export function legRef({
  trip,
  from,
  to,
}: Pick<Leg, 'trip' | 'from' | 'to'>): LegRef {
  return {
    line: lineRef(trip.line),
    from: stationRef(from.stop.station),
    to: stationRef(to.stop.station),
    departureAt: from.departure,
    arrivalAt: to.arrival,
  };
}

/** Undefined where its line no longer makes the ride at about that time. */
export async function rematchLeg(
  timetable: Timetable,
  ref: LegRef,
): Promise<Leg | undefined> {
  const line = rematchLine(timetable, ref.line);
  const from = await rematchStation(timetable, ref.from, ref.line.mode);
  const to = await rematchStation(timetable, ref.to, ref.line.mode);
  if (!line || !from || !to) return undefined;
  return findLeg(timetable, {
    line,
    from,
    to,
    leavingAt: ref.departureAt,
    arrival: ref.arrivalAt,
    within: FURTHEST_MOVE,
  });
}

/** Finds another schedule's trip by its ride from the rider's stop to its end. */
export async function rematchTrip(
  timetable: Timetable,
  trip: Trip,
): Promise<Trip | undefined> {
  const [from, ...later] = trip.stopTimes.slice(trip.boardingIndex);
  const to = later.filter(({ dropOff }) => dropOff !== 'none').at(-1);
  if (!from || !to) return undefined;
  return (await rematchLeg(timetable, legRef({ trip, from, to })))?.trip;
}
