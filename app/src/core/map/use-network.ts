import type { Bounds } from '@offline-transit/timetable/geo';
import {
  lanesWithin,
  stationsWithin,
  type Mode,
  type Station,
  type Stroke,
} from '@offline-transit/timetable/queries';
import { useTimetableQuery } from '@/core/database';

export interface Network {
  strokes: Stroke[];
  stations: Station[];
}

const NOTHING: Network = { strokes: [], stations: [] };

/** The lines in the bounds, side by side, and up to `limit` of the busiest stations. */
export function useNetwork(
  mode: Mode,
  bounds: Bounds | undefined,
  limit: number,
  metresPerPixel: number | undefined,
): Network {
  const { data } = useTimetableQuery(
    ['network', mode, bounds, limit, metresPerPixel],
    async (timetable) => {
      if (!bounds || !metresPerPixel) return NOTHING;
      const [strokes, stations] = await Promise.all([
        lanesWithin(timetable, mode, bounds, metresPerPixel),
        stationsWithin(timetable, mode, bounds, limit),
      ]);
      return { strokes, stations };
    },
  );
  return data ?? NOTHING;
}
