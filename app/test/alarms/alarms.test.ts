import { findStation, planJourneys } from '@offline-transit/timetable/queries';
import { Linking, Platform } from 'react-native';
import { alarmLegOf } from '@/features/alarms/domain/alarm';
import { legChange } from '@/features/alarms/domain/leg-change';
import {
  cancelAlarm,
  setAlarm,
  settleAlarms,
  useAlarmStore,
} from '@/features/alarms/presentation/alarm-store';
import { refusalAction } from '@/features/alarms/presentation/refusal-words';
import { syncSchedule } from '@/features/sync';
import { backend } from '../support/fakes/backend';
import notifee, { AlarmType, centre } from '../support/fakes/notifee';
import { REVISED_SAMPLE, SAMPLE } from '../support/metro';
import { install, openSchedule, relaunch } from '../support/phone';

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
  return alarmLegOf(journeys[0]!.legs.at(-1)!);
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
  const outcomes = await Promise.all(Array.from({ length: 11 }, () => set()));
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
  expect(states()).toHaveLength(centre.pending.size);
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
  const changes = await Promise.all(
    rides.map((ride) => legChange(timetable, ride)),
  );
  const delays = changes.map((change, index) =>
    change?.kind === 'moved'
      ? change.leg.arrival - rides[index]!.arrivalAt
      : change,
  );
  expect(delays).toEqual(
    rides.map(({ line }) => (line.id === 'blue' ? 180 : undefined)),
  );
  expect(new Set(delays).size).toBe(2);

  const kept = rides[delays.indexOf(undefined)]!;
  for (const end of ['departureAt', 'arrivalAt'] as const) {
    expect(
      await legChange(timetable, { ...kept, [end]: kept[end] + 60 }),
    ).toMatchObject({
      kind: 'moved',
      leg: { departure: kept.departureAt, arrival: kept.arrivalAt },
    });
  }
});

describe('replacing an alarm', () => {
  const first = () => useAlarmStore.getState().alarms[0]!;
  const replace = async () =>
    setAlarm({ ...(await nextRide()), leadMin: 2, message }, first());

  test('needs no room of its own', async () => {
    for (let count = 0; count < 10; count++) await set();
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
