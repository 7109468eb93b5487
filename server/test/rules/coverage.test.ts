import { coverageOf, unusualDay } from '@offline-transit/timetable/queries';
import { onlyOn, placed } from '../support/feed';
import { WEDNESDAY, between, exceptions, riderOf } from './rider';

const january = {
  trips: ['A 08:00 > B 08:10', 'A 25:00 > B 25:10'],
  services: { S: between(20270104, 20270131) },
};

describe('a date that the database does not cover', () => {
  test.each([
    ['2027-02-10', '2027-01-27'],
    ['2026-12-25', '2027-01-08'],
  ])('%s has no times, and offers %s', async (date, nearestDate) => {
    const rider = await riderOf(january);
    expect(await rider.schedule('A', date)).toMatchObject({
      departures: [],
      serviceDay: [],
      empty: { reason: 'not-covered' },
      coverage: { from: '2027-01-04', until: '2027-01-31', nearestDate },
    });
  });

  test("still has the last day's trips after midnight", async () => {
    const rider = await riderOf(january);
    const { departures, coverage } = await rider.schedule('A', '2027-02-01');
    expect(departures.map(rider.moment)).toEqual(['2027-02-01 01:00']);
    expect(coverage.covered).toBe(false);
  });
});

test('where only one of two feeds has run out, it is named', async () => {
  const rider = await riderOf([
    { id: 'Old', ...january },
    {
      id: 'New',
      trips: ['A 09:00 > C 09:10 > D 09:20'],
      stops: { C: placed(0, 5000) },
    },
  ]);
  const shared = await rider.schedule(
    (await rider.station('Old:A')).id,
    '2027-02-10',
  );
  expect(shared.departures.map(rider.moment)).toEqual(['2027-02-10 09:00']);
  expect(shared.coverage).toMatchObject({
    covered: true,
    missing: [{ name: 'Old Transit' }],
  });
  const alone = await rider.schedule('New:C', '2027-02-10');
  expect(alone.coverage.missing).toEqual([]);
  expect(rider.meta.validUntil).toBe('2027-01-31');
});

describe('a calendar that outlasts the real service', () => {
  const lingering = {
    trips: [
      ...['08', '09', '10', '11'].map((h) => `A ${h}:00 > B ${h}:10`),
      { calls: 'A 12:00 > B 12:10', service_id: 'U' },
    ],
    services: {
      S: between(20270104, 20270228),
      U: between(20270104, 20270321),
    },
  };

  test('keeps its few times, and says that little is published', async () => {
    const rider = await riderOf(lingering);
    const { departures, coverage } = await rider.schedule('A', '2027-03-10');
    expect(departures).toHaveLength(1);
    expect(coverage.thin).toHaveLength(1);
    expect((await rider.schedule('A')).coverage.thin).toEqual([]);
  });

  test('is valid only until the last date of full service', async () => {
    const { meta } = await riderOf(lingering);
    expect(meta.validUntil).toBe('2027-02-28');
  });

  test('offers a day of full service in place of one not covered', async () => {
    const { feeds } = (await riderOf(lingering)).timetable.header;
    expect(coverageOf(feeds, '2027-04-07').nearestDate).toBe('2027-02-24');
  });
});

test('a weekday that never has service is not called thin', async () => {
  const rider = await riderOf({
    ...january,
    services: { S: onlyOn('monday') },
  });
  expect((await rider.schedule('A')).coverage.thin).toEqual([]);
});

test('the publishing date comes from the feed, never from the clock', async () => {
  const published = async (now: string) => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));
    const { meta } = await riderOf(january).finally(() => clock.mockRestore());
    return meta.publishedAt;
  };
  expect(await published('2027-01-10')).toBe('2027-01-04');
  expect(await published('2031-06-01')).toBe('2027-01-04');
});

describe('an empty list says why, and what leaves next', () => {
  const weekdays = {
    trips: ['A 05:12 > B 05:20'],
    services: { S: onlyOn('monday', 'friday') },
  };

  test.each([
    ['A', '2027-01-08 12:00', 'no-more', '2027-01-11 05:12'],
    ['A', '2027-01-09 12:00', 'no-service', '2027-01-11 05:12'],
    ['B', '2027-01-08 00:00', 'arrivals-only', undefined],
    ['A', '2027-12-31 12:00', 'no-more', undefined],
    ['A', '2028-01-03 00:00', 'not-covered', undefined],
  ])('%s at %s: %s', async (stop, from, reason, next) => {
    const rider = await riderOf(weekdays);
    const { empty } = await rider.schedule(stop, from);
    expect([empty?.reason, rider.moment(empty?.next)]).toEqual([reason, next]);
  });

  test('a seasonal line names its first departure months ahead', async () => {
    const rider = await riderOf({
      trips: [
        'A 08:00 > B 08:10',
        { calls: 'C 09:00 > B 09:10', service_id: 'U' },
      ],
      services: { U: between(20270701, 20270831) },
    });
    const { empty } = await rider.schedule('C');
    expect(rider.moment(empty?.next)).toBe('2027-07-01 09:00');
  });

  test('a list with departures gives no reason', async () => {
    const rider = await riderOf(weekdays);
    expect((await rider.schedule('A', '2027-01-08')).empty).toBeUndefined();
  });
});

test("a holiday differs from that weekday's usual, and its neighbours do not", async () => {
  const rider = await riderOf({
    trips: [
      'A 08:00 > B 08:10',
      'A 09:00 > B 09:10',
      { calls: 'A 10:00 > B 10:10', service_id: 'U' },
    ],
    services: { U: onlyOn() },
    files: exceptions('S,20270106,2', 'U,20270106,1'),
  });
  const stopCalls = await rider.stopCalls('A');
  expect(unusualDay(stopCalls, WEDNESDAY)).toEqual({
    departures: 1,
    usualDepartures: 2,
  });
  expect(unusualDay(stopCalls, '2027-01-13')).toBeUndefined();
});
