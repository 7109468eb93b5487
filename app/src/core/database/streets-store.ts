import type { Timetable } from '@offline-transit/timetable/queries';
import type { Streets } from '@offline-transit/timetable/streets';
import { create } from 'zustand';
import type { StreetMap, StreetMaps } from '@/core/domain';
import { useTimetableQuery, type TimetableQuery } from './schedule-store';

/** Only the maps feature sets it. */
export const useStreetsStore = create<StreetMaps>(() => ({ open: null }));

/** The open street map. Null without one, and while it opens. */
export const useStreets = (): StreetMap | null =>
  useStreetsStore((state) => state.open);

/** As `useTimetableQuery`, and reads again when the street map changes. */
export function useStreetsQuery<T>(
  key: [name: string, ...unknown[]],
  read: (
    streets: Streets | null,
    timetable: Timetable,
  ) => Promise<T | undefined>,
): TimetableQuery<T> {
  const map = useStreets();
  return useTimetableQuery([...key, map?.sha256], (timetable) =>
    read(map?.streets ?? null, timetable),
  );
}
