import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { exceptions } from '../rules/rider';
import { onlyOn, placed, zipFeed } from '../support/feed';
import { APRIL, MARCH, edition, operator } from './operator';

let metro: ReturnType<typeof operator>;
beforeEach(() => {
  metro = operator();
});

const starting = (feed_start_date: number, feed_end_date?: number) => ({
  files: { 'feed_info.txt': [{ feed_start_date, feed_end_date }] },
});

/** Builds each in turn on 22 March, and reads these dates of 2026. */
async function timesAfter(editions, ...dates: string[]) {
  for (const each of editions) {
    expect((await metro.build('2026-03-22', each)).status).toBe('published');
  }
  return metro.times(dates.map((date) => `2026-${date}`));
}

describe('a new edition', () => {
  test('is published before it starts, and says when that is', async () => {
    expect(await timesAfter([MARCH, APRIL], '03-31', '04-01')).toEqual([
      '08:00',
      '09:00',
    ]);
    const startOn = async (date) =>
      (await metro.schedule(date)).coverage.editionStart;
    expect(await startOn('2026-03-31')).toBeUndefined();
    expect(await startOn('2026-04-04')).toBe('2026-04-01');
    expect((await metro.open()).header).toMatchObject({
      publishedAt: '2026-04-01',
      validFrom: '2026-03-01',
      validUntil: '2026-04-30',
    });
  });

  test.each([
    ['daily', {}],
    ['weekly', onlyOn('monday')],
  ])('of %s trips begins nothing by a stray early date', async (_, days) => {
    const april = {
      ...APRIL,
      services: { S: { ...APRIL.services.S, ...days } },
      files: exceptions('S,20260115,1'),
    };
    const march = {
      ...MARCH,
      services: { S: { ...MARCH.services.S, ...days } },
    };
    expect(await timesAfter([march, april], '03-23', '04-06')).toEqual([
      '08:00',
      '09:00',
    ]);
    const { coverage } = await metro.schedule('2026-03-23');
    expect(coverage).toMatchObject({ thin: [], editionStart: undefined });
  });

  test("leaves a stray date of the old one's to the old one", async () => {
    const april = { ...APRIL, files: exceptions('S,20260323,1') };
    expect(await timesAfter([MARCH, april], '03-23')).toEqual(['08:00']);
  });

  test('leaves it the empty dates ahead of its calendar rows', async () => {
    const april = { ...APRIL, files: exceptions('S,20260329,1') };
    expect(
      await timesAfter([MARCH, april], '03-28', '03-29', '03-30', '04-01'),
    ).toEqual(['08:00', '09:00', '08:00', '09:00']);
  });

  test('takes over for good: on its holidays, and past its end', async () => {
    const year = edition('08:00', 20260101, 20261231);
    const april = { ...APRIL, files: exceptions('S,20260406,2') };
    expect(await timesAfter([year, april], '03-31', '04-06', '05-01')).toEqual([
      '08:00',
      '',
      '',
    ]);
    expect((await metro.schedule('2026-05-01')).coverage.covered).toBe(false);
  });

  test('keeps its holidays without a calendar.txt', async () => {
    const rows = [1, 2, 3, 5, 6, 7, 8].map((day) => `S,2026040${day},1`);
    const april = {
      ...APRIL,
      files: { 'calendar.txt': null, ...exceptions(...rows) },
    };
    const year = edition('08:00', 20260101, 20261231);
    expect(await timesAfter([year, april], '04-03', '04-04')).toEqual([
      '09:00',
      '',
    ]);
  });

  test.each([
    ['', {}],
    [' with a stray late date', { files: exceptions('S,20260615,1') }],
  ])('that corrects March%s leaves April', async (_, rest) => {
    const corrected = edition('08:30', 20260301, 20260331, rest);
    expect(
      await timesAfter([MARCH, APRIL, corrected], '03-25', '04-01'),
    ).toEqual(['08:30', '09:00']);
    expect((await metro.open()).header.feeds[0].editions).toHaveLength(2);
    expect((await metro.build('2026-03-23', corrected)).status).toBe(
      'unchanged',
    );
  });

  test('that runs into April replaces it', async () => {
    const longer = edition('08:30', 20260301, 20260410);
    expect(await timesAfter([MARCH, APRIL, longer], '04-10', '04-11')).toEqual([
      '08:30',
      '',
    ]);
  });

  test("lets the old one's last night run", async () => {
    await metro.build('2026-03-01', edition('24:10', 20260301, 20260331));
    await metro.build('2026-04-01', APRIL);
    expect(await metro.times(['2026-04-01 00:01', '2026-04-02 00:01'])).toEqual(
      ['00:10 09:00', '09:00'],
    );
  });

  test('leaves a gap before it uncovered', async () => {
    await timesAfter([MARCH, edition('09:00', 20260410, 20260430)]);
    expect((await metro.schedule('2026-04-08')).coverage).toMatchObject({
      covered: false,
      thin: [],
      nearestDate: '2026-04-15',
    });
  });
});

