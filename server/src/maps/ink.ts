import type { Box, Pixel, Size } from '@offline-transit/timetable/drawing';
import { samplesOf } from '../lanes/legs';

const CELL = 3;

/** Where the picture has lines, for names to keep clear of. */
export class Ink {
  private readonly columns: number;
  private readonly cells: Uint8Array;

  constructor(
    private readonly size: Size,
    paths: readonly Pixel[][],
    private readonly weight: number,
  ) {
    this.columns = Math.ceil(size.width / CELL);
    this.cells = new Uint8Array(this.columns * Math.ceil(size.height / CELL));
    for (const path of paths) {
      for (const { x, y } of samplesOf(path, CELL)) {
        if (x < 0 || y < 0 || x >= size.width || y >= size.height) continue;
        this.cells[cellAt(y) * this.columns + cellAt(x)] = 1;
      }
    }
  }

  /** About how many pixels of line run through the box. */
  lengthIn({ x, y, width, height }: Box): number {
    const edge = this.weight / 2 - CELL / 2 - 1;
    const left = cellAt(Math.max(0, x - edge));
    const right = cellAt(Math.min(this.size.width - 1, x + width + edge));
    let count = 0;
    for (let row = cellAt(y - edge); row <= cellAt(y + height + edge); row++) {
      for (let column = left; column <= right; column++) {
        count += this.cells[row * this.columns + column] ?? 0;
      }
    }
    return count * CELL;
  }
}

const cellAt = (length: number): number => Math.floor(length / CELL);
