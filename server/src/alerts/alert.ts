import type { Instant } from '@offline-transit/timetable/time';

/** What an alert is about, in its feed's own ids. Every field must match. */
export interface Selector {
  agencyId?: string;
  routeId?: string;
  routeType?: number;
}

/** Null leaves that end open. */
export interface Period {
  start: Instant | null;
  end: Instant | null;
}

export interface Alert {
  id: string;
  title: string;
  body: string;
  selectors: Selector[];
  /** None means for as long as the alert is published. */
  periods: Period[];
}

/** One reading of one source. */
export interface AlertBatch {
  /** The schedule feed that the operator tied the source to. */
  feed?: string;
  fetchedAt: Instant;
  alerts: Alert[];
}
