import { err, ok, type Result } from 'neverthrow';
import { onDevice, type Attempt, type Failure } from '@/core/domain';
import { fileStore } from './file-store';
import {
  isPartial,
  partialName,
  readVerified,
  removeStored,
  storedName,
  type RemoteFile,
} from './stored-files';
import { transfer, type OnProgress } from './transfer';

/** Completes and checks the partial file, and deletes it if it is wrong. */
async function completePartial(
  file: RemoteFile,
  onProgress: OnProgress,
): Promise<Result<void, Failure>> {
  const files = fileStore.get();
  const partial = partialName(file);
  const offset = (await files.size(partial)) ?? 0;
  let outcome: Result<void, Failure> = ok();

  if (offset < file.sizeBytes) {
    const neededBytes = 2 * file.sizeBytes - offset;
    if (((await files.freeBytes()) ?? Infinity) < neededBytes) {
      return err({ kind: 'lowStorage', neededBytes });
    }
    onProgress(offset);
    outcome = await transfer(file, offset, onProgress);
  }
  if (outcome.isOk() && !(await readVerified(partial, file))) {
    outcome = err({ kind: 'damagedDownload' });
  }
  if (outcome.isErr() && outcome.error.kind === 'damagedDownload') {
    await files.remove(partial);
    // The fault may lie in the bytes kept from before, so try without them.
    if (offset > 0) return completePartial(file, onProgress);
  }
  return outcome;
}

async function download(
  file: RemoteFile,
  onProgress: OnProgress,
): Promise<Result<string, Failure>> {
  const files = fileStore.get();
  const name = storedName(file);
  const partial = partialName(file);
  if (await readVerified(name, file)) return ok(name);
  await files.remove(name);
  await removeStored(
    file.family,
    (other) => other === partial || !isPartial(other),
  );

  const completed = await completePartial(file, onProgress);
  if (completed.isErr()) return err(completed.error);
  await files.rename(partial, name);
  return ok(name);
}

/**
 * Downloads `file`, going on from where a cut or a kill left it, and gives its
 * stored name once the sha256 matches. Whole earlier versions stay, for the
 * caller to remove after it has switched. Run one at a time for each family.
 *
 * Fails with `lowStorage` (under twice the size), `storage`, `offline`,
 * `timeout`, `server`, `unexpectedReply`, `interrupted` or `damagedDownload`.
 */
export function downloadFile(
  file: RemoteFile,
  onProgress: OnProgress,
): Attempt<string> {
  return onDevice(() => download(file, onProgress)).andThen((result) => result);
}
