import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { deviceLocation } from '../data/device-location';
import {
  FIX_TIMEOUT_MS,
  USELESS_FIX_MS,
  isAllowed,
  steadied,
  type Access,
  type Fix,
} from '../domain/location';

/** The rider's latest position. It is held in memory only. */
export const useLastFix = create<{ fix: Fix | null }>(() => ({ fix: null }));

const isUsable = (fix: Fix | null): fix is Fix =>
  !!fix && Date.now() - fix.takenMs < USELESS_FIX_MS;

function takeFix(next: Fix | null): void {
  useLastFix.setState(({ fix }) => {
    const shown = isUsable(fix) ? fix : null;
    return { fix: isUsable(next) ? steadied(shown, next) : shown };
  });
}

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
  const fix = useLastFix((state) => state.fix);
  const [access, setAccess] = useState<Access>('unasked');
  const [attempt, setAttempt] = useState(0);
  const [timedOut, setTimedOut] = useState(false);
  const watching = wanted && inView && isAllowed(access);

  const readAccess = useCallback(() => {
    // Where it cannot be read, what was last known stands.
    deviceLocation.readAccess().then(setAccess, () => {});
  }, []);

  useEffect(() => {
    if (!inView) return;
    readAccess();
    return deviceLocation.watchAccess?.(readAccess);
  }, [inView, readAccess]);

  useEffect(() => {
    if (!watching) return;
    takeFix(null);
    // The watch answers too, so a failure here costs only time.
    deviceLocation.lastFix?.().then(takeFix, () => {});
    const timer = setTimeout(() => setTimedOut(true), FIX_TIMEOUT_MS);
    const unwatch = deviceLocation.watchFix(takeFix, readAccess);
    return () => {
      clearTimeout(timer);
      unwatch();
      setTimedOut(false);
    };
  }, [watching, attempt, readAccess]);

  return {
    access,
    fix: isAllowed(access) ? fix : null,
    watching,
    timedOut,
    ask() {
      setAttempt(attempt + 1);
      deviceLocation
        .askAccess()
        .then(setAccess, () => setAccess('services-off'));
    },
  };
}
