import { sortBy } from 'es-toolkit/array/sortBy';
import type { LineRecord } from '../format/header';
import { MODES } from '../format/modes';
import { TEXT_CONTRAST, contrast, textOn } from './contrast';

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
  const { color: fill, textColor: own } = line;
  const readable = own !== null && contrast(own, fill) >= TEXT_CONTRAST;
  return { fill, text: readable ? own : textOn(fill) };
}
