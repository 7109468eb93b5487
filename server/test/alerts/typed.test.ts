import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ADVISORIES } from '@offline-transit/timetable/contract';
import { transit_realtime as realtime } from 'gtfs-realtime-bindings';
import { isTyped } from '../../src/alerts/typed-alerts';
import { publishFeeds } from '../publish/published';
import { scratchFolder } from '../support/scratch';
import { polled } from './polled';

const LIST = [{ title: 'Café closed', body: 'One\nTwo', lines: ['1'] }];
const TEXT = JSON.stringify(LIST, null, 2);

let dataDir: string;
beforeEach(async () => {
  dataDir = scratchFolder();
  await publishFeeds(dataDir, {
    trips: [{ calls: 'A 08:00 > B 08:10', route_id: '1' }],
  });
});

async function serving(content: string | Buffer | object[]) {
  const source = join(scratchFolder(), 'advisories.json');
  const save = (each) =>
    writeFileSync(source, Array.isArray(each) ? JSON.stringify(each) : each);
  save(content);
  return { ...(await polled(dataDir, [{ source }])), save };
}

const listOf = async (content) =>
  (await (await serving(content)).advisories()).body;

test('an advisory is served as a realtime alert is', async () => {
  const list = await listOf([
    { ...LIST[0], link: 'https://transit.example/a', from: '', until: null },
  ]);
  expect(ADVISORIES.parse(list)).toMatchObject([
    {
      title: 'Café closed',
      body: 'One\nTwo',
      routeIds: ['1'],
      subjects: [{ routeId: '1', line: { label: '1' } }],
      url: 'https://transit.example/a',
      periods: [{ start: null, end: null }],
    },
  ]);
});

test.each([
  ['a byte order mark and CRLF', `\uFEFF\r\n${TEXT.replaceAll('\n', '\r\n')}`],
  [
    'comments, last commas and bare values',
    `// Ours\n[{title: 'Café closed',\u00A0"body": "One\\nTwo", "lines": 1,},]`,
  ],
])('saved with %s, it reads the same', async (_, saved) => {
  expect(await listOf(saved)).toEqual(await listOf(LIST));
});

test('a protobuf that starts as a list does is not taken for one', () => {
  const header = { gtfsRealtimeVersion: '2'.repeat(87), incrementality: 0 };
  const bytes = realtime.FeedMessage.encode({ header }).finish();
  expect(String(bytes)).toMatch(/^\n\[/);
  expect(isTyped(bytes)).toBe(false);
});

test.each([
  [{ from: '2026-02-01 9:05' }, '02-01T17:05:00/'],
  [{ from: '2026-07-01T09:05:30' }, '07-01T16:05:30/'],
  [{ until: '2026-02-01T09:05:00.000Z' }, '/02-01T09:05:00'],
  [{ until: '2026-02-01 09:05 +05:30' }, '/02-01T03:35:00'],
  [{ until: '2026-02-01T09:05-0800' }, '/02-01T17:05:00'],
  // The clocks go forward on that day.
  [
    { from: '2026-03-08', until: '2026-03-08' },
    '03-08T08:00:00/03-09T07:00:00',
  ],
  [
    {
      periods: [
        { from: '2026-02-07 22:00' },
        { from: '2026-02-01', until: '2026-02-01' },
        { from: '2026-02-02', until: '2026-02-02 04:00' },
      ],
    },
    '02-01T08:00:00/02-02T12:00:00 02-08T06:00:00/',
  ],
])('in Los Angeles, %j is %s UTC', async (times, expected) => {
  const [{ periods }] = await listOf([{ title: 'Works', ...times }]);
  const short = (iso) => iso?.slice(5, 19) ?? '';
  expect(
    periods.map(({ start, end }) => `${short(start)}/${short(end)}`).join(' '),
  ).toBe(expected);
});

test('an edit is served at the next poll, and what has ended is not', async () => {
  const { save, pollAfter, advisories, warnings } = await serving(LIST);
  await advisories();
  save([{ title: 'Over', until: '2026-01-27', lines: '9' }, { title: 'New' }]);
  await pollAfter(1);
  expect((await advisories()).body).toMatchObject([{ title: 'New' }]);
  save([]);
  await pollAfter(1);
  expect((await advisories()).body).toEqual([]);
  expect(warnings).toEqual([]);
});

test('each mistake is named once, and the last good list stays', async () => {
  const { save, pollAfter, advisories, warnings } = await serving(LIST);
  const good = await advisories();
  const second = (keys) => [LIST[0], { title: 'Works', ...keys }];
  const WORKS = 'advisory 2 ("Works")';
  const many = Array(80).fill('1');
  for (const [saved, message] of [
    ['[{"title": "A"\n  "body": "B"}]', 'line 2, column 3: invalid character'],
    ['[{“title”: "A"}]', "line 1, column 3: invalid character '“'"],
    ['[{"title": "A"', 'invalid end of input'],
    ['', 'is not GTFS-Realtime or a JSON list'],
    [Buffer.from(TEXT, 'latin1'), 'has to be saved as UTF-8'],
    [Buffer.from(`\uFEFF${TEXT}`, 'utf16le'), 'in UTF-8'],
    [`[${' '.repeat(1e6)}]`, 'over the limit of 1 MB'],
    ['{"title": "A"}', 'Expected a list of advisories'],
    [[null], 'advisory 1: '],
    [[{ body: 'B' }], 'advisory 1, title: Expected some text'],
    [second({ line: '1' }), `${WORKS}: Unrecognized key: "line"`],
    [
      second({ link: 'javascript:go()' }),
      `${WORKS}, link: Expected an address`,
    ],
    [second({ from: '2026-02-30' }), `${WORKS}, from: Expected a date`],
    [second({ until: '02/03/2026' }), `${WORKS}, until: Expected a date`],
    [second({ from: '2026-02-03 9:00 pm' }), `${WORKS}, from: Expected a date`],
    [second({ until: '9999-12-31' }), `${WORKS}, until: Expected a date`],
    [second({ from: '2026-02-03', until: '2026-02-02' }), 'has to be after'],
    [second({ periods: [{}, { from: 'May' }] }), `${WORKS}, periods 2, from:`],
    [second({ periods: [{}], from: '2026-02-03' }), 'but not both'],
    [second({ stops: ['A', true] }), `${WORKS}, stops 2: Expected a name`],
    [second({ lines: many, stops: many }), 'over the limit of 5000'],
    [second({ stops: Array(501).fill('A') }), 'over the limit of 500 stops'],
  ]) {
    save(saved);
    await pollAfter(0);
    await pollAfter(0);
    expect(warnings.splice(0)).toEqual([expect.stringContaining(message)]);
    expect(await advisories()).toEqual(good);
  }
});
