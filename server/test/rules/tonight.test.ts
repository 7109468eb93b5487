import { stopSchedule } from '@offline-transit/timetable/queries';
import { clockText } from '@offline-transit/timetable/time';
import { onlyOn } from '../support/feed';
import { WEDNESDAY, riderOf, type Rider } from './rider';

const out = (time: string, to = 'B') => ({
  calls: `A ${time} > ${to} ${time}:30`,
  direction_id: 0,
});
const back = (time: string) => ({
  calls: `A ${time} > Z ${time}:30`,
  direction_id: 1,
});
const every = (minutes: number, from: number, until: number) =>
  Array.from({ length: (until - from) / minutes + 1 }, (_, i) =>
    out(clockText(from + i * minutes)),
  );

/** `last first` as `DD HH:MM`, and the flags that are set. */
function told(rider: Rider, { first, last, ...flags }) {
  const times = [last, first].map((end) => rider.moment(end)?.slice(8) ?? '-');
  const set = ['overnight', 'ended', 'allNight'].filter((flag) => flags[flag]);
  return [...times, ...set].join(', ');
}
const groupsAt = async (rider: Rider, moment: string) =>
  (await rider.schedule('A', moment)).groups.map(({ ends }) =>
    told(rider, ends),
  );

describe('two directions that end at different times', () => {
  const trips = [out('05:03'), out('24:18'), back('05:30'), back('25:17')];

  test.each([
    ['00:18', '06 00:18, 06 05:03, overnight', '06 01:17, 06 05:30, overnight'],
    [
      '00:20',
      '06 00:18, 06 05:03, overnight, ended',
      '06 01:17, 06 05:30, overnight',
    ],
    ['05:03', '07 00:18, 06 05:03', '06 01:17, 06 05:30, overnight, ended'],
    ['23:50', '07 00:18, 06 05:03', '07 01:17, 06 05:30'],
  ])('at %s each has its own night', async (time, ...wanted) => {
    const rider = await riderOf({ trips });
    expect(await groupsAt(rider, `${WEDNESDAY} ${time}`)).toEqual(wanted);
  });

  test('the stop’s night lasts until its first departure', async () => {
    const rider = await riderOf({ trips });
    const at = async (time: string) =>
      told(rider, (await rider.schedule('A', `${WEDNESDAY} ${time}`)).ends);
    expect(await at('01:17')).toBe('06 01:17, 06 05:03, overnight');
    expect(await at('05:02')).toBe('06 01:17, 06 05:03, overnight, ended');
    expect(await at('05:03')).toBe('07 01:17, 06 05:03');
  });

  test('a date without a time is its own service day, from the first', async () => {
    const rider = await riderOf({ trips });
    const schedule = stopSchedule(await rider.stopCalls('A'), WEDNESDAY);
    expect(schedule.departures).toEqual(schedule.serviceDay);
    expect(rider.clock(schedule.from)).toBe('05:03');
    expect(schedule.groups.map(({ ends }) => told(rider, ends))).toEqual([
      '07 00:18, 06 05:03',
      '07 01:17, 06 05:30',
    ]);
  });
});

test('a last that has left before midnight stands beside tomorrow’s first', async () => {
  const rider = await riderOf({ trips: [out('06:00'), out('21:00')] });
  expect(await groupsAt(rider, `${WEDNESDAY} 21:01`)).toEqual([
    '06 21:00, 07 06:00, ended',
  ]);
});

test('a last that leaves after the next day’s first keeps the night going', async () => {
  const rider = await riderOf({ trips: [out('04:00'), out('28:30')] });
  expect(await groupsAt(rider, `${WEDNESDAY} 04:10`)).toEqual([
    '06 04:30, 06 04:00, overnight',
  ]);
});

test('where the next day has no service, the night ends at 05:00', async () => {
  const rider = await riderOf({
    trips: [out('24:18')],
    services: { S: onlyOn('tuesday') },
  });
  expect(await groupsAt(rider, `${WEDNESDAY} 04:59`)).toEqual([
    '06 00:18, -, overnight, ended',
  ]);
  expect(await groupsAt(rider, `${WEDNESDAY} 05:00`)).toEqual([]);
  const picked = stopSchedule(await rider.stopCalls('A'), WEDNESDAY);
  expect(picked.empty?.reason).toBe('no-service');
});

