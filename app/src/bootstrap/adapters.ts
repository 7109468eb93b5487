import type { AdapterSlot } from '@/core/adapter-slot';
import { deviceSqlite } from '@/core/database/device-sqlite';
import { sqlite } from '@/core/database/sqlite';
import { deviceFiles } from '@/core/download/device-files';
import { fileStore } from '@/core/download/file-store';
import { alarmScheduler, deviceAlarms } from '@/features/alarms';
import { backendPlaces, placesSource } from '@/features/places';

// A new adapter is one line in each of these two objects.
const slots = {
  alarmScheduler,
  fileStore,
  placesSource,
  sqlite,
};

export const adapters: Adapters = {
  alarmScheduler: deviceAlarms,
  fileStore: deviceFiles,
  placesSource: backendPlaces,
  sqlite: deviceSqlite,
};

export type Adapters = {
  [Name in keyof typeof slots]: ReturnType<(typeof slots)[Name]['get']>;
};

/** Fills every slot from `adapters`. */
export function wireAdapters(): void {
  for (const name of Object.keys(slots) as (keyof Adapters)[]) {
    const slot: AdapterSlot<unknown> = slots[name];
    slot.set(adapters[name]);
  }
}
