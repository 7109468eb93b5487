import {
  findStops,
  loadStopCalls,
  serviceDayDepartures,
  stationsWithin,
} from '@offline-transit/timetable/queries';
import { addDays, dayOf, weekdayOf } from '@offline-transit/timetable/time';
import { systemMap } from '../../src/maps/system-map';
import { sampleCalendar } from '../../src/sample/calendar';
import { publishSample } from '../../src/sample/publish-sample';
import {
  openScheduleFile,
  type OpenSchedule,
} from '../../src/release/open-schedule';
import { backend, getJson } from '../http/loopback';
import { scratchFolder } from '../support/scratch';
import { storedRules } from '../support/transfers';

const today = '2027-01-06';
const out = scratchFolder();
let published: Awaited<ReturnType<typeof publishSample>>;
let schedule: OpenSchedule;

beforeAll(async () => {
  published = await publishSample({ out, today });
  schedule = await openScheduleFile(`${out}/db/latest.sqlite`);
});
afterAll(() => schedule.close());

async function departuresAt(id: string, date = today) {
  const { timetable } = schedule;
  const stopCalls = await loadStopCalls(
    timetable,
    (await findStops(timetable, id))!,
  );
  return serviceDayDepartures(stopCalls, dayOf(date));
}

test('is a clean feed of two agencies, marked as a sample', () => {
  const { lines, header } = schedule.timetable;
  expect(published.report.notes).toEqual([]);
  expect(published.meta.sample).toBe(true);
  expect(header.agencies).toHaveLength(2);
  expect(lines.filter(({ mode }) => mode === 'rail')).toHaveLength(4);
  expect(lines.filter(({ mode }) => mode === 'bus')).toHaveLength(12);
});

test('lays its calendar and a coming holiday around any day', () => {
  for (let days = 0; days < 800; days++) {
    const date = addDays(today, days);
    const { firstDate, lastDate, holiday } = sampleCalendar(date);
    expect(firstDate <= addDays(date, -28)).toBe(true);
    expect(lastDate >= addDays(date, 270)).toBe(true);
    expect(holiday > date && holiday < lastDate).toBe(true);
    expect(weekdayOf(dayOf(holiday))).toBe(0);
  }
});

test('keeps its bytes through a quarter, unless it is revised', async () => {
  const versionOf = async (options) =>
    (await publishSample({ out: scratchFolder(), ...options })).meta.version;
  expect(await versionOf({ today: '2027-03-31' })).toBe(published.meta.version);
  expect(await versionOf({ today, revised: true })).not.toBe(
    published.meta.version,
  );
});

test('runs its Sunday service on the holiday', async () => {
  const { holiday } = sampleCalendar(today);
  const tripsOn = async (date) =>
    (await departuresAt('central', date)).map(({ tripId }) => tripId);
  expect(await tripsOn(holiday)).toEqual(await tripsOn(addDays(holiday, -1)));
  expect(await tripsOn(holiday)).not.toEqual(
    await tripsOn(addDays(holiday, 7)),
  );
});

test('has a branch, a short working, night trips, a frequency and a request stop', async () => {
  const central = await departuresAt('central');
  expect(
    central.map(({ group }) => `${group.line.label} ${group.headsign}`),
  ).toEqual(
    expect.arrayContaining(['R Airport', 'R Pelican Beach', 'B University']),
  );
  expect(schedule.timetable.zone.wallTime(central.at(-1)!.at).date).toBe(
    '2027-01-07',
  );
  expect((await departuresAt('science-a'))[0].headway).toBe(600);
  expect((await departuresAt('quarry-a'))[0].pickup).not.toBe(
    central[0].pickup,
  );
});

test('has a minimum, a link and buses that go on as another line', async () => {
  const rules = await storedRules(schedule.timetable, today);
  expect(rules.transfers).toEqual([
    expect.stringMatching(/^main1-a\S+ > market-1\S+ link$/),
    expect.stringMatching(/^stadium-1\S+ > stadium-1\S+ 240$/),
  ]);
  expect(rules.continuations).toHaveLength(26);
  expect(rules.continuations[0]).toBe('20X@06:03 > 2@06:30');
});

test('is served with advisories on its lines, and places', async () => {
  const url = await backend({ dataDir: out });
  const advisories = await getJson(`${url}/advisories`);
  expect(advisories.map(({ routeIds }) => routeIds)).toEqual([
    ['2'],
    ['red', 'green'],
    ['f'],
  ]);
  const places = await getJson(`${url}/places?lat=40.79&lon=-124.1`);
  expect(places.length).toBeGreaterThan(3);
});

test.each(['rail', 'bus'])(
  'has every station named on its %s map',
  async (mode) => {
    const map = (await systemMap(schedule.timetable, mode))!;
    const shown = map.layout.marks.map(({ name }) =>
      name?.caption.rows.join(' '),
    );
    const stations = await stationsWithin(schedule.timetable, mode);
    expect(shown.sort()).toEqual(stations.map(({ name }) => name).sort());
  },
);
