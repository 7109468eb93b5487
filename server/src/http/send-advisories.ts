import { negotiate } from '@fastify/accept-negotiator';
import {
  UNREAD_SOURCES_HEADER,
  UPDATED_AT_HEADER,
} from '@offline-transit/timetable/contract';
import type { FastifyReply } from 'fastify';
import type { PreparedAdvisories } from '../alerts/prepare-advisories';

/** A 304 has the headers too: an empty list stays the same from poll to poll. */
export function sendAdvisories(
  reply: FastifyReply,
  { bytes, gzipped, sha256, updatedAt, unread }: PreparedAdvisories,
): FastifyReply {
  const { 'accept-encoding': accepted = '', 'if-none-match': held } =
    reply.request.headers;
  reply.headers({
    // Weak, since both encodings share it.
    etag: `W/"${sha256}"`,
    vary: 'Accept-Encoding',
    [UNREAD_SOURCES_HEADER]: unread,
    ...(updatedAt && { [UPDATED_AT_HEADER]: updatedAt }),
  });
  if (held?.includes(sha256)) return reply.code(304).send();
  reply.type('application/json; charset=utf-8');
  return negotiate(accepted, ['gzip'])
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(bytes);
}
