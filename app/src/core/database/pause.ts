import type { Pause } from '@offline-transit/timetable/queries';

/** The work between two chances to draw: under a frame. */
const SLICE_MS = 10;
/** Between slices while another screen is in view, which comes first. */
const REST_MS = 200;

/**
 * For a search to await between its steps. It lets the screen draw after each
 * slice of work, and throws once `signal` is aborted.
 */
export function pauseUntil(
  signal: AbortSignal,
  isInView: () => boolean,
): Pause {
  let resumed = performance.now();
  const endIfAborted = (): void => {
    // React Native's signals have no `throwIfAborted`.
    if (signal.aborted) throw new Error('The search is no longer wanted.');
  };
  const letDraw = async (): Promise<void> => {
    await new Promise((wake) => setTimeout(wake, isInView() ? 0 : REST_MS));
    endIfAborted();
    resumed = performance.now();
  };
  return () =>
    performance.now() - resumed < SLICE_MS ? endIfAborted() : letDraw();
}
