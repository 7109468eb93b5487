import { Stack, useSegments } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { AlarmBanner, AlarmUpkeep } from '@/features/alarms';
import { MapUpkeep } from '@/features/maps';
import { SyncLine, SyncUpkeep } from '@/features/sync';

/** The tabs have the line above their bar, and Settings says more than it. */
function StackFoot(): ReactNode {
  const [first] = useSegments();
  return first !== '(tabs)' && first !== 'settings' && <SyncLine lowest />;
}

/** It starts once the first screen has drawn. */
function Upkeep(): ReactNode {
  const drawn = useDeferredValue(true, false);
  if (!drawn) return null;
  return (
    <>
      <AlarmUpkeep />
      <SyncUpkeep />
      <MapUpkeep />
    </>
  );
}

/** The screens, and all that runs beside them over an open schedule. */
export function RunningApp(): ReactNode {
  return (
    <>
      <AlarmBanner />
      <Stack screenOptions={{ headerShown: false }}>
        {/* So `/` opens what lies under every link: the tab last used. */}
        <Stack.Protected guard={false}>
          <Stack.Screen name="index" />
        </Stack.Protected>
      </Stack>
      <StackFoot />
      <Upkeep />
    </>
  );
}
