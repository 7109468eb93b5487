import type { DbMeta } from '@offline-transit/timetable/contract';
import { err, ok, type Result } from 'neverthrow';
import type { Failure, Schedules, StateHolder } from '@/core/domain';
import { tidyFiles } from './schedule-file';
import { installSchedule } from './swap';
import { askBackend, type Published } from './update-checks';

/** How far the rider's latest check or sync has come. */
export type SyncState =
  | { status: 'idle' | 'checking' | 'checked' | 'synced' }
  | { status: 'downloading'; receivedBytes: number; totalBytes: number }
  | { status: 'failed'; action: 'check' | 'sync'; failure: Failure };

type Outcome = Result<'idle' | 'checked' | 'synced', Failure>;

export function syncWorkflows(
  state: StateHolder<SyncState>,
  schedules: StateHolder<Schedules>,
  published: StateHolder<Published>,
): {
  checkForUpdate(): Promise<void>;
  syncSchedule(): Promise<void>;
  /** For when the rider leaves, so that an old outcome does not greet them. */
  forgetOutcome(): void;
} {
  const show = (next: SyncState): void => state.setState(next, true);
  const isBusy = (): boolean =>
    ['checking', 'downloading'].includes(state.getState().status);

  async function run(
    action: 'check' | 'sync',
    onAnswer: (meta: DbMeta) => Promise<Outcome>,
  ): Promise<void> {
    if (isBusy()) return;
    show({ status: 'checking' });
    const reply = await askBackend(published);
    const outcome = reply.isOk()
      ? await onAnswer(reply.value)
      : err(reply.error);
    if (outcome.isOk()) show({ status: outcome.value });
    else show({ status: 'failed', action, failure: outcome.error });
  }

  async function install(meta: DbMeta): Promise<Outcome> {
    const { schedule } = schedules.getState();
    if (meta.sha256 === schedule?.meta.sha256) {
      await tidyFiles(meta, 'drop');
      return ok('checked');
    }
    const totalBytes = meta.sizeBytes;
    const installed = await installSchedule(schedules, meta, (receivedBytes) =>
      show({ status: 'downloading', receivedBytes, totalBytes }),
    );
    // The first download is no update, and leaves Settings nothing to report.
    return installed.map(() => (schedule ? 'synced' : 'idle'));
  }

  /** A download that does not match may be a version published meanwhile. */
  async function installLatest(meta: DbMeta): Promise<Outcome> {
    const first = await install(meta);
    if (first.isOk() || first.error.kind !== 'damagedDownload') return first;
    const latest = (await askBackend(published)).unwrapOr(meta);
    return latest.sha256 === meta.sha256 ? first : install(latest);
  }

  return {
    checkForUpdate: () => run('check', async () => ok('checked')),
    syncSchedule: () => run('sync', installLatest),
    forgetOutcome() {
      if (!isBusy()) show({ status: 'idle' });
    },
  };
}
