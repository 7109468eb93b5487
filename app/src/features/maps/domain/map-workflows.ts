import { MODES } from '@offline-transit/timetable/queries';
import { errAsync, okAsync } from 'neverthrow';
import type {
  Attempt,
  Failure,
  Schedules,
  StateHolder,
  StreetMaps,
} from '@/core/domain';
import { downloadFile, removeStored, type Progress } from '@/core/download';
import {
  askMaps,
  familyOf,
  isFictional,
  mapFile,
  type MapId,
  type MapOffer,
  type PublishedMaps,
} from './published-maps';
import { replaceStreets, showStreets } from './street-file';

export const MAP_IDS: readonly MapId[] = ['streets', ...MODES];

export type MapAsset<Id extends MapId = MapId> = MapOffer<Id> & {
  /** Its name among the stored files. */
  name: string;
  downloadedAt: string;
};

export type MapAssets = { [Id in MapId]: MapAsset<Id> | null } & {
  /** The rider has asked for the street map, and it has yet to arrive. */
  streetsWanted: boolean;
};

export interface MapWork {
  busy?: boolean;
  progress?: Progress;
  failure?: Failure;
}

export interface MapHolders {
  assets: StateHolder<MapAssets>;
  published: StateHolder<PublishedMaps>;
  work: StateHolder<Record<MapId, MapWork>>;
  schedules: StateHolder<Schedules>;
  streets: StateHolder<StreetMaps>;
}

interface MapWorkflows {
  checkPublished(): Attempt<unknown>;
  /** The earlier map stays until the newest is whole. */
  downloadMap(id: MapId): Promise<void>;
  /** Also calls off a download that waits. */
  deleteMap(id: MapId): Promise<void>;
  /**
   * Deletes the sample's maps under a real metro, opens the stored street map,
   * and goes on with a download of it that was cut short.
   */
  keepMaps(): Promise<void>;
}

/** A download that failed so is worth another try, unasked. */
const PASSING: Failure['kind'][] = [
  'offline',
  'timeout',
  'interrupted',
  'unexpectedReply',
  'server',
];

export function mapWorkflows(holders: MapHolders): MapWorkflows {
  const { assets, published, work, schedules, streets } = holders;
  const want = (id: MapId, streetsWanted: boolean): void => {
    if (id === 'streets') assets.setState({ streetsWanted });
  };

  async function run(id: MapId, task: () => Attempt): Promise<void> {
    if (work.getState()[id].busy) return;
    work.setState({ [id]: { busy: true } });
    const done = await task();
    work.setState({ [id]: done.isErr() ? { failure: done.error } : {} });
  }

  function save(id: MapId, offer: MapOffer): Attempt {
    const file = mapFile(id, offer);
    return downloadFile(file, (progress) =>
      work.setState({ [id]: { busy: true, progress } }),
    )
      .andThrough(() =>
        id === 'streets' ? showStreets(streets, offer) : okAsync(),
      )
      .andThen((name) => {
        const downloadedAt = new Date().toISOString();
        assets.setState({ [id]: { ...offer, name, downloadedAt } });
        return removeStored(file.family, (other) => other === name);
      });
  }

  function download(id: MapId): Attempt {
    want(id, true);
    return askMaps(published, schedules, id)
      .andThen((offer) => (offer ? save(id, offer) : okAsync()))
      .andTee(() => want(id, false))
      .orTee(({ kind }) => want(id, PASSING.includes(kind)));
  }

  function remove(id: MapId): Attempt {
    want(id, false);
    return removeStored(familyOf(id)).map(() => {
      if (id === 'streets') replaceStreets(streets, null);
      assets.setState({ [id]: null });
    });
  }

  /** A file that is whole, yet did not open, stays for another try. */
  const restore = (stored: MapAsset): Attempt =>
    showStreets(streets, stored).orElse((failure) =>
      (failure.cause ? okAsync() : remove('streets')).andThen(() =>
        errAsync(failure),
      ),
    );

  const downloadMap = (id: MapId): Promise<void> => run(id, () => download(id));
  const deleteMap = (id: MapId): Promise<void> => run(id, () => remove(id));
  return {
    checkPublished: () => askMaps(published, schedules, 'streets'),
    downloadMap,
    deleteMap,
    async keepMaps() {
      const { streetsWanted } = assets.getState();
      for (const id of MAP_IDS) {
        const saved = assets.getState()[id];
        if (saved && isFictional(saved, schedules.getState()))
          await deleteMap(id);
      }
      const stored = assets.getState().streets;
      if (stored && !streets.getState().open)
        await run('streets', () => restore(stored));
      if (streetsWanted) await downloadMap('streets');
    },
  };
}
