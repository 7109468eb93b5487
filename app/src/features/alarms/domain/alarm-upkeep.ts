import { DAY } from '@offline-transit/timetable/time';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { currentInstant, onDevice, type StateHolder } from '@/core/domain';
import {
  isActive,
  isShown,
  type Alarm,
  type Message,
  type Obstacle,
} from './alarm';
import { arm, changeAlarms, orFailed, type AlarmState } from './alarm-records';
import { alarmScheduler } from './alarm-scheduler';

/** How long after its arrival an alarm is kept. */
const KEPT_FOR = 7 * DAY;

export interface AlarmUpkeep {
  /**
   * Marks due alarms as fired by the clock, since phones do not always report
   * a delivery, and as missed where they are known not to have rung. The rest
   * are armed again: a reload or a forced stop drops them.
   */
  settleAlarms(): Promise<void>;
  /** Gives each alarm its warning, or else its own message back. */
  warnOf(warningFor: (alarm: Alarm) => Message | undefined): Promise<void>;
  /** Cancels each ring that the device holds for no alarm. */
  cancelStrays(): Promise<void>;
}

/** Keeps the device's rings in step with the stored alarms and the clock. */
export function alarmUpkeep(state: StateHolder<AlarmState>): AlarmUpkeep {
  async function rearm(waiting: Alarm[]): Promise<Obstacle | undefined> {
    if (waiting.length === 0) return undefined;
    const obstacle = await alarmScheduler.get().obstacle();
    const active = waiting.filter((each) => isActive(each, currentInstant()));
    if (!obstacle) await Promise.all(active.map((alarm) => arm(state, alarm)));
    return obstacle;
  }

  const heldRings = (): Promise<string[]> =>
    onDevice(() => alarmScheduler.get().pending()).unwrapOr([]);

  /** Whether a due alarm was dropped while the app was closed. */
  async function wasDropped({ id }: Alarm): Promise<boolean> {
    if (state.getState().armed.has(id)) return false;
    const { needsOpenPage } = alarmScheduler.get();
    return needsOpenPage || (await heldRings()).includes(id);
  }

  async function settleAlarms(): Promise<void> {
    await changeAlarms(state, async ({ saved, put, remove }) => {
      const waiting = saved.filter((alarm) => alarm.state === 'scheduled');
      const silencedBy = await orFailed(
        state,
        onDevice(() => rearm(waiting)),
      );
      state.setState({ silencedBy });

      const now = currentInstant();
      const blocked = !!silencedBy && silencedBy !== 'failed';
      for (const alarm of waiting.filter((each) => !isActive(each, now))) {
        const missed = blocked || (await wasDropped(alarm));
        await put({ ...alarm, state: 'fired', missed });
        // Android would ring it at the next restart, however late.
        if (missed) await onDevice(() => alarmScheduler.get().cancel(alarm.id));
      }
      for (const { id, arrivalAt } of saved) {
        if (arrivalAt + KEPT_FOR < now) await remove(id);
      }
    });
  }

  return {
    settleAlarms,

    async warnOf(warningFor) {
      const isStale = (alarm: Alarm): boolean =>
        !isEqual(warningFor(alarm), alarm.warning);
      if (!state.getState().alarms.some(isStale)) return;
      await changeAlarms(state, async ({ saved, put }) => {
        for (const alarm of saved.filter(isStale)) {
          const warning = warningFor(alarm);
          const warnedAt = warning && (alarm.warnedAt ?? currentInstant());
          await put({ ...alarm, warning, warnedAt });
        }
      });
      await settleAlarms();
    },

    async cancelStrays() {
      const scheduler = alarmScheduler.get();
      const held = await heldRings();
      if (held.length === 0) return;
      // Alarms are armed inside a transaction, so this one sees each that is held.
      await changeAlarms(state, async ({ saved }) => {
        // One that has just fired may be a moment from ringing.
        const kept = saved.filter((alarm) => isShown(alarm, currentInstant()));
        for (const id of held) {
          if (!kept.some((alarm) => alarm.id === id))
            await scheduler.cancel(id);
        }
      });
    },
  };
}
