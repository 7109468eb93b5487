import type { StopAliasRow } from '@offline-transit/timetable/format';
import { uniqBy } from 'es-toolkit';
import type { GtfsStop } from '../gtfs/stops';
import type { JoinedFeed } from './joined-feed';

export function aliasRows(
  feeds: JoinedFeed[],
  stopIds: Map<GtfsStop, number>,
): StopAliasRow[] {
  const rows = feeds
    .flatMap(({ stopAliases }) => stopAliases)
    .filter(
      ({ stop, id, parentId }) =>
        id !== stop.id || (parentId && parentId !== stop.parent?.id),
    )
    .map(({ stop, id, parentId }) => ({
      stop: stopIds.get(stop)!,
      feed: stop.feed,
      sourceId: id,
      parentId,
    }));
  return uniqBy(rows, (row) => JSON.stringify(row));
}
