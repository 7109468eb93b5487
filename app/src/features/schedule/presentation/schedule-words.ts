import type {
  Departure,
  StopSchedule,
} from '@offline-transit/timetable/queries';
import type { IsoDate } from '@offline-transit/timetable/time';
import {
  about,
  endRemark,
  headwayText,
  requestRemark,
  spokenGroup,
  type Remark,
} from '@/core/wording';
import { spoken, t } from '@/core/strings';
import {
  dayText,
  spokenDuration,
  waitText,
  weekdayText,
  type TimeFormatter,
} from '@/core/time';

/** All that a rider should know of a departure beyond its time. */
export function remarksOf(departure: Departure, date: IsoDate): Remark[] {
  const { headway, serviceDate } = departure;
  const every = headwayText(headway);
  return [
    endRemark('first', departure),
    endRemark('last', departure),
    serviceDate !== date && {
      text: t('schedule.serviceOf', { weekday: weekdayText(serviceDate) }),
    },
    !!every && { text: every },
    requestRemark(departure),
  ].filter((remark) => remark !== false);
}

/** "Line 1 to Mosson, 14:32, in 4 minutes, Last of the day". */
export function spokenDeparture(
  format: TimeFormatter,
  departure: Departure,
  date: IsoDate,
  wait?: number,
): string {
  const { group, approximate, at } = departure;
  return spoken(
    spokenGroup(group),
    about(approximate, format.spokenFrom(date, at)),
    wait !== undefined && waitText(wait, spokenDuration),
    ...remarksOf(departure, date).map((remark) => remark.text),
  );
}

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
