import {
  MAPS_META,
  type MapMeta,
  type MapsMeta,
} from '@offline-transit/timetable/contract';
import type { Mode } from '@offline-transit/timetable/queries';
import { okAsync } from 'neverthrow';
import {
  fetchJson,
  type Attempt,
  type Failure,
  type StateHolder,
} from '@/core/domain';
import { downloadFile, removeStored } from '@/core/download';

export interface MapAsset extends MapMeta {
  /** Its name among the stored files. */
  name: string;
  downloadedAt: string;
}

export interface MapWork {
  busy?: boolean;
  progress?: { receivedBytes: number; totalBytes: number };
  failure?: Failure;
}

const familyOf = (mode: Mode): string => `map-${mode}`;

export function mapWorkflows(
  assets: StateHolder<Record<Mode, MapAsset | null>>,
  published: StateHolder<Partial<MapsMeta>>,
  work: StateHolder<Record<Mode, MapWork>>,
): {
  checkPublished(): Attempt<MapsMeta>;
  /** The earlier picture stays until the newest is whole. */
  downloadMap(mode: Mode): Promise<void>;
  deleteMap(mode: Mode): Promise<void>;
} {
  const checkPublished = (): Attempt<MapsMeta> =>
    fetchJson('/maps/meta', MAPS_META).andTee((all) => published.setState(all));

  async function run(mode: Mode, task: () => Attempt): Promise<void> {
    if (work.getState()[mode].busy) return;
    work.setState({ [mode]: { busy: true } });
    const done = await task();
    work.setState({ [mode]: done.isErr() ? { failure: done.error } : {} });
  }

  function save(mode: Mode, meta: MapMeta | null): Attempt {
    if (!meta) return okAsync();
    const file = { ...meta, family: familyOf(mode), path: `/maps/${mode}.png` };
    return downloadFile(file, (receivedBytes) => {
      const progress = { receivedBytes, totalBytes: meta.sizeBytes };
      work.setState({ [mode]: { busy: true, progress } });
    }).andThen((name) => {
      const downloadedAt = new Date().toISOString();
      assets.setState({ [mode]: { ...meta, name, downloadedAt } });
      return removeStored(file.family, (other) => other === name);
    });
  }

  const remove = (mode: Mode): Attempt =>
    removeStored(familyOf(mode)).map(() => assets.setState({ [mode]: null }));

  return {
    checkPublished,
    downloadMap: (mode) =>
      run(mode, () => checkPublished().andThen((all) => save(mode, all[mode]))),
    deleteMap: (mode) => run(mode, () => remove(mode)),
  };
}
