import { sortBy } from 'es-toolkit/array/sortBy';
import type { LineRecord } from '../format/header';
import { MODES } from '../format/modes';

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

/** Yellow reaches more than this on pale ground only by turning olive. */
const LEAST_CONTRAST = { onPale: 1.5, onDark: 3 };

/** The colour, darkened or lightened just enough to be seen on the ground. */
export function visibleOn(ground: string, color: string): string {
  const isPale = contrast(ground, '#000000') > contrast(ground, '#FFFFFF');
  const least = isPale ? LEAST_CONTRAST.onPale : LEAST_CONTRAST.onDark;
  let shown = color;
  for (let share = 0.05; contrast(shown, ground) < least; share += 0.05) {
    shown = color.replace(/\w\w/g, (channel) => {
      const value = parseInt(channel, 16);
      const mixed = Math.round(value + ((isPale ? 0 : 255) - value) * share);
      return mixed.toString(16).padStart(2, '0');
    });
  }
  return shown;
}

function hashOf(text: string): number {
  let hash = 0;
  for (let i = 0; i < text.length; i++) {
    hash = (hash * 31 + text.charCodeAt(i)) % 1_000_003;
  }
  return hash;
}

/**
 * A colour for each line that has none. It follows from the line's name, so a
 * sync seldom changes it, but a mode repeats none until it has used them all.
 */
export function fallbackColors(
  lines: readonly LineRecord[],
): Map<LineRecord, string> {
  const colors = new Map<LineRecord, string>();
  const plain = lines.filter((line) => !line.color);
  const ordered = sortBy(plain, [
    (l) => `${l.shortName}\n${l.longName}\n${l.agency}`,
  ]);
  for (const mode of MODES) {
    const taken = new Set<number>();
    for (const line of ordered.filter((each) => each.mode === mode)) {
      if (taken.size === FALLBACKS.length) taken.clear();
      let at = hashOf(line.shortName || line.longName) % FALLBACKS.length;
      while (taken.has(at)) at = (at + 1) % FALLBACKS.length;
      taken.add(at);
      colors.set(line, FALLBACKS[at]!);
    }
  }
  return colors;
}

/** The line's colour, and readable text for it. */
export function lineColors(line: { color: string; textColor: string | null }): {
  fill: string;
  text: string;
} {
  const fill = line.color;
  const wanted = line.textColor ?? '#FFFFFF';
  const text = [wanted, '#FFFFFF'].find(
    (color) => contrast(color, fill) >= MINIMUM_TEXT_CONTRAST,
  );
  return { fill, text: text ?? '#000000' };
}
