import { DAY, type Instant } from '@offline-transit/timetable/time';
import { useTimetableQuery } from '@/core/database';
import { currentInstant } from '@/core/domain';
import { spanText } from '@/core/wording';
import { t } from '@/core/strings';
import {
  minutesBetween,
  useNow,
  useTimeFormatter,
  waitText,
  type TimeFormatter,
} from '@/core/time';
import { isShown, ringsAt, type Alarm, type Refusal } from '../domain/alarm';
import { legChanges, type LegChange } from '../domain/leg-change';
import { useAlarmStore } from './alarm-store';
import { arrivalText, otherDay } from './alarm-words';
import { refusalText } from './refusal-words';

/** An alarm as the rider is told of it. */
export interface AlarmStatus {
  alarm: Alarm;
  change?: LegChange;
  silencedBy?: Refusal;
  kind: 'good' | 'warning' | 'failure';
  title: string;
  text: string;
  /** What to do, where something is wrong. */
  help?: string;
}

type Facts = Pick<AlarmStatus, 'alarm' | 'change' | 'silencedBy'>;

function wordsFor(
  format: TimeFormatter,
  now: Instant,
  { alarm, change, silencedBy }: Facts,
): Omit<AlarmStatus, keyof Facts> {
  const today = format.zone.wallTime(now).date;
  if (change) {
    const old = { departure: alarm.departureAt, arrival: alarm.arrivalAt };
    const { date } = format.zone.wallTime(old.departure);
    const was = spanText(format, old);
    return {
      kind: 'warning',
      title: t(`alarms.${change.kind}`),
      text:
        change.kind === 'moved'
          ? t('alarms.wasAndNow', {
              was,
              now: spanText(format, change.leg, date),
            })
          : t('alarms.was', { was }),
      help: t(`alarms.${change.kind}Help`),
    };
  }
  const text = arrivalText(format, today, alarm);
  if (alarm.state === 'fired') {
    const title = t(alarm.missed ? 'alarms.missed' : 'alarms.fired');
    return { kind: 'warning', title, text };
  }
  if (silencedBy) {
    const help = refusalText(silencedBy);
    return { kind: 'failure', title: t('alarms.silenced'), text, help };
  }
  const at = ringsAt(alarm);
  const day = at - now >= DAY && otherDay(format, today, at);
  const title = day
    ? t('alarms.onDay', { day })
    : t('alarms.countdown', { wait: waitText(minutesBetween(now, at)) });
  return { kind: 'good', title, text };
}

const urgency = ({ alarm, change }: Facts): number =>
  alarm.state === 'fired' ? 2 : Number(!!change);

/**
 * The alarms worth showing: fired ones until their arrival, then those whose
 * trip a sync has changed, then the rest in the order that they ring.
 */
export function useAlarmStatuses(): AlarmStatus[] {
  const format = useTimeFormatter();
  const now = useNow();
  const alarms = useAlarmStore((state) => state.alarms);
  const silencedBy = useAlarmStore((state) => state.silencedBy);
  const { data: changes } = useTimetableQuery(['alarms', alarms], (timetable) =>
    legChanges(timetable, alarms, currentInstant()),
  );
  return alarms
    .filter((alarm) => isShown(alarm, now))
    .map((alarm) => ({ alarm, change: changes?.get(alarm.id), silencedBy }))
    .sort((a, b) => urgency(b) - urgency(a))
    .map((facts) => ({ ...facts, ...wordsFor(format, now, facts) }));
}
