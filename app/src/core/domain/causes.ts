import { ResultAsync } from 'neverthrow';
import type { Attempt, DeviceFault } from './failure';

/** Bounds a chain of causes that leads back to itself. */
const MOST_CAUSES = 5;

/**
 * What was thrown, with its stack and its own causes. A library may quote a
 * coordinate, so no decimal number is kept.
 */
export function causeText(cause: unknown, depth = 1): string {
  const error: Partial<Error> = Object(cause);
  const [text, stack] = [
    String(error.message ?? cause),
    `${error.stack ?? ''}`,
  ];
  const inner = error.cause;
  // Only some engines start a stack with its message.
  const own = stack.includes(text) ? stack : `${text}\n${stack}`;
  const rest = inner && depth < MOST_CAUSES ? causeText(inner, depth + 1) : '';
  return own.replace(/\d+\.\d+/g, '#').trim() + (rest && `\nCaused by ${rest}`);
}

/** The one place that logs what was thrown. The log stays on the device. */
export function logCause(cause: unknown, during = 'unexpected'): void {
  console.warn(`Failure (${during}): ${causeText(cause)}`);
}

/** Runs work on the device. Whatever it throws is logged, and is the cause. */
export function onDevice<T>(
  work: () => Promise<T>,
  kind: DeviceFault = 'storage',
): Attempt<T> {
  return ResultAsync.fromThrowable(work, (cause) => {
    logCause(cause, kind);
    // As on an `Error`, it is not enumerable.
    return Object.defineProperty({ kind }, 'cause', { value: cause });
  })();
}
