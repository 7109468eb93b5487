import type { DbMeta } from '@offline-transit/timetable/contract';
import { FORMAT_VERSION } from '@offline-transit/timetable/format';
import { create } from 'zustand';
import { useScheduleStore } from '@/core/database';
import { settingsStore } from '@/core/settings';
import { useOnResume } from '@/core/use-on-resume';
import { syncWorkflows, type SyncState } from '../domain/sync-workflows';
import { checkIfDue, type Published } from '../domain/update-checks';

export const useSyncState = create<SyncState>(() => ({ status: 'idle' }));

const usePublished = settingsStore<Published>('published-schedule', {
  checkedAt: null,
  meta: null,
  outgrownFormat: null,
});

export const { checkForUpdate, syncSchedule, forgetOutcome } = syncWorkflows(
  useSyncState,
  useScheduleStore,
  usePublished,
);

const check = (): Promise<void> => checkIfDue(usePublished);

/** Asks quietly on mounting and on every resume. */
export const useUpdateChecks = (): void => useOnResume(check);

/** The published schedule where it is not the installed one, else null. */
export function useNewerSchedule(): DbMeta | null {
  const published = usePublished((state) => state.meta);
  const installed = useScheduleStore((state) => state.schedule?.meta);
  return published?.sha256 === installed?.sha256 ? null : published;
}

/** Whether the published schedule needs a newer app than this one. */
export function useAppTooOld(): boolean {
  return usePublished((state) => state.outgrownFormat === FORMAT_VERSION);
}

/** Whether a newer schedule is published, even one that needs a newer app. */
export function useUpdateAvailable(): boolean {
  const newer = useNewerSchedule();
  return useAppTooOld() || newer !== null;
}
