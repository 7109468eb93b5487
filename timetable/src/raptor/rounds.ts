import { Labels } from './labels';
import type { Passage } from './passage';
import type { Alighting, Boarding } from './rides';
import { inSteps } from './steps';
import { ThroughRides } from './through-rides';

const PATTERNS_A_STEP = 50;
const NODES_A_STEP = 300;

/** Its times are signed instants. */
export interface RoundsQuery {
  leaving: number;
  /** The latest arrival of use. */
  limit: number;
  maxChanges: number;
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
 * @param returning See `Labels`.
 * @returns Each round's earliest arrival, where it beats those before it.
 */
export async function runRounds(
  passage: Passage,
  query: RoundsQuery,
  returning?: Int32Array,
): Promise<{ finishes: Finish[]; ready: Int32Array }> {
  const { window, changesAfter, modes, finishing, pause } = passage;
  const { patterns, nodes } = window.directed;
  const labels = startingLabels(passage, query, returning);
  const throughRides = new ThroughRides(passage, labels);

  async function ride(
    ids: number[],
    first: (id: number) => number,
  ): Promise<void> {
    const aboard: Boarding[] = [];
    await inSteps(ids, PATTERNS_A_STEP, pause, (some) =>
      some.forEach((id) =>
        window.convoysOf(id).forEach((convoy) => {
          const boarding = labels.ride(convoy, first(id));
          if (boarding && convoy.onward?.length !== 0) aboard.push(boarding);
        }),
      ),
    );
    await throughRides.follow(aboard);
  }

  const finishes: Finish[] = [];
  const canFinish = [...finishing].some(
    (id) => window.convoysOf(id).length > 0,
  );
  for (let round = 0; canFinish; round++) {
    // These go first, since an arrival spares the others all that is later.
    await ride([...finishing], () => 0);
    const last = finishIn(passage, labels);
    if (last)
      finishes.push({
        last,
        arrives: window.zero + labels.bound,
        changes: round,
      });
    const stops = labels.takeImproved().map((node) => nodes.stopOf(node));
    if (round === query.maxChanges || stops.length === 0) break;

    await patterns.reach(stops, modes, pause);
    const { ids, positions } = patterns.firstPositions(
      stops,
      window.directed.sign,
    );
    const others = ids.filter(
      (id) => !finishing.has(id) && patterns.isIn(modes, id),
    );
    await ride(others, (id) => positions[id]!);
    await inSteps(labels.takeReached(), NODES_A_STEP, pause, (some) =>
      labels.change(some, changesAfter),
    );
  }
  return { finishes, ready: labels.ready };
}

function startingLabels(
  {
    window: {
      zero,
      directed: { nodes },
    },
    sources,
    targets,
  }: Passage,
  { leaving, limit }: RoundsQuery,
  returning: Int32Array | undefined,
): Labels {
  const labels = new Labels(nodes.count, (limit - zero + 1) | 0, returning);
  // A journey never changes at one of its own two stations.
  sources.forEach(({ own, seconds }, stop) =>
    nodes.at(stop).forEach((node) => {
      labels.start(node, leaving - zero + seconds);
      if (stop === own) labels.barAlighting(node);
    }),
  );
  targets.forEach(({ own }, stop) => {
    if (stop === own) nodes.at(stop).forEach((n) => labels.barBoarding(n));
  });
  return labels;
}

/** Lowers the bound to this round's earliest arrival, if that beats it. */
function finishIn(
  { window, targets }: Passage,
  labels: Labels,
): Alighting | undefined {
  let last: Alighting | undefined;
  targets.forEach(({ seconds }, stop) =>
    window.directed.nodes.at(stop).forEach((node) => {
      last = labels.finishAt(node, seconds) ?? last;
    }),
  );
  return last;
}
