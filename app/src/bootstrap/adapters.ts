import { deviceSqlite } from '@/core/database/device-sqlite';
import { sqlite } from '@/core/database/sqlite';
import { deviceFiles } from '@/core/download/device-files';
import { fileStore } from '@/core/download/file-store';
import { backendAdvisories } from '@/features/advisories/data/backend-advisories';
import { advisorySource } from '@/features/advisories/domain/advisory';
import { deviceAlarms } from '@/features/alarms/data/device-alarms';
import { storedAlarms } from '@/features/alarms/data/stored-alarms';
import { alarmScheduler } from '@/features/alarms/domain/alarm-scheduler';
import { alarmRecords } from '@/features/alarms/domain/alarm-workflows';
import { storedFavorites } from '@/features/favorites/data/stored-favorites';
import { favoriteRecords } from '@/features/favorites/domain/favorite-changes';
import { downloadedMaps } from '@/features/maps/data/downloaded-maps';
import { mapFiles } from '@/features/maps/domain/map-workflows';
import { deviceLinks } from '@/features/nearest/data/device-links';
import { deviceLocation } from '@/features/nearest/data/device-location';
import { locationSource } from '@/features/nearest/domain/location';
import { linkOpener } from '@/features/nearest/domain/map-apps';
import { backendPlaces } from '@/features/places/data/backend-places';
import { placesSource } from '@/features/places/domain/places-source';
import { downloadedSchedules } from '@/features/sync/data/downloaded-schedules';
import { scheduleFiles } from '@/features/sync/domain/schedule-files';

/** The one place that knows the adapters. Metro picks their `.web` twins. */
export function wireAdapters(): void {
  advisorySource.set(backendAdvisories);
  alarmRecords.set(storedAlarms);
  alarmScheduler.set(deviceAlarms);
  favoriteRecords.set(storedFavorites);
  fileStore.set(deviceFiles);
  linkOpener.set(deviceLinks);
  locationSource.set(deviceLocation);
  mapFiles.set(downloadedMaps);
  placesSource.set(backendPlaces);
  scheduleFiles.set(downloadedSchedules);
  sqlite.set(deviceSqlite);
}
