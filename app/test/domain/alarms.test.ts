import { alarmScheduler } from '@/features/alarms/domain/alarm-scheduler';
import {
  alarmRecords,
  alarmWorkflows,
} from '@/features/alarms/domain/alarm-workflows';
import { holder, memoryRecords } from './fakes';

const NOON = 1_800_000_000;
const wanted = {
  arrivalAt: NOON + 600,
  leadMin: 5,
  message: { title: 'Soon' },
};
const passTo = (at: number) => jest.setSystemTime(at * 1000);

let rings, scheduler;

function launch() {
  const state = holder({ alarms: [], armed: new Set() });
  return { ...alarmWorkflows(state), state: state.getState };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOON * 1000 });
  rings = new Map();
  scheduler = {
    askPermission: async () => {},
    obstacle: async () => undefined,
    schedule: async ({ id, at }) => void rings.set(id, at),
    cancel: async (id) => void rings.delete(id),
  };
  alarmScheduler.set(scheduler);
  alarmRecords.set(memoryRecords());
});

test('an alarm rings at its lead, is then fired, and goes after a week', async () => {
  const { setAlarm, settleAlarms, state } = launch();
  await setAlarm(wanted);
  expect([...rings.values()]).toEqual([NOON + 300]);
  passTo(NOON + 300);
  await settleAlarms();
  expect(state().alarms).toMatchObject([{ state: 'fired', missed: undefined }]);
  passTo(wanted.arrivalAt + 7 * 86_400 + 1);
  await settleAlarms();
  expect(state().alarms).toEqual([]);
});

test('a time that passes while the system asks for permission is refused', async () => {
  scheduler.askPermission = async () => passTo(NOON + 300);
  expect((await launch().setAlarm(wanted))._unsafeUnwrapErr()).toBe('past');
  expect(rings.size).toBe(0);
});

test('a page that was closed at its time has missed the alarm', async () => {
  scheduler.needsOpenPage = true;
  await launch().setAlarm(wanted);
  passTo(NOON + 400);
  const { settleAlarms, state } = launch();
  await settleAlarms();
  expect(state().alarms).toMatchObject([{ state: 'fired', missed: true }]);
});

test('an alarm that the device cannot cancel stands, and the cause is kept', async () => {
  const { setAlarm, cancelAlarm, state } = launch();
  await setAlarm(wanted);
  const cause = new Error('refused');
  scheduler.cancel = () => Promise.reject(cause);
  expect(await cancelAlarm(state().alarms[0])).toBe(false);
  expect(state()).toMatchObject({ cause, alarms: [{ state: 'scheduled' }] });
});
