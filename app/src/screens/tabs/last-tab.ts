import { useEffect, useState } from 'react';
import { settingsStore } from '@/core/settings';

export const TAB_NAMES = [
  'map',
  'lines',
  'stations',
  'route',
  'favorites',
] as const;
type TabName = (typeof TAB_NAMES)[number];

const FIRST_TAB = 'lines';

const stored = settingsStore('tab', { name: FIRST_TAB });

/** Where a plain launch opens. */
export function lastTab(): TabName {
  return TAB_NAMES.find((name) => name === stored.getState().name) ?? FIRST_TAB;
}

export function rememberTab(name: string): void {
  void stored.setState({ name });
}

/**
 * Saves the tab that the app was opened on. After that only a tap on a tab
 * counts, so a look at a saved route does not cost a commuter Favorites.
 */
export function OpeningTab({ name }: { name: string }): null {
  const [opening] = useState(name);
  useEffect(() => rememberTab(opening), [opening]);
  return null;
}
