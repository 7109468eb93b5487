import { logCause, type StateHolder } from '@/core/domain';
import {
  FIX_TIMEOUT_MS,
  locationSource,
  steadied,
  type Access,
  type Fix,
  type Unwatch,
} from './location';

/** Degrees that the phone must turn before the arrows do. */
const STEP = 5;

export interface LocationState {
  access: Access;
  /** The rider's latest position. It is held in memory only. */
  fix: Fix | null;
  timedOut: boolean;
  /** Degrees from north that the phone points to, where that is known. */
  heading: number | null;
}

type Holder = StateHolder<LocationState>;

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

/** Runs the GPS and the compass. */
export function watchFix(state: Holder): Unwatch {
  const source = locationSource.get();
  const take = (next: Fix | null): void =>
    state.setState({ fix: steadied(state.getState().fix, next) });
  const giveUp = (): void => state.setState({ timedOut: true });
  take(null);
  // The watch answers too, so a failure here costs only time.
  source.lastFix?.().then(take, logCause);
  const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
  const unwatchFix = source.watchFix(take, () => void readAccess(state));
  const unwatchHeading = source.watchHeading?.((degrees) => {
    const heading = degrees && Math.round(degrees / STEP) * STEP;
    state.setState({ heading });
  });
  return () => {
    clearTimeout(timer);
    unwatchFix();
    unwatchHeading?.();
    state.setState({ timedOut: false, heading: null });
  };
}
