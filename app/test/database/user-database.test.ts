import { withUserDatabase } from '@/core/database';
import { USER_MIGRATIONS } from '@/core/database/user-schema';
import { device } from '../support/fakes/device';
import { relaunch } from '../support/phone';

jest.mock('@/core/database/user-schema', () => ({ USER_MIGRATIONS: [] }));

const migrations = USER_MIGRATIONS as string[];
const NOTES = 'CREATE TABLE note (text TEXT)';
const STARS = 'ALTER TABLE note ADD COLUMN stars INTEGER DEFAULT 0;';

const rows = (query: string) =>
  withUserDatabase((sql) => sql.all(query)).unwrapOr('failed');
const add = (text: string) =>
  withUserDatabase((sql) =>
    sql.run('INSERT INTO note (text) VALUES (?)', [text]),
  );

async function launchWith(...steps: string[]) {
  migrations.splice(0, Infinity, ...steps);
  await relaunch();
}

test('a later release applies only its new steps, and keeps the rows', async () => {
  await launchWith(NOTES);
  await add('kept');
  await launchWith(NOTES, STARS);
  expect(await rows('SELECT * FROM note')).toEqual([
    { text: 'kept', stars: 0 },
  ]);
  expect(await rows('PRAGMA user_version')).toEqual([{ user_version: 2 }]);
});

test('a step that fails half-way changes nothing', async () => {
  await launchWith(NOTES);
  await add('kept');
  await launchWith(NOTES, 'DELETE FROM note; SELECT * FROM missing');
  expect(await rows('SELECT * FROM note')).toBe('failed');

  await launchWith(NOTES);
  expect(await rows('SELECT * FROM note')).toEqual([{ text: 'kept' }]);
  expect(await rows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

test('work that throws is undone, and work beside it is not', async () => {
  await launchWith(NOTES);
  const [, failed] = await Promise.all([
    add('before'),
    withUserDatabase(async (sql) => {
      await sql.run("INSERT INTO note VALUES ('undone')");
      throw new Error('No room');
    }),
    add('after'),
  ]);
  expect(failed._unsafeUnwrapErr()).toEqual({ kind: 'storage' });
  expect(await rows('SELECT text FROM note')).toEqual([
    { text: 'before' },
    { text: 'after' },
  ]);
});

test('a database that fails to open is tried again', async () => {
  await launchWith(NOTES);
  device.onCall = () => {
    throw new Error('I/O error');
  };
  expect((await add('lost')).isErr()).toBe(true);
  device.onCall = () => {};
  expect((await add('saved'))._unsafeUnwrap()).toBe(1);
});
