import {
  MINUTE,
  dayOf,
  startOfMinute,
  weekdayOf,
  type Instant,
  type IsoDate,
} from '@offline-transit/timetable/time';
import { t } from '@/core/strings';

// Dates are worded from integers: Hermes's Intl cannot be trusted with zones.
const WEEKDAYS = {
  long: t('time.weekdays').split(','),
  short: t('time.weekdaysShort').split(','),
};
const MONTHS = {
  long: t('time.months').split(','),
  short: t('time.monthsShort').split(','),
};

type Length = 'long' | 'short';

export function weekdayText(date: IsoDate, length: Length = 'long'): string {
  return WEEKDAYS[length][weekdayOf(dayOf(date))]!;
}

/** "24 Jan", or "24 January". */
export function dayAndMonth(date: IsoDate, length: Length): string {
  const month = MONTHS[length][Number(date.slice(5, 7)) - 1]!;
  return `${Number(date.slice(8))} ${month}`;
}

/** "Sat 24 Jan", or "Saturday 24 January". */
export function dayText(date: IsoDate, length: Length = 'short'): string {
  return `${weekdayText(date, length)} ${dayAndMonth(date, length)}`;
}

/** "24 Jan 2026". */
export function dateText(date: IsoDate): string {
  return `${dayAndMonth(date, 'short')} ${date.slice(0, 4)}`;
}

/** Whole minutes between the two times as clocks show them. */
export function minutesBetween(from: Instant, to: Instant): number {
  return (startOfMinute(to) - startOfMinute(from)) / MINUTE;
}

/** The current minute still counts as to come. */
export function hasLeft(at: Instant, now: Instant): boolean {
  return minutesBetween(now, at) < 0;
}

/** "4 min", "1 h 20 min". */
export function durationText(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return t('time.minutes', { count: minutes });
  if (minutes === 0) return t('time.hours', { count: hours });
  return t('time.hoursMinutes', { hours, minutes });
}

/** "4 minutes", "1 hour 20 minutes". */
export function spokenDuration(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const minutesText = t('time.spokenMinutes', { count: minutes });
  if (hours === 0) return minutesText;
  const hoursText = t('time.spokenHours', { count: hours });
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** "now", "in 4 min". */
export function waitText(minutes: number, word = durationText): string {
  return minutes <= 0
    ? t('time.leavingNow')
    : t('time.in', { duration: word(minutes) });
}
