import type { Station } from '@offline-transit/timetable/queries';
import Supercluster from 'supercluster';

/** Keeps the earliest of stations that lie within so many degrees of longitude. */
export function thinned(
  stations: readonly Station[],
  degrees: number,
): Station[] {
  // At zoom 0 the world is `extent` wide, so the radius is in degrees.
  const ranks = new Supercluster<{ rank: number }, { rank: number }>({
    maxZoom: 0,
    extent: 360,
    radius: degrees,
    reduce: (cluster, { rank }) => {
      cluster.rank = Math.min(cluster.rank, rank);
    },
  })
    .load(
      stations.map(({ lat, lon }, rank) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lon, lat] },
        properties: { rank },
      })),
    )
    .getClusters([-180, -90, 180, 90], 0)
    .map(({ properties }) => properties.rank);
  return ranks.sort((a, b) => a - b).map((rank) => stations[rank]!);
}
