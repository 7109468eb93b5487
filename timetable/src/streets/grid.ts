import type { Pixel, Size } from '../drawing/plane';
import {
  METRES_PER_DEGREE,
  RADIANS,
  wrapDegrees,
  type Bounds,
  type Point,
} from '../geo/distance';

/** A unit of level 0, the finest. */
export const UNIT_M = 2 / 3;

/** A tile's side, in the units of its own level. */
export const TILE_UNITS = 768;

export const LEVEL_COUNT = 5;

/** How many units of level 0 make one of this level. */
export const unitsAt = (level: number): number => 4 ** level;

/** Counts units of level 0 east and south, linear in degrees. */
export interface Grid {
  origin: Point;
  degreesPerUnit: Point;
  width: number;
  height: number;
}

export interface TilePlace {
  level: number;
  column: number;
  row: number;
}

/** In units of level 0, as rbush has it. */
export interface Extent {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Its units are square at the middle latitude. */
export function gridOver({ south, west, north, east }: Bounds): Grid {
  const lat = UNIT_M / METRES_PER_DEGREE;
  const lon = lat / Math.cos(((south + north) / 2) * RADIANS);
  return {
    origin: { lat: north, lon: west },
    degreesPerUnit: { lat, lon },
    width: Math.ceil((east - west) / lon),
    height: Math.ceil((north - south) / lat),
  };
}

export function unitsOf(grid: Grid, { lat, lon }: Point): Pixel {
  const { origin, degreesPerUnit, width } = grid;
  const half = (width / 2) * degreesPerUnit.lon;
  return {
    x: (wrapDegrees(lon - origin.lon - half) + half) / degreesPerUnit.lon,
    y: (origin.lat - lat) / degreesPerUnit.lat,
  };
}

/** Its longitude is not wrapped. */
export function pointOf(grid: Grid, { x, y }: Pixel): Point {
  return {
    lat: grid.origin.lat - y * grid.degreesPerUnit.lat,
    lon: grid.origin.lon + x * grid.degreesPerUnit.lon,
  };
}

export const isOnGrid = ({ width, height }: Size, { x, y }: Pixel): boolean =>
  x > 0 && y > 0 && x < width && y < height;

export const extentAround = ({ x, y }: Pixel, reach: number): Extent => ({
  minX: x - reach,
  minY: y - reach,
  maxX: x + reach,
  maxY: y + reach,
});

export function extentOf(points: Iterable<Pixel>, margin = 0): Extent {
  const extent = extentAround({ x: 0, y: 0 }, -Infinity);
  for (const { x, y } of points) {
    extent.minX = Math.min(extent.minX, x - margin);
    extent.minY = Math.min(extent.minY, y - margin);
    extent.maxX = Math.max(extent.maxX, x + margin);
    extent.maxY = Math.max(extent.maxY, y + margin);
  }
  return extent;
}

export function tileId(grid: Grid, { level, column, row }: TilePlace): number {
  const columns = Math.floor(grid.width / TILE_UNITS) + 1;
  return (row * columns + column) * LEVEL_COUNT + level;
}

/** The grid's tiles that touch an extent, row by row. */
export function tilesOver(
  grid: Grid,
  level: number,
  { minX, minY, maxX, maxY }: Extent,
): TilePlace[] {
  const side = TILE_UNITS * unitsAt(level);
  const first = (units: number): number =>
    Math.max(0, Math.ceil(units / side) - 1);
  const lastColumn = Math.min(maxX, grid.width) / side;
  const lastRow = Math.min(maxY, grid.height) / side;
  const places: TilePlace[] = [];
  for (let row = first(minY); row <= lastRow; row++) {
    for (let column = first(minX); column <= lastColumn; column++) {
      places.push({ level, column, row });
    }
  }
  return places;
}
