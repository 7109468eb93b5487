import type { Changes } from './changes';
import type { End } from './ends';
import { Labels } from './labels';
import { type Alighting, type Boarding } from './rides';
import { inSteps, type Pause } from './steps';
import { ThroughRides } from './through-rides';
import type { TripWindow } from './trip-window';

const PATTERNS_A_STEP = 50;
const NODES_A_STEP = 300;

/** Two ends, and what a search between them may use. */
export interface Passage {
  window: TripWindow;
  changes: Changes;
  /** `MODE_BITS`. */
  modes: number;
  /** By stop row. */
  sources: ReadonlyMap<number, End>;
  targets: ReadonlyMap<number, End>;
  /** The patterns that reach a target with no change. All have been read. */
  finishing: ReadonlySet<number>;
  pause: Pause | undefined;
}

/** Its times are signed instants. */
export interface RoundsQuery {
  leaving: number;
  /** The latest arrival of use. */
  limit: number;
  maxChanges: number;
  /** See `Labels`. */
  returning?: Int32Array;
}

export interface Finish {
  last: Alighting;
  /** A signed instant, after the walk at the end. */
  arrives: number;
  changes: number;
}

/**
 * RAPTOR (Delling, Pajor and Werneck, 2012): each round adds one change.
 *
 * @returns Each round's earliest arrival, where it beats those before it.
 */
export async function runRounds(
  passage: Passage,
  { leaving, limit, maxChanges, returning }: RoundsQuery,
): Promise<{ finishes: Finish[]; ready: Int32Array }> {
  const { window, changes, sources, targets, pause } = passage;
  const { zero, directed } = window;
  const nodesAt = (stop: number): number[] => [
    stop,
    ...(directed.nodes.namedAt(stop) ?? []),
  ];
  const labels = new Labels(
    directed.nodes.count,
    (limit - zero + 1) | 0,
    returning,
  );
  // A journey never changes at one of its own two stations.
  sources.forEach(({ own, seconds }, stop) => {
    for (const node of nodesAt(stop)) {
      labels.start(node, leaving - zero + seconds);
      if (stop === own) labels.barAlighting(node);
    }
  });
  targets.forEach(({ own }, stop) => {
    if (stop === own) nodesAt(stop).forEach((node) => labels.barBoarding(node));
  });

  const finishes: Finish[] = [];
  const throughRides = new ThroughRides(passage, labels);
  for (let round = 0; round <= maxChanges; round++) {
    const isLast = round === maxChanges;
    const queue = await patternsToRide(passage, labels.takeImproved(), isLast);
    const aboard: Boarding[] = [];
    await inSteps([...queue.keys()], PATTERNS_A_STEP, pause, (some) =>
      some.forEach((pattern) =>
        window.convoysOf(pattern).forEach((convoy) => {
          const boarding = labels.ride(convoy, queue.get(pattern)!);
          if (boarding && convoy.onward?.length !== 0) aboard.push(boarding);
        }),
      ),
    );
    await throughRides.follow(aboard);

    targets.forEach(({ seconds }, stop) => {
      for (const node of nodesAt(stop)) {
        const arrival = labels.arrivalAt(node);
        if (!arrival || arrival.time + seconds >= labels.bound) continue;
        labels.bound = arrival.time + seconds;
        const arrives = zero + labels.bound;
        finishes[round] = { last: arrival.by, arrives, changes: round };
      }
    });
    if (isLast) break;
    await inSteps(labels.takeReached(), NODES_A_STEP, pause, (some) =>
      labels.change(some, changes),
    );
  }
  return { finishes: finishes.filter(Boolean), ready: labels.ready };
}

/** Each pattern at some nodes, with its first position at one. */
async function patternsToRide(
  { window: { directed }, modes, finishing, pause }: Passage,
  improved: readonly number[],
  isLast: boolean,
): Promise<Map<number, number>> {
  const { sign, nodes, patterns } = directed;
  const stops = improved.map((node) => nodes.stopOf(node));
  if (!isLast) await patterns.reach(stops, modes, pause);
  const queue = new Map<number, number>();
  for (let i = 0; i < stops.length; i++) {
    const calls = patterns.callsAt[stops[i]!] ?? [];
    for (let each = 0; each < calls.length; each++) {
      const { pattern, position } = calls[each]!;
      const at =
        sign > 0 ? position : pattern.lastCall - pattern.firstCall - position;
      if (!(at >= queue.get(pattern.id)!)) queue.set(pattern.id, at);
    }
  }
  queue.forEach((_, id) => {
    if (!(isLast ? finishing.has(id) : patterns.isIn(modes, id)))
      queue.delete(id);
  });
  return queue;
}
