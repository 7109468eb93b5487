import { offeredLead } from '@/features/alarms/domain/alarm';
import { alarmRecords } from '@/features/alarms/domain/alarm-records';
import { alarmScheduler } from '@/features/alarms/domain/alarm-scheduler';
import { alarmWorkflows } from '@/features/alarms/domain/alarm-workflows';
import { holder, memoryRecords } from './fakes';

const NOON = 1_800_000_000;
const wanted = {
  line: { id: '1', label: '1', mode: 'rail' },
  to: { id: 'B', name: '86 St', lat: 40.78, lon: -73.95 },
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
    pending: async () => [...rings.keys()],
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
  expect(state().alarms).toMatchObject([{ state: 'fired', missed: false }]);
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

test.each([
  [
    'under new ids',
    { line: { ...wanted.line, id: '9' }, to: { ...wanted.to, id: 'Z' } },
    1,
  ],
  ['under a new name', { to: { ...wanted.to, name: 'Museum' } }, 1],
  ['a minute later', { arrivalAt: wanted.arrivalAt + 60 }, 2],
  [
    'of the bus of that number',
    { line: { id: '9', label: '1', mode: 'bus' } },
    2,
  ],
  [
    'at a namesake across town',
    { to: { ...wanted.to, id: 'Z', lat: 40.62 } },
    2,
  ],
])('a second alarm, for an arrival %s', async (_, other, count) => {
  const { setAlarm } = launch();
  await setAlarm(wanted);
  await setAlarm({ ...wanted, ...other });
  expect(rings.size).toBe(count);
});

test.each([
  [3600, 5],
  [360, 5],
  [359, 4],
  [120, 1],
])(
  '%d s ahead, the lead offered is %d, and holds all minute',
  async (ahead, lead) => {
    const arrivalAt = NOON + ahead;
    expect(offeredLead(arrivalAt, NOON)).toBe(lead);
    passTo(NOON + 59);
    const result = await launch().setAlarm({
      ...wanted,
      arrivalAt,
      leadMin: lead,
    });
    expect(result.isOk()).toBe(true);
  },
);

describe('undoing a cancellation', () => {
  async function cancelled() {
    const app = launch();
    await app.setAlarm(wanted);
    const [alarm] = app.state().alarms;
    await app.cancelAlarm(alarm);
    const undo = async () =>
      (await app.restoreAlarm(alarm)).match(() => 'done', String);
    return { ...app, undo };
  }

  test('arms it again, and once only', async () => {
    const { undo } = await cancelled();
    expect([await undo(), await undo()]).toEqual(['done', 'done']);
    expect([...rings.values()]).toEqual([NOON + 300]);
  });

  test('after its time brings it back as missed', async () => {
    const { undo, state } = await cancelled();
    passTo(NOON + 301);
    expect(await undo()).toBe('done');
    expect(state().alarms).toMatchObject([{ state: 'fired', missed: true }]);
    expect(rings.size).toBe(0);
  });

  test('after its arrival is refused', async () => {
    const { undo } = await cancelled();
    passTo(wanted.arrivalAt);
    expect(await undo()).toBe('past');
  });

  test('leaves alone the same alarm, set again meanwhile', async () => {
    const { undo, setAlarm } = await cancelled();
    await setAlarm({ ...wanted, leadMin: 2 });
    expect(await undo()).toBe('done');
    expect([...rings.values()]).toEqual([NOON + 480]);
  });

  test.each([
    [9, 'done'],
    [10, 'tooMany'],
  ])('beside %d others is %s', async (others, outcome) => {
    const { undo, setAlarm } = await cancelled();
    for (let i = 1; i <= others; i++) {
      await setAlarm({ ...wanted, arrivalAt: wanted.arrivalAt + i * 60 });
    }
    expect([await undo(), rings.size]).toEqual([outcome, 10]);
  });
});

test('the search for strays spares an alarm that is being set', async () => {
  const { setAlarm, cancelStrays } = launch();
  const { schedule } = scheduler;
  let search;
  scheduler.schedule = async (ring) => {
    await schedule(ring);
    search ??= cancelStrays();
    await jest.advanceTimersByTimeAsync(10);
  };
  const cancel = jest.spyOn(scheduler, 'cancel');
  await setAlarm(wanted);
  await search;
  expect(cancel).not.toHaveBeenCalled();
});
