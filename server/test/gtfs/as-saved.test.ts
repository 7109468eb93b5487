import { compileFeeds } from '../support/compile';
import {
  feedFiles,
  placed,
  writeFolder,
  writeZip,
  type FeedFiles,
} from '../support/feed';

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
const eachRow = (change: (cells: string[]) => string[]) =>
  eachFile((text) =>
    text.replace(/.+/g, (row) => change(row.split(',')).join()),
  );
const under = (folder: string) =>
  Object.fromEntries(Object.entries(clean).map(([n, t]) => [folder + n, t]));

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

test('a changed time gives other bytes', async () => {
  const later = eachFile((text) => text.replaceAll('05:10:00', '05:11:00'));
  expect(await hashOf(writeFolder(later))).not.toBe(
    await hashOf(writeFolder(clean)),
  );
});
