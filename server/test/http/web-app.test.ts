import { get } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { BUS_ONLY, publishFeeds } from '../publish/published';
import { writeFolder } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import { backend } from './loopback';

const SCRIPT = `_expo/entry-${'0123456789abcdef'.repeat(2)}.js`;
const PAGE = '<title>App</title>';

let url: string;
beforeEach(async () => {
  const dataDir = scratchFolder();
  await publishFeeds(dataDir, BUS_ONLY);
  const folder = writeFolder({
    'private.txt': 'private',
    'web/index.html': PAGE,
    'web/sw.js': '',
    'web/assets/sqlite.wasm': '',
    [`web/${SCRIPT}`]: 'start()',
    [`web/${SCRIPT}.gz`]: gzipSync('start()'),
  });
  url = await backend({ dataDir, webDir: join(folder, 'web') });
});

test.each([
  '/',
  '/lines',
  '/station/abc.def',
  '/station/a%2Fb%25?date=2026.1',
  '/map',
])('%s opens the app', async (path) => {
  const response = await fetch(url + path);
  expect(response.status).toBe(200);
  expect(await response.text()).toBe(PAGE);
  expect(response.headers.get('cache-control')).toBe('no-cache');
  expect(response.headers.get('x-content-type-options')).toBe('nosniff');
});

test.each([
  '/_expo/old.js',
  '/favicon.ico',
  '/db/other',
  '/maps/tram.png',
  '/.editions/index.json',
])('%s is not found', async (path) => {
  expect((await fetch(url + path)).status).toBe(404);
});

test('hashed scripts are compressed and kept; the service worker is not kept', async () => {
  const script = await fetch(`${url}/${SCRIPT}`);
  expect(await script.text()).toBe('start()');
  expect(script.headers.get('content-encoding')).toBe('gzip');
  expect(script.headers.get('content-type')).toContain('javascript');
  expect(script.headers.get('cache-control')).toContain('immutable');
  const worker = await fetch(`${url}/sw.js`);
  expect(worker.headers.get('cache-control')).toBe('no-cache');
});

test('WebAssembly has its own type', async () => {
  const { headers } = await fetch(`${url}/assets/sqlite.wasm`);
  expect(headers.get('content-type')).toBe('application/wasm');
});

test.each(['/../private.txt', '/%2e%2e/private.txt', '/..%2fprivate.txt'])(
  '%s does not leave the folder',
  async (path) => {
    const response = await new Promise((resolve) =>
      get(url, { path }, resolve),
    );
    expect(await text(response)).not.toBe('private');
  },
);
