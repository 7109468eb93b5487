import { MODES, MODE_BITS, type Mode } from '../format/modes';
import { packedLengthSql, unpack } from '../format/packed';
import { wheelchairOf, type StationRow } from '../format/rows';
import { WORLD, type Bounds, type Point } from '../geo/distance';
import type { Station } from '../network/station';
import { oneOf, overlap, type SqlValue } from './sql';
import type { Timetable } from './timetable';

export const modesOf = (bits: number): Mode[] =>
  MODES.filter((mode) => bits & MODE_BITS[mode]);

/** @param clauses What follows `FROM station`. */
export async function selectStations(
  { sql, lines }: Timetable,
  clauses: string,
  params: readonly SqlValue[],
): Promise<Station[]> {
  const rows = await sql.all<Omit<StationRow, 'terms' | 'codes'>>(
    `SELECT id, publicId, modes, name, code, lat, lon, wheelchair, lines, placed,
       calls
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
    placed: row.placed === 1,
    modes: modesOf(row.modes),
    lines: unpack(row.lines).map((line) => lines[line]!),
    wheelchair: wheelchairOf(row.wheelchair),
    calls: row.calls,
  }));
}

export async function stationsByRow(
  timetable: Timetable,
  rows: readonly number[],
): Promise<Map<number, Station>> {
  const { sql, params } = oneOf('id', rows);
  const stations = await selectStations(timetable, `WHERE ${sql}`, params);
  return new Map(stations.map((station) => [station.row, station]));
}

/** A mode's stations in the bounds; those with the most lines come first. */
export function stationsWithin(
  timetable: Timetable,
  mode: Mode,
  bounds = WORLD,
  limit = -1,
): Promise<Station[]> {
  const { sql, params } = overlap(['lat', 'lon', 'lat', 'lon'], bounds);
  return selectStations(
    timetable,
    `WHERE placed AND modes & ? AND ${sql}
     ORDER BY ${packedLengthSql('lines')} DESC, id LIMIT ?`,
    [MODE_BITS[mode], ...params, limit],
  );
}

/** Two opposite corners of the box around a mode's stations, if it has any. */
export async function networkCorners(
  timetable: Timetable,
  mode: Mode,
): Promise<Point[]> {
  const boxes = await timetable.sql.all<Bounds>(
    `SELECT min(lat) AS south, min(lon) AS west, max(lat) AS north, max(lon) AS east
     FROM station WHERE placed AND modes & ? HAVING count(*) > 0`,
    [MODE_BITS[mode]],
  );
  return boxes.flatMap(({ south, west, north, east }) => [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ]);
}
