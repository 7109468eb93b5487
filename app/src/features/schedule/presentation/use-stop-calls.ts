import {
  findStops,
  loadStopCalls,
  type Mode,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import { useCallback } from 'react';
import { useTimetable } from '@/core/database';
import { modeAt, useLinkedMode } from '@/core/mode';
import { useAnswer, type Answer } from '@/core/use-answer';

/** A stop's board in the screen's mode; undefined where the id is unknown. */
export function useStopCalls(
  id: string,
): Answer<{ stopCalls: StopCalls; mode: Mode } | undefined> {
  const timetable = useTimetable();
  const wanted = useLinkedMode();
  return useAnswer(
    useCallback(async () => {
      const stationStops = await findStops(timetable, id);
      if (!stationStops) return undefined;
      const mode = modeAt(
        { modes: stationStops.stops.flatMap((stop) => stop.modes) },
        wanted,
      );
      return {
        stopCalls: await loadStopCalls(timetable, stationStops, mode),
        mode,
      };
    }, [timetable, id, wanted]),
  );
}
