import { err, ok, type Result } from 'neverthrow';
import { logCause, type Failure } from '@/core/domain';

/** After a reload, the page before this one takes a moment to let go. */
const HANDOVER_MS = 1000;

/**
 * SQLite's web build serves one tab at a time, so this waits for any other tab
 * to close, and calls `onWaiting` if it has to. Fails with `unsupportedBrowser`.
 */
export async function claimStorage(
  onWaiting: () => void,
): Promise<Result<void, Failure>> {
  if (!globalThis.FileSystemFileHandle?.prototype.createWritable) {
    return err({ kind: 'unsupportedBrowser' });
  }
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(logCause);

  const timer = setTimeout(onWaiting, HANDOVER_MS);
  await new Promise<void>((granted) => {
    void navigator.locks.request('offline-transit', () => {
      granted();
      // Held until the tab closes.
      return new Promise(() => {});
    });
  });
  clearTimeout(timer);
  return ok();
}
