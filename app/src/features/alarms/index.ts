export { AlarmBanner } from './presentation/alarm-banner';
export { AlarmButton } from './presentation/alarm-button';
export { AlarmForm } from './presentation/alarm-form';
export { cancelStrays } from './presentation/alarm-store';
export { AlarmUpkeep } from './presentation/alarm-upkeep';
export { JourneyAlarm } from './presentation/journey-alarm';
