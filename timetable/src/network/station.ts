import { MODE_BITS, MODES } from '../format/modes';
import type { Mode } from '../format/modes';
import { unpack } from '../format/packed';
import type { StationRow, WheelchairCode } from '../format/rows';
import type { Point } from '../geo/distance';
import type { SqlValue, Timetable } from '../timetable';
import type { Line } from './line';

/** A place as a rider means it, with all of its boarding points. */
export interface Station extends Point {
  /** Its place in this file alone. Never store it. */
  row: number;
  id: string;
  name: string;
  code: string | null;
  modes: Mode[];
  /** Of every mode; see `linesOf`. */
  lines: Line[];
  /** Null where the feed does not say. */
  wheelchair: boolean | null;
}

export function modesOf(bits: number): Mode[] {
  return MODES.filter((mode) => bits & MODE_BITS[mode]);
}

export function wheelchairOf(code: WheelchairCode): boolean | null {
  return code === 0 ? null : code === 1;
}

export function linesOf(station: Station, mode: Mode): Line[] {
  return station.lines.filter((line) => line.mode === mode);
}

/** @param clauses What follows `FROM station`. */
export async function selectStations(
  timetable: Timetable,
  clauses: string,
  params: readonly SqlValue[],
): Promise<Station[]> {
  const rows = await timetable.sql.all<Omit<StationRow, 'terms' | 'codes'>>(
    `SELECT id, publicId, modes, name, code, lat, lon, wheelchair, lines
     FROM station ${clauses}`,
    params,
  );
  return rows.map((row) => ({
    row: row.id,
    id: row.publicId,
    name: row.name,
    code: row.code,
    lat: row.lat,
    lon: row.lon,
    modes: modesOf(row.modes),
    lines: unpack(row.lines).map((line) => timetable.lines[line]!),
    wheelchair: wheelchairOf(row.wheelchair),
  }));
}

/** The stations with these row numbers, by row number. */
export async function stationsByRow(
  timetable: Timetable,
  rows: Iterable<number>,
): Promise<Map<number, Station>> {
  const stations = await selectStations(
    timetable,
    'WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...rows])],
  );
  return new Map(stations.map((station) => [station.row, station]));
}
