import type { DbMeta } from '@offline-transit/timetable/contract';
import type { Timetable } from '@offline-transit/timetable/queries';
import type { Streets } from '@offline-transit/timetable/streets';
import type { Attempt } from './failure';

/** Where a workflow leaves its results. In the app it is a zustand store. */
export interface StateHolder<State> {
  getState(): State;
  setState(changes: Partial<State>): void;
  setState(whole: State, replace: true): void;
}

export interface OpenSchedule {
  timetable: Timetable;
  meta: DbMeta;
  /** Never fails. */
  close(): Promise<void>;
}

export interface Schedules {
  /** Null before the first download. */
  schedule: OpenSchedule | null;
  /** Stays open, so that a screen half-way through its queries finishes them. */
  replaced?: OpenSchedule | null;
}

export interface StreetMap {
  streets: Streets;
  sha256: string;
  /** Never fails. */
  close(): Promise<void>;
}

export interface StreetMaps {
  open: StreetMap | null;
}

/** One transaction's view of the rider's records of one kind. */
export interface Records<Item> {
  /** As they were when the transaction began. */
  saved: Item[];
  put(item: Item): Promise<unknown>;
  remove(id: string): Promise<unknown>;
}

export interface RecordStore<Item> {
  newId(): string;
  /** All or nothing, as `withUserDatabase` is. Gives the records after it too. */
  change<T>(
    work: (records: Records<Item>) => Promise<T>,
  ): Attempt<{ outcome: T; saved: Item[] }>;
}
