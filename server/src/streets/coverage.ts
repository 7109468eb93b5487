// How much of an extract the street map covers.
import type { Pixel } from '@offline-transit/timetable/drawing';
import {
  METRES_PER_DEGREE,
  RADIANS,
  wrapDegrees,
  type Bounds,
  type Point,
} from '@offline-transit/timetable/geo';
import {
  UNIT_M,
  extentAround,
  gridOver,
  tileId,
  tilesOver,
  unitsOf,
  type Extent,
} from '@offline-transit/timetable/streets';
import { clamp } from 'es-toolkit';
import RBush from 'rbush';

/** Around the stops, the map takes in their span again, within these. */
const LEAST_MARGIN_M = 5000;
const MOST_MARGIN_M = 50_000;

/** Past the last street of a small extract, so that its sea has room. */
const SHORE_MARGIN_M = 3000;

const SMALL_WAY_REACH_M = 1500;

/** How far from a stop each of the finer levels has tiles. */
const LEVEL_REACH_M = [5000, 15_000, 30_000];

const MAX_LATITUDE = 85;

/** The same longitude, within half a turn of the bounds' middle. */
function lonBy({ west, east }: Bounds, lon: number): number {
  const middle = (west + east) / 2;
  return middle + wrapDegrees(lon - middle);
}

export function isWithin(bounds: Bounds, { lat, lon }: Point): boolean {
  if (!(lat >= bounds.south && lat <= bounds.north)) return false;
  const near = lonBy(bounds, lon);
  return near >= bounds.west && near <= bounds.east;
}

export function boundsAround(points: Iterable<Point>): Bounds | undefined {
  let bounds: Bounds | undefined;
  for (const { lat, lon } of points) {
    bounds ??= { south: lat, north: lat, west: lon, east: lon };
    const near = lonBy(bounds, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, near);
    bounds.east = Math.max(bounds.east, near);
  }
  return bounds;
}

/** By its own span, but by no less and no more than these. */
function widened(bounds: Bounds, leastM: number, mostM = leastM): Bounds {
  const { south, west, north, east } = bounds;
  const narrowing = Math.cos(((south + north) / 2) * RADIANS);
  const span = Math.max(north - south, (east - west) * narrowing);
  const lat =
    clamp(span * METRES_PER_DEGREE, leastM, mostM) / METRES_PER_DEGREE;
  const lon = Math.min(lat / narrowing, (360 - (east - west)) / 2);
  return {
    south: Math.max(south - lat, -MAX_LATITUDE),
    north: Math.min(north + lat, MAX_LATITUDE),
    west: west - lon,
    east: east + lon,
  };
}

/** What to read of an extract, for at least one stop. */
export const networkBounds = (stops: readonly Point[]): Bounds =>
  widened(boundsAround(stops)!, LEAST_MARGIN_M, MOST_MARGIN_M);

/** The part of `network` in which the extract has streets, if any. */
export function mapBounds(
  network: Bounds,
  streetPoints: Iterable<Point>,
): Bounds | undefined {
  const found = boundsAround(streetPoints);
  if (!found) return undefined;
  const { south, west, north, east } = widened(found, SHORE_MARGIN_M);
  const turn = lonBy(network, found.west) - found.west;
  return {
    south: Math.max(south, network.south),
    north: Math.min(north, network.north),
    west: Math.max(west + turn, network.west),
    east: Math.min(east + turn, network.east),
  };
}

/**
 * A quick test for the nodes of a whole region. It passes all that lies within
 * reach of a stop, and a kilometre or two more.
 */
export function roughlyNear(
  stops: readonly Point[],
  network: Bounds,
): (point: Point) => boolean {
  const grid = gridOver(network);
  const cellsAround = (point: Point, metres: number): number[] =>
    tilesOver(grid, 1, extentAround(unitsOf(grid, point), metres / UNIT_M)).map(
      (place) => tileId(grid, place),
    );
  const cells = new Set(
    stops.flatMap((stop) => cellsAround(stop, 1.2 * SMALL_WAY_REACH_M)),
  );
  return (point) => cells.has(cellsAround(point, 0)[0]!);
}

/** Says what lies near the stops. All is in units of level 0. */
export class StopReach {
  private readonly stops = new RBush<Extent>();

  constructor(stops: readonly Pixel[]) {
    this.stops.load(stops.map((stop) => extentAround(stop, 0)));
  }

  keepsSmallWaysAt(point: Pixel): boolean {
    const reach = SMALL_WAY_REACH_M / UNIT_M;
    return (
      this.stops.collides(extentAround(point, reach * Math.SQRT1_2)) ||
      this.stops
        .search(extentAround(point, reach))
        .some(
          ({ minX, minY }) =>
            Math.hypot(minX - point.x, minY - point.y) <= reach,
        )
    );
  }

  keepsTilesIn(level: number, { minX, minY, maxX, maxY }: Extent): boolean {
    const reach = (LEVEL_REACH_M[level] ?? Infinity) / UNIT_M;
    return this.stops.collides({
      minX: minX - reach,
      minY: minY - reach,
      maxX: maxX + reach,
      maxY: maxY + reach,
    });
  }
}
