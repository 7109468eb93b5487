import { textWidth } from '@offline-transit/timetable/drawing';
import type { Line } from '@offline-transit/timetable/queries';
import { drawChip, drawText, fitted, type Pen } from './paint';

const SIZE = 18;
const ROW = 38;
const CHIP_HEIGHT = 28;
const COLUMN = 460;
/** Past this many rows a key is no help; the lines' own labels remain. */
const MOST_ROWS = 10;

export interface Legend {
  height: number;
  /** From the origin. */
  draw(pen: Pen): void;
}

const rowsOf = (lines: readonly Line[], width: number): number =>
  Math.ceil(lines.length / Math.max(1, Math.floor(width / COLUMN)));

/** The height to set aside for a key whose width is not yet known. */
export function tallestLegend(lines: readonly Line[], widest: number): number {
  const shows = rowsOf(lines, widest) <= MOST_ROWS;
  return shows ? Math.min(MOST_ROWS, lines.length) * ROW : 0;
}

/** The key to the lines, in as many columns as fit the width. */
export function legendOf(lines: readonly Line[], width: number): Legend {
  const rows = rowsOf(lines, width);
  if (rows > MOST_ROWS) return { height: 0, draw() {} };

  function draw(pen: Pen): void {
    lines.forEach((line, i) => {
      const label = fitted(line.shortName, SIZE, COLUMN / 3);
      const chipWidth = Math.max(2 * SIZE, textWidth(label, SIZE)) + 14;
      const [x, y] = [Math.floor(i / rows) * COLUMN, (i % rows) * ROW];
      const box = { x, y, width: chipWidth, height: CHIP_HEIGHT };
      drawChip(pen, line, label, box);
      drawText(pen, fitted(line.longName, SIZE, COLUMN - chipWidth - 20), {
        x: x + chipWidth + 12,
        y: y + CHIP_HEIGHT / 2,
        size: SIZE,
      });
    });
  }
  return { height: rows * ROW, draw };
}
