import type { DbMeta } from '@offline-transit/timetable/contract';
import type { Timetable } from '@offline-transit/timetable/queries';
import { create } from 'zustand';

export interface OpenSchedule {
  timetable: Timetable;
  meta: DbMeta;
}

/** The open schedule, or null before the first. Only sync sets it. */
export const useScheduleStore = create<{ schedule: OpenSchedule | null }>(
  () => ({ schedule: null }),
);

function useOpenSchedule(): OpenSchedule {
  const schedule = useScheduleStore((state) => state.schedule);
  if (!schedule) throw new Error('Screens mount only over an open schedule.');
  return schedule;
}

/** The open timetable. A sync replaces it, which renders the caller again. */
export const useTimetable = (): Timetable => useOpenSchedule().timetable;

/** The version, dates and size of the open timetable. */
export const useInstalledMeta = (): DbMeta => useOpenSchedule().meta;
