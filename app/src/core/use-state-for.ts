import { useState } from 'react';

/** State that starts again from `initial` whenever `key` changes. */
export function useStateFor<T>(
  key: unknown,
  initial: T,
): [T, (value: T) => void] {
  const [held, setHeld] = useState({ key, value: initial });
  // Dropped at once, or it would come back with an earlier key.
  if (held.key !== key) setHeld({ key, value: initial });
  return [
    held.key === key ? held.value : initial,
    (value) => setHeld({ key, value }),
  ];
}
