import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import type { ParseStepResult } from 'papaparse';
import { LIMITS, overLimit } from './limits';

export const LINE_FEED = 10;
const CARRIAGE_RETURN = 13;

/** Padding would hide an opening quote. An escaped quote is left alone. */
const PADDED_QUOTE = /(^|,)[ \t]+"(?!"[^,\s])/gm;

export interface CsvRow {
  cells: string[];
  /** Where the row starts, counted from 1. */
  line: number;
  /** A quote inside a quoted cell was not doubled. */
  looseQuote: boolean;
}

type Fail = (reason: string, line: number, cell?: number) => never;

/** Streams the rows of comma-separated UTF-8, blank ones included. */
export async function readCsv(
  bytes: AsyncIterable<Buffer>,
  onRow: (row: CsvRow) => void,
  fail: Fail,
): Promise<void> {
  const tooLong = (): string =>
    overLimit(LIMITS.rowLength, 'characters in a row');
  let line = 1;
  let openRow = '';
  let openLine: Buffer = Buffer.alloc(0);

  function parse(lines: Buffer): void {
    const valid = isUtf8(lines);
    let text = (openRow + lines.toString()).replace(/^\uFEFF+/, '');
    if (text.includes('\r')) text = text.replace(/\r\n?/g, '\n');
    const quoted = text.includes('"');
    if (quoted) text = text.replace(PADDED_QUOTE, '$1"');

    let read = 0;
    function step({
      data: cells,
      errors,
      meta,
    }: ParseStepResult<string[]>): void {
      // The text ends on a line break, so its last row is empty or unfinished.
      if (meta.cursor === read || errors.at(-1)?.code === 'MissingQuotes')
        return;
      const garbled = valid ? -1 : cells.findIndex(isGarbled);
      if (garbled >= 0) {
        fail('the text is not UTF-8; save the file as UTF-8', line, garbled);
      }
      if (text.length > LIMITS.rowLength && length(cells) > LIMITS.rowLength) {
        fail(tooLong(), line);
      }
      onRow({ cells, line, looseQuote: errors.length > 0 });
      line += 1 + (quoted ? innerBreaks(cells) : 0);
      read = meta.cursor;
    }
    Papa.parse(text, { delimiter: ',', newline: '\n', fastMode: false, step });
    openRow = text.slice(read);
    if (openRow.length > LIMITS.rowLength) {
      fail(`a quote is not closed, or the row is ${tooLong()}`, line);
    }
  }

  for await (const chunk of bytes) {
    const pending = Buffer.concat([openLine, chunk]);
    // A final carriage return may be the first half of a line break.
    const end =
      pending.lastIndexOf(LINE_FEED) + 1 ||
      pending.subarray(0, -1).lastIndexOf(CARRIAGE_RETURN) + 1;
    parse(pending.subarray(0, end));
    openLine = pending.subarray(end);
    if (openLine.length > LIMITS.rowLength) fail(tooLong(), line);
  }
  if (openLine.length) parse(Buffer.concat([openLine, Buffer.of(LINE_FEED)]));
  if (openRow) fail('a quote is not closed', line);
}

function isGarbled(cell: string): boolean {
  return cell.includes('\uFFFD');
}

function length(cells: string[]): number {
  return cells.reduce((sum, cell) => sum + cell.length, cells.length - 1);
}

export function innerBreaks(cells: string[]): number {
  let count = 0;
  for (const cell of cells) {
    if (cell.includes('\n')) count += cell.split('\n').length - 1;
  }
  return count;
}
