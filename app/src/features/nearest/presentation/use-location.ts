import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { isAllowed, type Access, type Fix } from '../domain/location';
import {
  askAccess,
  watchAccess,
  watchFix,
  type LocationState,
} from '../domain/location-workflows';

/** Read it by selectors, so that a turn of the phone redraws the arrows alone. */
export const useLocationStore = create<LocationState>(() => ({
  access: 'unasked',
  fix: null,
  timedOut: false,
  heading: null,
}));

function onAppState(onChange: () => void): () => void {
  const changes = AppState.addEventListener('change', onChange);
  return () => changes.remove();
}

function useInView(): boolean {
  const state = useSyncExternalStore(onAppState, () => AppState.currentState);
  return useIsFocused() && state !== 'background';
}

export interface RiderLocation {
  access: Access;
  fix: Fix | null;
  /** Whether the sensors may run. */
  watching: boolean;
  timedOut: boolean;
  /** Asks for permission where it is needed, and looks for a fix afresh. */
  ask(): void;
}

/** Follows the rider while `wanted`, and only while the screen is in view. */
export function useLocation(wanted: boolean): RiderLocation {
  const inView = useInView();
  const access = useLocationStore((state) => state.access);
  const fix = useLocationStore((state) => state.fix);
  const timedOut = useLocationStore((state) => state.timedOut);
  const [attempt, setAttempt] = useState(0);
  const watching = wanted && inView && isAllowed(access);
  useEffect(
    () => (inView ? watchAccess(useLocationStore) : undefined),
    [inView],
  );
  useEffect(
    () => (watching ? watchFix(useLocationStore) : undefined),
    [watching, attempt],
  );

  return {
    access,
    fix: isAllowed(access) ? fix : null,
    watching,
    timedOut,
    ask() {
      setAttempt(attempt + 1);
      void askAccess(useLocationStore);
    },
  };
}
