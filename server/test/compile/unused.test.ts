import { compileFeeds } from '../support/compile';
import { onlyOn, type FeedSpec } from '../support/feed';

const notesOf = async (spec: Partial<FeedSpec>) =>
  (await compileFeeds({ trips: ['A 08:00 > B 08:10'], ...spec })).report.notes;

test.each([
  ['', 'is empty'],
  ['trip_id,start_time,end_time,headway_secs\n', 'has no rows'],
])('a frequencies.txt of %j is reported', async (text, cause) => {
  const files = { 'frequencies.txt': text, 'calendar_dates.txt': '' };
  expect(await notesOf({ files })).toEqual([
    expect.stringContaining('calendar_dates.txt: the file is empty'),
    `f1: Files without rows, as after a failed export, changed nothing (1, such as frequencies.txt: the file ${cause}).`,
  ]);
});

test('a service with dates and no trips is reported', async () => {
  expect(await notesOf({ services: { Sat: {}, never: onlyOn() } })).toEqual([
    expect.stringMatching(
      /no trips.*\(1, such as calendar.txt, line 3, column service_id: service Sat\)/,
    ),
  ]);
});

test('stop times of a trip that trips.txt lacks are reported', async () => {
  const notes = await notesOf({
    trips: ['A 08:00 > B 08:10', 'A 09:00 > B 09:10'],
    files: { 'trips.txt': 'route_id,service_id,trip_id\nR,S,T1\n' },
  });
  expect(notes).toEqual([
    expect.stringMatching(
      /trips.txt lacks.*\(2, such as stop_times.txt, line 4, column trip_id: "T2"\)/,
    ),
  ]);
});

describe('a table under nearly its name', () => {
  test.each([
    ['calendar_date.txt', 'calendar_dates.txt'],
    ['Calender-Dates.txt', 'calendar_dates.txt'],
    ['calendar_dates.txt.txt', 'calendar_dates.txt'],
    ['calendar_dates - Copy (2).txt', 'calendar_dates.txt'],
    ['more/calendar_dates.txt', 'calendar_dates.txt'],
    ['frequency.xlsx', 'frequencies.txt'],
  ])('%s is reported', async (name, table) => {
    expect(await notesOf({ files: { [name]: 'x' } })).toEqual([
      expect.stringContaining(`${table}: the file is missing; rename ${name}`),
    ]);
  });

  test('is named where the build needs it', async () => {
    const files = { 'stop_times.txt': null, 'stoptimes.txt': 'x' };
    await expect(notesOf({ files })).rejects.toThrow('rename stoptimes.txt');
  });

  test('is not seen in other files', async () => {
    const names = ['attributions.txt', 'calendar_attributes.txt', 'stops.bak'];
    const files = Object.fromEntries(names.map((name) => [name, 'x']));
    expect(await notesOf({ files })).toEqual([]);
  });
});

describe('a key of modes', () => {
  const feed = (id: string) => ({
    id,
    trips: [{ calls: 'A 08:00 > B 08:10', route_id: `${id}1` }],
    routes: { [`${id}1`]: { route_short_name: `Line ${id}` } },
  });
  const notesWith = async (key: string, ids: string[]) =>
    (await compileFeeds(ids.map(feed), { modes: { [key]: 'rail' } })).report
      .notes;

  test.each([
    ['a1', ['a', 'b'], 'try "a:a1"'],
    ['b:a1', ['a', 'b'], 'try "a:a1"'],
    ['a:a1', ['a'], 'try "a1"'],
    ['A1', ['a'], 'try "a1"'],
    ['Line a', ['a'], 'it is a name, and a key is an id: try "a1"'],
    ['type:715', ['a'], 'the types in use are type:3'],
    ['z', ['a'], 'no route with trips has that id'],
  ])('%s, with the feeds %j, is reported', async (key, ids, cause) => {
    expect(await notesWith(key, ids)).toEqual([
      `modes: The key "${key}" matches no route (${cause}).`,
    ]);
  });

  test.each(['b:b1', 'type:3'])('%s is used', async (key) => {
    expect(await notesWith(key, ['a', 'b'])).toEqual([]);
  });
});
