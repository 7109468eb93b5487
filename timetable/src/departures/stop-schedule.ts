import { memoize } from 'es-toolkit/function/memoize';
import {
  listedCoverage,
  type ListedCoverage,
} from '../calendar/listed-coverage';
import { serviceDaysTouching } from '../calendar/service-days';
import { dayOfWhen, nightEnd, tonight, type When } from '../calendar/tonight';
import {
  dateOf,
  startOfMinute,
  type Day,
  type Instant,
  type IsoDate,
} from '../time/dates';
import { emptyList, type EmptyList } from './empty-list';
import {
  directionSchedules,
  type DayView,
  type GroupSchedule,
} from './group-schedules';
import { inTimeOrder, serviceDayDepartures } from './service-day';
import { feedsOf, type StopCalls } from './stop-calls';

export type { EmptyReason } from './empty-list';
export type {
  DayView,
  GroupSchedule,
  ListedDeparture,
} from './group-schedules';

/** Its `ends.allNight` holds where any of its lines and directions' does. */
export interface StopSchedule extends DayView {
  date: IsoDate;
  from: Instant;
  /** By line and direction, the usual destination first, at any moment. */
  groups: GroupSchedule[];
  /** Some line and direction does not run all night. */
  stopsAtNight: boolean;
  coverage: ListedCoverage;
  /** Why there are no `departures`, and the next one after them. */
  empty: EmptyList | undefined;
}

/**
 * What leaves a stop from a moment on, or from a date's first departure. The
 * current minute still counts.
 */
export function stopSchedule(stopCalls: StopCalls, when: When): StopSchedule {
  const { timetable } = stopCalls;
  const { header, zone } = timetable;
  const departuresOn = memoize((each: Day) =>
    serviceDayDepartures(stopCalls, each),
  );
  const day = dayOfWhen(zone, when);
  const date = dateOf(day);
  const serviceDay = departuresOn(day);
  const from = startOfMinute(
    typeof when === 'string'
      ? (serviceDay[0]?.at ?? nightEnd(zone, day))
      : when,
  );

  const dateEnd = zone.midnight(day + 1);
  const others = [...serviceDaysTouching(timetable, from, dateEnd - 1)]
    .filter((other) => other.day !== day)
    .flatMap((other) => departuresOn(other.day))
    .filter(({ at }) => at >= from && at < dateEnd);
  // Where two service days repeat a departure, the running day's one stays.
  const rest = serviceDay.filter(({ at }) => at >= from);
  const listed = others[0] ? inTimeOrder(others.concat(rest)) : rest;

  const directions = directionSchedules(stopCalls, departuresOn, {
    when,
    from,
    listed,
  });
  const coverage = listedCoverage(header, feedsOf(stopCalls), date, listed);
  return {
    date,
    from,
    departures: listed,
    serviceDay,
    ends: {
      ...tonight(timetable, when, departuresOn),
      allNight: directions.some(({ ends }) => ends.allNight),
    },
    groups: directions.flatMap(({ groups }) => groups),
    stopsAtNight: directions.some(({ ends }) => !ends.allNight),
    coverage,
    empty: listed[0]
      ? undefined
      : emptyList(stopCalls, departuresOn, { day, from, coverage }),
  };
}
