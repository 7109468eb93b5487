import type { SqlValue } from '@offline-transit/timetable/queries';
import type { SQLiteDatabase } from 'expo-sqlite';
import { create } from 'zustand';
import { onDevice, type Attempt } from '@/core/domain';
import { sqlite } from './sqlite';
import { USER_MIGRATIONS } from './user-schema';

export interface UserSql {
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
  /** Gives the number of rows changed. */
  run(query: string, params?: SqlValue[]): Promise<number>;
}

const connection = create<{
  database: SQLiteDatabase | null;
  /** Settles when the work queued so far has. */
  queue: Promise<unknown>;
}>(() => ({ database: null, queue: Promise.resolve() }));

async function migrate(database: SQLiteDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
  );
  for (const [index, step] of USER_MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await database.withTransactionAsync(() =>
      database.execAsync(`${step}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

async function opened(): Promise<SQLiteDatabase> {
  const { database } = connection.getState();
  if (database) return database;
  const fresh = await sqlite.get().openOwn('user.sqlite');
  await migrate(fresh);
  connection.setState({ database: fresh });
  return fresh;
}

/**
 * Runs `work` as one transaction on the rider's own database, which sync never
 * touches. Calls run in turn, so `work` must not wait for another call. If it
 * throws, nothing is changed and the failure is `storage`.
 */
export function withUserDatabase<T>(
  work: (sql: UserSql) => Promise<T>,
): Attempt<T> {
  const { queue } = connection.getState();
  const result = onDevice(async () => {
    await queue;
    const database = await opened();
    const sql: UserSql = {
      all: (query, params = []) => database.getAllAsync(query, params),
      run: async (query, params = []) =>
        (await database.runAsync(query, params)).changes,
    };
    let outcome!: T;
    await database.withTransactionAsync(async () => {
      outcome = await work(sql);
    });
    return outcome;
  });
  connection.setState({ queue: Promise.resolve(result) });
  return result;
}
