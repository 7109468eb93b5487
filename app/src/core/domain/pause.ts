/** The work between two chances to draw: under a frame. */
const SLICE_MS = 10;

/**
 * For long work to await between its steps. After each slice of work it lets
 * the screen draw, and rests for `restMs`.
 */
export function pauseToDraw(
  restMs: () => number = () => 0,
): () => Promise<void> | undefined {
  let resumed = performance.now();
  const letDraw = async (): Promise<void> => {
    await new Promise((wake) => setTimeout(wake, restMs()));
    resumed = performance.now();
  };
  return () => (performance.now() - resumed < SLICE_MS ? undefined : letDraw());
}
