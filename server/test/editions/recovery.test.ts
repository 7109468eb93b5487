import {
  mkdirSync,
  readdirSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { findStops } from '@offline-transit/timetable/queries';
import { dayOf } from '@offline-transit/timetable/time';
import { RELEASES, storedBy } from '../../../app/test/released/releases';
import { writeSampleFeed } from '../../src/sample/write-sample-feed';
import { placed } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import { APRIL, MARCH, edition, everyDeparture, operator } from './operator';

describe.each(RELEASES)('a folder that %s published', (release) => {
  function published() {
    const { storage, schedule } = storedBy(release);
    const metro = operator();
    const meta = {
      ...JSON.parse(storage['installed-schedule']),
      sample: false,
    };
    mkdirSync(join(metro.out, 'db'));
    writeFileSync(join(metro.out, 'db/latest.sqlite'), schedule);
    writeFileSync(join(metro.out, 'db/meta'), JSON.stringify(meta));
    return metro;
  }

  async function sampleFeed(today: string) {
    const folder = join(scratchFolder(), 'sample');
    await writeSampleFeed(folder, { today });
    return folder;
  }

  test('keeps every departure when its next edition comes', async () => {
    const { build, open } = published();
    const before = await everyDeparture(await open(), '2026-10-16');
    expect(before.length).toBeGreaterThan(1000);

    const next = await sampleFeed('2029-10-14');
    expect((await build('2026-10-14', next)).status).toBe('published');
    expect(await everyDeparture(await open(), '2026-10-16')).toEqual(before);
    expect((await open()).header.feeds[0].lastDay).toBeGreaterThan(
      dayOf('2029-10-14'),
    );
    expect((await build('2026-10-15', next)).status).toBe('unchanged');
  });

  test('becomes what a new folder would, when its own feed is built again', async () => {
    const feed = await sampleFeed('2026-10-14');
    expect((await published().build('2026-10-14', feed)).meta).toEqual(
      (await operator().build('2026-10-14', feed)).meta,
    );
  });
});

describe.each([
  ['gone', (store) => rmSync(store, { recursive: true })],
  [
    'cut short',
    (store) => truncateSync(join(store, readdirSync(store)[0]), 99),
  ],
  ['without an index', (store) => truncateSync(join(store, 'index.json'), 9)],
])('where the stored editions are %s', (_, damage) => {
  let metro: ReturnType<typeof operator>;
  const flawed = (spec, ...trips) => ({
    ...spec,
    trips: [...trips, 'A 12:00'],
  });
  beforeEach(async () => {
    metro = operator();
    await metro.build(
      '2026-03-01',
      flawed(MARCH, 'A 08:00 > B 08:10', 'A 08:30 > B 08:40'),
    );
    damage(join(metro.out, '.editions'));
  });

  test('the published times stay through the next editions', async () => {
    await metro.build(
      '2026-03-22',
      flawed(APRIL, 'A 09:00 > B 09:10', 'A 09:30 > B 09:40'),
    );
    await metro.build('2026-03-23', edition('10:00', 20260501, 20260531));
    expect(
      await metro.times(['2026-03-25', '2026-04-01', '2026-05-01']),
    ).toEqual(['08:00 08:30', '09:00 09:30', '10:00']);
  });

  test('a broken update is still held', async () => {
    const broken = flawed(APRIL, 'A 09:00 > B 09:10', 'A 09:30');
    expect((await metro.build('2026-03-22', broken)).status).toBe('kept');
  });
});

test('a recovered edition keeps a long station whole', async () => {
  const platform = (parent_station: string, north: number) => ({
    parent_station,
    ...placed(north),
  });
  const hall = (north: number) => ({
    stop_name: 'Hall',
    location_type: 1,
    ...placed(north),
  });
  const metro = operator();
  await metro.build('2026-03-01', {
    ...MARCH,
    trips: ['west 08:00 > B 08:10', 'east 08:00 > B 08:10'],
    stops: {
      P: hall(0),
      Q: hall(400),
      west: platform('P', 0),
      east: platform('Q', 400),
    },
    files: { 'transfers.txt': [{ from_stop_id: 'P', to_stop_id: 'Q' }] },
  });
  rmSync(join(metro.out, '.editions'), { recursive: true });
  await metro.build('2026-03-22', APRIL, { force: true });
  expect((await findStops(await metro.open(), 'Q')).stops).toHaveLength(2);
});
