import {
  qualifiedId,
  stationId,
  type Translations,
} from '@offline-transit/timetable/format';
import type { Placeable } from '@offline-transit/timetable/geo';
import { sortBy } from 'es-toolkit';
import type { GtfsStop, ParentStation } from '../gtfs/stops';
import { joinClusters } from './join-clusters';
import type { JoinedFeed } from './joined-feed';
import { naturalKey } from './order';
import { sharedName, sharedTranslations } from './station-names';
import { middleOf, type StopCluster } from './stop-clusters';

export interface Station extends Placeable {
  publicId: string;
  name: string;
  translations: Translations | undefined;
  parents: ParentStation[];
  stops: GtfsStop[];
}

export interface Stations {
  /** In the natural order of their names. */
  stations: Station[];
  /** Indexes into `stations`. */
  stationOf: Map<GtfsStop, number>;
}

export function joinStations(feeds: JoinedFeed[]): Stations {
  const stations = sortBy(
    joinClusters(feeds).map((clusters) => stationAt(feeds, clusters)),
    [({ name }) => naturalKey(name), 'name', 'publicId'],
  );
  const stationOf = new Map(
    stations.flatMap(({ stops }, index) => stops.map((s) => [s, index])),
  );
  return { stations, stationOf };
}

function stationAt(feeds: JoinedFeed[], clusters: StopCluster[]): Station {
  const idOf = ({ feed, id }: GtfsStop | ParentStation): string =>
    qualifiedId(feeds, feed, id);
  const parented = clusters.filter(({ parent }) => parent);
  const namers = sortBy(parented, [({ parent }) => idOf(parent!)]);
  const parents = namers.map(({ parent }) => parent!);
  const members = clusters.flatMap((cluster) => cluster.stops);
  const stops = sortBy(members, [idOf]);
  const only = parents.length === 1 ? parents[0]! : null;
  const name = sharedName(
    clusters.map(({ spellings }) => spellings),
    (namers[0] ? namers : clusters).map(({ spellings }) => spellings),
  );
  const publicId = stationId(parents.map(idOf), stops.map(idOf));
  const translations = sharedTranslations(name, [...parents, ...stops]);
  return {
    publicId,
    name,
    translations,
    ...middleOf(only, stops),
    parents,
    stops,
  };
}
