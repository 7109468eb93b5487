import { runsOn } from '@offline-transit/timetable/format';
import { DAY, type Instant } from '@offline-transit/timetable/time';
import { offsetReader } from '../compile/clocks';
import type { Edition } from './edition';
import type { Term } from './succession';

/** How long after its last trip an edition stays, whatever arrives. */
const GRACE = 2 * DAY;

/** Seconds since 1970 on the agency's clocks. */
function localTime({ agencies }: Edition, now: Instant): number {
  return now + offsetReader(agencies[0]!.timezone)(now);
}

/** True once the last of the editions is past its last day of full service. */
export function hasRunOut(
  { editions }: { editions: Edition[] },
  now: Instant,
): boolean {
  const last = editions.at(-1)!;
  return localTime(last, now) >= (last.coverage.lastFullDay + 1) * DAY;
}

export function isOver({ edition, tripDays }: Term, now: Instant): boolean {
  const day = tripDays.at(-1)!;
  let lastArrival = 0;
  for (const { calls, trips } of edition.routePatterns) {
    for (const { service, start, timing } of trips) {
      const end = start + timing[calls.length - 1]!;
      if (end > lastArrival && runsOn(service, day)) lastArrival = end;
    }
  }
  return localTime(edition, now) >= day * DAY + lastArrival + GRACE;
}
