import type { Pixel } from '@offline-transit/timetable/drawing';
import { groupBy, memoize, sortBy, sumBy } from 'es-toolkit';
import simplify from 'simplify-js';
import { lengthOf, rounded, shortened } from './curves';
import { LaneOrder } from './lane-order';
import { shiftsOf, withoutNeedless } from './shifts';
import { passesOf, type Pass, type Stretch } from './stretches';
import { traced } from './traced';
import { TrackGraph } from './track-graph';

/** A continent's coaches get a wider reach, which bounds time and memory. */
const MOST_SAMPLES = 1e6;
/** In reaches: how far from a junction lanes bend. */
const JUNCTION = 1.5;
/** Likewise: a lane may leave its neighbour by this much to save a point. */
const STRAIGHT = 0.01;

export interface Track {
  color: string;
  path: Pixel[];
}

/** Part of a colour's lines. Draw each point at `shift` times a lane's width. */
export interface Lane extends Track {
  shifts: Pixel[];
}

/** Lengths are in the paths' own unit. */
export interface Bundling {
  /** Any more colours on one track run unseen beneath these, until they part. */
  mostLanes: number;
  /** Paths that run closer than this share a track. */
  reach: number;
  /** A track may stray this far from its path, to run straighter. */
  detail: number;
  /** The widest that a lane will be drawn. */
  widest: number;
  /** From how far before it a corner is rounded; 0 leaves corners as they are. */
  radius: number;
  /** In radians: a curve is drawn as steps that turn no more than this. */
  sharpestTurn: number;
}

/**
 * Lays the colours that share a track side by side, each once.
 * @param tracks An earlier colour is the first to get a lane, and lies on top.
 * @returns In the order to draw them.
 */
export function lanesOf(tracks: readonly Track[], style: Bundling): Lane[] {
  // The longest are laid first, so that few tracks are pieced together.
  const lengths = new Map(tracks.map((each) => [each, lengthOf(each.path)]));
  const laid = sortBy(tracks, [(track) => -lengths.get(track)!]);
  const total = sumBy(tracks, (track) => lengths.get(track)!);
  const reach = Math.max(style.reach, total / MOST_SAMPLES);
  const graph = new TrackGraph(reach);
  const passes = passesOf(
    laid.map(({ path }) => graph.lay(simplify(path, style.detail / 2, true))),
  );
  const runsOf = groupBy(
    laid.map(({ color }, index) => ({ color, runs: passes[index]! })),
    ({ color }) => color,
  );
  const colors = [...new Set(tracks.map(({ color }) => color))].map(
    (color) => ({ color, runs: runsOf[color]!.flatMap(({ runs }) => runs) }),
  );

  const order = new LaneOrder(style.mostLanes);
  for (const { color, runs } of colors) {
    for (const run of runs) order.add(color, run);
  }
  const middleOf = middles({ ...style, reach });
  return colors.toReversed().flatMap(({ color, runs }) =>
    traced(runs, {
      middleOf,
      offsetOf: (pass) => order.offsetOf(pass, color),
      shows: (pass) => order.shows(pass, color),
      sharpestTurn: style.sharpestTurn,
    })
      .map((path) => withoutNeedless(path, STRAIGHT * reach))
      .map((path) => ({ color, path, shifts: shiftsOf(path, style.widest) })),
  );
}

/** A pass's middle line, short of its junctions. All its lanes follow it. */
function middles(style: Bundling): (pass: Pass) => Pixel[] {
  const { reach, detail, radius, sharpestTurn } = style;
  const forwards = memoize(({ knots }: Stretch) => {
    const whole = simplify(knots, detail, true);
    const cut = Math.min(JUNCTION * reach, lengthOf(whole) * 0.4);
    const inner = shortened(shortened(whole, cut).reverse(), cut).reverse();
    return rounded(inner, radius, sharpestTurn);
  });
  return ({ stretch, forward }) =>
    forward ? forwards(stretch) : forwards(stretch).toReversed();
}
