import { t } from '@/core/strings';
import type { Action } from '@/core/widgets';
import { LEAD_MINUTES, MAX_ACTIVE_ALARMS, type Refusal } from '../domain/alarm';
import { alarmScheduler } from '../domain/alarm-scheduler';

export function refusalText(refusal: Refusal): string {
  return t(`alarms.refusal.${refusal}`, {
    ...LEAD_MINUTES,
    limit: MAX_ACTIVE_ALARMS,
  });
}

/** Opens the settings that would lift the refusal, where there are any. */
export function settingsAction(refusal?: Refusal): Action | undefined {
  if (refusal !== 'notificationsOff' && refusal !== 'exactAlarmsOff')
    return undefined;
  return {
    label: t('common.openSettings'),
    onPress: () => void alarmScheduler.get().openSettings?.(refusal),
  };
}
