import { bearingBetween, onlyPlaced } from '@offline-transit/timetable/geo';
import {
  linesOf,
  type Line,
  type Station,
} from '@offline-transit/timetable/queries';
import { meanBy } from 'es-toolkit/math/meanBy';
import { stationsOf, type FavoriteTarget } from './favorite';

/** What tells a favorite's station from another favorite's of the same name. */
export interface Distinction {
  station: Station;
  lines: Line[];
  /** Where the mode and lines are the same too. */
  code?: string;
  /** Where there is no code either: degrees from north, from their middle. */
  bearing?: number;
}

const namesOf = (target: FavoriteTarget): string =>
  JSON.stringify(stationsOf(target).map(({ name }) => name.toLowerCase()));

/** One for each of a target's stations that is another in a namesake among `all`. */
export function distinctionsOf(
  target: FavoriteTarget,
  all: readonly FavoriteTarget[],
): Distinction[] {
  if (target.kind === 'line') return [];
  const namesakes = all.filter((each) => namesOf(each) === namesOf(target));
  const labelsAt = (station: Station): string =>
    String(linesOf(station, target.mode).map(({ label }) => label));
  return stationsOf(target).flatMap((station, at): Distinction[] => {
    const others = namesakes
      .map((each) => stationsOf(each)[at]!)
      .filter(({ id }) => id !== station.id);
    if (others.length === 0) return [];
    const alike = others.filter((each) => labelsAt(each) === labelsAt(station));
    const lines = linesOf(station, target.mode);
    return [{ station, lines, ...(alike[0] && beyondLines(station, alike)) }];
  });
}

function beyondLines(
  station: Station,
  alike: Station[],
): Pick<Distinction, 'code' | 'bearing'> {
  const { code, placed } = station;
  if (code && alike.every((each) => each.code !== code)) return { code };
  const others = onlyPlaced(alike);
  if (!placed || others.length === 0) return {};
  const middle = {
    lat: meanBy(others, ({ lat }) => lat),
    lon: meanBy(others, ({ lon }) => lon),
  };
  return { bearing: bearingBetween(middle, station) };
}
