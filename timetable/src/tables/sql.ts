import type { Bounds } from '../geo/distance';

export type SqlValue = string | number | null;

/** All that the queries need of SQLite. */
export interface Sql {
  all<Row>(query: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs statements that give no rows. */
  exec(script: string): Promise<void>;
}

/** Part of a query, with its parameters. */
export interface Condition {
  sql: string;
  params: SqlValue[];
}

export const where = (sql: string, ...params: SqlValue[]): Condition => ({
  sql,
  params,
});

export function joined(by: 'AND' | 'OR', parts: Condition[]): Condition {
  const sql = `(${parts.map((part) => part.sql).join(` ${by} `)})`;
  return { sql, params: parts.flatMap((part) => part.params) };
}

export const oneOf = (column: string, rows: readonly number[]): Condition =>
  where(`${column} IN (SELECT value FROM json_each(?))`, JSON.stringify(rows));

/**
 * Rows as lists of some of their columns. They cross from SQLite as one JSON
 * text, which is several times as fast as an object for each.
 *
 * @param from What follows `FROM`.
 */
export async function selectTuples<Row, Columns extends readonly (keyof Row)[]>(
  sql: Sql,
  columns: Columns,
  from: Condition,
): Promise<{ [At in keyof Columns]: Row[Columns[At]] }[]> {
  const [row] = await sql.all<{ json: string }>(
    `SELECT json_group_array(json_array(${columns.join()})) AS json
     FROM (SELECT ${columns.join()} FROM ${from.sql})`,
    from.params,
  );
  return JSON.parse(row!.json);
}

/** SQL for rows that overlap the bounds, also across the 180th meridian. */
export function overlap(
  [south, west, north, east]: string[],
  bounds: Bounds,
): Condition {
  const turn = bounds.east > 180 ? -360 : bounds.west < -180 ? 360 : 0;
  const across = (by: number): Condition =>
    where(`${east} >= ? AND ${west} <= ?`, bounds.west + by, bounds.east + by);
  return joined('AND', [
    where(`${north} >= ? AND ${south} <= ?`, bounds.south, bounds.north),
    joined('OR', [across(0), across(turn)]),
  ]);
}
