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

/** "Last left at 00:18. First 05:03", once a day's service is over. */
export function endedText(
  format: TimeFormatter,
  { first, last, ended, allNight }: Ends<End>,
  date: IsoDate,
): string | false {
  if (!last || !ended || allNight) return false;
  const left = t('schedule.lastLeft', { time: endTime(format, last, date) });
  if (!first) return left;
  return `${left} ${t('schedule.first')} ${endTime(format, first, date)}`;
}
