export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K) {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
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

/** The first item with each key. */
export const firstOfEach = <T>(items: T[], keyOf: (item: T) => unknown) =>
  [...groupBy(items, keyOf).values()].map(([first]) => first);

/** Works out the value for each key once. */
export function remembered<K, V>(valueOf: (key: K) => V) {
  const values = new Map<K, V>();
  return (key: K) => {
    let value = values.get(key);
    if (value === undefined) values.set(key, (value = valueOf(key)));
    return value;
  };
}
