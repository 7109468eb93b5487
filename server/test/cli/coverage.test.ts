import { publishFeeds } from '../publish/published';
import { scratchFolder } from '../support/scratch';
import { runCli } from './run-cli';

const data = scratchFolder();

const running = (start_date: number, end_date: number) => ({
  trips: ['A 08:00 > B 08:10', 'A 25:00 > B 25:10'],
  services: { S: { start_date, end_date } },
});

beforeAll(async () => {
  await publishFeeds(data, running(20260101, 20260131));
  await publishFeeds(data, running(20260205, 20260228));
});

const NIGHT =
  'No times for Test Transit are known after the service of 2026-01-31.';

test.each([
  ['departures --stop A --date 2026-02-01 --time 00:20', 1, NIGHT],
  ['route --from A --to B --mode bus --date 2026-02-01 --time 00:20', 1, NIGHT],
  [
    'departures --stop A --date 2026-02-01',
    0,
    '2026-02-01 is not covered: the schedule stops after 2026-01-31 and resumes on 2026-02-05.',
  ],
  [
    'departures --stop A --date 2026-02-06',
    2,
    'New timetable from 2026-02-05.',
  ],
])('%s lists %i, and says "%s"', async (line, count, message) => {
  const question = `${line} --json --data`.split(' ');
  const { stdout, stderr } = await runCli(...question, data);
  expect(JSON.parse(stdout)).toHaveLength(count);
  expect(stderr.split('\n')[0]).toContain(message);
});
