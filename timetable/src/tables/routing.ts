import type { ContinuationRow, TransferRow } from '../format/transfers';
import { oneOf } from './sql';
import type { Timetable } from './timetable';

/** Each list is by stop row; see `StopRow`. */
export interface StopColumns {
  station: number[];
  modes: number[];
  /** Equal for the stops of one parent station. */
  parent: (string | null)[];
  x: number[];
  y: number[];
  z: number[];
}

/** All that the router reads before its first search. */
export interface RoutingTables {
  stops: StopColumns;
  /** By pattern row. */
  lineOfPattern: number[];
  transfers: TransferRow[];
  continuations: ContinuationRow[];
}

/** As JSON, since rows cross from SQLite to JavaScript slowly. */
const COLUMNS = `SELECT json_object(
  'station', json_group_array(station), 'modes', json_group_array(modes),
  'parent', json_group_array(feed || ':' || parentId),
  'x', json_group_array(x), 'y', json_group_array(y), 'z', json_group_array(z)
) AS stops, (
  SELECT json_group_array(line) FROM (SELECT line FROM pattern ORDER BY id)
) AS lines
FROM (SELECT station, modes, feed, parentId, x, y, z FROM stop ORDER BY id)`;

export async function routingTables({
  sql,
}: Timetable): Promise<RoutingTables> {
  const [columns] = await sql.all<{ stops: string; lines: string }>(COLUMNS);
  return {
    stops: JSON.parse(columns!.stops),
    lineOfPattern: JSON.parse(columns!.lines),
    transfers: await sql.all('SELECT * FROM transfer'),
    continuations: await sql.all('SELECT * FROM continuation'),
  };
}

/** The rows of the patterns that call at any of these stop rows. */
export async function patternsAt(
  timetable: Timetable,
  stops: readonly number[],
): Promise<number[]> {
  const { sql, params } = oneOf('stop', stops);
  const [row] = await timetable.sql.all<{ json: string }>(
    `SELECT json_group_array(DISTINCT pattern) AS json FROM call WHERE ${sql}`,
    params,
  );
  return JSON.parse(row!.json);
}
