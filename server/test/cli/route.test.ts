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
      { calls: 'B 08:15 > C 08:30', route_id: 'Q', block_id: 1 },
      { calls: 'C 08:31 > D 08:40', route_id: 'U', block_id: 1 },
      { calls: 'E 08:50 > F 09:00', route_id: 'V' },
      { calls: 'B 08:20 > T 08:25', route_id: 'Tram' },
      { calls: 'F 09:10 > Y 09:20', route_id: 'Tram' },
    ],
    stops: {
      A: { stop_name: 'Alder', location_type: 1, ...placed(0) },
      A1: { parent_station: 'A', ...placed(0) },
      A2: { parent_station: 'A', ...placed(20) },
      B: placed(1000),
      C: placed(2000),
      D: placed(3000),
      E: placed(3200),
      F: placed(5000),
      T: placed(6000),
      Y: placed(7000),
    },
    routes: { Tram: { route_type: 0 } },
    services: { S: onlyOn('friday') },
  }),
);

/** Later options replace these. */
const run = (options: string) =>
  runCli(
    ...'route --from A2 --mode bus --date 2026-01-23 --time 07:00'.split(' '),
    ...options.split(' '),
    `--data=${data}`,
  );
const json = async (options: string) =>
  JSON.parse((await run(`${options} --json`)).stdout);

const at = (time: string) => `2026-01-23T${time}:00-08:00`;
function leg(text: string, stayAboard = false) {
  const [line, fromStopId, leaves, toStopId, arrives] = text.split(' ');
  const [departure, arrival] = [at(leaves), at(arrives)];
  return { line, fromStopId, toStopId, departure, arrival, stayAboard };
}

test('any id stands for its station, and staying aboard is no change', async () => {
  expect(await json('--to D')).toEqual([
    {
      departure: at('08:00'),
      arrival: at('08:40'),
      legs: [
        leg('R A1 08:00 B 08:10'),
        leg('Q B 08:15 C 08:30'),
        leg('U C 08:31 D 08:40', true),
      ],
      walks: [],
    },
  ]);
});

test("a walk is no leg, and counts in the journey's times", async () => {
  expect(await json('--from D --to F --max-walk=200')).toEqual([
    {
      departure: at('08:47'),
      arrival: at('09:00'),
      legs: [leg('V E 08:50 F 09:00')],
      walks: [
        {
          before: 0,
          fromStopId: 'D',
          toStopId: 'E',
          distanceM: 200,
          walkMin: 3,
        },
      ],
    },
  ]);
});

test('--arrive-by lists what arrives by that minute', async () => {
  expect(await json('--to B --time 12:10 --arrive-by')).toMatchObject([
    { arrival: at('08:10') },
    { arrival: at('12:10') },
  ]);
});

test('the table has a row for each ride and walk, in both modes', async () => {
  const { stdout } = await run(
    '--to Y --mode all --max-changes 10 --max-walk 200',
  );
  expect(stdout.trimEnd().split('\n')).toEqual([
    'Trip  Line  Leaves            From   Arrives           To  Notes',
    '1     R     2026-01-23 08:00  Alder  2026-01-23 08:10  B',
    '      Q     2026-01-23 08:15  B      2026-01-23 08:30  C   5 min to change',
    '      U     2026-01-23 08:31  C      2026-01-23 08:40  D   stay on board',
    '            2026-01-23 08:40  D      2026-01-23 08:43  E   walk 200 m',
    '      V     2026-01-23 08:50  E      2026-01-23 09:00  F   10 min to change',
    '      Tram  2026-01-23 09:10  F      2026-01-23 09:20  Y   10 min to change',
  ]);
});

const WIDER = '--max-changes 4 --max-walk 400';

test.each([
  [
    '--to F',
    `No trip, direct or with one change, leaves within 24 hours. Try ${WIDER}.`,
  ],
  [
    '--to C --max-changes 0',
    `No direct trip leaves within 24 hours. Try ${WIDER}.`,
  ],
  [
    '--from D --to E',
    'No trip, direct or with one change, leaves within 24 hours. Try walking: it is 200 m.',
  ],
  ['--to T', 'No bus line calls at T. Try --mode all.'],
  ['--to Y', `No bus line calls at Y. Try --mode all ${WIDER}.`],
  [
    '--to B --max-changes 2 --arrive-by',
    'No trip with up to 2 changes arrives in the 24 hours before that time. Try another date, or a longer --max-walk.',
  ],
])('%s is empty, and says what to try', async (options, advice) => {
  expect(await run(`${options} --json`)).toEqual({
    code: 0,
    stdout: '[]\n',
    stderr: `${advice}\n`,
  });
});

test.each([
  ['--to A1', 'Choose two different stops'],
  ['--to B --mode tram', 'rail, bus, all'],
  ['--to B --max-changes 11', 'a whole number from 0 to 10'],
  ['--to B --max-changes=-1', 'a whole number from 0 to 10'],
  ['--to B --max-walk 2001', 'whole metres from 0 to 2000'],
  ['--to B --max-walk 400m', 'whole metres from 0 to 2000'],
])('%s fails with its cause', async (options, cause) => {
  const { code, stdout, stderr } = await run(options);
  expect([code, stdout]).toEqual([1, '']);
  expect(stderr).toContain(cause);
});
