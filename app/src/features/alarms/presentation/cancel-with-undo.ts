import { showNotice } from '@/core/notice';
import { sentences, t } from '@/core/strings';
import type { Alarm } from '../domain/alarm';
import { cancelAlarm, restoreAlarm } from './alarm-store';
import { refusalAction, undoRefusalText } from './refusal-words';

async function undo(alarm: Alarm): Promise<void> {
  (await restoreAlarm(alarm)).orTee((refusal) =>
    showNotice(
      sentences(t('alarms.notRestored'), undoRefusalText(refusal)),
      refusalAction(refusal),
    ),
  );
}

/** Tells the outcome in a notice. False where the alarm still stands. */
export async function cancelWithUndo(alarm: Alarm): Promise<boolean> {
  const cancelled = await cancelAlarm(alarm);
  if (cancelled) {
    const onPress = (): void => void undo(alarm);
    showNotice(t('alarms.cancelled'), { label: t('alarms.undo'), onPress });
  } else {
    showNotice(t('alarms.cancelFailed'), refusalAction('failed'));
  }
  return cancelled;
}
