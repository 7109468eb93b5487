import { openStreets } from '@offline-transit/timetable/streets';
import { connectDownload } from '@/core/database/sqlite';
import type { StreetsDevice } from '../domain/street-file';

export const deviceStreets: StreetsDevice = {
  connect: (name, bytes) =>
    connectDownload(name, bytes, async (sql) => ({
      streets: await openStreets(sql),
    })),
};
