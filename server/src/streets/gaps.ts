import { apart } from '@offline-transit/timetable/drawing';
import type { Nodes } from './nodes';
import { isClosed, joinRuns, type Run } from './runs';

/** An outline in more pieces than this is past mending. */
const MAX_PIECES = 300;

/**
 * Joins an outline's runs, and then the loose ends that an extract leaves,
 * the nearest first.
 * @param maxGap In units. Ends that are further apart stay loose.
 */
export function joinAcrossGaps(
  runs: readonly Run[],
  nodes: Nodes,
  { reversible, maxGap }: { reversible: boolean; maxGap: number },
): { chains: Run[]; mended: boolean } {
  const chains = joinRuns(runs, { reversible });
  const open = chains.filter((chain) => !isClosed(chain));
  if (open.length === 0 || open.length > MAX_PIECES) {
    return { chains, mended: false };
  }
  const starts = open.map((chain) => chain[0]!);
  const ends = open.map((chain) => chain.at(-1)!);
  const all = [...starts, ...ends];
  const gaps = (reversible ? all : ends)
    .flatMap((from) =>
      (reversible ? all : starts).map((to) => ({
        run: [from, to],
        units: apart(nodes.at(from), nodes.at(to)),
      })),
    )
    .filter(({ run, units }) => !isClosed(run) && units <= maxGap)
    .sort((a, b) => a.units - b.units);
  const loose = new Set(all);
  const bridges = gaps.flatMap(({ run }) => {
    if (!run.every((node) => loose.has(node))) return [];
    for (const node of run) loose.delete(node);
    return [run];
  });
  return {
    chains: joinRuns([...chains, ...bridges], { reversible }),
    mended: bridges.length > 0,
  };
}
