import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '../database/sqlite';

const START_MS = 60_000;

let opened: Promise<unknown> = Promise.resolve();

/**
 * expo-sqlite would start twice for two files at once, and waits for ever on a
 * worker that failed to load.
 */
function inTurn<T>(open: () => Promise<T>): Promise<T> {
  const opening = opened.then(open, open);
  opened = opening;
  return withTimeout(() => opening, START_MS);
}

export const deviceSqlite: Sqlite = {
  // The web build of expo-sqlite reads only files that it wrote itself.
  openDownload: (_name, bytes) => inTurn(() => deserializeDatabaseAsync(bytes)),
  openOwn: (name) => inTurn(() => openDatabaseAsync(name)),
};
