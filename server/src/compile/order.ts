import { foldWords } from '@offline-transit/timetable/format';
import { groupBy, maxBy, memoize } from 'es-toolkit';
import { countBy } from 'es-toolkit/map';

/** Sorts without case or accents, and with 2 before 10, in any locale. */
export const naturalKey = memoize((name: string): string =>
  foldWords(name)
    .join(' ')
    .replace(/\d+/g, (digits) => digits.padStart(12, '0')),
);

/** The most frequent text, and of equals the first in order. */
export function commonest(texts: string[]): string | undefined {
  const counts = countBy(new Map(texts.entries()), (text) => text);
  return maxBy([...counts.keys()].sort(), (text) => counts.get(text)!);
}

/** In the order met. As JSON, no feed's text is a special key of an object. */
export function joinedBy<T>(
  items: readonly T[],
  keyOf: (item: T) => unknown,
): T[][] {
  return Object.values(groupBy(items, (item) => JSON.stringify([keyOf(item)])));
}
