import { safeTry } from 'neverthrow';
import { create } from 'zustand';
import { useScheduleStore } from '@/core/database';
import { onDevice, type Failure } from '@/core/domain';
import { loadSettings } from '@/core/settings';
import { cancelStrays } from '@/features/alarms';
import { restoreSchedule } from '@/features/sync';
import { wireAdapters } from './adapters';
import { claimStorage } from './host';

export type Launch =
  | { status: 'idle' }
  | { status: 'starting' }
  | { status: 'otherTab' }
  | { status: 'failed'; failure: Failure }
  /** `scheduleLost`: one was installed, but is no longer whole. */
  | { status: 'ready'; scheduleLost: boolean };

export const useLaunch = create<Launch>(() => ({ status: 'idle' }));

const show = (state: Launch): void => useLaunch.setState(state, true);

/** Gets all that the first screen needs, once. `useLaunch` shows how far. */
export async function launch(): Promise<void> {
  if (useLaunch.getState().status !== 'idle') return;
  show({ status: 'starting' });
  wireAdapters();
  const restored = await safeTry(async function* () {
    yield* await claimStorage(() => show({ status: 'otherTab' }));
    yield* onDevice(loadSettings);
    return restoreSchedule(useScheduleStore);
  });
  show(
    restored.isOk()
      ? { status: 'ready', scheduleLost: restored.value === 'lost' }
      : { status: 'failed', failure: restored.error },
  );
  if (restored.isOk()) await cancelStrays();
}
