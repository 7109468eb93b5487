/** A calendar date as `YYYY-MM-DD`. */
export type IsoDate = string;

/** A calendar date as days since 1970-01-01. */
export type Day = number;

/** Seconds since 1970-01-01T00:00Z. */
export type Instant = number;

export const MINUTE = 60;
export const HOUR = 3600;
export const DAY = 86_400;

export function dayOf(date: IsoDate): Day {
  return Date.parse(`${date}T00:00:00Z`) / (DAY * 1000);
}

export function dateOf(day: Day): IsoDate {
  // `toISOString` would first load the device's time zone, which is slow.
  const date = new Date(day * DAY * 1000);
  const year = String(date.getUTCFullYear()).padStart(4, '0');
  return `${year}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

/** True for a real date in the form `YYYY-MM-DD`. */
export function isIsoDate(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text)) return false;
  const day = dayOf(text);
  return Number.isInteger(day) && dateOf(day) === text;
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return dateOf(dayOf(date) + days);
}

/** 0 is Monday. */
export function weekdayOf(day: Day): number {
  return (((day + 3) % 7) + 7) % 7;
}

/** Minutes after midnight for `HH:MM`, or undefined if it is no time of day. */
export function parseClock(text: string): number | undefined {
  const match = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(text);
  return match ? Number(match[1]) * 60 + Number(match[2]) : undefined;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `HH:MM` for minutes after midnight. */
export function clockText(minutes: number): string {
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

export function startOfMinute(at: Instant): Instant {
  return Math.floor(at / MINUTE) * MINUTE;
}
