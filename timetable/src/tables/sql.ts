import type { Bounds } from '../geo/distance';

export type SqlValue = string | number | null;

/** All that the queries need of SQLite. */
export interface Sql {
  all<Row>(query: string, params?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs statements that give no rows. */
  exec(script: string): Promise<void>;
}

/** Tests against a list, which is bound as one parameter of JSON. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** SQL for rows that overlap the bounds, also across the 180th meridian. */
export function overlap(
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
