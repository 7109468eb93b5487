import type { Bounds, Point } from '../geo/distance';
import {
  AREA_KINDS,
  isTunnel,
  kindOf,
  type AreaKind,
  type WayKind,
} from './format';
import {
  LEVEL_COUNT,
  TILE_UNITS,
  UNIT_M,
  pointOf,
  tilesOver,
  unitsAt,
  unitsOf,
  type Grid,
} from './grid';
import { mapLines } from './lines';
import { perTile, type StoredTile, type Streets } from './street-file';

/** A level serves until its tiles are this small, so a phone shows about 20. */
const LEAST_TILE_PIXELS = 230;

/** One square of the map, ready to draw. */
export interface StreetTile {
  key: string;
  /** Of x = 0, y = 0. */
  origin: Point;
  /** x runs east and y south, linear in degrees. */
  degreesPerUnit: Point;
  /**
   * In drawing order. Rings are x, y, x, y…, outer ones clockwise and holes
   * against. They reach a little past the tile, so that no seam shows.
   */
  areas: { kind: AreaKind; rings: number[][] }[];
  ways: { kind: WayKind; name?: string; points: number[]; tunnel?: boolean }[];
  /** Rank 0 is a city, 1 a town, 2 a suburb or village, 3 a neighbourhood. */
  districts: { name: string; rank: number; x: number; y: number }[];
}

const drawnTile = perTile((tile: StoredTile, grid: Grid): StreetTile => {
  const scale = unitsAt(tile.level);
  const side = TILE_UNITS * scale;
  const names = tile.names();
  const areas: StreetTile['areas'] = [];
  mapLines(tile.areas(), (style, begins, ring) => {
    if (begins) areas.push({ kind: AREA_KINDS[style]!, rings: [] });
    areas[areas.length - 1]!.rings.push(ring);
  });
  return {
    key: String(tile.id),
    origin: pointOf(grid, { x: tile.column * side, y: tile.row * side }),
    degreesPerUnit: {
      lat: grid.degreesPerUnit.lat * scale,
      lon: grid.degreesPerUnit.lon * scale,
    },
    areas,
    ways: mapLines(tile.ways(), (style, name, points) => {
      const kind = kindOf(style);
      if (kind === 'sidewalk') return [];
      const tunnel = isTunnel(style);
      return { kind, name: name ? names[name - 1] : undefined, points, tunnel };
    }).flat(),
    districts: mapLines(tile.districts(), (rank, name, [x, y]) => ({
      name: names[name - 1]!,
      rank,
      x: x!,
      y: y!,
    })),
  };
});

function levelFor(metresPerPixel: number): number {
  const pixels = (level: number): number =>
    (TILE_UNITS * UNIT_M * unitsAt(level)) / metresPerPixel;
  let level = 0;
  while (level < LEVEL_COUNT - 1 && pixels(level) < LEAST_TILE_PIXELS) level++;
  return level;
}

/**
 * What a view shows, in the detail that suits its scale. A tile is the same
 * object for as long as it is cached.
 */
export async function streetTiles(
  streets: Streets,
  { south, west, north, east }: Bounds,
  metresPerPixel: number,
): Promise<StreetTile[]> {
  const { grid } = streets;
  const { x, y } = unitsOf(grid, { lat: north, lon: west });
  const places = tilesOver(grid, levelFor(metresPerPixel), {
    minX: x,
    minY: y,
    maxX: x + (east - west) / grid.degreesPerUnit.lon,
    maxY: y + (north - south) / grid.degreesPerUnit.lat,
  });
  return (await streets.tilesAt(places)).map((tile) => drawnTile(tile, grid));
}
