import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { useScheduleStore } from '@/core/database';
import { causeText, logCause } from '@/core/domain';
import { showNotice, type Action } from '@/core/notice';
import { t } from '@/core/strings';

/** Offers what was thrown, if anything was, for the rider to pass on or not. */
export function copyDetails(cause: unknown): Action | undefined {
  if (cause === undefined) return undefined;
  const copy = async (): Promise<void> => {
    const details = t('failures.details', {
      app: Constants.expoConfig?.version ?? '?',
      system: Platform.OS,
      schedule: useScheduleStore.getState().schedule?.meta.version ?? '?',
    });
    const text = `${details}\n${causeText(cause)}`;
    const copied = await setStringAsync(text).catch(logCause);
    showNotice(t(copied ? 'failures.copied' : 'failures.notCopied'));
  };
  return { label: t('failures.copy'), onPress: () => void copy() };
}
