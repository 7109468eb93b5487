import type { Station } from '../network/station';
import type { Stroke } from '../tables/shapes';
import type { Timetable } from '../tables/timetable';
import { patternPath } from '../trips/leg-path';
import type { DirectionPattern, LineDirection } from './line-patterns';

/** A stop of a direction, and how it joins its neighbours in the list. */
export interface LinkedStation {
  station: Station;
  /** Some trip goes from here straight to the next stop of the list. */
  leadsToNext: boolean;
  /** Where the stop above is on another branch: the one that trips come from. */
  branchesFrom: Station | null;
  /** Where the stop below is on another branch: the one that trips go on to. */
  continuesTo: Station | null;
}

/** The busiest pattern, and each other that reaches a stop more. */
export function branchesOf({ patterns }: LineDirection): DirectionPattern[] {
  const reached = new Set<number>();
  return patterns.filter(({ path }) => {
    const { size } = reached;
    for (const index of path) reached.add(index);
    return reached.size > size;
  });
}

/** The paths that together draw every branch of a direction. */
export function branchPaths(
  timetable: Timetable,
  direction: LineDirection,
): Promise<Stroke[]> {
  return Promise.all(
    branchesOf(direction).map(async ({ end: { pattern }, path }) => {
      const stations = path.map((index) => direction.stations[index]!);
      const points = await patternPath(timetable, pattern, stations);
      return { line: pattern.line, points };
    }),
  );
}

export function linkStations({
  stations,
  patterns,
}: LineDirection): LinkedStation[] {
  const after = neighbours(patterns, 1);
  const before = neighbours(patterns, -1);
  const elsewhere = (
    links: number[] | undefined,
    adjacent: number,
  ): Station | null =>
    links && !links.includes(adjacent) ? stations[links[0]!]! : null;
  return stations.map((station, index) => ({
    station,
    leadsToNext: after.get(index)?.includes(index + 1) ?? false,
    branchesFrom: elsewhere(before.get(index), index - 1),
    continuesTo: elsewhere(after.get(index), index + 1),
  }));
}

/** For each stop, those one step on or back, the busiest pattern's first. */
function neighbours(
  patterns: readonly DirectionPattern[],
  step: 1 | -1,
): Map<number, number[]> {
  const links = new Map<number, number[]>();
  for (const { path } of patterns) {
    path.forEach((index, at) => {
      const other = path[at + step];
      const known = links.get(index) ?? [];
      if (other === undefined || known.includes(other)) return;
      links.set(index, [...known, other]);
    });
  }
  return links;
}
