import { logCause, type StateHolder } from '@/core/domain';
import {
  FIX_TIMEOUT_MS,
  locationSource,
  steadied,
  type Access,
  type Fix,
  type Unwatch,
} from './location';

const HEADING_STEP = 5;

export interface LocationState {
  access: Access;
  /** The rider's latest position. It is held in memory only. */
  fix: Fix | null;
  timedOut: boolean;
  /** Degrees from north that the phone points to, where that is known. */
  heading: number | null;
}

export function locationWorkflows(state: StateHolder<LocationState>): {
  askAccess(): Promise<void>;
  watchAccess(): Unwatch | undefined;
  watchFix(): Unwatch;
  watchHeading(): Unwatch;
} {
  const show = (access: Access): void => state.setState({ access });
  // Where it cannot be read, what was last known stands.
  const readAccess = (): void =>
    void locationSource.get().readAccess().then(show, logCause);
  const take = (next: Fix | null): void =>
    state.setState({ fix: steadied(state.getState().fix, next) });

  return {
    async askAccess() {
      const access = await locationSource.get().askAccess().catch(logCause);
      show(access ?? 'services-off');
    },
    watchAccess() {
      readAccess();
      return locationSource.get().watchAccess?.(readAccess);
    },
    watchFix() {
      const source = locationSource.get();
      take(null);
      // The watch answers too, so a failure here costs only time.
      source.lastFix?.().then(take, logCause);
      const timer = setTimeout(
        () => state.setState({ timedOut: true }),
        FIX_TIMEOUT_MS,
      );
      const unwatch = source.watchFix(take, readAccess);
      return () => {
        clearTimeout(timer);
        unwatch();
        state.setState({ timedOut: false });
      };
    },
    watchHeading() {
      const unwatch = locationSource.get().watchHeading?.((degrees) =>
        state.setState({
          heading: degrees && Math.round(degrees / HEADING_STEP) * HEADING_STEP,
        }),
      );
      return () => {
        unwatch?.();
        state.setState({ heading: null });
      };
    },
  };
}
