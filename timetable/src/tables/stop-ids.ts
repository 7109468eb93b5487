import type { Timetable } from './timetable';

/** The rows that a feed's own id leads to. */
export interface NamedStop {
  station: number;
  /** Null where the id is a parent station's. */
  stop: number | null;
}

const among = (table: string, row: string): string =>
  `SELECT (SELECT station FROM stop WHERE id = named.${row}) AS station,
     iif(sourceId = ?, ${row}, NULL) AS stop
   FROM ${table} AS named WHERE feed = ? AND (sourceId = ? OR parentId = ?)`;

/** SQLite reads the aliases only where no stop has the id. */
const QUERY = `${among('stop', 'id')} UNION ALL ${among('stop_alias', 'stop')} LIMIT 1`;

export async function stopNamed(
  { sql }: Timetable,
  feed: number,
  sourceId: string,
): Promise<NamedStop | undefined> {
  const params = [sourceId, feed, sourceId, sourceId];
  return (await sql.all<NamedStop>(QUERY, [...params, ...params]))[0];
}
