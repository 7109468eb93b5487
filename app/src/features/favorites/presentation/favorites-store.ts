import type { Timetable } from '@offline-transit/timetable/queries';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useTimetableQuery, type TimetableQuery } from '@/core/database';
import type { Failure } from '@/core/domain';
import { copyDetails, failureMessage } from '@/core/failures';
import { showNotice } from '@/core/notice';
import { t } from '@/core/strings';
import {
  rematch,
  type Favorite,
  type FavoriteTarget,
} from '../domain/favorite';
import {
  deleteFavorite,
  readFavorites,
  restoreFavorite,
  saveOrder,
  saveTarget,
  type Changed,
} from '../domain/favorite-changes';

interface Saved {
  /** Null until they have been read. */
  favorites: Favorite[] | null;
  failure: Failure | null;
}

const useSaved = create<Saved>(() => ({ favorites: null, failure: null }));

export const loadFavorites = (): Promise<void> =>
  readFavorites().match(
    ({ saved }) => useSaved.setState({ favorites: saved, failure: null }),
    (failure) => useSaved.setState({ failure }),
  );

/** The favorites, and by id what each is in the open schedule, if served. */
export function useFavorites(): Saved & {
  targets: TimetableQuery<Map<string, FavoriteTarget | undefined>>;
} {
  const { favorites, failure } = useSaved();
  useEffect(() => {
    if (!useSaved.getState().favorites) void loadFavorites();
  }, []);
  const targets = useTimetableQuery(
    ['favorites', favorites],
    async (timetable) => {
      const pairs = (favorites ?? []).map(
        async ({ id, ref }) => [id, await rematch(timetable, ref)] as const,
      );
      return new Map(await Promise.all(pairs));
    },
  );
  return { favorites, failure, targets };
}

/** Shows the new list, or else tells the rider why not. */
function show<T>(
  changed: Changed<T>,
  tell?: (outcome: T) => void,
): Promise<void> {
  return changed.match(
    ({ outcome, saved }) => {
      useSaved.setState({ favorites: saved, failure: null });
      tell?.(outcome);
    },
    (failure) =>
      showNotice(
        t('favorites.notChanged', { reason: failureMessage(failure) }),
        copyDetails(failure.cause),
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
  return show(saveTarget(timetable, target), (duplicate) => {
    if (!duplicate) return showNotice(t('favorites.saved'));
    showNotice(duplicateText(target, duplicate), {
      label: t('favorites.remove'),
      onPress: () => void removeFavorite(duplicate),
    });
  });
}

export function removeFavorite(favorite: Favorite): Promise<void> {
  return show(deleteFavorite(favorite), () =>
    showNotice(t('favorites.removed'), {
      label: t('favorites.undo'),
      onPress: () => void show(restoreFavorite(favorite)),
    }),
  );
}

/** Shows the new order at once, so that a dropped row does not spring back. */
export async function moveFavorite(from: number, to: number): Promise<void> {
  const before = useSaved.getState().favorites;
  if (!before || from === to) return;
  const moved = [...before];
  moved.splice(to, 0, ...moved.splice(from, 1));
  useSaved.setState({ favorites: moved });
  await show(saveOrder(moved));
  const unsaved = useSaved.getState().favorites === moved;
  if (unsaved) useSaved.setState({ favorites: before });
}
