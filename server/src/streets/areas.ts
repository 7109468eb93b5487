import type { Pixel } from '@offline-transit/timetable/drawing';
import { extentOf } from '@offline-transit/timetable/streets';
import { joinAcrossGaps } from './gaps';
import type { Nodes } from './nodes';
import type { Outline } from './extract';
import { covers, wound, type Area, type Ring } from './rings';
import { isClosed, type Run } from './runs';

/** Bridges, piers and tunnels put far fewer streets than this in the water. */
const FLOODED_SHARE = 0.25;
const FLOODED_POINTS = 3;

/** A lake or a park, with its holes. Where its edge has gaps, they are closed. */
export function areaOf({ kind, outer, inner }: Outline, nodes: Nodes): Area {
  const ringsOf = (runs: Run[]): { rings: Ring[]; mended: boolean } => {
    const { chains, mended } = joinAcrossGaps(runs, nodes, {
      reversible: true,
    });
    const rings = chains.filter(isClosed).map((chain) => chain.map(nodes.at));
    return { rings, mended };
  };
  const { rings, mended } = ringsOf(outer);
  // The extract may hold a hole and lack the ring around it. A hole may also
  // touch that ring, so one point does not tell.
  const holes = ringsOf(inner).rings.filter((hole) =>
    hole.some((point) => covers(rings, point)),
  );
  return {
    kind,
    rings: [
      ...rings.map((ring) => wound(ring, true)),
      ...holes.map((hole) => wound(hole, false)),
    ],
    guessed: mended,
  };
}

/**
 * Whether guessed water would cover a town. No water is better than that.
 * @param streetPoints A sample of the whole map's.
 */
export function floods(area: Area, streetPoints: readonly Pixel[]): boolean {
  if (area.kind !== 'water' || !area.guessed) return false;
  const { minX, minY, maxX, maxY } = extentOf(area.rings.flat());
  const near = streetPoints.filter(
    ({ x, y }) => x >= minX && x <= maxX && y >= minY && y <= maxY,
  );
  const wet = near.filter((point) => covers(area.rings, point)).length;
  return wet >= FLOODED_POINTS && wet > FLOODED_SHARE * near.length;
}
