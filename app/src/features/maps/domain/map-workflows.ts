import type { MapMeta, MapsMeta } from '@offline-transit/timetable/contract';
import type { Mode } from '@offline-transit/timetable/queries';
import { ResultAsync, okAsync } from 'neverthrow';
import { adapterSlot, type Failure, type StateHolder } from '@/core/domain';

export interface MapFiles {
  fetchPublished(): ResultAsync<MapsMeta, Failure>;
  /** Goes on from where an earlier try stopped, and gives the file's name. */
  download(
    mode: Mode,
    meta: MapMeta,
    onProgress: (receivedBytes: number) => void,
  ): ResultAsync<string, Failure>;
  remove(mode: Mode, kept?: string): ResultAsync<void, Failure>;
  /** Null where the file is gone. */
  uri(name: string): ResultAsync<string | null, Failure>;
}

export const mapFiles = adapterSlot<MapFiles>('map files');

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

export function mapWorkflows(
  assets: StateHolder<Record<Mode, MapAsset | null>>,
  published: StateHolder<Partial<MapsMeta>>,
  work: StateHolder<Record<Mode, MapWork>>,
): {
  checkPublished(): ResultAsync<MapsMeta, Failure>;
  /** The earlier picture stays until the newest is whole. */
  downloadMap(mode: Mode): Promise<void>;
  deleteMap(mode: Mode): Promise<void>;
} {
  const checkPublished = (): ResultAsync<MapsMeta, Failure> =>
    mapFiles
      .get()
      .fetchPublished()
      .andTee((maps) => published.setState(maps));

  async function run(
    mode: Mode,
    task: (files: MapFiles) => ResultAsync<void, Failure>,
  ): Promise<void> {
    if (work.getState()[mode].busy) return;
    work.setState({ [mode]: { busy: true } });
    const outcome = await task(mapFiles.get());
    work.setState({
      [mode]: outcome.isErr() ? { failure: outcome.error } : {},
    });
  }

  const save = (
    files: MapFiles,
    mode: Mode,
    meta: MapMeta,
  ): ResultAsync<void, Failure> =>
    files
      .download(mode, meta, (receivedBytes) => {
        const progress = { receivedBytes, totalBytes: meta.sizeBytes };
        work.setState({ [mode]: { busy: true, progress } });
      })
      .andThen((name) => {
        const downloadedAt = new Date().toISOString();
        assets.setState({ [mode]: { ...meta, name, downloadedAt } });
        return files.remove(mode, name);
      });

  return {
    checkPublished,
    downloadMap: (mode) =>
      run(mode, (files) =>
        checkPublished().andThen(({ [mode]: meta }) =>
          meta ? save(files, mode, meta) : okAsync(),
        ),
      ),
    deleteMap: (mode) =>
      run(mode, (files) =>
        files.remove(mode).map(() => assets.setState({ [mode]: null })),
      ),
  };
}
