import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Gate } from '@/bootstrap/gate';
import { GestureRoot } from '@/bootstrap/gesture-root';
import { launch } from '@/bootstrap/launch';
import { RunningApp } from '@/bootstrap/running-app';
import { AppTheme } from '@/core/theme';
import { NoticeHost } from '@/core/widgets';
import { CrashScreen } from '@/screens/first-run';

/** A link opens over the tabs, so Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppTheme>
      <CrashScreen {...props} />
      <NoticeHost />
    </AppTheme>
  );
}

// The router itself provides the safe area.
export default function RootLayout(): ReactNode {
  useEffect(() => void launch(), []);
  return (
    <GestureRoot>
      <AppTheme>
        <Gate>
          <RunningApp />
        </Gate>
        <NoticeHost />
      </AppTheme>
    </GestureRoot>
  );
}
