import type { Header } from '../format/header';
import { linesIn, type Line } from '../network/line';
import type { Pattern } from '../network/pattern';
import { Zone } from '../time/zone';
import type { Sql } from './sql';
import { HEADER_QUERY, headerFrom, upgradeTables } from './upgrade';

/** An open schedule file. Every query takes one as its first argument. */
export interface Timetable {
  /** For the readers in this folder alone. */
  sql: Sql;
  /** For them too: the patterns read so far, by row. */
  patterns: Map<number, Pattern>;
  header: Header;
  zone: Zone;
  /** In the order that riders see them. */
  lines: readonly Line[];
}

/**
 * Opens a schedule of this release or any earlier one, for reading only.
 *
 * @throws As `headerFrom` does, or SQLite's own error where the file is damaged
 * or no schedule.
 */
export async function openTimetable(sql: Sql): Promise<Timetable> {
  const header = headerFrom(await sql.all(HEADER_QUERY));
  await upgradeTables(sql);
  await sql.exec('PRAGMA query_only = ON');
  const zone = new Zone(header.timezone, header.offsets);
  return { sql, patterns: new Map(), header, zone, lines: linesIn(header) };
}
