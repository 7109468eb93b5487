import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { copyDetails, failureMessage } from '@/core/failures';
import { t } from '@/core/strings';
import { space } from '@/core/theme';
import {
  EmptyState,
  ReadFailed,
  Screen,
  ScreenHead,
  WorkBar,
  ZoneNote,
  useListFoot,
} from '@/core/widgets';
import {
  loadFavorites,
  moveFavorite,
  useFavorites,
} from '@/features/favorites';
import { TabHeader } from '../parts/tab-header';
import { FavoriteOptions } from './favorite-options';
import { FavoriteRow } from './favorite-row';
import { favoriteWords } from './favorite-words';
import { useShownNow } from './use-shown-now';

/** Leaves sideways moves to the rows' swipe. */
const DRAG_AFTER_PX = 12;

function FavoriteList(): ReactNode {
  const { favorites, failure, targets } = useFavorites();
  const [optionsFor, setOptionsFor] = useState<string>();
  const now = useShownNow();
  const foot = useListFoot();
  if (failure) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('favorites.unreadable')}
        text={failureMessage(failure)}
        actions={[
          { label: t('common.retry'), onPress: () => void loadFavorites() },
          copyDetails(failure.cause),
        ]}
      />
    );
  }
  if (!favorites) return <WorkBar />;
  if (favorites.length === 0) {
    return (
      <EmptyState
        icon={Star}
        title={t('favorites.emptyTitle')}
        text={t('favorites.empty')}
      />
    );
  }
  const found = targets.data;
  return (
    <>
      {targets.error && <ReadFailed error={targets.error} />}
      <DraggableFlatList
        data={favorites}
        extraData={[found, now]}
        ListHeaderComponent={
          <View style={styles.note}>
            <ZoneNote />
          </View>
        }
        keyExtractor={({ id }) => id}
        activationDistance={DRAG_AFTER_PX}
        onDragEnd={({ from, to }) => void moveFavorite(favorites, from, to)}
        containerStyle={styles.list}
        contentContainerStyle={foot}
        renderItem={({ item, drag }) => (
          <FavoriteRow
            favorite={item}
            target={found?.get(item.id)}
            words={favoriteWords(item, favorites, found)}
            gone={!!found?.has(item.id) && !found.get(item.id)}
            now={now}
            onDrag={drag}
            onOptions={() => setOptionsFor(item.id)}
          />
        )}
      />
      {optionsFor && (
        <FavoriteOptions
          favorites={favorites}
          targets={found}
          id={optionsFor}
          onClose={() => setOptionsFor(undefined)}
        />
      )}
    </>
  );
}

export function FavoritesScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHead>
        <TabHeader title={t('common.tabs.favorites')} />
      </ScreenHead>
      <FavoriteList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  note: { paddingHorizontal: space.m },
});
