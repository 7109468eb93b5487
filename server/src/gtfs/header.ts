import { maxBy } from 'es-toolkit';
import { FeedError, type FeedPlace } from './feed-error';
import type { Notes } from './notes';

const SEPARATORS = [',', ';', '\t', '|'];
export const ANY_SEPARATOR = new RegExp(`[${SEPARATORS.join('')}]`);

/** Tells a spreadsheet the separator, which the header shows too. */
const SEP_LINE = /^sep=.?$/i;

const MOST_TITLES = 5;

export interface Columns<Column extends string = string> {
  required: readonly Column[];
  optional: readonly Column[];
}

interface Line {
  cells: string[];
  line: number;
}

/** Finds a table's header: the first row that names one of its columns. */
export class HeaderFinder {
  /** Undefined until it is found. */
  names: string[] | undefined;
  private line = 0;
  private readonly above: Line[] = [];
  private readonly known: Set<string>;

  constructor(
    private readonly place: FeedPlace,
    private readonly columns: Columns,
    private readonly notes: Notes,
  ) {
    this.known = new Set([...columns.required, ...columns.optional]);
  }

  /** Undefined where none of the lines is the header. */
  separatorIn(lines: string): string | undefined {
    const named = (line: string, separator: string | RegExp): number =>
      line.split(separator).filter((c) => this.known.has(nameIn(c))).length;
    const header = lines.split('\n').find((line) => named(line, ANY_SEPARATOR));
    return header && maxBy(SEPARATORS, (each) => named(header, each));
  }

  /** Takes each row that is not blank, until one is the header. */
  consider(row: Line): void {
    if (this.above.length > MOST_TITLES) return this.needColumns();
    const names = row.cells.map(nameIn);
    if (!names.some((name) => this.known.has(name))) {
      if (!SEP_LINE.test(names.join(''))) this.above.push(row);
      return;
    }
    for (const { cells, line } of this.above) {
      const place = { ...this.place, line };
      const filled = cells.filter((cell) => cell.trim());
      if (filled.length > 2 && cells.length >= names.length) {
        throw new FeedError(
          place,
          `a row is above the header, on line ${row.line}`,
        );
      }
      this.notes.at('title', place, `the header is on line ${row.line}`);
    }
    this.names = names;
    this.line = row.line;
  }

  /** Negative where the header lacks an optional column. */
  indexOf(column: string): number {
    const { names = [], line } = this;
    const index = names.indexOf(column);
    const place = { ...this.place, line: line || this.above[0]?.line, column };
    if (index < 0 && this.columns.required.includes(column)) {
      throw new FeedError(place, 'the header lacks this column');
    }
    if (index !== names.lastIndexOf(column)) {
      throw new FeedError(place, 'the header names this column twice');
    }
    return index;
  }

  /**
   * True where the file had rows, but no header.
   *
   * @throws FeedError where the table then lacks a required column.
   */
  isLacking(): boolean {
    if (this.names || this.above.length < 2) return false;
    this.needColumns();
    return true;
  }

  private needColumns(): void {
    for (const column of this.columns.required) this.indexOf(column);
  }
}

function nameIn(cell: string): string {
  return cell.replaceAll('"', '').trim().toLowerCase();
}
