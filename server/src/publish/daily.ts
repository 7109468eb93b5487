import type { Header } from '@offline-transit/timetable/format';
import { HOUR, MINUTE, Zone, dayOf } from '@offline-transit/timetable/time';
import { dateAt } from './succession';

interface DailyOptions {
  /** Resolves to whether it succeeded. */
  rebuild(): Promise<boolean>;
  header(): Header;
  /** False where the build just before failed. */
  succeeded: boolean;
}

/**
 * Rebuilds a minute after the agency's midnight, when a feed that was waiting
 * for its first day can take over, and hourly after a failure.
 */
export function rebuildDaily(options: DailyOptions): void {
  const now = Date.now() / 1000;
  const header = options.header();
  const tomorrow = dayOf(dateAt(header, now)) + 1;
  const midnight = new Zone(header.timezone, header.offsets).midnight(tomorrow);
  const wait = Math.min(
    midnight + MINUTE - now,
    options.succeeded ? Infinity : HOUR,
  );
  setTimeout(async () => {
    rebuildDaily({ ...options, succeeded: await options.rebuild() });
  }, wait * 1000).unref();
}
