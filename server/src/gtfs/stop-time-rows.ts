import type { PickDropCode } from '@offline-transit/timetable/format';
import type { GtfsCall } from './calls';
import { GroupedRows } from './grouped-rows';
import type { GtfsTrip } from './trip';

/** Stands for a blank time or distance. */
export const BLANK = -1;

/** Stands for the times of an on-demand call, which has a window instead. */
export const ON_DEMAND = -2;

export interface StopTime {
  call: GtfsCall;
  /** The call's own, until it is joined to one before it. */
  dropOff: PickDropCode;
  sequence: number;
  arrival: number;
  departure: number;
  /** Its `timepoint` is 0. */
  estimated: boolean;
  /** Along the shape, in the feed's own unit. */
  distance: number;
  line: number;
}

/** As the file gives it. */
export type WrittenStopTime = Omit<StopTime, 'dropOff'>;

/** A trip's rows in the file's order, as new objects. */
export type StopTimes = (trip: GtfsTrip) => StopTime[];

const FIELDS = 6;

// Distances are kept as the bits of a 32-bit float.
const float = new Float32Array(1);
const floatBits = new Int32Array(float.buffer);

/** Holds a feed's millions of stop times compactly, by trip. */
export function stopTimeRows(
  trips: number,
  calls: GtfsCall[],
): {
  add(trip: GtfsTrip, stopTime: WrittenStopTime): void;
  stopTimes: StopTimes;
} {
  const rows = new GroupedRows(trips, FIELDS);
  return {
    add({ index }, stopTime) {
      const { call, estimated, sequence, arrival, departure, line } = stopTime;
      const kind = call.index * 2 + +estimated;
      float[0] = stopTime.distance;
      const bits = floatBits[0]!;
      rows.add(index, [kind, sequence, arrival, departure, bits, line]);
    },
    stopTimes: ({ index }) =>
      rows.read(index, (values) => {
        const call = calls[values[0]! >> 1]!;
        floatBits[0] = values[4]!;
        return {
          call,
          dropOff: call.dropOff,
          sequence: values[1]!,
          arrival: values[2]!,
          departure: values[3]!,
          estimated: (values[0]! & 1) === 1,
          distance: float[0]!,
          line: values[5]!,
        };
      }),
  };
}
