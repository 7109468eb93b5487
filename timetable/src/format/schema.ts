import type { Feed, Header } from './header';

/** Raised only when a reader of the previous format would misread the file. */
export const FORMAT_VERSION = 1;

/** Every release reads the formats from this one up to its own. */
export const FIRST_FORMAT = 1;

/** What a header from before a key was added holds in its place. */
export const HEADER_DEFAULTS: Partial<Header> = { languages: [] };

/** The same, for each of its feeds. */
export function feedDefaults({ firstDay, lastDay }: Feed): Partial<Feed> {
  return { editions: [{ startDay: firstDay, days: [[firstDay, lastDay]] }] };
}

/**
 * Each table's columns, which `rows.ts` and `transfers.ts` explain. In a file from before they
 * were added, a table reads as empty and a column as its DEFAULT. Packed
 * columns are text because expo-sqlite's web build returns wrong BLOBs.
 */
export const TABLES = {
  header: 'json TEXT NOT NULL',
  station: `
  id INTEGER PRIMARY KEY, publicId TEXT NOT NULL, modes INTEGER NOT NULL,
  terms TEXT NOT NULL, codes TEXT NOT NULL, name TEXT NOT NULL, code TEXT,
  lat REAL NOT NULL, lon REAL NOT NULL, wheelchair INTEGER NOT NULL,
  lines TEXT NOT NULL, placed INTEGER NOT NULL DEFAULT 1,
  calls INTEGER NOT NULL DEFAULT 0, nameTranslations TEXT DEFAULT NULL,
  nameRanks TEXT DEFAULT NULL
`,
  stop: `
  id INTEGER PRIMARY KEY, station INTEGER NOT NULL, modes INTEGER NOT NULL,
  x INTEGER NOT NULL, y INTEGER NOT NULL, z INTEGER NOT NULL,
  feed INTEGER NOT NULL, sourceId TEXT NOT NULL, parentId TEXT, name TEXT,
  code TEXT, platform TEXT, heading INTEGER, lat REAL NOT NULL,
  lon REAL NOT NULL, wheelchair INTEGER NOT NULL,
  placed INTEGER NOT NULL DEFAULT 1, servedFrom INTEGER, servedUntil INTEGER,
  stopTranslations TEXT DEFAULT NULL
`,
  stop_alias: `
  stop INTEGER NOT NULL, feed INTEGER NOT NULL, sourceId TEXT NOT NULL,
  parentId TEXT
`,
  entrance: `
  feed INTEGER NOT NULL, parentId TEXT NOT NULL, lat REAL NOT NULL,
  lon REAL NOT NULL
`,
  pattern: `
  id INTEGER PRIMARY KEY, key TEXT NOT NULL, feed INTEGER NOT NULL,
  line INTEGER NOT NULL, direction INTEGER NOT NULL, headsign TEXT NOT NULL,
  shape INTEGER NOT NULL, firstCall INTEGER NOT NULL, lastCall INTEGER NOT NULL,
  stations TEXT NOT NULL, services TEXT NOT NULL, serviceEnds TEXT NOT NULL,
  starts TEXT NOT NULL, timings TEXT NOT NULL, headways TEXT,
  tripNames TEXT DEFAULT NULL, tripAccess TEXT DEFAULT NULL,
  headsignTranslations TEXT DEFAULT NULL
`,
  call: `
  id INTEGER PRIMARY KEY, stop INTEGER NOT NULL, pattern INTEGER NOT NULL,
  pickup INTEGER NOT NULL, dropOff INTEGER NOT NULL,
  approximate INTEGER NOT NULL, headsign TEXT, departures TEXT NOT NULL,
  dwells TEXT, estimates TEXT DEFAULT NULL
`,
  transfer: `
  fromStops TEXT NOT NULL, toStops TEXT NOT NULL, fromLine INTEGER,
  toLine INTEGER, fromTrips TEXT, toTrips TEXT, rank INTEGER NOT NULL,
  minimum INTEGER, forbidden INTEGER NOT NULL, service INTEGER
`,
  continuation: `
  fromPattern INTEGER NOT NULL, toPattern INTEGER NOT NULL,
  fromTrips TEXT NOT NULL, toTrips TEXT NOT NULL, days INTEGER NOT NULL
`,
  shape: `
  id INTEGER PRIMARY KEY, south REAL NOT NULL, west REAL NOT NULL,
  north REAL NOT NULL, east REAL NOT NULL, lats TEXT NOT NULL,
  lons TEXT NOT NULL
`,
  stroke: 'line INTEGER NOT NULL, shape INTEGER NOT NULL',
  lane: `
  level INTEGER NOT NULL, line INTEGER NOT NULL, south REAL NOT NULL,
  west REAL NOT NULL, north REAL NOT NULL, east REAL NOT NULL,
  lats TEXT NOT NULL, lons TEXT NOT NULL, shifts TEXT
`,
};

/** Created after the rows are in, which packs their pages full. */
export const INDEXES = `
CREATE INDEX stop_by_station ON stop (station);
CREATE INDEX stop_by_source ON stop (sourceId);
CREATE INDEX stop_by_parent ON stop (parentId) WHERE parentId IS NOT NULL;
CREATE INDEX entrance_by_parent ON entrance (parentId);
CREATE UNIQUE INDEX pattern_by_key ON pattern (key);
CREATE INDEX pattern_by_line ON pattern (line);
CREATE INDEX call_by_stop ON call (stop);
`;
