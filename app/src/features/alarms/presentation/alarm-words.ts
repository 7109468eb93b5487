import type { Leg, LegRef } from '@offline-transit/timetable/queries';
import type { Instant, IsoDate } from '@offline-transit/timetable/time';
import type { Alighting } from '@/core/domain';
import { dotted, t } from '@/core/strings';
import { dayText, durationText, type TimeFormatter } from '@/core/time';
import { lineName, spanText } from '@/core/wording';
import type { WantedAlarm } from '../domain/alarm';
import {
  alarmJourney,
  isForChange,
  type AlarmJourney,
} from '../domain/alarm-journey';

/** What the rider changes to, where the alarm is for a change. */
export function onwardText(
  format: TimeFormatter,
  { legs, leg }: Alighting,
): string | undefined {
  const next = legs[leg + 1];
  if (!next || next.stayAboard) return undefined;
  const { station } = next.from.stop;
  const walks = station.id !== legs[leg]!.to.stop.station.id;
  return t(walks ? 'alarms.onwardFrom' : 'alarms.onward', {
    station: station.name,
    line: lineName(next.trip.line),
    headsign: next.from.place,
    time: format.time(next.departure),
  });
}

/** The same alarm with another lead. */
export function withLead(
  alarm: Omit<WantedAlarm, 'leadMin'>,
  leadMin: number,
): WantedAlarm {
  const key = isForChange(alarm) ? 'changeTitle' : 'title';
  const title = t(`alarms.notification.${key}`, {
    station: alarm.to.name,
    duration: durationText(leadMin),
  });
  return { ...alarm, leadMin, message: { ...alarm.message, title } };
}

/** An alarm for getting off there, with the words of its notification. */
export function wantedAlarm(
  format: TimeFormatter,
  alighting: Alighting,
  leadMin: number,
): WantedAlarm {
  const { trip, arrival } = alighting.legs[alighting.leg]!;
  const arrives = t('alarms.notification.body', {
    line: lineName(trip.line),
    time: format.time(arrival),
  });
  const body = [onwardText(format, alighting), arrives]
    .filter(Boolean)
    .join(' ');
  const message = { title: '', body };
  return withLead({ ...alarmJourney(alighting), message }, leadMin);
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
  journey: AlarmJourney,
): string {
  const time = format.time(journey.arrivalAt);
  const day = otherDay(format, today, journey.arrivalAt);
  return t(isForChange(journey) ? 'alarms.changes' : 'alarms.arrives', {
    station: journey.to.name,
    time: day ? t('alarms.timeOn', { time, day }) : time,
  });
}

/** "Line B from Central to Airport". */
function legText({ line, from, to }: LegRef): string {
  const { label, longName } = line;
  return t('alarms.leg', {
    line: label === longName ? label : t('common.line', { label }),
    from: from.name,
    to: to.name,
  });
}

/** The day and the legs, which have their own times where there are several. */
export function legsText(
  format: TimeFormatter,
  legs: readonly LegRef[],
): string {
  const day = dayText(format.zone.wallTime(legs[0]!.departureAt).date);
  if (legs.length === 1) return dotted(day, legText(legs[0]!));
  const timed = legs.map((leg) =>
    dotted(spanText(format, spanOf(leg)), legText(leg)),
  );
  return [day, ...timed].join('\n');
}

export function spanOf(
  first: LegRef,
  last = first,
): Pick<Leg, 'departure' | 'arrival'> {
  return { departure: first.departureAt, arrival: last.arrivalAt };
}
