import { mkdirSync, rmSync } from 'node:fs';
import { findStation, planJourneys } from '@offline-transit/timetable/queries';
import { Linking, Platform } from 'react-native';
import { withUserDatabase } from '@/core/database/user-database';
import { deviceAlarms } from '@/features/alarms/data/device-alarms';
import { alarmJourney } from '@/features/alarms/domain/alarm-journey';
import { journeyChange } from '@/features/alarms/domain/journey-change';
import {
  cancelAlarm,
  setAlarm,
  settleAlarms,
  useAlarmStore,
} from '@/features/alarms/presentation/alarm-store';
import { refusalAction } from '@/features/alarms/presentation/refusal-words';
import { syncSchedule } from '@/features/sync';
import { backend } from '../support/fakes/backend';
import { device } from '../support/fakes/device';
import notifee, { AlarmType, centre } from '../support/fakes/notifee';
import { REVISED_SAMPLE, SAMPLE } from '../support/metro';
import { install, openSchedule, quit, relaunch } from '../support/phone';

const android = Platform.OS === 'android';
const message = { title: 'Nearly there', body: 'By the schedule' };
const states = () => useAlarmStore.getState().alarms.map(({ state }) => state);

async function nextRide(toId = 'airport') {
  const { timetable } = openSchedule()!;
  const { journeys } = await planJourneys(timetable, {
    from: (await findStation(timetable, 'central'))!,
    to: (await findStation(timetable, toId))!,
    mode: 'rail',
    leavingAt: Date.now() / 1000 + 3600,
  });
  return alarmJourney({ legs: journeys[0]!.legs.slice(-1), leg: 0 });
}

const set = async (changes = {}) => {
  const result = await setAlarm({
    ...(await nextRide()),
    leadMin: 5,
    message,
    ...changes,
  });
  return result.isOk() ? 'set' : result.error;
};

/** Each is for an arrival of its own. */
const setMany = async (count: number) => {
  const { arrivalAt } = await nextRide();
  return Promise.all(
    Array.from({ length: count }, (_, i) =>
      set({ arrivalAt: arrivalAt + (i + 1) * 60 }),
    ),
  );
};

beforeEach(() => install(SAMPLE));

test('rings exactly at the arrival less the lead, and is fired after a relaunch', async () => {
  const ringsMs = ((await nextRide()).arrivalAt - 300) * 1000;
  expect(await set()).toBe('set');
  const [pending] = centre.pending.values();
  expect(pending).toMatchObject({
    notification: message,
    trigger: {
      timestamp: ringsMs,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  });
  expect([...centre.channels]).toEqual([
    pending!.notification.android!.channelId,
  ]);

  jest.setSystemTime(ringsMs - 1000);
  await settleAlarms();
  expect(states()).toEqual(['scheduled']);
  jest.setSystemTime(ringsMs);
  await relaunch();
  await settleAlarms();
  expect(states()).toEqual(['fired']);
});

test('refuses a past time, and a lead outside 1 to 30', async () => {
  expect(await set({ arrivalAt: Date.now() / 1000 + 300 })).toBe('past');
  expect(await set({ leadMin: 0 })).toBe('lead');
  expect(await set({ leadMin: 31 })).toBe('lead');
  expect(centre.pending.size).toBe(0);
  expect(await set({ leadMin: 1 })).toBe('set');
  expect(await set({ leadMin: 30 })).toBe('set');
});

test('holds ten active alarms, and cancelling one makes room', async () => {
  const outcomes = await setMany(11);
  expect(outcomes.filter((outcome) => outcome !== 'set')).toEqual(['tooMany']);
  expect(centre.pending.size).toBe(10);

  expect(await cancelAlarm(useAlarmStore.getState().alarms[0]!)).toBe(true);
  expect(states()).toContain('cancelled');
  expect(centre.pending.size).toBe(9);
  expect(await set()).toBe('set');
});

test('with notifications denied, sets nothing and opens the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  centre.allowed = false;
  expect(await set()).toBe('notificationsOff');
  expect(states()).toEqual([]);
  refusalAction('notificationsOff')!.onPress();
  expect(centre.settingsOpened).toEqual(android ? ['notifications'] : []);
  expect(openSettings).toHaveBeenCalledTimes(android ? 0 : 1);
});

test('only Android needs exact alarms and an open channel', async () => {
  centre.exactAllowed = false;
  expect(await set()).toBe(android ? 'exactAlarmsOff' : 'set');
  centre.channelBlocked = true;
  expect(await set()).toBe(android ? 'notificationsOff' : 'set');
  expect(states().filter((state) => state === 'scheduled')).toHaveLength(
    centre.pending.size,
  );
});

