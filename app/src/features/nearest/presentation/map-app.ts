import type { Point } from '@offline-transit/timetable/geo';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { logCause } from '@/core/domain';
import { showNotice } from '@/core/notice';
import { settingsStore } from '@/core/settings';
import { t } from '@/core/strings';
import { coordinatesOf, mapAppsOn, type MapApp } from '../domain/hand-off';

export const MAP_APPS = mapAppsOn(Platform.OS);

export const useMapApp = settingsStore<{ app: MapApp }>('map-app', {
  app: MAP_APPS[0],
});

export async function copyCoordinates(point: Point): Promise<void> {
  const coordinates = coordinatesOf(point);
  const copied = await setStringAsync(coordinates).catch(logCause);
  showNotice(
    t(copied ? 'nearest.go.copied' : 'nearest.go.notCopied', { coordinates }),
  );
}
