import type { Bounds } from '@offline-transit/timetable/geo';
import {
  streetTiles,
  type StreetTile,
} from '@offline-transit/timetable/streets';
import { useStreetsQuery } from '@/core/database';

const NONE: StreetTile[] = [];

/** None without a street map, or outside it. */
export function useStreetTiles(
  bounds: Bounds | undefined,
  metresPerPixel = 0,
): StreetTile[] {
  const { data } = useStreetsQuery(
    ['street tiles', bounds, metresPerPixel],
    async (streets) =>
      streets && bounds ? streetTiles(streets, bounds, metresPerPixel) : NONE,
  );
  return data ?? NONE;
}
