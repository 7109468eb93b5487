import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { feedIds } from '../../src/publish/feed-ids';
import { publisher } from '../http/loopback';
import { zipFeed } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import {
  BUS_ONLY,
  TRAM_AND_BUS,
  contentsOf,
  publishFeeds,
  sha256,
} from './published';

let out: string;
beforeEach(() => {
  out = scratchFolder();
});

const from = (source, options = {}) =>
  publishFeeds(out, [], { feeds: [{ source }], ...options });

describe("a feed's id", () => {
  test('is its base name, made unique', () => {
    expect(
      feedIds([
        { source: '/a/gtfs.zip' },
        { source: 'https://transit.example/b/gtfs.ZIP?key=secret' },
        { source: '/c/10:30/' },
        { id: 'gtfs-2', source: '/d.zip' },
        { source: ['/e/jan.zip', '/e/feb.zip'] },
      ]),
    ).toEqual(['gtfs', 'gtfs-3', '10-30', 'gtfs-2', 'feb']);
  });

  test.each([
    ['secret/bus.zip', 'bus'],
    ['google_transit-2026-08-30T12.zip', 'google_transit-2026-08-30T12'],
    ['GTFS%20Bus%20and%20Rail.zip', 'GTFS%20Bus%20and%20Rail'],
    ['gtfs/secret', 'transit.example'],
    ['gtfs/sec.ret/', 'transit.example'],
    ['bus.zip;key=secret', 'transit.example'],
    ['key=secret&file=bus.zip', 'transit.example'],
    ['3f9a1c77-0b2e-4d51-9e0a-5c6d7e8f9a0b.zip', 'transit.example'],
    ['', 'transit.example'],
  ])('at /%s is %s', (path, id) => {
    expect(
      feedIds([{ source: `https://transit.example:8443/${path}` }]),
    ).toEqual([id]);
  });

  test('cannot be shared', () => {
    const feed = { id: 'bus', source: '/a.zip' };
    expect(() => feedIds([feed, feed])).toThrow('Two feeds have the id "bus"');
  });
});

describe('a feed at a URL', () => {
  test('gives the same schedule as from a file', async () => {
    const zip = zipFeed(BUS_ONLY);
    const url = await publisher((_, response) =>
      response.end(readFileSync(zip)),
    );
    await from(zip);
    const before = contentsOf(out);
    expect((await from(`${url}/feed.zip`)).status).toBe('unchanged');
    expect(contentsOf(out)).toEqual(before);
  });

  test.each([
    ['etag', 'if-none-match'],
    ['last-modified', 'if-modified-since'],
  ])('is sent again only once its %s changes', async (given, asked) => {
    let bytes = readFileSync(zipFeed(TRAM_AND_BUS));
    const statuses: number[] = [];
    const url = await publisher(({ headers }, response) => {
      const fresh =
        headers[asked] === sha256(bytes) &&
        headers['cache-control'] !== 'no-cache';
      statuses.push(fresh ? 304 : 200);
      response
        .writeHead(statuses.at(-1), { [given]: sha256(bytes) })
        .end(bytes);
    });
    const build = async (options?) => (await from(url, options)).status;
    expect([await build(), await build()]).toEqual(['published', 'unchanged']);

    bytes = readFileSync(zipFeed({ trips: ['A 09:00 > B 09:10', 'A 09:30'] }));
    expect([
      await build(),
      await build(),
      await build({ force: true }),
    ]).toEqual(['kept', 'kept', 'published']);
    expect(statuses).toEqual([200, 304, 200, 304, 304]);
  });

  test('is asked for afresh after a damaged download', async () => {
    const bytes = readFileSync(zipFeed(BUS_ONLY));
    const bodies = [bytes.subarray(0, 99), bytes];
    const url = await publisher(({ headers }, response) =>
      response
        .writeHead(headers['if-none-match'] ? 304 : 200, { etag: '"1"' })
        .end(bodies.shift()),
    );
    await expect(from(url)).rejects.toThrow('cut off or damaged');
    expect((await from(url)).status).toBe('published');
  });

  test('leaves its key in no file and no message', async () => {
    const bytes = readFileSync(zipFeed(BUS_ONLY));
    const url = await publisher((_, response) =>
      response.writeHead(200, { etag: '"1"' }).end(bytes),
    );
    const outcome = await from(`${url}/secret/gtfs/secret?key=secret`);
    const files = Object.keys(contentsOf(out));
    const texts = files.map((path) => readFileSync(join(out, path), 'latin1'));
    const all = [JSON.stringify(outcome), ...files, ...texts];
    expect(all.filter((text) => text.includes('secret'))).toEqual([]);
  });

  test.each([
    'https://127.0.0.1:port/secret/bus.zip',
    'https://127.0.0 .1/secret',
    'http://user:secret@127.0.0.1/bus.zip',
    'htps://127.0.0.1/secret',
    'https:/127.0.0.1/secret',
    'https//127.0.0.1/secret',
    'https:///secret',
  ])('such as %s is refused without its key', async (source) => {
    const { message } = await from(source).catch((error) => error);
    expect(message).toMatch(/^Cannot read .*URL/);
    expect(message).not.toContain('secret');
  });
});
