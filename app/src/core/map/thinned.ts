import type { Station } from '@offline-transit/timetable/queries';
import Supercluster from 'supercluster';

const TILE_PIXELS = 256;
const SPACING_PIXELS = 36;

/** Of stations that would crowd each other, only the earliest in the list. */
export function thinned(
  stations: readonly Station[],
  degreesPerPixel: number,
): Station[] {
  const exact = Math.log2(360 / (degreesPerPixel * TILE_PIXELS));
  const zoom = Math.max(0, Math.min(20, Math.round(exact)));
  return new Supercluster<{ rank: number }, { rank: number }>({
    minZoom: zoom,
    maxZoom: zoom,
    extent: TILE_PIXELS,
    radius: SPACING_PIXELS,
    reduce: (cluster, { rank }) => {
      cluster.rank = Math.min(cluster.rank, rank);
    },
    map: ({ rank }) => ({ rank }),
  })
    .load(
      stations.map(({ lat, lon }, rank) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lon, lat] },
        properties: { rank },
      })),
    )
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ properties }) => stations[properties.rank]!);
}
