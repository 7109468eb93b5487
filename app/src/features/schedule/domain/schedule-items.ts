import type {
  Departure,
  GroupSchedule,
  StopSchedule,
} from '@offline-transit/timetable/queries';

/** Past this many groups, a station opens on its next departures. */
const MANY_GROUPS = 12;
const SOONEST_SHOWN = 8;
const SHOWN_AT_FIRST = 3;
const SHOWN_ALONE = 10;
const SHOWN_PER_TAP = 12;

/** Stands for the mixed list where taps on "Later" are counted by group. */
const SOONEST = -1;

export type ScheduleItem =
  | { kind: 'section'; title: 'soonest' | 'byLine' }
  | { kind: 'group'; schedule: GroupSchedule }
  | { kind: 'departure'; departure: Departure; named: boolean }
  | { kind: 'later'; list: number; headsign?: string };

/** The rows of the Next view. `taps` counts each list's taps on "Later". */
export function scheduleItems(
  { groups, departures }: StopSchedule,
  taps: Readonly<Record<number, number>>,
): ScheduleItem[] {
  const rows = (
    all: Departure[],
    list: number,
    atFirst: number,
    headsign?: string,
  ): ScheduleItem[] => {
    const count = atFirst + (taps[list] ?? 0) * SHOWN_PER_TAP;
    const shown = all.slice(0, count).map((departure): ScheduleItem => ({
      kind: 'departure',
      departure,
      named: list === SOONEST,
    }));
    return all.length > count
      ? [...shown, { kind: 'later', list, headsign }]
      : shown;
  };
  const atFirst = groups.length === 1 ? SHOWN_ALONE : SHOWN_AT_FIRST;
  const grouped = groups.flatMap((schedule): ScheduleItem[] => [
    { kind: 'group', schedule },
    ...rows(
      schedule.departures,
      schedule.group.order,
      atFirst,
      schedule.group.headsign,
    ),
  ]);
  if (groups.length <= MANY_GROUPS || departures.length === 0) return grouped;
  return [
    { kind: 'section', title: 'soonest' },
    ...rows(departures, SOONEST, SOONEST_SHOWN),
    { kind: 'section', title: 'byLine' },
    ...grouped,
  ];
}
