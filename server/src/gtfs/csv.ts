import Papa, { type ParseResult } from 'papaparse';
import { LIMITS, overLimit } from './limits';
import { quoteMender } from './quotes';

/** So few rows at a time are garbage before the collector has to move them. */
const PIECE_BYTES = 32_768;

const NOT_UTF8 = 'the text is not UTF-8; save the file as UTF-8';

export interface CsvRow {
  cells: string[];
  /** Where the row starts, counted from 1. */
  line: number;
  /** A quote inside a quoted cell was not doubled. */
  looseQuote: boolean;
  /** No line break ends the row, so the file may have been cut in it. */
  open: boolean;
  /** The fault, where the file ends inside a quote or a character. */
  cut?: string;
}

export interface CsvReader {
  /** The separator that these lines show. Until some do, it is the comma. */
  separatorIn(lines: string): string | undefined;
  onRow(row: CsvRow): void;
  fail(reason: string, line?: number): never;
}

/** Streams the rows of UTF-8 text, blank ones included. */
export async function readCsv(
  bytes: AsyncIterable<Buffer>,
  { separatorIn, onRow, fail }: CsvReader,
): Promise<void> {
  const { rowLength } = LIMITS;
  const tooLong = overLimit(rowLength, 'characters in a row');
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let separator: string | undefined;
  let line = 1;
  let openRow = '';
  let openLine = '';

  function decode(piece?: Buffer): string | undefined {
    try {
      return decoder.decode(piece, { stream: !!piece });
    } catch {
      return undefined;
    }
  }

  /** The rows that these lines complete. */
  function rowsIn(lines: string): CsvRow[] {
    let text = openRow + lines;
    if (text.includes('\r')) text = text.replace(/\r\n?/g, '\n');
    separator ??= separatorIn(text);
    const quoted = text.includes('"');
    const { data, errors } = (quoted ? parseQuoted : parse)(text, separator);
    const loose = new Set(errors.map(({ row }) => row));
    const firstLine = line;
    // The text ends on a line break, so its last row is empty or unfinished.
    const rows = data.slice(0, -1).map((cells, index): CsvRow => {
      if (text.length > rowLength && cells.join().length > rowLength) {
        fail(tooLong, line);
      }
      const looseQuote = loose.size > 0 && loose.has(index);
      const row = { cells, line, looseQuote, open: false };
      line += 1 + (quoted ? innerBreaks(cells) : 0);
      return row;
    });
    const unread = loose.has(rows.length) ? text.split('\n') : [];
    openRow = unread.slice(line - firstLine).join('\n');
    if (openRow.length > rowLength) {
      fail(`a quote is not closed, or the row is ${tooLong}`, line);
    }
    return rows;
  }

  function read(piece: Buffer): void {
    const pending = openLine + (decode(piece) ?? fail(NOT_UTF8));
    // A final carriage return may be the first half of a line break.
    const end =
      pending.lastIndexOf('\n') + 1 ||
      pending.slice(0, -1).lastIndexOf('\r') + 1;
    for (const row of rowsIn(pending.slice(0, end))) onRow(row);
    openLine = pending.slice(end);
    if (openLine.length > rowLength) fail(tooLong, line);
  }

  for await (const chunk of bytes) {
    for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
      read(chunk.subarray(at, at + PIECE_BYTES));
    }
  }

  const cut = decode() === undefined ? NOT_UTF8 : undefined;
  const rows = rowsIn(`${openLine.replace(/\r$/, '\n')}\n`);
  const last = openRow
    ? {
        cells: parseQuoted(openRow, separator).data[0]!,
        line,
        looseQuote: false,
        cut: 'a quote is not closed',
      }
    : { ...rows.pop()!, cut };
  for (const row of [...rows, { ...last, open: true }]) onRow(row);
}

function parse(text: string, delimiter = ','): ParseResult<string[]> {
  return Papa.parse(text, { delimiter, newline: '\n', fastMode: false });
}

function parseQuoted(text: string, separator = ','): ParseResult<string[]> {
  const { isPadded, mended } = quoteMender(separator);
  const strict = isPadded(text) ? undefined : parse(text, separator);
  return strict?.errors.length === 0 ? strict : parse(mended(text), separator);
}

export function innerBreaks(cells: string[]): number {
  let count = 0;
  for (const cell of cells) {
    if (cell.includes('\n')) count += cell.split('\n').length - 1;
  }
  return count;
}

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}
