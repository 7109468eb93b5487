import { err, ok, type Result } from 'neverthrow';
import {
  currentInstant,
  onDevice,
  type Records,
  type StateHolder,
} from '@/core/domain';
import {
  brokenRule,
  isActive,
  isFull,
  isShown,
  type Alarm,
  type Obstacle,
  type Refusal,
  type WantedAlarm,
} from './alarm';
import { sameArrival } from './alarm-journey';
import {
  alarmRecords,
  arm,
  changeAlarms,
  orFailed,
  type AlarmState,
} from './alarm-records';
import { alarmScheduler } from './alarm-scheduler';
import { alarmUpkeep, type AlarmUpkeep } from './alarm-upkeep';

interface AlarmWorkflows extends AlarmUpkeep {
  /**
   * Succeeds only once the device holds the notification and the alarm is
   * saved. `replaced` and any alarm for the same arrival are cancelled then, and
   * stand otherwise.
   */
  setAlarm(
    wanted: WantedAlarm,
    replaced?: Alarm,
  ): Promise<Result<void, Refusal>>;
  /** False where the alarm still stands. */
  cancelAlarm(alarm: Alarm): Promise<boolean>;
  /** Undoes `cancelAlarm`. One whose time came meanwhile is back as missed. */
  restoreAlarm(alarm: Alarm): Promise<Result<void, Refusal>>;
}

const isTwin = (alarm: Alarm, wanted: WantedAlarm): boolean =>
  isShown(alarm, currentInstant()) && sameArrival(alarm, wanted);

async function disarm(records: Records<Alarm>, alarm: Alarm): Promise<void> {
  await records.put({ ...alarm, state: 'cancelled' });
  await alarmScheduler.get().cancel(alarm.id);
}

export function alarmWorkflows(state: StateHolder<AlarmState>): AlarmWorkflows {
  const upkeep = alarmUpkeep(state);
  const { settleAlarms } = upkeep;
  return {
    ...upkeep,

    async setAlarm(wanted, replaced) {
      const scheduler = alarmScheduler.get();
      const givesWay = (alarm: Alarm): boolean =>
        alarm.id === replaced?.id || isTwin(alarm, wanted);
      const check = (alarms: Alarm[]): Refusal | undefined => {
        const others = alarms.filter((alarm) => !givesWay(alarm));
        return brokenRule(wanted, others, currentInstant());
      };
      const ask = (): Promise<Obstacle | undefined> =>
        scheduler.askPermission().then(() => scheduler.obstacle());
      const early =
        check(state.getState().alarms) ??
        (await orFailed(state, onDevice(ask)));
      if (early) return err(early);

      const id = alarmRecords.get().newId();
      const alarm: Alarm = { ...wanted, id, state: 'scheduled' };
      const refusal = await changeAlarms(state, async (records) => {
        // Time has passed while the rider answered the system's question.
        const broken = check(records.saved);
        if (broken) return broken;
        await records.put(alarm);
        await arm(state, alarm);
        for (const old of records.saved.filter(givesWay))
          await disarm(records, old);
        return undefined;
      });
      if (refusal === 'failed') await onDevice(() => scheduler.cancel(id));
      // Permission may be new, and earlier alarms waiting for it.
      await settleAlarms();
      return refusal ? err(refusal) : ok();
    },

    async cancelAlarm(alarm) {
      const outcome = await changeAlarms(state, (records) =>
        disarm(records, alarm),
      );
      if (outcome === 'failed') await settleAlarms();
      return outcome !== 'failed';
    },

    async restoreAlarm(alarm) {
      const refusal = await changeAlarms(state, async ({ saved, put }) => {
        const now = currentInstant();
        if (alarm.arrivalAt <= now) return 'past';
        if (saved.some((each) => isTwin(each, alarm))) return undefined;
        const active = isActive(alarm, now);
        if (active && isFull(saved, now)) return 'tooMany';
        const missed = !active && alarm.state === 'scheduled';
        await put(missed ? { ...alarm, state: 'fired', missed } : alarm);
        return undefined;
      });
      await settleAlarms();
      return refusal ? err(refusal) : ok();
    },
  };
}
