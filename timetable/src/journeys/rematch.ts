import {
  serviceDayDepartures,
  type Departure,
} from '../departures/service-day';
import { loadStopCalls, onlyLine } from '../departures/stop-calls';
import { lineRef, rematchLine, type LineRef } from '../lines/find-line';
import {
  rematchStation,
  stationRef,
  type StationRef,
} from '../stations/rematch';
import { stopsOf } from '../tables/stops';
import type { Timetable } from '../tables/timetable';
import { MINUTE, dayOf, type Instant } from '../time/dates';
import type { Leg } from '../trips/leg';
import { findTrip, type Trip } from '../trips/trip';
import { findLeg } from './find-leg';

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

export function legRef({ trip, from, to, departure, arrival }: Leg): LegRef {
  return {
    line: lineRef(trip.line),
    from: stationRef(from.stop.station),
    to: stationRef(to.stop.station),
    departureAt: departure,
    arrivalAt: arrival,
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

/** Both the next stations and the end count, for circles and short workings. */
function goSameWay(a: Trip, b: Trip): boolean {
  const signOf = ({ stopTimes, boardingIndex }: Trip): string =>
    stopTimes[boardingIndex]!.signedHeadsign;
  const ahead = ({ stopTimes, boardingIndex }: Trip): string[] =>
    stopTimes
      .slice(boardingIndex + 1)
      .map(({ stop }) => stop.station.signedName);
  const [own, other] = [ahead(a), ahead(b)];
  return (
    own.slice(0, 2).some((name) => other.slice(0, 2).includes(name)) &&
    (signOf(a) === signOf(b) || own.at(-1) === other.at(-1))
  );
}

/** Finds another schedule's trip among the departures of the rider's station. */
export async function rematchTrip(
  timetable: Timetable,
  earlier: Trip,
): Promise<Trip | undefined> {
  const { stop, departure } = earlier.stopTimes[earlier.boardingIndex]!;
  const { serviceDate } = earlier;
  const line = rematchLine(timetable, lineRef(earlier.line));
  const ref = stationRef(stop.station);
  const station = line && (await rematchStation(timetable, ref, line.mode));
  if (!line || !station) return undefined;
  const stops = await stopsOf(timetable, station);
  const calls = await loadStopCalls(timetable, { station, stops });
  const shift = ({ at }: Departure): number => Math.abs(at - departure);
  const near = serviceDayDepartures(onlyLine(calls, line), dayOf(serviceDate))
    .filter((each) => shift(each) <= FURTHEST_MOVE)
    .sort((a, b) => shift(a) - shift(b));
  for (const { tripId } of near) {
    const trip = await findTrip(timetable, tripId, serviceDate);
    if (trip && goSameWay(earlier, trip)) return trip;
  }
  return undefined;
}
