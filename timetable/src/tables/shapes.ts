import type { Mode } from '../format/modes';
import { unpackPath } from '../format/paths';
import type { ShapeRow } from '../format/rows';
import { WORLD, type Point } from '../geo/distance';
import type { Line } from '../network/line';
import type { Pattern } from '../network/pattern';
import { IN_LIST, overlap } from './sql';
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
  const lines = timetable.lines.filter((line) => line.mode === mode);
  const { sql, params } = overlap(['south', 'west', 'north', 'east'], bounds);
  const rows = await timetable.sql.all<ShapeRow & { line: number }>(
    `SELECT line, south, west, lats, lons
     FROM stroke JOIN shape ON shape.id = stroke.shape
     WHERE line ${IN_LIST} AND ${sql}
     ORDER BY line DESC, shape.id`,
    [JSON.stringify(lines.map((line) => line.row)), ...params],
  );
  return rows.map((row) => ({
    line: timetable.lines[row.line]!,
    points: unpackPath(row),
  }));
}

export async function shapeOf(
  { sql }: Timetable,
  { shapeRow }: Pattern,
): Promise<Point[]> {
  const query = 'SELECT * FROM shape WHERE id = ?';
  const [row] = await sql.all<ShapeRow>(query, [shapeRow]);
  return unpackPath(row!);
}
