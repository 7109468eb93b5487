import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { logCause } from '@/core/domain';
import { Screen, WorkBar } from '@/core/widgets';
import { NotLoadedScreen } from '../first-run';
import type * as Screens from './screens';

const useScript = create<{ screens?: typeof Screens; failed?: boolean }>(
  () => ({}),
);

/** Never fails. A screen that is wanted afterwards tries again. */
export async function loadLaterScreens(): Promise<void> {
  try {
    useScript.setState({ screens: await import('./screens') });
  } catch (cause) {
    logCause(cause, 'script');
    useScript.setState({ failed: true });
  }
}

function Awaiting(): ReactNode {
  const failed = useScript((script) => script.failed);
  useEffect(() => void loadLaterScreens(), []);
  if (failed) return <NotLoadedScreen />;
  return (
    <Screen>
      <WorkBar />
    </Screen>
  );
}

/** Not `React.lazy`, which holds its fallback for 300 ms however soon it loads. */
export function laterScreen(name: keyof typeof Screens): ComponentType {
  return function LaterScreen() {
    const Loaded = useScript(({ screens }) => screens?.[name]);
    return Loaded ? <Loaded /> : <Awaiting />;
  };
}
