import type { Mode, Station } from '@offline-transit/timetable/queries';
import { useTimetableQuery, type TimetableQuery } from '@/core/database';
import { settingsStore } from '@/core/settings';
import {
  recentStations,
  wholeRecents,
  withRecent,
  type Recent,
} from '../domain/recent-stations';

const useRecents = settingsStore<{ recents: Recent[] }>(
  'recent-stations',
  { recents: [] },
  ({ recents }) => ({ recents: wholeRecents(recents) }),
);

export function rememberStation(station: Station): void {
  useRecents.setState(({ recents }) => ({
    recents: withRecent(recents, station),
  }));
}

/** @param without The ids of stations to leave out. */
export function useRecentStations(
  mode: Mode | 'all',
  without: readonly string[],
): TimetableQuery<Station[]> {
  const { recents } = useRecents();
  return useTimetableQuery(['recents', recents, mode, without], (timetable) =>
    recentStations(timetable, recents, mode, without),
  );
}
