import { cpSync } from 'node:fs';
import { test as base, expect, type ConsoleMessage } from '@playwright/test';
import {
  NOW,
  publishedFolder,
  runFolder,
  SAMPLE,
  type Metro,
} from '../../app/test/support/metro';
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from '../../server/src/http/start-server';
import { App } from './app';
import { startNetwork, type Network } from './network';
import { sharedPath } from './real-feeds';

interface Fixtures {
  /** What the backend publishes. */
  metro: Metro;
  /** An ISO 8601 instant, from which the browser's clock runs on. */
  now: string;
  /** Alerts and places for the backend. */
  serverOptions: Partial<ServerOptions>;
  backend: RunningServer & { publish(metro: Metro): void };
  network: Network;
  app: App;
}

/** The browser's own note of a backend call that found no network. */
const isLostCall = (message: ConsoleMessage) =>
  message.text().startsWith('Failed to load resource: net::') &&
  /^https?:\/\/[^/]+\/(db\/|maps\/|streets\/|advisories|places)/.test(
    message.location().url,
  );

export const test = base.extend<Fixtures>({
  metro: [SAMPLE, { option: true }],
  now: [NOW, { option: true }],
  serverOptions: [{}, { option: true }],

  launchOptions: [
    ({ launchOptions }, provide) =>
      provide({ ...launchOptions, executablePath: process.env.CHROME_PATH }),
    { scope: 'worker' },
  ],

  backend: [
    async ({ metro, now, serverOptions }, provide) => {
      if ('paths' in metro && metro.paths.length === 0) {
        const reason = `No real feeds in ${sharedPath('feeds')}`;
        console.warn(`Skipping "${test.info().title}". ${reason}`);
        test.skip(true, reason);
      }
      const dataDir = runFolder();
      const publish = (next: Metro) =>
        cpSync(publishedFolder(next), dataDir, { recursive: true });
      publish(metro);
      const server = await startServer({
        dataDir,
        webDir: process.env.WEB_DIR,
        now: () => Date.parse(now) / 1000,
        ...serverOptions,
      });
      await provide({ ...server, publish });
      await server.close();
    },
    // The first test to use a large metro compiles it.
    { timeout: 300_000 },
  ],

  async network({ backend }, provide) {
    const network = await startNetwork(backend.url);
    await provide(network);
    network.close();
  },

  baseURL: ({ network }, provide) => provide(network.url),

  async context({ context, now }, provide) {
    const errors: string[] = [];
    context.on('weberror', (event) => errors.push(String(event.error())));
    context.on('console', (message) => {
      if (message.type() !== 'error' || isLostCall(message)) return;
      errors.push(`${message.text()} (${message.location().url})`);
    });
    await context.clock.install({ time: new Date(now) });
    await provide(context);
    expect(errors, 'errors in the console').toEqual([]);
  },

  app: ({ page, network }, provide) => provide(new App(page, network)),
});
