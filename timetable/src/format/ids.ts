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
