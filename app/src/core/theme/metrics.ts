import type { TextStyle } from 'react-native';
import { FONT_FALLBACK, MANUAL_TEXT_SCALE } from './text-scale';

export const space = { xs: 4, s: 8, m: 14, l: 24, xl: 32 } as const;

export const radius = { chip: 8, card: 12, button: 14, panel: 30 } as const;

/** A control that floats over a map. */
export const LIFTED = { boxShadow: '0 1px 6px rgba(0, 0, 0, 0.18)' } as const;

export const TOUCH_TARGET = 44;

/** Past this, text is never cut short, and what shared a line is stacked. */
export const LARGE_TEXT_SCALE = 1.2;

/** From this width a map's panel is a column beside it. */
export const WIDE_WINDOW = 900;

export const fonts = {
  regular: `Inter-Regular${FONT_FALLBACK}`,
  semibold: `Inter-SemiBold${FONT_FALLBACK}`,
};

function face(fontFamily: string, size: number, line: number): TextStyle {
  return {
    fontFamily,
    fontSize: size * MANUAL_TEXT_SCALE,
    lineHeight: line * MANUAL_TEXT_SCALE,
  };
}

export const typeScale = {
  title: face(fonts.semibold, 28, 34),
  heading: face(fonts.semibold, 17, 22),
  body: face(fonts.regular, 17, 22),
  label: face(fonts.semibold, 15, 20),
  plain: face(fonts.regular, 15, 20),
  secondary: face(fonts.regular, 15, 20),
  tag: face(fonts.semibold, 13, 18),
  caption: face(fonts.regular, 13, 18),
};
