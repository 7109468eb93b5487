import type { PickDropCode } from '@offline-transit/timetable/format';
import { GtfsCalls } from './calls';
import { doubtedCall } from './cut-calls';
import { LIMITS, overLimit } from './limits';
import { faultFrom, type Fault, type NoteKind } from './notes';
import {
  BLANK,
  ON_DEMAND,
  stopTimeRows,
  type StopTimes,
  type WrittenStopTime,
} from './stop-time-rows';
import type { Stops } from './stops';
import { readTable, type Row } from './table';
import { callId } from './translation-rows';
import type { Translating, Translator } from './translator';
import { isRunning, type GtfsTrip } from './trip';
import { timeIn } from './values';

const REQUIRED = [
  'trip_id',
  'stop_id',
  'stop_sequence',
  'departure_time',
] as const;

const OPTIONAL = [
  'arrival_time',
  'stop_headsign',
  'pickup_type',
  'drop_off_type',
  'shape_dist_traveled',
  'timepoint',
  'start_pickup_drop_off_window',
  'location_id',
  'location_group_id',
] as const;

type StopTimeRow = Row<(typeof REQUIRED | typeof OPTIONAL)[number]>;

/** The kind of fault that a bad value is, where it is not a time. */
const KINDS: Record<string, NoteKind> = {
  stop_sequence: 'badSequence',
  pickup_type: 'badPickup',
  drop_off_type: 'badPickup',
};

/** Also gives the ids of trips that have stop times and are not among `trips`. */
export async function readStopTimes(
  reading: Translating,
  trips: Map<string, GtfsTrip>,
  stops: Stops,
): Promise<{ stopTimes: StopTimes; unlistedIds: Set<string> }> {
  const { translator } = reading;
  const calls = new GtfsCalls(stops, translator);
  const { add, stopTimes } = stopTimeRows(trips.size, calls.all);
  const callCounts = new Int32Array(trips.size);
  const unlistedIds = new Set<string>();
  let trip: GtfsTrip | undefined;

  function onRow(row: StopTimeRow, line: number, open: boolean): void {
    const tripId = row.trip_id.text();
    if (tripId !== trip?.id) trip = trips.get(tripId);
    if (!trip) return onUnlisted(row);
    if (!isRunning(trip)) return passOver(row, trip);
    if (++callCounts[trip.index]! > LIMITS.callsOfTrip) {
      throw row.trip_id.error(overLimit(LIMITS.callsOfTrip, 'calls a trip'));
    }
    try {
      add(trip, stopTimeIn(row, line, calls, translator));
      if (open)
        trip.fault = doubtedCall(row, trip, { trips, stops, stopTimes });
    } catch (error) {
      const fault = faultFrom(error, 'badTime');
      const column = fault.place.column as keyof StopTimeRow;
      const kind = row[column].endsFile() ? 'cutRow' : KINDS[column];
      trip.fault = { ...fault, kind: kind ?? fault.kind };
      passOver(row, trip);
    }
  }

  function onUnlisted({ trip_id }: StopTimeRow): void {
    trip_id.note('unknownTrip');
    if (unlistedIds.add(trip_id.text()).size > LIMITS.trips) {
      throw trip_id.error(overLimit(LIMITS.trips, 'trips'));
    }
  }

  function onBadRow({ trip_id }: StopTimeRow, fault: Fault): void {
    const id = trip_id.text();
    // An id that is cut short or away most likely went on as the one before.
    const goesOn = (!id || trip_id.endsFile()) && trip?.id.startsWith(id);
    const own = goesOn ? trip : trips.get(id);
    if (!own) reading.notes.at(fault.kind, fault.place, fault.cause);
    else if (isRunning(own)) own.fault = fault;
  }

  await readTable(
    reading,
    {
      file: 'stop_times.txt',
      essential: true,
      required: REQUIRED,
      optional: OPTIONAL,
      onBadRow,
      onCutRow: onBadRow,
    },
    onRow,
  );
  return { stopTimes, unlistedIds };
}

/** A dropped trip still has its place among its block's. */
function passOver(row: StopTimeRow, trip: GtfsTrip): void {
  const time = timeIn(row.departure_time.text() || row.arrival_time.text());
  trip.earliestUnread = Math.min(trip.earliestUnread, time ?? Infinity);
}

/** @throws BadValue where a cell cannot be read. */
function stopTimeIn(
  row: StopTimeRow,
  line: number,
  calls: GtfsCalls,
  { namesCalls }: Translator,
): WrittenStopTime {
  const sequence = row.stop_sequence.integer();
  let arrival = row.arrival_time.isBlank() ? BLANK : row.arrival_time.time();
  let departure = row.departure_time.isBlank()
    ? arrival
    : row.departure_time.time();
  if (departure === BLANK && isOnDemand(row)) departure = ON_DEMAND;
  if (arrival === BLANK) arrival = departure;

  const pickup = row.pickup_type.code(3) as PickDropCode;
  const dropOff = row.drop_off_type.code(3) as PickDropCode;
  const stopId = row.stop_id.text();
  const rowId = namesCalls ? callId(row.trip_id.text(), sequence) : undefined;
  const call = calls.intern(stopId, pickup, dropOff, row.stop_headsign, rowId);
  if (call.index >= LIMITS.distinctCalls) {
    throw row.stop_id.error(overLimit(LIMITS.distinctCalls, 'distinct calls'));
  }
  const along = row.shape_dist_traveled.optionalNumber();
  if (Number.isNaN(along) && row.shape_dist_traveled.text()) {
    row.shape_dist_traveled.note('badOption');
  }
  const distance = along >= 0 ? along : BLANK;
  const estimated = row.timepoint.optionalCode(1) === 0;
  return { call, sequence, arrival, departure, estimated, distance, line };
}

function isOnDemand(row: StopTimeRow): boolean {
  return !!(
    row.start_pickup_drop_off_window.text() ||
    row.location_id.text() ||
    row.location_group_id.text()
  );
}
