import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '../support/scratch';
import { BUS_ONLY, TRAM_AND_BUS, contentsOf, publishFeeds } from './published';

const running = (start_date: number, end_date: number) => ({
  ...BUS_ONLY,
  services: { S: { start_date, end_date } },
});
const JANUARY = running(20260101, 20260131);
const FEBRUARY = running(20260201, 20260228);

let out: string;
beforeEach(() => {
  out = scratchFolder();
});

describe('the published folder', () => {
  test('mirrors the URLs, and its meta files describe the rest', async () => {
    const { meta } = await publishFeeds(out, TRAM_AND_BUS);
    const files = contentsOf(out);
    const json = (path) => JSON.parse(readFileSync(join(out, path), 'utf8'));
    expect(Object.keys(files)).toEqual([
      expect.stringMatching(/^\.editions\/[0-9a-f]{64}$/),
      '.editions/index.json',
      'db/latest.sqlite',
      'db/latest.sqlite.gz',
      'db/meta',
      'maps/bus.png',
      'maps/meta',
      'maps/rail.png',
    ]);
    expect(json('db/meta')).toEqual(meta);
    expect(meta.sha256).toBe(files['db/latest.sqlite']);
    expect(json('maps/meta').rail.sha256).toBe(files['maps/rail.png']);
  });

  test('is not touched by a build of the same feed', async () => {
    await publishFeeds(out, TRAM_AND_BUS);
    const inodes = () =>
      Object.keys(contentsOf(out)).map((path) => statSync(join(out, path)).ino);
    const before = inodes();
    expect((await publishFeeds(out, TRAM_AND_BUS)).status).toBe('unchanged');
    expect(inodes()).toEqual(before);
  });

  test('loses the map of a mode that is gone', async () => {
    await publishFeeds(out, TRAM_AND_BUS);
    await publishFeeds(out, BUS_ONLY);
    expect(Object.keys(contentsOf(out))).not.toContain('maps/rail.png');
  });

  test("keeps the operator's other files", async () => {
    const own = [
      'notes.txt',
      'db/old.sqlite',
      'maps/rail.png',
      '.offline-transit-build-notes',
    ];
    mkdirSync(join(out, 'db'));
    mkdirSync(join(out, 'maps'));
    for (const path of own) writeFileSync(join(out, path), 'mine');
    await publishFeeds(out, BUS_ONLY);
    await publishFeeds(out, JANUARY);
    for (const path of own) {
      expect(readFileSync(join(out, path), 'utf8')).toBe('mine');
    }
  });

  test('is mended by the next build where it was damaged', async () => {
    await publishFeeds(out, JANUARY);
    const whole = contentsOf(out);
    writeFileSync(join(out, 'db/latest.sqlite'), 'damaged');
    await publishFeeds(out, JANUARY);
    expect(contentsOf(out)).toEqual(whole);
  });

  test.each([
    ['broken', { trips: ['A 8:61 > B 09:00'] }, {}, /stop_times\.txt, line 2/],
    [
      'empty',
      {
        ...BUS_ONLY,
        files: {
          'stop_times.txt':
            'trip_id,stop_id,stop_sequence,arrival_time,departure_time\n',
        },
      },
      {},
      /has no rows/,
    ],
    ['missing', [], { feeds: [{ source: '/no/such/feed.zip' }] }, /feed\.zip/],
    ['mapless', BUS_ONLY, { maps: { bus: __filename } }, /is not a PNG/],
  ])('outlives a %s build', async (_, spec, options, message) => {
    await publishFeeds(out, JANUARY);
    const before = contentsOf(out);
    await expect(publishFeeds(out, spec, options)).rejects.toThrow(message);
    expect(contentsOf(out)).toEqual(before);
  });
});

test.each([
  [running(20250101, 20250131), 'expired on 2025-01-31'],
  [FEBRUARY, 'does not start until 2026-02-01'],
])(
  'a first feed that does not cover today is published with a warning',
  async (spec, warning) => {
    const { status, messages } = await publishFeeds(out, spec);
    expect(status).toBe('published');
    expect(messages).toContain(warning);
  },
);
