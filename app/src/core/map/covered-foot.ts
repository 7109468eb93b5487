import { createContext, use } from 'react';
import type { MapProps } from './map-props';

/** How much of a map's foot the surrounding layout covers. */
export const CoveredFoot = createContext(0);

/** The given insets, widened to clear the layout's panel. */
export function useInsets({ top = 0, bottom = 0 }: MapProps['insets'] = {}): {
  top: number;
  bottom: number;
} {
  return { top, bottom: Math.max(bottom, use(CoveredFoot)) };
}
