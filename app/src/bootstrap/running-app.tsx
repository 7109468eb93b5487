import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { NoticeHost } from '@/core/widgets';
import { useUpdateChecks } from '@/features/sync';

/** The screens, and all that runs beside them over an open schedule. */
export function RunningApp(): ReactNode {
  useUpdateChecks();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <NoticeHost />
    </>
  );
}
