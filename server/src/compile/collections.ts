import { sortedBy } from './order';

export function getOrAdd<K, V>(map: Map<K, V>, key: K, create: () => V): V {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = create()));
  return value;
}

export function groupBy<K, V>(
  items: Iterable<V>,
  keyOf: (item: V) => K,
): Map<K, V[]> {
  const groups = new Map<K, V[]>();
  for (const item of items) getOrAdd(groups, keyOf(item), () => []).push(item);
  return groups;
}

export function addTo<K>(counts: Map<K, number>, key: K, count = 1): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

/** The most frequent text, and of equals the first in order. */
export function commonest(texts: Iterable<string>): string | undefined {
  const counts = new Map<string, number>();
  for (const text of texts) addTo(counts, text);
  return sortedBy(counts, ([text, count]) => [-count, text])[0]?.[0];
}

export function indexesOf<T>(items: Iterable<T>): Map<T, number> {
  return new Map(Array.from(items, (item, index) => [item, index]));
}

/** Each item with the one after it. */
export function pairsOf<T>(items: readonly T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index]!, item]);
}

/** A map key that is equal exactly when the numbers are. */
export function keyOfNumbers(numbers: Int32Array): string {
  const { buffer, byteOffset, byteLength } = numbers;
  return Buffer.from(buffer, byteOffset, byteLength).toString('latin1');
}
