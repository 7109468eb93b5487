import {
  clockText,
  dayOf,
  twoDigits,
  type Instant,
  type IsoDate,
  type Zone,
} from '@offline-transit/timetable/time';
import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTimetable } from '@/core/database';
import { spoken, t } from '@/core/strings';
import { dayText, weekdayText } from './words';

/** Words instants in the agency's zone, on the device's 12 or 24 hour clock. */
export interface TimeFormatter {
  zone: Zone;
  is24Hour: boolean;
  /** For minutes after midnight: "14:32" or "2:32 PM". */
  timeOfDay(minutes: number): string;
  /** "14" or "2 PM". */
  hour(hour: number): string;
  time(at: Instant): string;
  /** The time, with its weekday where that is not `date`'s: "02:26 (Sun)". */
  timeFrom(date: IsoDate, at: Instant): string;
  /** The same in full words, with which of a repeated hour it is. */
  spokenFrom(date: IsoDate, at: Instant): string;
  /** "Monday 05:12", with the date too from a week after `date`. */
  dayAndTime(date: IsoDate, at: Instant): string;
  /** Which of a repeated hour it is, on the night when clocks go back. */
  repetition(at: Instant): string | undefined;
}

function deviceUses24Hours(): boolean {
  // Browsers tell only through a formatter that is asked for hours.
  return (
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
      .hour12
  );
}

function timeFormatter(zone: Zone, is24Hour: boolean): TimeFormatter {
  const [am, pm] = [t('time.am'), t('time.pm')];
  const twelve = (hour: number, rest: string): string =>
    `${hour % 12 || 12}${rest}\u00a0${hour < 12 ? am : pm}`;
  const format: TimeFormatter = {
    zone,
    is24Hour,
    timeOfDay: (minutes) =>
      is24Hour
        ? clockText(minutes)
        : twelve(Math.floor(minutes / 60), `:${twoDigits(minutes % 60)}`),
    hour: (hour) => (is24Hour ? twoDigits(hour) : twelve(hour, '')),
    time: (at) => format.timeOfDay(zone.wallTime(at).minutes),
    timeFrom(date, at) {
      const own = zone.wallTime(at).date;
      const day = own === date ? '' : ` (${weekdayText(own, 'short')})`;
      return format.time(at) + day;
    },
    spokenFrom(date, at) {
      const sameDay = zone.wallTime(at).date === date;
      const time = sameDay ? format.time(at) : format.dayAndTime(date, at);
      return spoken(time, format.repetition(at));
    },
    dayAndTime(date, at) {
      const own = zone.wallTime(at).date;
      const near = Math.abs(dayOf(own) - dayOf(date)) < 7;
      return `${near ? weekdayText(own) : dayText(own, 'long')} ${format.time(at)}`;
    },
    repetition(at) {
      const which = zone.repetition(at);
      return which && t(`time.repetition.${which}`);
    },
  };
  return format;
}

// Rows by the dozen ask at once, and each answer is a call into native code.
let cached: { is24Hour: boolean; at: number } | undefined;

function uses24Hours(): boolean {
  if (!cached || Math.abs(Date.now() - cached.at) > 2000) {
    cached = { is24Hour: deviceUses24Hours(), at: Date.now() };
  }
  return cached.is24Hour;
}

export function useTimeFormatter(): TimeFormatter {
  const { zone } = useTimetable();
  const is24Hour = uses24Hours();
  return useMemo(() => timeFormatter(zone, is24Hour), [zone, is24Hour]);
}
