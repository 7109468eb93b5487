import {
  qualifiedId,
  type Agency,
  type Header,
  type LineRecord,
} from '@offline-transit/timetable/format';
import type { AlertSource } from '../config/config';
import type { AlertBatch, Selector } from './alert';

/** A function from an alert's selectors to the ids of the lines they name. */
export function lineMatcher(
  { feeds, agencies, lines }: Header,
  batch: AlertBatch,
): (selectors: readonly Selector[]) => string[] {
  const byRoute = new Map(
    lines.flatMap((line) => line.routeIds.map((id) => [id, line] as const)),
  );

  /** Agencies of one name are joined across feeds, under one feed's id. */
  function agenciesWith(feed: number, agencyId: string): Agency[] {
    const inFeed = (index: number): Agency[] =>
      agencies.filter(({ id }) => id === qualifiedId(feeds, index, agencyId));
    const own = inFeed(feed);
    return own.length > 0 ? own : [...feeds.keys()].flatMap(inFeed);
  }

  function select(feed: number, selector: Selector): LineRecord[] {
    const { routeId, agencyId, routeType } = selector;
    const qualified = (id: string): string => qualifiedId(feeds, feed, id);
    // A route id is enough: publishers' agency ids often differ from the schedule's.
    if (routeId) return [byRoute.get(qualified(routeId)) ?? []].flat();
    const named = agencyId ? agenciesWith(feed, agencyId) : [];
    return lines.filter(
      (line) =>
        line.routeIds.some((id) => id.startsWith(qualified(''))) &&
        (!agencyId || named.includes(agencies[line.agency]!)) &&
        (routeType === undefined || line.type === routeType),
    );
  }

  /** Route "1" may be in every feed, so go by the one that knows the most. */
  function likeliestFeeds(selector: Selector): number[] {
    const candidates = ranked.filter(
      ({ feed }) => select(feed, selector).length > 0,
    );
    return candidates
      .filter(({ known }) => known === candidates[0]?.known)
      .map(({ feed }) => feed);
  }

  const selected = batch.alerts.flatMap((alert) => alert.selectors);
  const ranked = feeds
    .map(({ id }, feed) => ({
      id,
      feed,
      known: selected.filter((one) => select(feed, one).length > 0).length,
    }))
    .filter(({ id }) => !batch.feed || id === batch.feed)
    .sort((a, b) => b.known - a.known);

  return (selectors) => {
    const matched = new Set(
      selectors.flatMap((selector) =>
        likeliestFeeds(selector).flatMap((feed) => select(feed, selector)),
      ),
    );
    return lines.filter((line) => matched.has(line)).map((line) => line.id);
  };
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
