export interface OutputOptions {
  json?: boolean;
}

/** A feed's text must not be able to steer the terminal. */
function printable(text: string): string {
  return text.replace(/(?!\n)\p{Cc}/gu, ' ');
}

/** Progress, warnings and reasons go to standard error. */
export function log(message: string): void {
  process.stderr.write(`${printable(message)}\n`);
}

export function print(text: string): void {
  process.stdout.write(`${printable(text)}\n`);
}

export function printJson(value: unknown): void {
  process.stdout.write(`${JSON.stringify(value, null, 2)}\n`);
}

/** Prints aligned columns under their headings, or nothing if there are no rows. */
export function printTable(rows: readonly Record<string, string>[]): void {
  if (!rows[0]) return;
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values<string>)];
  const widths = lines[0]!.map((_, column) =>
    lines.reduce((most, cells) => Math.max(most, cells[column]!.length), 0),
  );
  for (const cells of lines) {
    const padded = cells.map((cell, column) => cell.padEnd(widths[column]!));
    print(padded.join('  ').trimEnd());
  }
}
