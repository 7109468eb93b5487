import { apart, type Pixel } from '@offline-transit/timetable/drawing';
import { range } from 'es-toolkit';
import { between, headingOf, plus, turnOf } from './vectors';

/** Handles of this share of its span keep a curve near a circle's arc. */
const HANDLE = 0.38;

/** The points between `from` and `to`, each given with its outer neighbour. */
export function curveBetween(
  [before, from]: readonly Pixel[],
  [to, after]: readonly Pixel[],
  sharpestTurn: number,
): Pixel[] {
  const [start, end] = [headingOf(before!, from!), headingOf(to!, after!)];
  const span = headingOf(from!, to!);
  const turn = Math.abs(turnOf(start, span)) + Math.abs(turnOf(span, end));
  const steps = Math.ceil(turn / sharpestTurn);
  const handle = HANDLE * apart(from!, to!);
  const hull = [
    from!,
    plus(from!, start, handle),
    plus(to!, end, -handle),
    to!,
  ];
  return range(1, Math.max(1, steps)).map((step) => along(hull, step / steps));
}

/** A point of the Bézier curve that has these control points. */
function along(hull: Pixel[], share: number): Pixel {
  const inner = hull.slice(1).map((to, i) => between(hull[i]!, to, share));
  return inner.length > 1 ? along(inner, share) : inner[0]!;
}

const toward = (from: Pixel, to: Pixel, length: number, most: number): Pixel =>
  between(from, to, Math.min(most, length / apart(from, to) || 0));

/** With each sharper corner turned into a curve, from `radius` before it. */
export function rounded(
  path: readonly Pixel[],
  radius: number,
  sharpestTurn: number,
): Pixel[] {
  return path.flatMap((corner, index) => {
    const [before, after] = [path[index - 1], path[index + 1]];
    if (!before || !after || radius === 0) return corner;
    const from = toward(corner, before, radius, 0.45);
    const to = toward(corner, after, radius, 0.45);
    const curve = curveBetween([before, from], [to, after], sharpestTurn);
    return curve.length > 0 ? [from, ...curve, to] : corner;
  });
}

export const lengthOf = (path: readonly Pixel[]): number =>
  path.reduce((sum, to, index) => sum + apart(path[index - 1] ?? to, to), 0);

/** Without its first `length`, which is less than the whole. */
export function shortened(path: readonly Pixel[], length: number): Pixel[] {
  let [index, left] = [1, length];
  while (index < path.length - 1) {
    const step = apart(path[index - 1]!, path[index]!);
    if (step > left) break;
    left -= step;
    index++;
  }
  const start = toward(path[index - 1]!, path[index]!, left, 1);
  return [start, ...path.slice(index)];
}
