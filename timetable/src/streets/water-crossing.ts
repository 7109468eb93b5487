import type { Pixel } from '../drawing/plane';
import { AREA_KINDS, isTunnel, kindOf } from './format';
import { TILE_UNITS } from './grid';
import type { Lines } from './lines';
import type { StoredTile } from './street-file';

/** How often the line from `a` to `b` cuts some of a tile's lines, inside it. */
function cuts(
  { styles, starts, points }: Lines,
  counts: (style: number) => boolean,
  closed: boolean,
  [a, b]: Pixel[],
): number {
  const [east, south] = [b!.x - a!.x, b!.y - a!.y];
  const sideOf = (at: number): number =>
    east * (points[at + 1]! - a!.y) - south * (points[at]! - a!.x);
  let count = 0;
  styles.forEach((style, line) => {
    if (!counts(style)) return;
    const [start, end] = [starts[line]!, starts[line + 1]!];
    let from = closed ? end - 2 : start;
    for (let to = start; to < end; from = to, to += 2) {
      const [before, after] = [sideOf(from), sideOf(to)];
      if (before > 0 === after > 0) continue;
      const share = before / (before - after);
      const x = points[from]! + share * (points[to]! - points[from]!);
      const y =
        points[from + 1]! + share * (points[to + 1]! - points[from + 1]!);
      const between = (x - a!.x) * (x - b!.x) + (y - a!.y) * (y - b!.y) < 0;
      const inTile = Math.min(x, y) >= 0 && Math.max(x, y) < TILE_UNITS;
      if (between && inTile) count++;
    }
  });
  return count;
}

const isRiver = (style: number): boolean =>
  kindOf(style) === 'river' && !isTunnel(style);

const isWater = (style: number): boolean => AREA_KINDS[style] === 'water';

/**
 * Whether a straight line crosses a river, or two shores. One shore is no
 * crossing, since a fix or a ferry's stop may lie just off the bank.
 */
export function crossesWater(
  tiles: readonly StoredTile[],
  from: Pixel,
  to: Pixel,
): boolean {
  let shores = 0;
  for (const tile of tiles) {
    const ends = [from, to].map(({ x, y }) => ({
      x: x - tile.column * TILE_UNITS,
      y: y - tile.row * TILE_UNITS,
    }));
    if (cuts(tile.ways(), isRiver, false, ends) > 0) return true;
    shores += cuts(tile.areas(), isWater, true, ends);
  }
  return shores > 1;
}
