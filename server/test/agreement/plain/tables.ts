import { existsSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

export type Row = Record<string, string>;

/** Columns that riders read, where a run of spaces is as good as one. */
const SHOWN = /_(name|headsign)$/;

/** A file of a zipped or unpacked feed; empty where it is absent. */
export function readText(feed: string, file: string) {
  if (statSync(feed).isDirectory()) {
    const path = join(feed, file);
    return existsSync(path) ? readFileSync(path, 'utf8') : '';
  }
  const [bytes] = Object.values(
    unzipSync(readFileSync(feed), {
      filter: ({ name }) => basename(name) === file,
    }),
  );
  return bytes ? new TextDecoder().decode(bytes) : '';
}

export function parseRows(text: string): Row[] {
  const rows: string[][] = parse(text, {
    bom: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    trim: true,
  });
  const header = rows.shift() ?? [];
  return rows
    .filter((cells) => cells.some((cell) => cell !== ''))
    .map((cells) => {
      const row: Row = {};
      header.forEach((name, i) => {
        const cell = cells[i]?.trim() ?? '';
        row[name] = SHOWN.test(name) ? cell.replace(/[ \t]+/g, ' ') : cell;
      });
      return row;
    });
}

export const readRows = (feed: string, file: string) =>
  parseRows(readText(feed, file));
