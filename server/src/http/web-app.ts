import { resolve } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Brand } from '../config/config';

/** Expo puts a hash of the content in these files' names. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

/** Where a missing file is missing, and no screen of the app. */
const NOT_A_SCREEN = /^\/(\.|(db|maps|streets|assets|_expo)\/|[^/]*\.[^/]*$)/;

/** Serves the web export, with its page standing for every screen's address. */
export async function addWebApp(
  server: FastifyInstance,
  dir: string,
  _brand: Brand = {},
): Promise<void> {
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

  server.setNotFoundHandler((request, reply) => {
    const path = request.url.replace(/\?.*/s, '');
    const reads = request.method === 'GET' || request.method === 'HEAD';
    return reads && !NOT_A_SCREEN.test(path)
      ? reply.sendFile('index.html')
      : reply.code(404).send({ error: 'Not found' });
  });
}
