/** A way or a part of one, as its nodes' places in the extract's lists. */
export type Run = number[];

/** The stretches that are left of a way once some segments are taken out. */
export function runsOf(
  nodes: Run,
  keeps: (from: number, to: number) => boolean,
): Run[] {
  const runs: Run[] = [];
  let start = 0;
  for (let at = 1; at <= nodes.length; at++) {
    if (at < nodes.length && keeps(nodes[at - 1]!, nodes[at]!)) continue;
    if (at - start === nodes.length && at > 1) return [nodes];
    if (at - start > 1) runs.push(nodes.slice(start, at));
    start = at;
  }
  return runs;
}

export const isClosed = (run: Run): boolean => run[0] === run.at(-1);

interface Joining {
  /** Whether a run may be turned round. */
  reversible: boolean;
  /** Of going on from `before`, through `end`, to `after`. Below 0, never. */
  merit?: (before: number, end: number, after: number) => number;
}

/** Joins runs that end at the same node, until none is left to join. */
export function joinRuns(
  runs: readonly Run[],
  { reversible, merit = () => 0 }: Joining,
): Run[] {
  const endingAt = new Map<number, number[]>();
  runs.forEach((run, index) => {
    for (const end of [run[0]!, run.at(-1)!]) {
      endingAt.set(end, [...(endingAt.get(end) ?? []), index]);
    }
  });
  const taken = new Uint8Array(runs.length);

  /** @param backwards Whether `chain` is being built from its end. */
  const extend = (chain: Run, backwards: boolean): void => {
    while (!isClosed(chain)) {
      const end = chain.at(-1)!;
      let best: { index: number; onward: Run; merit: number } | undefined;
      for (const index of endingAt.get(end)!) {
        if (taken[index]) continue;
        const run = runs[index]!;
        const turned = run[0] !== end;
        if (!reversible && turned !== backwards) continue;
        const onward = turned ? [...run].reverse() : run;
        const own = merit(chain.at(-2)!, end, onward[1]!);
        if (own >= 0 && own > (best?.merit ?? -1)) {
          best = { index, onward, merit: own };
        }
      }
      if (!best) return;
      taken[best.index] = 1;
      for (const node of best.onward.slice(1)) chain.push(node);
    }
  };

  return runs.flatMap((run, index) => {
    if (taken[index]) return [];
    taken[index] = 1;
    const chain = [...run];
    extend(chain, false);
    extend(chain.reverse(), true);
    return [chain.reverse()];
  });
}
