import { MINUTE } from '../time/dates';
import type { Packed } from './packed';

/** Seconds that every change takes, whatever its feed says. */
export const LEAST_CHANGE = 2 * MINUTE;

/** The `rank` of a transfer that only links two stations, and decides no change. */
export const LINK_RANK = 0;

/**
 * A row of transfers.txt about changing vehicles. Unless it is `forbidden`, it
 * also links its two ends' stations, both ways and for every trip.
 */
export interface TransferRow {
  /** Stop ids, each list of one station. A parent station is given as its stops. */
  fromStops: Packed;
  toStops: Packed;
  /** Indexes into the header's lines. Null where the end names no whole line. */
  fromLine: number | null;
  toLine: number | null;
  /** A pattern's id and a position among its trips, in turn. Null for any trip. */
  fromTrips: Packed | null;
  toTrips: Packed | null;
  /** Of the rows that match a change, the highest decides. */
  rank: number;
  /** Seconds. Null where the row gives none. */
  minimum: number | null;
  forbidden: 0 | 1;
  /** The header's service on whose dates it holds. Null for every date. */
  service: number | null;
}

/** Trips whose vehicle goes on as another trip, on the dates that both run. */
export interface ContinuationRow {
  fromPattern: number;
  toPattern: number;
  /** Positions among each pattern's trips, in pairs across the two lists. */
  fromTrips: Packed;
  toTrips: Packed;
  /** 1 where the second trip belongs to the next service day. */
  days: 0 | 1;
}
