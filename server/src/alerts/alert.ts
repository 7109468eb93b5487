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
  /** At least one, in order. None touches another. */
  periods: Period[];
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
