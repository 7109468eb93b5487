import { extname, resolve } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { brandedFiles } from '../brand/web-files';
import type { Brand } from '../config/config';

/** Expo puts a hash of the content in these files' names. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

/** Where a missing file is missing, and no screen of the app. */
const NOT_A_SCREEN = /^\/(\.|(db|maps|streets|assets|_expo)\/|[^/]*\.[^/]*$)/;

const BRANDED_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.json': 'application/json; charset=utf-8',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
};

/**
 * Serves the web export, with its page standing for every screen's address.
 * @throws Error for a bad colour or icon.
 */
export async function addWebApp(
  server: FastifyInstance,
  dir: string,
  brand: Brand = {},
): Promise<void> {
  const branded = brandedFiles(dir, brand);
  const send = (reply: FastifyReply, path: string): FastifyReply =>
    branded[path]
      ? reply
          .type(BRANDED_TYPES[extname(path)]!)
          .header('cache-control', 'no-cache')
          .send(branded[path])
      : reply.sendFile(path);

  await server.register(fastifyStatic, {
    root: resolve(dir),
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, file) => {
      response.setHeader('vary', 'Accept-Encoding');
      response.setHeader(
        'cache-control',
        HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  server.get('/', (_request, reply) => send(reply, 'index.html'));
  for (const path of Object.keys(branded)) {
    server.get(`/${path}`, (_request, reply) => send(reply, path));
  }

  server.setNotFoundHandler((request, reply) => {
    const path = request.url.replace(/\?.*/s, '');
    const reads = request.method === 'GET' || request.method === 'HEAD';
    return reads && !NOT_A_SCREEN.test(path)
      ? send(reply, 'index.html')
      : reply.code(404).send({ error: 'Not found' });
  });
}
