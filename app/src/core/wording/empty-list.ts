import type { StopSchedule } from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import { t } from '@/core/strings';
import { dayText, type TimeFormatter } from '@/core/time';
import { about } from './departures';

/** Why a schedule lists nothing, and when the next departure is. */
export function emptyText(
  format: TimeFormatter,
  { empty, date }: StopSchedule,
  today: IsoDate,
): string {
  if (!empty) return '';
  const reason = {
    'no-more': t(date === today ? 'schedule.noMoreToday' : 'schedule.noMore'),
    'no-service': t('schedule.noService', { date: dayText(date, 'long') }),
    'arrivals-only': t('schedule.arrivalsOnly'),
    'not-covered': t('schedule.notCovered'),
  }[empty.reason];
  if (!empty.next) return reason;
  const when = about(
    empty.next.approximate,
    format.dayAndTime(date, empty.next.at),
  );
  return `${reason} ${t('schedule.nextIs', { when })}`;
}
