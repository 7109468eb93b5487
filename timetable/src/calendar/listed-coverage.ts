import type { Feed, Header } from '../format/header';
import { dateOf, dayOf, type IsoDate } from '../time/dates';
import { coverageOf, type Coverage } from './coverage';

/** A date's coverage, beside the trips that are listed for it. */
export interface ListedCoverage extends Coverage {
  date: IsoDate;
  /** Those of `missing` whose last service day still has trips in the list. */
  lastNight?: { feeds: Feed[]; serviceDate: IsoDate };
}

/** @param listed Each trip's service date, and its index into the feeds. */
export function listedCoverage(
  header: Header,
  feeds: readonly Feed[],
  date: IsoDate,
  listed: readonly { feed: number; serviceDate: IsoDate }[],
): ListedCoverage {
  const coverage = { ...coverageOf(feeds, date), date };
  if (coverage.missing.length === 0) return coverage;
  const nights = new Map<Feed, IsoDate>();
  for (const { feed, serviceDate } of listed) {
    if (serviceDate < date) nights.set(header.feeds[feed]!, serviceDate);
  }
  const ending = coverage.missing.filter((feed) => nights.has(feed));
  if (!ending[0]) return coverage;
  const serviceDate = nights.get(ending[0])!;
  return { ...coverage, lastNight: { feeds: ending, serviceDate } };
}

/** The covered dates on either side of one that lies in a gap. */
export function gapAround(
  { spans }: Coverage,
  date: IsoDate,
): { last: IsoDate; next: IsoDate } | undefined {
  const day = dayOf(date);
  const at = spans.findIndex(([first]) => first > day);
  const [before, after] = [spans[at - 1], spans[at]];
  if (!before || !after || before[1] >= day) return undefined;
  return { last: dateOf(before[1]), next: dateOf(after[0]) };
}
