import { err, ok, type Result } from 'neverthrow';
import type { Failure } from '@/core/domain';
import type { RemoteFile } from './stored-files';

/**
 * The position in `file` at which a reply's body starts, when the request
 * asked for the bytes from `offset` on.
 *
 * The request carries no If-Range, because a CDN's own ETags would then never
 * let it resume. Another version shows here instead, or in the checksum.
 */
export function bodyStart(
  { status, headers }: Response,
  file: RemoteFile,
  offset: number,
): Result<number, Failure> {
  if (status === 416) return err({ kind: 'damagedDownload' });
  if (status !== 200 && status !== 206) return err({ kind: 'server', status });
  if (headers.get('content-type')?.includes('html')) {
    return err({ kind: 'unexpectedReply' });
  }
  const sha256 = headers.get('etag')?.match(/^"([0-9a-f]{64})"$/)?.[1];
  if (sha256 && sha256 !== file.sha256) return err({ kind: 'damagedDownload' });
  if (status === 200) return ok(0);
  const rest = `bytes ${offset}-${file.sizeBytes - 1}/${file.sizeBytes}`;
  return headers.get('content-range') === rest
    ? ok(offset)
    : err({ kind: 'damagedDownload' });
}
