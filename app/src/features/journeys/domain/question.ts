import {
  loadStopCalls,
  planJourneys,
  stopSchedule,
  stopsOf,
  type JourneyPlan,
  type JourneySearch,
  type JourneyTime,
  type Pause,
  type StopSchedule,
  type Timetable,
  type When,
} from '@offline-transit/timetable/queries';
import {
  DAY,
  HOUR,
  MINUTE,
  dateOf,
  type Instant,
  type IsoDate,
} from '@offline-transit/timetable/time';

/** Leave at, Arrive by and Last trip. */
export const AIMS = ['leave', 'arrive', 'last'] as const;

export type Aim = (typeof AIMS)[number];

export type JourneyEnds = Pick<JourneySearch, 'from' | 'to' | 'mode'>;

export interface Question extends JourneyEnds {
  aim: Aim;
  when: When;
}

/** The spec's list, and what was asked of the router for it. */
export interface Listing extends JourneyPlan {
  time: JourneyTime;
  /** The moment asked about, or a date's first departure. */
  start: Instant;
}

/** What the date and time pickers hold. */
interface Picked {
  when: When;
  date: IsoDate;
  /** Nothing has been picked. */
  isNow: boolean;
  now: Instant;
  today: IsoDate;
}

const LAST_MINUTE = DAY / MINUTE - 1;

/** What the pickers mean for an aim. Nobody asks to arrive by now. */
export function whenFor(
  aim: Aim,
  { when, isNow, now, date, today }: Picked,
): When {
  if (aim === 'last') return date === today ? now : date;
  return aim === 'arrive' && isNow ? now + 2 * HOUR : when;
}

async function originSchedule(
  timetable: Timetable,
  { from: station, mode, when }: Question,
): Promise<StopSchedule> {
  const stops = await stopsOf(timetable, station);
  const only = mode === 'all' ? undefined : mode;
  const calls = await loadStopCalls(timetable, { station, stops }, only);
  return stopSchedule(calls, when);
}

/** A date without a time is left at its first departure, and arrived by its end. */
async function timeOf(
  timetable: Timetable,
  question: Question,
): Promise<Pick<Listing, 'time' | 'start'>> {
  const { aim, when } = question;
  if (aim === 'last') {
    const { ends, date, from } = await originSchedule(timetable, question);
    // By day, where service has yet to start, last night's is of no use.
    const lastOn = ends.byDay && ends.ended ? date : dateOf(ends.day);
    return { time: { lastOn }, start: from };
  }
  if (aim === 'arrive') {
    const start =
      typeof when === 'number'
        ? when
        : timetable.zone.instantOf({ date: when, minutes: LAST_MINUTE });
    return { time: { arrivingBy: start }, start };
  }
  const start =
    typeof when === 'number'
      ? when
      : (await originSchedule(timetable, question)).from;
  return { time: { leavingAt: start }, start };
}

export async function listFor(
  timetable: Timetable,
  question: Question,
  pause: Pause,
): Promise<Listing> {
  const { from, to, mode } = question;
  const asked = await timeOf(timetable, question);
  const search = { from, to, mode, pause, ...asked.time };
  return { ...(await planJourneys(timetable, search)), ...asked };
}
