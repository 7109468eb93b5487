import { translationsIn } from '@offline-transit/timetable/format';
import type { WholeTables } from '@offline-transit/timetable/queries';
import { groupBy, memoize } from 'es-toolkit';
import type { GtfsStop, ParentStation } from '../gtfs/stops';
import type { LinkedParents } from '../gtfs/transfers';

type StopRow = WholeTables['stop'][number];

const parentKey = (row: Pick<StopRow, 'feed' | 'parentId'>): string =>
  `${row.feed} ${row.parentId}`;

/** A schedule file's stops by row. A parent is known by its station's name and place. */
export function recoveredStops(tables: WholeTables): (row: number) => GtfsStop {
  const entrances = groupBy(tables.entrance, parentKey);
  const parentOf = memoize(
    (stop: StopRow): ParentStation => {
      const { name, nameTranslations, code, lat, lon, placed } =
        tables.station[stop.station]!;
      const own = entrances[parentKey(stop)] ?? [];
      return {
        id: stop.parentId!,
        feed: stop.feed,
        name,
        translations: translationsIn(nameTranslations),
        code: code ?? '',
        position: placed ? { lat, lon } : null,
        entrances: own.map((each) => ({ lat: each.lat, lon: each.lon })),
        wheelchair: stop.wheelchair,
      };
    },
    { getCacheKey: parentKey },
  );
  return memoize((row: number) => {
    const stop = tables.stop[row]!;
    const station = tables.station[stop.station]!;
    return {
      id: stop.sourceId,
      feed: stop.feed,
      name: stop.name ?? station.name,
      translations: translationsIn(
        stop.name === null ? station.nameTranslations : stop.stopTranslations,
      ),
      code: stop.code ?? '',
      platform: stop.platform ?? '',
      wheelchair: stop.wheelchair,
      lat: stop.lat,
      lon: stop.lon,
      placed: stop.placed === 1,
      parent: stop.parentId === null ? null : parentOf(stop),
    };
  });
}

/** Links the parents of each station, so that they join again however long it is. */
export function recoveredLinkedParents(
  { stop: rows }: WholeTables,
  stopOf: (row: number) => GtfsStop,
): LinkedParents {
  const stations = Object.values(groupBy(rows, ({ station }) => station));
  return new Map(
    stations.flatMap((stops) => {
      const parents = new Set(
        stops.flatMap(({ id }) => stopOf(id).parent ?? []),
      );
      return Array.from(parents, (parent) => [parent, parents] as const);
    }),
  );
}
