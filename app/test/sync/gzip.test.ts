import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { omit } from 'es-toolkit';
import { useSyncState } from '@/features/sync';
import { backend, json, type Asked } from '../support/fakes/backend';
import { metaOf } from '../support/metro';
import { relaunch } from '../support/phone';
import {
  FILE,
  GZIP,
  HALF,
  NEW,
  PLAIN,
  aboutToSync,
  cutHalfWay,
  expectOnly,
  rangesAsked,
  sync,
} from './old-and-new';

const notFound = () => new Response(null, { status: 404 });

beforeEach(aboutToSync);

test('only the gzipped copy travels, and the progress is its own', async () => {
  const totals = new Set();
  const stop = useSyncState.subscribe((state) => {
    if (state.status === 'downloading') totals.add(state.totalBytes);
  });
  expect(await sync()).toBe('synced');
  stop();
  expect([rangesAsked(), rangesAsked(PLAIN)]).toEqual([[null], []]);
  expect([...totals]).toEqual([GZIP.sizeBytes]);
  expect(GZIP.sizeBytes).toBeLessThan(metaOf(NEW).sizeBytes / 2);
});

test('a backend that announces none is asked for the plain file alone', async () => {
  backend.once('/db/meta', () => json(omit(metaOf(NEW), ['gzip'])));
  expect(await sync()).toBe('synced');
  expect([rangesAsked(), rangesAsked(PLAIN)]).toEqual([[], [null]]);
});

test.each([
  ['lacks it', notFound],
  ['hides its 404 from other origins', () => Promise.reject(new TypeError())],
  [
    'answers with its home page',
    () => new Response('<p>', { headers: { 'content-type': 'text/html' } }),
  ],
  [
    'has it unpacked on the way',
    (asked: Asked) =>
      new Response(backend.file({ ...asked, path: PLAIN }).body),
  ],
])('a host that %s gives the plain file', async (_, answer) => {
  backend.routes[FILE] = answer;
  expect(await sync()).toBe('synced');
  expect(rangesAsked(PLAIN)).toEqual([null]);
  await expectOnly(NEW);
});

test('a host that withdraws it half-way gives the plain file', async () => {
  await cutHalfWay();
  backend.routes[FILE] = notFound;
  expect(await sync()).toBe('synced');
  await expectOnly(NEW);
});

test('a plain download goes on as one, after a restart', async () => {
  backend.once(FILE, notFound);
  backend.once(PLAIN, (asked) => backend.file(asked, { cutAfter: HALF }));
  expect(await sync()).toBe('interrupted');
  await relaunch();
  expect(await sync()).toBe('synced');
  expect(rangesAsked(PLAIN)).toEqual([null, `bytes=${HALF}-`]);
  await expectOnly(NEW);
});

test.each([
  ['no gzip', Buffer.from('Not this')],
  ['of other bytes', gzipSync('Not this')],
  ['of more bytes', gzipSync(Buffer.alloc(2_000_000))],
])(
  'a copy that is as announced, yet %s, is not installed',
  async (_, bytes) => {
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    const gzip = { sizeBytes: bytes.length, sha256 };
    backend.once('/db/meta', () => json({ ...metaOf(NEW), gzip }));
    backend.once(FILE, () => new Response(bytes));
    expect(await sync()).toBe('synced');
    expect(rangesAsked(PLAIN)).toEqual([null]);
  },
);
