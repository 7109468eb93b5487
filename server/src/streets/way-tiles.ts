import { apart, type Pixel } from '@offline-transit/timetable/drawing';
import { unitsAt, wayStyle } from '@offline-transit/timetable/streets';
import simplify from 'simplify-js';
import { cutLine } from './cut-line';
import { footNetworks } from './foot-networks';
import type { Nodes } from './nodes';
import type { Way } from './extract';
import { joinRuns, type Run } from './runs';
import { Spots } from './spots';
import { TOLERANCE, type TileStore } from './tile-store';

/** Coarser levels name only rivers. */
const LAST_NAMED_LEVEL = 2;

/** Coarser levels draw a tunnel like the rest of its road. */
const LAST_TUNNEL_LEVEL = 1;

interface Line {
  style: number;
  name: string;
  walked: boolean;
  run: Run;
}

/** Joins ways that read alike end to end, going straight on at a fork. */
function* linesAt(
  level: number,
  ways: readonly Way[],
  nodes: Nodes,
  footNetworkOf: (way: Way) => number,
): Generator<Line> {
  const groups = new Map<string, Omit<Line, 'run'> & { runs: Run[] }>();
  for (const way of ways) {
    const { kind, lastLevel, tunnel } = way.use;
    const footNetwork = footNetworkOf(way);
    if (level > lastLevel || (kind === 'sidewalk' && !footNetwork)) continue;
    const buried = tunnel && level <= LAST_TUNNEL_LEVEL;
    const style = wayStyle(kind, buried, footNetwork);
    const name =
      level <= LAST_NAMED_LEVEL || kind === 'river' ? way.use.name : '';
    const key = `${style} ${name}`;
    if (!groups.has(key)) {
      groups.set(key, { style, name, walked: footNetwork > 0, runs: [] });
    }
    groups.get(key)!.runs.push(way.nodes);
  }
  const straightness = (...turn: number[]): number => {
    const [a, b, c] = turn.map(nodes.at) as [Pixel, Pixel, Pixel];
    const ahead = (b.x - a.x) * (c.x - b.x) + (b.y - a.y) * (c.y - b.y);
    return ahead / (apart(a, b) * apart(b, c) || 1);
  };
  for (const { runs, ...line } of groups.values()) {
    // A name cannot be written round a hairpin, as at a dual road's end.
    const slack = line.name ? 0.5 : 2;
    const merit = (...turn: number[]): number => straightness(...turn) + slack;
    for (const run of joinRuns(runs, { reversible: true, merit })) {
      yield { ...line, run };
    }
  }
}

/** Simplifies a run between the nodes that have to stay. */
function simplified(
  run: Run,
  nodes: Nodes,
  tolerance: number,
  stays: (node: number) => boolean,
): Run {
  const kept = [run[0]!];
  let stretch: (Pixel & { node: number })[] = [];
  run.forEach((node, at) => {
    const { x, y } = nodes.at(node);
    stretch.push({ x, y, node });
    if (at < run.length - 1 && !stays(node)) return;
    for (const point of simplify(stretch, tolerance, true) as typeof stretch) {
      if (point.node !== kept.at(-1)) kept.push(point.node);
    }
    stretch = [{ x, y, node }];
  });
  return kept;
}

/** Level 0, which is also the walking graph, so it keeps every junction. */
export function addWalkedWays(
  store: TileStore,
  ways: readonly Way[],
  nodes: Nodes,
): void {
  const lines = [...linesAt(0, ways, nodes, footNetworks(ways, nodes))];
  const visits = new Uint32Array(nodes.count);
  for (const { walked, run } of lines) {
    if (walked) for (const node of run) visits[node]!++;
  }
  const spots = new Spots();
  const settled = new Uint8Array(nodes.count);
  for (const { style, name, walked, run } of lines) {
    const isJunction = (node: number): boolean => walked && visits[node]! > 1;
    const kept = simplified(run, nodes, TOLERANCE, isJunction);
    for (const node of walked ? kept : []) {
      if (!settled[node]) nodes.move(node, spots.forNode(nodes.at(node)));
      settled[node] = 1;
    }
    const pieces = cutLine(kept.map(nodes.at), walked ? spots : undefined);
    for (const piece of pieces) store.addWay(0, style, name, piece);
  }
}

/** A coarser level, which is only drawn. */
export function addDrawnWays(
  store: TileStore,
  level: number,
  ways: readonly Way[],
  nodes: Nodes,
): void {
  const scale = unitsAt(level);
  for (const { style, name, run } of linesAt(level, ways, nodes, () => 0)) {
    const line = simplify(run.map(nodes.at), TOLERANCE * scale, true).map(
      ({ x, y }) => ({ x: Math.round(x / scale), y: Math.round(y / scale) }),
    );
    for (const piece of cutLine(line)) store.addWay(level, style, name, piece);
  }
}
