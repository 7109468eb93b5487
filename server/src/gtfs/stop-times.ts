import type { PickDropCode } from '@offline-transit/timetable/format';
import type { Cell } from './cell';
import { GroupedRows } from './grouped-rows';
import { LIMITS, overLimit } from './limits';
import type { GtfsStop, Stops } from './stops';
import { readTable, type Reading } from './table';
import type { GtfsTrip } from './trips';

/** Stands for a blank time or distance. */
export const BLANK = -1;

/** All of a stop time but its times. Equal calls are one object. */
export interface GtfsCall {
  /** Its position among the feed's calls. */
  index: number;
  /** Undefined where stops.txt lacks the stop. */
  stop: GtfsStop | undefined;
  stopId: string;
  pickup: PickDropCode;
  dropOff: PickDropCode;
  headsign: string;
}

export interface StopTime {
  call: GtfsCall;
  sequence: number;
  arrival: number;
  departure: number;
  /** Along the shape, in the feed's own unit. */
  distance: number;
  line: number;
}

/** A trip's rows in the file's order, as new objects. */
export type StopTimes = (trip: GtfsTrip) => StopTime[];

const FIELDS = 6;

// Distances are kept as the bits of a 32-bit float.
const float = new Float32Array(1);
const floatBits = new Int32Array(float.buffer);

export async function readStopTimes(
  reading: Reading,
  trips: Map<string, GtfsTrip>,
  stops: Stops,
): Promise<{ stopTimes: StopTimes; unlistedTrips: number }> {
  const { notes } = reading;
  const rows = new GroupedRows(trips.size, FIELDS);
  const callCounts = new Int32Array(trips.size);
  const calls = new GtfsCalls(stops);
  const unlisted = new Set<string>();
  let trip: GtfsTrip | undefined;
  await readTable(
    reading,
    {
      file: 'stop_times.txt',
      essential: true,
      required: ['trip_id', 'stop_id', 'stop_sequence', 'departure_time'],
      optional: [
        'arrival_time',
        'stop_headsign',
        'pickup_type',
        'drop_off_type',
        'shape_dist_traveled',
        'start_pickup_drop_off_window',
      ],
    },
    (row, line) => {
      const tripId = row.trip_id.id();
      if (tripId !== trip?.id) trip = trips.get(tripId);
      const sequence = row.stop_sequence.integer();
      if (!trip) {
        unlisted.add(tripId);
        return notes.add('unknownTrip', row.trip_id.shown());
      }
      if (trip.tripRows.size === 0) return;
      if (++callCounts[trip.index]! > LIMITS.callsOfTrip) {
        throw row.trip_id.error(overLimit(LIMITS.callsOfTrip, 'calls a trip'));
      }

      const arrives = row.arrival_time.text();
      const departs = row.departure_time.text();
      let arrival = arrives ? row.arrival_time.time() : BLANK;
      const departure =
        departs && departs !== arrives ? row.departure_time.time() : arrival;
      if (arrival === BLANK) arrival = departure;
      if (arrival === BLANK && row.start_pickup_drop_off_window.text()) {
        return notes.add('onDemand', `trip ${trip.id}`);
      }
      const call = calls.intern(
        row.stop_id.text(),
        row.pickup_type.code(3) as PickDropCode,
        row.drop_off_type.code(3) as PickDropCode,
        row.stop_headsign,
      );
      if (call.index >= LIMITS.distinctCalls) {
        throw row.stop_id.error(
          overLimit(LIMITS.distinctCalls, 'distinct calls'),
        );
      }
      const distance = row.shape_dist_traveled.optionalNumber();
      float[0] = distance >= 0 ? distance : BLANK;
      rows.add(trip.index, [
        call.index,
        sequence,
        arrival,
        departure,
        floatBits[0]!,
        line,
      ]);
    },
  );

  const stopTimes: StopTimes = ({ index }) =>
    rows.read(index, (values, at) => {
      floatBits[0] = values[at + 4]!;
      return {
        call: calls.all[values[at]!]!,
        sequence: values[at + 1]!,
        arrival: values[at + 2]!,
        departure: values[at + 3]!,
        distance: float[0]!,
        line: values[at + 5]!,
      };
    });
  return { stopTimes, unlistedTrips: unlisted.size };
}

interface Headsign {
  id: number;
  text: string;
}

class GtfsCalls {
  readonly all: GtfsCall[] = [];
  private readonly byStop = new Map<
    string,
    { stop: GtfsStop | undefined; kinds: Map<number, GtfsCall> }
  >();
  /** By the text as written and as tidied, since millions of rows repeat a few. */
  private readonly headsigns = new Map<string, Headsign>();

  constructor(private readonly stops: Stops) {}

  intern(
    stopId: string,
    pickup: PickDropCode,
    dropOff: PickDropCode,
    headsignCell: Cell,
  ): GtfsCall {
    let atStop = this.byStop.get(stopId);
    if (!atStop) {
      atStop = { stop: this.stops.calledAt(stopId), kinds: new Map() };
      this.byStop.set(stopId, atStop);
    }
    const { stop, kinds } = atStop;
    const { id, text: headsign } = this.headsignIn(headsignCell);
    const kind = (id * 4 + pickup) * 4 + dropOff;
    let call = kinds.get(kind);
    if (!call) {
      const index = this.all.length;
      call = { index, stop, stopId, pickup, dropOff, headsign };
      kinds.set(kind, call);
      this.all.push(call);
    }
    return call;
  }

  private headsignIn(cell: Cell): Headsign {
    const { headsigns } = this;
    const written = cell.text();
    let headsign = headsigns.get(written);
    if (!headsign) {
      const text = cell.name();
      headsign = headsigns.get(text) ?? { id: headsigns.size, text };
      headsigns.set(written, headsign).set(text, headsign);
    }
    return headsign;
  }
}
