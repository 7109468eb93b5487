import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { findStation } from '@offline-transit/timetable/queries';
import { compileFeeds } from '../support/compile';
import {
  feedFiles,
  placed,
  writeFolder,
  writeZip,
  type FeedFiles,
} from '../support/feed';
import { openFeeds } from '../support/open';

const clean = feedFiles({
  trips: [
    { calls: 'A 04:44 > B > C 05:00/05:01 > D 05:10', shape_id: 'P' },
    { calls: 'D 06:00 > C 06:10 {pickup_type=2} > A 06:30', route_id: '2' },
    { calls: 'A 07:00 > E 07:05 > D 07:30', service_id: 'X' },
    {
      calls: 'A 00:00 > D 00:20',
      frequencies: [
        { start_time: '09:00:00', end_time: '10:00:00', headway_secs: 900 },
        { start_time: '10:00:00', end_time: '11:00:00', headway_secs: 600 },
      ],
    },
  ],
  stops: {
    B: { stop_name: 'Comédie' },
    E: { stop_name: 'COMEDIE', ...placed(1020) },
  },
  files: {
    'calendar_dates.txt': [
      { service_id: 'X', date: 20260704, exception_type: 2 },
      { service_id: 'X', date: 20260501, exception_type: 2 },
    ],
    'shapes.txt': [0, 1500, 3000].map((north, index) => ({
      shape_id: 'P',
      shape_pt_sequence: index,
      shape_pt_lat: placed(north).stop_lat,
      shape_pt_lon: placed(north, (index % 2) * 50).stop_lon,
    })),
  },
}) as Record<string, string>;

const eachFile = (change: (text: string) => string) =>
  Object.fromEntries(
    Object.entries(clean).map(([n, text]) => [n, change(text)]),
  );
const eachRow = (change: (cells: string[]) => string[], separator = ',') =>
  eachFile((text) =>
    text.replace(/.+/g, (row) => change(row.split(',')).join(separator)),
  );
const separated = (separator: string, above = '') =>
  eachFile((text) => above + text.replaceAll(',', separator));
const renamed = (change: (name: string) => string) =>
  Object.fromEntries(Object.entries(clean).map(([n, t]) => [change(n), t]));
const under = (folder: string) => renamed((name) => folder + name);
const asCsv = renamed((name) => name.replace('.txt', '.csv'));

const SAVED: Record<string, FeedFiles> = {
  'no change': clean,
  'a byte order mark': eachFile((text) => `\uFEFF${text}`),
  'a mark before a quote': eachFile((t) => t.replace(/^\w+/, '\uFEFF"$&"')),
  CRLF: eachFile((text) => text.replaceAll('\n', '\r\n')),
  'CR alone': eachFile((text) => text.replaceAll('\n', '\r')),
  'mixed line ends': eachFile((text) => text.replace('\n', '\r\n')),
  'no final line end': eachFile((text) => text.trimEnd()),
  'padded cells and headers': eachRow((row) => row.map((c) => ` ${c}\t`)),
  'spaces around quotes': eachRow((row) => row.map((c) => ` "${c}" `)),
  'empty rows': eachFile((t) => `\n${t.replaceAll('\n', '\n\n ,,\n')}`),
  'short rows': eachFile((text) => text.replace(/,+$/gm, '')),
  'trailing commas': eachFile((text) => text.replace(/(?<=\n.+)\n/g, ',,\n')),
  'capital headers': eachFile((t) => t.replace(/.+/, (h) => h.toUpperCase())),
  'split accents': eachFile((text) => text.normalize('NFD')),
  'no-break spaces': eachFile((text) => text.replaceAll(' ', '\u00A0')),
  'dates as decimals': eachFile((text) => text.replace(/,202\d{5}/g, '$&.0')),
  'one-digit hours': eachFile((text) => text.replace(/,0(\d:)/g, ',$1')),
  'no seconds': eachFile((text) => text.replace(/(\d\d:\d\d):00/g, '$1')),
  'dashed dates': eachFile((t) => t.replace(/,(202\d)(..)(..)/g, ',$1-$2-$3')),
  'reversed columns': eachRow((row) => row.reverse()),
  'an unknown column': eachRow((row) => ['"a,\n""b"""', ...row]),
  'reversed rows': eachFile((text) => {
    const [header, ...rows] = text.trimEnd().split('\n');
    return [header, ...rows.reverse()].join('\n');
  }),
  'interleaved trips': eachFile((text) => {
    const [header, ...rows] = text.trimEnd().split('\n');
    rows.sort((a, b) => (a.slice(2) < b.slice(2) ? -1 : 1));
    return [header, ...rows].join('\n');
  }),
  'every row twice': eachFile((text) => text + text.replace(/.+\n/, '')),
  'unknown files': { ...clean, 'notes.txt': Uint8Array.of(255, 34, 0) },
  'an empty optional file': { ...clean, 'transfers.txt': '' },
  'an enclosing folder': { ...under('gtfs/'), ...under('__MACOSX/gtfs/._') },
  'one zip inside': {
    'export/gtfs.zip': readFileSync(writeZip(clean)),
    '__MACOSX/export/._gtfs.zip': '',
    'licence.txt': 'Open',
  },
  '.csv for .txt': asCsv,
  'a lone .csv': renamed((name) => name.replace('dates.txt', 'dates.CSV')),
  'both .csv and .txt': { ...clean, ...asCsv },
  semicolons: separated(';'),
  tabs: separated('\t'),
  'quoted tabs': eachRow((row) => row.map((c) => c && ` "${c}"`), '\t'),
  'decimal commas': eachRow(
    (row) =>
      row.map((c) => c.replace(/\.(?=\d)/, ',').replace(/^\d{3,}$/, '$&,0')),
    ';',
  ),
  'a sep= line': separated(';', '\uFEFFsep=;\r\n'),
  'a sep= line for commas': separated(',', '"sep=,"\n'),
  'a title': separated(',', 'Metro export, 5 January\n\n'),
  'a padded title': separated(';', '"Metro" export, 2026;;;;;;;;;;;\nDraft\n'),
};

