import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { zipSync } from 'fflate';
import { scratchFolder } from './scratch';

export type Row = Record<string, string | number | undefined>;

/** A trip's calls, with any columns of trips.txt. */
export interface TripSpec {
  calls: string;
  /** Rows of frequencies.txt, without `trip_id`. */
  frequencies?: Row[];
  [column: string]: string | number | Row[] | undefined;
}

export interface FeedSpec {
  /** The feed's id among several. */
  id?: string;
  timezone?: string;
  /**
   * `A 08:00 > B > C 08:20/08:22 {pickup_type=2}` is one trip. B's time is
   * blank, and C has an arrival, a departure and a column of stop_times.txt.
   * A trip's route is `R` and its service `S` unless it says otherwise.
   */
  trips: (string | TripSpec)[];
  /** Columns by id. Stops lie 1 km apart, northwards from `ORIGIN`. */
  stops?: Record<string, Row>;
  /** Columns by id. A route is a bus named by its id. */
  routes?: Record<string, Row>;
  /** Columns by id. A service runs daily through 2026 and 2027. */
  services?: Record<string, Row>;
  /**
   * Rows of transfers.txt. `A > B 2 300` has a type and a minimum, both optional.
   * An end may name a route as `A/R`, a trip as `A#T1`, or only a trip as `#T1`.
   */
  transfers?: string[];
  /** Adds or replaces whole files, by name. Null leaves one out. */
  files?: Record<string, Row[] | string | Uint8Array | null>;
}

export type FeedFiles = Record<string, string | Uint8Array>;

export const ORIGIN = { lat: 34, lon: -118 };

const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;
const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

/** The point so many metres north and east of `ORIGIN`. */
export function point(north: number, east = 0) {
  const ring = METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);
  return {
    lat: ORIGIN.lat + north / METRES_PER_DEGREE,
    lon: ORIGIN.lon + east / ring,
  };
}

/** `point` as columns of stops.txt. */
export function placed(north: number, east = 0) {
  const { lat, lon } = point(north, east);
  return { stop_lat: lat.toFixed(7), stop_lon: lon.toFixed(7) };
}

/** The weekday columns of calendar.txt, with only these set. */
export function onlyOn(...days: string[]): Row {
  return Object.fromEntries(
    WEEKDAYS.map((day) => [day, days.includes(day) ? 1 : 0]),
  );
}

export function csv(rows: Row[]) {
  const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  const cell = (value: Row[string]) => {
    const text = String(value ?? '');
    return /[",\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
  };
  return [columns, ...rows.map((row) => columns.map((name) => row[name]))]
    .map((cells) => `${cells.map(cell).join(',')}\n`)
    .join('');
}

function parseCall(text: string): Row {
  const match = /^(\S+)(?: ([\d:]+)(?:\/([\d:]+))?)?(?: \{(.*)\})?$/.exec(text);
  if (!match) throw new Error(`Cannot read the call "${text}"`);
  const [, stop, arrival = '', departure = arrival, columns] = match;
  const withSeconds = (time: string) => time.replace(/^\d+:\d+$/, '$&:00');
  return {
    arrival_time: withSeconds(arrival),
    departure_time: withSeconds(departure),
    stop_id: stop,
    ...Object.fromEntries(
      columns?.split(', ').map((pair) => pair.split('=')) ?? [],
    ),
  };
}

function parseTransfer(text: string): Row {
  const [from, , to, transfer_type, min_transfer_time] = text.split(' ');
  const end = (side: string, written = ''): Row => {
    const [, stop, route, trip] = /^([^/#]*)(?:\/([^#]*))?(?:#(.*))?$/.exec(
      written,
    )!;
    return {
      [`${side}_stop_id`]: stop,
      [`${side}_route_id`]: route,
      [`${side}_trip_id`]: trip,
    };
  };
  return {
    ...end('from', from),
    ...end('to', to),
    transfer_type,
    min_transfer_time,
  };
}

function tripTables(specs: FeedSpec['trips']) {
  const trips: Row[] = [];
  const stopTimes: Row[] = [];
  const frequencyRows: Row[] = [];
  specs.forEach((spec, index) => {
    const { calls, frequencies, ...columns }: TripSpec =
      typeof spec === 'string' ? { calls: spec } : spec;
    const trip: Row = {
      route_id: 'R',
      service_id: 'S',
      trip_id: `T${index + 1}`,
      ...columns,
    };
    const { trip_id } = trip;
    trips.push(trip);
    calls.split(' > ').forEach((call, position) => {
      stopTimes.push({
        trip_id,
        stop_sequence: position + 1,
        ...parseCall(call),
      });
    });
    for (const row of frequencies ?? []) {
      frequencyRows.push({ trip_id, ...row });
    }
  });
  return { trips, stopTimes, frequencyRows };
}

/** A row for each id that is used or described, its columns over defaults. */
function rowsById(
  used: Row[string][],
  described: Record<string, Row> = {},
  defaults: (id: string, index: number) => Row,
) {
  return [...new Set([...used.map(String), ...Object.keys(described)])].map(
    (id, index) => ({ ...defaults(id, index), ...described[id] }),
  );
}

/** The feed's files by name, as they would be saved. */
export function feedFiles(spec: FeedSpec): FeedFiles {
  const { trips, stopTimes, frequencyRows } = tripTables(spec.trips);
  const tables: NonNullable<FeedSpec['files']> = {
    'agency.txt': [
      {
        agency_id: 'AG',
        agency_name: `${spec.id ?? 'Test'} Transit`,
        agency_url: 'https://transit.example',
        agency_timezone: spec.timezone ?? 'America/Los_Angeles',
      },
    ],
    'stops.txt': rowsById(
      stopTimes.map((call) => call.stop_id),
      spec.stops,
      (id, index) => ({ stop_id: id, stop_name: id, ...placed(index * 1000) }),
    ),
    'routes.txt': rowsById(
      trips.map((trip) => trip.route_id),
      spec.routes,
      (id) => ({
        route_id: id,
        agency_id: 'AG',
        route_short_name: id,
        route_long_name: '',
        route_type: 3,
      }),
    ),
    'calendar.txt': rowsById(
      trips.map((trip) => trip.service_id),
      spec.services,
      (id) => ({
        service_id: id,
        ...onlyOn(...WEEKDAYS),
        start_date: 20260101,
        end_date: 20271231,
      }),
    ),
    'trips.txt': trips,
    'stop_times.txt': stopTimes,
    'frequencies.txt': frequencyRows.length > 0 ? frequencyRows : null,
    'transfers.txt': spec.transfers?.map(parseTransfer) ?? null,
    ...spec.files,
  };
  const files: FeedFiles = {};
  for (const [name, table] of Object.entries(tables)) {
    if (table !== null) files[name] = Array.isArray(table) ? csv(table) : table;
  }
  return files;
}

/** Saves files in a scratch folder and gives its path. */
export function writeFolder(files: FeedFiles) {
  const folder = scratchFolder();
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), content);
  }
  return folder;
}

/** Saves files in a scratch zip and gives its path. */
export function writeZip(files: FeedFiles, name = 'feed.zip') {
  const entries = Object.entries(files).map(([entry, content]) => [
    entry,
    Buffer.from(content),
  ]);
  const path = join(scratchFolder(), name);
  writeFileSync(path, zipSync(Object.fromEntries(entries)));
  return path;
}

export const writeFeed = (spec: FeedSpec) => writeFolder(feedFiles(spec));

export const zipFeed = (spec: FeedSpec) =>
  writeZip(feedFiles(spec), `${spec.id ?? 'feed'}.zip`);
