import type { Header } from '../format/header';
import { matchLanguages } from '../network/languages';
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
  /** Those of the header's that names are shown in, the best first. */
  languages: readonly string[];
  /** By row. */
  lines: readonly Line[];
}

/**
 * Opens a schedule of this release or any earlier one, for reading only.
 *
 * @param wanted The rider's language tags, the preferred first. A name is shown in
 * the first that it has, and otherwise as signed.
 * @throws As `headerFrom` does, or SQLite's own error where the file is damaged
 * or no schedule.
 */
export async function openTimetable(
  sql: Sql,
  wanted: readonly string[] = [],
): Promise<Timetable> {
  const header = headerFrom(await sql.all(HEADER_QUERY));
  await upgradeTables(sql);
  await sql.exec('PRAGMA query_only = ON');
  const zone = new Zone(header.timezone, header.offsets);
  const languages = matchLanguages(wanted, header.languages);
  const lines = linesIn(header, languages);
  return { sql, patterns: new Map(), header, zone, languages, lines };
}
