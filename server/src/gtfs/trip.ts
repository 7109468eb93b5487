import type {
  Translations,
  WheelchairCode,
} from '@offline-transit/timetable/format';
import type { Calendar } from './calendars';
import type { Fault } from './notes';
import type { GtfsRoute } from './routes';

/** What a row of trips.txt says of the way that a trip takes. */
export interface TripCourse {
  route: GtfsRoute;
  headsign: string;
  /** Of the headsign. */
  translations: Translations;
  direction: 0 | 1 | null;
  shapeId: string;
}

/** What it says of the one vehicle. No time depends on it. */
export interface TripDetails {
  name: string;
  wheelchair: WheelchairCode;
}

export interface GtfsTripRow extends TripDetails {
  course: TripCourse;
  /** Empty where it has none. */
  block: string;
}

export interface Frequency {
  start: number;
  headway: number;
  count: number;
  exact: boolean;
}

export interface GtfsTrip {
  id: string;
  /** Its position among the feed's trips. */
  index: number;
  /** Its first line in trips.txt. */
  line: number;
  /** By service. Empty where its route or service is unknown. */
  tripRows: Map<Calendar, GtfsTripRow>;
  /** The route of each of its other rows, by the row's content. */
  lostRows: Map<string, GtfsRoute | undefined> | null;
  /** Null for a trip that runs once, at its own times. */
  frequencies: Frequency[] | null;
  /** The least time in those of its stop times that a fault kept from being read. */
  earliestUnread: number;
  /** What no repair can mend, and so drops the trip. */
  fault: Fault | null;
}

/** False for a trip that is dropped whatever its other rows hold. */
export function isRunning({ tripRows, fault }: GtfsTrip): boolean {
  return tripRows.size > 0 && !fault;
}
