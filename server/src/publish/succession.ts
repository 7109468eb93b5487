import type { Feed, Header } from '@offline-transit/timetable/format';
import {
  Zone,
  dayOf,
  type Day,
  type Instant,
  type IsoDate,
} from '@offline-transit/timetable/time';

/** The date on the agency's calendar. */
export function dateAt(header: Header, now: Instant): IsoDate {
  return new Zone(header.timezone, header.offsets).wallTime(now).date;
}

/**
 * The new feed that would take today's service away from riders, if any. With
 * several feeds each is held against the one that it replaces, so that an
 * agency which has run out does not leave the others unprotected.
 */
export function feedLosingToday(
  published: Header,
  next: Header,
  now: Instant,
): Feed | undefined {
  const today = dayOf(dateAt(published, now));
  const running = published.feeds.filter((feed) => covers(feed, today));
  const idle = next.feeds.filter((feed) => !covers(feed, today));
  if (running.length === 0) return undefined;
  if (idle.length === next.feeds.length) return idle[0];

  // An operator may list this month's feed and the next one's side by side.
  const runningAs = (feeds: Feed[], { name }: Feed): number =>
    feeds.filter((feed) => feed.name === name && covers(feed, today)).length;
  return idle.find(
    (feed) =>
      running.some(({ id }) => id === feed.id) ||
      runningAs(next.feeds, feed) < runningAs(running, feed),
  );
}

/** Thin days count only inside a feed's span, where they are holidays. */
function covers({ firstDay, lastDay, thinDays }: Feed, day: Day): boolean {
  const inThinEdge = thinDays.some(
    ([first, last]) =>
      first <= day && day <= last && (first <= firstDay || last >= lastDay),
  );
  return firstDay <= day && day <= lastDay && !inThinEdge;
}
