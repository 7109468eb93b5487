import {
  addDays,
  dayOf,
  weekdayOf,
  type IsoDate,
} from '@offline-transit/timetable/time';

export const SAMPLE_ZONE = 'America/Los_Angeles';

export interface SampleCalendar {
  firstDate: IsoDate;
  lastDate: IsoDate;
  /** A Monday after today on which the Sunday service replaces the usual. */
  holiday: IsoDate;
}

/** The same all through a quarter, so riders sync four times a year. */
export function sampleCalendar(today: IsoDate): SampleCalendar {
  const date = new Date(today);
  const quarter = date.getUTCMonth() - (date.getUTCMonth() % 3);
  const monthStart = (months: number): IsoDate =>
    new Date(Date.UTC(date.getUTCFullYear(), quarter + months))
      .toISOString()
      .slice(0, 10);
  const secondWeek = addDays(monthStart(3), 7);
  return {
    firstDate: monthStart(-1),
    lastDate: addDays(monthStart(12), -1),
    holiday: addDays(secondWeek, (7 - weekdayOf(dayOf(secondWeek))) % 7),
  };
}
