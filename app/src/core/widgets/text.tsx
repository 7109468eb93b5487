import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { typeScale, useColors } from '@/core/theme';

export type Tone =
  'text' | 'secondary' | 'green' | 'link' | 'warning' | 'danger' | 'onFill';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  /** Figures of equal width, for times. */
  tabular?: boolean;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  tone = 'text',
  tabular,
  style,
  ...props
}: TextProps): ReactNode {
  const color = useColors()[tone];
  return (
    <PaperText
      {...props}
      style={[
        typeScale[variant],
        { color, flexShrink: 1 },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
