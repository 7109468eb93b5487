import type { QueryClient } from '@tanstack/react-query';
import { ok, safeTry } from 'neverthrow';
import { create } from 'zustand';
import { useScheduleStore } from '@/core/database';
import { onDevice, type Failure } from '@/core/domain';
import { loadSettings } from '@/core/settings';
import { cancelStrays } from '@/features/alarms';
import { loadFavorites, readFavoritesAhead } from '@/features/favorites';
import { restoreSchedule } from '@/features/sync';
import { loadLaterScreens } from '@/screens/later';
import { lastTab } from '@/screens/tabs/last-tab';
import { wireAdapters } from './adapters';
import { claimStorage } from './host';
import { newQueryClient } from './query-client';

export type Launch =
  | { status: 'idle' }
  | { status: 'starting' }
  | { status: 'otherTab' }
  | { status: 'failed'; failure: Failure }
  /** `scheduleLost`: one was installed, but is no longer whole. */
  | { status: 'ready'; scheduleLost: boolean; client: QueryClient };

export const useLaunch = create<Launch>(() => ({ status: 'idle' }));

const show = (state: Launch): void => useLaunch.setState(state, true);

/** Gets all that the first screen needs, once. `useLaunch` shows how far. */
export async function launch(): Promise<void> {
  if (useLaunch.getState().status !== 'idle') return;
  show({ status: 'starting' });
  wireAdapters();
  const client = newQueryClient();
  const restored = await safeTry(async function* () {
    yield* await claimStorage(() => show({ status: 'otherTab' }));
    // This starts SQLite, while the schedule is still being read and checked.
    const favorites = loadFavorites();
    yield* onDevice(loadSettings);
    const screens = lastTab() !== 'lines' && loadLaterScreens();
    const outcome = yield* restoreSchedule(useScheduleStore);
    const { schedule } = useScheduleStore.getState();
    if (schedule && lastTab() === 'favorites') {
      // Behind the splash no query waits for a render, and none causes one.
      await favorites;
      await readFavoritesAhead(client, schedule);
    }
    await screens;
    return ok(outcome);
  });
  if (restored.isErr()) {
    return show({ status: 'failed', failure: restored.error });
  }
  show({ status: 'ready', scheduleLost: restored.value === 'lost', client });
  await cancelStrays();
}
