import FlatQueue from 'flatqueue';
import { apart, type Pixel } from '../drawing/plane';
import { footGraphOf, pointKey, type FootGraph } from './foot-graph';
import { TILE_UNITS, extentAround, extentOf, tilesOver } from './grid';
import type { Snap } from './snap';
import type { StoredTile, Streets } from './street-file';

/** A tile, with the best way found so far to each of its nodes. */
interface Sheet {
  graph: FootGraph;
  left: number;
  top: number;
  best: (Step | undefined)[];
}

/** A node, and how it was reached. */
interface Step extends Pixel {
  sheet: Sheet;
  node: number;
  cost: number;
  before: Step | undefined;
}

export interface FoundPath {
  end: Snap;
  /** From the start's snap to the end's. */
  points: Pixel[];
}

/**
 * The shortest path to any of `ends`, their distances from the ways included,
 * by A*. It reads tiles as it comes to them.
 * @param limit No path is longer, in units.
 */
export async function shortestPath(
  streets: Streets,
  start: Snap,
  ends: readonly Snap[],
  limit: number,
): Promise<FoundPath | undefined> {
  const sheets = new Map<number, Sheet>();
  const sheetOf = (tile: StoredTile): Sheet => {
    if (!sheets.has(tile.id)) {
      const graph = footGraphOf(tile);
      const [left, top] = [tile.column * TILE_UNITS, tile.row * TILE_UNITS];
      const best = new Array<Step | undefined>(graph.points.length);
      sheets.set(tile.id, { graph, left, top, best });
    }
    return sheets.get(tile.id)!;
  };

  // What is left of a walk is at least the way to the box around its ends.
  const { minX, minY, maxX, maxY } = extentOf(ends);
  const queue = new FlatQueue<Step>();
  const { sqrt } = Math;
  const reach = (sheet: Sheet, vertex: number, before?: Step): void => {
    const { points, nodeOf } = sheet.graph;
    const node = nodeOf[vertex]!;
    const x = sheet.left + points[node]!;
    const y = sheet.top + points[node + 1]!;
    let dx = x - (before ?? start).x;
    let dy = y - (before ?? start).y;
    const cost = (before?.cost ?? 0) + sqrt(dx * dx + dy * dy);
    const known = sheet.best[node];
    if (known && known.cost <= cost) return;
    dx = x < minX ? minX - x : x > maxX ? x - maxX : 0;
    dy = y < minY ? minY - y : y > maxY ? y - maxY : 0;
    const step = { x, y, sheet, node, cost, before };
    sheet.best[node] = step;
    queue.push(step, cost + sqrt(dx * dx + dy * dy));
  };

  let least = limit;
  let found: { end: Snap; last?: Step } | undefined;
  const arrive = (end: Snap, last?: Step): void => {
    const cost = (last?.cost ?? 0) + apart(last ?? start, end) + end.distance;
    if (cost < least) [least, found] = [cost, { end, last }];
  };
  const exits = ends.flatMap((end) => {
    const sheet = sheetOf(end.tile);
    if (end.tile.id === start.tile.id && end.vertex === start.vertex) {
      arrive(end);
    }
    const { nodeOf } = sheet.graph;
    return [0, 2].map((by) => ({ end, sheet, node: nodeOf[end.vertex + by] }));
  });
  const exitNodes = new Set(exits.map(({ node }) => node));

  reach(sheetOf(start.tile), start.vertex);
  reach(sheetOf(start.tile), start.vertex + 2);
  while (queue.length > 0 && queue.peekValue()! < least) {
    const step = queue.pop()!;
    const { sheet, node, x, y } = step;
    if (sheet.best[node] !== step) continue;
    if (exitNodes.has(node)) {
      for (const exit of exits) {
        if (exit.sheet === sheet && exit.node === node) arrive(exit.end, step);
      }
    }
    const { wayOf, nextAtNode } = sheet.graph;
    let vertex = node;
    do {
      const way = wayOf[vertex];
      if (wayOf[vertex - 2] === way) reach(sheet, vertex - 2, step);
      if (wayOf[vertex + 2] === way) reach(sheet, vertex + 2, step);
      vertex = nextAtNode[vertex]!;
    } while (vertex);
    if (x % TILE_UNITS !== 0 && y % TILE_UNITS !== 0) continue;
    const places = tilesOver(streets.grid, 0, extentAround(step, 0));
    for (const beside of (await streets.tilesAt(places)).map(sheetOf)) {
      const key = pointKey(x - beside.left, y - beside.top);
      const same = beside.graph.nodeAt.get(key);
      if (same !== undefined) reach(beside, same, step);
    }
  }
  if (!found) return undefined;
  const points: Pixel[] = [found.end];
  for (let step = found.last; step; step = step.before) points.push(step);
  return { end: found.end, points: [...points, start].reverse() };
}
