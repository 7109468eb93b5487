import { useEffect, useState } from 'react';

/** Longer than any system's double tap. */
export const DOUBLE_TAP_MS = 700;

/**
 * For a button whose work puts another in its place. Call `pause` on its tap,
 * and show no other while `paused`, or a second tap would press that one.
 */
export function useTapPause(): [paused: boolean, pause: () => void] {
  const [paused, setPaused] = useState(false);
  useEffect(() => {
    if (!paused) return;
    const timer = setTimeout(() => setPaused(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [paused]);
  return [paused, () => setPaused(true)];
}
