import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Gives Android's Back to `onBack`, where there is one and its screen is in
 * view. The handler added last would win, so a screen uses this once.
 */
export function useBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return undefined;
      const presses = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => presses.remove();
    }, [onBack]),
  );
}
