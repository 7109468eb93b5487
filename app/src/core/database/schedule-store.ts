import type { DbMeta } from '@offline-transit/timetable/contract';
import type { Pause, Timetable } from '@offline-transit/timetable/queries';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type QueryClient,
  type QueryFunctionContext,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { create } from 'zustand';
import type { OpenSchedule, Schedules } from '@/core/domain';
import { pauseUntil } from './pause';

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

type Key = [name: string, ...unknown[]];

/** What `useTimetableQuery` takes. */
export type TimetableRead<T> = [
  key: Key,
  read: (timetable: Timetable) => Promise<T | undefined>,
];

const keyIn = ({ meta }: OpenSchedule, key: Key): unknown[] => [
  ...key,
  meta.sha256,
];

/** Time for the screen that an answer was read for to mount. */
const AHEAD_MS = 10_000;

/** Has the answer ready for a screen's first frame. Never fails. */
export function readAhead<T>(
  client: QueryClient,
  schedule: OpenSchedule,
  [key, read]: TimetableRead<T>,
): Promise<void> {
  return client.prefetchQuery({
    queryKey: keyIn(schedule, key),
    queryFn: async () => (await read(schedule.timetable)) ?? null,
    gcTime: AHEAD_MS,
  });
}

function useRead<T>(
  key: Key,
  read:
    | ((
        timetable: Timetable,
        context: QueryFunctionContext,
      ) => Promise<T | undefined>)
    | undefined,
): TimetableQuery<T> {
  const schedule = useOpenSchedule();
  return useQuery<T | null>({
    queryKey: keyIn(schedule, key),
    queryFn: read
      ? async (context) => (await read(schedule.timetable, context)) ?? null
      : skipToken,
    placeholderData: keepPreviousData,
  });
}

/**
 * Reads again after a sync and whenever `key` changes, so give it all that
 * `read` depends on. The old data stays meanwhile.
 */
export function useTimetableQuery<T>(
  ...[key, read]: TimetableRead<T>
): TimetableQuery<T> {
  return useRead(key, (timetable) => read(timetable));
}

/**
 * The same for long work, which awaits `pause` between its steps. A new `key`,
 * or closing the screen, ends it there. It waits while `search` is undefined.
 */
export function useTimetableSearch<T>(
  key: Key,
  search:
    | ((timetable: Timetable, pause: Pause) => Promise<T | undefined>)
    | undefined,
): TimetableQuery<T> {
  const { isFocused } = useNavigation();
  // TanStack Query aborts only those whose signal has been read.
  return useRead(
    key,
    search &&
      ((timetable, { signal }) =>
        search(timetable, pauseUntil(signal, isFocused))),
  );
}
