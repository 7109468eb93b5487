import { groupBy } from 'es-toolkit/array/groupBy';
import { memoize } from 'es-toolkit/function/memoize';
import {
  dayOfWhen,
  handsOver,
  isNight,
  nightEnd,
  runsAllNight,
  tonight,
  type Ends,
  type TimesOn,
  type When,
} from '../calendar/tonight';
import { directionKey } from '../network/pattern';
import { HOUR, dayOf, type Day, type Instant } from '../time/dates';
import { inTimeOrder, type Departure } from './service-day';
import { groupsLeaving, type StopCalls } from './stop-calls';
import type { HeadsignGroup } from './via';

/** How long before midnight a night's first times are. */
const LATE_EVENING = 2 * HOUR;

export interface ListedDeparture extends Departure {
  /** On a `last` one: its line and direction runs on to the end of that night. */
  runsOn?: boolean;
}

/** A stop's departures, or one group's, as seen from a moment. */
export interface DayView {
  /** The rest of the service day, and other days' departures on this date. */
  departures: ListedDeparture[];
  /** The date's whole service day, whatever the moment. */
  serviceDay: readonly ListedDeparture[];
  ends: Ends<ListedDeparture>;
}

/**
 * Its `departures` run on into the next service day wherever that has one among
 * them or the line runs all night, so its next few are always the true ones.
 */
export interface GroupSchedule extends DayView {
  group: HeadsignGroup;
  /** While it is still that night: the day before's, from its late evening. */
  nightBefore: readonly ListedDeparture[];
}

/** The groups of one line and direction, which share their night. */
export interface DirectionSchedule {
  ends: Ends<ListedDeparture>;
  groups: GroupSchedule[];
}

/** Splits each service day once, by a key of the departures' groups. */
function split(
  departuresOn: TimesOn<Departure>,
  keyOf: (group: HeadsignGroup) => number,
): (group: HeadsignGroup) => TimesOn<ListedDeparture> {
  const partsOn = memoize((day: Day) =>
    groupBy(departuresOn(day), ({ group }) => keyOf(group)),
  );
  return (group) => (day) => partsOn(day)[keyOf(group)] ?? [];
}

/** Not so a short working that only ran in the daytime of the day before. */
function matters(schedule: GroupSchedule): boolean {
  const { departures, serviceDay, nightBefore, ends } = schedule;
  const runs = departures[0] ?? serviceDay[0] ?? nightBefore[0];
  return !!runs || !!ends.last?.lastOfLine;
}

/** In the groups' fixed order. */
export function directionSchedules(
  stopCalls: StopCalls,
  departuresOn: TimesOn<Departure>,
  { when, from, listed }: { when: When; from: Instant; listed: Departure[] },
): DirectionSchedule[] {
  const { timetable } = stopCalls;
  const day = dayOfWhen(timetable.zone, when);
  const dawn = nightEnd(timetable.zone, day + 1);
  const evening = timetable.zone.midnight(day) - LATE_EVENING;
  const inNight = isNight(timetable.zone, when);
  const ofDirection = split(departuresOn, directionKey);
  const ofGroup = split(departuresOn, ({ order }) => order);
  const listedBy = groupBy(listed, ({ group }) => group.order);

  const directionOf = (groups: HeadsignGroup[]): DirectionSchedule => {
    const timesOn = ofDirection(groups[0]!);
    const allNight = memoize((each: Day) =>
      runsAllNight(timetable, each + 1, timesOn),
    );
    const runsOn = ({ serviceDate, lastOfLine }: Departure): boolean =>
      allNight(dayOf(serviceDate)) ||
      (lastOfLine && handsOver(timetable, dayOf(serviceDate), timesOn));
    const schedules = groups.map((group): GroupSchedule => {
      const ownOn = ofGroup(group);
      const own: ListedDeparture[] = listedBy[group.order] ?? [];
      const until = allNight(day) ? dawn : (own.at(-1)?.at ?? from);
      const onward = ownOn(day + 1).filter(
        ({ at }) => at >= from && at < until,
      );
      const departures: ListedDeparture[] = onward[0]
        ? inTimeOrder([...own, ...onward])
        : own;
      const serviceDay = ownOn(day);
      const ends = tonight(timetable, when, timesOn, ownOn);
      const dayBefore = inNight || ends.overnight ? ownOn(day - 1) : [];
      const nightBefore = dayBefore.filter(({ at }) => at >= evening);
      for (const each of [departures, serviceDay, dayBefore].flat()) {
        if (each.last) each.runsOn = runsOn(each);
      }
      return { group, departures, serviceDay, nightBefore, ends };
    });
    return {
      ends: tonight(timetable, when, timesOn),
      groups: schedules.filter(matters),
    };
  };
  return Object.values(groupBy(groupsLeaving(stopCalls), directionKey))
    .map(directionOf)
    .filter(({ groups }) => groups.length > 0);
}
