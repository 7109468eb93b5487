import { err, ok, type Result } from 'neverthrow';
import { logCause, onDevice, type Attempt, type Failure } from '@/core/domain';
import { fileStore, type Bytes } from './file-store';
import { gunzip } from './gunzip';
import {
  gzipOf,
  isPartial,
  partialName,
  readVerified,
  removeStored,
  storedName,
  type RemoteFile,
} from './stored-files';
import { transfer, type OnProgress } from './transfer';

/** Over such a connection, a larger file would fare no better. */
const POOR_CONNECTION: Failure['kind'][] = ['timeout', 'interrupted'];

const keptBytes = async (file: RemoteFile): Promise<number> =>
  (await fileStore.get().size(partialName(file))) ?? 0;

/** Completes and checks the partial file, and deletes it if it is wrong. */
async function completePartial(
  file: RemoteFile,
  onProgress: OnProgress,
): Promise<Result<Bytes, Failure>> {
  const offset = await keptBytes(file);
  const sent =
    offset < file.sizeBytes ? await transfer(file, offset, onProgress) : ok();
  if (sent.isErr() && sent.error.kind !== 'damagedDownload') {
    return err(sent.error);
  }
  const bytes = sent.isOk() && (await readVerified(partialName(file), file));
  if (bytes) return ok(bytes);
  await fileStore.get().remove(partialName(file));
  // The fault may lie in the bytes kept from before, so try without them.
  if (offset > 0) return completePartial(file, onProgress);
  return err({ kind: 'damagedDownload' });
}

/**
 * Fills the partial file from the gzipped copy. It leaves it empty where the
 * host lacks that copy or spoils it, as some do by unpacking it on the way.
 */
async function fillFromGzip(
  file: RemoteFile,
  gzip: RemoteFile,
  onProgress: OnProgress,
): Promise<Result<void, Failure>> {
  const packed = await completePartial(gzip, onProgress);
  if (packed.isErr()) {
    const { error } = packed;
    return POOR_CONNECTION.includes(error.kind) ? err(error) : ok();
  }
  const bytes = await gunzip(packed.value, file.sizeBytes).catch(
    (cause) => void logCause(cause, 'download'),
  );
  const files = fileStore.get();
  if (bytes) await files.append(partialName(file), bytes);
  await files.remove(partialName(gzip));
  return ok();
}

async function download(
  file: RemoteFile,
  onProgress: OnProgress,
): Promise<Result<string, Failure>> {
  const files = fileStore.get();
  const name = storedName(file);
  if (await readVerified(name, file)) return ok(name);
  await files.remove(name);
  const gzip = gzipOf(file);
  const partials = (gzip ? [file, gzip] : [file]).map(partialName);
  await removeStored(
    file.family,
    (other) => partials.includes(other) || !isPartial(other),
  );

  const kept = await keptBytes(file);
  const neededBytes = 2 * file.sizeBytes - kept;
  const room = (await files.freeBytes()) ?? Infinity;
  if (kept < file.sizeBytes && room < neededBytes) {
    return err({ kind: 'lowStorage', neededBytes });
  }
  if (gzip && kept === 0) {
    const filled = await fillFromGzip(file, gzip, onProgress);
    if (filled.isErr()) return err(filled.error);
  }
  const completed = await completePartial(file, onProgress);
  if (completed.isErr()) return err(completed.error);
  await files.rename(partialName(file), name);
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
