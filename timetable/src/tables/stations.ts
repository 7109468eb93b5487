import { MODES, MODE_BITS, type Mode } from '../format/modes';
import { packedLengthSql, unpack } from '../format/packed';
import { wheelchairOf, type StationRow, type StopRow } from '../format/rows';
import { SIGNED } from '../format/translations';
import { WORLD, type Bounds, type Point } from '../geo/distance';
import { byOrder } from '../network/line';
import type { Station } from '../network/station';
import { oneOf, overlap, type SqlValue } from './sql';
import type { Timetable } from './timetable';

export const modesOf = (bits: number): Mode[] =>
  MODES.filter((mode) => bits & MODE_BITS[mode]);

/** SQL for a JSON column's entry in the rider's language, else for `fallback`. */
export function inLanguageSql(
  { languages }: Timetable,
  column: keyof StationRow | keyof StopRow,
  fallback: string,
): string {
  // A language is a `LANGUAGE_TAG`, so it holds no quote.
  const entries = languages.map((tag) => `${column} ->> '$."${tag}"'`);
  return entries[0] ? `coalesce(${entries.join()}, ${fallback})` : fallback;
}

/** SQL that sorts stations by the names shown. */
export function nameOrderSql(timetable: Timetable): string {
  const signed = timetable.languages[0]
    ? `nameRanks ->> '$.${SIGNED}', id`
    : 'id';
  return inLanguageSql(timetable, 'nameRanks', signed);
}

/** @param clauses What follows `FROM station`. */
export async function selectStations(
  timetable: Timetable,
  clauses: string,
  params: readonly SqlValue[],
): Promise<Station[]> {
  const { sql, lines } = timetable;
  const rows = await sql.all<StationRow & { shown: string }>(
    `SELECT id, publicId, modes, name, code, lat, lon, wheelchair, lines, placed,
       calls, ${inLanguageSql(timetable, 'nameTranslations', 'name')} AS shown
     FROM station ${clauses}`,
    params,
  );
  return rows.map((row) => ({
    row: row.id,
    id: row.publicId,
    name: row.shown,
    signedName: row.name,
    code: row.code,
    lat: row.lat,
    lon: row.lon,
    placed: row.placed === 1,
    modes: modesOf(row.modes),
    lines: unpack(row.lines)
      .map((line) => lines[line]!)
      .sort(byOrder),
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

/** A metro's far branches would shrink all the rest to a blot. */
const FRAMED_STATIONS = 200;

/** Two opposite corners of the box around a mode's busiest stations, if it has any. */
export async function networkCorners(
  timetable: Timetable,
  mode: Mode,
): Promise<Point[]> {
  const boxes = await timetable.sql.all<Bounds>(
    `SELECT min(lat) AS south, min(lon) AS west, max(lat) AS north, max(lon) AS east
     FROM (SELECT lat, lon FROM station WHERE placed AND modes & ?
       ORDER BY calls DESC, id LIMIT ?)
     HAVING count(*) > 0`,
    [MODE_BITS[mode], FRAMED_STATIONS],
  );
  return boxes.flatMap(({ south, west, north, east }) => [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ]);
}
