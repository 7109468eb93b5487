import type { Line } from './line';

/** For lines that have no colour: far apart, and all readable under white. */
const FALLBACKS = [
  '#0B6BCB',
  '#C2362B',
  '#1B7A34',
  '#8E44AD',
  '#B45309',
  '#0F766E',
  '#BE185D',
  '#4F46E5',
  '#6B6B12',
  '#7C4A2D',
];

const MINIMUM_TEXT_CONTRAST = 4.5;

function luminance(color: string): number {
  const channel = (at: number): number => {
    const value = parseInt(color.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** The WCAG contrast ratio of two `#RRGGBB` colours. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function fallbackFor(label: string): string {
  let hash = 0;
  for (let i = 0; i < label.length; i++) {
    hash = (hash * 31 + label.charCodeAt(i)) % 1_000_003;
  }
  return FALLBACKS[hash % FALLBACKS.length]!;
}

/** The line's own colour or a stable fallback, and readable text for it. */
export function lineColors(line: Line): { fill: string; text: string } {
  const fill = line.color ?? fallbackFor(line.label);
  const wanted = line.textColor ?? '#FFFFFF';
  const text = [wanted, '#FFFFFF'].find(
    (color) => contrast(color, fill) >= MINIMUM_TEXT_CONTRAST,
  );
  return { fill, text: text ?? '#000000' };
}
