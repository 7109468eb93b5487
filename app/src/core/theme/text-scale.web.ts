/** react-native-web sizes text in pixels, past the browser's own setting. */
export const MANUAL_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
export const FONT_FALLBACK = ', system-ui, sans-serif';

export function useTextScale(): number {
  return MANUAL_TEXT_SCALE;
}
