import type { Timetable } from '@offline-transit/timetable/queries';
import type { QueryClient } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import {
  readAhead,
  useTimetableQuery,
  type TimetableQuery,
} from '@/core/database';
import type { Failure, OpenSchedule } from '@/core/domain';
import { copyDetails, failureMessage } from '@/core/failures';
import { showNotice } from '@/core/notice';
import { t } from '@/core/strings';
import {
  withoutTwins,
  type Favorite,
  type FavoriteTarget,
  type Targets,
} from '../domain/favorite';
import {
  deleteFavorite,
  readFavorites,
  restoreFavorites,
  saveOrder,
  saveTarget,
  type Changed,
} from '../domain/favorite-changes';
import { callsRead, targetsRead } from './favorite-reads';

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

/** As many stations as fit on a phone's screen. */
const READ_AHEAD = 3;

/** Lets the loaded favorites show in one frame, the first with their times. */
export async function readFavoritesAhead(
  client: QueryClient,
  schedule: OpenSchedule,
): Promise<void> {
  const { favorites } = useSaved.getState();
  const first = (favorites ?? [])
    .filter(({ ref }) => ref.kind === 'station')
    .slice(0, READ_AHEAD);
  await Promise.all([
    readAhead(client, schedule, targetsRead(favorites)),
    ...first.map((each) => readAhead(client, schedule, callsRead(each))),
  ]);
}

/** The favorites to list, and what each is in the open schedule. */
export function useFavorites(): Saved & { targets: TimetableQuery<Targets> } {
  const { favorites, failure } = useSaved();
  useEffect(() => {
    if (!useSaved.getState().favorites) void loadFavorites();
  }, []);
  const targets = useTimetableQuery(...targetsRead(favorites));
  const listed = useMemo(
    () => favorites && withoutTwins(favorites, targets.data),
    [favorites, targets.data],
  );
  return { favorites: listed, failure, targets };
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

export function addFavorite(
  timetable: Timetable,
  target: FavoriteTarget,
): Promise<void> {
  return show(saveTarget(timetable, target), (duplicate) => {
    if (!duplicate) return showNotice(t('favorites.saved'));
    showNotice(t('favorites.alreadySaved'), {
      label: t('favorites.remove'),
      onPress: () => void removeFavorite(timetable, duplicate),
    });
  });
}

export function removeFavorite(
  timetable: Timetable,
  favorite: Favorite,
): Promise<void> {
  return show(deleteFavorite(timetable, favorite), (deleted) =>
    showNotice(t('favorites.removed'), {
      label: t('favorites.undo'),
      onPress: () => void show(restoreFavorites(deleted)),
    }),
  );
}

/** Shows the new order at once, so that a dropped row does not spring back. */
export async function moveFavorite(
  listed: readonly Favorite[],
  from: number,
  to: number,
): Promise<void> {
  const before = useSaved.getState().favorites;
  if (!before || from === to) return;
  // Twins go last, so the one that is listed stays so.
  const moved = unionBy(listed, before, ({ id }) => id);
  moved.splice(to, 0, ...moved.splice(from, 1));
  useSaved.setState({ favorites: moved });
  await show(saveOrder(moved));
  const unsaved = useSaved.getState().favorites === moved;
  if (unsaved) useSaved.setState({ favorites: before });
}
