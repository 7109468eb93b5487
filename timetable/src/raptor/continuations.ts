import { unpack } from '../format/packed';
import type { ContinuationRow } from '../format/transfers';
import { append, kept } from './lookups';
import type { Sign } from './time';

/** A trip that a vehicle goes on as. */
export interface NextTrip {
  pattern: number;
  /** Its position among the pattern's trips. */
  trip: number;
  /** Service days after the trip before it. */
  days: number;
}

/** Where a rider can stay aboard, in one direction of time. All by row. */
export class Continuations {
  private readonly leaving = new Map<number, ContinuationRow[]>();
  private readonly feeding = new Map<number, number[]>();
  private readonly unpacked = new Map<number, Map<number, NextTrip[]>>();

  constructor(rows: readonly ContinuationRow[], sign: Sign) {
    for (const row of sign > 0 ? rows : rows.map(mirrored)) {
      append(this.leaving, row.fromPattern, row);
      append(this.feeding, row.toPattern, row.fromPattern);
    }
  }

  /** By the position of each of a pattern's trips that goes on. */
  after(pattern: number): ReadonlyMap<number, NextTrip[]> {
    return kept(this.unpacked, pattern, () => {
      const byTrip = new Map<number, NextTrip[]>();
      for (const row of this.leaving.get(pattern) ?? []) {
        const { toPattern, days } = row;
        const next = unpack(row.toTrips);
        unpack(row.fromTrips).forEach((trip, i) =>
          append(byTrip, trip, { pattern: toPattern, trip: next[i]!, days }),
        );
      }
      return byTrip;
    });
  }

  /** Some patterns, and all from which a rider can stay aboard into them. */
  leadingTo(patterns: readonly number[]): number[] {
    const all = new Set(patterns);
    for (const pattern of all) {
      for (const earlier of this.feeding.get(pattern) ?? []) all.add(earlier);
    }
    return [...all];
  }
}

function mirrored(row: ContinuationRow): ContinuationRow {
  return {
    fromPattern: row.toPattern,
    toPattern: row.fromPattern,
    fromTrips: row.toTrips,
    toTrips: row.fromTrips,
    days: row.days,
  };
}
