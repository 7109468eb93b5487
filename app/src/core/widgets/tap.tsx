import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const FadingPressable = Animated.createAnimatedComponent(Pressable);

const FADE_MS = 200;
const PRESSED_OPACITY = 0.5;
const DISABLED_OPACITY = 0.4;

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be pressed. It dims at once and fades back. */
export function Tap({ style, disabled, ...props }: TapProps): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  // Disabling it mid-press would leave the fade stuck.
  useEffect(() => opacity.setValue(1), [disabled, opacity]);
  const fade = (toValue: number, duration: number): void =>
    Animated.timing(opacity, {
      toValue,
      duration,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  return (
    <FadingPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => fade(PRESSED_OPACITY, 0)}
      onPressOut={() => fade(1, FADE_MS)}
      style={[style, { opacity: disabled ? DISABLED_OPACITY : opacity }]}
    />
  );
}
