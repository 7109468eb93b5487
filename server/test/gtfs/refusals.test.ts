import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { FeedError } from '../../src/gtfs/feed-error';
import { compileFeeds } from '../support/compile';
import { feedFiles, writeFolder, writeZip } from '../support/feed';
import { scratchFolder } from '../support/scratch';

const spec = { trips: ['A 08:00 > B 08:10 > C 08:20'] };
const good = feedFiles(spec) as Record<string, string>;

/** The error's message, having checked that nothing was written. */
async function refusal(path: string) {
  const folder = scratchFolder();
  const outFile = join(folder, 'out.sqlite');
  const error = await compileFeeds({ id: 'metro', path }, { outFile }).catch(
    (thrown) => thrown,
  );
  expect(error).toBeInstanceOf(FeedError);
  expect(readdirSync(folder)).toEqual([]);
  return error.message;
}

function saved(bytes: Uint8Array | string) {
  const path = join(scratchFolder(), 'feed.zip');
  writeFileSync(path, bytes);
  return path;
}

describe('a table that cannot be read without guessing', () => {
  test.each([
    [
      'stop_times',
      '08:10:00',
      '8h10',
      'line 3, column arrival_time: expected a time',
    ],
    ['stop_times', '08:10:00,B', '08:61:00,B', 'line 3, column departure_time'],
    ['stop_times', '08:10:00', '-1:00:00', 'line 3, column arrival_time'],
    ['stop_times', 'T1,2', 'T1,two', 'line 3, column stop_sequence'],
    [
      'stop_times',
      /2,(.*),B/g,
      '1,$1,A',
      'line 3, column stop_sequence: line 2 has this stop_sequence too, in trip T1',
    ],
    [
      'stop_times',
      /08:00:00/g,
      '',
      'line 2, column departure_time: a first or last call needs a time, in trip T1',
    ],
    [
      'stop_times',
      /08:20:00/g,
      '07:00:00',
      'line 4, column arrival_time: the time is earlier than the one before it, in trip T1',
    ],
    [
      'stop_times',
      'stop_id',
      'stop',
      'line 1, column stop_id: the header lacks',
    ],
    ['stop_times', /,/g, ' ', 'line 1, column trip_id: the header lacks'],
    ['stop_times', /(.+\n)(.+\n)/, '$2$1', 'line 1: a row is above the header'],
    ['trips', /R,S,T1\n/, 'R,S,"T1\nR,S,T2', 'line 2: a quote is not closed'],
    ['stop_times', /\n[^]*/g, '', 'has no rows'],
    ['stops', /[^]+/g, '', 'is empty'],
    ['stops', 'B,B', 'B,"B', 'line 3: a quote is not closed'],
    ['stops', /(B|C),\w/g, '$1,"x', 'line 3: a quote is not closed'],
    ['stops', 'B,B', 'B,Main, North', 'line 3: the row has 5 cells'],
    [
      'stops',
      'B,B',
      'A,B',
      'line 3, column stop_id: an earlier, different row',
    ],
    [
      'stops',
      'stop_lat,stop_lon',
      'stop_lon,stop_lat',
      'line 2, column stop_lat: latitude and longitude look swapped, and no stop has a position',
    ],
    ['stops', 'stop_name', 'stop_id', 'names this column twice'],
    [
      'calendar',
      '20271231',
      '20270231',
      'line 2, column end_date: expected a date',
    ],
    ['calendar', 'S,1', 'S,', 'line 2, column monday'],
    ['calendar', 'S,1', 'S,yes', 'line 2, column monday'],
    ['routes', ',3', ',bus', 'line 2, column route_type'],
    ['agency', 'Los_Angeles', 'Nowhere', 'line 2, column agency_timezone'],
  ])('%s: %s as %s', async (table, from, to, cause) => {
    const file = `${table}.txt`;
    const text = good[file].replace(from, to);
    const message = await refusal(writeFolder({ ...good, [file]: text }));
    expect(message).toContain(`Feed metro, ${file}`);
    expect(message).toContain(cause);
  });

  test.each([
    ['latin1', 'stops.txt: the text is not UTF-8'],
    ['utf16le', 'stops.txt: the text is not UTF-8'],
  ] as const)('text in %s', async (encoding, cause) => {
    const mark = encoding === 'utf16le' ? '\uFEFF' : '';
    const text = mark + good['stops.txt'].replace('B,B', 'B,Comédie');
    const files = { ...good, 'stops.txt': Buffer.from(text, encoding) };
    expect(await refusal(writeFolder(files))).toContain(cause);
  });

  test('text that ends in the middle of a character', async () => {
    const text = Buffer.from(`${good['stops.txt']}Z,é`).subarray(0, -1);
    expect(
      await refusal(writeFolder({ ...good, 'stops.txt': text })),
    ).toContain('stops.txt, line 5: the text is not UTF-8');
  });

  test.each([
    ['stops.txt', 'stops.txt: the file is missing'],
    ['calendar.txt', 'calendar.txt and calendar_dates.txt are both missing'],
  ])('without %s', async (file, cause) => {
    const files = feedFiles({ ...spec, files: { [file]: null } });
    expect(await refusal(writeFolder(files))).toContain(cause);
  });

  test('a feed whose trips are all dropped says why', async () => {
    const trips = good['trips.txt'].replace('R,', 'Q,');
    expect(await refusal(writeFolder({ ...good, 'trips.txt': trips }))).toMatch(
      /no trip runs on any date\n.*unknown route/,
    );
  });

  test('agencies must share their clocks, but not their zone', async () => {
    const beside = (timezone: string) =>
      compileFeeds([
        { ...spec, timezone: 'Europe/Paris' },
        { ...spec, timezone },
      ]);
    await expect(beside('Europe/London')).rejects.toThrow(/f2.*clocks.*differ/);
    expect((await beside('Europe/Berlin')).report.counts.trips).toBe(2);
  });
});

