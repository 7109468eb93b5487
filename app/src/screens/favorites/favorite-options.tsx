import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { t } from '@/core/strings';
import { Button, Sheet } from '@/core/widgets';
import {
  moveFavorite,
  removeFavorite,
  type Favorite,
} from '@/features/favorites';
import { favoriteName } from './favorite-words';

export interface FavoriteOptionsProps {
  favorites: readonly Favorite[];
  id: string;
  onClose(): void;
}

/** Reordering and removal without gestures. */
export function FavoriteOptions({
  favorites,
  id,
  onClose,
}: FavoriteOptionsProps): ReactNode {
  const index = favorites.findIndex((each) => each.id === id);
  const favorite = favorites[index];
  if (!favorite) return null;
  const closing = (action: () => Promise<void>) => (): void => {
    onClose();
    void action();
  };
  return (
    <Sheet title={favoriteName(favorite.ref)} onClose={onClose}>
      <Button
        icon={ArrowUp}
        label={t('favorites.moveUp')}
        disabled={index === 0}
        onPress={closing(() => moveFavorite(index, index - 1))}
      />
      <Button
        icon={ArrowDown}
        label={t('favorites.moveDown')}
        disabled={index === favorites.length - 1}
        onPress={closing(() => moveFavorite(index, index + 1))}
      />
      <Button
        kind="danger"
        icon={Trash}
        label={t('favorites.remove')}
        onPress={closing(() => removeFavorite(favorite))}
      />
    </Sheet>
  );
}
