import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { contentsOf } from '../publish/published';
import { feedFiles, placed, writeFolder } from '../support/feed';
import { APRIL, MARCH, edition, operator } from './operator';

/** A hundred trips a day, of which the last four are line N's. */
const busy = (spec, count = 100) => ({
  ...spec,
  trips: Array.from({ length: count }, (_, at) => ({
    calls: `A ${5 + Math.floor(at / 10)}:0${at % 10} > B 20:00`,
    route_id: at < 96 ? 'R' : 'N',
  })),
});

/** The busy feed with one file's lines changed. */
function edited(spec, file: string, edit: (lines: string[]) => string[]) {
  const files = feedFiles(busy(spec));
  const [header, ...lines] = files[file].trimEnd().split('\n');
  return writeFolder({
    ...files,
    [file]: [header, ...edit(lines), ''].join('\n'),
  });
}

const mistyped = (spec, from: number, to: number) =>
  edited(spec, 'trips.txt', (lines) =>
    lines.map((line, at) =>
      at >= from && at < to ? line.replace(',S,', ',s,') : line,
    ),
  );
const halved = (file) =>
  edited(APRIL, file, (lines) => lines.slice(0, lines.length / 2));
const ELSEWHERE = {
  ...busy(APRIL),
  stops: { A: placed(400_000), B: placed(401_000) },
};

let metro: ReturnType<typeof operator>;
beforeEach(async () => {
  metro = operator();
  await metro.build('2026-03-01', busy(MARCH));
});

test.each([
  [
    'a mistyped service',
    () => mistyped(APRIL, 0, 6),
    'drops 6 of its 100 trips, and the published edition dropped 0 of 100',
  ],
  [
    'half of stop_times.txt',
    () => halved('stop_times.txt'),
    'drops 50 of its 100 trips',
  ],
  ['half of trips.txt', () => halved('trips.txt'), 'drops 50 of its 100 trips'],
  [
    'half of routes.txt',
    () => halved('routes.txt'),
    'lacks line N, which had 4 trips',
  ],
  [
    'most of a line lost',
    () => mistyped(APRIL, 97, 100),
    'drops 3 of the 4 trips of line N',
  ],
  [
    'few trips',
    () => busy(APRIL, 33),
    'has 231 trips in a week, and the published edition has 700',
  ],
  [
    'the stops of another city',
    () => ELSEWHERE,
    'lies in another city, 399 km',
  ],
  [
    'dates that are over',
    () => busy(edition('08:00', 20260201, 20260310)),
    'ended on 2026-03-10',
  ],
])('an update with %s is held until it is forced', async (_, feed, reason) => {
  const before = contentsOf(metro.out);
  for (const date of ['2026-03-22', '2026-03-23']) {
    const { status, held, meta, messages } = await metro.build(date, feed());
    expect([status, meta.sha256]).toEqual(['kept', before['db/latest.sqlite']]);
    expect(held).toEqual([
      { feed: 'feed', reason: expect.stringContaining(reason) },
    ]);
    expect(messages).toMatch(new RegExp(`Warning: .*${reason}.*--force`));
  }
  expect(contentsOf(metro.out)).toEqual(before);

  expect(
    (await metro.build('2026-03-23', feed(), { force: true })).status,
  ).toBe('published');
  expect((await metro.build('2026-03-24', feed())).status).toBe('unchanged');
});

test.each([
  ['drops 5% of its trips', () => mistyped(APRIL, 0, 5)],
  ['drops half of a line', () => mistyped(APRIL, 98, 100)],
  ['has a third of the trips, and a line fewer', () => busy(APRIL, 34)],
])('an update that %s is published', async (_, feed) => {
  expect(await metro.build('2026-03-22', feed())).toMatchObject({
    status: 'published',
    held: [],
  });
});

test('an update whose trips have all lost their ends is held', async () => {
  const { trips } = busy(MARCH);
  const longer = trips.map((trip) => ({
    ...trip,
    calls: `${trip.calls} > C 20:10 > D 20:20`,
  }));
  await metro.build('2026-03-02', { ...MARCH, trips: longer });
  const { held } = await metro.build('2026-03-22', busy(APRIL));
  expect(held[0].reason).toMatch(/make 2.0 calls each.* make 4.0/);
});

test('what the published edition dropped too is not held against an update', async () => {
  await metro.build('2026-03-02', mistyped(MARCH, 85, 100), { force: true });
  expect(
    (await metro.build('2026-03-22', mistyped(APRIL, 80, 100))).status,
  ).toBe('published');
});

test('deleting db/meta releases nothing', async () => {
  const before = contentsOf(metro.out);
  rmSync(join(metro.out, 'db/meta'));
  expect((await metro.build('2026-03-22', halved('trips.txt'))).status).toBe(
    'kept',
  );
  expect(contentsOf(metro.out)).toEqual(before);
});

test('the other feeds publish', async () => {
  await metro.buildAll('2026-03-01', { feed: busy(MARCH), tram: MARCH });
  const outcome = await metro.buildAll('2026-03-22', {
    feed: halved('trips.txt'),
    tram: APRIL,
  });
  expect(outcome).toMatchObject({
    status: 'published',
    held: [{ feed: 'feed' }],
  });
  expect(await metro.times(['2026-04-01'], 'tram:A')).toEqual(['09:00']);
  expect(
    (await metro.schedule('2026-03-25', 'feed:A')).departures,
  ).toHaveLength(100);
});

describe('another city', () => {
  test('under a new name takes the place of no feed', async () => {
    const { meta } = await metro.buildAll('2026-03-01', {
      feed: busy(MARCH),
      tram: MARCH,
    });
    expect(
      await metro.buildAll('2026-03-22', { wrong: ELSEWHERE }),
    ).toMatchObject({ status: 'kept', meta });
  });

  test('may join the feeds that are there', async () => {
    const outcome = await metro.buildAll('2026-03-22', {
      feed: busy(MARCH),
      far: ELSEWHERE,
    });
    expect(outcome).toMatchObject({ status: 'published', held: [] });
  });

  test('replaces a feed that has run out, and keeps nothing of it', async () => {
    expect(await metro.build('2026-04-01', ELSEWHERE)).toMatchObject({
      status: 'published',
      report: { counts: { stops: 2 } },
    });
  });
});

test('the sample replaces a real metro only by force, and is no edition of the next', async () => {
  const sample = (options) =>
    metro.build('2026-03-22', MARCH, { sample: true, ...options });
  await expect(sample({})).rejects.toThrow('holds a real metro');
  expect((await sample({ force: true })).meta.sample).toBe(true);
  expect((await metro.build('2026-03-22', APRIL)).meta).toMatchObject({
    sample: false,
    validFrom: '2026-04-01',
  });
});
