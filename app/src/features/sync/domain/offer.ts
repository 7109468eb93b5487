import type { DbMeta } from '@offline-transit/timetable/contract';
import type { Feed } from '@offline-transit/timetable/format';
import { coverageOf, type Timetable } from '@offline-transit/timetable/queries';
import {
  HOUR,
  addDays,
  dayOf,
  startOfMinute,
  type Instant,
  type IsoDate,
} from '@offline-transit/timetable/time';
import { isRunning } from './standing';

/** A service day's night is over by 05:00, however long its trips are. */
const NIGHT_ENDS = 29 * HOUR;

/** A published schedule that is not the stored one. */
export interface Offer {
  meta: DbMeta;
  /** Known once its file has been opened. */
  feeds?: Feed[];
}

/** Why the stored schedule stays. */
export type Refusal =
  | { kind: 'sample' }
  /** `feeds` would lose their times. */
  | { kind: 'today' | 'tonight'; feeds: Feed[] };

/** Who began a sync. */
export type Starter = 'rider' | 'app';

type Stored = Pick<Timetable, 'header' | 'zone'>;

/**
 * The offered feeds that stand for a stored one, whose id and name may both
 * have changed. For one that the operator withdrew, that is all of them: to wait
 * for it would block every update.
 */
function successors(feed: Feed, stored: Feed[], offered: Feed[]): Feed[] {
  const likenesses: ((other: Feed) => boolean)[] = [
    ({ id, name }) => id === feed.id && name === feed.name,
    ({ name }) => name === feed.name,
    ({ id }) => id === feed.id,
    ({ id, name }) => stored.every((old) => old.id !== id && old.name !== name),
  ];
  const isLike = likenesses.find((each) => offered.some(each));
  return isLike ? offered.filter(isLike) : offered;
}

/** The stored feeds that are known to lose a date's times to the offer. */
function losers(stored: Feed[], { meta, feeds }: Offer, date: IsoDate): Feed[] {
  // `validUntil` proves nothing, since it may be a single agency's.
  const covered = feeds
    ? coverageOf(feeds, date).covered
    : meta.validFrom <= date;
  if (!covered) return coverageOf(stored, date).covered ? stored : [];
  if (!feeds) return [];
  const runs = (feed: Feed): boolean => isRunning(feed, date);
  return stored.filter(
    (feed) => runs(feed) && !successors(feed, stored, feeds).some(runs),
  );
}

/**
 * Whether the stored schedule no longer covers today, and the offer does more
 * of it, as far as can be told.
 */
export function isNeeded(
  { header, zone }: Stored,
  { meta, feeds }: Offer,
  now: Instant,
): boolean {
  const today = zone.wallTime(now).date;
  const runs = (feed: Feed): boolean => isRunning(feed, today);
  const running = header.feeds.filter(runs).length;
  if (running > 0 && header.validUntil >= today) return false;
  if (feeds) return feeds.filter(runs).length > running;
  if (meta.validFrom > today) return false;
  // Of several agencies, the others may run though one has expired.
  return meta.validUntil >= today || (running === 0 && header.feeds.length > 1);
}

/**
 * Why the offer must not replace the stored schedule just now, if that is known.
 *
 * @param starter Only the rider may trade the night's last trips for a day
 * that the stored schedule lacks.
 */
export function refusalOf(
  stored: Stored,
  offer: Offer,
  now: Instant,
  starter: Starter = 'rider',
): Refusal | undefined {
  const { header, zone } = stored;
  if (offer.meta.sample && !header.sample) return { kind: 'sample' };
  const today = zone.wallTime(now).date;
  const loseToday = losers(header.feeds, offer, today);
  if (loseToday.length > 0) return { kind: 'today', feeds: loseToday };

  const yesterday = addDays(today, -1);
  const second = startOfMinute(now) - zone.serviceDayStart(dayOf(yesterday));
  if (second > Math.min(header.latestSecond, NIGHT_ENDS)) return undefined;
  if (starter === 'rider' && isNeeded(stored, offer, now)) return undefined;
  const feeds = losers(header.feeds, offer, yesterday);
  return feeds.length > 0 ? { kind: 'tonight', feeds } : undefined;
}
