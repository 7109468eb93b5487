import { range } from 'es-toolkit';

/** True for a letter that is surely no padding. */
const isInk = (code: number): boolean => code > 0x20 && code < 0x7f;

/**
 * A row's cells, as places in a text. Most of a feed's millions are numbers,
 * which can so be read without making a string of each.
 */
export class Cells {
  length = 0;
  /** Each cell ends one letter before the next starts. */
  private readonly starts = [0];

  constructor(private readonly text: string) {}

  static of(texts: string[]): Cells {
    const cells = new Cells(texts.join());
    for (const { length } of texts) {
      cells.add(cells.startOf(cells.length) + length);
    }
    return cells;
  }

  /** Empties the row, which then starts there. */
  restart(start: number): void {
    this.length = 0;
    this.starts[0] = start;
  }

  add(end: number): void {
    this.starts[++this.length] = end + 1;
  }

  /** Lends a cell where it lies, with any padding. Undefined for an empty one. */
  read<T>(
    index: number,
    parse: (text: string, start: number, end: number) => T,
  ): T | undefined {
    if (this.isEmpty(index)) return undefined;
    return parse(this.text, this.startOf(index), this.endOf(index));
  }

  /** Without its padding. Empty for a cell that the row lacks. */
  trimmed(index: number): string {
    if (this.isEmpty(index)) return '';
    const { text } = this;
    const start = this.startOf(index);
    const end = this.endOf(index);
    const cell = text.slice(start, end);
    const isBare =
      isInk(text.charCodeAt(start)) && isInk(text.charCodeAt(end - 1));
    return isBare ? cell : cell.trim();
  }

  isBlank(index: number): boolean {
    if (this.isEmpty(index)) return true;
    const first = this.text.charCodeAt(this.startOf(index));
    return !isInk(first) && this.trimmed(index) === '';
  }

  areBlankFrom(first: number): boolean {
    for (let index = first; index < this.length; index++) {
      if (!this.isBlank(index)) return false;
    }
    return true;
  }

  /** Each as it is written. */
  all(): string[] {
    return range(this.length).map((index) =>
      this.text.slice(this.startOf(index), this.endOf(index)),
    );
  }

  /** The whole row, with one letter between cells. */
  joined(): string {
    return this.text.slice(this.startOf(0), this.endOf(this.length - 1));
  }

  private isEmpty(index: number): boolean {
    const isLacking = index < 0 || index >= this.length;
    return isLacking || this.startOf(index) === this.endOf(index);
  }

  private startOf(index: number): number {
    return this.starts[index]!;
  }

  private endOf(index: number): number {
    return this.starts[index + 1]! - 1;
  }
}
