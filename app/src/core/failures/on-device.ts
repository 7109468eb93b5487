import { ResultAsync } from 'neverthrow';
import type { Failure } from './failure';

/** Runs work on the device's storage. Anything it throws is `storage`. */
export function onDevice<T>(work: () => Promise<T>): ResultAsync<T, Failure> {
  return ResultAsync.fromThrowable(work, (): Failure => ({
    kind: 'storage',
  }))();
}
