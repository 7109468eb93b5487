import {
  findStops,
  loadStopCalls,
  stopsOf,
  type Mode,
  type Stop,
  type StopCalls,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { sameStation } from '@/core/domain';

/** A station, or one of its stops, in one mode. */
export interface LinkedStop {
  id: string;
  stopCalls: StopCalls;
  mode: Mode;
}

export async function findLinkedStop(
  timetable: Timetable,
  id: string,
  wanted: Mode,
): Promise<LinkedStop | undefined> {
  const found = await findStops(timetable, id);
  if (!found) return undefined;
  // A link can open a stop that only the other mode serves.
  const modes = found.stops.flatMap((stop) => stop.modes);
  const mode = modes.includes(wanted) ? wanted : (modes[0] ?? wanted);
  return { id, stopCalls: await loadStopCalls(timetable, found, mode), mode };
}

/** What tells a stop from the others of its station, whatever its id. */
const signOf = ({ code, platform, lat, lon }: Stop): string =>
  JSON.stringify(code || platform ? [code, platform] : [lat, lon]);

/** Where the one stop is in doubt, its whole station stands in. */
export async function rematchLinkedStop(
  timetable: Timetable,
  { id, stopCalls: earlier, mode }: LinkedStop,
): Promise<LinkedStop | undefined> {
  const station = await sameStation(timetable, earlier.station, mode);
  if (!station) return undefined;
  const alone = id !== earlier.station.id && earlier.stops.length === 1;
  const same = (alone ? await stopsOf(timetable, station) : []).filter(
    (stop) => signOf(stop) === signOf(earlier.stops[0]!),
  );
  const match = same.length === 1 ? same[0]! : station;
  return findLinkedStop(timetable, match.id, mode);
}
