import type { Instant } from '@offline-transit/timetable/time';
import type { ReactNode } from 'react';
import { timeStep, useColors } from '@/core/theme';
import { durationText, minutesBetween, useNow, waitText } from '@/core/time';
import { Text } from '@/core/widgets';

/** Further off than this, the clock time says more than a countdown. */
const COUNTDOWN_MINUTES = 180;

/** The minutes until a departure, where they are worth counting. */
export function waitFor(at: Instant, now: Instant): number | undefined {
  const minutes = minutesBetween(now, at);
  return minutes >= 0 && minutes <= COUNTDOWN_MINUTES ? minutes : undefined;
}

export function Wait({ at }: { at: Instant }): ReactNode {
  const colors = useColors();
  const wait = waitFor(at, useNow());
  if (wait === undefined) return null;
  const color = colors.timeScale[timeStep('wait', wait)];
  return (
    <Text
      testID="wait"
      variant="heading"
      tabular
      style={{ color, flexShrink: 0 }}
    >
      {wait === 0 ? waitText(wait) : durationText(wait)}
    </Text>
  );
}
