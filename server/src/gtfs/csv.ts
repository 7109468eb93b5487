import { attempt } from 'es-toolkit';
import type { Cells } from './cells';
import { LIMITS, overLimit } from './limits';
import { parseRows } from './parse-rows';

/** A cell that is kept holds its whole piece of text in memory. */
const PIECE_BYTES = 16_384;

/** The most that UTF-8 takes for one unit of a string. */
const LETTER_BYTES = 3;

const NOT_UTF8 = 'the text is not UTF-8; save the file as UTF-8';

export interface CsvRow {
  /** Valid only until the next row. */
  cells: Cells;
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
  const tooLong = (): string => overLimit(rowLength, 'characters in a row');
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let separator: string | undefined;
  let line = 1;
  let openRow = '';
  let openLine = Buffer.alloc(0);

  const decode = (piece?: Buffer, stream = false): string | null =>
    attempt(() => decoder.decode(piece, { stream }))[1];

  /** Passes on the rows that these lines complete. */
  function parse(lines: string, take: CsvReader['onRow']): void {
    let text = openRow + lines;
    if (text.includes('\r')) text = text.replace(/\r\n?/g, '\n');
    separator ??= separatorIn(text);
    const quoted = text.includes('"');
    openRow = parseRows(text, separator ?? ',', (cells, looseQuote) => {
      if (text.length > rowLength && cells.joined().length > rowLength) {
        fail(tooLong(), line);
      }
      take({ cells, line, looseQuote, open: false });
      line += 1 + (quoted ? innerBreaks(cells) : 0);
    });
    if (openRow.length > rowLength) {
      fail(`a quote is not closed, or the row is ${tooLong()}`, line);
    }
  }

  /** Only whole lines are decoded, since a streaming decoder is far slower. */
  function read(piece: Buffer): void {
    const pending = Buffer.concat([openLine, piece]);
    // A final carriage return may be the first half of a line break.
    const end =
      pending.lastIndexOf('\n') + 1 ||
      pending.subarray(0, -1).lastIndexOf('\r') + 1;
    parse(decode(pending.subarray(0, end)) ?? fail(NOT_UTF8), onRow);
    openLine = pending.subarray(end);
    if (openLine.length > rowLength * LETTER_BYTES) fail(tooLong(), line);
  }

  for await (const chunk of bytes) {
    for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
      read(chunk.subarray(at, at + PIECE_BYTES));
    }
  }

  // The last line may end inside a character.
  const last = decode(openLine, true) ?? fail(NOT_UTF8);
  const cut = decode() === null ? NOT_UTF8 : undefined;
  const open = !last.endsWith('\r');
  parse(`${last}\n`, (row) => onRow({ ...row, open, cut }));
  if (!openRow) return;
  parse('"\n', (row) => onRow({ ...row, open, cut: 'a quote is not closed' }));
}

export function innerBreaks(cells: Cells): number {
  const row = cells.joined();
  return row.includes('\n') ? row.split('\n').length - 1 : 0;
}
