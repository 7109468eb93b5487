export { AlarmBanner } from './presentation/alarm-banner';
export { AlarmForm } from './presentation/alarm-form';
export { useAlarmUpkeep } from './presentation/alarm-store';
