import { uniq } from 'es-toolkit';
import Papa from 'papaparse';

export type Row = Record<string, string | number>;

/** A GTFS table whose columns are all those that its rows use. */
export function toCsv(rows: Row[]): string {
  const columns = uniq(rows.flatMap(Object.keys));
  return `${Papa.unparse(rows, { columns, newline: '\n' })}\n`;
}
