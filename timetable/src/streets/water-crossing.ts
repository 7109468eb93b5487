import type { Pixel } from '../drawing/plane';
import { AREA_KINDS, kindOf } from './format';
import { TILE_UNITS } from './grid';
import { mapLines } from './lines';
import { perTile, type StoredTile } from './street-file';

/** Passing one shore is no crossing: a fix or a ferry's stop may lie off the bank. */
const SHORES_OF_A_CROSSING = 2;

/** A tile's shores, and its rivers, which stand for both of theirs. */
const waterLinesOf = perTile((tile: StoredTile) =>
  [
    ...mapLines(tile.ways(), (style, _, points) =>
      kindOf(style) === 'river' ? { points, shores: SHORES_OF_A_CROSSING } : [],
    ),
    ...mapLines(tile.areas(), (style, _, ring) =>
      AREA_KINDS[style] === 'water'
        ? { points: [...ring, ring[0]!, ring[1]!], shores: 1 }
        : [],
    ),
  ].flat(),
);

/** How often the line from `a` to `b` cuts a tile's line, inside that tile. */
function cuts(points: number[], a: Pixel, b: Pixel): number {
  const [east, south] = [b.x - a.x, b.y - a.y];
  let count = 0;
  let before = 0;
  for (let at = 0; at < points.length; at += 2) {
    const side = east * (points[at + 1]! - a.y) - south * (points[at]! - a.x);
    if (at > 0 && before > 0 !== side > 0) {
      const back = side / (side - before);
      const x = points[at]! + back * (points[at - 2]! - points[at]!);
      const y = points[at + 1]! + back * (points[at - 1]! - points[at + 1]!);
      const between = (x - a.x) * (x - b.x) + (y - a.y) * (y - b.y) < 0;
      if (between && Math.min(x, y) >= 0 && Math.max(x, y) < TILE_UNITS)
        count++;
    }
    before = side;
  }
  return count;
}

/** Whether a straight line goes over a river, or to the far side of any water. */
export function crossesWater(
  tiles: readonly StoredTile[],
  from: Pixel,
  to: Pixel,
): boolean {
  let passed = 0;
  for (const tile of tiles) {
    const inTile = ({ x, y }: Pixel): Pixel => ({
      x: x - tile.column * TILE_UNITS,
      y: y - tile.row * TILE_UNITS,
    });
    for (const { points, shores } of waterLinesOf(tile)) {
      passed += shores * cuts(points, inTile(from), inTile(to));
    }
  }
  return passed >= SHORES_OF_A_CROSSING;
}
