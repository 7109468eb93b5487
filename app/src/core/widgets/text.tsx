import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { themedStyles, typeScale } from '@/core/theme';

export type Tone = keyof ReturnType<typeof useTones>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  /** By default `secondary` and `caption` are grey. */
  tone?: Tone;
  /** Figures of equal width, for times. */
  tabular?: boolean;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  tone = variant === 'secondary' || variant === 'caption'
    ? 'secondary'
    : 'text',
  tabular,
  style,
  ...props
}: TextProps): ReactNode {
  const tones = useTones();
  return (
    <PaperText
      {...props}
      style={[
        styles.text,
        styles[variant],
        tones[tone],
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});

const useTones = themedStyles((colors) => ({
  text: { color: colors.text },
  secondary: { color: colors.secondary },
  accent: { color: colors.accent },
  good: { color: colors.good },
  link: { color: colors.link },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
  onFill: { color: colors.onFill },
}));
