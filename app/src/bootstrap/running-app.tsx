import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { NoticeHost } from '@/core/widgets';
import { AlarmBanner, useAlarmUpkeep } from '@/features/alarms';
import { useUpdateChecks } from '@/features/sync';

/** The screens, and all that runs beside them over an open schedule. */
export function RunningApp(): ReactNode {
  useUpdateChecks();
  useAlarmUpkeep();
  return (
    <>
      <AlarmBanner />
      <Stack screenOptions={{ headerShown: false }} />
      <NoticeHost />
    </>
  );
}
