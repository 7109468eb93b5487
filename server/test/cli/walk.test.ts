import { writePbf } from '../../src/osm/write-pbf';
import { Town, at, saved } from '../streets/town';
import { placed, writeFeed } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import { runCli } from './run-cli';

const [data, bare] = [scratchFolder(), scratchFolder()];

beforeAll(async () => {
  const bay = { stop_name: 'Alder', parent_station: 'A' };
  const feed = writeFeed({
    trips: ['A1 08:00 > B 08:10', 'A2 09:00 > B 09:10', 'B 10:00 > A3 10:10'],
    stops: {
      A: { stop_name: 'Alder', location_type: 1, ...placed(100, 200) },
      A1: { ...bay, ...placed(0, 200) },
      A2: { ...bay, ...placed(150, 200) },
      A3: { ...bay, ...placed(200, 200) },
      B: placed(2000),
    },
  });
  const town = new Town().way('0,0 0,400 200,400 200,0');
  const streets = saved(writePbf(town.elements));
  await runCli('build', '--gtfs', feed, '--streets', streets, '--out', data);
  await runCli('build', '--gtfs', feed, '--out', bare);
});

const walk = (to: string, folder = data, ...more: string[]) =>
  runCli(
    'walk',
    '--lat=34',
    '--lon=-118',
    '--to',
    to,
    '--data',
    folder,
    ...more,
  );

const pair = (place: string) =>
  Object.values(at(place)).map((degrees) => expect.closeTo(degrees, 4));

test('walk gives the path to a stop, and its length', async () => {
  const { stdout, stderr } = await walk('A1', data, '--json');
  expect(stderr).toBe('');
  const { path, ...rest } = JSON.parse(stdout);
  expect(rest).toEqual({ distanceM: expect.closeTo(1000, -1) });
  expect([path[0], path.at(-1)]).toEqual([[34, -118], pair('200,0')]);
  expect(path).toEqual(expect.arrayContaining(['0,400', '200,400'].map(pair)));
});

test("walk goes to a station's nearest stop with departures", async () => {
  expect((await walk('A')).stdout).toMatch(
    /Alder +8(49|50|51) m +11 min +along the streets/,
  );
});

test('walk says where it has only the straight line', async () => {
  const { code, stdout, stderr } = await walk('B', data, '--json');
  expect([code, stderr]).toEqual([0, expect.stringContaining('straight line')]);
  expect(JSON.parse(stdout)).toEqual({
    distanceM: 2000,
    path: ['0,0', '0,2000'].map(pair),
    straight: true,
  });
});

test.each([
  ['A', bare, 'has no street map. Build it with --streets.'],
  ['Z', data, 'No served stop or station has the id "Z".'],
])('walk to %s fails with the cause', async (to, folder, cause) => {
  expect(await walk(to, folder)).toEqual({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
});
