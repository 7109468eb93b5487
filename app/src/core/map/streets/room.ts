import type { Box, Pixel } from '@offline-transit/timetable/drawing';

const CELL = 4;

/**
 * Where in a frame the middle of a letter may still go, as a grid. Winding
 * names and lines fit cells better than boxes.
 */
export class Room {
  private readonly columns: number;
  private readonly rows: number;
  private readonly taken: Uint8Array;

  /** @param margin From a letter's middle to its edge. */
  constructor(
    private readonly frame: Box,
    private readonly margin: number,
  ) {
    this.columns = Math.floor(frame.width / CELL);
    this.rows = Math.max(0, Math.floor(frame.height / CELL));
    this.taken = new Uint8Array(this.columns * this.rows);
  }

  private take(left: number, top: number, right: number, foot: number): void {
    const { frame, margin, columns } = this;
    const from = Math.max(0, Math.round((left - margin - frame.x) / CELL));
    const to = Math.min(columns, Math.round((right + margin - frame.x) / CELL));
    const end = Math.min(this.rows, (foot + margin - frame.y) / CELL - 0.5);
    let row = Math.max(0, Math.round((top - margin - frame.y) / CELL));
    for (; row < end && from < to; row++) {
      this.taken.fill(1, row * columns + from, row * columns + to);
    }
  }

  takeBox({ x, y, width, height }: Box): void {
    this.take(x, y, x + width, y + height);
  }

  /** @param reach Half of the line's width. */
  takeLine(line: readonly Pixel[], reach: number): void {
    const { x: left, y: top, width, height } = this.frame;
    const step = reach + this.margin;
    let from = line[0]!;
    for (const to of line) {
      const unseen =
        (from.x < left && to.x < left) ||
        (from.y < top && to.y < top) ||
        (from.x > left + width && to.x > left + width) ||
        (from.y > top + height && to.y > top + height);
      const [dx, dy] = [to.x - from.x, to.y - from.y];
      const steps = unseen ? 0 : Math.ceil(Math.hypot(dx, dy) / step);
      for (let at = 0; steps > 0 && at <= steps; at++) {
        const x = from.x + (dx * at) / steps;
        const y = from.y + (dy * at) / steps;
        this.take(x - reach, y - reach, x + reach, y + reach);
      }
      from = to;
    }
  }

  isFree({ x, y }: Pixel): boolean {
    const column = Math.floor((x - this.frame.x) / CELL);
    const row = Math.floor((y - this.frame.y) / CELL);
    // The outermost cells would cut a letter off.
    return (
      column > 0 &&
      row > 0 &&
      column < this.columns - 1 &&
      row < this.rows - 1 &&
      this.taken[row * this.columns + column] === 0
    );
  }
}
