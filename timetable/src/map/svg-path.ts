import type { Point } from '../geo/distance';
import type { Box } from './labels';
import type { Pixel } from './plane';

const SMALLEST_STEP = 1.5;

/** As `toFixed(1)`, which would take most of a large map's drawing time. */
function tenthsText(value: number): string {
  const tenths = Math.round(Math.abs(value) * 10);
  return `${value < 0 ? '-' : ''}${Math.floor(tenths / 10)}.${tenths % 10}`;
}

/** A bit for each side of the box that the pixel lies beyond. */
function sidesBeyond({ x, y }: Pixel, box: Box): number {
  return (
    (x < box.x ? 1 : x > box.x + box.width ? 2 : 0) |
    (y < box.y ? 4 : y > box.y + box.height ? 8 : 0)
  );
}

/** An SVG path through the points, less steps too small or outside `shown`. */
export function svgPath(
  points: readonly Point[],
  project: (point: Point) => Pixel,
  shown?: Box,
): string {
  const pixels = points.map(project);
  const steps: string[] = [];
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
    steps.push(`${tenthsText(pixel.x)} ${tenthsText(pixel.y)}`);
    last = pixel;
  });
  return `M${steps.join('L')}`;
}
