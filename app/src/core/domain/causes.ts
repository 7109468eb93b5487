import { ResultAsync } from 'neverthrow';
import type { Failure } from './failure';

/** Bounds a chain of causes that leads back to itself. */
const MOST_CAUSES = 5;

/**
 * What was thrown, with its stack and its own causes. A library may quote a
 * coordinate, so no decimal number is kept.
 */
export function causeText(cause: unknown, depth = 1): string {
  const { message, stack = '', cause: inner }: Partial<Error> = Object(cause);
  const text = message ?? String(cause);
  // Only some engines start a stack with its message.
  const own = stack.includes(text) ? stack : `${text}\n${stack}`;
  const rest = inner && depth < MOST_CAUSES ? causeText(inner, depth + 1) : '';
  return own.replace(/\d+\.\d+/g, '#').trim() + (rest && `\nCaused by ${rest}`);
}

/** The one place that logs what was thrown. The log stays on the device. */
export function logCause(cause: unknown, during = 'unexpected'): void {
  console.warn(`Failure (${during}): ${causeText(cause)}`);
}

/** Logs what was thrown. As on an `Error`, `cause` is not enumerable. */
export function unexpected(
  kind: 'storage' | 'unreadableSchedule',
  cause: unknown,
): Failure {
  logCause(cause, kind);
  return Object.defineProperty({ kind }, 'cause', { value: cause });
}

/** Runs work on the device's storage. Anything it throws is `storage`. */
export function onDevice<T>(work: () => Promise<T>): ResultAsync<T, Failure> {
  return ResultAsync.fromThrowable(work, (e) => unexpected('storage', e))();
}