test('keeps no alarm that the phone failed to schedule', async () => {
  jest
    .spyOn(notifee, 'createTriggerNotification')
    .mockRejectedValueOnce(new Error('refused'));
  expect(await set()).toBe('failed');
  await settleAlarms();
  expect(states()).toEqual([]);
});

test('notices a withdrawn permission, and arms the alarm again once it is back', async () => {
  await set();
  centre.allowed = false;
  centre.pending.clear();
  await settleAlarms();
  expect(useAlarmStore.getState().silencedBy).toBe('notificationsOff');

  centre.allowed = true;
  await settleAlarms();
  expect(useAlarmStore.getState().silencedBy).toBeUndefined();
  expect(centre.pending.size).toBe(1);
});

test('a sync flags only the rides that changed', async () => {
  const rides = [
    await nextRide('airport'),
    await nextRide('university'),
    await nextRide('harbor'),
  ];
  backend.metro = REVISED_SAMPLE;
  await syncSchedule();
  const { timetable } = openSchedule()!;
  const now = Date.now() / 1000;
  const changes = await Promise.all(
    rides.map((ride) => journeyChange(timetable, ride, now)),
  );
  const delays = changes.map(
    (change, index) =>
      change && change.now!.legs[0]!.arrival - rides[index]!.arrivalAt,
  );
  expect(delays).toEqual(
    rides.map(({ line }) => (line.id === 'blue' ? 180 : undefined)),
  );
  expect(new Set(delays).size).toBe(2);

  const kept = rides[delays.indexOf(undefined)]!;
  for (const end of ['departureAt', 'arrivalAt'] as const) {
    expect(
      await journeyChange(timetable, { ...kept, [end]: kept[end] + 60 }, now),
    ).toMatchObject({
      now: { legs: [{ departure: kept.departureAt, arrival: kept.arrivalAt }] },
    });
  }
});

test('the same alarm, asked for twice at once, rings once', async () => {
  expect(await Promise.all([set(), set({ leadMin: 3 })])).toEqual([
    'set',
    'set',
  ]);
  expect(states().sort()).toEqual(['cancelled', 'scheduled']);
  expect(centre.pending.size).toBe(1);
});

describe('at launch', () => {
  const stray = (id: string, at = Date.now() / 1000 + 600) =>
    deviceAlarms.schedule({ id, at, ...message });

  test('a trigger of no alarm, or of a cancelled one, is cancelled', async () => {
    await setMany(2);
    const [cancelled, kept] = useAlarmStore.getState().alarms;
    await cancelAlarm(cancelled!);
    await stray(cancelled!.id);
    await stray('unknown');
    await relaunch();
    expect([...centre.pending.keys()]).toEqual([kept!.id]);
  });

  test('so is one that Android only recorded', async () => {
    centre.exactAllowed = false;
    await stray('unknown');
    await relaunch();
    expect(await notifee.getTriggerNotificationIds()).toEqual([]);
  });

  test('so is one on a phone that has lost all that it stored', async () => {
    await set();
    quit();
    rmSync(device.documents, { recursive: true });
    mkdirSync(device.documents);
    device.storage.clear();
    await relaunch();
    expect([openSchedule(), centre.pending.size]).toEqual([null, 0]);
  });

  test('none is cancelled where the alarms cannot be read', async () => {
    await set();
    await withUserDatabase((sql) => sql.run("UPDATE alarm SET json = '{'"));
    expect(await relaunch()).toMatchObject({ status: 'ready' });
    expect(useAlarmStore.getState().cause).toBeDefined();
    expect(centre.pending.size).toBe(1);
  });
});

describe('replacing an alarm', () => {
  const first = () => useAlarmStore.getState().alarms[0]!;
  const replace = async () =>
    setAlarm({ ...(await nextRide()), leadMin: 2, message }, first());

  test('needs no room of its own', async () => {
    await setMany(10);
    const { id } = first();
    expect((await replace()).isOk()).toBe(true);
    expect(centre.pending.size).toBe(10);
    expect(centre.pending.has(id)).toBe(false);
  });

  test.each(['createTriggerNotification', 'cancelNotification'] as const)(
    'leaves the old one standing if %s fails',
    async (call) => {
      await set();
      const old = first();
      jest.spyOn(notifee, call).mockRejectedValueOnce(new Error('refused'));
      expect((await replace()).isErr()).toBe(true);
      expect(useAlarmStore.getState().alarms).toEqual([old]);
      expect([...centre.pending.keys()]).toEqual([old.id]);
    },
  );
});
