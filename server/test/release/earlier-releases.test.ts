import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { TABLES } from '@offline-transit/timetable/format';
import {
  findStops,
  loadStopCalls,
  nearestStations,
  stopSchedule,
  walkingTarget,
  type Timetable,
} from '@offline-transit/timetable/queries';
import Database from 'better-sqlite3';
import { RELEASES, storedBy } from '../../../app/test/released/releases';
import { startServer } from '../../src/http/start-server';
import { openScheduleFile } from '../../src/release/open-schedule';
import { runCli } from '../cli/run-cli';
import { openFeeds } from '../support/open';
import { scratchFolder } from '../support/scratch';

/** A released schedule, after a script has made it another release's. */
async function open(release: string, script = '') {
  const database = new Database(storedBy(release).schedule);
  const bytes = database.exec(script).serialize();
  return (await openScheduleFile(bytes)).timetable;
}

async function departuresOf(timetable: Timetable) {
  const central = (await findStops(timetable, 'central'))!;
  const calls = await loadStopCalls(timetable, central);
  const noon = timetable.zone.instantOf({ date: '2026-10-14', minutes: 720 });
  return stopSchedule(calls, noon).departures.map(({ at, tripId }) => [
    at,
    tripId,
  ]);
}

/** Every key, with those of a list's first item. */
const keysOf = (value: object): string[] =>
  Object.entries(value).flatMap(([key, inner]) => [
    key,
    ...(inner?.[0]?.constructor === Object ? keysOf(inner[0]) : []).map(
      (own) => `${key}.${own}`,
    ),
  ]);

describe.each(RELEASES)('the schedule of %s', (release) => {
  test('has, once open, all that a new build has', async () => {
    const old = await open(release);
    const { timetable: fresh } = await openFeeds({
      trips: ['A 08:00 > B 08:10'],
    });
    expect(keysOf(old.header)).toEqual(
      expect.arrayContaining(keysOf(fresh.header)),
    );
    for (const table of Object.keys(TABLES)) {
      const columns = await fresh.sql.all(`PRAGMA table_info(${table})`);
      const gaps = columns.map(
        ({ name, notnull }) => `${notnull} AND ${name} IS NULL`,
      );
      const query = `SELECT * FROM ${table} WHERE ${gaps.join(' OR ')}`;
      expect(await old.sql.all(query)).toEqual([]);
    }
  });

  test('is served and queried from a published folder', async () => {
    const { storage, schedule } = storedBy(release);
    const dataDir = scratchFolder();
    mkdirSync(join(dataDir, 'db'));
    writeFileSync(join(dataDir, 'db/latest.sqlite'), schedule);
    writeFileSync(join(dataDir, 'db/meta'), storage['installed-schedule']);
    const server = await startServer({ dataDir });
    const meta = await (await fetch(`${server.url}/db/meta`)).text();
    await server.close();
    expect(meta).toBe(storage['installed-schedule']);

    const question = 'departures --stop central-1 --date 2026-10-14 --json';
    const { stdout } = await runCli(...question.split(' '), '--data', dataDir);
    expect(JSON.parse(stdout)[0].at).toBe('2026-10-14T05:16:00-07:00');
  });
});

test('a file without a table and a column gives the same times, by its indexes', async () => {
  const older = await open(
    '0.1.1',
    'DROP TABLE entrance; ALTER TABLE stop DROP heading',
  );
  expect(await departuresOf(older)).toEqual(
    await departuresOf(await open('0.1.1')),
  );
  const [{ stop }] = await nearestStations(
    older,
    { lat: 40.79, lon: -124.1 },
    'rail',
  );
  expect(stop.heading).toBeNull();
  expect(await walkingTarget(older, stop)).toEqual({
    lat: stop.lat,
    lon: stop.lon,
  });
  expect(
    await older.sql.all(
      'EXPLAIN QUERY PLAN SELECT * FROM stop WHERE station = 1',
    ),
  ).toMatchObject([
    { detail: expect.stringContaining('INDEX stop_by_station') },
  ]);
});

test("a later release's additions are ignored", async () => {
  const later = await open(
    '0.1.1',
    `CREATE TABLE added (id INTEGER); UPDATE header SET json = json_set(json, '$.added', 1);
     ALTER TABLE call ADD added TEXT; ALTER TABLE pattern ADD added TEXT; ALTER TABLE stop ADD added TEXT`,
  );
  const departures = await departuresOf(later);
  expect(departures.length).toBeGreaterThan(100);
  expect(departures).toEqual(await departuresOf(await open('0.1.1')));
});
