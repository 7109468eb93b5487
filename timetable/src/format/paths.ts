import type { Point } from '../geo/distance';
import { Column, pack } from './packed';
import type { ShapeRow } from './rows';

/** About a metre. */
const UNITS_PER_DEGREE = 1e5;
const TURN = 360 * UNITS_PER_DEGREE;

/**
 * Each point is stored as its step from the one before, and the first as its
 * step from the south-west corner. A step east over the 180th meridian runs on
 * past it, since nearly a whole turn back would not pack.
 */
export function packPath(points: readonly Point[]): Omit<ShapeRow, 'id'> {
  const lats = packAxis(points.map((point) => point.lat));
  const lons = packAxis(points.map((point) => point.lon));
  return {
    south: lats.least,
    north: lats.most,
    west: lons.least,
    east: lons.most,
    lats: lats.steps,
    lons: lons.steps,
  };
}

function packAxis(degrees: number[]): {
  least: number;
  most: number;
  steps: string;
} {
  const units = degrees.map((value) => Math.round(value * UNITS_PER_DEGREE));
  const least = units.reduce((a, b) => Math.min(a, b));
  const most = units.reduce((a, b) => Math.max(a, b));
  return {
    least: least / UNITS_PER_DEGREE,
    most: most / UNITS_PER_DEGREE,
    steps: pack(
      units
        .map((value, i) => value - (units[i - 1] ?? least))
        .map((step) => (step < -TURN / 2 ? step + TURN : step)),
    ),
  };
}

export function unpackPath(
  shape: Pick<ShapeRow, 'south' | 'west' | 'lats' | 'lons'>,
): Point[] {
  const lats = new Column(shape.lats);
  const lons = new Column(shape.lons);
  let lat = Math.round(shape.south * UNITS_PER_DEGREE);
  let lon = Math.round(shape.west * UNITS_PER_DEGREE);
  const points: Point[] = [];
  for (let i = 0; i < lats.length; i++) {
    lat += lats.get(i);
    lon += lons.get(i);
    if (lon > TURN / 2) lon -= TURN;
    points.push({ lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE });
  }
  return points;
}