describe('a bad archive', () => {
  const zip = () => readFileSync(writeZip(good));

  test.each([
    ['missing', () => join(scratchFolder(), 'no.zip'), 'no file or folder'],
    ['empty', () => saved(''), 'is empty'],
    ['a web page', () => saved('<html>Sign in</html>'), 'not a zip file'],
    ['cut off', () => saved(zip().subarray(0, -40)), 'cut off'],
    ['without tables', () => writeZip({ 'a.txt': 'a' }), 'no GTFS files'],
    [
      'two feeds',
      () => writeZip({ 'a/stops.txt': '', 'b/stops.txt': '' }),
      'several feeds',
    ],
    [
      'reaching outside',
      () => writeZip({ ...good, '../stops.txt': '' }),
      'Unsafe filename',
    ],
    [
      'two inner zips',
      () => writeZip({ 'bus.zip': zip(), 'rail.zip': zip() }),
      'several feeds, in bus.zip, rail.zip',
    ],
    [
      'two forms of a table that differ',
      () =>
        writeZip({
          ...good,
          'stops.csv': good['stops.txt'].replace('B,B', 'B,X'),
        }),
      'stops.csv and stops.txt differ',
    ],
  ])('%s', async (_, path, cause) => {
    expect(await refusal(path())).toContain(cause);
  });

  test('a flipped digit that still reads as a time', async () => {
    const entries = Object.entries(good).map(([n, t]) => [n, Buffer.from(t)]);
    const bytes = Buffer.from(
      zipSync(Object.fromEntries(entries), { level: 0 }),
    );
    bytes.write('08:11', bytes.indexOf('08:10'));
    expect(await refusal(saved(bytes))).toContain(
      'stop_times.txt: the file is damaged: its checksum does not match',
    );
  });

  test.each([-1, 1])('with a table whose size is off by %i', async (off) => {
    const bytes = zip();
    const size = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(bytes.readUInt32LE(size) + off, size);
    expect(await refusal(saved(bytes))).toContain(
      'the file is damaged: its size does not match',
    );
  });

  test('past the limit on unpacked size, before any is unpacked', async () => {
    const bytes = zip();
    const entry = bytes.indexOf('PK\x01\x02');
    bytes.writeUInt32LE(4_200_000_000, entry + 24);
    expect(await refusal(saved(bytes))).toContain('4,000,000,000 unpacked');
  });
});

describe('past a limit', () => {
  const calls = Array.from({ length: 5001 }, (_, i) => `T1,${i + 4},,,A\n`);

  test.each([
    ['a row without end', 'stops.txt', 'x'.repeat(1e6), '100,000 characters'],
    [
      'a long row',
      'stops.txt',
      `${'x'.repeat(110_000)}\n`,
      '100,000 characters',
    ],
    [
      'an open quote',
      'stops.txt',
      `"${'x\n'.repeat(1e5)}`,
      '100,000 characters',
    ],
    ['a long name', 'stops.txt', `Z,${'x'.repeat(1001)}`, '1,000 characters'],
    ['lines', 'routes.txt', '\n'.repeat(1e6), '100,000 lines'],
    ['calls', 'stop_times.txt', calls.join(''), '5,000 calls'],
    [
      'frequencies',
      'frequencies.txt',
      `trip_id,start_time,end_time,headway_secs\n${'T1,0:00:00,999:00:00,1\n'.repeat(2)}`,
      '2,000,000 trips',
    ],
  ])('%s', async (_, file, more, limit) => {
    const files = { ...good, [file]: (good[file] ?? '') + more };
    expect(await refusal(writeZip(files))).toContain(`the limit of ${limit}`);
  });

  test('a long table is refused before any other is parsed', async () => {
    const files = {
      ...good,
      'agency.txt': 'unreadable',
      'routes.txt': 'R,a route with a long name\n'.repeat(100_001),
    };
    expect(await refusal(writeZip(files))).toBe(
      'Feed metro, routes.txt: over the limit of 100,000 lines',
    );
  });

  test.each(['\n', '\r', '\r\n'])(
    'a long table of short rows that end in %j is refused before they are parsed',
    async (lineEnd) => {
      const routes = ['route_id,route_type', ...Array(100_001).fill('R,x')];
      const files = { ...good, 'routes.txt': routes.join(lineEnd) };
      expect(await refusal(writeZip(files))).toBe(
        'Feed metro, routes.txt: over the limit of 100,000 lines',
      );
    },
  );

  test.each(['\n', '\r', '\r\n'])(
    'a table of exactly as many lines that end in %j is read',
    async (lineEnd) => {
      const lines = good['routes.txt']!.trimEnd().split('\n');
      const routes =
        lines.join(lineEnd) + lineEnd.repeat(100_001 - lines.length);
      const path = writeZip({ ...good, 'routes.txt': routes });
      const { report } = await compileFeeds({ id: 'metro', path });
      expect(report.counts.lines).toBe(1);
    },
  );
});
