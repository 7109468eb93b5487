import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Spline from 'lucide-react-native/icons/spline';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { Platform, Pressable, View, type ViewStyle } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { links } from '@/core/links';
import { setMode } from '@/core/mode';
import { t } from '@/core/strings';
import { TOUCH_TARGET, space, themedStyles, useColors } from '@/core/theme';
import { IconButton, LineIcon, RoundIcon, Row, Tag } from '@/core/widgets';
import {
  removeFavorite,
  type Favorite,
  type FavoriteTarget,
} from '@/features/favorites';
import { favoriteKind, favoriteName } from './favorite-words';

const ICONS = { station: MapPin, route: Route, line: Spline };

// A browser would take a drag on the handle for a scroll.
const NO_SCROLL = Platform.select({
  web: { touchAction: 'none' } as ViewStyle,
});

function open(target: FavoriteTarget): void {
  if (target.kind === 'line') return router.push(links.line(target.line.id));
  if (target.kind === 'station')
    return router.push(links.station(target.station.id, target.mode));
  setMode(target.mode);
  router.navigate(links.route(target.from.id, target.to.id));
}

export interface FavoriteRowProps {
  favorite: Favorite;
  target: FavoriteTarget | undefined;
  /** True once rematching has found nothing. */
  gone: boolean;
  onDrag(): void;
  onOptions(): void;
}

export function FavoriteRow({
  favorite,
  target,
  gone,
  onDrag,
  onOptions,
}: FavoriteRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, a swipe ends in a click on the row.
  const swiping = useRef(false);
  const subject = target ?? favorite.ref;
  const name = favoriteName(subject);
  const grey = gone && { fill: colors.control, color: colors.secondary };
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={2 * TOUCH_TARGET}
      onSwipeableOpenStartDrag={() => {
        swiping.current = true;
      }}
      onSwipeableClose={() => {
        swiping.current = false;
      }}
      onSwipeableOpen={() => {
        // The row is still there if the removal could not be saved.
        void removeFavorite(favorite).then(() => swipeable.current?.close());
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Trash size={22} color={colors.danger} />
        </View>
      )}
    >
      <View testID="favorite" style={[styles.row, gone && styles.gone]}>
        <Row
          style={styles.main}
          title={name}
          subtitle={favoriteKind(subject)}
          leading={
            target?.kind === 'line' ? (
              <LineIcon line={target.line} />
            ) : (
              <RoundIcon icon={ICONS[subject.kind]} {...grey} />
            )
          }
          trailing={false}
          onPress={
            target &&
            (() => {
              if (!swiping.current) open(target);
            })
          }
        >
          {gone && (
            <View style={styles.tag}>
              <Tag kind="warning" text={t('favorites.gone')} />
            </View>
          )}
        </Row>
        <IconButton
          icon={Ellipsis}
          ground="none"
          label={t('favorites.options', { name })}
          onPress={onOptions}
        />
        <Pressable
          testID="drag-handle"
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPressIn={onDrag}
          style={[styles.handle, NO_SCROLL]}
        >
          <GripVertical size={20} color={colors.secondary} />
        </Pressable>
      </View>
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    paddingRight: space.s,
    backgroundColor: colors.ground,
  },
  main: { flex: 1, borderBottomWidth: 0 },
  gone: { backgroundColor: colors.card },
  tag: { alignItems: 'flex-start' },
  handle: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  behind: {
    width: 3 * TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerTint,
  },
}));
