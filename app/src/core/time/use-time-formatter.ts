import {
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
export class TimeFormatter {
  private readonly halves = [t('time.am'), t('time.pm')];

  constructor(
    readonly zone: Zone,
    readonly is24Hour: boolean,
  ) {}

  /** "14" or "2 PM". */
  hour(hour: number, minutes = ''): string {
    if (this.is24Hour) return twoDigits(hour) + minutes;
    return `${hour % 12 || 12}${minutes}\u00a0${this.halves[+(hour >= 12)]}`;
  }

  /** For minutes after midnight: "14:32" or "2:32 PM". */
  timeOfDay(minutes: number): string {
    return this.hour(Math.floor(minutes / 60), `:${twoDigits(minutes % 60)}`);
  }

  time(at: Instant): string {
    return this.timeOfDay(this.zone.wallTime(at).minutes);
  }

  /** The time, with its weekday where that is not `date`'s: "02:26 (Sun)". */
  timeFrom(date: IsoDate, at: Instant): string {
    const own = this.zone.wallTime(at).date;
    const day = own === date ? '' : ` (${weekdayText(own, 'short')})`;
    return this.time(at) + day;
  }

  /** The same in full words: "Sunday 02:26". */
  dayTime(date: IsoDate, at: Instant): string {
    const sameDay = this.zone.wallTime(at).date === date;
    return sameDay ? this.time(at) : this.dayAndTime(date, at);
  }

  /** That, with which of a repeated hour it is. */
  spokenFrom(date: IsoDate, at: Instant): string {
    return spoken(this.dayTime(date, at), this.repetition(at));
  }

  /** "Monday 05:12", with the date too from a week after `date`. */
  dayAndTime(date: IsoDate, at: Instant): string {
    const own = this.zone.wallTime(at).date;
    const near = Math.abs(dayOf(own) - dayOf(date)) < 7;
    return `${near ? weekdayText(own) : dayText(own, 'long')} ${this.time(at)}`;
  }

  /** Which of a repeated hour it is, on the night when clocks go back. */
  repetition(at: Instant): string | undefined {
    const which = this.zone.repetition(at);
    return which && t(`time.repetition.${which}`);
  }
}

function deviceUses24Hours(): boolean {
  // Browsers tell only through a formatter that is asked for hours.
  return (
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
      .hour12
  );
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
  return useMemo(() => new TimeFormatter(zone, is24Hour), [zone, is24Hour]);
}
