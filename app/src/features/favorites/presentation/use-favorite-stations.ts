import {
  linesOf,
  type Mode,
  type Station,
} from '@offline-transit/timetable/queries';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { stationsOf } from '../domain/favorite';
import { useFavorites } from './favorites-store';

/** Saved stations and the ends of saved routes that a mode serves, in the rider's order. */
export function useFavoriteStations(mode: Mode | 'all'): Station[] {
  const targets = useFavorites().targets.data?.values() ?? [];
  const served = [...targets]
    .flatMap((target) => (target ? stationsOf(target) : []))
    .filter((station) => linesOf(station, mode).length > 0);
  return uniqBy(served, ({ id }) => id);
}
