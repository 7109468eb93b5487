import type { Instant } from '../time/dates';
import type { Packed } from './packed';

/** GTFS wheelchair access, of a stop or a trip: unknown, possible, not possible. */
export type WheelchairCode = 0 | 1 | 2;

export const wheelchairOf = (code: number): boolean | null =>
  code === 0 ? null : code === 1;

/** GTFS `pickup_type`: regular, none, phone ahead, ask the driver. */
export type PickDropCode = 0 | 1 | 2 | 3;

/** A place as a rider means it. Ids follow the natural order of the names. */
export interface StationRow {
  id: number;
  /** See `stationId`. */
  publicId: string;
  /** The `MODE_BITS` of the lines that call here. */
  modes: number;
  /** See `searchTerms`. */
  terms: string;
  /** See `searchCodes`. */
  codes: string;
  name: string;
  code: string | null;
  lat: number;
  lon: number;
  /** 1 or 2 only where every stop agrees. */
  wheelchair: WheelchairCode;
  /** Indexes into the header's lines, ascending. */
  lines: Packed;
  /** 0 where none of its stops has a position. */
  placed: 0 | 1;
  /** How busy it is: the vehicles that call in an average week. */
  calls: number;
  /** `Translations` as JSON, or null. */
  nameTranslations: string | null;
  /** `Ranks` as JSON. Null where no station has a translation. */
  nameRanks: string | null;
}

/** A stop that at least one trip calls at. */
export interface StopRow {
  id: number;
  station: number;
  modes: number;
  /** See `spherePoint`. Without a position all are 0, which ranks it last. */
  x: number;
  y: number;
  z: number;
  /** An index into the header's feeds. */
  feed: number;
  /** The feed's own `stop_id` and `parent_station`. */
  sourceId: string;
  parentId: string | null;
  /** Null where it is the station's name. */
  name: string | null;
  code: string | null;
  platform: string | null;
  /** Whole degrees from north in which vehicles leave, where they agree. */
  heading: number | null;
  lat: number;
  lon: number;
  wheelchair: WheelchairCode;
  /** 0 where it has no position. `lat` and `lon` are then a neighbour's. */
  placed: 0 | 1;
  /** Null unless its feed's first edition, or its last, lacks the stop. */
  servedFrom: Instant | null;
  servedUntil: Instant | null;
  /** Of `name`, as in `StationRow`. */
  stopTranslations: string | null;
}

/** The ids that an earlier edition has for a stop, where they differ. */
export interface StopAliasRow extends Pick<
  StopRow,
  'feed' | 'sourceId' | 'parentId'
> {
  stop: number;
}

/** An entrance of the parent station `parentId`. */
export interface EntranceRow {
  feed: number;
  parentId: string;
  lat: number;
  lon: number;
}

/**
 * The trips of one line that make the same calls. A trip is one position in
 * `starts`, `timings` and `headways`, sorted by service and then by start.
 */
export interface PatternRow {
  id: number;
  /** Lowercase letters and digits, hashed from the feed's own ids and texts. */
  key: string;
  feed: number;
  /** An index into the header's lines. */
  line: number;
  direction: 0 | 1;
  headsign: string;
  shape: number;
  /** Its calls are the consecutive ids from `firstCall` to `lastCall`. */
  firstCall: number;
  lastCall: number;
  /** The station of each call. */
  stations: Packed;
  /** Indexes into the header's services, each once. */
  services: Packed;
  /** For each of `services`, the position after its last trip. */
  serviceEnds: Packed;
  /** Seconds into the service day at which each trip leaves its first stop. */
  starts: Packed;
  /** Each trip's position in its calls' `departures` and `dwells`. */
  timings: Packed;
  /** Seconds between inexact frequency trips, else 0. Null if all are 0. */
  headways: Packed | null;
  /** Each trip's `trip_short_name`, one to a line. Null if none has one. */
  tripNames: string | null;
  /** Each trip's `WheelchairCode`; see `packRepeating`. */
  tripAccess: Packed | null;
  /** `HeadsignTranslations` as JSON, or null. */
  headsignTranslations: string | null;
}

/** One position of a pattern. */
export interface CallRow {
  id: number;
  stop: number;
  pattern: number;
  /** 1 at a trip's last call, unless the feed lacks the trip's last stop. */
  pickup: PickDropCode;
  /** Always 1 at a pattern's first call. */
  dropOff: PickDropCode;
  /** 1 where the feed left the time blank. */
  approximate: 0 | 1;
  /** Null where it is the pattern's headsign. */
  headsign: string | null;
  /** Seconds from the trip's start to leaving here, for each timing. */
  departures: Packed;
  /** Seconds from arriving to leaving, for each timing. Null if all are 0. */
  dwells: Packed | null;
  /** 1 for each timing with `timepoint` 0 here; see `packRepeating`. */
  estimates: Packed | null;
}

/** A path and its bounds; see `packPath`. Stop to stop where a feed has none. */
export interface ShapeRow {
  id: number;
  south: number;
  west: number;
  north: number;
  east: number;
  lats: Packed;
  lons: Packed;
}

/** One of the few shapes that together draw the whole of a line. */
export interface StrokeRow {
  line: number;
  shape: number;
}

/** Part of one colour's lines, beside the others on its track. In drawing order. */
export interface LaneRow extends Omit<ShapeRow, 'id'> {
  /** See `laneLevelAt`. */
  level: number;
  /** The first of the mode's lines that has the colour. */
  line: number;
  /** East and south for each point, in twelfths of a lane. Null where all are 0. */
  shifts: Packed | null;
}
