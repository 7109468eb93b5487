import { innerBreaks, type CsvRow } from './csv';
import { ANY_SEPARATOR } from './header';

/** Why a row's cells cannot be matched to so many columns, if they cannot. */
export function malformation(
  { cells, looseQuote }: CsvRow,
  columns: number,
): string | undefined {
  if (looseQuote && (cells.length !== columns || innerBreaks(cells))) {
    return 'a quote is not closed, or text follows a closing quote';
  }
  if (!cells.areBlankFrom(columns)) {
    return `the row has ${cells.length} cells and the header ${columns}; text that holds the separator needs quotes`;
  }
  return undefined;
}

/** True where a stray quote took in other rows, which nobody could then count. */
export function swallowsRows(
  { cells, looseQuote, cut }: CsvRow,
  columns: number,
): boolean {
  if (!cut) return looseQuote && innerBreaks(cells) > 0;
  const laterLines = cells.all().at(-1)!.replace(/.*/, '');
  return laterLines.split(ANY_SEPARATOR).length >= columns;
}
