import type { Knot } from './track-graph';

/** Track between two junctions, which the same lines run all along. */
export interface Stretch {
  knots: Knot[];
}

/** One of the two ways to run along a stretch. */
export interface Pass {
  stretch: Stretch;
  /** In the order of travel. */
  knots: Knot[];
  forward: boolean;
  reverse: Pass;
}

/** Each walk as the passes that it makes, cut in two where it turns back. */
export function passesOf(walks: readonly Knot[][]): Pass[][][] {
  const junctions = junctionsOf(walks);
  const leaving = new Map<Knot, Pass[]>([...junctions].map((at) => [at, []]));

  function passFrom(walk: Knot[], start: number): Pass {
    const passes = leaving.get(walk[start]!)!;
    const known = passes.find(({ knots }) => knots[1] === walk[start + 1]);
    if (known) return known;
    let end = start + 1;
    while (!junctions.has(walk[end]!)) end++;
    const knots = walk.slice(start, end + 1);
    const stretch = { knots };
    const pass = { stretch, knots, forward: true } as Pass;
    const back = knots.toReversed();
    pass.reverse = { stretch, knots: back, forward: false, reverse: pass };
    passes.push(pass);
    leaving.get(walk[end]!)!.push(pass.reverse);
    return pass;
  }

  return walks.map((walk) => {
    const runs: Pass[][] = [];
    let last: Pass | undefined;
    for (let at = 0; at < walk.length - 1; at += last.knots.length - 1) {
      const pass = passFrom(walk, at);
      if (!last || pass === last.reverse) runs.push([]);
      runs.at(-1)!.push(pass);
      last = pass;
    }
    return runs;
  });
}

/** Where a walk ends, turns back, or parts from another. */
function junctionsOf(walks: readonly Knot[][]): Set<Knot> {
  const junctions = new Set<Knot>();
  const seen = new Map<Knot, [Knot, Knot]>();
  for (const walk of walks) {
    walk.forEach((knot, index) => {
      const [before, after] = [walk[index - 1], walk[index + 1]];
      if (!before || !after || before === after) return junctions.add(knot);
      if (knot.links.length === 2) return;
      const sides = seen.get(knot) ?? [before, after];
      seen.set(knot, sides);
      if (!sides.includes(before) || !sides.includes(after))
        junctions.add(knot);
    });
  }
  return junctions;
}
