import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from './sqlite';

export const deviceSqlite: Sqlite = {
  // The web build of expo-sqlite reads only files that it wrote itself.
  openDownload: (_name, bytes) => deserializeDatabaseAsync(bytes),
  openOwn: (name) => openDatabaseAsync(name),
};
