import type { PatternRow } from '../format/rows';
import type { Line } from './line';
import type { PatternTrips, TripTimes, CallTimes } from './trip-times';

/** The trips of one line that make the same calls. Never store its `id`. */
export interface Pattern extends Omit<PatternRow, 'line'> {
  line: Line;
  trips: PatternTrips;
  /** By the signed headsign, where the rider reads another. */
  shownHeadsigns: Map<string, string | undefined> | undefined;
}

/** One number for a line and a direction, in the order that riders see. */
export function directionKey(of: Pick<Pattern, 'line' | 'direction'>): number {
  return of.line.order * 2 + of.direction;
}

/** How a rider gets on or off, by GTFS `pickup_type` or `drop_off_type`. */
export const PICK_DROP = ['regular', 'none', 'phone', 'driver'] as const;
export type PickDrop = (typeof PICK_DROP)[number];

/** One position of a pattern. */
export interface Call extends CallTimes {
  pattern: Pattern;
  position: number;
  stopRow: number;
  pickup: PickDrop;
  dropOff: PickDrop;
  /** The feed gave no time here. */
  approximate: boolean;
  /** As signed; see `destinationOf`. */
  headsign: string;
}

export function canBoard(call: Call): boolean {
  return call.pickup !== 'none';
}

/** Where the feed gives no time for the call, an estimate or only a frequency. */
export function isApproximate(trip: TripTimes, call: Call): boolean {
  return call.approximate || trip.headway > 0 || trip.isEstimated(call);
}

/**
 * A trip's id says which pattern leaves which of its calls at what second of
 * its service day. It holds no row number, so a link outlives a sync that leaves
 * the trip as it was.
 */
export function tripId(call: Call, second: number): string {
  return `${call.pattern.key}-${call.position}-${second}`;
}
