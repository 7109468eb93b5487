import {
  MAPS_META,
  STREETS_META,
  type MapMeta,
  type StreetsMeta,
} from '@offline-transit/timetable/contract';
import type { Mode } from '@offline-transit/timetable/queries';
import { STREETS_FORMAT } from '@offline-transit/timetable/streets';
import { err, ok, okAsync } from 'neverthrow';
import {
  fetchJson,
  type Attempt,
  type Schedules,
  type StateHolder,
} from '@/core/domain';
import type { RemoteFile } from '@/core/download';

/** A mode's system map, or the street map. */
export type MapId = Mode | 'streets';

export type MapOffer<Id extends MapId = MapId> = (Id extends Mode
  ? MapMeta
  : StreetsMeta) & { sample?: boolean };

/** Null where there is none for this rider; absent until the backend has said. */
export type PublishedMaps = { [Id in MapId]?: MapOffer<Id> | null };

export const familyOf = (id: MapId): string => `map-${id}`;

export const mapFile = (id: MapId, offer: MapOffer): RemoteFile => ({
  ...offer,
  family: familyOf(id),
  path: id === 'streets' ? '/streets/latest.sqlite' : `/maps/${id}.png`,
});

/** Whether a map is the sample's, while the rider holds a real metro. */
export const isFictional = (
  { sample }: { sample?: boolean },
  { schedule }: Schedules,
): boolean => !!sample && !!schedule && !schedule.meta.sample;

/** Null for a format that this app cannot read, and for a file that a host lacks. */
const askStreets = (): Attempt<StreetsMeta | null> =>
  fetchJson('/streets/meta', STREETS_META)
    .map((meta) => (meta.format === STREETS_FORMAT ? meta : null))
    .orElse((failure) =>
      failure.kind === 'server' && [403, 404].includes(failure.status)
        ? ok(null)
        : err(failure),
    );

/**
 * Asks the backend for its system maps and, for `id` streets, its street map too.
 * Remembers the answers, and gives that for `id`. Fails as `fetchJson` does.
 */
export function askMaps(
  published: StateHolder<PublishedMaps>,
  schedules: StateHolder<Schedules>,
  id: MapId,
): Attempt<MapOffer | null> {
  return fetchJson('/maps/meta', MAPS_META).andThen((index) => {
    const fictional = isFictional(index, schedules.getState());
    const offer = <Meta>(meta: Meta | null): Meta | null =>
      meta && !fictional ? { ...meta, sample: index.sample } : null;
    published.setState({ rail: offer(index.rail), bus: offer(index.bus) });
    if (id !== 'streets') return okAsync(offer(index[id]));
    return (index.streets ? askStreets() : okAsync(null))
      .map(offer)
      .andTee((streets) => published.setState({ streets }));
  });
}
