import type { Pause } from '@offline-transit/timetable/queries';
import { pauseToDraw } from '@/core/domain';

/** Between slices while another screen is in view, which comes first. */
const REST_MS = 200;

/** A search's pause. It throws once `signal` is aborted. */
export function pauseUntil(
  signal: AbortSignal,
  isInView: () => boolean,
): Pause {
  const pause = pauseToDraw(() => (isInView() ? 0 : REST_MS));
  const endIfAborted = (): void => {
    // React Native's signals have no `throwIfAborted`.
    if (signal.aborted) throw new Error('The search is no longer wanted.');
  };
  return () => pause()?.then(endIfAborted) ?? endIfAborted();
}
