import {
  networkCorners,
  stationsWithin,
  strokesWithin,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { placed, point } from '../support/feed';
import { openFeeds } from '../support/open';

let timetable: Timetable;

beforeAll(async () => {
  const at = (stop_lat: number, stop_lon: number) => ({ stop_lat, stop_lon });
  ({ timetable } = await openFeeds({
    trips: [
      { calls: 'A 08:00 > B 08:10', route_id: 'across' },
      { calls: 'B 08:00 > C 08:10', route_id: 'north' },
      { calls: 'A 08:00 > D 08:10', route_id: 'tram' },
    ],
    routes: { tram: { route_type: 0 } },
    stops: {
      A: at(-16.8, 179.99),
      B: at(-16.8, -179.99),
      C: at(-16.5, -179.99),
      D: at(-16.8, 179.98),
    },
  }));
});

const aroundTheMeridian = {
  south: -17,
  north: -16.7,
  west: 179.9,
  east: 180.1,
};
const aroundC = { south: -16.6, north: -16.4, west: -180, east: -179.9 };

test("a map shows the mode's stations in view, on both sides of the 180th meridian", async () => {
  const stations = await stationsWithin(timetable, 'bus', aroundTheMeridian);
  expect(stations.map(({ name }) => name).sort()).toEqual(['A', 'B']);
});

test("a map draws the mode's lines that pass through the view", async () => {
  const labels = async (...view: [bounds?: typeof aroundC]) =>
    (await strokesWithin(timetable, 'bus', ...view))
      .map(({ line }) => line.label)
      .sort();
  expect(await labels()).toEqual(['across', 'north']);
  expect(await labels(aroundC)).toEqual(['north']);
});

test("a mode's outermost stations frame its network", async () => {
  const corners = await networkCorners(timetable, 'rail');
  expect(new Set(corners.map(({ lon }) => lon))).toEqual(
    new Set([179.98, 179.99]),
  );
});

test('a large network is framed on its busy part, without its far branch', async () => {
  const town = Array.from({ length: 200 }, (_, i) => `S${i}`);
  const calls = (hour: string) =>
    town
      .map((id, i) => `${id} ${hour}:00:${String(i >> 2).padStart(2, '0')}`)
      .join(' > ');
  const { timetable: large } = await openFeeds({
    trips: [calls('08'), calls('09'), calls('10'), 'S0 11:00 > Far 12:00'],
    stops: {
      ...Object.fromEntries(town.map((id, i) => [id, placed(i * 10)])),
      Far: placed(90_000),
    },
  });
  const corners = await networkCorners(large, 'bus');
  expect(corners.map(({ lat }) => lat)).toEqual(
    [0, 1990].map((north) => expect.closeTo(point(north).lat, 4)),
  );
});

test('the stations with the most lines come first, among a hundred lines', async () => {
  const starts = { 0: 'Two', 99: 'Two', 1: 'Three', 2: 'Three', 3: 'Three' };
  const { timetable: large } = await openFeeds({
    trips: Array.from({ length: 100 }, (_, i) => ({
      calls: `${starts[i] ?? 'Most'} 08:00 > All 08:10`,
      route_id: `${i}`,
    })),
  });
  const stations = await stationsWithin(large, 'bus');
  expect(stations.map(({ name }) => name).join()).toBe('All,Most,Three,Two');
});
