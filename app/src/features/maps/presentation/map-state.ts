import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import {
  useInstalledMeta,
  useScheduleStore,
  useStreetsStore,
} from '@/core/database';
import { storedUri } from '@/core/download';
import { settingsStore } from '@/core/settings';
import {
  mapWorkflows,
  type MapAsset,
  type MapAssets,
  type MapWork,
} from '../domain/map-workflows';
import type { MapId, MapOffer, PublishedMaps } from '../domain/published-maps';

export interface MapState<Id extends MapId = MapId> extends MapWork {
  id: Id;
  /** Null without a download; undefined while its file is looked for. */
  saved: (MapAsset<Id> & { uri: string }) | null | undefined;
  /** Null where none is published; undefined until the backend has said. */
  published: MapOffer | null | undefined;
  outdated: boolean;
  /** Its download goes on by itself, once it can. */
  waiting: boolean;
}

export const useAssets = settingsStore<MapAssets>('map-assets', {
  rail: null,
  bus: null,
  streets: null,
  streetsWanted: false,
});
export const usePublished = create<PublishedMaps>(() => ({}));
export const useWork = create<Record<MapId, MapWork>>(() => ({
  rail: {},
  bus: {},
  streets: {},
}));

export const { checkPublished, downloadMap, deleteMap, keepMaps } =
  mapWorkflows({
    assets: useAssets,
    published: usePublished,
    work: useWork,
    schedules: useScheduleStore,
    streets: useStreetsStore,
  });

/** Learns what is published, again after each sync. Offline it stays quiet. */
export function usePublishedCheck(): void {
  const meta = useInstalledMeta();
  useEffect(() => void checkPublished(), [meta]);
}

export function useMapState<Id extends MapId>(id: Id): MapState<Id> {
  const asset = useAssets((assets) => assets[id] as MapAsset<Id> | null);
  const wanted = useAssets(
    (assets) => id === 'streets' && assets.streetsWanted,
  );
  const published = usePublished((maps) => maps[id]);
  const work = useWork((all) => all[id]);
  const { data: uri } = useQuery({
    queryKey: ['map file', asset],
    queryFn: () => asset && storedUri(asset.name).unwrapOr(null),
  });
  const saved = asset && (typeof uri === 'string' ? { ...asset, uri } : uri);
  return {
    ...work,
    id,
    saved,
    published,
    outdated: !!saved && !!published && saved.sha256 !== published.sha256,
    waiting: wanted && !work.busy,
  };
}
