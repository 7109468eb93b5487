import { useEffect } from 'react';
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

/** Saves the tab that is showing, however the rider came to it. */
export function RememberedTab({ name }: { name: string }): null {
  useEffect(() => void stored.setState({ name }), [name]);
  return null;
}
