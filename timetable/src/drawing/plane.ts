import {
  METRES_PER_DEGREE,
  RADIANS,
  wrapDegrees,
  type Bounds,
  type Point,
} from '../geo/distance';

/** Pixels from the top left of a picture. */
export interface Pixel {
  x: number;
  y: number;
}

export const apart = (a: Pixel, b: Pixel): number =>
  Math.hypot(a.x - b.x, a.y - b.y);

export interface Size {
  width: number;
  height: number;
}

export type Box = Pixel & Size;

/** Whether the pixel lies in the box, at least `margin` from its edges. */
export const holds = (box: Box, { x, y }: Pixel, margin = 0): boolean =>
  x >= box.x + margin &&
  y >= box.y + margin &&
  x <= box.x + box.width - margin &&
  y <= box.y + box.height - margin;

/** What a north-up picture of the ground shows. */
export interface Viewport extends Size {
  center: Point;
  metresPerPixel: number;
}

/** A view whose pixels are metres east and south of `center`. */
export function metresFrom(center: Point): Viewport {
  return { center, metresPerPixel: 1, width: 0, height: 0 };
}

function pixelsPerDegree({ center, metresPerPixel }: Viewport): Pixel {
  const y = METRES_PER_DEGREE / metresPerPixel;
  return { x: y * Math.max(0.01, Math.cos(center.lat * RADIANS)), y };
}

/** A flat projection about the centre, which is true enough for one metro. */
export function projector(view: Viewport): (point: Point) => Pixel {
  const scale = pixelsPerDegree(view);
  return ({ lat, lon }) => ({
    x: view.width / 2 + wrapDegrees(lon - view.center.lon) * scale.x,
    y: view.height / 2 - (lat - view.center.lat) * scale.y,
  });
}

/** The place under a pixel. Its longitude is not wrapped. */
export function pointAt(view: Viewport, { x, y }: Pixel): Point {
  const scale = pixelsPerDegree(view);
  return {
    lat: view.center.lat - (y - view.height / 2) / scale.y,
    lon: view.center.lon + (x - view.width / 2) / scale.x,
  };
}

export function boundsOf(view: Viewport): Bounds {
  const northWest = pointAt(view, { x: 0, y: 0 });
  const southEast = pointAt(view, { x: view.width, y: view.height });
  return {
    north: northWest.lat,
    west: northWest.lon,
    south: southEast.lat,
    east: southEast.lon,
  };
}

/**
 * The closest view that holds at least one point and all the others.
 * @param padding Pixels kept clear on every side.
 */
export function viewportAround(
  points: readonly Point[],
  { width, height }: Size,
  padding: number,
  leastMetresPerPixel = 1,
): Viewport {
  const origin = metresFrom(points[0]!);
  const span = (view: Viewport): [Pixel, Pixel] => {
    const least = { x: Infinity, y: Infinity };
    const most = { x: -Infinity, y: -Infinity };
    for (const { x, y } of points.map(projector(view))) {
      [least.x, least.y] = [Math.min(least.x, x), Math.min(least.y, y)];
      [most.x, most.y] = [Math.max(most.x, x), Math.max(most.y, y)];
    }
    return [least, most];
  };
  const [a, b] = span(origin);
  const center = pointAt(origin, { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
  const [least, most] = span({ ...origin, center });
  const metresPerPixel = Math.max(
    leastMetresPerPixel,
    (most.x - least.x) / Math.max(1, width - 2 * padding),
    (most.y - least.y) / Math.max(1, height - 2 * padding),
  );
  return { center, metresPerPixel, width, height };
}
