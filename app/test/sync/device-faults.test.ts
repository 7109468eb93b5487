import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { syncSchedule } from '@/features/sync';
import { backend } from '../support/fakes/backend';
import { device, replaceDevice } from '../support/fakes/device';
import { openConnectionCount } from '../support/fakes/expo-sqlite';
import { metaOf } from '../support/metro';
import {
  downloadedFiles,
  downloadPath,
  openSchedule,
  relaunch,
} from '../support/phone';
import {
  aboutToSync,
  expectInUse,
  expectOnly,
  GZIP,
  HALF,
  nameOf,
  NEW,
  OLD,
  PART,
  rangesAsked,
  sync,
} from './old-and-new';

const SWITCH = 'save installed-schedule';
const wholeFiles = () =>
  downloadedFiles().filter(
    (name) => ![PART, `${nameOf(NEW)}.part`].includes(name),
  );

/** The native calls of a sync that nothing disturbs. */
async function stepsOfSync() {
  const steps: string[] = [];
  device.onCall = (call) => steps.push(call);
  await sync();
  expect(steps).toEqual(
    expect.arrayContaining([
      'receive',
      `write ${PART}`,
      `write ${nameOf(NEW)}.part`,
      `delete ${PART}`,
      'digest',
      `rename ${nameOf(NEW)}.part`,
      `open ${nameOf(NEW)}`,
      SWITCH,
      `delete ${nameOf(OLD)}`,
    ]),
  );
  return steps;
}

async function syncWithFaultAt(step: number, fault: () => void) {
  replaceDevice();
  await aboutToSync();
  let count = 0;
  device.onCall = () => count++ === step && fault();
  return sync();
}

beforeEach(aboutToSync);

test('a kill at any step reopens on one whole schedule', async () => {
  const steps = await stepsOfSync();
  for (const step of steps.keys()) {
    await syncWithFaultAt(step, () => (device.killed = true));
    await relaunch();
    const expected = step > steps.indexOf(SWITCH) ? NEW : OLD;
    await expectInUse(expected);
    expect(wholeFiles()).toEqual([nameOf(expected)]);

    await sync();
    await expectOnly(NEW);
  }
});

test('an error at any step leaves the reported schedule in use', async () => {
  for (const step of (await stepsOfSync()).keys()) {
    const outcome = await syncWithFaultAt(step, () => {
      throw new Error('I/O error');
    });
    const expected = outcome === 'synced' ? NEW : OLD;
    await expectInUse(expected);
    await relaunch();
    await expectInUse(expected);
    expect(wholeFiles()).toEqual([nameOf(expected)]);
  }
});

test('a download goes on from where a kill left it', async () => {
  let writes = 0;
  device.onCall = (call) => {
    if (call.startsWith('write') && ++writes === 3) device.killed = true;
  };
  await sync();
  await relaunch();
  const kept = readFileSync(downloadPath(PART)).length;

  expect(await sync()).toBe('synced');
  expect(rangesAsked()).toEqual([null, `bytes=${kept}-`]);
});

test('under twice the size free, nothing is fetched', async () => {
  device.freeBytes = 2 * metaOf(NEW).sizeBytes - 1;
  expect(await sync()).toBe('lowStorage');
  expect(rangesAsked()).toEqual([]);
  device.freeBytes += 1;
  expect(await sync()).toBe('synced');
});

test.each([
  ['in the download', () => HALF],
  ['in unpacking', () => GZIP.sizeBytes + HALF],
  ['at the switch', () => GZIP.sizeBytes + metaOf(NEW).sizeBytes],
])('a disk that fills %s keeps the old schedule', async (_, room) => {
  device.writableBytes = room();
  expect(await sync()).toBe('storage');
  await expectInUse(OLD);
  await relaunch();
  await expectInUse(OLD);
  expect(wholeFiles()).toEqual([nameOf(OLD)]);

  device.writableBytes = Infinity;
  expect(await sync()).toBe('synced');
  await expectOnly(NEW);
});

test('a screen can finish its queries on the replaced schedule', async () => {
  const { sql } = openSchedule()!.timetable;
  await sync();
  expect(await sql.all('PRAGMA integrity_check')).toEqual([
    { integrity_check: 'ok' },
  ]);
});

test('going back and forth between versions leaks no connection', async () => {
  await sync();
  const open = openConnectionCount();
  for (const metro of [OLD, NEW, OLD]) {
    backend.metro = metro;
    await sync();
    await expectOnly(metro);
  }
  expect(openConnectionCount()).toBe(open);
});

test('two taps on Sync make one download', async () => {
  await Promise.all([syncSchedule(), syncSchedule()]);
  expect(rangesAsked()).toEqual([null]);
  await expectOnly(NEW);
});

test.each([
  ['missing', rmSync],
  ['cut short', (path: string) => truncateSync(path, HALF)],
  [
    'one bit off',
    (path: string) => {
      const bytes = readFileSync(path);
      bytes[HALF]! ^= 1;
      writeFileSync(path, bytes);
    },
  ],
  ['badly recorded', () => device.storage.set('installed-schedule', '{"for')],
])('a schedule that is %s at launch is fetched again', async (_, damage) => {
  damage(downloadPath(nameOf(OLD)));
  expect(await relaunch()).toMatchObject({
    status: 'ready',
    scheduleLost: true,
  });
  expect(openSchedule()).toBeNull();
  expect(downloadedFiles()).toEqual([]);

  backend.metro = OLD;
  await sync();
  await expectOnly(OLD);
});
