import { MODE_BITS } from '../format/modes';
import type { Mode } from '../format/modes';
import { packedLengthSql } from '../format/packed';
import { unpackPath } from '../format/paths';
import type { ShapeRow } from '../format/rows';
import type { Point } from '../geo/distance';
import type { Line } from '../network/line';
import { selectStations } from '../network/station';
import type { Station } from '../network/station';
import type { Timetable } from '../timetable';
import type { Bounds } from './plane';

export const WORLD: Bounds = { south: -90, west: -180, north: 90, east: 180 };

/** One stretch of a line on the map. */
export interface Stroke {
  line: Line;
  points: Point[];
}

/** SQL for rows that overlap the bounds, also across the 180th meridian. */
function overlap(
  [south, west, north, east]: string[],
  bounds: Bounds,
): { sql: string; params: number[] } {
  const turn = bounds.east > 180 ? -360 : bounds.west < -180 ? 360 : 0;
  const across = `${east} >= ? AND ${west} <= ?`;
  return {
    sql: `${north} >= ? AND ${south} <= ? AND (${across} OR ${across})`,
    params: [
      ...[bounds.south, bounds.north, bounds.west, bounds.east],
      ...[bounds.west + turn, bounds.east + turn],
    ],
  };
}

/** The paths of a mode's lines that pass through the bounds. */
export async function strokesWithin(
  timetable: Timetable,
  mode: Mode,
  bounds = WORLD,
): Promise<Stroke[]> {
  const lines = timetable.lines.filter((line) => line.mode === mode);
  const { sql, params } = overlap(['south', 'west', 'north', 'east'], bounds);
  const rows = await timetable.sql.all<ShapeRow & { line: number }>(
    `SELECT line, south, west, lats, lons
     FROM stroke JOIN shape ON shape.id = stroke.shape
     WHERE line IN (SELECT value FROM json_each(?)) AND ${sql}
     ORDER BY line DESC, shape.id`,
    [JSON.stringify(lines.map((line) => line.row)), ...params],
  );
  return rows.map((row) => ({
    line: timetable.lines[row.line]!,
    points: unpackPath(row),
  }));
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
    `WHERE modes & ? AND ${sql}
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
     FROM station WHERE modes & ? HAVING count(*) > 0`,
    [MODE_BITS[mode]],
  );
  return boxes.flatMap(({ south, west, north, east }) => [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ]);
}
