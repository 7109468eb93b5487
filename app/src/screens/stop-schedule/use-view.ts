import {
  groupsLeaving,
  onlyLine,
  type HeadsignGroup,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import { router } from 'expo-router';
import { useState } from 'react';
import { useLinkParams } from '@/core/use-link-params';
import { spokenGroup } from '@/core/wording';
import type { LineChoice } from '@/features/schedule';

interface ScheduleView extends LineChoice {
  wholeDay: boolean;
  choose(choice: LineChoice): void;
  /** @param start What the poster shows, as far as the rider has not chosen. */
  toggle(start: HeadsignGroup | undefined): void;
}

/** What Stop Schedule shows. The whole day is always of one line and direction. */
export function useView(
  stopCalls: StopCalls,
  chosen: LineChoice,
): ScheduleView {
  const wholeDay = useLinkParams().view === 'day';
  // By its words, since a sync makes every group anew.
  const [start, setStart] = useState<string>();
  const { line, direction } = chosen;
  const groups = wholeDay
    ? groupsLeaving(line ? onlyLine(stopCalls, line, direction) : stopCalls)
    : [];
  const shown =
    groups.find((group) => spokenGroup(group) === start) ?? groups[0] ?? chosen;
  return {
    wholeDay,
    line: shown.line,
    direction: shown.direction,
    choose: (next) =>
      router.setParams({
        line: next.line?.id,
        direction: next.direction?.toString(),
      }),
    toggle(group) {
      setStart(group && spokenGroup(group));
      router.setParams({ view: wholeDay ? undefined : 'day' });
    },
  };
}
