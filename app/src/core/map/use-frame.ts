import type { Point } from '@offline-transit/timetable/geo';
import { networkCorners, type Mode } from '@offline-transit/timetable/queries';
import { useTimetableQuery } from '@/core/database';

/**
 * The points to fit: `frame`, or without one the mode's busy part. Empty
 * where the mode has no stops, and undefined until that is known.
 */
export function useFrame(
  mode: Mode,
  frame: readonly Point[] = [],
): readonly Point[] | undefined {
  const given = frame.length > 0;
  const { data } = useTimetableQuery(
    ['corners', mode, given],
    async (timetable) => (given ? undefined : networkCorners(timetable, mode)),
  );
  return given ? frame : (data ?? undefined);
}
