import type { DbMeta } from '@offline-transit/timetable/contract';
import type { Timetable } from '@offline-transit/timetable/queries';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { create } from 'zustand';
import type { OpenSchedule, Schedules } from '@/core/domain';

/** Only sync sets it. */
export const useScheduleStore = create<Schedules>(() => ({ schedule: null }));

function useOpenSchedule(): OpenSchedule {
  const schedule = useScheduleStore((state) => state.schedule);
  if (!schedule) throw new Error('Screens mount only over an open schedule.');
  return schedule;
}

/** The open timetable. A sync replaces it, which renders the caller again. */
export const useTimetable = (): Timetable => useOpenSchedule().timetable;

/** The version, dates and size of the open timetable. */
export const useInstalledMeta = (): DbMeta => useOpenSchedule().meta;

/** Its `data` is null where the timetable holds no such thing. */
export type TimetableQuery<T> = UseQueryResult<T | null>;

/**
 * Reads again after a sync and whenever `key` changes, so give it all that
 * `read` depends on. The old data stays meanwhile.
 */
export function useTimetableQuery<T>(
  key: [name: string, ...unknown[]],
  read: (timetable: Timetable) => Promise<T | undefined>,
): TimetableQuery<T> {
  const { timetable, meta } = useOpenSchedule();
  return useQuery<T | null>({
    queryKey: [...key, meta.sha256],
    queryFn: async () => (await read(timetable)) ?? null,
    placeholderData: keepPreviousData,
  });
}
