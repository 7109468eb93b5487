import {
  projector,
  type Pixel,
  type Viewport,
} from '@offline-transit/timetable/drawing';
import type { StreetTile } from '@offline-transit/timetable/streets';

/** Where a tile's origin lies in a view, and the pixels in one of its units. */
export interface Placement extends Pixel {
  scale: Pixel;
}

export function placementOf(
  { origin, degreesPerUnit }: StreetTile,
  view: Viewport,
): Placement {
  const project = projector(view);
  const at = project(origin);
  const next = project({
    lat: origin.lat - degreesPerUnit.lat,
    lon: origin.lon + degreesPerUnit.lon,
  });
  return { ...at, scale: { x: next.x - at.x, y: next.y - at.y } };
}

/** @param points x, y, x, y… in a tile's units. */
export function pixelsOf(
  points: readonly number[],
  { x, y, scale }: Placement,
): Pixel[] {
  const pixels: Pixel[] = [];
  for (let at = 0; at < points.length; at += 2) {
    pixels.push({
      x: x + points[at]! * scale.x,
      y: y + points[at + 1]! * scale.y,
    });
  }
  return pixels;
}
