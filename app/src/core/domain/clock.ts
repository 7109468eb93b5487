import type { Instant } from '@offline-transit/timetable/time';

/** The present, to the second. */
export function currentInstant(): Instant {
  return Math.floor(Date.now() / 1000);
}
