import type { Hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Cell, type Cursor } from './cell';
import { innerBreaks, readCsv, type CsvRow } from './csv';
import { FeedError } from './feed-error';
import { LINE_LIMITS, overLimit, type TableName } from './limits';
import type { Notes } from './notes';
import type { Source } from './source';

/** A feed that is being read. */
export interface Reading {
  feed: string;
  source: Source;
  notes: Notes;
  /** Of the tables read so far, which are always read in one order. */
  hash: Hash;
}

export interface Table<Column extends string> {
  file: TableName;
  /** The feed needs this table, with at least one row. */
  essential?: boolean;
  required: Column[];
  optional: Column[];
}

/**
 * Calls `onRow` for each row that is not blank. The row's cells are valid only
 * during that call.
 *
 * @throws FeedError where the table is malformed or past a limit.
 */
export async function readTable<Column extends string>(
  reading: Reading,
  { file, essential, required, optional }: Table<Column>,
  onRow: (row: Record<Column, Cell>, line: number) => void,
): Promise<void> {
  const { feed, source, notes } = reading;
  const cursor: Cursor = { cells: [], line: 0 };
  const lineLimit = LINE_LIMITS[file];
  let header: string[] | undefined;
  let headerLine = 0;
  let row: Record<Column, Cell> | undefined;

  function fail(reason: string, line?: number): never {
    throw new FeedError({ feed, file, line }, reason);
  }

  function cellFor(names: string[], column: Column): Cell {
    const index = names.indexOf(column);
    const place = { feed, file, column };
    const inHeader = { ...place, line: headerLine };
    if (index < 0 && required.includes(column)) {
      const hint = names.length > 1 ? '' : '; it must list columns with commas';
      throw new FeedError(inHeader, `the header lacks this column${hint}`);
    }
    if (index !== names.lastIndexOf(column)) {
      throw new FeedError(inHeader, 'the header names this column twice');
    }
    return new Cell(cursor, index, place, notes);
  }

  function bind(names: string[]): Record<Column, Cell> {
    const columns = [...required, ...optional];
    if (!columns.some((name) => names.includes(name))) {
      notes.add('unreadTable', file);
    }
    return Object.fromEntries(
      columns.map((name) => [name, cellFor(names, name)]),
    ) as Record<Column, Cell>;
  }

  function accept({ cells, line, looseQuote }: CsvRow): void {
    if (line > lineLimit) fail(overLimit(lineLimit, 'lines'), line);
    if (cells.every(isBlank)) return;
    if (looseQuote && (cells.length !== header?.length || innerBreaks(cells))) {
      fail('a quote is not closed, or text follows a closing quote', line);
    }
    if (!header) {
      header = cells.map((name) => name.trim().toLowerCase());
      headerLine = line;
      return;
    }
    row ??= bind(header);
    if (cells.length > header.length) checkSurplus(cells, header.length, line);
    cursor.cells = cells;
    cursor.line = line;
    onRow(row, line);
  }

  function checkSurplus(cells: string[], columns: number, line: number): void {
    if (cells.slice(columns).every(isBlank)) return;
    fail(
      `the row has ${cells.length} cells and the header ${columns}; text with a comma needs quotes`,
      line,
    );
  }

  if (essential && source.size(file) === undefined) {
    fail('the file is missing');
  }
  await readCsv(hashedBytes(reading, file), accept, fail);
  if (essential && !row)
    fail(`the file ${header ? 'has no rows' : 'is empty'}`);
}

async function* hashedBytes(
  { source, hash }: Reading,
  file: TableName,
): AsyncIterable<Buffer> {
  const size = source.size(file);
  if (size !== undefined) hash.update(`${file} ${size}\n`);
  for await (const chunk of source.bytes(file)) {
    hash.update(chunk);
    yield chunk;
  }
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/**
 * Keeps a record under the id in `key`.
 *
 * @throws FeedError where an earlier row gave that id another meaning.
 */
export function keepOnce<T>(
  { notes }: Reading,
  records: Map<string, T>,
  key: Cell,
  record: T,
): void {
  const earlier = records.get(key.text());
  if (earlier === undefined) records.set(key.text(), record);
  else if (isDeepStrictEqual(earlier, record)) {
    notes.add('repeatedRow', key.text());
  } else throw key.error(`an earlier, different row has the id ${key.shown()}`);
}
