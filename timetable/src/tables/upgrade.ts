import type { Header } from '../format/header';
import {
  FIRST_FORMAT,
  FORMAT_VERSION,
  HEADER_DEFAULTS,
  TABLES,
  feedDefaults,
} from '../format/schema';
import type { Sql } from './sql';

/*
 * Makes a file of any release read as one of this release, so that no query
 * asks which it has. The file itself never changes, since its checksum is what
 * proves it whole: what it lacks is laid over it in SQLite's temporary schema.
 */

export const HEADER_QUERY = 'SELECT json FROM header';

/** The file is whole, but a later release wrote it in a format of its own. */
export class UnknownFormatError extends Error {}

/** @throws UnknownFormatError, or Error where `HEADER_QUERY` gave no row. */
export function headerFrom([row]: { json: string }[]): Header {
  if (!row) throw new Error('The schedule has no header');
  const header: Header = { ...HEADER_DEFAULTS, ...JSON.parse(row.json) };
  if (header.format >= FIRST_FORMAT && header.format <= FORMAT_VERSION) {
    const feeds = header.feeds.map((own) => ({ ...feedDefaults(own), ...own }));
    return { ...header, feeds };
  }
  throw new UnknownFormatError(
    `The schedule is in format ${header.format}; this release reads up to format ${FORMAT_VERSION}`,
  );
}

/** A missing table reads as empty, and a missing column as its DEFAULT. */
export async function upgradeTables(sql: Sql): Promise<void> {
  const stored = await sql.all<{ name: string; sql: string }>(
    "SELECT name, sql FROM sqlite_master WHERE type = 'table'",
  );
  for (const [table, columns] of Object.entries(TABLES)) {
    const own = stored.find(({ name }) => name === table);
    if (own?.sql.endsWith(`(${columns})`)) continue;
    await sql.exec(
      `PRAGMA temp_store = MEMORY; CREATE TEMP TABLE ${table} (${columns})`,
    );
    if (!own) continue;
    const added = await sql.all<{ name: string; value: string | null }>(
      `SELECT name, dflt_value AS value FROM pragma_table_info(?, 'temp')
       WHERE name NOT IN (SELECT name FROM pragma_table_info(?, 'main'))`,
      [table, table],
    );
    const defaults = added.map((c) => `${c.value ?? 'NULL'} AS ${c.name}`);
    // Unlike a copy, a view costs nothing to open, and keeps the indexes.
    await sql.exec(
      `DROP TABLE temp.${table}; CREATE TEMP VIEW ${table} AS
       SELECT ${['*', ...defaults].join()} FROM main.${table}`,
    );
  }
}
