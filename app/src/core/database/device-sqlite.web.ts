import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from './sqlite';

const START_MS = 60_000;

/** expo-sqlite waits for ever on a worker that failed to load. */
function inTime<T>(opening: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new Error('SQLite did not start'));
    const timer = setTimeout(giveUp, START_MS);
    void opening.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const deviceSqlite: Sqlite = {
  // The web build of expo-sqlite reads only files that it wrote itself.
  openDownload: (_name, bytes) => inTime(deserializeDatabaseAsync(bytes)),
  openOwn: (name) => inTime(openDatabaseAsync(name)),
};
