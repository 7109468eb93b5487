export type Row = Record<string, string | number>;

/** A GTFS table whose columns are all those that its rows use. */
export function toCsv(rows: readonly Row[]): string {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const cells = rows.map((row) => columns.map((column) => row[column] ?? ''));
  return [columns, ...cells]
    .map((line) => `${line.map(quoted).join(',')}\n`)
    .join('');
}

function quoted(cell: string | number): string {
  const text = String(cell);
  return /[",]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}
