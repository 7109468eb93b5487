import { DAY } from '@offline-transit/timetable';
import { randomUUID } from 'expo-crypto';
import { err, ok, type Result } from 'neverthrow';
import { create } from 'zustand';
import { withUserDatabase, type UserSql } from '@/core/database';
import { onDevice } from '@/core/failures';
import { currentInstant } from '@/core/time';
import { deleteAlarm, readAlarms, writeAlarm } from '../data/alarm-rows';
import {
  brokenRule,
  isActive,
  ringsAt,
  type Alarm,
  type Obstacle,
  type Refusal,
} from '../domain/alarm';
import { alarmScheduler } from '../domain/alarm-scheduler';

/** How long after its arrival an alarm's row is kept. */
const KEPT_FOR = 7 * DAY;

export const useAlarmStore = create<{
  /** In the order that they ring. */
  alarms: Alarm[];
  /** Why the active ones cannot ring just now. */
  silencedBy?: Obstacle | 'failed';
}>(() => ({ alarms: [] }));

/** Changes the rows in one transaction, and shows them once they are saved. */
async function change<T>(
  work: (sql: UserSql, alarms: Alarm[]) => Promise<T>,
): Promise<Result<T, unknown>> {
  return withUserDatabase(async (sql) => ({
    outcome: await work(sql, await readAlarms(sql)),
    alarms: await readAlarms(sql),
  })).map(({ outcome, alarms }) => {
    useAlarmStore.setState({
      alarms: alarms.sort((a, b) => ringsAt(a) - ringsAt(b)),
    });
    return outcome;
  });
}

function arm(alarm: Alarm): Promise<void> {
  return alarmScheduler
    .get()
    .schedule({ id: alarm.id, at: ringsAt(alarm), ...alarm.message });
}

/** Succeeds only once the device holds the notification and the row is saved. */
export async function setAlarm(
  wanted: Omit<Alarm, 'id' | 'state'>,
): Promise<Result<void, Refusal>> {
  const scheduler = alarmScheduler.get();
  const early = brokenRule(
    wanted,
    useAlarmStore.getState().alarms,
    currentInstant(),
  );
  if (early) return err(early);

  const obstacle = await onDevice(async () => {
    await scheduler.askPermission();
    return scheduler.obstacle();
  }).unwrapOr('failed' as const);
  if (obstacle) return err(obstacle);

  const alarm: Alarm = { ...wanted, id: randomUUID(), state: 'scheduled' };
  const saved = await change(async (sql, others) => {
    // Time has passed while the rider answered the system's question.
    const broken = brokenRule(alarm, others, currentInstant());
    if (broken) return broken;
    await writeAlarm(sql, alarm);
    await arm(alarm);
    return undefined;
  });
  if (saved.isOk() && saved.value) return err(saved.value);
  if (saved.isOk()) {
    // Permission may be new, and earlier alarms waiting for it.
    await settleAlarms();
    return ok();
  }
  await onDevice(() => scheduler.cancel(alarm.id));
  return err('failed');
}

/** False where the alarm still stands. */
export async function cancelAlarm(alarm: Alarm): Promise<boolean> {
  const saved = await change(async (sql) => {
    await writeAlarm(sql, { ...alarm, state: 'cancelled' });
    await alarmScheduler.get().cancel(alarm.id);
  });
  if (saved.isErr()) await settleAlarms();
  return saved.isOk();
}

/**
 * Marks due alarms as fired by the clock, since phones do not always report a
 * delivery. The rest are armed again: a reload or a forced stop forgets them.
 */
export async function settleAlarms(): Promise<void> {
  await change(async (sql, alarms) => {
    const now = currentInstant();
    const active = alarms.filter((alarm) => isActive(alarm, now));
    for (const alarm of alarms) {
      if (alarm.arrivalAt + KEPT_FOR < now) await deleteAlarm(sql, alarm.id);
      else if (alarm.state === 'scheduled' && !active.includes(alarm)) {
        await writeAlarm(sql, { ...alarm, state: 'fired' });
      }
    }
    const silencedBy = await onDevice(async () => {
      if (active.length === 0) return undefined;
      const obstacle = await alarmScheduler.get().obstacle();
      if (!obstacle) await Promise.all(active.map(arm));
      return obstacle;
    }).unwrapOr('failed' as const);
    useAlarmStore.setState({ silencedBy });
  });
}
