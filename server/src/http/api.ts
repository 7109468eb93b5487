import {
  UNREAD_SOURCES_HEADER,
  UPDATED_AT_HEADER,
} from '@offline-transit/timetable/contract';
import { MODES } from '@offline-transit/timetable/format';
import type { FastifyInstance } from 'fastify';
import type { PreparedAdvisories } from '../alerts/prepare-advisories';
import { parseDegrees } from '../decimal';
import type { PlaceIndex } from '../places/place-index';
import { mapIndex, type Release } from '../release/release';
import { addDatabase } from './database-routes';
import { sendAdvisories } from './send-advisories';
import { sendAsset } from './send-asset';

export interface ApiSources {
  release(): Release;
  /** Undefined while alerts are configured but have never been read. */
  advisories(): Promise<PreparedAdvisories | undefined>;
  /** Undefined while places are configured but have never been read. */
  places(): Promise<PlaceIndex | undefined>;
}

const EXPOSED_HEADERS = `ETag, Content-Range, Accept-Ranges, ${UPDATED_AT_HEADER}, ${UNREAD_SOURCES_HEADER}`;

/** The read-only API. It is public, so any origin may call it. */
export function addApi(api: FastifyInstance, sources: ApiSources): void {
  api.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'cache-control': 'no-cache',
      'access-control-allow-origin': '*',
      'access-control-expose-headers': EXPOSED_HEADERS,
    });
  });

  api.options('/*', (_request, reply) =>
    reply
      .code(204)
      .headers({
        'access-control-allow-methods': 'GET, HEAD',
        'access-control-allow-headers': '*',
        'access-control-max-age': 86_400,
      })
      .send(),
  );

  addDatabase(api, 'db', 'schedule', () => sources.release().schedule);
  addDatabase(api, 'streets', 'street map', () => sources.release().streets);

  api.get('/maps/meta', () => mapIndex(sources.release()));

  for (const mode of MODES) {
    api.get(`/maps/${mode}.png`, (_request, reply) => {
      const image = sources.release().maps[mode];
      return image
        ? sendAsset(reply, image, 'image/png')
        : reply.code(404).send({ error: `There is no ${mode} map` });
    });
  }

  api.get('/advisories', async (_request, reply) => {
    const advisories = await sources.advisories();
    if (advisories) return sendAdvisories(reply, advisories);
    return reply.code(503).send({ error: 'The alerts could not be read yet' });
  });

  api.get('/places', async (request, reply) => {
    const query = request.query as Record<string, unknown>;
    const lat = parseDegrees(query.lat, 90);
    const lon = parseDegrees(query.lon, 180);
    if (lat === undefined || lon === undefined) {
      return reply.code(400).send({
        error: 'lat must be from -90 to 90, and lon from -180 to 180',
      });
    }
    const places = await sources.places();
    if (places) return places.near({ lat, lon });
    return reply.code(503).send({ error: 'The places could not be read yet' });
  });
}
