import { minBy } from 'es-toolkit/array/minBy';

export interface Point {
  lat: number;
  lon: number;
}

/** Around the 180th meridian `west` or `east` may lie beyond ±180. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const WORLD: Bounds = { south: -90, west: -180, north: 90, east: 180 };

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

const WALK_M_PER_MINUTE = 80;

/** Keeps each coordinate in four bytes, to about 3 mm. */
const SPHERE_RADIUS = 2 ** 31 - 1;
export const SPHERE_UNITS_PER_METRE = SPHERE_RADIUS / EARTH_RADIUS_M;

/** The same angle, from -180 to 180. */
export function wrapDegrees(degrees: number): number {
  return Math.abs(degrees) <= 180
    ? degrees
    : degrees - 360 * Math.round(degrees / 360);
}

/** Haversine distance. */
export function metresBetween(a: Point, b: Point): number {
  const lat = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const lon = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const haversine =
    lat * lat +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * lon * lon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Degrees clockwise from north, from 0 up to 360. */
export function bearingBetween(from: Point, to: Point): number {
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const lon = (to.lon - from.lon) * RADIANS;
  const angle = Math.atan2(
    Math.sin(lon) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) -
      Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lon),
  );
  return (angle / RADIANS + 360) % 360;
}

/** Counted from whole metres, so that it agrees with the distance shown. */
export function walkMinutes(metres: number): number {
  return Math.ceil(Math.round(metres) / WALK_M_PER_MINUTE);
}

/**
 * A point in space. Straight-line distance between these sorts as haversine
 * does, so SQLite can rank stops without trigonometry, anywhere on Earth.
 */
export function spherePoint({ lat, lon }: Point): {
  x: number;
  y: number;
  z: number;
} {
  const ring = SPHERE_RADIUS * Math.cos(lat * RADIANS);
  return {
    x: Math.round(ring * Math.cos(lon * RADIANS)),
    y: Math.round(ring * Math.sin(lon * RADIANS)),
    z: Math.round(SPHERE_RADIUS * Math.sin(lat * RADIANS)),
  };
}

/** The item closest to `from`, or undefined if there are none. */
export function closestTo<T extends Point>(
  from: Point,
  items: readonly T[],
): T | undefined {
  return minBy(items, (item) => metresBetween(from, item));
}

export function metresAlong(path: readonly Point[]): number {
  let metres = 0;
  for (let at = 1; at < path.length; at++) {
    metres += metresBetween(path[at - 1]!, path[at]!);
  }
  return metres;
}
