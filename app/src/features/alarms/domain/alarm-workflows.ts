import { DAY } from '@offline-transit/timetable/time';
import { sortBy } from 'es-toolkit/array/sortBy';
import { err, ok, type Result } from 'neverthrow';
import {
  adapterSlot,
  currentInstant,
  onDevice,
  type Attempt,
  type RecordStore,
  type Records,
  type StateHolder,
} from '@/core/domain';
import {
  brokenRule,
  isActive,
  ringsAt,
  type Alarm,
  type Obstacle,
  type Refusal,
  type WantedAlarm,
} from './alarm';
import { alarmScheduler } from './alarm-scheduler';

/** How long after its arrival an alarm is kept. */
const KEPT_FOR = 7 * DAY;

export const alarmRecords = adapterSlot<RecordStore<Alarm>>('alarms');

export interface AlarmState {
  /** In the order that they ring. */
  alarms: Alarm[];
  /** Why the active ones cannot ring just now. */
  silencedBy?: Obstacle | 'failed';
  /** What was thrown at the latest `failed`. */
  cause?: unknown;
  /** The ids of those handed to the device since the app was opened. */
  armed: ReadonlySet<string>;
}

interface AlarmWorkflows {
  /**
   * Succeeds only once the device holds the notification and the alarm is
   * saved. `replaced` is cancelled then, and stands otherwise.
   */
  setAlarm(
    wanted: WantedAlarm,
    replaced?: Alarm,
  ): Promise<Result<void, Refusal>>;
  /** False where the alarm still stands. */
  cancelAlarm(alarm: Alarm): Promise<boolean>;
  /**
   * Marks due alarms as fired by the clock, since phones do not always report
   * a delivery. The rest are armed again: a reload or a forced stop drops them.
   */
  settleAlarms(): Promise<void>;
}

export function alarmWorkflows(state: StateHolder<AlarmState>): AlarmWorkflows {
  const orFailed = <T>(result: Attempt<T>): Promise<T | 'failed'> =>
    result.orTee(({ cause }) => state.setState({ cause })).unwrapOr('failed');

  function change<T>(
    work: (records: Records<Alarm>) => Promise<T>,
  ): Promise<T | 'failed'> {
    const changed = alarmRecords.get().change(work);
    return orFailed(
      changed.map(({ outcome, saved }) => {
        state.setState({ alarms: sortBy(saved, [ringsAt]) });
        return outcome;
      }),
    );
  }

  async function arm({ id, message, ...timing }: Alarm): Promise<void> {
    const at = ringsAt(timing);
    await alarmScheduler.get().schedule({ id, at, ...message });
    state.setState({ armed: new Set(state.getState().armed).add(id) });
  }

  async function disarm(records: Records<Alarm>, alarm: Alarm): Promise<void> {
    await records.put({ ...alarm, state: 'cancelled' });
    await alarmScheduler.get().cancel(alarm.id);
  }

  async function rearm(waiting: Alarm[]): Promise<Obstacle | undefined> {
    if (waiting.length === 0) return undefined;
    const obstacle = await alarmScheduler.get().obstacle();
    const active = waiting.filter((each) => isActive(each, currentInstant()));
    if (!obstacle) await Promise.all(active.map(arm));
    return obstacle;
  }

  async function settleAlarms(): Promise<void> {
    await change(async ({ saved, put, remove }) => {
      const waiting = saved.filter((alarm) => alarm.state === 'scheduled');
      const silencedBy = await orFailed(onDevice(() => rearm(waiting)));
      state.setState({ silencedBy });

      const now = currentInstant();
      const { needsOpenPage } = alarmScheduler.get();
      const { armed } = state.getState();
      const blocked = !!silencedBy && silencedBy !== 'failed';
      for (const alarm of waiting.filter((each) => !isActive(each, now))) {
        const missed = blocked || (needsOpenPage && !armed.has(alarm.id));
        await put({ ...alarm, state: 'fired', missed });
      }
      for (const { id, arrivalAt } of saved) {
        if (arrivalAt + KEPT_FOR < now) await remove(id);
      }
    });
  }

  return {
    settleAlarms,

    async setAlarm(wanted, replaced) {
      const scheduler = alarmScheduler.get();
      const check = (alarms: Alarm[]): Refusal | undefined => {
        const others = alarms.filter(({ id }) => id !== replaced?.id);
        return brokenRule(wanted, others, currentInstant());
      };
      const ask = (): Promise<Obstacle | undefined> =>
        scheduler.askPermission().then(() => scheduler.obstacle());
      const early =
        check(state.getState().alarms) ?? (await orFailed(onDevice(ask)));
      if (early) return err(early);

      const id = alarmRecords.get().newId();
      const alarm: Alarm = { ...wanted, id, state: 'scheduled' };
      const refusal = await change(async (records) => {
        // Time has passed while the rider answered the system's question.
        const broken = check(records.saved);
        if (broken) return broken;
        await records.put(alarm);
        await arm(alarm);
        if (replaced) await disarm(records, replaced);
        return undefined;
      });
      if (refusal === 'failed') await onDevice(() => scheduler.cancel(id));
      // Permission may be new, and earlier alarms waiting for it.
      await settleAlarms();
      return refusal ? err(refusal) : ok();
    },

    async cancelAlarm(alarm) {
      const outcome = await change((records) => disarm(records, alarm));
      if (outcome === 'failed') await settleAlarms();
      return outcome !== 'failed';
    },
  };
}
