import type { Timetable } from '@offline-transit/timetable/queries';
import { sortBy } from 'es-toolkit/array/sortBy';
import {
  adapterSlot,
  type Attempt,
  type RecordStore,
  type Records,
} from '@/core/domain';
import {
  isSame,
  refOf,
  rematch,
  type Favorite,
  type FavoriteTarget,
} from './favorite';

export const favoriteRecords = adapterSlot<RecordStore<Favorite>>('favorites');

/** A change's outcome, and the favorites after it, in the rider's order. */
export type Changed<T = unknown> = Attempt<{ outcome: T; saved: Favorite[] }>;

function change<T>(
  work: (records: Records<Favorite>) => Promise<T>,
): Changed<T> {
  return favoriteRecords
    .get()
    .change(work)
    .map(({ outcome, saved }) => ({
      outcome,
      saved: sortBy(saved, ['sortOrder', 'createdAt']),
    }));
}

export const readFavorites = (): Changed => change(async () => {});

/** Where it is saved already, the outcome is that favorite. */
export function saveTarget(
  timetable: Timetable,
  target: FavoriteTarget,
): Changed<Favorite | undefined> {
  return change(async ({ saved, put }) => {
    for (const each of saved) {
      if (isSame(target, await rematch(timetable, each.ref))) return each;
    }
    await put({
      id: favoriteRecords.get().newId(),
      sortOrder: Math.max(-1, ...saved.map(({ sortOrder }) => sortOrder)) + 1,
      createdAt: new Date().toISOString(),
      ref: refOf(target),
    });
    return undefined;
  });
}

export const deleteFavorite = ({ id }: Favorite): Changed =>
  change(({ remove }) => remove(id));

export const restoreFavorite = (favorite: Favorite): Changed =>
  change(({ put }) => put(favorite));

export function saveOrder(order: readonly Favorite[]): Changed {
  return change(async ({ saved, put }) => {
    for (const each of saved) {
      const sortOrder = order.findIndex(({ id }) => id === each.id);
      if (sortOrder >= 0) await put({ ...each, sortOrder });
    }
  });
}
