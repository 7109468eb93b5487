import type { Feed, Header } from '@offline-transit/timetable/format';
import { coverageOf, servesFully } from '@offline-transit/timetable/queries';
import { addDays, dayOf, type IsoDate } from '@offline-transit/timetable/time';
import { range } from 'es-toolkit/math/range';

const WARNING_DAYS = 7;

/** Where a schedule fails its rider, today or within a week. */
export type Standing =
  | { kind: 'good' | 'notToday' }
  /** `date` is its last, or the last before the gap. */
  | { kind: 'outdated' | 'ending' | 'gap'; date: IsoDate };

export function standingOf(
  { feeds, validUntil }: Pick<Header, 'feeds' | 'validUntil'>,
  today: IsoDate,
): Standing {
  if (validUntil < today) return { kind: 'outdated', date: validUntil };
  if (!coverageOf(feeds, today).covered) return { kind: 'notToday' };
  for (const ahead of range(WARNING_DAYS + 1)) {
    const date = addDays(today, ahead);
    if (date === validUntil) return { kind: 'ending', date };
    const goesOn = coverageOf(feeds, addDays(date, 1)).covered;
    if (!goesOn) return { kind: 'gap', date };
  }
  return { kind: 'good' };
}

function isThinWeek(feed: Feed, from: IsoDate): boolean {
  const week = range(7).map((day) => coverageOf([feed], addDays(from, day)));
  const thin = week.filter((date) => date.thin.length > 0);
  return 2 * thin.length > week.filter((date) => date.covered).length;
}

/**
 * Whether the feed has its real timetable for a date. A holiday is part of it;
 * a calendar that only runs on thinly is not, even on its usual day off.
 */
export function isRunning(feed: Feed, date: IsoDate): boolean {
  if (!coverageOf([feed], date).covered) return false;
  if (!isThinWeek(feed, date)) return true;
  return servesFully(feed, dayOf(date)) && !isThinWeek(feed, addDays(date, -6));
}
