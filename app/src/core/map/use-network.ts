import type { Bounds } from '@offline-transit/timetable/geo';
import {
  stationsWithin,
  strokesWithin,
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

/** The lines in the bounds, and up to `limit` of the busiest stations. */
export function useNetwork(
  mode: Mode,
  bounds: Bounds | undefined,
  limit: number,
): Network {
  const { data } = useTimetableQuery(
    ['network', mode, bounds, limit],
    async (timetable) => {
      if (!bounds) return NOTHING;
      const [strokes, stations] = await Promise.all([
        strokesWithin(timetable, mode, bounds),
        stationsWithin(timetable, mode, bounds, limit),
      ]);
      return { strokes, stations };
    },
  );
  return data ?? NOTHING;
}
