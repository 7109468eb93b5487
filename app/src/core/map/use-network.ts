import type { Bounds, Point } from '@offline-transit/timetable/geo';
import {
  networkCorners,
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

/** The points to fit: `frame`, or without one the mode's whole network. */
export function useFrame(
  mode: Mode,
  frame: readonly Point[] = [],
): readonly Point[] {
  const given = frame.length > 0;
  const { data } = useTimetableQuery(
    ['corners', mode, given],
    async (timetable) => (given ? [] : networkCorners(timetable, mode)),
  );
  return given ? frame : (data ?? []);
}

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
