import type { Period } from '@offline-transit/timetable/contract';
import type { Instant } from '@offline-transit/timetable/time';

/** What an alert is about, in its feed's own ids. Every field must match. */
export interface Selector {
  agencyId?: string;
  routeId?: string;
  routeType?: number;
  stopId?: string;
  /** True where a trip or a direction narrows it further. */
  someTrips?: boolean;
}

/** A line or a stop as a person names it, or by its id alone. */
export type Name = string | { id: string };

/** What an advisory that was typed by hand is about. */
export interface Names {
  lines: Name[] | 'all';
  stops: Name[];
}

export interface Alert {
  id: string;
  /** Empty where the publisher gave no text. */
  title: string;
  body: string;
  /** GTFS-Realtime's `Effect`. */
  effect?: number;
  /** An http(s) address. */
  url?: string;
  selectors: Selector[];
  names?: Names;
  /** At least one, in order. None touches another. */
  periods: Period[];
}

/** Periods that touch become one, or the alert would seem to end early. */
export function joinedPeriods(given: readonly Period[]): Period[] {
  const sorted = given
    .map((period) => ({ ...period }))
    .sort((a, b) => (a.start ?? 0) - (b.start ?? 0));
  const periods = [sorted.shift() ?? { start: null, end: null }];
  for (const next of sorted) {
    const last = periods.at(-1)!;
    if (last.end === null) break;
    if ((next.start ?? 0) > last.end) periods.push(next);
    else last.end = next.end === null ? null : Math.max(last.end, next.end);
  }
  return periods;
}

/** One reading of one source. */
export interface AlertBatch {
  /** The schedule feed that the operator tied the source to. */
  feed?: string;
  fetchedAt: Instant;
  alerts: Alert[];
}

/** What the sources last gave. A new reading makes a new object. */
export interface Readings {
  batches: AlertBatch[];
  /** How many have never been read. */
  unread: number;
}
