import type { Bounds, Point } from '@offline-transit/timetable/geo';
import type { AreaKind } from '@offline-transit/timetable/streets';
import { memoize } from 'es-toolkit';
import type { OsmRelation } from '../osm/elements';
import { IdSet } from '../osm/id-set';
import type { ReadPass } from '../osm/read-pbf';
import { isWithin } from './coverage';
import {
  areaKindOf,
  districtRankOf,
  nameOf,
  wayUseOf,
  type WayUse,
} from './features';
import { blocksWalking } from './foot-access';
import { runsOf, type Run } from './runs';

export interface Way {
  use: WayUse;
  nodes: Run;
}

export interface Outline {
  kind: AreaKind;
  outer: Run[];
  inner: Run[];
}

export interface District extends Point {
  name: string;
  rank: number;
}

/** What touches the bounds. A way is split where it lacks a node. */
export interface Extract {
  lats: Float64Array;
  lons: Float64Array;
  /** The nodes that a pedestrian cannot pass. */
  barriers: Set<number>;
  ways: Way[];
  outlines: Outline[];
  coasts: Run[];
  districts: District[];
  /** Its first node, wherever that lies. */
  somewhere: Point | undefined;
}

/** The same, while its runs still hold ids. */
type Shapes = Pick<Extract, 'ways' | 'outlines' | 'coasts'>;

async function readShapes(
  pass: ReadPass,
  within: IdSet,
  relations: OsmRelation[],
): Promise<Shapes> {
  const shapes: Shapes = { ways: [], outlines: [], coasts: [] };
  const touches = (ids: Run): boolean =>
    ids.some((id) => within.indexOf(id) >= 0);
  const shared = memoize((use: WayUse) => use, { getCacheKey: JSON.stringify });
  const members = new Map<number, Run>(
    relations.flatMap(({ members }) => members.map(({ ref }) => [ref, []])),
  );
  await pass('way', (way) => {
    if (way.type !== 'way') return;
    const { id, refs, tags = {} } = way;
    if (members.has(id)) members.set(id, refs);
    if (tags.natural === 'coastline') shapes.coasts.push(refs);
    const use = wayUseOf(tags);
    const kind = refs[0] === refs.at(-1) && areaKindOf(tags);
    if (!(use || kind) || !touches(refs)) return;
    if (use) shapes.ways.push({ use: shared(use), nodes: refs });
    if (kind) shapes.outlines.push({ kind, outer: [refs], inner: [] });
  });
  for (const { tags = {}, members: parts } of relations) {
    const [outer, inner] = [false, true].map((hole) =>
      parts
        .filter(
          ({ type, role }) => type === 'way' && hole === (role === 'inner'),
        )
        .map(({ ref }) => members.get(ref)!),
    ) as [Run[], Run[]];
    const rings = [...outer, ...inner];
    if (!rings.some(touches)) continue;
    const [use, kind] = [wayUseOf(tags), areaKindOf(tags)];
    if (kind) shapes.outlines.push({ kind, outer, inner });
    if (use?.walkable)
      rings.forEach((nodes) => shapes.ways.push({ use, nodes }));
  }
  return shapes;
}

async function placeNodes(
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

/**
 * Reads nodes and ways twice, so that their order does not matter and memory
 * goes by what lies within the bounds, not by the extract's size.
 */
export async function readExtract(
  pass: ReadPass,
  bounds: Bounds,
): Promise<Extract> {
  const within = new IdSet();
  const districts: District[] = [];
  const relations: OsmRelation[] = [];
  let somewhere: Point | undefined;
  await pass(undefined, (element) => {
    const { tags } = element;
    if (element.type === 'relation' && tags?.type === 'multipolygon') {
      if (areaKindOf(tags) ?? wayUseOf(tags)) relations.push(element);
    }
    if (element.type !== 'node') return;
    somewhere ??= element;
    if (!isWithin(bounds, element)) return;
    within.add(element.id);
    const rank = tags && districtRankOf(tags);
    if (rank === undefined) return;
    const { lat, lon } = element;
    districts.push({ name: nameOf(tags!), rank, lat, lon });
  });
  within.seal();
  const shapes = await readShapes(pass, within, relations);
  return { ...(await placeNodes(pass, shapes)), districts, somewhere };
}
