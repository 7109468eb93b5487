import type { Instant } from '@offline-transit/timetable/time';
import type { ReactNode } from 'react';
import { minutesBetween, useNow } from '@/core/time';
import { WaitText } from '@/core/widgets';

/** Further off than this, the clock time says more than a countdown. */
const COUNTDOWN_MINUTES = 180;

/** The minutes until a departure, where they are worth counting. */
export function waitFor(at: Instant, now: Instant): number | undefined {
  const minutes = minutesBetween(now, at);
  return minutes >= 0 && minutes <= COUNTDOWN_MINUTES ? minutes : undefined;
}

export function Wait({ at }: { at: Instant }): ReactNode {
  const wait = waitFor(at, useNow());
  if (wait === undefined) return null;
  return (
    <WaitText
      testID="wait"
      minutes={wait}
      variant="heading"
      style={{ flexShrink: 0 }}
    />
  );
}
