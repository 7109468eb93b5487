import type { Instant } from '@offline-transit/timetable/time';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Route from 'lucide-react-native/icons/route';
import Spline from 'lucide-react-native/icons/spline';
import { useRef, type ReactNode } from 'react';
import { Platform, Pressable, View, type ViewStyle } from 'react-native';
import { useTimetable } from '@/core/database';
import { spoken, t } from '@/core/strings';
import {
  TOUCH_TARGET,
  space,
  themedStyles,
  useColors,
  useCramped,
} from '@/core/theme';
import {
  LineChips,
  LineMarker,
  MODE_ICONS,
  RoundIcon,
  Row,
  Tag,
  Tap,
  Text,
} from '@/core/widgets';
import {
  removeFavorite,
  type Favorite,
  type FavoriteTarget,
} from '@/features/favorites';
import { RouteTimes, StationTimes } from './favorite-times';
import type { FavoriteWords } from './favorite-words';
import { openFavorite } from './open-favorite';
import { SwipeToRemove } from './swipe-to-remove';

const ICONS = { ...MODE_ICONS, route: Route, line: Spline };
const TIMES = { station: StationTimes, route: RouteTimes, line: undefined };

// A browser would take a drag on the handle for a scroll.
const NO_SCROLL = Platform.select({
  web: { touchAction: 'none' } as ViewStyle,
});

export interface FavoriteRowProps {
  favorite: Favorite;
  target: FavoriteTarget | undefined;
  words: FavoriteWords;
  /** True once rematching has found nothing. */
  gone: boolean;
  now: Instant;
  onDrag(): void;
  onOptions(): void;
}

export function FavoriteRow({
  favorite,
  target,
  words,
  gone,
  now,
  onDrag,
  onOptions,
}: FavoriteRowProps): ReactNode {
  const timetable = useTimetable();
  const styles = useStyles();
  const colors = useColors();
  const cramped = useCramped();
  const swiping = useRef(false);
  const subject = target ?? favorite.ref;
  const name = spoken(words.name, words.details);
  const grey = gone && { fill: colors.control, color: colors.secondary };
  const Times = !gone && TIMES[subject.kind];
  const press = (): void => {
    if (target && !swiping.current) openFavorite(target);
  };
  return (
    <SwipeToRemove
      swipingRef={swiping}
      onRemove={() => removeFavorite(timetable, favorite)}
    >
      <View testID="favorite" style={[styles.row, gone && styles.gone]}>
        <View style={styles.head}>
          <Row
            style={styles.main}
            aria-label={name}
            title={words.name}
            subtitle={words.kind}
            leading={
              !cramped &&
              (target?.kind === 'line' ? (
                <LineMarker line={target.line} />
              ) : (
                <RoundIcon
                  icon={
                    ICONS[
                      subject.kind === 'station' ? subject.mode : subject.kind
                    ]
                  }
                  {...grey}
                />
              ))
            }
            trailing={false}
            onPress={target && press}
          >
            {words.marks.map(({ lines, text }, at) => (
              <LineChips key={at} lines={lines} most={Infinity}>
                {!!text && <Text variant="caption">{text}</Text>}
              </LineChips>
            ))}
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
