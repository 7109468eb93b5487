import { memoize } from 'es-toolkit/function/memoize';
import type { Timetable } from '../tables/timetable';
import {
  HOUR,
  dateOf,
  dayOf,
  startOfMinute,
  type Day,
  type Instant,
  type IsoDate,
} from '../time/dates';
import type { Zone } from '../time/zone';
import { serviceDaysTouching } from './service-days';

/** A moment, or a date picked without a time: that service day from its start. */
export type When = Instant | IsoDate;

/** A night lasts from midnight to this many minutes after. */
const NIGHT_MINUTES = 5 * 60;
/** Up to this wait, nobody is stranded. */
export const LONGEST_NIGHT_GAP = HOUR;

interface Timed {
  at: Instant;
}

/** What leaves on a service day, in time order. */
export type TimesOn<T> = (day: Day) => readonly T[];

/** The first and the last that a rider needs to know. */
export interface Ends<T> {
  /** The running service day. */
  day: Day;
  /** The running day's, or the coming one where `overnight` or `ended`. */
  first: T | undefined;
  /** The running day's, also once it has left. */
  last: T | undefined;
  /** The running day is an earlier one than the date's. */
  overnight: boolean;
  /** Overnight, but past 05:00: the date's own first is a late one. */
  byDay: boolean;
  /** `last` has left. */
  ended: boolean;
  /** Of the night that the moment lies in, or else the coming one. */
  allNight: boolean;
}

export function dayOfWhen(zone: Zone, when: When): Day {
  return dayOf(typeof when === 'string' ? when : zone.wallTime(when).date);
}

/** The end of the night that begins a date. */
export function nightEnd(zone: Zone, day: Day): Instant {
  return zone.instantOf({ date: dateOf(day), minutes: NIGHT_MINUTES });
}

/** True from midnight to the end of the night. */
export function isNight(zone: Zone, when: When): boolean {
  return (
    typeof when === 'number' && zone.wallTime(when).minutes < NIGHT_MINUTES
  );
}

/**
 * True where the night that begins a date has no gap of over an hour.
 *
 * @param since Looks only from this instant on.
 */
export function runsAllNight(
  timetable: Timetable,
  night: Day,
  timesOn: TimesOn<Timed>,
  since: Instant = timetable.zone.midnight(night),
): boolean {
  const [from, until] = [startOfMinute(since), nightEnd(timetable.zone, night)];
  const times = [from, until];
  for (const { day } of serviceDaysTouching(timetable, from, until)) {
    for (const { at } of timesOn(day)) {
      if (at >= until) break;
      if (at > from) times.push(startOfMinute(at));
    }
  }
  return times
    .sort((a, b) => a - b)
    .every((at, i) => at - (times[i - 1] ?? at) <= LONGEST_NIGHT_GAP);
}

/**
 * True where the next service day takes over from a day's last departure, with
 * no gap of over an hour from there to the end of the night.
 */
export function handsOver(
  timetable: Timetable,
  day: Day,
  timesOn: TimesOn<Timed>,
): boolean {
  const last = timesOn(day).at(-1);
  const next = last && timesOn(day + 1).find(({ at }) => at > last.at);
  if (!next || next.at - last.at > LONGEST_NIGHT_GAP) return false;
  return runsAllNight(timetable, day + 1, timesOn, last.at);
}

/**
 * A service day runs until the later of its last departure and the next day's
 * first or, where the next day has none, the end of the night.
 */
function runningDay(
  timetable: Timetable,
  when: When,
  timesOn: TimesOn<Timed>,
): Day {
  const { zone } = timetable;
  const today = dayOfWhen(zone, when);
  if (typeof when === 'string') return today;
  const from = startOfMinute(when);
  for (const { day } of serviceDaysTouching(timetable, from, from)) {
    const last = day < today ? timesOn(day).at(-1) : undefined;
    if (last && last.at >= from) return day;
  }
  const handover = timesOn(today)[0]?.at ?? nightEnd(zone, today);
  const waiting = from < startOfMinute(handover) && timesOn(today - 1)[0];
  return waiting ? today - 1 : today;
}

/**
 * Decides what "tonight" is, for every screen.
 *
 * @param timesOn Of a line and direction, or of a whole stop.
 * @param partOn Some of those, such as a short working's, to give the ends of.
 */
export function tonight<T extends Timed>(
  timetable: Timetable,
  when: When,
  timesOn: TimesOn<T>,
  partOn?: TimesOn<T>,
): Ends<T> {
  const { zone } = timetable;
  const wholeOn = memoize(timesOn);
  const ownOn = partOn ?? wholeOn;
  const today = dayOfWhen(zone, when);
  const running = runningDay(timetable, when, wholeOn);
  // A part that did not run last night has only today's ends to give.
  const day = ownOn(running)[0] ? running : today;
  const last = ownOn(day).at(-1);
  const overnight = day < today;
  const ended =
    typeof when === 'number' && !!last && last.at < startOfMinute(when);
  const inNight = isNight(zone, when);
  return {
    day,
    first: ownOn(overnight || ended ? day + 1 : day)[0],
    last,
    overnight,
    byDay: overnight && !inNight,
    ended,
    allNight: runsAllNight(timetable, inNight ? today : today + 1, ownOn),
  };
}
