import {
  findLine,
  lineRef,
  rematchLine,
  type Line,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import { useTimetable } from '@/core/database';
import { useLinkParams } from '@/core/use-link-params';
import { useLinkedQuery } from '@/core/use-linked-query';

/** The one of the stop's lines that the link names, if any. */
export function useLineFilter(
  stopCalls: StopCalls | undefined,
): Line | undefined {
  const { line: id = '' } = useLinkParams();
  // Until the query answers, the screen would show every line.
  const atOnce = findLine(useTimetable(), id);
  const { data: linked = atOnce } = useLinkedQuery<Line>(['line-filter'], {
    ids: { line: id },
    find: async (timetable) => findLine(timetable, id),
    rematch: async (timetable, line) => rematchLine(timetable, lineRef(line)),
    idsOf: (line) => ({ line: line.id }),
  });
  if (!stopCalls || !linked) return undefined;
  // Just after a sync, the two may still be of different schedules.
  const line = rematchLine(stopCalls.timetable, lineRef(linked));
  return stopCalls.lines.find((each) => each === line);
}
