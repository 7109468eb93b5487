import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTimetable } from '@/core/database';
import { t } from '@/core/strings';
import { Button, Sheet, Text } from '@/core/widgets';
import {
  moveFavorite,
  removeFavorite,
  type Favorite,
  type Targets,
} from '@/features/favorites';
import { favoriteWords } from './favorite-words';

export interface FavoriteOptionsProps {
  favorites: readonly Favorite[];
  targets: Targets | null | undefined;
  id: string;
  onClose(): void;
}

/** Reordering and removal without gestures. */
export function FavoriteOptions({
  favorites,
  targets,
  id,
  onClose,
}: FavoriteOptionsProps): ReactNode {
  const timetable = useTimetable();
  const index = favorites.findIndex((each) => each.id === id);
  const favorite = favorites[index];
  if (!favorite) return null;
  const { name, details } = favoriteWords(favorite, favorites, targets);
  const closing = (action: () => Promise<void>) => (): void => {
    onClose();
    void action();
  };
  return (
    <Sheet title={name} onClose={onClose}>
      <Text variant="secondary">{details}</Text>
      <Button
        icon={ArrowUp}
        label={t('favorites.moveUp')}
        disabled={index === 0}
        onPress={closing(() => moveFavorite(favorites, index, index - 1))}
      />
      <Button
        icon={ArrowDown}
        label={t('favorites.moveDown')}
        disabled={index === favorites.length - 1}
        onPress={closing(() => moveFavorite(favorites, index, index + 1))}
      />
      <Button
        kind="danger"
        icon={Trash}
        label={t('favorites.remove')}
        onPress={closing(() => removeFavorite(timetable, favorite))}
      />
    </Sheet>
  );
}