describe('feed_start_date', () => {
  test('chooses where both editions run, and removes nothing', async () => {
    const early = edition(
      '09:00',
      20260315,
      20260430,
      starting(20260405, 20260410),
    );
    expect(await timesAfter([MARCH, early], '03-31', '04-01', '04-20')).toEqual(
      ['08:00', '09:00', '09:00'],
    );
  });

  test('begins nothing ahead of the service', async () => {
    const april = { ...APRIL, ...starting(20260320) };
    expect(await timesAfter([MARCH, april], '03-25')).toEqual(['08:00']);
  });

  test('does not keep a correction from the dates before it', async () => {
    const editions = ['08:00', '08:30'].map((time) =>
      edition(time, 20260301, 20260430, starting(20260401)),
    );
    expect(await timesAfter(editions, '03-25')).toEqual(['08:30']);
  });
});

describe('an old edition', () => {
  const firstDate = async (date, feed) =>
    (await metro.build(date, feed)).meta.validFrom;

  test('is not dropped by the calendar alone, however the feed is packed', async () => {
    await timesAfter([MARCH, APRIL]);
    expect((await metro.build('2026-04-20', zipFeed(APRIL))).status).toBe(
      'unchanged',
    );
  });

  test('is dropped by an arrival two days after its last trip', async () => {
    await timesAfter([edition('24:10', 20260301, 20260331), APRIL]);
    const april = (time) => edition(time, 20260401, 20260430);
    expect(await firstDate('2026-04-02', april('09:10'))).toBe('2026-03-01');
    expect(await firstDate('2026-04-03', april('09:20'))).toBe('2026-04-01');
    expect(readdirSync(join(metro.out, '.editions'))).toHaveLength(2);
  });
});

describe('a list of sources', () => {
  test('gives the bytes of building each in turn, on any date', async () => {
    await metro.build('2026-03-01', MARCH);
    const { meta } = await metro.build('2026-03-22', APRIL);
    for (const date of ['2026-03-22', '2027-01-01']) {
      expect((await operator().build(date, [MARCH, APRIL])).meta).toEqual(meta);
    }
  });

  test('says which of them is not used', async () => {
    const both = [MARCH, edition('08:30', 20260301, 20260331)];
    const { messages } = await metro.build('2026-03-22', both);
    expect(messages).toContain('feed (source 1): This edition is not used');
    expect((await metro.build('2026-03-23', both)).status).toBe('unchanged');
    expect(await metro.times(['2026-03-25'])).toEqual(['08:30']);
  });
});

describe('of several feeds', () => {
  const east = (spec) => ({
    ...spec,
    id: 'tram',
    stops: { A: placed(0, 5000), B: placed(1000, 5000) },
  });
  const OLD_TRAM = east(edition('10:00', 20260301, 20260420));
  const NEW_TRAM = east(edition('11:00', 20260421, 20260531));
  const DATES = ['2026-03-31', '2026-04-01', '2026-04-21'];

  test('none waits for another', async () => {
    await metro.buildAll('2026-03-01', { bus: MARCH, tram: OLD_TRAM });
    await metro.buildAll('2026-04-01', { bus: APRIL, tram: NEW_TRAM });
    expect(await metro.times(DATES, 'bus:A')).toEqual([
      '08:00',
      '09:00',
      '09:00',
    ]);
    expect(await metro.times(DATES, 'tram:A')).toEqual([
      '10:00',
      '10:00',
      '11:00',
    ]);
  });

  test('each is known under a new name by where it lies', async () => {
    await metro.buildAll('2026-03-01', { a: MARCH, b: OLD_TRAM });
    await metro.buildAll('2026-03-22', { c: NEW_TRAM, d: APRIL });
    expect(await metro.times(DATES, 'd:A')).toEqual([
      '08:00',
      '09:00',
      '09:00',
    ]);
    expect(await metro.times(DATES, 'c:A')).toEqual([
      '10:00',
      '10:00',
      '11:00',
    ]);
  });

  test('one that is no longer given goes, and one elsewhere is not its edition', async () => {
    await metro.buildAll('2026-03-01', { bus: MARCH });
    const { meta } = await metro.buildAll('2026-03-22', { tram: NEW_TRAM });
    expect(meta.validFrom).toBe('2026-04-21');
  });

  test('one that cannot be read keeps its times, and fails the build after the others publish', async () => {
    await metro.buildAll('2026-03-01', { bus: MARCH, tram: OLD_TRAM });
    await expect(
      metro.buildAll('2026-03-22', { bus: APRIL, tram: '/no/such.zip' }),
    ).rejects.toThrow('/no/such.zip');
    expect(await metro.times(DATES, 'bus:A')).toEqual([
      '08:00',
      '09:00',
      '09:00',
    ]);
    expect(await metro.times(DATES, 'tram:A')).toEqual(['10:00', '10:00', '']);
  });
});
