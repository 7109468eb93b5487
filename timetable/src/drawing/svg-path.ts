import type { Box, Pixel } from './plane';

/** The width of the thinnest line, which hides any smaller step. */
const SMALLEST_STEP = 2.5;

/** Long fractions would take most of a large map's time to write out. */
const rounded = (value: number): number => Math.round(value * 4) / 4;

/** A bit for each side of the box that the pixel lies beyond. */
function sidesBeyond({ x, y }: Pixel, box: Box): number {
  return (
    (x < box.x ? 1 : x > box.x + box.width ? 2 : 0) |
    (y < box.y ? 4 : y > box.y + box.height ? 8 : 0)
  );
}

/** Moves each projected point over to its lane, which is `width` wide. */
export function inLane<T>(
  project: (point: T) => Pixel,
  width: number,
  shifts: readonly Pixel[] = [],
): (point: T, index: number) => Pixel {
  if (shifts.length === 0) return project;
  return (point, index) => {
    const { x, y } = project(point);
    const shift = shifts[index]!;
    return { x: x + shift.x * width, y: y + shift.y * width };
  };
}

/** An SVG path through the points, less steps too small or outside `shown`. */
export function svgPath<T>(
  points: readonly T[],
  project: (point: T, index: number) => Pixel,
  shown?: Box,
): string {
  const pixels = points.map(project);
  const steps: number[] = [];
  let last: Pixel | undefined;
  pixels.forEach((pixel, index) => {
    const next = pixels[index + 1];
    if (last && next) {
      const step = Math.abs(pixel.x - last.x) + Math.abs(pixel.y - last.y);
      if (step < SMALLEST_STEP) return;
      // With all three beyond one side, the short cut is out of sight too.
      const unseen =
        shown &&
        sidesBeyond(last, shown) &
          sidesBeyond(pixel, shown) &
          sidesBeyond(next, shown);
      if (unseen) return;
    }
    steps.push(rounded(pixel.x), rounded(pixel.y));
    last = pixel;
  });
  return `M${steps.join(' ')}`;
}
