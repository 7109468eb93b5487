import { footNetworkOf } from './format';
import { TILE_UNITS } from './grid';
import { perTile, type StoredTile } from './street-file';

/**
 * A tile's ways as a pedestrian uses them. A vertex is a point's place in
 * `points`, so an even number. Ways meet wherever they share a point: the
 * compiler moves apart the points of ways that only cross.
 */
export interface FootGraph {
  points: number[];
  /** The way that a vertex lies on, counted from 1. */
  wayOf: Int32Array;
  /** The first vertex at the same point, which stands for all of them. */
  nodeOf: Int32Array;
  /** The next vertex at the same point, or 0 after the last. */
  nextAtNode: Int32Array;
  /** By `pointKey`. */
  nodeAt: Map<number, number>;
}

const ROW = TILE_UNITS + 1;

export const pointKey = (x: number, y: number): number => y * ROW + x;

export const footGraphOf = perTile((tile: StoredTile): FootGraph => {
  const { styles, starts, points } = tile.ways();
  const wayOf = new Int32Array(points.length);
  const nodeOf = new Int32Array(points.length);
  const nextAtNode = new Int32Array(points.length);
  const nodeAt = new Map<number, number>();
  for (let way = 0; way < styles.length; way++) {
    if (!footNetworkOf(styles[way]!)) continue;
    const end = starts[way + 1]!;
    for (let vertex = starts[way]!; vertex < end; vertex += 2) {
      const key = pointKey(points[vertex]!, points[vertex + 1]!);
      const node = nodeAt.get(key);
      wayOf[vertex] = way + 1;
      nodeOf[vertex] = node ?? vertex;
      if (node === undefined) {
        nodeAt.set(key, vertex);
      } else {
        nextAtNode[vertex] = nextAtNode[node]!;
        nextAtNode[node] = vertex;
      }
    }
  }
  return { points, wayOf, nodeOf, nextAtNode, nodeAt };
});
