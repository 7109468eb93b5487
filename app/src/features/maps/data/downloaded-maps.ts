import { MAPS_META } from '@offline-transit/timetable/contract';
import { fetchJson } from '@/core/backend';
import { downloadFile, removeStored, storedUri } from '@/core/download';
import type { MapFiles } from '../domain/map-workflows';

export const downloadedMaps: MapFiles = {
  fetchPublished: () => fetchJson('/maps/meta', MAPS_META),
  download(mode, meta, onProgress) {
    const file = { ...meta, family: `map-${mode}`, path: `/maps/${mode}.png` };
    return downloadFile(file, onProgress);
  },
  remove: (mode, kept) => removeStored(`map-${mode}`, (name) => name === kept),
  uri: storedUri,
};
