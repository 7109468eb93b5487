import { ok, type Result } from 'neverthrow';
import type { Failure } from '@/core/domain';

/** Waits until the app may use its storage. On a phone it always may. */
export async function claimStorage(
  _onWaiting: () => void,
): Promise<Result<void, Failure>> {
  return ok();
}
