import type { SQLiteDatabase } from 'expo-sqlite';
import { adapterSlot } from '@/core/domain';
import type { Bytes } from '../download/file-store';

export interface Sqlite {
  /** Opens a downloaded file, whose verified `bytes` are at hand. */
  openDownload(name: string, bytes: Bytes): Promise<SQLiteDatabase>;
  /** Opens or creates a database that the app writes to. */
  openOwn(name: string): Promise<SQLiteDatabase>;
}

export const sqlite = adapterSlot<Sqlite>('SQLite');
