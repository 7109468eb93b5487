import type { Box, Pixel } from '@offline-transit/timetable/drawing';

const CELL = 4;

/**
 * What is still free of a frame, as a grid. Slanted names and winding lines fit
 * cells better than boxes.
 */
export class Room {
  private readonly columns: number;
  private readonly taken: Uint8Array;

  constructor(private readonly frame: Box) {
    this.columns = Math.ceil(frame.width / CELL);
    const rows = Math.max(0, Math.ceil(frame.height / CELL));
    this.taken = new Uint8Array(this.columns * rows);
  }

  /** -1 outside the frame. */
  private cellAt(x: number, y: number): number {
    const { frame } = this;
    const across = x - frame.x;
    const down = y - frame.y;
    return across >= 0 &&
      down >= 0 &&
      across < frame.width &&
      down < frame.height
      ? ((down / CELL) | 0) * this.columns + ((across / CELL) | 0)
      : -1;
  }

  /** The cells under a band from one pixel to another. */
  private band(from: Pixel, to: Pixel, width: number): number[] {
    const length = Math.hypot(to.x - from.x, to.y - from.y) || 1;
    const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
    const step = length / Math.ceil(length / CELL);
    const cells: number[] = [];
    for (let aside = -width / 2; aside <= width / 2; aside += CELL) {
      for (let along = 0; along < length + step / 2; along += step) {
        const x = from.x + along * dx - aside * dy;
        cells.push(this.cellAt(x, from.y + along * dy + aside * dx));
      }
    }
    return cells;
  }

  take(from: Pixel, to: Pixel, width: number): void {
    for (const cell of this.band(from, to, width)) {
      if (cell >= 0) this.taken[cell] = 1;
    }
  }

  takeBox({ x, y, width, height }: Box): void {
    const middle = y + height / 2;
    this.take({ x, y: middle }, { x: x + width, y: middle }, height);
  }

  takeLine(line: readonly Pixel[], width: number): void {
    const { x, y } = this.frame;
    const [right, foot] = [x + this.frame.width, y + this.frame.height];
    let from = line[0]!;
    for (const to of line) {
      const unseen =
        (from.x < x && to.x < x) ||
        (from.y < y && to.y < y) ||
        (from.x > right && to.x > right) ||
        (from.y > foot && to.y > foot);
      if (!unseen) this.take(from, to, width);
      from = to;
    }
  }

  isFree(from: Pixel, to: Pixel, width: number): boolean {
    return (
      // Most are refused here, before their cells are worked out.
      [from, to].every(({ x, y }) => this.taken[this.cellAt(x, y)] === 0) &&
      this.band(from, to, width).every((cell) => this.taken[cell] === 0)
    );
  }
}
