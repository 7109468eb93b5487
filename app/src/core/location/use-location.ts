import { useEffect, useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { isAllowed, type Access, type Fix } from './domain/location';
import {
  askAccess,
  riderFix,
  sharedWatch,
  watchAccess,
  watchFix,
  type LocationState,
} from './domain/location-workflows';
import { useInView } from './use-in-view';

// Not exported, so that nobody reads a fix without the check of its age.
const useLocationStore = create<LocationState>(() => ({
  access: 'unasked',
  latest: null,
  timedOut: false,
}));

const gps = sharedWatch(() => watchFix(useLocationStore));

const unheard = () => (): void => {};

/** Where the rider is at this moment, if that is known. It starts no sensor. */
export const currentFix = (): Fix | null =>
  riderFix(useLocationStore.getState());

/** Asks for permission where it is needed, and looks for a fix afresh. */
export function locateRider(): void {
  gps.restart();
  void askAccess(useLocationStore);
}

/**
 * Follows the rider while `wanted`, location is already allowed and the screen
 * is in view. It never asks, and all callers share one watch.
 */
export function useRider(wanted = true): Fix | null {
  const inView = useInView();
  const allowed = useLocationStore(({ access }) => isAllowed(access));
  const watching = wanted && inView && allowed;
  useEffect(
    () => (inView ? watchAccess(useLocationStore) : undefined),
    [inView],
  );
  useEffect(() => (watching ? gps.join() : undefined), [watching]);
  // A covered screen is not drawn again for each step.
  return useSyncExternalStore(
    watching ? useLocationStore.subscribe : unheard,
    currentFix,
  );
}

export interface RiderLocation {
  access: Access;
  fix: Fix | null;
  /** Whether the search for a fix has gone on too long. */
  timedOut: boolean;
}

/** `useRider`, with why there may be no fix. */
export function useLocation(wanted: boolean): RiderLocation {
  const fix = useRider(wanted);
  return {
    access: useLocationStore((state) => state.access),
    fix,
    timedOut: useLocationStore((state) => state.timedOut && !fix),
  };
}
