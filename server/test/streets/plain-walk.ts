// docs/streets.md's walking rules over a raw extract, plainly and slowly. It
// borrows nothing from the product, and knows nothing of water.
import { readFileSync } from 'node:fs';
import FlatQueue from 'flatqueue';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmElement, OsmNode, Tags } from '../../src/osm/elements';

type Point = { lat: number; lon: number };
type Edge = { from: OsmNode; to: OsmNode; metres: number; depth: number };
type Graph = Map<OsmNode, Edge[]>;

const FOR_WALKING =
  /^((trunk|primary|secondary|tertiary)(_link)?|residential|unclassified|living_street|road|pedestrian|service|busway|footway|path|cycleway|bridleway|track|steps|corridor|elevator|platform)$/;
const PUBLIC =
  /^(yes|designated|official|public|permissive|destination|customers|unknown)$/;
const SOLID = /^(wall|fence|hedge|retaining_wall|city_wall|ditch)$/;

function walkable(tags: Tags = {}) {
  if (!FOR_WALKING.test(`${tags.highway}`) && tags.railway !== 'platform') {
    return false;
  }
  if (tags.foot) return PUBLIC.test(tags.foot);
  if (tags.motorroad === 'yes' || tags.highway === 'busway') return false;
  return PUBLIC.test(tags.access ?? 'yes');
}

function shut(tags: Tags = {}) {
  if (!(tags.barrier || tags.entrance || tags.highway === 'elevator')) {
    return false;
  }
  if (tags.locked === 'yes') return true;
  if (tags.foot) return !PUBLIC.test(tags.foot);
  return SOLID.test(`${tags.barrier}`) || !PUBLIC.test(tags.access ?? 'yes');
}

const depthOf = ({ tunnel = 'no' }: Tags = {}) =>
  /^(no|building_passage)$/.test(tunnel) ? 0 : 30;

/** Metres east and north, which is exact enough along one segment. */
function offset(from: Point, to: Point) {
  const degree = (6_371_000 * Math.PI) / 180;
  const narrowing = Math.cos((from.lat * Math.PI) / 180);
  return [
    (to.lon - from.lon) * degree * narrowing,
    (to.lat - from.lat) * degree,
  ] as const;
}

export async function elementsIn(path: string): Promise<OsmElement[]> {
  return (await new OSMTransform().end(readFileSync(path)).toArray()).flat();
}

function edgesOf(elements: OsmElement[]): Edge[] {
  const nodes = new Map<number, OsmNode>();
  const squares = new Set<number>();
  for (const e of elements) {
    if (e.type === 'node') nodes.set(e.id, e);
    if (e.type === 'relation' && e.tags?.type === 'multipolygon') {
      if (walkable(e.tags)) e.members.forEach(({ ref }) => squares.add(ref));
    }
  }
  const side = (node: OsmNode) => (shut(node.tags) ? { ...node } : node);
  return elements.flatMap((way) =>
    way.type === 'way' && (walkable(way.tags) || squares.has(way.id))
      ? way.refs.flatMap((ref, index) => {
          const [from, to] = [nodes.get(ref), nodes.get(way.refs[index + 1]!)];
          if (!from || !to) return [];
          const metres = Math.hypot(...offset(from, to));
          return {
            from: side(from),
            to: side(to),
            metres,
            depth: depthOf(way.tags),
          };
        })
      : [],
  );
}

function dijkstra(graph: Graph, starts: [OsmNode, number][], limit: number) {
  const open = new FlatQueue<OsmNode>();
  for (const [node, metres] of starts) open.push(node, metres);
  const done = new Map<OsmNode, number>();
  while (open.length > 0 && open.peekValue()! <= limit) {
    const [metres, node] = [open.peekValue()!, open.pop()!];
    if (done.has(node)) continue;
    done.set(node, metres);
    for (const edge of graph.get(node)!) {
      open.push(edge.from === node ? edge.to : edge.from, metres + edge.metres);
    }
  }
  return done;
}

function withoutScraps(graph: Graph): Edge[] {
  const seen = new Set<OsmNode>();
  const parts = [...graph.keys()].flatMap((node) => {
    if (seen.has(node)) return [];
    const reached = [...dijkstra(graph, [[node, 0]], Infinity).keys()];
    reached.forEach((each) => seen.add(each));
    const edges = [...new Set(reached.flatMap((each) => graph.get(each)!))];
    return { edges, metres: edges.reduce((sum, e) => sum + e.metres, 0) };
  });
  const longest = Math.max(...parts.map(({ metres }) => metres));
  return parts
    .filter(({ metres }) => metres >= 1000 || metres >= longest / 2)
    .flatMap(({ edges }) => edges);
}

/** The file's points are rounded, so a way this little further may be taken. */
const NEAR_TIE_M = 2;

export function plainWalker(elements: OsmElement[]) {
  const graph: Graph = new Map();
  for (const edge of edgesOf(elements)) {
    for (const node of [edge.from, edge.to]) {
      graph.set(node, [...(graph.get(node) ?? []), edge]);
    }
  }
  const edges = withoutScraps(graph);

  const joins = (point: Point) => {
    const near = ({ from, metres }: Edge) =>
      Math.abs(from.lat - point.lat) * 111_000 < metres + 400;
    return edges.filter(near).map((edge) => {
      const [x, y] = offset(edge.from, point);
      const [dx, dy] = offset(edge.from, edge.to);
      const raw = (x * dx + y * dy) / (dx * dx + dy * dy) || 0;
      const share = Math.min(1, Math.max(0, raw));
      const away = Math.hypot(x - share * dx, y - share * dy);
      return { edge, along: share * edge.metres, away, far: away + edge.depth };
    });
  };
  const least = (values: number[]) =>
    values.reduce((a, b) => Math.min(a, b), Infinity);
  const snaps = (point: Point) => {
    const all = joins(point);
    const nearest = least(all.map(({ far }) => far));
    return all.filter(({ far }) => far <= nearest + NEAR_TIE_M);
  };

  /** One length for each pair of nearest ways: Infinity where none is walked. */
  const lengths = (from: Point, to: Point): number[] => {
    const limit = 2 * Math.hypot(...offset(from, to)) + 3000;
    const ends = snaps(to);
    return snaps(from).flatMap(({ edge, along, away, far }) => {
      const starts: [OsmNode, number][] = [
        [edge.from, along],
        [edge.to, edge.metres - along],
      ];
      const reached = dijkstra(graph, starts, limit);
      return ends.map((end) => {
        if (Math.max(far, end.far) > 300) return Infinity;
        const between = Math.min(
          end.edge === edge ? Math.abs(end.along - along) : Infinity,
          (reached.get(end.edge.from) ?? Infinity) + end.along,
          (reached.get(end.edge.to) ?? Infinity) + end.edge.metres - end.along,
        );
        const metres = away + between + end.away;
        return metres <= limit ? metres : Infinity;
      });
    });
  };

  return {
    edges,
    lengths,
    metresOffWays: (p: Point) => least(joins(p).map(({ away }) => away)),
  };
}
