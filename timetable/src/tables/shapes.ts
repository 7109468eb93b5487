import type { Pixel } from '../drawing/plane';
import { laneLevelAt, unpackLane } from '../format/lanes';
import type { Mode } from '../format/modes';
import { unpackPath } from '../format/paths';
import type { LaneRow, ShapeRow } from '../format/rows';
import { WORLD, type Bounds, type Point } from '../geo/distance';
import type { Line } from '../network/line';
import type { Pattern } from '../network/pattern';
import { joined, oneOf, overlap, type Condition } from './sql';
import type { Timetable } from './timetable';

/** One stretch of a line on the map. */
export interface Stroke {
  line: Line;
  points: Point[];
  /** Where it lies beside other lines: see `inLane`. */
  shifts?: Pixel[];
}

function shown({ lines }: Timetable, mode: Mode, bounds: Bounds): Condition {
  const rows = lines.flatMap((line) => (line.mode === mode ? line.row : []));
  const within = overlap(['south', 'west', 'north', 'east'], bounds);
  return joined('AND', [within, oneOf('line', rows)]);
}

/** The paths of a mode's lines that pass through the bounds. */
export async function strokesWithin(
  timetable: Timetable,
  mode: Mode,
  bounds = WORLD,
): Promise<Stroke[]> {
  const { sql, params } = shown(timetable, mode, bounds);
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

/**
 * The same lines side by side, each colour once, with no more detail than the
 * scale shows. A file from before lanes were stored gives its strokes.
 */
export async function lanesWithin(
  timetable: Timetable,
  mode: Mode,
  bounds: Bounds,
  metresPerPixel: number,
): Promise<Stroke[]> {
  const { sql, params } = shown(timetable, mode, bounds);
  const rows = await timetable.sql.all<LaneRow>(
    `SELECT line, south, west, lats, lons, shifts FROM lane
     WHERE level = ? AND ${sql} ORDER BY rowid`,
    [laneLevelAt(metresPerPixel), ...params],
  );
  const [any] = rows[0]
    ? rows
    : await timetable.sql.all('SELECT 1 FROM lane LIMIT 1');
  if (!any) return strokesWithin(timetable, mode, bounds);
  return rows.map((row) => {
    const { points, shifts } = unpackLane(row);
    return { line: timetable.lines[row.line]!, points, shifts };
  });
}

export async function shapeOf(
  { sql }: Timetable,
  { shape }: Pattern,
): Promise<Point[]> {
  const query = 'SELECT * FROM shape WHERE id = ?';
  const [row] = await sql.all<ShapeRow>(query, [shape]);
  return unpackPath(row!);
}
