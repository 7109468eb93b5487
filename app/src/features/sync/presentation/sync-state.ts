import type { DbMeta } from '@offline-transit/timetable/contract';
import { err, ok, type Result } from 'neverthrow';
import { create } from 'zustand';
import { useScheduleStore } from '@/core/database';
import type { Failure } from '@/core/failures';
import { installSchedule, tidyScheduleFiles } from '../data/swap';
import { askBackend } from './updates';

/** How far the rider's latest check or sync has come. */
export type SyncState =
  | { status: 'idle' }
  | { status: 'checking' }
  | { status: 'checked' }
  | { status: 'downloading'; receivedBytes: number; totalBytes: number }
  | { status: 'synced' }
  | { status: 'failed'; action: 'check' | 'sync'; failure: Failure };

export const useSyncState = create<SyncState>(() => ({ status: 'idle' }));

const show = (state: SyncState): void => useSyncState.setState(state, true);

const isBusy = ({ status }: SyncState): boolean =>
  status === 'checking' || status === 'downloading';

type Outcome = Result<'idle' | 'checked' | 'synced', Failure>;

async function run(
  action: 'check' | 'sync',
  onAnswer: (meta: DbMeta) => Promise<Outcome>,
): Promise<void> {
  if (isBusy(useSyncState.getState())) return;
  show({ status: 'checking' });
  const reply = await askBackend();
  const outcome = reply.isOk() ? await onAnswer(reply.value) : err(reply.error);
  show(
    outcome.isOk()
      ? { status: outcome.value }
      : { status: 'failed', action, failure: outcome.error },
  );
}

async function install(meta: DbMeta): Promise<Outcome> {
  const { schedule } = useScheduleStore.getState();
  if (meta.sha256 === schedule?.meta.sha256) {
    await tidyScheduleFiles('drop');
    return ok('checked');
  }
  const installed = await installSchedule(meta, (receivedBytes) =>
    show({ status: 'downloading', receivedBytes, totalBytes: meta.sizeBytes }),
  );
  // The first download is no update, and leaves Settings nothing to report.
  return installed.map(() => (schedule ? 'synced' : 'idle'));
}

/** A download that does not match may be a version published meanwhile. */
async function installLatest(meta: DbMeta): Promise<Outcome> {
  const outcome = await install(meta);
  if (outcome.isOk() || outcome.error.kind !== 'damagedDownload')
    return outcome;
  const latest = await askBackend();
  return latest.isOk() && latest.value.sha256 !== meta.sha256
    ? install(latest.value)
    : outcome;
}

/** Asks the backend what it publishes. `useSyncState` shows the outcome. */
export const checkForUpdate = (): Promise<void> =>
  run('check', async () => ok('checked'));

/** Installs the published schedule. `useSyncState` shows the outcome. */
export const syncSchedule = (): Promise<void> => run('sync', installLatest);

/** Call when the rider leaves, so that an old outcome does not greet them. */
export function forgetOutcome(): void {
  if (!isBusy(useSyncState.getState())) show({ status: 'idle' });
}
