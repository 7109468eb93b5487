import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../../package.json';
import { publishFeeds } from '../publish/published';
import { onlyOn, placed } from '../support/feed';
import { scratchFolder } from '../support/scratch';
import { runCli } from './run-cli';

const data = scratchFolder();

beforeAll(() =>
  publishFeeds(data, {
    trips: [
      'A1 08:00 > B 08:10',
      'A2 12:00 > B 12:10',
      'A1 25:00 > B 25:10',
      { calls: 'B 08:15 > C 08:30', route_id: 'Q' },
    ],
    stops: {
      A: {
        stop_name: 'Alder',
        stop_code: '07',
        location_type: 1,
        ...placed(0),
      },
      A1: { stop_name: 'Alder', parent_station: 'A', ...placed(81) },
      A2: { stop_name: 'Alder', parent_station: 'A', ...placed(100) },
      B: placed(1000),
      C: placed(2000),
    },
    services: { S: onlyOn('friday') },
  }),
);

const run = (line: string) => runCli(...line.split(' '), '--data', data);
const json = async (line: string) =>
  JSON.parse((await run(`${line} --json`)).stdout);

test('a folder that a killed build left answers from its new version', async () => {
  const [out, next] = [scratchFolder(), scratchFolder()];
  await publishFeeds(out, { trips: ['A 08:00 > B 08:10'] });
  await publishFeeds(next, { trips: ['A 09:00 > B 09:10'] });
  const journal = join(out, '.offline-transit-journal');
  for (const name of ['latest.sqlite', 'meta']) {
    cpSync(join(next, 'db', name), join(journal, `db-${name}`));
  }
  const question = 'departures --stop A --date 2026-01-23 --json'.split(' ');
  const { stdout } = await runCli(...question, '--data', out);
  expect(JSON.parse(stdout)).toMatchObject([
    { at: '2026-01-23T09:00:00-08:00' },
  ]);
});

test('a schedule that does not match its checksum gives no times', async () => {
  const out = scratchFolder();
  await publishFeeds(out, { trips: ['A 08:00 > B 08:10'] });
  cpSync(join(data, 'db/latest.sqlite'), join(out, 'db/latest.sqlite'));
  const question = 'departures --stop A --date 2026-01-23'.split(' ');
  const { stdout, stderr } = await runCli(...question, '--data', out);
  expect([stdout, stderr]).toEqual(['', expect.stringContaining('is damaged')]);
});

describe('departures', () => {
  const row = (at, stopId, first, last) => ({
    at: `${at}:00-08:00`,
    serviceDate: '2026-01-23',
    stopId,
    line: 'R',
    headsign: 'B',
    first,
    last,
    approximate: false,
    tripName: null,
    wheelchair: null,
    pickup: 'regular',
  });
  const LAST = row('2026-01-24T01:00', 'A1', false, true);

  test("lists a station's whole service day", async () => {
    expect(await json('departures --stop A --date 2026-01-23')).toEqual([
      row('2026-01-23T08:00', 'A1', true, false),
      row('2026-01-23T12:00', 'A2', false, false),
      LAST,
    ]);
  });

  test('lists one boarding point from a time on, with the night before', async () => {
    expect(
      await json('departures --stop=A1 --date=2026-01-23 --time=08:01'),
    ).toEqual([LAST]);
    expect(
      await json('departures --stop A --date 2026-01-24 --time 00:30'),
    ).toEqual([LAST]);
  });

  test('prints a table', async () => {
    const { stdout } = await run('departures --stop A --date 2026-01-23');
    expect(stdout.split('\n').slice(0, 2)).toEqual([
      'Time              Line  To  Stop  Notes',
      '2026-01-23 08:00  R     B   A1    first',
    ]);
  });
});

describe('search', () => {
  test('forgives as the app does, and gives the code and the lines', async () => {
    expect(await json('search --text=adler --mode bus')).toEqual([
      { id: 'A', name: 'Alder', code: '07', lines: ['R'] },
    ]);
  });

  test('lists every station for an empty text', async () => {
    expect(await json('search --text= --mode bus')).toMatchObject([
      { id: 'A' },
      { id: 'B', code: null, lines: ['Q', 'R'] },
      { id: 'C' },
    ]);
  });

  test('prints a table', async () => {
    expect((await run('search --text 7 --mode bus')).stdout).toBe(
      'Station  Code  Lines  Id\nAlder    07    R      A\n',
    );
  });
});

test('nearest takes negative numbers and measures to the boarding point', async () => {
  const [nearest, ...others] = await json(
    'nearest --lat 34 --lon -118 --mode bus',
  );
  expect(nearest).toEqual({
    id: 'A',
    name: 'Alder',
    lat: expect.closeTo(Number(placed(81).stop_lat), 5),
    lon: -118,
    distanceM: 81,
    walkMin: 2,
    stopIds: ['A1', 'A2'],
  });
  expect(others.map(({ id }) => id)).toEqual(['B']);
});

test.each([
  [
    'departures --stop A --date 2026-01-24',
    'no service here that day. Next: 2026-01-30 08:00',
  ],
  ['departures --stop B --date 2026-01-23 --time 09:00', 'no more departures'],
  ['departures --stop C --date 2026-01-23', 'only arrive'],
  ['departures --stop A --date 2030-01-01', 'not covered'],
  ['search --text alder --mode rail', 'No rail station matches "alder"'],
  ['nearest --lat 34 --lon -118 --mode rail', 'no rail stations'],
])('%s says why it is empty', async (line, reason) => {
  const { code, stdout, stderr } = await run(`${line} --json`);
  expect([code, stdout]).toEqual([0, '[]\n']);
  expect(stderr).toContain(reason);
});

test.each([
  ['departures --stop X --date 2026-01-23', 'has the id "X"'],
  ['departures --stop A --date 2026-02-30', 'YYYY-MM-DD'],
  ['departures --stop A --date 2026-01-23 --time 24:00', '00:00 to 23:59'],
  ['departures --stop A', '--date'],
  ['search --mode bus', '--text'],
  ['search --text alder', '--mode'],
  ['nearest --lat= --lon 0 --mode bus', '-90 to 90'],
  ['nearest --lat 0 --lon 0 --mode tram', 'rail, bus'],
  ['nearest --lat 0 --lon 0 --mode all', 'rail, bus'],
  ['serve --gtfs feed.zip', 'cannot be used with'],
  ['serve --port 70000', '0 to 65535'],
  ['depart', 'unknown command'],
])('%s fails with its cause', async (line, cause) => {
  const { code, stdout, stderr } = await run(line);
  expect([code, stdout]).toEqual([1, '']);
  expect(stderr).toContain(cause);
});

test('--version and --help', async () => {
  expect((await runCli('--version')).stdout).toBe(`${version}\n`);
  expect((await runCli('route', '--help')).stdout).toContain('--from <id>');
});
