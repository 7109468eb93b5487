import { useState, type ReactElement } from 'react';

/**
 * The keyed elements in the order that they first came, so that new ones go at
 * the end. On Android, react-native-maps overwrites its record of a child when
 * another is inserted before it, and can then never take it off the map.
 */
export function useAppended(elements: readonly ReactElement[]): ReactElement[] {
  const [known, setKnown] = useState<ReactElement['key'][]>([]);
  const byKey = new Map(elements.map((element) => [element.key, element]));
  const kept = known.filter((key) => byKey.has(key));
  const keys = [...new Set([...kept, ...byKey.keys()])];
  if (kept.length < Math.max(known.length, keys.length)) setKnown(keys);
  return keys.map((key) => byKey.get(key)!);
}
