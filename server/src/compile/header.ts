import {
  FORMAT_VERSION,
  type Feed,
  type Header,
} from '@offline-transit/timetable/format';
import { dateOf } from '@offline-transit/timetable/time';
import { compact } from 'es-toolkit';
import { clocksOf } from './clocks';
import type { CompileOptions } from './compile-options';
import type { JoinedFeed } from './joined-feed';
import type { Lines } from './lines';
import type { PatternRows } from './pattern-rows';
import type { Pattern } from './patterns';
import type { Stations } from './stations';
import { languagesOf } from './translations';

/** A name lists this many agencies, and counts the rest. */
const MOST_NAMES = 3;

/** @throws FeedError where two agencies' clocks differ. */
export function headerOf(
  options: CompileOptions,
  feeds: JoinedFeed[],
  { agencies, lines }: Lines,
  { services, latestSecond }: PatternRows,
  languages: string[],
): Header {
  const coverages = feeds.map(({ coverage }) => coverage);
  const published = feeds.map((f) => f.info.startDay ?? f.coverage.firstDay);
  return {
    format: FORMAT_VERSION,
    name: options.name ?? listed(agencies.map(({ name }) => name)),
    website:
      options.website ??
      feeds.flatMap((feed) => feed.agencies).find(({ url }) => url)?.url ??
      null,
    sample: options.sample ?? false,
    ...clocksOf(feeds),
    publishedAt: dateOf(Math.max(...published)),
    validFrom: dateOf(Math.min(...coverages.map((c) => c.firstDay))),
    validUntil: dateOf(Math.min(...coverages.map((c) => c.lastFullDay))),
    latestSecond,
    languages,
    feeds: feeds.map(feedRecord),
    agencies,
    lines,
    services,
  };
}

/** Every language that some name has a translation in. */
export function languagesIn(
  { agencies, lines }: Lines,
  { stations }: Stations,
  patterns: Pattern[],
): string[] {
  const headsigns = patterns.flatMap((each) => each.headsignTranslations);
  return languagesOf(
    compact([
      ...[...agencies, ...stations].map((each) => each.translations),
      ...lines.flatMap((each) => [each.shortNames, each.longNames]),
      ...headsigns.map(([, translations]) => translations),
    ]),
  );
}

function feedRecord(feed: JoinedFeed): Feed {
  const { id, info, routePatterns, coverage, editions } = feed;
  const { firstDay, lastDay, thinDays } = coverage;
  const names = new Set(routePatterns.map(({ route }) => route.agency.name));
  const name = listed([...names].sort());
  const publisher = info.publisher || name;
  return { id, name, publisher, firstDay, lastDay, thinDays, editions };
}

function listed(names: string[]): string {
  if (names.length <= MOST_NAMES + 1) return names.join(', ');
  const rest = names.length - MOST_NAMES;
  return `${names.slice(0, MOST_NAMES).join(', ')} and ${rest} more`;
}
