import { DAY, type Instant } from '@offline-transit/timetable/time';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useTimetableQuery, type TimetableQuery } from '@/core/database';
import { currentInstant } from '@/core/domain';
import { t } from '@/core/strings';
import {
  minutesBetween,
  useNow,
  useTimeFormatter,
  waitText,
  type TimeFormatter,
} from '@/core/time';
import { isShown, ringsAt, type Alarm, type Refusal } from '../domain/alarm';
import { journeyChanges, type JourneyChange } from '../domain/journey-change';
import { useAlarmStore } from './alarm-store';
import { arrivalText, otherDay } from './alarm-words';
import { changeWords, type AlarmWords } from './change-words';
import { refusalText } from './refusal-words';

/** An alarm as the rider is told of it. */
export interface AlarmStatus extends AlarmWords {
  alarm: Alarm;
  change?: JourneyChange;
  silencedBy?: Refusal;
  kind: 'good' | 'warning' | 'failure';
}

type Facts = Pick<AlarmStatus, 'alarm' | 'change' | 'silencedBy'>;

function wordsFor(
  format: TimeFormatter,
  now: Instant,
  { alarm, change, silencedBy }: Facts,
): Omit<AlarmStatus, keyof Facts> {
  const today = format.zone.wallTime(now).date;
  if (change) return { kind: 'warning', ...changeWords(format, alarm, change) };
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
 * Fired ones, then those whose trip a sync has changed, then the rest in the
 * order that they ring.
 */
export function byUrgency<T extends Facts>(statuses: readonly T[]): T[] {
  return sortBy(statuses, [
    (status) => -urgency(status),
    ({ alarm }) => ringsAt(alarm),
    ({ alarm }) => alarm.id,
  ]);
}

export function useJourneyChanges(): TimetableQuery<
  Map<string, JourneyChange | undefined>
> {
  const alarms = useAlarmStore((state) => state.alarms);
  return useTimetableQuery(['alarms', alarms], (timetable) =>
    journeyChanges(timetable, alarms, currentInstant()),
  );
}

/** The alarms worth showing, `byUrgency`. A fired one is, until its arrival. */
export function useAlarmStatuses(): AlarmStatus[] {
  const format = useTimeFormatter();
  const now = useNow();
  const alarms = useAlarmStore((state) => state.alarms);
  const silencedBy = useAlarmStore((state) => state.silencedBy);
  const { data: changes } = useJourneyChanges();
  const shown = alarms
    .filter((alarm) => isShown(alarm, now))
    .map((alarm) => ({ alarm, change: changes?.get(alarm.id), silencedBy }));
  return byUrgency(shown).map((facts) => ({
    ...facts,
    ...wordsFor(format, now, facts),
  }));
}
