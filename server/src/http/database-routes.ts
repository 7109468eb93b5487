import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Described, Part } from '../release/described-file';
import { sendAsset } from './send-asset';

/** Serves a database, its gzipped copy and the `meta` that announces both. */
export function addDatabase(
  api: FastifyInstance,
  part: Part,
  noun: string,
  current: () => Described<object> | null,
): void {
  const missing = (reply: FastifyReply, what = noun): FastifyReply =>
    reply.code(404).send({ error: `There is no ${what}` });

  api.get(`/${part}/meta`, (_, reply) => current()?.meta ?? missing(reply));

  api.get(`/${part}/latest.sqlite`, (_, reply) => {
    const file = current();
    return file
      ? sendAsset(reply, file, 'application/vnd.sqlite3')
      : missing(reply);
  });

  api.get(`/${part}/latest.sqlite.gz`, (_, reply) => {
    const gzip = current()?.gzip;
    return gzip
      ? sendAsset(reply, gzip, 'application/gzip')
      : missing(reply, `gzipped ${noun}`);
  });
}
