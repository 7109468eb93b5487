import {
  clockText,
  isIsoDate,
  parseClock,
  type Instant,
  type IsoDate,
} from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import { useTimetable } from '@/core/database';
import { useLinkParams } from '@/core/use-link-params';
import { useNow } from './use-now';

/** The date and time that a screen shows, both the agency's. */
export interface Moment {
  date: IsoDate;
  /** Minutes after midnight. */
  minutes: number;
  at: Instant;
  now: Instant;
  today: IsoDate;
  /** True until the rider picks a time or another day. */
  isNow: boolean;
  setDate(date: IsoDate): void;
  setMinutes(minutes: number): void;
  reset(): void;
}

/**
 * Keeps the moment in the screen's `date` and `time` parameters, so that links
 * and reloads keep it. Whichever is absent follows the clock.
 */
export function useMoment(): Moment {
  const { zone } = useTimetable();
  const now = useNow();
  const params = useLinkParams();
  const present = zone.wallTime(now);
  const date =
    params.date && isIsoDate(params.date) ? params.date : present.date;
  const picked = parseClock(params.time ?? '');
  const minutes = picked ?? present.minutes;
  const isNow = date === present.date && picked === undefined;
  return {
    date,
    minutes,
    at: isNow ? now : zone.instantOf({ date, minutes }),
    now,
    today: present.date,
    isNow,
    setDate(next) {
      const follows = next === present.date && picked === undefined;
      router.setParams({ date: follows ? undefined : next });
    },
    // The date is pinned with it, or midnight would move a picked time a day.
    setMinutes: (next) => router.setParams({ date, time: clockText(next) }),
    reset: () => router.setParams({ date: undefined, time: undefined }),
  };
}
