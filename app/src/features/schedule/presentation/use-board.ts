import {
  findStop,
  loadBoard,
  type Board,
  type Mode,
} from '@offline-transit/timetable';
import { useCallback } from 'react';
import { useTimetable } from '@/core/database';
import { modeAt, useLinkedMode } from '@/core/mode';
import { useAnswer, type Answer } from '@/core/use-answer';

/** A stop's board in the screen's mode; undefined where the id is unknown. */
export function useBoard(
  id: string,
): Answer<{ board: Board; mode: Mode } | undefined> {
  const timetable = useTimetable();
  const wanted = useLinkedMode();
  return useAnswer(
    useCallback(async () => {
      const stop = await findStop(timetable, id);
      if (!stop) return undefined;
      const mode = modeAt(
        { modes: stop.points.flatMap((point) => point.modes) },
        wanted,
      );
      return { board: await loadBoard(timetable, stop, mode), mode };
    }, [timetable, id, wanted]),
  );
}
