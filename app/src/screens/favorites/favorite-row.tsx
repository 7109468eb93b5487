import type { Instant } from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Spline from 'lucide-react-native/icons/spline';
import { useRef, type ReactNode } from 'react';
import { Platform, Pressable, View, type ViewStyle } from 'react-native';
import { links } from '@/core/links';
import { setMode } from '@/core/mode';
import { t } from '@/core/strings';
import {
  TOUCH_TARGET,
  space,
  themedStyles,
  useColors,
  useCramped,
} from '@/core/theme';
import { LineMarker, RoundIcon, Row, Tag, Tap } from '@/core/widgets';
import {
  removeFavorite,
  type Favorite,
  type FavoriteTarget,
} from '@/features/favorites';
import { RouteTimes, StationTimes } from './favorite-times';
import { favoriteKind, favoriteName } from './favorite-words';
import { SwipeToRemove } from './swipe-to-remove';

const ICONS = { station: MapPin, route: Route, line: Spline };
const TIMES = { station: StationTimes, route: RouteTimes, line: undefined };

// A browser would take a drag on the handle for a scroll.
const NO_SCROLL = Platform.select({
  web: { touchAction: 'none' } as ViewStyle,
});

function open(target: FavoriteTarget): void {
  if (target.kind === 'line') return router.push(links.line(target.line.id));
  if (target.kind === 'station') {
    const { station, mode, line } = target;
    return router.push(
      line
        ? links.schedule(station.id, { mode, line: line.id })
        : links.station(station.id, mode),
    );
  }
  setMode(target.mode);
  router.navigate(links.route(target.from.id, target.to.id));
}

export interface FavoriteRowProps {
  favorite: Favorite;
  target: FavoriteTarget | undefined;
  /** True once rematching has found nothing. */
  gone: boolean;
  now: Instant;
  onDrag(): void;
  onOptions(): void;
}

export function FavoriteRow({
  favorite,
  target,
  gone,
  now,
  onDrag,
  onOptions,
}: FavoriteRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const cramped = useCramped();
  const swiping = useRef(false);
  const subject = target ?? favorite.ref;
  const name = favoriteName(subject);
  const grey = gone && { fill: colors.control, color: colors.secondary };
  const Times = !gone && TIMES[subject.kind];
  const press = (): void => {
    if (target && !swiping.current) open(target);
  };
  return (
    <SwipeToRemove
      swipingRef={swiping}
      onRemove={() => removeFavorite(favorite)}
    >
      <View testID="favorite" style={[styles.row, gone && styles.gone]}>
        <View style={styles.head}>
          <Row
            style={styles.main}
            title={name}
            subtitle={favoriteKind(subject)}
            leading={
              !cramped &&
              (target?.kind === 'line' ? (
                <LineMarker line={target.line} />
              ) : (
                <RoundIcon icon={ICONS[subject.kind]} {...grey} />
              ))
            }
            trailing={false}
            onPress={target && press}
          >
            {gone && (
              <View style={styles.tag}>
                <Tag kind="warning" text={t('favorites.gone')} />
              </View>
            )}
          </Row>
          <Tap
            aria-label={t('favorites.options', { name })}
            onPress={onOptions}
            style={styles.control}
          >
            <Ellipsis size={18} color={colors.secondary} />
          </Tap>
          <Pressable
            testID="drag-handle"
            accessible={false}
            aria-hidden
            tabIndex={-1}
            onPressIn={onDrag}
            style={[styles.control, NO_SCROLL]}
          >
            <GripVertical size={18} color={colors.secondary} />
          </Pressable>
        </View>
        {Times && (
          <View style={styles.times}>
            <Times favorite={favorite} now={now} onPress={press} />
          </View>
        )}
      </View>
    </SwipeToRemove>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    paddingLeft: space.m,
    backgroundColor: colors.ground,
    borderBottomWidth: space.xs,
    borderColor: colors.card,
  },
  gone: { backgroundColor: colors.card },
  head: { flexDirection: 'row' },
  main: { flex: 1, borderBottomWidth: 0 },
  tag: { alignItems: 'flex-start' },
  control: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  times: { paddingRight: space.m, paddingBottom: space.m, gap: space.xs },
}));
