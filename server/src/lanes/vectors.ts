import type { Pixel } from '@offline-transit/timetable/drawing';
import { meanBy } from 'es-toolkit';

export const plus = (a: Pixel, b: Pixel, times = 1): Pixel => ({
  x: a.x + b.x * times,
  y: a.y + b.y * times,
});

export const dot = (a: Pixel, b: Pixel): number => a.x * b.x + a.y * b.y;

/** `a` at a share of 0, and `b` at 1. */
export const between = (a: Pixel, b: Pixel, share: number): Pixel => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

/** Of length 1, or 0 where the two are one place. */
export function headingOf(from: Pixel, to: Pixel): Pixel {
  const [x, y] = [to.x - from.x, to.y - from.y];
  const length = Math.sqrt(x * x + y * y) || 1;
  return { x: x / length, y: y / length };
}

/** Radians from one heading to the next, clockwise in a picture. */
export const turnOf = (a: Pixel, b: Pixel): number =>
  Math.atan2(a.x * b.y - a.y * b.x, dot(a, b));

export const middleOf = (spots: readonly Pixel[]): Pixel => ({
  x: meanBy(spots, ({ x }) => x),
  y: meanBy(spots, ({ y }) => y),
});
