import type { ReactNode } from 'react';
import { timeStep, useColors } from '@/core/theme';
import { durationText, waitText } from '@/core/time';
import { Text, type TextProps } from './text';

/** "now" or "4 min", or other words for a wait, in the colour of its length. */
export function WaitText({
  minutes,
  style,
  children = minutes > 0 ? durationText(minutes) : waitText(minutes),
  ...props
}: Partial<TextProps> & { minutes: number }): ReactNode {
  const color = useColors().timeScale[timeStep('wait', minutes)];
  return (
    <Text variant="label" tabular {...props} style={[{ color }, style]}>
      {children}
    </Text>
  );
}
