import type { DbMeta } from '@offline-transit/timetable/contract';
import { err, ok, type Result } from 'neverthrow';
import {
  currentInstant,
  type Failure,
  type Schedules,
  type StateHolder,
} from '@/core/domain';
import type { Progress } from '@/core/download';
import { isNeeded, refusalOf, type Offer, type Starter } from './offer';
import { tidyFiles } from './schedule-file';
import { installSchedule } from './swap';
import {
  anHourSince,
  askBackend,
  offerOf,
  type Published,
} from './update-checks';

/** How far the latest check or sync has come. After `checked`, nothing changed. */
export type SyncState =
  | { status: 'idle' | 'checking' | 'checked' | 'synced' }
  | ({ status: 'downloading' } & Progress)
  | { status: 'failed'; action: 'check' | 'sync'; failure: Failure };

export const isBusy = ({ status }: SyncState): boolean =>
  status === 'checking' || status === 'downloading';

type Outcome = Result<'idle' | 'checked' | 'synced', Failure>;

interface SyncWorkflows {
  checkForUpdate(): Promise<void>;
  syncSchedule(): Promise<void>;
  /**
   * For launch and resume. Asks the backend quietly, at most hourly, and
   * downloads only where the stored schedule no longer covers today.
   */
  keepCovered(): Promise<void>;
  /** For once the rider has seen it, so that an old outcome does not greet them. */
  forgetOutcome(): void;
}

export function syncWorkflows(
  state: StateHolder<SyncState>,
  schedules: StateHolder<Schedules>,
  published: StateHolder<Published>,
): SyncWorkflows {
  const show = (next: SyncState): void => state.setState(next, true);
  /** When the app's own download last failed in a way that would recur. */
  let gaveUpAt: number | null = null;

  async function run(
    action: 'check' | 'sync',
    work: () => Promise<Outcome>,
  ): Promise<void> {
    if (isBusy(state.getState())) return;
    show({ status: 'checking' });
    const outcome = await work();
    if (outcome.isOk()) show({ status: outcome.value });
    else show({ status: 'failed', action, failure: outcome.error });
  }

  async function install(meta: DbMeta, starter: Starter): Promise<Outcome> {
    const { schedule } = schedules.getState();
    const offer = offerOf({ ...published.getState(), meta }, schedule?.meta);
    const isSafe = (known: Offer): boolean =>
      !schedule ||
      !refusalOf(schedule.timetable, known, currentInstant(), starter);
    if (!offer || !isSafe(offer)) {
      await tidyFiles(schedule?.meta, 'drop');
      return ok('checked');
    }
    const installed = await installSchedule(
      schedules,
      meta,
      (progress) => show({ status: 'downloading', ...progress }),
      ({ feeds }) => {
        if (isSafe({ meta, feeds })) return true;
        published.setState({ refused: { sha256: meta.sha256, feeds } });
        return false;
      },
    );
    // The first download is no update, and leaves nothing to report.
    const done = schedule ? 'synced' : 'idle';
    return installed.map((swapped) => (swapped ? done : 'checked'));
  }

  /** A download that does not match may be a version published meanwhile. */
  async function installLatest(
    meta: DbMeta,
    starter: Starter,
  ): Promise<Outcome> {
    const first = await install(meta, starter);
    if (first.isOk() || first.error.kind !== 'damagedDownload') return first;
    const latest = (await askBackend(published)).unwrapOr(meta);
    return latest.sha256 === meta.sha256 ? first : install(latest, starter);
  }

  /** The rider asked for nothing, so a refusal or no network is no news. */
  async function installUnasked(meta: DbMeta): Promise<Outcome> {
    const outcome = await installLatest(meta, 'app');
    if (outcome.isOk())
      return outcome.value === 'synced' ? outcome : ok('idle');
    if (outcome.error.kind === 'offline') return ok('idle');
    if (outcome.error.kind !== 'interrupted') gaveUpAt = Date.now();
    return outcome;
  }

  return {
    checkForUpdate: () =>
      run('check', async () =>
        (await askBackend(published)).map(() => 'checked'),
      ),
    syncSchedule: () =>
      run('sync', async () => {
        const reply = await askBackend(published);
        if (reply.isErr()) return err(reply.error);
        return installLatest(reply.value, 'rider');
      }),
    async keepCovered() {
      const { checkedAt } = published.getState();
      if (anHourSince(checkedAt)) await askBackend(published);
      const { schedule } = schedules.getState();
      const offer = offerOf(published.getState(), schedule?.meta);
      if (!schedule || !offer || !anHourSince(gaveUpAt)) return;
      if (!isNeeded(schedule.timetable, offer, currentInstant())) return;
      await run('sync', () => installUnasked(offer.meta));
    },
    forgetOutcome() {
      if (!isBusy(state.getState())) show({ status: 'idle' });
    },
  };
}
