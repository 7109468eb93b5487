export { AlarmBanner } from './presentation/alarm-banner';
export { AlarmButton } from './presentation/alarm-button';
export { AlarmForm } from './presentation/alarm-form';
export { useAlarmUpkeep } from './presentation/alarm-store';
export { JourneyAlarm } from './presentation/journey-alarm';
