import type { Pixel } from '../drawing/plane';
import { footNetworkOf, isTunnel } from './format';
import { TILE_UNITS, UNIT_M, extentAround, tilesOver } from './grid';
import type { StoredTile, Streets } from './street-file';
import { crossesWater } from './water-crossing';

/** An end that is further from every way is off the map. */
export const MAX_SNAP_M = 300;

/** Most ends lie by a way, so the nearer reach is tried first. */
const REACHES = [30, MAX_SNAP_M].map((metres) => metres / UNIT_M);

/** This near, an end is on the way, even on a bridge. */
const ON_THE_WAY = 10 / UNIT_M;

/** An end is seldom underground, so a tunnel counts as this much further. */
const TUNNEL_DEPTH = 30 / UNIT_M;

/** Where one end of a walk joins the ways. All is in units of level 0. */
export interface Snap extends Pixel {
  tile: StoredTile;
  /** It lies between this vertex of the tile and the next. */
  vertex: number;
  footNetwork: number;
  /** From the end itself. */
  distance: number;
  /** `distance`, and a tunnel's depth. */
  remoteness: number;
}

/** The nearest point of each segment that comes within reach. */
function snapsIn(tile: StoredTile, end: Pixel, reach: number): Snap[] {
  const { styles, starts, points } = tile.ways();
  const x = end.x - tile.column * TILE_UNITS;
  const y = end.y - tile.row * TILE_UNITS;
  // Whole numbers compare faster without a JIT.
  const [west, east] = [Math.floor(x - reach), Math.ceil(x + reach)];
  const [north, south] = [Math.floor(y - reach), Math.ceil(y + reach)];
  const snaps: Snap[] = [];
  for (let way = 0; way < styles.length; way++) {
    const last = starts[way + 1]! - 2;
    for (let vertex = starts[way]!; vertex < last; vertex += 2) {
      const ax = points[vertex]!;
      const bx = points[vertex + 2]!;
      if (ax < west ? bx < west : ax > east && bx > east) continue;
      const ay = points[vertex + 1]!;
      const by = points[vertex + 3]!;
      if (ay < north ? by < north : ay > south && by > south) continue;
      const footNetwork = footNetworkOf(styles[way]!);
      if (!footNetwork) break;
      const along =
        ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) /
        ((bx - ax) ** 2 + (by - ay) ** 2);
      const share = Math.max(0, Math.min(1, along));
      const dx = ax + share * (bx - ax) - x;
      const dy = ay + share * (by - ay) - y;
      const distance = Math.hypot(dx, dy);
      const remoteness = distance + (isTunnel(styles[way]!) ? TUNNEL_DEPTH : 0);
      if (remoteness > reach) continue;
      const at = { x: end.x + dx, y: end.y + dy };
      snaps.push({ tile, vertex, footNetwork, distance, remoteness, ...at });
    }
  }
  return snaps;
}

/** The nearest point along a walkable way on this side of any water. */
export async function snap(
  streets: Streets,
  end: Pixel,
): Promise<Snap | undefined> {
  for (const reach of REACHES) {
    const tiles = await streets.tilesAt(
      tilesOver(streets.grid, 0, extentAround(end, reach)),
    );
    const nearest = tiles
      .flatMap((tile) => snapsIn(tile, end, reach))
      .sort((a, b) => a.remoteness - b.remoteness)
      .find((at) => at.distance < ON_THE_WAY || !crossesWater(tiles, end, at));
    if (nearest) return nearest;
  }
  return undefined;
}
