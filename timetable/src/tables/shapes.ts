import type { Mode } from '../format/modes';
import { unpackPath } from '../format/paths';
import type { ShapeRow } from '../format/rows';
import { WORLD, type Point } from '../geo/distance';
import type { Line } from '../network/line';
import type { Pattern } from '../network/pattern';
import { joined, oneOf, overlap } from './sql';
import type { Timetable } from './timetable';

/** One stretch of a line on the map. */
export interface Stroke {
  line: Line;
  points: Point[];
}

/** The paths of a mode's lines that pass through the bounds. */
export async function strokesWithin(
  timetable: Timetable,
  mode: Mode,
  bounds = WORLD,
): Promise<Stroke[]> {
  const lines = timetable.lines.flatMap((l) => (l.mode === mode ? l.row : []));
  const within = overlap(['south', 'west', 'north', 'east'], bounds);
  const { sql, params } = joined('AND', [oneOf('line', lines), within]);
  const rows = await timetable.sql.all<ShapeRow & { line: number }>(
    `SELECT line, south, west, lats, lons
     FROM stroke JOIN shape ON shape.id = stroke.shape
     WHERE ${sql} ORDER BY line DESC, shape.id`,
    params,
  );
  return rows.map((row) => ({
    line: timetable.lines[row.line]!,
    points: unpackPath(row),
  }));
}

export async function shapeOf(
  { sql }: Timetable,
  { shape }: Pattern,
): Promise<Point[]> {
  const query = 'SELECT * FROM shape WHERE id = ?';
  const [row] = await sql.all<ShapeRow>(query, [shape]);
  return unpackPath(row!);
}
