import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTimetable } from '@/core/database';
import { t } from '@/core/strings';
import { useColors } from '@/core/theme';
import { IconButton } from '@/core/widgets';
import { isSame, type FavoriteTarget } from '../domain/favorite';
import { addFavorite, useFavorites } from './favorites-store';

/** Saves its target. A second tap says so, and offers to remove it. */
export function FavoriteStar({
  target,
}: {
  target: FavoriteTarget;
}): ReactNode {
  const timetable = useTimetable();
  const colors = useColors();
  const targets = useFavorites().targets.data?.values() ?? [];
  const saved = [...targets].some((each) => isSame(target, each));
  return (
    <IconButton
      icon={Star}
      label={t(saved ? 'favorites.inFavorites' : 'favorites.add')}
      fill={saved ? colors.text : undefined}
      onPress={() => void addFavorite(timetable, target)}
    />
  );
}
