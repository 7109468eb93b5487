const PAGE_BITS = 21;
const PAGE_BYTES = 1 << PAGE_BITS;
const MOST_BYTES_A_VALUE = 5;

/**
 * Millions of rows of 32-bit integers, added in any order and read back group
 * by group. They lie outside the heap, in pages that are never copied.
 *
 * A row is stored as its steps from the one before it in its group, in as few
 * bytes as each needs. That is usually one, so a stop time takes about ten.
 */
export class GroupedRows {
  private readonly pages: Uint8Array[] = [new Uint8Array(PAGE_BYTES)];
  /** Each group's last row, and then where that starts: 0 for none. */
  private readonly lasts: Int32Array;
  private readonly stride: number;
  private end = 1;

  constructor(
    groups: number,
    private readonly width: number,
  ) {
    this.stride = width + 1;
    this.lasts = new Int32Array(groups * this.stride);
  }

  add(group: number, values: readonly number[]): void {
    const { lasts, width, stride, pages } = this;
    if ((this.end % PAGE_BYTES) + stride * MOST_BYTES_A_VALUE >= PAGE_BYTES) {
      this.end = pages.length * PAGE_BYTES;
      pages.push(new Uint8Array(PAGE_BYTES));
    }
    const start = this.end;
    const page = pages[start >> PAGE_BITS]!;
    let at = start % PAGE_BYTES;
    for (let i = 0, last = group * stride; i < stride; i++, last++) {
      const value = i < width ? values[i]! : start;
      at = putStep(page, at, (value - lasts[last]!) | 0);
      lasts[last] = value;
    }
    this.end += at - (start % PAGE_BYTES);
  }

  /** A group's rows in the order added. `values` is valid only during the call. */
  read<T>(group: number, decode: (values: Int32Array) => T): T[] {
    const { width, stride } = this;
    const values = this.lasts.slice(group * stride, (group + 1) * stride);
    const rows: T[] = [];
    while (values[width] !== 0) {
      rows.push(decode(values));
      const start = values[width]!;
      stepBack(values, this.pages[start >> PAGE_BITS]!, start % PAGE_BYTES);
    }
    return rows.reverse();
  }
}

/** Seven bits a byte, the sign lowest. It returns where the step ends. */
function putStep(page: Uint8Array, at: number, step: number): number {
  let bits = (step << 1) ^ (step >> 31);
  for (; bits >>> 7 !== 0; bits >>>= 7) page[at++] = bits | 0x80;
  page[at] = bits;
  return at + 1;
}

/** Undoes the steps that start at `at`, one for each value. */
function stepBack(values: Int32Array, page: Uint8Array, at: number): void {
  for (let i = 0; i < values.length; i++) {
    let bits = 0;
    for (let shift = 0, byte = 0x80; byte >= 0x80; shift += 7) {
      byte = page[at++]!;
      bits |= (byte & 0x7f) << shift;
    }
    values[i]! -= (bits >>> 1) ^ -(bits & 1);
  }
}
