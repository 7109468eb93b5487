import Papa, { type ParseStepResult, type Parser } from 'papaparse';
import { quoteMender } from './quotes';

type Take = (cells: string[], looseQuote: boolean) => void;

/**
 * Text is mended only from its first faulty quote on, since mending is slow.
 *
 * @param text Ends on a line break.
 * @returns The end of it that lies in a row whose quote is still open.
 */
export function parseRows(text: string, delimiter: string, take: Take): string {
  function pass(lines: string, strict: boolean): string {
    let read = 0;
    function step(
      { data, errors, meta }: ParseStepResult<string[]>,
      parser: Parser,
    ): void {
      if (strict && errors.length > 0) return parser.abort();
      // The last row is empty or unfinished.
      if (meta.cursor === read || errors.at(-1)?.code === 'MissingQuotes')
        return;
      take(data, errors.length > 0);
      read = meta.cursor;
    }
    Papa.parse(lines, { delimiter, newline: '\n', fastMode: false, step });
    return lines.slice(read);
  }
  if (!text.includes('"')) {
    splitRows(text, delimiter, take);
    return '';
  }
  const { isPadded, mended } = quoteMender(delimiter);
  const rest = isPadded(text) ? text : pass(text, true);
  return rest && pass(mended(rest), false);
}

/** Most of a large feed has no quotes, and needs no parser. */
function splitRows(text: string, delimiter: string, take: Take): void {
  let start = 0;
  let next = text.indexOf(delimiter);
  while (start < text.length) {
    const end = text.indexOf('\n', start);
    const cells: string[] = [];
    for (; next >= 0 && next < end; next = text.indexOf(delimiter, start)) {
      cells.push(text.slice(start, next));
      start = next + 1;
    }
    cells.push(text.slice(start, end));
    start = end + 1;
    take(cells, false);
  }
}
