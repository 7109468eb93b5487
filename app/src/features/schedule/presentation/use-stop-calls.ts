import {
  findStops,
  loadStopCalls,
  type Mode,
  type StopCalls,
} from '@offline-transit/timetable/queries';
import { useTimetableQuery, type TimetableQuery } from '@/core/database';
import { useLinkedMode } from '@/core/mode';

/** What calls at a station or a stop, in the screen's mode. */
export function useStopCalls(
  id: string,
): TimetableQuery<{ stopCalls: StopCalls; mode: Mode }> {
  const wanted = useLinkedMode();
  return useTimetableQuery(['stop', id, wanted], async (timetable) => {
    const found = await findStops(timetable, id);
    if (!found) return undefined;
    // A link can open a stop that only the other mode serves.
    const modes = found.stops.flatMap((stop) => stop.modes);
    const mode = modes.includes(wanted) ? wanted : (modes[0] ?? wanted);
    return { stopCalls: await loadStopCalls(timetable, found, mode), mode };
  });
}
