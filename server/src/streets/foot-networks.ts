import { apart } from '@offline-transit/timetable/drawing';
import { UNIT_M } from '@offline-transit/timetable/streets';
import type { Nodes } from './nodes';
import type { Way } from './extract';

/** Ways that lead nowhere else and are shorter than this, all told, are a scrap. */
const SCRAP_M = 1000;

/** Gives each side of a barrier a node of its own, so that the two do not meet. */
export function splitAtBarriers(
  way: Way,
  barriers: ReadonlySet<number>,
  nodes: Nodes,
): Way[] {
  if (!way.use.walkable || !way.nodes.some((node) => barriers.has(node))) {
    return [way];
  }
  const runs: number[][] = [[]];
  for (const node of way.nodes) {
    const blocked = barriers.has(node);
    runs.at(-1)!.push(blocked ? nodes.add(nodes.at(node)) : node);
    if (blocked) runs.push([nodes.add(nodes.at(node))]);
  }
  return runs
    .filter((run) => run.length > 1)
    .map((run) => ({ use: way.use, nodes: run }));
}

/**
 * Numbers the sets of walkable ways that connect, from 1 for the longest.
 * @returns A way's number. It is 0 for a scrap, on which a walk would be stuck.
 */
export function footNetworks(
  ways: readonly Way[],
  nodes: Nodes,
): (way: Way) => number {
  const parents = new Int32Array(nodes.count).map((_, node) => node);
  const rootOf = (start: number): number => {
    let node = start;
    while (parents[node] !== node) {
      node = parents[node] = parents[parents[node]!]!;
    }
    return node;
  };
  const walkable = ways.filter(({ use }) => use.walkable);
  for (const { nodes: run } of walkable) {
    for (const node of run) parents[rootOf(node)] = rootOf(run[0]!);
  }

  const lengths = new Map<number, number>();
  for (const { nodes: run } of walkable) {
    const root = rootOf(run[0]!);
    let units = lengths.get(root) ?? 0;
    for (let at = 1; at < run.length; at++) {
      units += apart(nodes.at(run[at - 1]!), nodes.at(run[at]!));
    }
    lengths.set(root, units);
  }
  const ranked = [...lengths].sort(([, a], [, b]) => b - a);
  const least = Math.min(SCRAP_M / UNIT_M, (ranked[0]?.[1] ?? 0) / 2);
  const numbers = new Map(
    ranked
      .filter(([, units]) => units >= least)
      .map(([root], rank) => [root, rank + 1]),
  );
  return ({ use, nodes: run }) =>
    use.walkable ? (numbers.get(rootOf(run[0]!)) ?? 0) : 0;
}
