import { create } from 'zustand';
import type { AlarmState } from '../domain/alarm-records';
import { alarmWorkflows } from '../domain/alarm-workflows';

export const useAlarmStore = create<AlarmState>(() => ({
  alarms: [],
  armed: new Set(),
}));

export const {
  setAlarm,
  cancelAlarm,
  restoreAlarm,
  settleAlarms,
  warnOf,
  cancelStrays,
} = alarmWorkflows(useAlarmStore);
