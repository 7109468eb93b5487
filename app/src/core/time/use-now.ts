import {
  startOfMinute,
  type Instant,
  type IsoDate,
} from '@offline-transit/timetable/time';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useTimetable } from '@/core/database';
import { currentInstant } from '@/core/domain';

const MINUTE_MS = 60_000;

function subscribe(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    onChange();
  };
  tick();
  // Timers stand still while the app is in the background.
  const resumes = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    resumes.remove();
  };
}

/** The start of the current minute. It moves on by itself, and on resume. */
export function useNow(): Instant {
  return useSyncExternalStore(subscribe, () => startOfMinute(currentInstant()));
}

/** The agency's date. */
export function useToday(): IsoDate {
  return useTimetable().zone.wallTime(useNow()).date;
}
