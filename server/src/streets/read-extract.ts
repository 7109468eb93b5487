import type { Bounds, Point } from '@offline-transit/timetable/geo';
import { memoize } from 'es-toolkit';
import type { OsmRelation } from '../osm/elements';
import { IdSet } from '../osm/id-set';
import type { ReadPass } from '../osm/read-pbf';
import { isWithin, roughlyNear } from './coverage';
import type { District, Extract, Shapes } from './extract';
import {
  areaKindOf,
  districtRankOf,
  isSmall,
  nameOf,
  wayUseOf,
  type WayUse,
} from './features';
import { placeNodes } from './place-nodes';
import type { Run } from './runs';

/** The nodes within the bounds. */
interface NodeIds {
  nearStops: IdSet;
  others: IdSet;
}

async function readShapes(
  pass: ReadPass,
  { nearStops, others }: NodeIds,
  relations: OsmRelation[],
): Promise<Shapes> {
  const shapes: Shapes = { ways: [], outlines: [], coasts: [] };
  const isNear = (ids: Run): boolean =>
    ids.some((id) => nearStops.indexOf(id) >= 0);
  const touches = (ids: Run): boolean =>
    isNear(ids) || ids.some((id) => others.indexOf(id) >= 0);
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
    if (use && (isSmall(use) ? isNear : touches)(refs))
      shapes.ways.push({ use: shared(use), nodes: refs });
    if (kind && touches(refs))
      shapes.outlines.push({ kind, outer: [refs], inner: [] });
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

/**
 * Reads nodes and ways twice, so that their order does not matter and memory
 * goes by what lies within the bounds, not by the extract's size.
 */
export async function readExtract(
  pass: ReadPass,
  stops: readonly Point[],
  bounds: Bounds,
): Promise<Extract> {
  const ids = { nearStops: new IdSet(), others: new IdSet() };
  const isNear = roughlyNear(stops, bounds);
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
    (isNear(element) ? ids.nearStops : ids.others).add(element.id);
    const rank = tags && districtRankOf(tags);
    if (rank === undefined) return;
    const { lat, lon } = element;
    districts.push({ name: nameOf(tags!), rank, lat, lon });
  });
  ids.nearStops.seal();
  ids.others.seal();
  const shapes = await readShapes(pass, ids, relations);
  return { ...(await placeNodes(pass, shapes)), districts, somewhere };
}
