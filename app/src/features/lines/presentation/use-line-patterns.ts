import {
  findLine,
  lineRef,
  loadLinePatterns,
  rematchLine,
  type Line,
  type LinePatterns,
  type Timetable,
} from '@offline-transit/timetable/queries';
import type { TimetableQuery } from '@/core/database';
import { useLinkParams } from '@/core/use-link-params';
import { useLinkedQuery } from '@/core/use-linked-query';

const patternsOf = async (
  timetable: Timetable,
  line: Line | undefined,
): Promise<LinePatterns | undefined> =>
  line && loadLinePatterns(timetable, line);

/** The stops and trips of the link's line. */
export function useLinePatterns(): TimetableQuery<LinePatterns> {
  const { id = '' } = useLinkParams();
  return useLinkedQuery<LinePatterns>(['line'], {
    ids: { id },
    find: (timetable) => patternsOf(timetable, findLine(timetable, id)),
    rematch: (timetable, { line }) =>
      patternsOf(timetable, rematchLine(timetable, lineRef(line))),
    idsOf: ({ line }) => ({ id: line.id }),
  });
}
