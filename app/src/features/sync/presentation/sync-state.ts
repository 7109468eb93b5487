import type { DbMeta } from '@offline-transit/timetable/contract';
import { FORMAT_VERSION } from '@offline-transit/timetable/format';
import { useMemo } from 'react';
import { create } from 'zustand';
import { useScheduleStore, useTimetable } from '@/core/database';
import type { Action } from '@/core/notice';
import { settingsStore } from '@/core/settings';
import { t } from '@/core/strings';
import { useNow, useToday } from '@/core/time';
import { refusalOf, type Offer, type Refusal } from '../domain/offer';
import { standingOf, type Standing } from '../domain/standing';
import { syncWorkflows, type SyncState } from '../domain/sync-workflows';
import { offerOf, type Published } from '../domain/update-checks';

export const useSyncState = create<SyncState>(() => ({ status: 'idle' }));

const usePublished = settingsStore<Published>('published-schedule', {
  checkedAt: null,
  meta: null,
  outgrownFormat: null,
  refused: null,
});

export const { checkForUpdate, syncSchedule, keepCovered, forgetOutcome } =
  syncWorkflows(useSyncState, useScheduleStore, usePublished);

/** Retry, for a check or a sync that failed. */
export function tryAgain(action: 'check' | 'sync'): Action {
  const again = action === 'sync' ? syncSchedule : checkForUpdate;
  return { label: t('common.retry'), onPress: () => void again() };
}

export function useOffer(): Offer | undefined {
  const published = usePublished();
  const installed = useScheduleStore((state) => state.schedule?.meta);
  return useMemo(() => offerOf(published, installed), [published, installed]);
}

/** How the stored schedule stands, and what the published one would do for it. */
export interface Outlook {
  standing: Standing;
  /** The published schedule, unless it is the stored one or is refused. */
  newer: DbMeta | undefined;
  refusal: Refusal | undefined;
  /** The published schedule needs a newer app than this one. */
  appTooOld: boolean;
}

export function useOutlook(): Outlook {
  const timetable = useTimetable();
  const offer = useOffer();
  const [now, today] = [useNow(), useToday()];
  const appTooOld = usePublished(
    ({ outgrownFormat }) => outgrownFormat === FORMAT_VERSION,
  );
  return useMemo(() => {
    const standing = standingOf(timetable.header, today);
    const refusal = offer && refusalOf(timetable, offer, now);
    const newer = refusal ? undefined : offer?.meta;
    return { standing, newer, refusal, appTooOld };
  }, [timetable, offer, now, today, appTooOld]);
}

/** Whether a newer schedule is published, even one that needs a newer app. */
export function useUpdateAvailable(): boolean {
  const { newer, appTooOld } = useOutlook();
  return appTooOld || !!newer;
}
