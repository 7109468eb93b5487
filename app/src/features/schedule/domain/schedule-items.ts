import type {
  GroupSchedule,
  ListedDeparture,
  StopSchedule,
} from '@offline-transit/timetable/queries';

/** Past this many groups, a station opens on its next departures. */
const MANY_GROUPS = 12;
/** So few groups open unfolded. */
const FEW_GROUPS = 2;
const SOONEST_SHOWN = 6;
const SOONEST_PER_TAP = 12;
const FOLDED_TIMES = 3;
const TIMES_PER_TAP = 20;

/** Stands for the mixed list where taps are counted by group. */
export const SOONEST = -1;

/** How often each list has been unfolded, by its group's order. */
export type Unfolded = Readonly<Record<number, number>>;

export interface GroupItem {
  kind: 'group';
  schedule: GroupSchedule;
  /** 0 where it is folded. */
  unfolded: number;
  shown: ListedDeparture[];
}

export type ScheduleItem =
  | { kind: 'section'; title: 'soonest' | 'byLine' }
  | GroupItem
  | { kind: 'departure'; departure: ListedDeparture }
  | { kind: 'later' };

/** The rows of Stop Schedule. */
export function scheduleItems(
  { groups, departures }: StopSchedule,
  taps: Unfolded,
): ScheduleItem[] {
  const grouped = groups.map((schedule): GroupItem => {
    const unfolded =
      taps[schedule.group.order] ?? Number(groups.length <= FEW_GROUPS);
    const count = unfolded * TIMES_PER_TAP || FOLDED_TIMES;
    const shown = schedule.departures.slice(0, count);
    return { kind: 'group', schedule, unfolded, shown };
  });
  if (groups.length <= MANY_GROUPS || departures.length === 0) return grouped;
  const count = SOONEST_SHOWN + (taps[SOONEST] ?? 0) * SOONEST_PER_TAP;
  return [
    { kind: 'section', title: 'soonest' },
    ...departures
      .slice(0, count)
      .map((departure): ScheduleItem => ({ kind: 'departure', departure })),
    ...(departures.length > count ? [{ kind: 'later' } as const] : []),
    { kind: 'section', title: 'byLine' },
    ...grouped,
  ];
}
