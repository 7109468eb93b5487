import type { AddressInfo } from 'node:net';
import type { Instant } from '@offline-transit/timetable/time';
import Fastify from 'fastify';
import { checkAlertFeeds } from '../alerts/alert-matcher';
import { AlertPoller } from '../alerts/alert-poller';
import { advisoryPreparer } from '../alerts/prepare-advisories';
import type { Config } from '../config/config';
import { loadPlaces } from '../places/load-places';
import { PlaceIndex } from '../places/place-index';
import { readLastBuild, type LastBuild } from '../publish/last-build';
import type { Release } from '../release/release';
import { sampleAlertReader } from '../sample/alerts';
import { SAMPLE_PLACES } from '../sample/places';
import { addApi } from './api';
import { addHealth } from './health';
import { followRelease } from '../release/follow-release';
import { addWebApp } from './web-app';

export interface ServerOptions extends Pick<
  Config,
  'name' | 'color' | 'icon' | 'alerts' | 'language' | 'places'
> {
  /** A folder that `build` publishes into. */
  dataDir: string;
  /** The feeds that alerts may be tied to. By default, the stored schedule's. */
  feedIds?: string[];
  /** By default, what the folder records of it. */
  lastBuild?: () => LastBuild;
  /** The web export. Without it, only the API is served. */
  webDir?: string;
  host?: string;
  /** Any free port by default. */
  port?: number;
  now?: () => Instant;
  log?: (message: string) => void;
}

export interface RunningServer {
  /** Without a trailing slash. */
  url: string;
  release(): Release;
  close(): Promise<void>;
}

const SAFE_HEADERS = {
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
  'content-security-policy':
    "object-src 'none'; base-uri 'self'; frame-ancestors 'none'",
};

const IDLE_SOCKET_MS = 120_000;

const SAMPLE_INDEX = new PlaceIndex(SAMPLE_PLACES);
const NO_PLACES = new PlaceIndex([]);

/**
 * Listens without waiting for any other host.
 * @throws Error for missing data, an alert source tied to no feed, a bad local
 * places file, or a port in use.
 */
export async function startServer({
  host = '127.0.0.1',
  port = 0,
  now = () => Date.now() / 1000,
  log = () => {},
  ...options
}: ServerOptions): Promise<RunningServer> {
  const release = followRelease(options.dataDir, log);
  const isSample = (): boolean => release().schedule.meta.sample;
  checkAlertFeeds(
    options.alerts ?? [],
    options.feedIds ?? release().schedule.header.feeds.map(({ id }) => id),
  );
  const closing = new AbortController();
  const places = options.places
    ? await loadPlaces(options.places, log, closing.signal)
    : async (): Promise<PlaceIndex> => (isSample() ? SAMPLE_INDEX : NO_PLACES);
  const poller = new AlertPoller(options.alerts ?? [], {
    language: options.language,
    schedule: () => release().schedule,
    now,
    log,
  });
  const readSample = sampleAlertReader();
  const prepare = advisoryPreparer();

  const server = Fastify({
    connectionTimeout: IDLE_SOCKET_MS,
    forceCloseConnections: true,
  });
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers(SAFE_HEADERS);
  });
  server.addHook('onClose', async () => {
    closing.abort();
    poller.stop();
  });
  await server.register(async (api) => {
    addApi(api, {
      release,
      advisories: async () => {
        const readings =
          !options.alerts && isSample()
            ? readSample(now())
            : await poller.latest();
        return readings && prepare(readings, release().schedule, now());
      },
      places,
    });
    addHealth(api, {
      header: () => release().schedule.header,
      lastBuild: options.lastBuild ?? (() => readLastBuild(options.dataDir)),
      alertsReadAt: () => poller.readAt(),
      now,
    });
  });
  if (options.webDir) await addWebApp(server, options.webDir, options);

  await server.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Choose another with --port.`);
  });
  poller.start();
  const address = server.server.address() as AddressInfo;
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${address.port}`,
    release,
    close: () => server.close(),
  };
}
