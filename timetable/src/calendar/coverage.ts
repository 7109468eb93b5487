import type { Feed, Header } from '../format/header';
import { dateOf, dayOf, type Day, type IsoDate } from '../time/dates';

/** What some feeds have published for a date. */
export interface Coverage {
  /** True where at least one of them covers it. */
  covered: boolean;
  /** Those that do not cover it. */
  missing: Feed[];
  /** Those that cover it with little or no service. */
  thin: Feed[];
  /** The dates that they span together. */
  from: IsoDate;
  until: IsoDate;
  /** Where it is not covered: the nearest date that is, on the same weekday. */
  nearestDate: IsoDate | undefined;
}

function covers(feed: Feed, day: Day): boolean {
  return day >= feed.firstDay && day <= feed.lastDay;
}

function isThin(feed: Feed, day: Day): boolean {
  return feed.thinDays.some(([first, last]) => day >= first && day <= last);
}

/** True where the feed publishes its full service for that day. */
export function servesFully(feed: Feed, day: Day): boolean {
  return covers(feed, day) && !isThin(feed, day);
}

/** Prefers a day of full service, since it stands in for the one asked. */
function nearestSameWeekday(feed: Feed, day: Day): Day | undefined {
  const step = day > feed.lastDay ? -7 : 7;
  const edge = step < 0 ? feed.lastDay : feed.firstDay;
  const nearest = day + Math.ceil((edge - day) / step) * step;
  for (let each = nearest; covers(feed, each); each += step) {
    if (!isThin(feed, each)) return each;
  }
  return covers(feed, nearest) ? nearest : undefined;
}

export function coverageOf(feeds: readonly Feed[], date: IsoDate): Coverage {
  const day = dayOf(date);
  const missing = feeds.filter((feed) => !covers(feed, day));
  const covered = missing.length < feeds.length;
  const [nearest] = (covered ? [] : feeds)
    .flatMap((feed) => nearestSameWeekday(feed, day) ?? [])
    .sort((a, b) => Math.abs(a - day) - Math.abs(b - day));
  return {
    covered,
    missing,
    thin: feeds.filter((feed) => isThin(feed, day)),
    from: dateOf(Math.min(...feeds.map((feed) => feed.firstDay))),
    until: dateOf(Math.max(...feeds.map((feed) => feed.lastDay))),
    nearestDate: nearest === undefined ? undefined : dateOf(nearest),
  };
}

/** The feeds with these indexes, each once; all of them if there are none. */
export function feedsAt(header: Header, indexes: readonly number[]): Feed[] {
  return indexes.length === 0
    ? header.feeds
    : header.feeds.filter((_, index) => indexes.includes(index));
}
