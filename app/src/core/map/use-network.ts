import type { Bounds, Point } from '@offline-transit/timetable/geo';
import {
  networkCorners,
  stationsWithin,
  strokesWithin,
  type Mode,
  type Station,
  type Stroke,
} from '@offline-transit/timetable/queries';
import { useCallback } from 'react';
import { useTimetable } from '@/core/database';
import { useAnswer, valueOf } from '@/core/use-answer';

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
  const timetable = useTimetable();
  const given = frame.length > 0;
  const corners = useAnswer(
    useCallback(
      async () => (given ? [] : networkCorners(timetable, mode)),
      [timetable, mode, given],
    ),
  );
  return given ? frame : (valueOf(corners) ?? []);
}

/** The lines in the bounds, and up to `limit` of the busiest stations. */
export function useNetwork(
  mode: Mode,
  bounds: Bounds | undefined,
  limit: number,
): Network {
  const timetable = useTimetable();
  // As text, equal bounds do not ask again.
  const area = JSON.stringify(bounds ?? null);
  const answer = useAnswer(
    useCallback(async () => {
      const within = JSON.parse(area) as Bounds | null;
      if (!within) return NOTHING;
      const [strokes, stations] = await Promise.all([
        strokesWithin(timetable, mode, within),
        stationsWithin(timetable, mode, within, limit),
      ]);
      return { strokes, stations };
    }, [timetable, mode, area, limit]),
  );
  return valueOf(answer) ?? NOTHING;
}
