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
import { MINUTE, dayOf } from '../time/dates';
import type { Leg } from '../trips/leg';
import { findTrip, type Trip } from '../trips/trip';
import { findLegs, type FoundLegs, type LegSearch } from './find-leg';
import type { Connection } from './journey';

/** Trip ids do not outlive a change of times, so the closest trip stands in. */
const FURTHEST_MOVE = 30 * MINUTE;

/** What to store of a leg so that a later schedule can find it again. */
export interface LegRef extends Omit<LegSearch, 'line' | 'from' | 'to'> {
  line: LineRef;
  from: StationRef;
  to: StationRef;
}

export function legRef(leg: Leg & Partial<Connection>): LegRef {
  const { trip, from, to, departure, arrival, stayAboard } = leg;
  return {
    line: lineRef(trip.line),
    from: stationRef(from.stop.station),
    to: stationRef(to.stop.station),
    departureAt: departure,
    arrivalAt: arrival,
    tripId: trip.id,
    stopId: to.stop.id,
    ...(stayAboard && { stayAboard }),
  };
}

/** Finds another schedule's legs, where their lines run at about those times. */
export async function rematchLegs(
  timetable: Timetable,
  refs: readonly LegRef[],
): Promise<FoundLegs> {
  const searches: LegSearch[] = [];
  for (const ref of refs) {
    const line = rematchLine(timetable, ref.line);
    const from = await rematchStation(timetable, ref.from, ref.line.mode);
    const to = await rematchStation(timetable, ref.to, ref.line.mode);
    if (!line || !from || !to) return {};
    searches.push({ ...ref, line, from, to });
  }
  return findLegs(timetable, searches, FURTHEST_MOVE);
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
