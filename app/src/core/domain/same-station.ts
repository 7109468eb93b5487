import {
  MODES,
  rematchStation,
  stationRef,
  type Mode,
  type Station,
  type Timetable,
} from '@offline-transit/timetable/queries';

/**
 * An earlier schedule's station in this one: in `mode` where it had that, and
 * failing that in the other, as when buses replace its trams.
 */
export async function sameStation(
  timetable: Timetable,
  earlier: Station,
  mode: Mode,
): Promise<Station | undefined> {
  const first = earlier.modes.includes(mode) ? [mode] : earlier.modes;
  for (const each of new Set([...first, ...MODES])) {
    const station = await rematchStation(timetable, stationRef(earlier), each);
    if (station) return station;
  }
  return undefined;
}
