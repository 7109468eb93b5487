/**
 * Awaited between short steps, so that a screen can draw. The search ends with
 * whatever it throws.
 */
export type Pause = () => Promise<void> | void;

/** Hands over the items a few at a time, with a pause before each step. */
export async function inSteps<Item>(
  items: readonly Item[],
  size: number,
  pause: Pause | undefined,
  step: (some: Item[]) => Promise<void> | void,
): Promise<void> {
  for (let at = 0; at < items.length; at += size) {
    await pause?.();
    await step(items.slice(at, at + size));
  }
}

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
