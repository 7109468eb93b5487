import type { DbMeta } from '@offline-transit/timetable/contract';
import { FORMAT_VERSION } from '@offline-transit/timetable/format';
import type { Result } from 'neverthrow';
import { useScheduleStore } from '@/core/database';
import type { Failure } from '@/core/failures';
import { settingsStore } from '@/core/settings';
import { useOnResume } from '@/core/use-on-resume';
import { fetchPublishedMeta } from '../data/published-meta';
import { isCheckDue } from '../domain/check-due';

interface Published {
  checkedAt: number | null;
  /** What the backend last offered that this app can read. */
  meta: DbMeta | null;
  /** Set when it last offered a newer format: the one that this app reads. */
  outgrownFormat: number | null;
}

const usePublished = settingsStore<Published>('published-schedule', {
  checkedAt: null,
  meta: null,
  outgrownFormat: null,
});

let latestRequest = 0;

/** Asks the backend what it publishes, and remembers the answer. */
export async function askBackend(): Promise<Result<DbMeta, Failure>> {
  const request = ++latestRequest;
  const reply = await fetchPublishedMeta();
  if (request !== latestRequest) return reply;
  const checkedAt = Date.now();
  if (reply.isOk()) {
    usePublished.setState({
      checkedAt,
      meta: reply.value,
      outgrownFormat: null,
    });
  } else if (reply.error.kind === 'appTooOld') {
    usePublished.setState({
      checkedAt,
      meta: null,
      outgrownFormat: FORMAT_VERSION,
    });
  } else if (reply.error.kind !== 'offline') {
    usePublished.setState({ checkedAt });
  }
  return reply;
}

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

function checkIfDue(): void {
  if (isCheckDue(usePublished.getState().checkedAt, Date.now())) {
    void askBackend();
  }
}

/** Asks quietly on mounting and on every resume, at most hourly. */
export function useUpdateChecks(): void {
  useOnResume(checkIfDue);
}
