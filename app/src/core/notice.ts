import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

export interface Action {
  label: string;
  onPress(): void;
}

interface Notice {
  id: number;
  text: string;
  action?: Action;
}

export const useNotice = create<{ notice: Notice | null }>(() => ({
  notice: null,
}));

/** Tells the rider the outcome of what they just did. */
export function showNotice(text: string, action?: Action): void {
  // iOS ignores the bar's live region.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  useNotice.setState(({ notice }) => ({
    notice: { id: (notice?.id ?? 0) + 1, text, action },
  }));
}
