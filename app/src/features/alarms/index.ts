export { deviceAlarms } from './data/device-alarms';
export { alarmScheduler } from './domain/alarm-scheduler';
export { AlarmBanner } from './presentation/alarm-banner';
export { AlarmForm } from './presentation/alarm-form';
export { useAlarmUpkeep } from './presentation/use-alarm-upkeep';
