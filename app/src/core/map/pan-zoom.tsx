import type { Pixel, Size } from '@offline-transit/timetable/drawing';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStateFor } from '@/core/use-state-for';
import { MapButtons } from './map-buttons';
import { AT_REST, shifted, zoomed, type Pose, type PoseLimits } from './pose';
import { useWheel } from './use-wheel';

const TAP_SLOP = 8;

export interface PanZoomProps {
  /** What the picture is spoken as. */
  label: string;
  size: Size;
  limits: PoseLimits;
  /** Where it opens, and returns to on Recentre or a new `framing`. */
  home?: Pose;
  framing?: unknown;
  /** What the buttons zoom about, from the top left. By default the middle. */
  pivot?: Pixel;
  /** Called after each move, and without a pose on Recentre. */
  onSettle?(pose?: Pose): void;
  onTap?(at: Pixel): void;
  children: ReactNode;
}

/** Fills its parent, and moves its children by drag, pinch, wheel and buttons. */
export function PanZoom({
  label,
  size,
  limits,
  home = AT_REST,
  framing,
  pivot = { x: size.width / 2, y: size.height / 2 },
  onSettle,
  onTap,
  children,
}: PanZoomProps): ReactNode {
  const pose = useSharedValue(home);
  const [away, setAway] = useStateFor(framing, false);
  const { x, y, scale } = home;
  useLayoutEffect(() => {
    if (!away) pose.set({ x, y, scale });
  }, [pose, away, x, y, scale]);
  const settleAt = (next?: Pose): void => {
    setAway(!!next);
    onSettle?.(next);
  };
  const settle = (): void => settleAt(pose.get());
  const zoom = (factor: number, at: Pixel): Pose => {
    'worklet';
    const fromMiddle = { x: at.x - size.width / 2, y: at.y - size.height / 2 };
    const next = zoomed(pose.get(), factor, fromMiddle, limits);
    pose.set(next);
    return next;
  };
  const surface = useWheel(zoom, settle);

  const pan = Gesture.Pan()
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) => {
      pose.set(shifted(pose.get(), { x, y }, limits));
    })
    .onEnd(() => scheduleOnRN(settle));
  // A pinch's own focus counts from the window in a browser, not from the view.
  const focus = useSharedValue({ x: 0, y: 0 });
  const follow = ({ allTouches: [a, b] }: GestureTouchEvent): void => {
    'worklet';
    if (!a || !b) return;
    focus.set({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
  };
  const pinch = Gesture.Pinch()
    .onTouchesDown(follow)
    .onTouchesMove(follow)
    .onChange(({ scaleChange }) => {
      zoom(scaleChange, focus.get());
    })
    .onEnd(() => scheduleOnRN(settle));
  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .runOnJS(true)
    .onEnd(({ x, y }, tapped) => tapped && onTap?.({ x, y }));

  const moved = useAnimatedStyle(() => {
    const { x, y, scale } = pose.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View ref={surface} style={styles.surface}>
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}
      >
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={styles.surface}
        >
          <Animated.View style={[styles.picture, moved]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <MapButtons
        onZoom={(factor) => settleAt(zoom(factor, pivot))}
        onRecenter={away ? () => settleAt() : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
});
