import { DAY } from '@offline-transit/timetable/time';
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
  type WantedAlarm,
} from '../domain/alarm';
import { alarmScheduler } from '../domain/alarm-scheduler';

/** How long after its arrival an alarm's row is kept. */
const KEPT_FOR = 7 * DAY;

export const useAlarmStore = create<{
  /** In the order that they ring. */
  alarms: Alarm[];
  /** Why the active ones cannot ring just now. */
  silencedBy?: Obstacle | 'failed';
  /** The ids of those handed to the device since the app was opened. */
  armed: ReadonlySet<string>;
}>(() => ({ alarms: [], armed: new Set() }));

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

async function arm({ id, message, ...timing }: Alarm): Promise<void> {
  await alarmScheduler.get().schedule({ id, at: ringsAt(timing), ...message });
  useAlarmStore.setState(({ armed }) => ({ armed: new Set(armed).add(id) }));
}

async function disarm(sql: UserSql, alarm: Alarm): Promise<void> {
  await writeAlarm(sql, { ...alarm, state: 'cancelled' });
  await alarmScheduler.get().cancel(alarm.id);
}

/**
 * Succeeds only once the device holds the notification and the row is saved.
 * `replaced` is cancelled then, and stands otherwise.
 */
export async function setAlarm(
  wanted: WantedAlarm,
  replaced?: Alarm,
): Promise<Result<void, Refusal>> {
  const scheduler = alarmScheduler.get();
  const check = (alarms: Alarm[]): Refusal | undefined =>
    brokenRule(
      wanted,
      alarms.filter(({ id }) => id !== replaced?.id),
      currentInstant(),
    );
  const early = check(useAlarmStore.getState().alarms);
  if (early) return err(early);

  const obstacle = await onDevice(async () => {
    await scheduler.askPermission();
    return scheduler.obstacle();
  }).unwrapOr('failed' as const);
  if (obstacle) return err(obstacle);

  const alarm: Alarm = { ...wanted, id: randomUUID(), state: 'scheduled' };
  const saved = await change(async (sql, alarms) => {
    // Time has passed while the rider answered the system's question.
    const broken = check(alarms);
    if (broken) return broken;
    await writeAlarm(sql, alarm);
    await arm(alarm);
    if (replaced) await disarm(sql, replaced);
    return undefined;
  });
  if (saved.isErr()) await onDevice(() => scheduler.cancel(alarm.id));
  // Permission may be new, and earlier alarms waiting for it.
  await settleAlarms();
  const refusal = saved.unwrapOr('failed' as const);
  return refusal ? err(refusal) : ok();
}

/** False where the alarm still stands. */
export async function cancelAlarm(alarm: Alarm): Promise<boolean> {
  const saved = await change((sql) => disarm(sql, alarm));
  if (saved.isErr()) await settleAlarms();
  return saved.isOk();
}

/**
 * Marks due alarms as fired by the clock, since phones do not always report a
 * delivery. The rest are armed again: a reload or a forced stop forgets them.
 */
export async function settleAlarms(): Promise<void> {
  await change(async (sql, alarms) => {
    const scheduler = alarmScheduler.get();
    const waiting = alarms.filter(({ state }) => state === 'scheduled');
    const silencedBy = await onDevice(async () => {
      if (waiting.length === 0) return undefined;
      const obstacle = await scheduler.obstacle();
      const active = waiting.filter((each) => isActive(each, currentInstant()));
      if (!obstacle) await Promise.all(active.map(arm));
      return obstacle;
    }).unwrapOr('failed' as const);
    useAlarmStore.setState({ silencedBy });

    const now = currentInstant();
    const { armed } = useAlarmStore.getState();
    const blocked = !!silencedBy && silencedBy !== 'failed';
    for (const alarm of waiting.filter((each) => !isActive(each, now))) {
      const missed =
        blocked || (scheduler.needsOpenPage && !armed.has(alarm.id));
      await writeAlarm(sql, { ...alarm, state: 'fired', missed });
    }
    for (const { id, arrivalAt } of alarms) {
      if (arrivalAt + KEPT_FOR < now) await deleteAlarm(sql, id);
    }
  });
}
