import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '../database/sqlite';

const START_MS = 60_000;

/** expo-sqlite waits for ever on a worker that failed to load. */
const inTime = <T>(opening: Promise<T>): Promise<T> =>
  withTimeout(() => opening, START_MS);

export const deviceSqlite: Sqlite = {
  // The web build of expo-sqlite reads only files that it wrote itself.
  openDownload: (_name, bytes) => inTime(deserializeDatabaseAsync(bytes)),
  openOwn: (name) => inTime(openDatabaseAsync(name)),
};
