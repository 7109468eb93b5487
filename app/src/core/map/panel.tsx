import { useEffect, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '@/core/strings';
import {
  LARGE_TEXT_SCALE,
  TOUCH_TARGET,
  radius,
  space,
  themedStyles,
  useTextScale,
} from '@/core/theme';
import { Inline, Tap } from '@/core/widgets';
import { RESTS, restReached, type Rest } from './rests';

const HANDLE_HEIGHT = 20;
const DRAG_SLOP = 8;
/** A browser ends a mouse's drag with a click, which is no tap. */
const CLICK_AFTER_DRAG_MS = 100;
const INDEXES = RESTS.map((_, index) => index);

export interface PanelProps {
  /** See `restTops`. Without them the panel fills its parent. */
  tops?: number[];
  rest: Rest;
  onRest(rest: Rest): void;
  buttons?: ReactNode;
  /** Stays in view, and drags the panel as the handle does. */
  head?: ReactNode;
  onHeadLayout(event: LayoutChangeEvent): void;
  children: ReactNode;
}

/** Lies over a map's foot. It changes height, so its list always ends in view. */
export function Panel({
  tops,
  rest,
  onRest,
  buttons,
  head,
  onHeadLayout,
  children,
}: PanelProps): ReactNode {
  const styles = useStyles();
  const index = RESTS.indexOf(rest);
  // Counted in rests, so that it holds when the window changes.
  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index)), [position, index]);
  const flanking = useTextScale() <= LARGE_TEXT_SCALE && !!tops;
  const dragged = useSharedValue(false);
  const edges = tops ?? INDEXES.map(() => 0);
  const settle = (at: number): void => {
    position.set(withTiming(at));
    onRest(RESTS[at]!);
  };
  const step = (): void => {
    if (!dragged.get()) settle((index || RESTS.length) - 1);
  };
  const release = (at: number): void => {
    settle(at);
    setTimeout(() => dragged.set(false), CLICK_AFTER_DRAG_MS);
  };
  const drag = Gesture.Pan()
    .enabled(!!tops)
    .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onStart(() => dragged.set(true))
    .onChange(({ changeY }) => {
      const top = interpolate(position.get(), INDEXES, edges) + changeY;
      position.set(interpolate(top, edges, INDEXES, 'clamp'));
    })
    .onEnd(({ velocityY }) => {
      const top = interpolate(position.get(), INDEXES, edges);
      scheduleOnRN(release, restReached(edges, top, velocityY));
    });
  const placed = useAnimatedStyle(() => ({
    marginTop: interpolate(position.get(), INDEXES, edges),
  }));

  return (
    <Animated.View
      testID="panel"
      style={[styles.panel, tops && styles.raised, placed]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} onLayout={onHeadLayout} style={styles.grip}>
          {tops && (
            <Tap
              aria-label={t(`maps.panel.${rest}`)}
              onPress={step}
              style={styles.handle}
            >
              <View style={styles.bar} />
            </Tap>
          )}
          {buttons && (
            <Inline style={[styles.buttons, flanking && styles.flanking]}>
              {buttons}
            </Inline>
          )}
          {head}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

/** The parts above a panel's list. */
export function PanelHead({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().head}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  panel: { flex: 1, overflow: 'hidden', backgroundColor: colors.ground },
  raised: {
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    boxShadow: '0 -2px 10px rgba(0, 0, 0, 0.1)',
  },
  head: { paddingHorizontal: space.m, paddingBottom: space.s, gap: space.s },
  buttons: { paddingHorizontal: space.m, justifyContent: 'space-between' },
  flanking: { marginTop: -HANDLE_HEIGHT },
  grip: { zIndex: 1 },
  // Its target reaches over what lies below, and so takes no room from it.
  handle: {
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    width: 2 * TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginBottom: HANDLE_HEIGHT - TOUCH_TARGET,
    paddingTop: space.s,
  },
  bar: {
    width: 40,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.secondary,
    opacity: 0.5,
  },
}));
