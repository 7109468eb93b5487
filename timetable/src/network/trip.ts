import type { CallRow, PatternRow } from '../format/rows';
import { dayOf } from '../time/dates';
import type { Instant, IsoDate } from '../time/dates';
import type { Timetable } from '../timetable';
import { POINT_COLUMNS, toStop } from './stop';
import type { Stop, PointRow } from './stop';
import type { Line } from './line';
import { PatternTrips, pickDropOf, callTimes } from './pattern-trips';
import type { PickDrop } from './pattern-trips';
import { stationsByRow } from './station';

export interface TripCall {
  stop: Stop;
  arrival: Instant;
  departure: Instant;
  headsign: string;
  pickup: PickDrop;
  dropOff: PickDrop;
  approximate: boolean;
}

/** One vehicle's run on one service day. */
export interface Trip {
  id: string;
  serviceDate: IsoDate;
  line: Line;
  calls: TripCall[];
  /** The call that the id was made at: the rider's stop. */
  boardingIndex: number;
  /** Seconds between vehicles where the trip has no exact times, else 0. */
  headway: number;
  /** Its place in this file alone. Never store it. */
  shapeRow: number;
}

/**
 * A trip's id says which pattern leaves which of its calls when. It holds no
 * row number, so a link outlives a sync that leaves the trip as it was.
 */
export function tripId(
  patternKey: string,
  position: number,
  departureSecond: number,
): string {
  return `${patternKey}-${position}-${departureSecond}`;
}

type TripCallRow = PointRow & Omit<CallRow, 'id' | 'stop' | 'pattern'>;

/**
 * @param position Which of the pattern's trips is meant, where the caller knows.
 * @returns Undefined where no such trip runs on that service day.
 */
export async function findTrip(
  timetable: Timetable,
  id: string,
  serviceDate: IsoDate,
  position?: number,
): Promise<Trip | undefined> {
  const { sql, header, zone } = timetable;
  const [key = '', callIndex, second] = id.split('-');
  const [pattern] = await sql.all<PatternRow>(
    'SELECT * FROM pattern WHERE key = ?',
    [key],
  );
  if (!pattern) return undefined;
  const rows = await sql.all<TripCallRow>(
    `SELECT ${POINT_COLUMNS}, pickup, dropOff, approximate, headsign,
       departures, dwells
     FROM call JOIN stop ON stop.id = call.stop
     WHERE call.id BETWEEN ? AND ? ORDER BY call.id`,
    [pattern.firstCall, pattern.lastCall],
  );

  const trips = new PatternTrips(header.services, pattern);
  const times = rows.map(callTimes);
  const boardingIndex = Number(callIndex);
  const boarding = times[boardingIndex];
  if (!boarding) return undefined;
  const day = dayOf(serviceDate);
  const trip =
    position ??
    trips
      .runningOn(day)
      .find((each) => trips.departure(each, boarding) === Number(second));
  if (trip === undefined) return undefined;

  const stations = await stationsByRow(
    timetable,
    rows.map((row) => row.station),
  );
  const dayStart = zone.serviceDayStart(day);
  const headway = trips.headway(trip);
  return {
    id,
    serviceDate,
    line: timetable.lines[pattern.line]!,
    boardingIndex,
    headway,
    shapeRow: pattern.shape,
    calls: rows.map((row, index) => ({
      stop: toStop(timetable, row, stations.get(row.station)!),
      arrival: dayStart + trips.arrival(trip, times[index]!),
      departure: dayStart + trips.departure(trip, times[index]!),
      headsign: row.headsign ?? pattern.headsign,
      pickup: pickDropOf(row.pickup),
      dropOff: pickDropOf(row.dropOff),
      approximate: row.approximate === 1 || headway > 0,
    })),
  };
}
