import type {
  Departure,
  IsoDate,
  StopSchedule,
} from '@offline-transit/timetable';
import { destinationText } from '@/core/place-words';
import { spoken, t } from '@/core/strings';
import {
  dayText,
  spokenDuration,
  waitText,
  weekdayText,
  type ClockFace,
} from '@/core/time';
import { lineName, type TagProps } from '@/core/widgets';

export function about(approximate: boolean, time: string): string {
  return approximate ? t('time.about', { time }) : time;
}

/** All that a rider should know of a departure beyond its time. */
export function marksOf(departure: Departure, date: IsoDate): TagProps[] {
  const { first, last, pickup, headway, serviceDate, group } = departure;
  const end = { headsign: group.headsign };
  const marks: (TagProps | false)[] = [
    first && {
      kind: 'good',
      text: departure.firstOfLine
        ? t('schedule.firstOfDay')
        : t('schedule.firstTo', end),
    },
    last && {
      kind: 'danger',
      text: departure.lastOfLine
        ? t('schedule.lastOfDay')
        : t('schedule.lastTo', end),
    },
    serviceDate !== date && {
      text: t('schedule.serviceOf', { weekday: weekdayText(serviceDate) }),
    },
    headway > 0 && {
      text: t('time.every', { count: Math.max(1, Math.round(headway / 60)) }),
    },
    (pickup === 'phone' || pickup === 'driver') && {
      kind: 'warning',
      text: t(`common.pickup.${pickup}`),
    },
  ];
  return marks.filter((mark) => mark !== false);
}

/** "Line 1 to Mosson, 14:32, in 4 minutes, Last of the day". */
export function spokenDeparture(
  face: ClockFace,
  departure: Departure,
  date: IsoDate,
  wait?: number,
): string {
  const { group, approximate, at } = departure;
  return spoken(
    `${lineName(group.line)} ${t('common.to', { headsign: destinationText(group) })}`,
    about(approximate, face.spokenFrom(date, at)),
    wait !== undefined && waitText(wait, spokenDuration),
    ...marksOf(departure, date).map((mark) => mark.text),
  );
}

/** Why a schedule lists nothing, and when the next departure is. */
export function emptyText(
  face: ClockFace,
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
    face.dayAndTime(date, empty.next.at),
  );
  return `${reason} ${t('schedule.nextIs', { when })}`;
}
