import type { Mode } from '../format/modes';
import { foldCode } from '../format/search-keys';
import { metresBetween, type Point } from '../geo/distance';
import type { Station } from '../network/station';
import { nameKey } from '../format/fold';
import { stationsMatching } from '../tables/station-search';
import { stopsOf } from '../tables/stops';
import type { Timetable } from '../tables/timetable';
import { findStation } from './find-stops';
import { nearestStations } from './nearest';

/** A stop may move round a corner between schedules, but not across town. */
export const SAME_PLACE_M = 300;
const CANDIDATES = 25;

/** What to store of a station so that a later schedule can find it again. */
export interface StationRef extends Point {
  id: string;
  /** As the rider read it. */
  name: string;
  /** What it is matched by. Absent where that is `name`. */
  signedName?: string;
  code: string | null;
}

/** One without a position is stored at 0,0, as earlier releases stored it. */
export function stationRef(station: Station): StationRef {
  const { id, name, signedName, code, placed } = station;
  const { lat, lon } = placed ? station : { lat: 0, lon: 0 };
  return {
    id,
    name,
    ...(signedName !== name && { signedName }),
    code,
    lat,
    lon,
  };
}

type Label = Pick<StationRef, 'name' | 'signedName' | 'code'>;

const signOf = ({ name, signedName }: Label): string => signedName ?? name;

function hasName(label: Label, labels: Label[]): boolean {
  const key = nameKey(signOf(label));
  return labels.some((each) => nameKey(signOf(each)) === key);
}

function hasCode({ code }: Label, labels: Label[]): boolean {
  return labels.some(
    (each) => code && each.code && foldCode(each.code) === foldCode(code),
  );
}

/**
 * Finds a stored station by id, else by name or code, at the same place if both
 * have one. Undefined where the mode no longer serves it.
 */
export async function rematchStation(
  timetable: Timetable,
  ref: StationRef,
  mode: Mode,
): Promise<Station | undefined> {
  const byId = await findStation(timetable, ref.id);
  const served = byId?.modes.includes(mode) ? byId : undefined;
  const inPlace =
    served?.placed && metresBetween(ref, served) <= SAME_PLACE_M
      ? served
      : undefined;
  if (inPlace && hasName(ref, [inPlace])) return inPlace;

  // Renumbering can hand the id to a neighbour, so name and code go first.
  const candidates = { count: CANDIDATES, arrivals: true };
  const near = (await nearestStations(timetable, ref, mode, candidates))
    .filter(({ distanceM }) => distanceM <= SAME_PLACE_M)
    .map(({ station, stops }) => ({ station, labels: [station, ...stops] }));
  const byName = near.find(({ labels }) => hasName(ref, labels));
  const byCode = near.find(({ labels }) => hasCode(ref, labels));
  return (
    (byName ?? byCode)?.station ??
    inPlace ??
    withoutPlace(timetable, ref, mode, served)
  );
}

/** Where either has no position, two of id, name and code have to agree. */
async function withoutPlace(
  timetable: Timetable,
  ref: StationRef,
  mode: Mode,
  byId: Station | undefined,
): Promise<Station | undefined> {
  const wasPlaced = ref.lat !== 0 || ref.lon !== 0;
  const mayBeIt = ({ placed }: Station): boolean => !wasPlaced || !placed;
  if (byId && mayBeIt(byId)) {
    const labels = [byId, ...(await stopsOf(timetable, byId))];
    if (hasName(ref, labels) || hasCode(ref, labels)) return byId;
  }
  const search = { mode, text: signOf(ref), limit: CANDIDATES };
  const namesakes = (await stationsMatching(timetable, search)).filter(
    (station) => mayBeIt(station) && hasName(ref, [station]),
  );
  // To have had no position, and to have none still, is as telling as a code.
  const unplaced = namesakes.filter(({ placed }) => !wasPlaced && !placed);
  return (
    namesakes.find((station) => hasCode(ref, [station])) ??
    (unplaced.length === 1 ? unplaced[0] : undefined)
  );
}
