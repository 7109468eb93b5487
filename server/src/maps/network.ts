import { visibleOn } from '@offline-transit/timetable/drawing';
import { RADIANS } from '@offline-transit/timetable/geo';
import { groupBy } from 'es-toolkit';
import { drawCaption } from './captions';
import type { Judged } from './name-judge';
import { PITCH, type Layout, type Mark } from './network-layout';
import { INK, PAPER, SECONDARY_INK, drawPaths, type Pen } from './paint';
import type { Style } from './styles';

/** In weights of a line. */
const RING = 0.4;

export function drawNetwork(
  pen: Pen,
  { lanes, marks }: Layout,
  { size, weight }: Style,
): void {
  pen.lineJoin = 'round';
  const byColor = groupBy(lanes, ({ color }) => color);
  for (const [color, own] of Object.entries(byColor)) {
    drawPaths(
      pen,
      own.map(({ path }) => path),
      // A rim of paper shows which of two lines passes over the other.
      { color: PAPER, width: (2 * PITCH - 1) * weight, cap: 'butt' },
      { color: visibleOn(PAPER, color), width: weight },
    );
  }
  for (const mark of marks.toReversed()) drawMarker(pen, mark, weight);
  for (const { name } of marks) if (name) drawName(pen, name, size);
}

function drawMarker(
  pen: Pen,
  { marker: { spots, radius }, lines }: Mark,
  weight: number,
): void {
  const [line, other] = lines;
  const ring = other || !line ? INK : visibleOn(PAPER, line.color);
  drawPaths(
    pen,
    [spots],
    { color: ring, width: 2 * radius },
    { color: PAPER, width: 2 * (radius - RING * weight) },
  );
}

function drawName(pen: Pen, name: Judged, size: number): void {
  const { caption, box, align, slant, leader, overLine } = name;
  if (leader) {
    drawPaths(pen, [leader], { color: SECONDARY_INK, width: size / 12 });
  }
  pen.save();
  if (slant) {
    const { degrees, pivot } = slant;
    pen.translate(pivot.x, pivot.y);
    pen.rotate(degrees * RADIANS);
    pen.translate(-pivot.x, -pivot.y);
  }
  drawCaption(pen, caption, { box, align, size, halo: overLine });
  pen.restore();
}
