import type { Instant } from '@offline-transit/timetable/time';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useNow } from '@/core/time';

/** The current minute, which stands still while the screen is hidden. */
export function useShownNow(): Instant {
  const now = useNow();
  const [shown, setShown] = useState(now);
  if (useIsFocused() && shown !== now) setShown(now);
  return shown;
}
