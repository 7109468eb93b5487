import type { When } from '@offline-transit/timetable/queries';
import {
  addDays,
  clockText,
  isIsoDate,
  parseClock,
  type Instant,
  type IsoDate,
  type WallTime,
} from '@offline-transit/timetable/time';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTimetable } from '@/core/database';
import { useLinkParams } from '@/core/use-link-params';
import { useNow } from './use-now';

const EVENING_MINUTES = 18 * 60;
const SMALL_HOURS_MINUTES = 4 * 60;

/** The date and time that a screen shows, both the agency's. */
export interface Moment {
  date: IsoDate;
  /** Minutes after midnight; the clock's until the rider picks a time. */
  minutes: number;
  when: When;
  now: Instant;
  today: IsoDate;
  /** True until the rider picks a time or another day. */
  isNow: boolean;
  /** The parameters that carry the rider's choice to another screen. */
  link: { date?: IsoDate; time?: string };
  setDate(date: IsoDate): void;
  setMinutes(minutes: number): void;
  reset(): void;
}

/** In the evening, a time in the small hours means the coming night. */
function dateMeant(present: WallTime, minutes: number): IsoDate {
  const coming =
    present.minutes >= EVENING_MINUTES && minutes < SMALL_HOURS_MINUTES;
  return addDays(present.date, Number(coming));
}

/**
 * Keeps the moment in the screen's `date` and `time` parameters, so that links
 * and reloads keep it. With neither, it follows the clock.
 */
export function useMoment(): Moment {
  const { zone } = useTimetable();
  const now = useNow();
  const params = useLinkParams();
  // A date that only moved with a time moves back with the next one.
  const [moved, setMoved] = useState<IsoDate>();
  const present = zone.wallTime(now);
  const picked = parseClock(params.time ?? '');
  const untimed = picked === undefined;
  const implied = untimed ? present.date : dateMeant(present, picked);
  const date = params.date && isIsoDate(params.date) ? params.date : implied;
  const minutes = picked ?? present.minutes;
  const isNow = untimed && date === present.date;
  const pickedWhen = untimed ? date : zone.instantOf({ date, minutes });
  return {
    date,
    minutes,
    when: isNow ? now : pickedWhen,
    now,
    today: present.date,
    isNow,
    link: isNow ? {} : { date, time: untimed ? undefined : clockText(minutes) },
    setDate(next) {
      setMoved(undefined);
      const follows = next === present.date && untimed;
      router.setParams({ date: follows ? undefined : next });
    },
    // The date is pinned with it, or midnight would move a picked time a day.
    setMinutes(next) {
      const forToday = date === present.date || date === moved;
      const meant = forToday ? dateMeant(present, next) : date;
      setMoved(forToday && meant !== present.date ? meant : undefined);
      router.setParams({ date: meant, time: clockText(next) });
    },
    reset: () => router.setParams({ date: undefined, time: undefined }),
  };
}
