import { dateOf, dayOf, type Day, type IsoDate } from '../time/dates';
import { inRuns } from '../time/day-runs';
import type { Feed } from './header';

/** Marks a station that has no id in its feed; see `stationId`. */
export const DERIVED_STATION = 'station:';

/** A feed's own id, as `feed:id` where several feeds are built together. */
export function qualifiedId(
  feeds: readonly { id: string }[],
  feed: number,
  sourceId: string,
): string {
  return feeds.length > 1 ? `${feeds[feed]?.id}:${sourceId}` : sourceId;
}

/**
 * A station goes by its first parent's id, or by its only stop's. Otherwise
 * its id is derived, since a stop's id has to keep meaning that stop alone.
 * Both lists hold qualified ids.
 */
export function stationId(
  parentIds: readonly string[],
  stopIds: readonly string[],
): string {
  return (
    parentIds[0] ?? `${stopIds.length > 1 ? DERIVED_STATION : ''}${stopIds[0]}`
  );
}

/** Stands for an edition's id that a later edition gives another meaning. */
export function editionId(id: string, startDay: Day): string {
  return `${id}@${dateOf(startDay)}`;
}

/** What to look a qualified id up as: first as the edition of `date` means it. */
export function idsOn(
  feeds: readonly Feed[],
  id: string,
  date: IsoDate | undefined,
): string[] {
  const feed = feeds.find((_, at) => id.startsWith(qualifiedId(feeds, at, '')));
  const earlier = feed?.editions.slice(0, -1);
  const own = date && earlier?.find(({ days }) => inRuns(days, dayOf(date)));
  return own ? [editionId(id, own.startDay), id] : [id];
}
