import type { Point } from '@offline-transit/timetable/geo';
import type { Stop, Timetable } from '@offline-transit/timetable/queries';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { logCause } from '@/core/domain';
import { showNotice } from '@/core/notice';
import { settingsStore } from '@/core/settings';
import { t } from '@/core/strings';
import {
  coordinatesOf,
  handOff,
  mapAppsOn,
  type MapApp,
  type Travel,
} from '../domain/map-apps';
import { useLocationStore } from './use-location';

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

/** Starts directions in the rider's map app, or says that none opened. */
export async function startDirections(
  timetable: Timetable,
  stop: Stop,
  travel: Travel,
): Promise<void> {
  const from = useLocationStore.getState().fix ?? undefined;
  const { app } = useMapApp.getState();
  const opened = await handOff(timetable, stop, { app, travel, from });
  if (opened.isOk()) return;
  showNotice(t('nearest.go.notOpened'), {
    label: t('nearest.go.copy'),
    onPress: () => void copyCoordinates(opened.error),
  });
}
