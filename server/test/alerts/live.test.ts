import type { RequestListener } from 'node:http';
import { publisher } from '../http/loopback';
import { BUS_ONLY, publishFeeds } from '../publish/published';
import { encode } from '../support/alerts';
import { scratchFolder } from '../support/scratch';
import { polled } from './polled';

const WORKS = encode([{}]);
const READ_AT = '2026-01-28T12:00:00.000Z';
const LISTED = { status: 200, body: [{ title: 'Works', fetchedAt: READ_AT }] };

const well: RequestListener = (_, response) => response.end(WORKS);

let dataDir: string;
beforeEach(async () => {
  dataDir = scratchFolder();
  await publishFeeds(dataDir, BUS_ONLY);
});

const unwell = (message: string) => ({
  status: 503,
  body: { ok: false, problems: [{ check: 'alerts', message }] },
});

/** The time limit of the poll that is under way passes. */
let outlast: () => void;
beforeEach(() =>
  jest.spyOn(AbortSignal, 'timeout').mockImplementation(() => {
    const limit = new AbortController();
    outlast = () => limit.abort();
    return limit.signal;
  }),
);

describe.each<[string, RequestListener, string]>([
  ['never answers', () => outlast(), 'took more than 8 s'],
  [
    'stalls half-way',
    (_, response) => response.write(WORKS.subarray(0, 9), () => outlast()),
    'took more than 8 s',
  ],
  ['hangs up', ({ socket }) => socket.destroy(), 'other side closed'],
  ['fails', (_, response) => response.writeHead(500).end(), 'answered 500'],
  [
    'says 304 unasked',
    (_, response) => response.writeHead(304).end(),
    'answered 304',
  ],
  [
    'redirects in a circle',
    (_, response) => response.writeHead(302, { location: '/' }).end(),
    'redirects more than 20 times',
  ],
  [
    'gives a page',
    (_, response) => response.end('<p>Log in</p>'),
    'is not GTFS-Realtime',
  ],
])('a source that %s', (_, fault, cause) => {
  test('is missed, then read, then stale, then well again', async () => {
    let answer = fault;
    const host = await publisher((...exchange) => answer(...exchange));
    const { advisories, health, pollAfter, warnings } = await polled(dataDir, [
      { source: `${host}/secret` },
    ]);
    expect((await advisories()).status).toBe(503);
    expect(await health()).toEqual(
      unwell('Alert source 1 has never been read.'),
    );

    answer = well;
    await pollAfter(0);
    answer = fault;
    await pollAfter(5);
    expect((await health()).status).toBe(200);
    await pollAfter(1);
    expect(await advisories()).toMatchObject(LISTED);
    expect(await health()).toEqual(
      unwell(`Alert source 1 was last read at ${READ_AT}.`),
    );

    answer = well;
    await pollAfter(1);
    expect((await health()).status).toBe(200);
    expect(warnings).toEqual(Array(2).fill(expect.stringContaining(cause)));
  });
});

test('a slow source is waited for, through its redirects', async () => {
  const mirror = await publisher((...exchange) =>
    setTimeout(well, 100, ...exchange),
  );
  const source = await publisher((_, response) =>
    response.writeHead(307, { location: mirror }).end(),
  );
  const { advisories, health } = await polled(dataDir, [{ source }]);
  expect(await Promise.all([advisories(), health()])).toMatchObject([
    LISTED,
    { status: 200 },
  ]);
});

test('a source that fails is told from one that is well', async () => {
  const { advisories, health } = await polled(dataDir, [
    { source: await publisher(well) },
    { source: '/no/such.pb' },
  ]);
  expect(await advisories()).toMatchObject(LISTED);
  expect(await health()).toEqual(unwell('Alert source 2 has never been read.'));
});
