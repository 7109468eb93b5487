import { DAY, type Instant } from '@offline-transit/timetable/time';
import { useCallback } from 'react';
import { useTimetable } from '@/core/database';
import { spanText } from '@/core/wording/spans';
import { t } from '@/core/strings';
import {
  currentInstant,
  minutesBetween,
  useNow,
  useTimeFormatter,
  waitText,
  type TimeFormatter,
} from '@/core/time';
import { useAnswer, valueOf } from '@/core/use-answer';
import { ringsAt, type Alarm, type Refusal } from '../domain/alarm';
import { legChange, type LegChange } from '../domain/leg-change';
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

const isShown = ({ state, arrivalAt }: Alarm, now: Instant): boolean =>
  state === 'scheduled' || (state === 'fired' && arrivalAt > now);

const urgency = ({ alarm, change }: Facts): number =>
  alarm.state === 'fired' ? 2 : Number(!!change);

/**
 * The alarms worth showing: fired ones until their arrival, then those whose
 * trip a sync has changed, then the rest in the order that they ring.
 */
export function useAlarmStatuses(): AlarmStatus[] {
  const timetable = useTimetable();
  const format = useTimeFormatter();
  const now = useNow();
  const alarms = useAlarmStore((state) => state.alarms);
  const silencedBy = useAlarmStore((state) => state.silencedBy);
  const changes = valueOf(
    useAnswer(
      useCallback(async () => {
        const found = new Map<string, LegChange | undefined>();
        for (const alarm of alarms) {
          if (isShown(alarm, currentInstant()))
            found.set(alarm.id, await legChange(timetable, alarm));
        }
        return found;
      }, [timetable, alarms]),
    ),
  );
  return alarms
    .filter((alarm) => isShown(alarm, now))
    .map((alarm) => ({ alarm, change: changes?.get(alarm.id), silencedBy }))
    .sort((a, b) => urgency(b) - urgency(a))
    .map((facts) => ({ ...facts, ...wordsFor(format, now, facts) }));
}
