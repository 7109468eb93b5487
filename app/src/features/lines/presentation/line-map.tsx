import {
  branchPaths,
  branchesOf,
  type Line,
  type LineDirection,
} from '@offline-transit/timetable/queries';
import { memo, type ReactNode } from 'react';
import { PathMap, type PathStop } from '@/core/map';

/** Every branch of a line's direction, with its ends named. */
export const LineMap = memo(function LineMap({
  line,
  direction,
}: {
  line: Line;
  direction: LineDirection;
}): ReactNode {
  const branches = branchesOf(direction);
  const ends = branches.flatMap(({ path }) => [path[0], path.at(-1)]);
  const stops = direction.stations.map((station, index): PathStop => ({
    place: station,
    name: station.name,
    line,
    role: ends.includes(index) ? 'end' : 'passing',
  }));
  const patterns = branches.map(({ end: { pattern } }) => [
    pattern.key,
    pattern.shape,
  ]);
  return (
    <PathMap
      mode={line.mode}
      queryKey={['branch paths', patterns]}
      read={(timetable) => branchPaths(timetable, direction)}
      stops={stops}
    />
  );
});
