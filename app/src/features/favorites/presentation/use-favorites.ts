import { useCallback, useEffect } from 'react';
import { useTimetable } from '@/core/database';
import type { Failure } from '@/core/failures';
import { useAnswer, type Answer } from '@/core/use-answer';
import {
  rematch,
  type Favorite,
  type FavoriteTarget,
} from '../domain/favorite';
import { loadFavorites, useFavoritesStore } from './favorites-store';

export interface Favorites {
  favorites: Favorite[] | null;
  failure: Failure | null;
  /** By favorite id. One that is no longer served maps to undefined. */
  targets: Answer<Map<string, FavoriteTarget | undefined>>;
}

/** The saved favorites, and what each is in the open schedule. */
export function useFavorites(): Favorites {
  const timetable = useTimetable();
  const { favorites, failure } = useFavoritesStore();
  useEffect(() => {
    if (!useFavoritesStore.getState().favorites) void loadFavorites();
  }, []);
  const targets = useAnswer(
    useCallback(async () => {
      const pairs = (favorites ?? []).map(
        async ({ id, ref }) => [id, await rematch(timetable, ref)] as const,
      );
      return new Map(await Promise.all(pairs));
    }, [timetable, favorites]),
  );
  return { favorites, failure, targets };
}
