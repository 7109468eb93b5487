import type { Header } from './format/header';
import { FORMAT_VERSION } from './format/schema';
import { linesIn } from './network/line';
import type { Line } from './network/line';
import { Zone } from './time/zone';

export type SqlValue = string | number | null;

/** All that the queries need of SQLite. */
export interface Sql {
  all<Row>(query: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

/** An open schedule file. Every query takes one as its first argument. */
export interface Timetable {
  sql: Sql;
  header: Header;
  zone: Zone;
  /** In the order that riders see them. */
  lines: readonly Line[];
}

/** The file is whole, but in a format that this release does not read. */
export class UnknownFormatError extends Error {
  constructor(readonly format: number) {
    super(
      `The schedule is in format ${format}; this release reads format ${FORMAT_VERSION}`,
    );
  }
}

/**
 * @throws UnknownFormatError, or SQLite's own error where the file is damaged
 * or no schedule.
 */
export async function openTimetable(sql: Sql): Promise<Timetable> {
  const [row] = await sql.all<{ json: string }>('SELECT json FROM header');
  if (!row) throw new Error('The schedule has no header');
  const header = JSON.parse(row.json) as Header;
  if (header.format !== FORMAT_VERSION) {
    throw new UnknownFormatError(header.format);
  }
  return {
    sql,
    header,
    zone: new Zone(header.timezone, header.offsets),
    lines: linesIn(header),
  };
}
