import type { DbMeta } from '@offline-transit/timetable/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Result, type ResultAsync } from 'neverthrow';
import { onDevice, type Failure } from '@/core/failures';
import { anyFormatMeta, readableMeta } from '../domain/db-meta';

const KEY = 'installed-schedule';

const parseRecord = Result.fromThrowable((text: string) =>
  anyFormatMeta.parse(JSON.parse(text)),
);

/** What is installed: `unreadable` if the record or its format is. */
export function readInstalled(): ResultAsync<
  DbMeta | 'none' | 'unreadable',
  Failure
> {
  return onDevice(() => AsyncStorage.getItem(KEY)).map((text) =>
    text === null
      ? 'none'
      : parseRecord(text)
          .andThen(readableMeta)
          .unwrapOr('unreadable' as const),
  );
}

/** The one atomic write that makes a downloaded schedule the current one. */
export function writeInstalled(meta: DbMeta): ResultAsync<void, Failure> {
  return onDevice(() => AsyncStorage.setItem(KEY, JSON.stringify(meta)));
}
