import type { Day } from './dates';

/** Dates in a row, both ends included. */
export type DayRun = [first: Day, last: Day];

export function inRuns(runs: readonly DayRun[], day: Day): boolean {
  return runs.some(([first, last]) => day >= first && day <= last);
}

/** The same dates in order, as few runs as can be. */
export function joinRuns(runs: readonly DayRun[]): DayRun[] {
  const joined: DayRun[] = [];
  for (const [first, last] of [...runs].sort((a, b) => a[0] - b[0])) {
    const run = joined.at(-1);
    if (run && first <= run[1] + 1) run[1] = Math.max(run[1], last);
    else joined.push([first, last]);
  }
  return joined;
}
