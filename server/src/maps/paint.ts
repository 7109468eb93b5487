import type { SKRSContext2D } from '@napi-rs/canvas';
import {
  lineColors,
  textWidth,
  type Box,
  type Pixel,
} from '@offline-transit/timetable/drawing';
import type { Line } from '@offline-transit/timetable/queries';

/** Small letters come out pale, so they are black and of medium weight. */
export const INK = '#000000';
export const SECONDARY_INK = '#66666B';
export const PAPER = '#FFFFFF';

/** Our copy of Inter, whichever other the machine has. */
export const FAMILY = 'System Map Inter';
/** For other scripts. The machine's other fonts come after these. */
const FALLBACKS =
  '"Noto Sans CJK JP", "Hiragino Sans", "Yu Gothic", "Noto Sans"';
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/gu;

/** A canvas draws nothing for a path of no length. */
const SPECK = 0.01;

export type Pen = SKRSContext2D;

interface Stroke {
  color: string;
  width: number;
  cap?: 'round' | 'butt';
}

/** Draws the paths as one, with each of the strokes in turn. */
export function drawPaths(
  pen: Pen,
  paths: readonly (readonly Pixel[])[],
  ...strokes: Stroke[]
): void {
  pen.beginPath();
  for (const path of paths) {
    pen.moveTo(path[0]!.x + SPECK, path[0]!.y);
    for (const { x, y } of path.slice(path[1] ? 1 : 0)) pen.lineTo(x, y);
  }
  for (const { color, width, cap = 'round' } of strokes) {
    pen.strokeStyle = color;
    pen.lineWidth = width;
    pen.lineCap = cap;
    pen.stroke();
  }
}

export interface Lettering extends Pixel {
  size: number;
  color?: string;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
  /** A rim of paper keeps it legible over a line. */
  halo?: boolean;
}

/** Text whose letters are centred on the height `y`. */
export function drawText(
  pen: Pen,
  content: string,
  { x, y, size, color = INK, bold, align = 'left', halo }: Lettering,
): void {
  const text = content.replace(UNPRINTABLE, ' ');
  const baseline = y + size * 0.36;
  pen.font = `${bold ? 700 : 500} ${size}px "${FAMILY}", ${FALLBACKS}`;
  pen.textAlign = align;
  if (halo) {
    pen.strokeStyle = PAPER;
    pen.lineWidth = size / 3;
    pen.strokeText(text, x, baseline);
  }
  pen.fillStyle = color;
  pen.fillText(text, x, baseline);
}

/** The text, cut with an ellipsis where it would be wider than `width`. */
export function fitted(content: string, size: number, width: number): string {
  if (textWidth(content, size) <= width) return content;
  let kept = '';
  for (const letter of content) {
    if (textWidth(`${kept}${letter}…`, size) > width) break;
    kept += letter;
  }
  return `${kept.trimEnd()}…`;
}

/** A line's label on its colour. */
export function drawChip(pen: Pen, line: Line, label: string, box: Box): void {
  const { x, y, width, height } = box;
  const { fill, text } = lineColors(line);
  pen.fillStyle = fill;
  pen.beginPath();
  pen.roundRect(x, y, width, height, height / 3);
  pen.fill();
  drawText(pen, label, {
    x: x + width / 2,
    y: y + height / 2,
    size: height * 0.66,
    color: text,
    bold: true,
    align: 'center',
  });
}