const hashOf = async (path: string) =>
  (await compileFeeds({ id: 'metro', path })).meta.sha256;

test.each(Object.entries(SAVED))(
  'a feed saved with %s gives the same bytes, zipped or not',
  async (_, files) => {
    const expected = await hashOf(writeFolder(clean));
    expect(await hashOf(writeFolder(files))).toBe(expected);
    expect(await hashOf(writeZip(files))).toBe(expected);
  },
);

test('a web page after the end of a zip changes nothing', async () => {
  const path = writeZip(clean);
  appendFileSync(path, `<html>${'<p>Thank you</p>'.repeat(9000)}</html>`);
  expect(await hashOf(path)).toBe(await hashOf(writeFolder(clean)));
});

test('a zip made with backslashes has the same tables', async () => {
  const path = writeZip(under('gtfs\\'));
  expect(await hashOf(path)).toBe(await hashOf(writeFolder(clean)));
});

test('Deflate64 gives the same bytes', async () => {
  // The two methods differ only in long and far repeats, and these have none.
  const path = writeZip(clean);
  const headers = /(PK\x03\x04.{4}|PK\x01\x02.{6})\x08/gs;
  const zip = readFileSync(path, 'latin1');
  expect(zip.match(headers)).toHaveLength(2 * Object.keys(clean).length);
  writeFileSync(path, zip.replace(headers, '$1\x09'), 'latin1');
  expect(await hashOf(path)).toBe(await hashOf(writeFolder(clean)));
});

test.each([
  ['"Old" Mill', '"Old" Mill'],
  [' "Old Mill"-East ', '"Old Mill"-East'],
  ['"Old, Old" Mill', '"Old, Old" Mill'],
  ['"Old" Mill "East"', '"Old" Mill "East"'],
  ['The "Old" Mill', 'The "Old" Mill'],
  ['"The "Old" Mill, East"', 'The "Old" Mill, East'],
  ['""Old" Mill"', '"Old" Mill'],
  ['"5" Mill, East"', '5" Mill, East'],
  ['"Mill, ""Old"", "" "', 'Mill, "Old", "'],
])('the cell %s is the name %s', async (cell, name) => {
  const named = (text: string) =>
    writeFolder({
      ...clean,
      'stops.txt': clean['stops.txt']
        .replace('A,A', `A,${text}`)
        .replace('D,D', 'D,"D"'),
    });
  const path = named(cell);
  const { timetable } = await openFeeds({ id: 'metro', path });
  expect((await findStation(timetable, 'A')).name).toBe(name);
  const quoted = `"${name.replaceAll('"', '""')}"`;
  expect(await hashOf(path)).toBe(await hashOf(named(quoted)));
});

test('a changed time gives other bytes', async () => {
  const later = eachFile((text) => text.replaceAll('05:10:00', '05:11:00'));
  expect(await hashOf(writeFolder(later))).not.toBe(
    await hashOf(writeFolder(clean)),
  );
});
