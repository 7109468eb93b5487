import type { Timetable } from '@offline-transit/timetable/queries';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { withUserDatabase, type UserSql } from '@/core/database';
import { failureMessage, type Failure } from '@/core/failures';
import { t } from '@/core/strings';
import { showNotice } from '@/core/widgets';
import {
  deleteFavorite,
  readFavorites,
  writeFavorite,
  writeOrder,
} from '../data/favorite-rows';
import {
  isSame,
  refOf,
  rematch,
  type Favorite,
  type FavoriteTarget,
} from '../domain/favorite';

export const useFavoritesStore = create<{
  /** Null until they have been read. */
  favorites: Favorite[] | null;
  failure: Failure | null;
}>(() => ({ favorites: null, failure: null }));

export async function loadFavorites(): Promise<void> {
  await withUserDatabase(readFavorites).match(
    (favorites) => useFavoritesStore.setState({ favorites, failure: null }),
    (failure) => useFavoritesStore.setState({ failure }),
  );
}

/** Saves a change and shows the new list, or else tells the rider why not. */
async function change<T>(
  work: (sql: UserSql) => Promise<T>,
  onSaved?: (outcome: T) => void,
): Promise<void> {
  await withUserDatabase(async (sql) => ({
    outcome: await work(sql),
    favorites: await readFavorites(sql),
  })).match(
    ({ outcome, favorites }) => {
      useFavoritesStore.setState({ favorites, failure: null });
      onSaved?.(outcome);
    },
    (failure) =>
      showNotice(
        t('favorites.notChanged', { reason: failureMessage(failure) }),
      ),
  );
}

/** The same stops are saved once, so a star in the other mode says which opens. */
function duplicateText(target: FavoriteTarget, { ref }: Favorite): string {
  return 'mode' in ref && 'mode' in target && ref.mode !== target.mode
    ? t('favorites.alreadySavedFor', { mode: t(`common.mode.${ref.mode}`) })
    : t('favorites.alreadySaved');
}

export function addFavorite(
  timetable: Timetable,
  target: FavoriteTarget,
): Promise<void> {
  return change(
    async (sql) => {
      const saved = await readFavorites(sql);
      for (const favorite of saved) {
        if (isSame(target, await rematch(timetable, favorite.ref)))
          return favorite;
      }
      await writeFavorite(sql, {
        id: randomUUID(),
        sortOrder: (saved.at(-1)?.sortOrder ?? -1) + 1,
        createdAt: new Date().toISOString(),
        ref: refOf(target),
      });
      return null;
    },
    (duplicate) => {
      if (!duplicate) return showNotice(t('favorites.saved'));
      showNotice(duplicateText(target, duplicate), {
        label: t('favorites.remove'),
        onPress: () => void removeFavorite(duplicate),
      });
    },
  );
}

export function removeFavorite(favorite: Favorite): Promise<void> {
  return change(
    (sql) => deleteFavorite(sql, favorite.id),
    () =>
      showNotice(t('favorites.removed'), {
        label: t('favorites.undo'),
        onPress: () => void change((sql) => writeFavorite(sql, favorite)),
      }),
  );
}

/** Shows the new order at once, so that a dropped row does not spring back. */
export async function moveFavorite(from: number, to: number): Promise<void> {
  const before = useFavoritesStore.getState().favorites;
  if (!before || from === to) return;
  const moved = [...before];
  moved.splice(to, 0, ...moved.splice(from, 1));
  useFavoritesStore.setState({ favorites: moved });
  await change((sql) => writeOrder(sql, moved));
  const unsaved = useFavoritesStore.getState().favorites === moved;
  if (unsaved) useFavoritesStore.setState({ favorites: before });
}
