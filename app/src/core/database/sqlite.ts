import type { Sql } from '@offline-transit/timetable/queries';
import type { SQLiteDatabase } from 'expo-sqlite';
import { adapterSlot, logCause } from '@/core/domain';
import type { Bytes } from '../download/file-store';

export interface Sqlite {
  /** Opens a downloaded file, whose verified `bytes` are at hand. */
  openDownload(name: string, bytes: Bytes): Promise<SQLiteDatabase>;
  /** Opens or creates a database that the app writes to. */
  openOwn(name: string): Promise<SQLiteDatabase>;
}

export const sqlite = adapterSlot<Sqlite>('SQLite');

/** Opens a downloaded file with `open`, and closes it again if that throws. */
export async function connectDownload<Opened>(
  name: string,
  bytes: Bytes,
  open: (sql: Sql) => Promise<Opened>,
): Promise<Opened & { close(): Promise<void> }> {
  const database = await sqlite.get().openDownload(name, bytes);
  const close = (): Promise<void> => database.closeAsync().catch(logCause);
  try {
    const opened = await open({
      all: (query, params = []) => database.getAllAsync(query, [...params]),
      exec: (script) => database.execAsync(script),
    });
    return { ...opened, close };
  } catch (error) {
    await close();
    throw error;
  }
}
