import { logCause, type StateHolder } from '@/core/domain';
import {
  FIX_TIMEOUT_MS,
  isAllowed,
  isUsable,
  locationSource,
  steadied,
  type Access,
  type Fix,
  type Unwatch,
} from './location';

export interface LocationState {
  access: Access;
  /** Held in memory only. Read it through `riderFix`. */
  latest: Fix | null;
  timedOut: boolean;
}

type Holder = StateHolder<LocationState>;

/** Where the rider is, unless location is off or the fix is too old to tell. */
export function riderFix({ access, latest }: LocationState): Fix | null {
  return isAllowed(access) && isUsable(latest) ? latest : null;
}

/** Where it cannot be read, what was last known stands. */
async function readAccess(state: Holder): Promise<void> {
  const access = await locationSource.get().readAccess().catch(logCause);
  if (access) state.setState({ access });
}

export async function askAccess(state: Holder): Promise<void> {
  const access = await locationSource.get().askAccess().catch(logCause);
  state.setState({ access: access ?? 'services-off' });
}

export function watchAccess(state: Holder): Unwatch | undefined {
  void readAccess(state);
  return locationSource.get().watchAccess?.(() => void readAccess(state));
}

/** Runs the GPS. */
export function watchFix(state: Holder): Unwatch {
  const source = locationSource.get();
  const take = (next: Fix | null): void =>
    state.setState({ latest: steadied(state.getState().latest, next) });
  // The watch answers too, so a failure here costs only time.
  source.lastFix?.().then(take, logCause);
  // It repeats, so that readers also learn when their fix has grown too old.
  const timer = setInterval(
    () => state.setState({ timedOut: true }),
    FIX_TIMEOUT_MS,
  );
  const unwatch = source.watchFix(take, () => void readAccess(state));
  return () => {
    clearInterval(timer);
    unwatch();
    state.setState({ timedOut: false });
  };
}

export interface SharedWatch {
  join(): Unwatch;
  /** Starts it afresh, if it runs. */
  restart(): void;
}

/** One watch for any number of users, which runs while it has any. */
export function sharedWatch(watch: () => Unwatch): SharedWatch {
  let users = 0;
  let unwatch: Unwatch | undefined;
  const restart = (): void => {
    unwatch?.();
    unwatch = users > 0 ? watch() : undefined;
  };
  return {
    restart,
    join() {
      if (++users === 1) restart();
      return () => {
        if (--users === 0) restart();
      };
    },
  };
}
