import { FORMAT_VERSION } from '../src/format/schema';
import type { Sql } from '../src/tables/sql';
import { openTimetable } from '../src/tables/timetable';
import { UnknownFormatError } from '../src/tables/upgrade';

const holding = (...rows: object[]) => ({ all: async () => rows }) as Sql;

test('a schedule of another format is refused, not misread', async () => {
  const json = JSON.stringify({ format: FORMAT_VERSION + 1 });
  await expect(openTimetable(holding({ json }))).rejects.toThrow(
    UnknownFormatError,
  );
});

test('a file without a header is refused', async () => {
  await expect(openTimetable(holding())).rejects.toThrow('no header');
});
