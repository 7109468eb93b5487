import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  TOUCH_TARGET,
  radius,
  space,
  themedStyles,
  useColors,
} from '@/core/theme';
import type { Icon } from './icon';
import { Tap, type TapProps } from './tap';
import { Text, type Tone } from './text';

const TONES = {
  primary: 'onFill',
  secondary: 'text',
  link: 'link',
  /** A main action that has been taken, and can be again. */
  quiet: 'accent',
  danger: 'danger',
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  icon?: Icon;
  kind?: keyof typeof TONES;
  /** For a button inside a row or a banner. */
  small?: boolean;
}

/** Unlike Paper's button, its label wraps when text is large. */
export function Button({
  label,
  icon: Glyph,
  kind = 'secondary',
  small,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = useColors()[TONES[kind]];
  return (
    <Tap
      {...props}
      style={[styles.button, styles[kind], small && styles.small, style]}
    >
      {Glyph && (
        // On the web, a bare icon shrinks beside a label that wraps.
        <View>
          <Glyph size={small ? 18 : 20} color={color} />
        </View>
      )}
      <Text
        variant={small ? 'label' : 'heading'}
        tone={TONES[kind]}
        style={styles.label}
      >
        {label}
      </Text>
    </Tap>
  );
}

export interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: Icon;
  /** What it is spoken as. */
  label: string;
  /** Fills the icon, as for a star that is on. */
  fill?: string;
  ground?: 'control' | 'card' | 'raised' | 'none';
}

export function IconButton({
  icon: Glyph,
  label,
  fill = 'none',
  ground = 'control',
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tap
      aria-label={label}
      {...props}
      style={[
        styles.round,
        ground !== 'none' && { backgroundColor: colors[ground] },
        style,
      ]}
    >
      <Glyph size={22} color={colors.text} fill={fill} />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 50,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    maxWidth: '100%',
  },
  small: { minHeight: TOUCH_TARGET, paddingVertical: space.xs, gap: 6 },
  primary: { backgroundColor: colors.fill },
  secondary: { backgroundColor: colors.card },
  danger: { backgroundColor: colors.dangerTint },
  link: { paddingHorizontal: space.s },
  quiet: { paddingHorizontal: space.s },
  label: { textAlign: 'center' },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
