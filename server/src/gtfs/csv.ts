import Papa from 'papaparse';
import type { ParseStepResult } from 'papaparse';
import { LIMITS, overLimit } from './limits';

/** Padding would hide an opening quote. An escaped quote is left alone. */
const PADDED_QUOTE = /(^|,)[ \t\uFEFF]+"(?!"[^,\s])/gm;

export interface CsvRow {
  cells: string[];
  /** Where the row starts, counted from 1. */
  line: number;
  /** A quote inside a quoted cell was not doubled. */
  looseQuote: boolean;
}

type Fail = (reason: string, line?: number) => never;

/** Streams the rows of comma-separated UTF-8, blank ones included. */
export async function readCsv(
  bytes: AsyncIterable<Buffer>,
  onRow: (row: CsvRow) => void,
  fail: Fail,
): Promise<void> {
  const { rowLength } = LIMITS;
  const tooLong = overLimit(rowLength, 'characters in a row');
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let line = 1;
  let openRow = '';
  let openLine = '';

  function decode(chunk?: Buffer): string {
    try {
      return decoder.decode(chunk, { stream: !!chunk });
    } catch {
      return fail('the text is not UTF-8; save the file as UTF-8');
    }
  }

  function parse(lines: string): void {
    let text = openRow + lines;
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
      if (text.length > rowLength && cells.join().length > rowLength) {
        fail(tooLong, line);
      }
      onRow({ cells, line, looseQuote: errors.length > 0 });
      line += 1 + (quoted ? innerBreaks(cells) : 0);
      read = meta.cursor;
    }
    Papa.parse(text, { delimiter: ',', newline: '\n', fastMode: false, step });
    openRow = text.slice(read);
    if (openRow.length > rowLength) {
      fail(`a quote is not closed, or the row is ${tooLong}`, line);
    }
  }

  for await (const chunk of bytes) {
    const pending = openLine + decode(chunk);
    // A final carriage return may be the first half of a line break.
    const end =
      pending.lastIndexOf('\n') + 1 ||
      pending.slice(0, -1).lastIndexOf('\r') + 1;
    parse(pending.slice(0, end));
    openLine = pending.slice(end);
    if (openLine.length > rowLength) fail(tooLong, line);
  }
  openLine += decode();
  if (openLine) parse(`${openLine}\n`);
  if (openRow) fail('a quote is not closed', line);
}

export function innerBreaks(cells: string[]): number {
  let count = 0;
  for (const cell of cells) {
    if (cell.includes('\n')) count += cell.split('\n').length - 1;
  }
  return count;
}
