import type { Mode } from '@offline-transit/timetable/queries';
import type { ResultAsync } from 'neverthrow';
import { downloadFile, removeStored } from '@/core/download';
import type { Failure } from '@/core/failures';
import { settingsStore } from '@/core/settings';
import type { MapPicture } from './published-maps';

export interface MapAsset extends MapPicture {
  /** Its name among the stored files. */
  name: string;
  downloadedAt: string;
}

export const useMapAssets = settingsStore<Record<Mode, MapAsset | null>>(
  'map-assets',
  {
    rail: null,
    bus: null,
  },
);

const familyOf = (mode: Mode): string => `map-${mode}`;

/** The earlier picture stays until this one is whole. Fails as `downloadFile` does. */
export function saveMap(
  mode: Mode,
  picture: MapPicture,
  onProgress: (receivedBytes: number) => void,
): ResultAsync<void, Failure> {
  const family = familyOf(mode);
  return downloadFile(
    { ...picture, family, path: `/maps/${mode}.png` },
    onProgress,
  ).andThen((name) => {
    const downloadedAt = new Date().toISOString();
    useMapAssets.setState({ [mode]: { ...picture, name, downloadedAt } });
    return removeStored(family, (other) => other === name);
  });
}

/** Fails with `storage`. */
export function removeMap(mode: Mode): ResultAsync<void, Failure> {
  return removeStored(familyOf(mode)).map(() => {
    useMapAssets.setState({ [mode]: null });
  });
}
