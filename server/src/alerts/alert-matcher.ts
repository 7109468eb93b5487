import type { Timetable } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { memoize } from 'es-toolkit';
import type { AlertSource } from '../config/config';
import { mapPaced } from '../paced';
import type { Alert, AlertBatch, Selector } from './alert';
import { matchIn, type Match } from './selector-match';

function isKnown({ lines, subject }: Match): boolean {
  return lines.length > 0 || !!subject.station;
}

/** A function from each of the batch's alerts to what it names in the schedule. */
export async function alertMatcher(
  timetable: Timetable,
  batch: AlertBatch,
  date: IsoDate,
): Promise<(alert: Alert) => Match[]> {
  const feeds = batch.feed
    ? [batch.feed]
    : timetable.header.feeds.map(({ id }) => id);
  const inEveryFeed = memoize(
    (selector: Selector) =>
      mapPaced(feeds, (feed) => matchIn(timetable, feed, date, selector)),
    { getCacheKey: (selector) => JSON.stringify(selector) },
  );
  const candidates = new Map(
    await mapPaced(
      batch.alerts.flatMap(({ selectors }) => selectors),
      async (each) => [each, (await inEveryFeed(each)).flat()] as const,
    ),
  );
  const known = [...candidates.values()].flat().filter(isKnown);
  const knownIn = new Map(
    feeds.map((id) => [id, known.filter(({ feed }) => feed === id).length]),
  );

  // Route or stop "1" may be in every feed, so go by the one that knows the most.
  const likeliest = (matches: Match[]): Match[] =>
    bestBy(matches, [
      ({ lines }) => Number(lines.length > 0),
      ({ subject }) => Number(!!subject.station),
      ({ feed }) => knownIn.get(feed)!,
    ]);

  return ({ selectors }) => {
    const options = selectors.map((selector) => candidates.get(selector)!);
    const lined = options.flatMap(likeliest).filter(({ lines }) => lines[0]);
    const own = new Set(lined[0] ? lined.map(({ feed }) => feed) : feeds);
    // A stop that its lines' feed lacks is not another feed's stop of that id.
    return options.flatMap((matches) =>
      likeliest(matches.filter(({ feed }) => own.has(feed))),
    );
  };
}

/** Those that score highest, with each further score breaking ties. */
function bestBy<T>(items: T[], scores: ((item: T) => number)[]): T[] {
  return scores.reduce((left, score) => {
    const best = Math.max(...left.map(score));
    return left.filter((item) => score(item) === best);
  }, items);
}

/** @throws Error where a source is tied to a feed that is not among `ids`. */
export function checkAlertFeeds(
  sources: readonly AlertSource[],
  ids: readonly string[],
): void {
  const stray = sources.find(({ feed }) => feed && !ids.includes(feed));
  if (stray) {
    throw new Error(
      `alerts: there is no feed "${stray.feed}". The feeds are ${ids.join(', ')}.`,
    );
  }
}
