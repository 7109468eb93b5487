import type { Timetable } from '../tables/timetable';
import { DAY, type Instant } from '../time/dates';
import type { ServiceDay } from '../time/zone';

/** The service days that can have a time from `from` to `until`, in order. */
export function* serviceDaysTouching(
  { zone, header: { latestSecond } }: Timetable,
  from: Instant,
  until: Instant,
): Generator<ServiceDay> {
  // No zone's day starts a whole day later than UTC's.
  for (let day = Math.floor((from - latestSecond) / DAY); ; day++) {
    const start = zone.serviceDayStart(day);
    if (start > until) return;
    if (start + latestSecond >= from) yield zone.serviceDay(day);
  }
}
