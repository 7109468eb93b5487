import { momentOf, serviceDayStart, shiftDate } from './clock';
import { serviceOf, type Span } from './runs';
import type { PlainSchedule } from './schedule';
import { within, type PlainSearch } from './search';

const HOUR = 3600;

export interface PlainQuestion {
  /** Any stop of each station. */
  from: string;
  to: string;
  mode: 'rail' | 'bus' | 'all';
  kind: 'leave' | 'arrive' | 'last';
  date: string;
  time: string;
  maxChanges: number;
  maxWalk: number;
}

/** So many hours from the time asked, forwards or back. */
export function spanOf(
  { timezone }: PlainSchedule,
  { kind, date, time }: PlainQuestion,
  hours: number,
): Span {
  if (kind === 'last') {
    return [serviceDayStart(timezone, date) + (24 - hours) * HOUR, Infinity];
  }
  const at = momentOf(timezone, date, time);
  return kind === 'leave'
    ? [at, at + hours * HOUR]
    : [at + 59 - hours * HOUR, at + 59];
}

export function searchFor(
  schedule: PlainSchedule,
  question: PlainQuestion,
): PlainSearch {
  const { kind, date, mode, maxChanges, maxWalk } = question;
  const dates = [kind === 'leave' ? 2 : -2, 0].flatMap((days) =>
    schedule.serviceDatesAround(shiftDate(date, days)),
  );
  const day = spanOf(schedule, question, 24);
  return {
    schedule,
    service: serviceOf(
      schedule,
      mode,
      kind === 'last' ? [date] : [...new Set(dates)],
    ),
    from: schedule.network.stationOf(question.from),
    to: schedule.network.stationOf(question.to),
    maxChanges,
    maxWalk,
    span: spanOf(schedule, question, 48),
    inTime: ({ departure, arrival }) =>
      kind === 'last' || within(kind === 'leave' ? departure : arrival, day),
  };
}
