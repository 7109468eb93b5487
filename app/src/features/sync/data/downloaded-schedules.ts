import { ANY_DB_META, type DbMeta } from '@offline-transit/timetable/contract';
import { openTimetable } from '@offline-transit/timetable/queries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { ResultAsync, okAsync } from 'neverthrow';
import { fetchJson } from '@/core/backend';
import { sqlite } from '@/core/database/sqlite';
import {
  logCause,
  onDevice,
  unexpected,
  type OpenSchedule,
} from '@/core/domain';
import {
  downloadFile,
  isPartial,
  readVerified,
  removeStored,
  storedName,
  type RemoteFile,
} from '@/core/download';
import type { Bytes } from '@/core/download/file-store';
import type { ScheduleFiles } from '../domain/schedule-files';

const RECORD = 'installed-schedule';
const FAMILY = 'schedule';

export const scheduleFile = ({ sizeBytes, sha256 }: DbMeta): RemoteFile => ({
  family: FAMILY,
  path: '/db/latest.sqlite',
  sizeBytes,
  sha256,
});

async function connect(
  meta: DbMeta,
  name: string,
  bytes: Bytes,
): Promise<OpenSchedule> {
  const database = await sqlite.get().openDownload(name, bytes);
  const close = (): Promise<void> => database.closeAsync().catch(logCause);
  try {
    const timetable = await openTimetable({
      all: (query, params = []) => database.getAllAsync(query, [...params]),
      exec: (script) => database.execAsync(script),
    });
    return { meta, timetable, close };
  } catch (error) {
    await close();
    throw error;
  }
}

export const downloadedSchedules: ScheduleFiles = {
  fetchMeta: () => fetchJson('/db/meta', ANY_DB_META),
  readRecord: () => onDevice(() => AsyncStorage.getItem(RECORD)),
  writeRecord: (text) => onDevice(() => AsyncStorage.setItem(RECORD, text)),
  download: (meta, onProgress) => downloadFile(scheduleFile(meta), onProgress),

  // The checksum is taken every time: SQLite would not notice a flipped digit,
  // and the rider would get a wrong time.
  open(meta) {
    const file = scheduleFile(meta);
    const name = storedName(file);
    return onDevice(() => readVerified(name, file)).andThen((bytes) =>
      bytes
        ? ResultAsync.fromPromise(connect(meta, name, bytes), (cause) =>
            unexpected('unreadableSchedule', cause),
          )
        : okAsync(null),
    );
  },

  async tidy(inUse, partial) {
    const kept = inUse && storedName(scheduleFile(inUse));
    return removeStored(
      FAMILY,
      (name) => name === kept || (partial === 'keep' && isPartial(name)),
    );
  },
};
