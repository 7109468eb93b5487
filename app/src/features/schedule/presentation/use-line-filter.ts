import {
  groupsLeaving,
  lineRef,
  rematchLine,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import { useTimetable } from '@/core/database';
import { useLinkParams } from '@/core/use-link-params';
import { useLinkedQuery } from '@/core/use-linked-query';
import {
  linkedLine,
  rematchLinkedLine,
  withWay,
  type LineChoice,
  type LinkedLine,
} from '../domain/line-filter';

/** The link's line and direction, as far as they leave from the stop. */
export function useLineFilter(stopCalls: StopCalls | undefined): LineChoice {
  const { line: id = '', direction: side = '' } = useLinkParams();
  const ids = { line: id, direction: side };
  // Until the query answers, the link is taken at its word.
  const atOnce = linkedLine(useTimetable(), ids);
  const query = useLinkedQuery<LinkedLine>(['line-filter'], {
    ids,
    find: (timetable) => withWay(timetable, linkedLine(timetable, ids)),
    rematch: rematchLinkedLine,
    idsOf: ({ line, direction }) => ({
      line: line.id,
      direction: String(direction ?? ''),
    }),
  });
  const { data: linked = atOnce } = query;
  if (!stopCalls || !linked) return {};
  // Just after a sync, the two may still be of different schedules.
  const line = rematchLine(stopCalls.timetable, lineRef(linked.line));
  if (!line || !stopCalls.lines.includes(line)) return {};
  const leaving = groupsLeaving(stopCalls).find(
    (group) => group.line === line && group.direction === linked.direction,
  );
  return { line, direction: leaving?.direction };
}
