import {
  MODES,
  findStation,
  rematchStation,
  stationRef,
  type Mode,
  type Station,
  type StationRef,
  type Timetable,
} from '@offline-transit/timetable/queries';

/** A stored station, in the first of `modes` that still serves it. */
export async function rematchInModes(
  timetable: Timetable,
  ref: StationRef,
  modes: readonly Mode[],
): Promise<Station | undefined> {
  for (const mode of new Set(modes)) {
    const station = await rematchStation(timetable, ref, mode);
    if (station) return station;
  }
  return undefined;
}

/** A stored station whose modes are not known, in whichever serves it. */
export async function rematchInAnyMode(
  timetable: Timetable,
  ref: StationRef,
): Promise<Station | undefined> {
  // Or a bus stop would be taken for the rail station of its name next door.
  const likely = (await findStation(timetable, ref.id))?.modes ?? [];
  return rematchInModes(timetable, ref, [...likely, ...MODES]);
}

/**
 * An earlier schedule's station in this one: in `mode` where it had that, and
 * failing that in the other, as when buses replace its trams.
 */
export function sameStation(
  timetable: Timetable,
  earlier: Station,
  mode: Mode | 'all',
): Promise<Station | undefined> {
  const first = earlier.modes.filter((each) => each === mode);
  const modes = [...first, ...earlier.modes, ...MODES];
  return rematchInModes(timetable, stationRef(earlier), modes);
}
