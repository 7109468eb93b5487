import { qualifiedId, stationId } from '@offline-transit/timetable/format';
import type { Point } from '@offline-transit/timetable/geo';
import { sortBy } from 'es-toolkit';
import type { GtfsStop, ParentStation } from '../gtfs/stops';
import type { FeedTrips } from './feed-trips';
import { naturalKey } from './order';
import { sharedName } from './station-names';
import { joinClusters, middleOf, type StopCluster } from './stop-clusters';

export interface Station extends Point {
  publicId: string;
  name: string;
  parents: { feed: number; parent: ParentStation }[];
  stops: { feed: number; stop: GtfsStop }[];
}

export interface Stations {
  /** In the natural order of their names. */
  stations: Station[];
  /** Indexes into `stations`. */
  stationOf: Map<GtfsStop, number>;
}

export function joinStations(feeds: FeedTrips[]): Stations {
  const stations = sortBy(
    joinClusters(feeds).map((clusters) => stationAt(feeds, clusters)),
    [({ name }) => naturalKey(name), 'name', 'publicId'],
  );
  const stationOf = new Map(
    stations.flatMap(({ stops }, index) => stops.map((s) => [s.stop, index])),
  );
  return { stations, stationOf };
}

function stationAt(feeds: FeedTrips[], clusters: StopCluster[]): Station {
  const idOf = (feed: number, { id }: { id: string }): string =>
    qualifiedId(feeds, feed, id);
  const withParent = sortBy(
    clusters.filter(({ parent }) => parent),
    [({ feed, parent }) => idOf(feed, parent!)],
  );
  const parents = withParent.map(({ feed, parent }) => ({
    feed,
    parent: parent!,
  }));
  const stops = sortBy(
    clusters.flatMap(({ feed, stops }) =>
      stops.map((stop) => ({ feed, stop })),
    ),
    [({ feed, stop }) => idOf(feed, stop)],
  );
  const { lat, lon } = middleOf(
    parents.length === 1 ? parents[0]!.parent : null,
    stops.map(({ stop }) => stop),
  );
  const namers = parents.length > 0 ? withParent : clusters;
  return {
    publicId: stationId(
      parents.map(({ feed, parent }) => idOf(feed, parent)),
      stops.map(({ feed, stop }) => idOf(feed, stop)),
    ),
    name: sharedName(
      clusters.map(({ spellings }) => spellings),
      namers.map(({ spellings }) => spellings),
    ),
    lat,
    lon,
    parents,
    stops,
  };
}
