import { runsOn } from '@offline-transit/timetable/format';
import { DAY, type Day, type Instant } from '@offline-transit/timetable/time';
import { offsetReader } from '../compile/clocks';
import type { Edition } from './edition';
import type { Term } from './succession';

/** How long after its last trip an edition stays, whatever arrives. */
const GRACE = 2 * DAY;

/** When the agency's clocks are so many seconds into a date. */
export function instantOn(
  { agencies }: Edition,
  day: Day,
  second = 0,
): Instant {
  const local = day * DAY + second;
  const offsetAt = offsetReader(agencies[0]!.timezone);
  return local - offsetAt(local - offsetAt(local));
}

/** True once the last of the editions is past its last day of full service. */
export function hasRunOut(
  { editions }: { editions: Edition[] },
  now: Instant,
): boolean {
  const last = editions.at(-1)!;
  return now >= instantOn(last, last.coverage.lastFullDay + 1);
}

/** When a term's last trip ends. */
export function endOf({ edition, tripDays }: Term): Instant {
  const day = tripDays.at(-1)!;
  let lastArrival = 0;
  for (const { calls, trips } of edition.routePatterns) {
    for (const { service, start, timing } of trips) {
      const end = start + timing[calls.length - 1]!;
      if (end > lastArrival && runsOn(service, day)) lastArrival = end;
    }
  }
  return instantOn(edition, day, lastArrival);
}

export function isOver(term: Term, now: Instant): boolean {
  return now >= endOf(term) + GRACE;
}
