import type { Instant, IsoDate, Leg } from '@offline-transit/timetable';
import { dotted, t } from '@/core/strings';
import { dayText, durationText, type ClockFace } from '@/core/time';
import { lineName } from '@/core/widgets';
import { rideOf, type AlarmRide, type WantedAlarm } from '../domain/alarm';

/** An alarm for the leg, with the words of its notification. */
export function wantedAlarm(
  face: ClockFace,
  leg: Leg,
  leadMin: number,
): WantedAlarm {
  const ride = rideOf(leg);
  const title = t('alarms.notification.title', {
    station: ride.to.name,
    duration: durationText(leadMin),
  });
  const body = t('alarms.notification.body', {
    line: lineName(leg.trip.line),
    time: face.time(leg.arrival),
  });
  return { ...ride, leadMin, message: { title, body } };
}

/** An alarm can be weeks away, so a weekday alone would not say when. */
export function otherDay(
  face: ClockFace,
  today: IsoDate,
  at: Instant,
): string | false {
  const { date } = face.zone.wallTime(at);
  return date !== today && dayText(date);
}

/** "Arrives at Airport at 05:38 on Thu 15 Oct". */
export function arrivalText(
  face: ClockFace,
  today: IsoDate,
  { to, arrivalAt }: AlarmRide,
): string {
  const time = face.time(arrivalAt);
  const day = otherDay(face, today, arrivalAt);
  return t('alarms.arrives', {
    station: to.name,
    time: day ? t('alarms.timeOn', { time, day }) : time,
  });
}

/** "Thu 15 Oct · Line B from Central to Airport". */
export function rideText(face: ClockFace, ride: AlarmRide): string {
  const { label, longName } = ride.line;
  return dotted(
    dayText(face.zone.wallTime(ride.departureAt).date),
    t('alarms.ride', {
      line: label === longName ? label : t('common.line', { label }),
      from: ride.from.name,
      to: ride.to.name,
    }),
  );
}
