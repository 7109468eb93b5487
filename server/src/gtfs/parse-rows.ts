import Papa, { type ParseStepResult, type Parser } from 'papaparse';
import { Cells } from './cells';
import { quoteMender } from './quotes';

/** The cells are valid only during the call. */
type Take = (cells: Cells, looseQuote: boolean) => void;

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
      take(Cells.of(data), errors.length > 0);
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
  const cells = new Cells(text);
  let next = text.indexOf(delimiter);
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start);
    cells.restart(start);
    for (; next >= 0 && next < end; next = text.indexOf(delimiter, next + 1)) {
      cells.add(next);
    }
    cells.add(end);
    take(cells, false);
    start = end + 1;
  }
}
