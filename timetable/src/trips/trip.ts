import { destinationOf, type Destination } from '../network/destination';
import type { Line } from '../network/line';
import {
  isApproximate,
  tripId,
  type Call,
  type Pattern,
} from '../network/pattern';
import type { Stop } from '../network/station';
import type { TripTimes } from '../network/trip-times';
import { callsOf } from '../tables/patterns';
import { stopsByRow } from '../tables/stops';
import type { Timetable } from '../tables/timetable';
import { dayOf, isIsoDate, type Instant, type IsoDate } from '../time/dates';

/** One trip's call. */
export interface StopTime
  extends Destination, Pick<Call, 'pickup' | 'dropOff' | 'approximate'> {
  stop: Stop;
  arrival: Instant;
  departure: Instant;
}

/** One vehicle's run on one service day, without its stop times. */
export interface TripHead {
  id: string;
  serviceDate: IsoDate;
  line: Line;
  pattern: Pattern;
  /** Its place in this file alone. Never store it. */
  times: TripTimes;
  /** The position that the id was made at: the rider's stop. */
  boardingIndex: number;
  /** Seconds between vehicles where the trip has no exact times, else 0. */
  headway: number;
  /** What riders know it by, such as a train's number. */
  name: string | null;
  /** Whether the vehicle takes a wheelchair; null where the feed does not say. */
  wheelchair: boolean | null;
}

export interface Trip extends TripHead {
  stopTimes: StopTime[];
}

export function tripHead(times: TripTimes, boarding: Call): TripHead {
  const { pattern } = boarding;
  const { date, start } = times.serviceDay;
  return {
    id: tripId(boarding, times.departure(boarding) - start),
    serviceDate: date,
    line: pattern.line,
    pattern,
    times,
    boardingIndex: boarding.position,
    headway: times.headway,
    name: pattern.trips.nameOf(times),
    wheelchair: pattern.trips.wheelchairOn(times),
  };
}

export function stopTimeOf(times: TripTimes, call: Call, stop: Stop): StopTime {
  return {
    stop,
    arrival: times.arrival(call),
    departure: times.departure(call),
    ...destinationOf(call),
    pickup: call.pickup,
    dropOff: call.dropOff,
    approximate: isApproximate(times, call),
  };
}

/** @param calls All of the trip's pattern's. */
export async function tripOf(
  timetable: Timetable,
  times: TripTimes,
  calls: readonly Call[],
  boardingIndex: number,
): Promise<Trip> {
  const stopRows = calls.map((call) => call.stopRow);
  const stops = await stopsByRow(timetable, stopRows);
  return {
    ...tripHead(times, calls[boardingIndex]!),
    stopTimes: calls.map((call) =>
      stopTimeOf(times, call, stops.get(call.stopRow)!),
    ),
  };
}

/** Undefined where no trip with that `tripId` runs on the service day. */
export async function findTrip(
  timetable: Timetable,
  id: string,
  serviceDate: IsoDate,
): Promise<Trip | undefined> {
  if (!isIsoDate(serviceDate)) return undefined;
  const [key = '', position, second] = id.split('-');
  const calls = await callsOf(timetable, key);
  const boarding = calls[Number(position)];
  const day = timetable.zone.serviceDay(dayOf(serviceDate));
  const times = boarding?.pattern.trips
    .runningOn(day)
    .find((trip) => trip.departure(boarding) === day.start + Number(second));
  return times && tripOf(timetable, times, calls, Number(position));
}
