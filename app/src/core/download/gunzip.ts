import { Gunzip } from 'fflate';
import { pauseToDraw } from '@/core/domain';
import type { Bytes } from './file-store';

/** A few milliseconds of work for Hermes. */
const STEP_BYTES = 16 * 1024;

/**
 * Lets the screen draw as it goes, since a large schedule takes seconds.
 * @throws Error where `packed` is no gzip, or holds more than `sizeBytes`.
 */
export async function gunzip(packed: Bytes, sizeBytes: number): Promise<Bytes> {
  const bytes = new Uint8Array(sizeBytes);
  let length = 0;
  const stream = new Gunzip((chunk) => {
    bytes.set(chunk, length);
    length += chunk.length;
  });
  const pause = pauseToDraw();
  for (let start = 0; start < packed.length; start += STEP_BYTES) {
    await pause();
    const end = start + STEP_BYTES;
    stream.push(packed.subarray(start, end), end >= packed.length);
  }
  return bytes;
}
