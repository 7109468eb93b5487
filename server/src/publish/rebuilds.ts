import type { Header } from '@offline-transit/timetable/format';
import { coverageOf } from '@offline-transit/timetable/queries';
import {
  HOUR,
  MINUTE,
  Zone,
  addDays,
  dayOf,
  type IsoDate,
} from '@offline-transit/timetable/time';
import { range } from 'es-toolkit';

const DAYS_AHEAD = 7;

interface RebuildOptions {
  /** Resolves to whether it succeeded. */
  rebuild(): Promise<boolean>;
  header(): Header;
  /** False where the build just before failed. */
  succeeded: boolean;
}

/**
 * Rebuilds a minute after each of the agency's midnights, and hourly after a
 * failure or while a feed's next edition is overdue.
 */
export function keepRebuilding(options: RebuildOptions): void {
  const now = Date.now() / 1000;
  const header = options.header();
  const zone = new Zone(header.timezone, header.offsets);
  const today = zone.wallTime(now).date;
  const wait = Math.min(
    zone.midnight(dayOf(today) + 1) + MINUTE - now,
    options.succeeded && !runsOut(header, today) ? Infinity : HOUR,
  );
  setTimeout(async () => {
    keepRebuilding({ ...options, succeeded: await options.rebuild() });
  }, wait * 1000).unref();
}

/** A feed also runs out where a gap lies before its next edition. */
function runsOut({ feeds, validUntil }: Header, today: IsoDate): boolean {
  const week = range(DAYS_AHEAD + 1).map((days) => addDays(today, days));
  return week.some(
    (date) => date >= validUntil || coverageOf(feeds, date).missing.length > 0,
  );
}
