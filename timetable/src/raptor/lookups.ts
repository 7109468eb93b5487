/** Adds a value to the list that a map holds for a key. */
export function append<Key, Value>(
  lists: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** What a map holds for a key, made on first use. */
export function kept<Key, Value>(
  cache: { get(key: Key): Value | undefined; set(key: Key, to: Value): void },
  key: Key,
  make: () => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) cache.set(key, (value = make()));
  return value;
}
