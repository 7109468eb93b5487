import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppState(onChange: () => void): () => void {
  const changes = AppState.addEventListener('change', onChange);
  return () => changes.remove();
}

/** Whether the rider can see this screen. */
export function useInView(): boolean {
  const state = useSyncExternalStore(onAppState, () => AppState.currentState);
  return useIsFocused() && state !== 'background';
}
