import { copyDetails } from '@/core/failures';
import type { Action } from '@/core/notice';
import { t } from '@/core/strings';
import { LEAD_MINUTES, MAX_ACTIVE_ALARMS, type Refusal } from '../domain/alarm';
import { alarmScheduler } from '../domain/alarm-scheduler';
import { useAlarmStore } from './alarm-store';

export function refusalText(refusal: Refusal): string {
  return t(`alarms.refusal.${refusal}`, {
    ...LEAD_MINUTES,
    limit: MAX_ACTIVE_ALARMS,
  });
}

export function undoRefusalText(refusal: Refusal): string {
  return refusal === 'past' ? t('alarms.arrived') : refusalText(refusal);
}

/** Opens the settings that would lift the refusal, or offers its details. */
export function refusalAction(refusal?: Refusal): Action | undefined {
  if (refusal === 'failed') return copyDetails(useAlarmStore.getState().cause);
  if (refusal !== 'notificationsOff' && refusal !== 'exactAlarmsOff')
    return undefined;
  return {
    label: t('common.openSettings'),
    onPress: () => void alarmScheduler.get().openSettings?.(refusal),
  };
}
