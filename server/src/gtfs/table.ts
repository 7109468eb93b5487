import type { Hash } from 'node:crypto';
import { Cell, type Cursor } from './cell';
import { Cells } from './cells';
import { readCsv, type CsvRow } from './csv';
import { FeedError } from './feed-error';
import { HeaderFinder, type Columns } from './header';
import { LINE_LIMITS, overLimit, type TableName } from './limits';
import { watchedBytes } from './long-tables';
import type { Fault, Notes } from './notes';
import { malformation, swallowsRows } from './row-faults';
import type { Source } from './source';

const CUT_OFF = 'the file ends in the middle of this row';

/** A feed that is being read. */
export interface Reading {
  feed: string;
  source: Source;
  notes: Notes;
  /** Of the tables read so far, which are always read in one order. */
  hash: Hash;
}

export type Row<Column extends string> = Record<Column, Cell>;

export interface Table<Column extends string> extends Columns<Column> {
  file: TableName;
  /** The feed needs this table, with at least one row. */
  essential?: boolean;
  /** Takes a malformed row, which would otherwise stop the build. */
  onBadRow?(row: Row<Column>, fault: Fault): void;
  /** Likewise, the row in which the file is cut off. */
  onCutRow?(row: Row<Column>, fault: Fault): void;
}

/**
 * Calls `onRow` for each row that is not blank. The row's cells are valid only
 * during that call. A row is `open` where no line break ends it.
 *
 * @throws FeedError where the table is malformed or past a limit.
 */
export async function readTable<Column extends string>(
  reading: Reading,
  table: Table<Column>,
  onRow: (row: Row<Column>, line: number, open: boolean) => void,
): Promise<void> {
  const { feed, notes } = reading;
  const { file, required, optional, onBadRow, onCutRow } = table;
  const cursor: Cursor = { cells: Cells.of([]), line: 0, open: false };
  const header = new HeaderFinder({ feed, file }, table, notes);
  const lineLimit = LINE_LIMITS[file];
  let fewestCells = Infinity;
  let row: Row<Column> | undefined;

  function fail(reason: string, line?: number): never {
    throw new FeedError({ feed, file, line }, reason);
  }

  function cellFor(column: Column): [Column, Cell] {
    const place = { feed, file, column };
    return [column, new Cell(cursor, header.indexOf(column), place, notes)];
  }

  function accept(csvRow: CsvRow): void {
    const { cells, line, open, cut } = csvRow;
    if (!cut && cells.areBlankFrom(0)) return;
    if (line > lineLimit) fail(overLimit(lineLimit, 'lines'), line);
    if (!header.names) {
      if (cut) fail(cut, line);
      return header.consider({ cells: cells.all(), line });
    }
    row ??= Object.fromEntries(
      [...required, ...optional].map(cellFor),
    ) as Row<Column>;
    cursor.cells = cells;
    cursor.line = line;
    cursor.open = open;

    const columns = header.names.length;
    const cause = cut ?? malformation(csvRow, columns);
    if (cause && swallowsRows(csvRow, columns)) fail(cause, line);
    // Some publishers leave out trailing cells, but then in other rows too.
    const short = open && cells.length < Math.min(fewestCells, columns);
    fewestCells = Math.min(fewestCells, cells.length);
    if (onCutRow && (cut || short)) {
      onCutRow(row, { kind: 'cutRow', place: { file, line }, cause: CUT_OFF });
    } else if (!cause) onRow(row, line, open);
    else if (cut || !onBadRow) fail(cause, line);
    else onBadRow(row, { kind: 'badRow', place: { file, line }, cause });
  }

  await readCsv(hashedBytes(reading, file), {
    separatorIn: (lines) => header.separatorIn(lines),
    onRow: accept,
    fail,
  });
  if (header.isLacking()) {
    notes.at('unreadTable', { file }, `expected ${optional.join(', ')}`);
  } else if (!row) explainNoRows(reading, table);
}

async function* hashedBytes(
  { feed, source, hash }: Reading,
  file: TableName,
): AsyncIterable<Buffer> {
  const size = source.size(file);
  if (size !== undefined) hash.update(`${file} ${size}\n`);
  for await (const chunk of watchedBytes(feed, source, file)) {
    hash.update(chunk);
    yield chunk;
  }
}

function explainNoRows(
  { feed, source, notes }: Reading,
  { file, essential }: Table<string>,
): void {
  const size = source.size(file);
  const meant = size === undefined && source.nearMiss(file);
  const missing = meant
    ? `is missing; rename ${meant} if that is it`
    : 'is missing';
  const empty = size ? 'has no rows' : 'is empty';
  const cause = `the file ${size === undefined ? missing : empty}`;
  if (essential) throw new FeedError({ feed, file }, cause);
  if (meant) notes.at('misnamedTable', { file }, cause);
  else if (size !== undefined) notes.at('emptyTable', { file }, cause);
}
