import type { Mode } from '../format/modes';
import { foldCode } from '../format/search-keys';
import { metresBetween, type Point } from '../geo/distance';
import type { Station } from '../network/station';
import { foldWords } from '../format/fold';
import type { Timetable } from '../tables/timetable';
import { findStation } from './find-stops';
import { nearestStations } from './nearest';

/** A stop may move round a corner between schedules, but not across town. */
const SAME_PLACE_M = 300;
const CANDIDATES = 25;

/** What to store of a station so that a later schedule can find it again. */
export interface StationRef extends Point {
  id: string;
  name: string;
  code: string | null;
}

export function stationRef({ id, name, code, lat, lon }: Station): StationRef {
  return { id, name, code, lat, lon };
}

function nameKey(name: string): string {
  return foldWords(name).sort().join(' ');
}

/**
 * Finds a stored station by id, else by name or code, always at the same
 * place. Undefined where the mode no longer serves it.
 */
export async function rematchStation(
  timetable: Timetable,
  ref: StationRef,
  mode: Mode,
): Promise<Station | undefined> {
  const name = nameKey(ref.name);
  const code = ref.code && foldCode(ref.code);
  const byId = await findStation(timetable, ref.id);
  const idHolds =
    byId?.modes.includes(mode) && metresBetween(ref, byId) <= SAME_PLACE_M;
  if (byId && idHolds && nameKey(byId.name) === name) return byId;

  // Renumbering can hand the id to a neighbour, so name and code go first.
  const near = (await nearestStations(timetable, ref, mode, CANDIDATES))
    .filter(({ distanceM }) => distanceM <= SAME_PLACE_M)
    .map(({ station, stops }) => ({ station, labels: [station, ...stops] }));
  const byName = near.find(({ labels }) =>
    labels.some((each) => nameKey(each.name) === name),
  );
  const byCode = near.find(({ labels }) =>
    labels.some((each) => each.code && foldCode(each.code) === code),
  );
  return (byName ?? byCode)?.station ?? (idHolds ? byId : undefined);
}
