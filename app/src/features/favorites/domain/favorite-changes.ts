import type { Timetable } from '@offline-transit/timetable/queries';
import { sortBy } from 'es-toolkit/array/sortBy';
import {
  adapterSlot,
  logCause,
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

async function savedAs(
  timetable: Timetable,
  target: FavoriteTarget,
  saved: readonly Favorite[],
): Promise<Favorite[]> {
  const all = await Promise.all(saved.map((f) => rematch(timetable, f.ref)));
  return saved.filter((_, at) => isSame(target, all[at]));
}

/** Where it is saved already, the outcome is that favorite. */
export function saveTarget(
  timetable: Timetable,
  target: FavoriteTarget,
): Changed<Favorite | undefined> {
  return change(async ({ saved, put }) => {
    const [duplicate] = await savedAs(timetable, target, saved);
    if (duplicate) return duplicate;
    await put({
      id: favoriteRecords.get().newId(),
      sortOrder: Math.max(-1, ...saved.map(({ sortOrder }) => sortOrder)) + 1,
      createdAt: new Date().toISOString(),
      ref: refOf(target),
    });
    return undefined;
  });
}

/** Deletes it with its twins, which its row stood for. The outcome is all of them. */
export function deleteFavorite(
  timetable: Timetable,
  favorite: Favorite,
): Changed<Favorite[]> {
  return change(async ({ saved, remove }) => {
    // A schedule that cannot be read keeps no favorite from being deleted.
    const twins = await rematch(timetable, favorite.ref)
      .then((target) => target && savedAs(timetable, target, saved))
      .catch(logCause);
    const deleted = twins || [favorite];
    for (const { id } of deleted) await remove(id);
    return deleted;
  });
}

export function restoreFavorites(favorites: readonly Favorite[]): Changed {
  return change(async ({ put }) => {
    for (const each of favorites) await put(each);
  });
}

export function saveOrder(order: readonly Favorite[]): Changed {
  return change(async ({ saved, put }) => {
    for (const each of saved) {
      const sortOrder = order.findIndex(({ id }) => id === each.id);
      if (sortOrder >= 0) await put({ ...each, sortOrder });
    }
  });
}
