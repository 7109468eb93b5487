import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { newQueryClient } from '@/bootstrap/query-client';
import { AlarmBanner, useAlarmUpkeep } from '@/features/alarms';
import { useUpdateChecks } from '@/features/sync';

/** The screens, and all that runs beside them over an open schedule. */
export function RunningApp(): ReactNode {
  const [client] = useState(newQueryClient);
  useUpdateChecks();
  useAlarmUpkeep();
  return (
    <QueryClientProvider client={client}>
      <AlarmBanner />
      <Stack screenOptions={{ headerShown: false }} />
    </QueryClientProvider>
  );
}
