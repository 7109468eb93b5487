import { openDatabaseAsync } from 'expo-sqlite';
import { fileStore } from '../download/file-store';
import type { Sqlite } from '../database/sqlite';

export const deviceSqlite: Sqlite = {
  async openDownload(name) {
    const uri = await fileStore.get().uri(name);
    const folder = uri.slice(0, uri.lastIndexOf('/'));
    // Connections are cached by path, and a cached one may be to a file of
    // this name that has since been deleted.
    return openDatabaseAsync(name, { useNewConnection: true }, folder);
  },
  openOwn: (name) => openDatabaseAsync(name),
};
