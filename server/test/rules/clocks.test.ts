import { stopSchedule } from '@offline-transit/timetable/queries';
import { onlyOn } from '../support/feed';
import { WEDNESDAY, between, exceptions, riderOf } from './rider';

describe('times count from noon minus twelve hours', () => {
  test.each(['2027-03-14', '2026-11-01'])(
    '08:00:00 is 08:00 on %s, when the clocks change',
    async (date) => {
      const rider = await riderOf({ trips: ['A 08:00 > B 08:10'] });
      expect(await rider.times('A', date)).toEqual(['08:00']);
    },
  );

  test('00:30:00 of the day that clocks go forward leaves the evening before', async () => {
    const rider = await riderOf({
      trips: ['A 00:30 > B 00:40'],
      services: { S: onlyOn('sunday') },
    });
    const { departures } = await rider.schedule('A', '2027-03-13 23:00');
    expect(departures.map(rider.moment)).toEqual(['2027-03-13 23:30']);
    expect(departures[0].serviceDate).toBe('2027-03-14');
    expect(await rider.times('A', '2027-03-14')).toEqual([]);
  });

  test('01:30 comes twice when clocks go back, and the two are told apart', async () => {
    const rider = await riderOf({
      trips: ['A 25:30 > B 25:40', 'A 26:30 > B 26:40'],
      services: { S: onlyOn('saturday') },
    });
    const { zone } = rider.timetable;
    const { departures } = await rider.schedule('A', '2026-11-01 01:30');
    expect(
      departures.map(({ at }) => [zone.isoText(at), zone.repetition(at)]),
    ).toEqual([
      ['2026-11-01T01:30:00-07:00', 'first'],
      ['2026-11-01T01:30:00-08:00', 'second'],
    ]);
  });
});

describe('times past midnight', () => {
  const fridayNight = {
    trips: ['A 26:03 > B 26:10'],
    services: { S: onlyOn('friday') },
  };

  test("show on the next date, as the earlier day's service", async () => {
    const rider = await riderOf(fridayNight);
    const { departures } = await rider.schedule('A', '2027-01-09 00:30');
    expect(departures.map(rider.moment)).toEqual(['2027-01-09 02:03']);
    expect(departures[0].serviceDate).toBe('2027-01-08');
  });

  test('also show as the rest of their own service day', async () => {
    const rider = await riderOf(fridayNight);
    expect(await rider.times('A', '2027-01-08 23:00')).toEqual(['02:03']);
  });

  test("follow their own service day's exceptions", async () => {
    const rider = await riderOf({
      ...fridayNight,
      files: exceptions('S,20270108,2', 'S,20270116,2'),
    });
    expect(await rider.times('A', '2027-01-09 00:30')).toEqual([]);
    expect(await rider.times('A', '2027-01-16 00:30')).toEqual(['02:03']);
  });

  test("merge by instant with the next day's own", async () => {
    const rider = await riderOf({
      trips: ['A 28:30 > B 28:40', 'A 04:15 > B 04:25', 'A 04:45 > B 04:55'],
    });
    const { departures } = await rider.schedule('A', WEDNESDAY);
    expect(departures.map((d) => [rider.moment(d), d.serviceDate])).toEqual([
      ['2027-01-06 04:15', '2027-01-06'],
      ['2027-01-06 04:30', '2027-01-05'],
      ['2027-01-06 04:45', '2027-01-06'],
      ['2027-01-07 04:30', '2027-01-06'],
    ]);
  });

  test.each([
    ['48:00', '2027-01-10 00:00'],
    ['100:05', '2027-01-12 04:05'],
  ])('reach as far as %s', async (time, shown) => {
    const rider = await riderOf({
      ...fridayNight,
      trips: [`A 20:00 > B ${time} > C 101:00`],
    });
    const { departures } = await rider.schedule('B', shown.slice(0, 10));
    expect(departures.map(rider.moment)).toEqual([shown]);
  });
});

test('seconds round down, and the current minute still shows', async () => {
  const rider = await riderOf({
    trips: ['A 07:59:59 > B 08:10', 'A 08:00:10 > B 08:10'],
  });
  const now = rider.instant(`${WEDNESDAY} 08:00`) + 59;
  const { departures } = stopSchedule(await rider.stopCalls('A'), now);
  expect(
    departures.map(({ at }) => rider.timetable.zone.wallTime(at).minutes),
  ).toEqual([8 * 60]);
});

test("the date of a moment is the agency's, wherever the device is", async () => {
  const rider = await riderOf({ trips: ['A 20:00 > B 20:10'] });
  const taipeiMorning = Date.parse('2027-01-07T09:00+08:00') / 1000;
  const schedule = stopSchedule(await rider.stopCalls('A'), taipeiMorning);
  expect(schedule.date).toBe('2027-01-06');
  expect(schedule.departures.map(rider.moment)).toEqual(['2027-01-06 20:00']);
  expect(rider.timetable.zone.name).toBe('America/Los_Angeles');
});

describe('calendars', () => {
  const trips = ['A 08:00 > B 08:10'];
  const runningDays = async (spec: object) => {
    const rider = await riderOf({ trips, ...spec });
    const days = [];
    for (const day of ['07', '08', '09', '10', '11']) {
      if ((await rider.times('A', `2027-01-${day}`)).length) days.push(+day);
    }
    return days;
  };

  test('can be dates alone', async () => {
    const files = { 'calendar.txt': null, ...exceptions('S,20270109,1') };
    expect(await runningDays({ files })).toEqual([9]);
  });

  test('include their first and last dates', async () => {
    const services = { S: between(20270108, 20270110) };
    expect(await runningDays({ services })).toEqual([8, 9, 10]);
  });

  test('can add a date beyond their end', async () => {
    const services = { S: between(20270101, 20270107) };
    const files = exceptions('S,20270110,1');
    expect(await runningDays({ services, files })).toEqual([7, 10]);
  });

  test('let a removal beat an addition, in either order', async () => {
    const files = exceptions(
      ...['S,20270108,1', 'S,20270108,2'],
      ...['S,20270110,2', 'S,20270110,1'],
    );
    expect(await runningDays({ files })).toEqual([7, 9, 11]);
  });

  test('run a trip listed under two services on both', async () => {
    const listing = (service_id: string) => ({
      route_id: 'R',
      service_id,
      trip_id: 'T1',
    });
    const services = { S: onlyOn('friday'), U: onlyOn('sunday') };
    const files = { 'trips.txt': [listing('S'), listing('U')] };
    expect(await runningDays({ services, files })).toEqual([8, 10]);
  });
});
