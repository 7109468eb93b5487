import type { Instant } from '@offline-transit/timetable/time';
import { adapterSlot } from '@/core/domain';
import type { Message, Obstacle } from './alarm';

export interface Ring extends Message {
  id: string;
  at: Instant;
}

/** The device's local notifications. Any call may reject. */
export interface AlarmScheduler {
  /** True where nothing rings once the app is closed. */
  needsOpenPage: boolean;
  /** Asks for permission, where the system still lets the app ask. */
  askPermission(): Promise<void>;
  obstacle(): Promise<Obstacle | undefined>;
  /** Absent where the app cannot open the settings. */
  openSettings?(obstacle: Obstacle): Promise<void>;
  /** Replaces any ring with the same id. */
  schedule(ring: Ring): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The ids of the rings that it holds, and so has not rung. */
  pending(): Promise<string[]>;
}

export const alarmScheduler = adapterSlot<AlarmScheduler>('alarm scheduler');
