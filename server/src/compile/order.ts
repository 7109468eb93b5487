import { foldWords } from '@offline-transit/timetable/format';

/** Sorts without case or accents, and with 2 before 10. */
export function naturalKey(name: string): string {
  return foldWords(name)
    .join(' ')
    .replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

type Key = string | number;

/**
 * A copy in ascending order of keys, which are computed once for each item.
 * Text compares by code unit, so no order depends on the machine's locale.
 */
export function sortedBy<T>(
  items: Iterable<T>,
  keysOf: (item: T) => Key[],
): T[] {
  return Array.from(items, (item) => ({ item, keys: keysOf(item) }))
    .sort((a, b) => compareKeys(a.keys, b.keys))
    .map(({ item }) => item);
}

function compareKeys(a: Key[], b: Key[]): number {
  for (let i = 0; i < a.length; i++) {
    if (a[i] !== b[i]) return a[i]! < b[i]! ? -1 : 1;
  }
  return 0;
}
