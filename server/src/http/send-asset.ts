import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

import type { Asset } from '../release/asset';

/**
 * Sends a file or one range of it. A client that resumes with the ETag of an
 * earlier version gets the whole new file, never a piece of it.
 */
export function sendAsset(
  reply: FastifyReply,
  { bytes, sha256 }: Asset,
  type: string,
): FastifyReply {
  const {
    range = '',
    'if-range': ifRange,
    'if-none-match': ifNoneMatch,
  } = reply.request.headers;
  const etag = `"${sha256}"`;
  reply.type(type).headers({
    etag,
    'accept-ranges': 'bytes',
    // A proxy that compressed the file would break byte offsets.
    'cache-control': 'no-cache, no-transform',
  });
  if (ifNoneMatch?.includes(etag)) return reply.code(304).send();
  if (!range.startsWith('bytes=') || (ifRange && ifRange !== etag)) {
    return reply.send(bytes);
  }

  const ranges = parseRange(bytes.length, range);
  if (ranges === -1) {
    return reply
      .code(416)
      .header('content-range', `bytes */${bytes.length}`)
      .send();
  }
  if (ranges === -2 || ranges.length > 1) return reply.send(bytes);
  const { start, end } = ranges[0]!;
  return reply
    .code(206)
    .header('content-range', `bytes ${start}-${end}/${bytes.length}`)
    .send(bytes.subarray(start, end + 1));
}