test('a short working shares its line’s night', async () => {
  const rider = await riderOf({
    trips: [
      out('05:00'),
      out('12:00'),
      out('24:40'),
      out('04:00', 'C'),
      out('21:32', 'C'),
    ],
  });
  expect(await groupsAt(rider, `${WEDNESDAY} 00:20`)).toEqual([
    '06 00:40, 06 05:00, overnight',
    '05 21:32, 06 04:00, overnight, ended',
  ]);
});

test('one that only ran yesterday is listed if it ran that night', async () => {
  const tuesday = (trip: object) => ({ ...trip, service_id: 'T' });
  const rider = await riderOf({
    trips: [
      out('06:00'),
      out('24:40'),
      ...[out('08:00', 'C'), out('24:10', 'D')].map(tuesday),
    ],
    services: { T: onlyOn('tuesday') },
  });
  const { groups } = await rider.schedule('A', `${WEDNESDAY} 00:20`);
  expect(groups.map(({ group }) => group.headsign)).toEqual(['B', 'D']);
});

test('groups keep their order all day: the usual destination first', async () => {
  const rider = await riderOf({
    trips: [back('06:00'), out('07:00', 'C'), out('08:00'), out('09:00')],
  });
  for (const time of ['00:20', '05:50', '06:30', '07:30', '23:00']) {
    const { groups } = await rider.schedule('A', `${WEDNESDAY} ${time}`);
    expect(groups.map(({ group }) => group.headsign)).toEqual(['B', 'C', 'Z']);
  }
});

describe('all night', () => {
  const allNight = async (trips: object[], moment: string, services?) =>
    (await (await riderOf({ trips, services })).schedule('A', moment)).ends
      .allNight;

  test.each(['00:20', '03:00', '12:00', '23:59'])(
    'an hourly line runs all night, asked at %s',
    async (time) => {
      const hourly = every(60, 30, 23 * 60 + 30);
      expect(await allNight(hourly, `${WEDNESDAY} ${time}`)).toBe(true);
      const gap = hourly.with(3, out('03:31'));
      expect(await allNight(gap, `${WEDNESDAY} ${time}`)).toBe(false);
    },
  );

  test('one trip after midnight is not all night', async () => {
    const trips = [out('00:20'), ...every(20, 330, 23 * 60 + 50)];
    expect(await allNight(trips, `${WEDNESDAY} 00:10`)).toBe(false);
  });

  test.each([
    ['runs on until morning', 5 * 60, true],
    ['stops again', 3 * 60, false],
  ])(
    'where the next service day takes over and %s',
    async (_, until, runsOn) => {
      const trips = [...every(20, 140, until), out('25:40'), out('26:00')];
      const rider = await riderOf({ trips });
      const { ends } = await rider.schedule('A', `${WEDNESDAY} 00:20`);
      expect(ends).toMatchObject({ allNight: false, last: { runsOn } });
    },
  );

  test('only the night that is running, or else coming, counts', async () => {
    const trips = [
      ...every(30, 360, 23 * 60),
      ...every(30, 24 * 60, 29 * 60).map((t) => ({ ...t, service_id: 'N' })),
    ];
    const services = { N: onlyOn('wednesday') };
    const at = (moment: string) => allNight(trips, moment, services);
    expect(await at('2027-01-06 02:00')).toBe(false);
    expect(await at('2027-01-06 22:00')).toBe(true);
    expect(await at('2027-01-07 02:00')).toBe(true);
    expect(await at('2027-01-07 22:00')).toBe(false);
  });

  test('its next times run on into the next service day, with no last to warn of', async () => {
    const rider = await riderOf({
      trips: [...every(30, 10, 23 * 60 + 40), back('23:45')],
    });
    const { groups, stopsAtNight } = await rider.schedule(
      'A',
      `${WEDNESDAY} 23:30`,
    );
    const [running, ending] = groups.map(({ departures }) => departures);
    expect(running.slice(0, 3).map(({ at }) => rider.clock(at))).toEqual([
      '23:40',
      '00:10',
      '00:40',
    ]);
    expect(running[0]).toMatchObject({ last: true, runsOn: true });
    expect(ending).toMatchObject([{ last: true, runsOn: false }]);
    expect(stopsAtNight).toBe(true);
  });
});
