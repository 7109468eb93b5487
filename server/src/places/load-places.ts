import { setTimeout } from 'node:timers/promises';
import type { PlacesSource } from '../config/config';
import { isUrl } from '../config/source';
import { PlaceIndex } from './place-index';
import { readPlaces } from './read-places';

/** A request may wait for the first reading, and the app gives up after 10 s. */
const PATIENCE_MS = 2000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 300_000;

/**
 * Reads a file now, or a URL behind, until that succeeds or `signal` aborts.
 * The function that it gives answers undefined until then.
 * @throws Error for a local file, as `readPlaces` does.
 */
export async function loadPlaces(
  places: PlacesSource,
  log: (message: string) => void,
  signal: AbortSignal,
): Promise<() => Promise<PlaceIndex | undefined>> {
  let index: PlaceIndex | undefined;
  async function read(): Promise<void> {
    index = new PlaceIndex(await readPlaces(places, log));
  }

  async function retryAfter(ms: number): Promise<void> {
    await pause(ms);
    if (signal.aborted) return;
    read().catch(() => retryAfter(Math.min(ms * 2, LONGEST_RETRY_MS)));
  }

  const reading = read();
  if (!isUrl(places.source)) await reading;
  const firstTry = reading.catch((error: Error) => {
    log(`Warning: ${error.message}`);
    void retryAfter(FIRST_RETRY_MS);
  });
  return async () => {
    if (!index) await Promise.race([firstTry, pause(PATIENCE_MS)]);
    return index;
  };
}

/** It does not keep the process alive. */
function pause(ms: number): Promise<void> {
  return setTimeout(ms, undefined, { ref: false });
}
