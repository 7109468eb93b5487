import type { Point } from '@offline-transit/timetable/geo';
import {
  walkingTarget,
  type Stop,
  type Timetable,
} from '@offline-transit/timetable/queries';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';
import { settingsStore } from '@/core/settings';
import { t } from '@/core/strings';
import { showNotice } from '@/core/widgets';
import { openFirst } from '../data/open-link';
import {
  coordinatesOf,
  directionLinks,
  mapAppsOn,
  type MapApp,
  type Travel,
} from '../domain/map-apps';
import { useLastFix } from './use-location';

export const MAP_APPS = mapAppsOn(Platform.OS);

export const useMapApp = settingsStore<{ app: MapApp }>('map-app', {
  app: MAP_APPS[0],
});

export async function copyCoordinates(point: Point): Promise<void> {
  const coordinates = coordinatesOf(point);
  const copied = await setStringAsync(coordinates).catch(() => false);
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
  const from = useLastFix.getState().fix ?? undefined;
  const target =
    travel === 'walking'
      ? await walkingTarget(timetable, stop, from).catch(() => stop)
      : stop;
  const { app } = useMapApp.getState();
  if (await openFirst(directionLinks(app, target, travel))) return;
  showNotice(t('nearest.go.notOpened'), {
    label: t('nearest.go.copy'),
    onPress: () => void copyCoordinates(target),
  });
}
