import { QueryClientProvider } from '@tanstack/react-query';
import { Stack, useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { newQueryClient } from '@/bootstrap/query-client';
import { AlarmBanner, AlarmUpkeep } from '@/features/alarms';
import { MapUpkeep } from '@/features/maps';
import { SyncLine, SyncUpkeep } from '@/features/sync';

/** The tabs have the line above their bar, and Settings says more than it. */
function StackFoot(): ReactNode {
  const [first] = useSegments();
  return first !== '(tabs)' && first !== 'settings' && <SyncLine lowest />;
}

/** The screens, and all that runs beside them over an open schedule. */
export function RunningApp(): ReactNode {
  const [client] = useState(newQueryClient);
  return (
    <QueryClientProvider client={client}>
      <AlarmUpkeep />
      <SyncUpkeep />
      <AlarmBanner />
      <Stack screenOptions={{ headerShown: false }} />
      <StackFoot />
      <MapUpkeep />
    </QueryClientProvider>
  );
}
