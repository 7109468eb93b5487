import { createHash } from 'node:crypto';
import { backend } from '@/core/domain';
import { fileStore, sha256 } from '@/core/download/file-store';
import { mapWorkflows } from '@/features/maps/domain/map-workflows';
import { scheduleDevice } from '@/features/sync/domain/schedule-file';
import { restoreSchedule } from '@/features/sync/domain/swap';
import { syncWorkflows } from '@/features/sync/domain/sync-workflows';
import { holder, memoryFiles } from './fakes';

let served, disk, device;

const announced = (text: string) => ({
  sizeBytes: text.length,
  sha256: createHash('sha256').update(text).digest('hex'),
});

function publish(version: string) {
  const [publishedAt, validFrom, validUntil] = Array(3).fill('2027-01-01');
  const meta = { format: 1, version, name: 'Metro', sample: false };
  const dates = { publishedAt, validFrom, validUntil };
  served['/db/meta'] = JSON.stringify({
    ...meta,
    ...dates,
    ...announced(version),
  });
  served['/db/latest.sqlite'] = version;
}

function launch() {
  const [state, schedules] = [
    holder({ status: 'idle' }),
    holder({ schedule: null }),
  ];
  return {
    ...syncWorkflows(state, schedules, holder({})),
    restore: () => restoreSchedule(schedules),
    state: state.getState,
    inUse: () => schedules.getState().schedule?.timetable,
  };
}

const stored = () => [...disk.files.values()].map(String);

beforeEach(() => {
  let record = null;
  served = {};
  disk = memoryFiles();
  device = {
    readRecord: async () => record,
    writeRecord: async (text) => void (record = text),
    connect: async (_, bytes) => ({
      timetable: Buffer.from(bytes).toString(),
      close: async () => {},
    }),
  };
  backend.set({ request: async (path) => new Response(served[path]) });
  fileStore.set(disk);
  sha256.set((bytes) => crypto.subtle.digest('SHA-256', bytes));
  scheduleDevice.set(device);
});

test('a sync replaces the schedule and its file, also for the next launch', async () => {
  const app = launch();
  for (const version of ['first', 'second']) {
    publish(version);
    await app.syncSchedule();
  }
  expect([app.state(), app.inUse(), stored()]).toEqual([
    { status: 'synced' },
    'second',
    ['second'],
  ]);
  const next = launch();
  expect((await next.restore())._unsafeUnwrap()).toBe('opened');
  expect(next.inUse()).toBe('second');
});

describe('a schedule that does not open', () => {
  const cause = new Error('no such column');
  let app;
  beforeEach(async () => {
    app = launch();
    publish('first');
    await app.syncSchedule();
    device.connect = () => Promise.reject(cause);
  });

  test('leaves the one before it in use', async () => {
    publish('second');
    await app.syncSchedule();
    expect(app.state().failure.cause).toBe(cause);
    expect([app.inUse(), stored()]).toEqual(['first', ['first']]);
  });

  test('at launch is not deleted', async () => {
    const failure = (await launch().restore())._unsafeUnwrapErr();
    expect([failure.kind, stored()]).toEqual(['unreadableSchedule', ['first']]);
  });
});

test('a map stays until a newer one is whole', async () => {
  const [assets, work] = [holder({}), holder({ rail: {} })];
  const { downloadMap, deleteMap } = mapWorkflows(assets, holder({}), work);
  function offer(text: string, sent = text) {
    const rail = { ...announced(text), width: 1, height: 1 };
    served = {
      '/maps/meta': JSON.stringify({ rail, bus: null }),
      '/maps/rail.png': sent,
    };
    return downloadMap('rail');
  }
  await offer('old');
  await offer('new', 'bad');
  expect([work.getState().rail, stored()]).toEqual([
    { failure: { kind: 'damagedDownload' } },
    ['old'],
  ]);
  await offer('new');
  expect(stored()).toEqual(['new']);
  await deleteMap('rail');
  expect([assets.getState().rail, stored()]).toEqual([null, []]);
});
