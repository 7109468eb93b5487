import type { Feed, Header } from '../format/header';
import { dateOf, dayOf, type Day, type IsoDate } from '../time/dates';
import { inRuns, joinRuns, type DayRun } from '../time/day-runs';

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
  /** Those of them that are covered: several where editions leave a gap. */
  spans: DayRun[];
  /** The date on which its edition took over from an earlier one. */
  editionStart: IsoDate | undefined;
  /** Where it is not covered: the nearest date that is, on the same weekday. */
  nearestDate: IsoDate | undefined;
}

function covers(feed: Feed, day: Day): boolean {
  return feed.editions.some(({ days }) => inRuns(days, day));
}

/** True where the feed publishes its full service for that day. */
export function servesFully(feed: Feed, day: Day): boolean {
  return covers(feed, day) && !inRuns(feed.thinDays, day);
}

function spansOf(feeds: readonly Feed[]): DayRun[] {
  const editions = feeds.flatMap((feed) => feed.editions);
  return joinRuns(editions.flatMap(({ days }) => days));
}

/** Prefers a day of full service, since it stands in for the one asked. */
function nearestSameWeekday(feed: Feed, span: DayRun, day: Day): Day[] {
  const [step, edge] = day > span[1] ? [-7, span[1]] : [7, span[0]];
  const nearest = day + Math.ceil((edge - day) / step) * step;
  for (let each = nearest; inRuns([span], each); each += step) {
    if (servesFully(feed, each)) return [each];
  }
  return inRuns([span], nearest) ? [nearest] : [];
}

function editionStart(feeds: readonly Feed[], day: Day): IsoDate | undefined {
  const starts = feeds
    .flatMap(({ editions }) => editions.slice(1))
    .filter(({ startDay, days }) => startDay <= day && inRuns(days, day))
    .map(({ startDay }) => startDay);
  return starts.length > 0 ? dateOf(Math.max(...starts)) : undefined;
}

export function coverageOf(feeds: readonly Feed[], date: IsoDate): Coverage {
  const day = dayOf(date);
  const missing = feeds.filter((feed) => !covers(feed, day));
  const covered = missing.length < feeds.length;
  const [nearest] = (covered ? [] : feeds)
    .flatMap((feed) =>
      spansOf([feed]).flatMap((span) => nearestSameWeekday(feed, span, day)),
    )
    .sort((a, b) => Math.abs(a - day) - Math.abs(b - day));
  return {
    covered,
    missing,
    thin: feeds.filter((feed) => covers(feed, day) && !servesFully(feed, day)),
    from: dateOf(Math.min(...feeds.map((feed) => feed.firstDay))),
    until: dateOf(Math.max(...feeds.map((feed) => feed.lastDay))),
    spans: spansOf(feeds),
    editionStart: editionStart(feeds, day),
    nearestDate: nearest === undefined ? undefined : dateOf(nearest),
  };
}

/** The feeds with these indexes, each once; all of them if there are none. */
export function feedsAt(header: Header, indexes: readonly number[]): Feed[] {
  return indexes.length === 0
    ? header.feeds
    : header.feeds.filter((_, index) => indexes.includes(index));
}
