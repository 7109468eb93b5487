import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useScheduleStore } from '@/core/database';
import {
  FirstRunScreen,
  LaunchFailedScreen,
  OtherTabScreen,
} from '@/screens/first-run';
import { loadLaterScreens } from '@/screens/later';
import { useLaunch } from './launch';

void SplashScreen.preventAutoHideAsync();

/** After the first screen has drawn, and before a rider can tap on it. */
const LATER_MS = 250;

/**
 * Shows `children` once a schedule is open. It never navigates, so a link that
 * launched the app opens after the first download.
 */
export function Gate({ children }: { children: ReactNode }): ReactNode {
  const launch = useLaunch();
  const hasSchedule = useScheduleStore((state) => state.schedule !== null);
  const underSplash = launch.status === 'idle' || launch.status === 'starting';
  useEffect(() => {
    if (underSplash) return;
    SplashScreen.hide();
    const timer = setTimeout(loadLaterScreens, LATER_MS);
    return () => clearTimeout(timer);
  }, [underSplash]);

  switch (launch.status) {
    case 'idle':
    case 'starting':
      return null;
    case 'otherTab':
      return <OtherTabScreen />;
    case 'failed':
      return <LaunchFailedScreen failure={launch.failure} />;
    case 'ready':
      if (!hasSchedule) {
        return <FirstRunScreen scheduleLost={launch.scheduleLost} />;
      }
      return (
        <QueryClientProvider client={launch.client}>
          {children}
        </QueryClientProvider>
      );
  }
}
