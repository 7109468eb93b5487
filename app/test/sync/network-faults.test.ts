import { FORMAT_VERSION } from '@offline-transit/timetable/format';
import { backend, json, silence, type Asked } from '../support/fakes/backend';
import { metaOf, type Metro } from '../support/metro';
import { downloadedFiles, relaunch } from '../support/phone';
import {
  FILE,
  HALF,
  NEW,
  OLD,
  PART,
  PLAIN,
  aboutToSync,
  cutHalfWay,
  expectInUse,
  expectOnly,
  nameOf,
  rangesAsked,
  sync,
} from './old-and-new';

const REST = `bytes=${HALF}-`;
const status = (code: number) => () => new Response('Sorry', { status: code });
const loginPage = () =>
  new Response('<h1>Accept the terms</h1>', {
    headers: { 'content-type': 'text/html; charset=utf-8' },
  });
const refused = () => Promise.reject(new Error('Network request failed'));

function answerBoth(answer: (asked: Asked) => Response | Promise<Response>) {
  backend.once(FILE, answer);
  backend.once(PLAIN, answer);
}

beforeEach(aboutToSync);

test('a sync swaps the schedule in place, for good', async () => {
  expect(await sync()).toBe('synced');
  await expectOnly(NEW);
  await relaunch();
  await expectOnly(NEW);
});

test('a sync downloads nothing when the versions match', async () => {
  backend.metro = OLD;
  expect(await sync()).toBe('checked');
  expect(rangesAsked()).toEqual([]);
});

test.each([
  ['no network', refused, 'offline'],
  ['silence', silence, 'timeout'],
  ['a 500', status(500), 'server'],
  ['a Wi-Fi login page', loginPage, 'unexpectedReply'],
  [
    'a checksum that is a path',
    () => json({ ...metaOf(NEW), sha256: '../../user.sqlite' }),
    'unexpectedReply',
  ],
  ['a newer format', () => json({ format: FORMAT_VERSION + 1 }), 'appTooOld'],
  ['an older one', () => json({ format: FORMAT_VERSION - 1 }), 'backendTooOld'],
])(
  '%s in place of the metadata changes nothing',
  async (_, answer, failure) => {
    backend.once('/db/meta', answer);
    expect(await sync()).toBe(failure);
    await expectOnly(OLD);
  },
);

describe.each([
  ['no network', refused, 'offline'],
  ['silence', silence, 'timeout'],
  ['a 500', status(500), 'server'],
  ['a Wi-Fi login page', loginPage, 'unexpectedReply'],
])('%s in place of the file', (_, answer, failure) => {
  test('saves none of the reply', async () => {
    answerBoth(answer);
    expect(await sync()).toBe(failure);
    await expectOnly(OLD);
  });

  test('keeps the half that came before', async () => {
    await cutHalfWay();
    answerBoth(answer);
    expect(await sync()).toBe(failure);
    await expectInUse(OLD);

    expect(await sync()).toBe('synced');
    expect(rangesAsked()).toEqual([REST, REST]);
    await expectOnly(NEW);
  });
});

test.each([
  ['cut', { cutAfter: HALF }],
  ['stall', { stallAfter: HALF }],
])('after a %s and a restart, only the rest is fetched', async (_, fault) => {
  backend.once(FILE, (asked) => backend.file(asked, fault));
  expect(await sync()).toBe('interrupted');
  await relaunch();
  await expectInUse(OLD);
  expect(downloadedFiles()).toEqual([nameOf(OLD), PART].sort());

  expect(await sync()).toBe('synced');
  expect(rangesAsked()).toEqual([null, REST]);
  await expectOnly(NEW);
});

test('a body that never settles is given up, and the next sync works', async () => {
  backend.once(FILE, (asked) => backend.file(asked, { hangs: true }));
  expect(await sync()).toBe('interrupted');
  expect(await sync()).toBe('synced');
});

test('metadata that the time limit cuts short is a timeout', async () => {
  // Android resolves with the text so far.
  backend.once('/db/meta', (asked) =>
    Object.assign(json({}), {
      text: () => silence(asked).catch(() => '{"format":'),
    }),
  );
  expect(await sync()).toBe('timeout');
});

test('nothing is taken from the phone’s HTTP cache', async () => {
  await sync();
  expect(backend.requests).toMatchObject([
    { path: '/db/meta', cacheable: false },
    { path: FILE, cacheable: false },
  ]);
});

test('a flipped byte is refused, and nothing of it is kept', async () => {
  answerBoth((asked) => backend.file(asked, { flipAt: HALF }));
  expect(await sync()).toBe('damagedDownload');
  await expectOnly(OLD);
  expect(await sync()).toBe('synced');
});

test('a flipped byte in the kept half is mended by starting again', async () => {
  backend.once(FILE, (asked) =>
    backend.file(asked, { flipAt: 100, cutAfter: HALF }),
  );
  await sync();
  expect(await sync()).toBe('synced');
  expect(rangesAsked()).toEqual([null, REST, null]);
  await expectOnly(NEW);
});

test('a body longer than announced is refused', async () => {
  answerBoth(() => new Response(new Uint8Array(metaOf(NEW).sizeBytes + 1)));
  expect(await sync()).toBe('damagedDownload');
  await expectOnly(OLD);
});

test.each([
  ['a 200', (asked: Asked) => backend.file({ ...asked, range: null }), [REST]],
  ['a 416', status(416), [REST, null]],
  [
    'another range',
    (asked: Asked) => backend.file({ ...asked, range: 'bytes=7-' }),
    [REST, null],
  ],
])('%s in reply to a Range request starts again', async (_, answer, ranges) => {
  await cutHalfWay();
  backend.once(FILE, answer);
  expect(await sync()).toBe('synced');
  expect(rangesAsked()).toEqual(ranges);
  await expectOnly(NEW);
});

test('a static host with ETags of its own can resume', async () => {
  await cutHalfWay();
  backend.once(FILE, (asked) => {
    const reply = backend.file(asked);
    reply.headers.set('etag', 'W/"5f3a-19c2"');
    return reply;
  });
  expect(await sync()).toBe('synced');
  expect(rangesAsked()).toEqual([REST]);
});

describe('a version published half-way', () => {
  const NEWEST: Metro = { feeds: [{ trips: ['A 08:00 > B 08:10'] }] };

  test('replaces the half that was kept', async () => {
    await cutHalfWay();
    backend.metro = NEWEST;
    expect(await sync()).toBe('synced');
    expect(rangesAsked()).toEqual([null]);
    await expectOnly(NEWEST);
  });

  test.each([
    ['a first', async () => {}],
    ['a resumed', cutHalfWay],
  ])('is taken up in the middle of %s download', async (_, before) => {
    await before();
    backend.once(FILE, (asked) => {
      backend.metro = NEWEST;
      return backend.file(asked);
    });
    expect(await sync()).toBe('synced');
    await expectOnly(NEWEST);
  });

  test('that goes back to the installed one drops the half', async () => {
    await cutHalfWay();
    backend.metro = OLD;
    expect(await sync()).toBe('checked');
    await expectOnly(OLD);
  });
});
