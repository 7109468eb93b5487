export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K) {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(item);
  }
  return groups;
}

/** Every two of the items, once. */
export const pairsOf = <T>(items: T[]) =>
  items.flatMap((a, i) => items.slice(i + 1).map((b) => [a, b]));

/** Each item with the next. */
export const stepsOf = <T>(items: T[]) =>
  items.slice(1).map((item, i) => [items[i], item]);

export const withoutRepeatsInARow = <T>(items: T[]) =>
  items.filter((item, i) => item !== items[i - 1]);
