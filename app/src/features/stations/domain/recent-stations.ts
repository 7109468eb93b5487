import {
  MODES,
  modesIn,
  stationRef,
  type Mode,
  type Station,
  type StationRef,
  type Timetable,
} from '@offline-transit/timetable/queries';
import * as z from 'zod/mini';
import { rematchInModes } from '@/core/domain';

const SHOWN = 4;
/** More than are shown, since the modes share them and some are left out. */
const KEPT = 20;

/** A station that the rider picked, in a form that outlives the schedule. */
export interface Recent {
  ref: StationRef;
  modes: Mode[];
}

const RecentSchema = z.object({
  ref: z.object({
    id: z.string(),
    name: z.string(),
    signedName: z.optional(z.string()),
    code: z.nullable(z.string()),
    lat: z.number(),
    lon: z.number(),
  }),
  modes: z.array(z.enum(MODES)),
});

/** What is whole of a stored list. */
export function wholeRecents(stored: unknown): Recent[] {
  if (!Array.isArray(stored)) return [];
  return stored.flatMap((each) => RecentSchema.safeParse(each).data ?? []);
}

/** The latest comes first. */
export function withRecent(recents: Recent[], station: Station): Recent[] {
  const others = recents.filter(({ ref }) => ref.id !== station.id);
  const latest = { ref: stationRef(station), modes: station.modes };
  return [latest, ...others].slice(0, KEPT);
}

/** The latest few that a mode still serves, but for the stations `without`. */
export async function recentStations(
  timetable: Timetable,
  recents: readonly Recent[],
  mode: Mode | 'all',
  without: readonly string[],
): Promise<Station[]> {
  const found = new Map<string, Station>();
  for (const { ref, modes } of recents) {
    if (found.size === SHOWN) break;
    const wanted = modes.filter((each) => modesIn(mode).includes(each));
    const station = await rematchInModes(timetable, ref, wanted);
    if (station && !without.includes(station.id))
      found.set(station.id, station);
  }
  return [...found.values()];
}
