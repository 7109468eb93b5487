import type { MapMeta, MapsMeta } from '@offline-transit/timetable/contract';
import type { Mode } from '@offline-transit/timetable/queries';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useInstalledMeta } from '@/core/database';
import { storedUri } from '@/core/download';
import { settingsStore } from '@/core/settings';
import {
  mapWorkflows,
  type MapAsset,
  type MapWork,
} from '../domain/map-workflows';

export interface MapState extends MapWork {
  /** Null without a download; undefined while its file is looked for. */
  saved: (MapAsset & { uri: string }) | null | undefined;
  /** Null where none is published; undefined until the backend has said. */
  published: MapMeta | null | undefined;
  outdated: boolean;
}

const useAssets = settingsStore<Record<Mode, MapAsset | null>>('map-assets', {
  rail: null,
  bus: null,
});
const usePublished = create<Partial<MapsMeta>>(() => ({}));
const useWork = create<Record<Mode, MapWork>>(() => ({ rail: {}, bus: {} }));

export const { checkPublished, downloadMap, deleteMap } = mapWorkflows(
  useAssets,
  usePublished,
  useWork,
);

/** Learns what is published, again after each sync. Offline it stays quiet. */
export function usePublishedCheck(): void {
  const meta = useInstalledMeta();
  useEffect(() => void checkPublished(), [meta]);
}

export function useMapState(mode: Mode): MapState {
  const asset = useAssets((assets) => assets[mode]);
  const published = usePublished((maps) => maps[mode]);
  const { data: uri } = useQuery({
    queryKey: ['map file', asset],
    queryFn: () => asset && storedUri(asset.name).unwrapOr(null),
  });
  const saved = asset && (typeof uri === 'string' ? { ...asset, uri } : uri);
  return {
    ...useWork((all) => all[mode]),
    saved,
    published,
    outdated: !!saved && !!published && saved.sha256 !== published.sha256,
  };
}
