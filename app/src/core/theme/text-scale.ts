import { useWindowDimensions } from 'react-native';

/** Phones enlarge text themselves, and find a face for what Inter lacks. */
export const MANUAL_TEXT_SCALE = 1;
export const FONT_FALLBACK = '';

/** How much larger than normal the rider has set text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
