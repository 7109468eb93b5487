import { DAY } from '@offline-transit/timetable/time';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnResume } from '@/core/use-on-resume';
import { ringsAt } from '../domain/alarm';
import { alarmWorkflows, type AlarmState } from '../domain/alarm-workflows';

export const useAlarmStore = create<AlarmState>(() => ({
  alarms: [],
  armed: new Set(),
}));

export const { setAlarm, cancelAlarm, settleAlarms } =
  alarmWorkflows(useAlarmStore);

/** Settles the alarms at launch, on resume, and as each one falls due. */
export function useAlarmUpkeep(): void {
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
}
