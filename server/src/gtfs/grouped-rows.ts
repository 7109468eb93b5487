const PAGE_BITS = 14;
const PAGE_ROWS = 1 << PAGE_BITS;
const NONE = -1;

/**
 * Millions of rows of 32-bit integers, added in any order and read back group
 * by group. They lie outside the heap, in pages that are never copied.
 */
export class GroupedRows {
  private readonly pages: Int32Array[] = [];
  /** Each row ends with the one before it in its group. */
  private readonly lastRows: number[];
  private readonly stride: number;
  private size = 0;

  constructor(
    groups: number,
    private readonly width: number,
  ) {
    this.lastRows = new Array<number>(groups).fill(NONE);
    this.stride = width + 1;
  }

  add(group: number, values: readonly number[]): void {
    const row = this.size++;
    const page = (this.pages[row >> PAGE_BITS] ??= new Int32Array(
      PAGE_ROWS * this.stride,
    ));
    const at = (row % PAGE_ROWS) * this.stride;
    for (let i = 0; i < this.width; i++) page[at + i] = values[i]!;
    page[at + this.width] = this.lastRows[group]!;
    this.lastRows[group] = row;
  }

  /** A group's rows in the order added. Each starts at `values[at]`. */
  read<T>(group: number, decode: (values: Int32Array, at: number) => T): T[] {
    const rows: T[] = [];
    for (let row = this.lastRows[group]!; row !== NONE;) {
      const page = this.pages[row >> PAGE_BITS]!;
      const at = (row % PAGE_ROWS) * this.stride;
      rows.push(decode(page, at));
      row = page[at + this.width]!;
    }
    return rows.reverse();
  }
}
