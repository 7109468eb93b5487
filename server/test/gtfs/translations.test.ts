import { riderOf } from '../rules/rider';
import { compileFeeds } from '../support/compile';
import { csv } from '../support/feed';
import { ENGLISH, french, stopName, translation } from '../support/translated';

const GOOD = csv([stopName('A', 'en', 'Station')]);

async function outcome(table: string | Uint8Array) {
  const rider = await riderOf(french(table), {}, ['en']);
  return { names: await rider.names(), notes: rider.report.notes };
}

test.each([
  [
    'stops,stop_name,English,Beach,B\n',
    /Bad translations.*line 3, column language: expected a language/,
  ],
  [
    'stops,stop_name,en,,B\n',
    /Bad translations.*line 3, column translation: expected a name/,
  ],
  [
    'stops,stop_name,en,Terminus,A\n',
    /Bad translations.*line 3, column translation: an earlier row/,
  ],
  [
    'stops,stop_name,en,Beach, The,B\n',
    /Bad translations.*line 3: the row has 6 cells/,
  ],
  ['stops,stop_name,en,"Bea', /Bad translations.*line 3: the file ends/],
  ['stops,stop_name,en,Beach,b\n', /that the feed lacks.*line 3: "b"/],
])('the row %j costs only itself, and is reported', async (row, note) => {
  expect(await outcome(GOOD + row)).toEqual({
    names: ['Plage', 'Station', 'Zoo'],
    notes: [expect.stringMatching(note)],
  });
});

test('a table that cannot be read costs only the translations', async () => {
  const latin1 = Buffer.from(`${GOOD}stops,stop_name,de,Küste,B\n`, 'latin1');
  expect(await outcome(latin1)).toEqual({
    names: ['Gare', 'Plage', 'Zoo'],
    notes: [expect.stringMatching(/were all ignored.*not UTF-8/)],
  });
});

test('neither the order of rows nor columns that are not shown leave a trace', async () => {
  const rows = [...ENGLISH, stopName('A', 'de', 'Bahnhof')];
  const unshown = translation(
    'stops.stop_desc',
    { record_id: 'A' },
    'es',
    'Andén',
  );
  const plain = await compileFeeds(french(rows));
  const other = await compileFeeds(french([unshown, ...rows.toReversed()]));
  expect(other.meta).toEqual(plain.meta);
  expect(other.report.notes).toEqual([]);
});
