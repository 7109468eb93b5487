import { apart } from '@offline-transit/timetable/drawing';
import { zip } from 'es-toolkit';
import type { Nodes } from './nodes';
import { isClosed, joinRuns, type Run } from './runs';

/** An outline in more pieces than this is past mending. */
const MAX_PIECES = 300;

/** In units. Ends that are further apart stay loose. */
interface Mending {
  reversible: boolean;
  maxGap?: number;
  /** The same, where joining them would close a ring. */
  maxLastGap?: number;
}

/**
 * Joins an outline's runs, and then the loose ends that an extract leaves,
 * the nearest first.
 */
export function joinAcrossGaps(
  runs: readonly Run[],
  nodes: Nodes,
  { reversible, maxGap = Infinity, maxLastGap = Infinity }: Mending,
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
  // For each loose end, the one at the other end of its chain.
  const loose = new Map(zip(all, [...ends, ...starts]));
  const bridges = gaps.flatMap(({ run, units }) => {
    const [one, other] = run.map((node) => loose.get(node));
    if (one === undefined || other === undefined) return [];
    if (one === run[1] && units > maxLastGap) return [];
    loose.set(one, other).set(other, one);
    for (const node of run) loose.delete(node);
    return [run];
  });
  return {
    chains: joinRuns([...chains, ...bridges], { reversible }),
    mended: bridges.length > 0,
  };
}
