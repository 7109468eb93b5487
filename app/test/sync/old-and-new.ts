import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { withUserDatabase } from '@/core/database';
import { gzipOf, partialName, storedName } from '@/core/download';
import { syncSchedule, useSyncState } from '@/features/sync';
import { scheduleFile } from '@/features/sync/domain/schedule-file';
import { backend } from '../support/fakes/backend';
import { device } from '../support/fakes/device';
import { REVISED_SAMPLE, SAMPLE, metaOf, type Metro } from '../support/metro';
import { downloadedFiles, install, openSchedule } from '../support/phone';

export const OLD = SAMPLE;
export const NEW = REVISED_SAMPLE;
export const PLAIN = '/db/latest.sqlite';
export const FILE = `${PLAIN}.gz`;

export const nameOf = (metro: Metro) => storedName(scheduleFile(metaOf(metro)));
export const GZIP = metaOf(NEW).gzip!;
export const HALF = GZIP.sizeBytes >> 1;
/** Where the new schedule's gzipped copy is gathered. */
export const PART = partialName(gzipOf(scheduleFile(metaOf(NEW)))!);

const userFile = () =>
  readFileSync(join(device.documents, 'SQLite/user.sqlite'));
let userBytes: Buffer;

/** A phone with the old schedule and some data, as the new one comes out. */
export async function aboutToSync() {
  await install(OLD);
  await withUserDatabase(async (sql) => {
    await sql.run('CREATE TABLE keepsake (note TEXT)');
    await sql.run("INSERT INTO keepsake VALUES ('mine')");
  });
  userBytes = userFile();
  backend.metro = NEW;
}

/** Syncs, however long it stalls, and gives `synced` or the failure's kind. */
export async function sync() {
  const done = syncSchedule();
  await jest.runAllTimersAsync();
  await done;
  const state = useSyncState.getState();
  return state.status === 'failed' ? state.failure.kind : state.status;
}

/** Leaves the first half of the new schedule on the phone. */
export async function cutHalfWay() {
  backend.once(FILE, (asked) => backend.file(asked, { cutAfter: HALF }));
  expect(await sync()).toBe('interrupted');
  backend.requests = [];
}

export const rangesAsked = (file = FILE) =>
  backend.requests
    .filter(({ path }) => path === file)
    .map(({ range }) => range);

/** `metro` is open and answers, and the rider's own data has not changed. */
export async function expectInUse(metro: Metro) {
  const { meta, timetable } = openSchedule()!;
  expect(meta).toEqual(metaOf(metro));
  expect(await timetable.sql.all('PRAGMA integrity_check')).toEqual([
    { integrity_check: 'ok' },
  ]);
  const closed = await timetable.sql.all(
    "SELECT name FROM station WHERE name = 'Quarry Gate'",
  );
  expect(closed).toHaveLength(metro === OLD ? 1 : 0);
  expect(userFile().equals(userBytes)).toBe(true);
}

/** As `expectInUse`, and its file is the only one. */
export async function expectOnly(metro: Metro) {
  await expectInUse(metro);
  expect(downloadedFiles()).toEqual([nameOf(metro)]);
}
