import type { Ends } from '@offline-transit/timetable/queries';
import type { Instant, IsoDate } from '@offline-transit/timetable/time';
import { dotted, t } from '@/core/strings';
import type { TimeFormatter } from '@/core/time';
import { about } from './departures';

interface End {
  at: Instant;
  approximate: boolean;
}

/** "about 01:10 (Thu)", and which of a repeated hour it is. */
export function endTime(
  format: TimeFormatter,
  { at, approximate }: End,
  date: IsoDate,
): string {
  const time = about(approximate, format.timeFrom(date, at));
  return dotted(time, format.repetition(at));
}

export interface EndWords {
  at: Instant;
  text: string;
}

/**
 * "First 05:03", unless there is no such departure.
 *
 * @param marked Whether to say that an approximate time is one.
 */
export function endWords(
  format: TimeFormatter,
  key: 'firstAt' | 'lastAt' | 'lastTonightAt' | 'lastLeftAt',
  end: End | undefined,
  date: IsoDate,
  marked = true,
): EndWords[] {
  if (!end) return [];
  const approximate = marked && end.approximate;
  const time = endTime(format, { at: end.at, approximate }, date);
  return [{ at: end.at, text: t(`schedule.${key}`, { time }) }];
}

/**
 * At night, or once the day's service is over: tonight's last, then the coming
 * first. Otherwise none.
 */
export function nightWords(
  format: TimeFormatter,
  { first, last, ended, overnight, allNight }: Ends<End>,
  date: IsoDate,
  marked?: boolean,
): EndWords[] {
  if (allNight || !(ended || overnight)) return [];
  return [
    ...endWords(
      format,
      ended ? 'lastLeftAt' : 'lastTonightAt',
      last,
      date,
      marked,
    ),
    ...endWords(format, 'firstAt', first, date, marked),
  ];
}
