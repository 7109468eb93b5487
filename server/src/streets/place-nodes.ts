import { IdSet } from '../osm/id-set';
import type { ReadPass } from '../osm/read-pbf';
import type { Extract, Shapes } from './extract';
import { blocksWalking } from './foot-access';
import { runsOf, type Run } from './runs';

/** Reads the nodes that the shapes need, and puts their places for their ids. */
export async function placeNodes(
  pass: ReadPass,
  { ways, outlines, coasts }: Shapes,
): Promise<Omit<Extract, 'districts' | 'somewhere'>> {
  const ids = new IdSet();
  const want = (run: Run): void => run.forEach((id) => ids.add(id));
  for (const { nodes } of ways) want(nodes);
  for (const { outer, inner } of outlines) [...outer, ...inner].forEach(want);
  coasts.forEach(want);
  ids.seal();

  const lats = new Float64Array(ids.size).fill(NaN);
  const lons = new Float64Array(ids.size).fill(NaN);
  const barriers = new Set<number>();
  await pass('node', (node) => {
    if (node.type !== 'node') return;
    const index = ids.indexOf(node.id);
    if (index < 0) return;
    [lats[index], lons[index]] = [node.lat, node.lon];
    if (node.tags && blocksWalking(node.tags)) barriers.add(index);
  });
  const placed = (run: Run): Run[] =>
    runsOf(
      run.filter((id, at) => id !== run[at - 1]).map((id) => ids.indexOf(id)),
      (from, to) => !Number.isNaN(lats[from]! + lats[to]!),
    );
  return {
    lats,
    lons,
    barriers,
    ways: ways.flatMap(({ use, nodes }) =>
      placed(nodes).map((run) => ({ use, nodes: run })),
    ),
    outlines: outlines.map(({ kind, outer, inner }) => ({
      kind,
      outer: outer.flatMap(placed),
      inner: inner.flatMap(placed),
    })),
    coasts: coasts.flatMap(placed),
  };
}
