import type { Leg } from '@offline-transit/timetable/queries';
import type { Instant, IsoDate } from '@offline-transit/timetable/time';
import { dotted, t } from '@/core/strings';
import { dayText, durationText, type TimeFormatter } from '@/core/time';
import { lineName } from '@/core/wording';
import { alarmLegOf, type AlarmLeg, type WantedAlarm } from '../domain/alarm';

/** An alarm for the leg, with the words of its notification. */
export function wantedAlarm(
  format: TimeFormatter,
  leg: Leg,
  leadMin: number,
): WantedAlarm {
  const saved = alarmLegOf(leg);
  const title = t('alarms.notification.title', {
    station: saved.to.name,
    duration: durationText(leadMin),
  });
  const body = t('alarms.notification.body', {
    line: lineName(leg.trip.line),
    time: format.time(leg.arrival),
  });
  return { ...saved, leadMin, message: { title, body } };
}

/** An alarm can be weeks away, so a weekday alone would not say when. */
export function otherDay(
  format: TimeFormatter,
  today: IsoDate,
  at: Instant,
): string | false {
  const { date } = format.zone.wallTime(at);
  return date !== today && dayText(date);
}

/** "Arrives at Airport at 05:38 on Thu 15 Oct". */
export function arrivalText(
  format: TimeFormatter,
  today: IsoDate,
  { to, arrivalAt }: AlarmLeg,
): string {
  const time = format.time(arrivalAt);
  const day = otherDay(format, today, arrivalAt);
  return t('alarms.arrives', {
    station: to.name,
    time: day ? t('alarms.timeOn', { time, day }) : time,
  });
}

/** "Thu 15 Oct · Line B from Central to Airport". */
export function legText(format: TimeFormatter, saved: AlarmLeg): string {
  const { label, longName } = saved.line;
  return dotted(
    dayText(format.zone.wallTime(saved.departureAt).date),
    t('alarms.leg', {
      line: label === longName ? label : t('common.line', { label }),
      from: saved.from.name,
      to: saved.to.name,
    }),
  );
}
