import type { Mode } from '@offline-transit/timetable/queries';
import { okAsync, type ResultAsync } from 'neverthrow';
import { useCallback, useEffect } from 'react';
import { create } from 'zustand';
import { useInstalledMeta } from '@/core/database';
import { storedUri } from '@/core/download';
import type { Failure } from '@/core/failures';
import { useAnswer } from '@/core/use-answer';
import {
  removeMap,
  saveMap,
  useMapAssets,
  type MapAsset,
} from '../data/map-assets';
import {
  fetchPublishedMaps,
  type MapPicture,
  type PublishedMaps,
} from '../data/published-maps';

interface Work {
  busy?: boolean;
  progress?: { receivedBytes: number; totalBytes: number };
  failure?: Failure;
}

export interface MapState extends Work {
  /** Null without a download; undefined while its file is looked for. */
  saved: (MapAsset & { uri: string }) | null | undefined;
  /** Null where none is published; undefined until the backend has said. */
  published: MapPicture | null | undefined;
  outdated: boolean;
}

const usePublished = create<Partial<PublishedMaps>>(() => ({}));
const useWork = create<Record<Mode, Work>>(() => ({ rail: {}, bus: {} }));

function refreshPublished(): ResultAsync<PublishedMaps, Failure> {
  return fetchPublishedMaps().andTee((maps) => usePublished.setState(maps));
}

async function work(
  mode: Mode,
  task: () => ResultAsync<void, Failure>,
): Promise<void> {
  if (useWork.getState()[mode].busy) return;
  useWork.setState({ [mode]: { busy: true } });
  const outcome = await task();
  useWork.setState({
    [mode]: outcome.isErr() ? { failure: outcome.error } : {},
  });
}

/** Downloads the newest picture, going on from where an earlier try stopped. */
export function downloadMap(mode: Mode): Promise<void> {
  return work(mode, () =>
    refreshPublished().andThen(({ [mode]: picture }) =>
      picture
        ? saveMap(mode, picture, (receivedBytes) => {
            const progress = { receivedBytes, totalBytes: picture.sizeBytes };
            useWork.setState({ [mode]: { busy: true, progress } });
          })
        : okAsync(),
    ),
  );
}

export function deleteMap(mode: Mode): Promise<void> {
  return work(mode, () => removeMap(mode));
}

/** Learns what is published, again after each sync. Offline it stays quiet. */
export function usePublishedCheck(): void {
  const meta = useInstalledMeta();
  useEffect(() => void refreshPublished(), [meta]);
}

export function useMapState(mode: Mode): MapState {
  const asset = useMapAssets((assets) => assets[mode]);
  const published = usePublished((maps) => maps[mode]);
  const found = useAnswer(
    useCallback(async () => {
      const uri = asset && (await storedUri(asset.name).unwrapOr(null));
      return asset && uri ? { ...asset, uri } : null;
    }, [asset]),
  );
  const saved =
    asset &&
    (found.status === 'ready' && !found.stale ? found.value : undefined);
  return {
    ...useWork((all) => all[mode]),
    saved,
    published,
    outdated: !!saved && !!published && saved.sha256 !== published.sha256,
  };
}
