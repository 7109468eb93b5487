// The street file, for the compiler and the reader. See docs/streets.md.
import type { Bounds } from '../geo/distance';
import type { Grid } from './grid';

/** Raised whenever a reader of the previous format would misread the file. */
export const STREETS_FORMAT = 1;

/** Lines are text because expo-sqlite's web build returns wrong BLOBs. */
export const STREET_TABLES = {
  street_header: 'json TEXT NOT NULL',
  name_list: 'id INTEGER PRIMARY KEY, names TEXT NOT NULL',
  tile: `
  id INTEGER PRIMARY KEY, nameList INTEGER NOT NULL, ways TEXT NOT NULL,
  areas TEXT NOT NULL, districts TEXT NOT NULL
`,
};

export interface StreetHeader {
  format: number;
  /** Nothing is stored outside these. */
  bounds: Bounds;
  grid: Grid;
}

export interface NameListRow {
  id: number;
  /** As `writeNames` writes them. */
  names: string;
}

/** Its three texts are as `writeLines` writes them. */
export interface TileRow {
  id: number;
  /** The row of `name_list` that its lines' names count into, from 1. */
  nameList: number;
  ways: string;
  /** A line is a ring, whose name is 1 where it begins an area, else 0. */
  areas: string;
  /** A line is one point, and its style is the district's rank. */
  districts: string;
}

/** A ring's style is its place here. */
export const AREA_KINDS = ['park', 'water'] as const;
export type AreaKind = (typeof AREA_KINDS)[number];

const STORED_KINDS = [
  'river',
  'motorway',
  'major',
  'secondary',
  'street',
  'service',
  'path',
  'steps',
  'sidewalk',
] as const;
export type StoredKind = (typeof STORED_KINDS)[number];

/** Sidewalks, crossings, platforms and corridors are walked, but not drawn. */
export type WayKind = Exclude<StoredKind, 'sidewalk'>;

const TUNNEL = STORED_KINDS.length;
const FOOT_NETWORK = 2 * TUNNEL;

/**
 * @param footNetwork Shared by all the ways that a pedestrian can reach from
 *   each other, and 0 for a way that no walk uses.
 */
export const wayStyle = (
  kind: StoredKind,
  tunnel: boolean,
  footNetwork: number,
): number =>
  STORED_KINDS.indexOf(kind) +
  (tunnel ? TUNNEL : 0) +
  footNetwork * FOOT_NETWORK;

export const kindOf = (style: number): StoredKind =>
  STORED_KINDS[style % TUNNEL]!;

export const isTunnel = (style: number): boolean =>
  style % FOOT_NETWORK >= TUNNEL;

export const footNetworkOf = (style: number): number =>
  (style / FOOT_NETWORK) | 0;
