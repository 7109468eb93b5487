import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { deviceBackend } from '@/core/data/device-backend';
import { deviceFiles } from '@/core/data/device-files';
import { deviceLocation } from '@/core/data/device-location';
import { deviceSqlite } from '@/core/data/device-sqlite';
import { sqlite } from '@/core/database/sqlite';
import { backend, syncRequest } from '@/core/domain';
import { fileStore, sha256 } from '@/core/download/file-store';
import { locationSource } from '@/core/location';
import { deviceAlarms } from '@/features/alarms/data/device-alarms';
import { storedAlarms } from '@/features/alarms/data/stored-alarms';
import { alarmRecords } from '@/features/alarms/domain/alarm-records';
import { alarmScheduler } from '@/features/alarms/domain/alarm-scheduler';
import { storedFavorites } from '@/features/favorites/data/stored-favorites';
import { favoriteRecords } from '@/features/favorites/domain/favorite-changes';
import { deviceStreets } from '@/features/maps/data/device-streets';
import { streetsDevice } from '@/features/maps/domain/street-file';
import { deviceLinks } from '@/features/nearest/data/device-links';
import { linkOpener } from '@/features/nearest/domain/hand-off';
import { backendPlaces } from '@/features/places/data/backend-places';
import { placesSource } from '@/features/places/domain/places-source';
import { syncSchedule } from '@/features/sync';
import { deviceSchedules } from '@/features/sync/data/device-schedules';
import { scheduleDevice } from '@/features/sync/domain/schedule-file';

/** The one place that knows the adapters. Metro picks their `.web` twins. */
export function wireAdapters(): void {
  alarmRecords.set(storedAlarms);
  alarmScheduler.set(deviceAlarms);
  backend.set(deviceBackend);
  favoriteRecords.set(storedFavorites);
  fileStore.set(deviceFiles);
  linkOpener.set(deviceLinks);
  locationSource.set(deviceLocation);
  placesSource.set(backendPlaces);
  scheduleDevice.set(deviceSchedules);
  sha256.set((bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes));
  sqlite.set(deviceSqlite);
  streetsDevice.set(deviceStreets);
  syncRequest.set(syncSchedule);
}
