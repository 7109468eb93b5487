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
