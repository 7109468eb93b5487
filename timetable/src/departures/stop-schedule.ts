import { memoize } from 'es-toolkit/function/memoize';
import {
  listedCoverage,
  type ListedCoverage,
} from '../calendar/listed-coverage';
import { serviceDaysTouching } from '../calendar/service-days';
import { canBoard } from '../network/pattern';
import {
  dayOf,
  startOfMinute,
  type Day,
  type Instant,
  type IsoDate,
} from '../time/dates';
import { feedsOf, type StopCalls } from './stop-calls';
import {
  inTimeOrder,
  serviceDayDepartures,
  type Departure,
} from './service-day';
import type { HeadsignGroup } from './via';

/** How far ahead to look for the next departure of a seasonal line. */
const NEXT_DEPARTURE_DAYS = 370;

/** A stop's departures, or one group's, as seen from a moment. */
export interface DayView {
  /** The rest of the service day, and other days' departures on this date. */
  departures: Departure[];
  /** The date's whole service day, whatever the moment. */
  serviceDay: Departure[];
  /** The last of an earlier service day, until it has left. */
  overnightLast?: Departure;
}

export interface GroupSchedule extends DayView {
  group: HeadsignGroup;
}

export type EmptyReason =
  'not-covered' | 'arrivals-only' | 'no-service' | 'no-more';

export interface StopSchedule extends DayView {
  date: IsoDate;
  from: Instant;
  /** By next departure; those that have ended for the day come last. */
  groups: GroupSchedule[];
  coverage: ListedCoverage;
  /** Why there are no `departures`, and the next one after them. */
  empty: { reason: EmptyReason; next: Departure | undefined } | undefined;
}

/** What leaves a stop from a moment on. The current minute still counts. */
export function stopSchedule(
  stopCalls: StopCalls,
  moment: Instant,
): StopSchedule {
  const { timetable } = stopCalls;
  const { header, zone } = timetable;
  const from = startOfMinute(moment);
  const { date } = zone.wallTime(from);
  const day = dayOf(date);
  const dateEnd = zone.midnight(day + 1);

  const serviceDay = serviceDayDepartures(stopCalls, day);
  const listed: Departure[] = [];
  const overnightLasts: Departure[] = [];
  const touching = serviceDaysTouching(timetable, from, dateEnd - 1);
  for (const { day: other } of touching) {
    if (other === day) continue;
    for (const departure of serviceDayDepartures(stopCalls, other)) {
      if (departure.at < from || departure.at >= dateEnd) continue;
      listed.push(departure);
      if (other < day && departure.last) overnightLasts.push(departure);
    }
  }

  // Where two service days repeat a departure, the running day's one stays.
  const rest = serviceDay.filter(({ at }) => at >= from);
  const departures = listed[0] ? inTimeOrder(listed.concat(rest)) : rest;
  const overnight = inTimeOrder(overnightLasts);
  const coverage = listedCoverage(header, feedsOf(stopCalls), date, departures);
  return {
    date,
    from,
    departures,
    serviceDay,
    overnightLast: overnight.at(-1),
    groups: groupSchedules(departures, serviceDay, overnight),
    coverage,
    empty:
      departures.length > 0
        ? undefined
        : {
            reason: emptyReason(stopCalls, day, serviceDay, coverage),
            next: coverage.covered
              ? nextDeparture(stopCalls, from, dayOf(coverage.until))
              : undefined,
          },
  };
}

function groupSchedules(
  departures: readonly Departure[],
  serviceDay: readonly Departure[],
  overnightLasts: readonly Departure[],
): GroupSchedule[] {
  const schedules = new Map<HeadsignGroup, GroupSchedule>();
  const scheduleOf = memoize(
    (group: HeadsignGroup): GroupSchedule => ({
      group,
      departures: [],
      serviceDay: [],
    }),
    { cache: schedules },
  );
  for (const each of departures) scheduleOf(each.group).departures.push(each);
  for (const each of serviceDay) scheduleOf(each.group).serviceDay.push(each);
  for (const each of overnightLasts)
    scheduleOf(each.group).overnightLast = each;
  return [...schedules.values()];
}

function emptyReason(
  stopCalls: StopCalls,
  day: Day,
  serviceDay: readonly Departure[],
  coverage: ListedCoverage,
): EmptyReason {
  if (!coverage.covered) return 'not-covered';
  if (serviceDay.length > 0) return 'no-more';
  const arrives = stopCalls.calls.some(
    (call) => call.pattern.trips.servicesOn(day).length,
  );
  return arrives || !stopCalls.calls.some(canBoard)
    ? 'arrivals-only'
    : 'no-service';
}

function nextDeparture(
  stopCalls: StopCalls,
  from: Instant,
  lastCovered: Day,
): Departure | undefined {
  const { timetable } = stopCalls;
  const { zone } = timetable;
  const today = dayOf(zone.wallTime(from).date);
  const lastDay = Math.min(lastCovered, today + NEXT_DEPARTURE_DAYS);
  const until = zone.serviceDayStart(lastDay);
  let next: Departure | undefined;
  for (const { day, start } of serviceDaysTouching(timetable, from, until)) {
    if (next && start > next.at) break;
    const first = serviceDayDepartures(stopCalls, day).find(
      ({ at }) => at >= from,
    );
    if (first && (!next || first.at < next.at)) next = first;
  }
  return next;
}
