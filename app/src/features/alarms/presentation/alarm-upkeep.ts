import { DAY } from '@offline-transit/timetable/time';
import { useEffect } from 'react';
import { useTimeFormatter } from '@/core/time';
import { useOnResume } from '@/core/use-on-resume';
import { ringsAt } from '../domain/alarm';
import { useJourneyChanges } from './alarm-status';
import { settleAlarms, useAlarmStore, warnOf } from './alarm-store';
import { warningOf } from './change-words';

/**
 * Settles the alarms at launch, on resume, and as each one falls due. Their
 * notifications follow what each sync does to their journeys.
 */
export function AlarmUpkeep(): null {
  const format = useTimeFormatter();
  const { data: changes, isPlaceholderData } = useJourneyChanges();
  const next = useAlarmStore(({ alarms }) =>
    alarms.find((alarm) => alarm.state === 'scheduled'),
  );

  useOnResume(settleAlarms);

  useEffect(() => {
    if (!next) return undefined;
    const delay = Math.min(ringsAt(next) * 1000 - Date.now(), DAY * 1000);
    const timer = setTimeout(() => void settleAlarms(), delay);
    return () => clearTimeout(timer);
  }, [next]);

  useEffect(() => {
    if (!changes || isPlaceholderData) return;
    void warnOf((alarm) => {
      if (!changes.has(alarm.id)) return alarm.warning;
      const change = changes.get(alarm.id);
      return change && warningOf(format, alarm, change);
    });
  }, [format, changes, isPlaceholderData]);

  return null;
}
