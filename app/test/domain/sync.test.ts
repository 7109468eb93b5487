import { mapWorkflows } from '@/features/maps/domain/map-workflows';
import { holder } from './fakes';
import {
  announced,
  device,
  launch,
  publish,
  served,
  stored,
  storedVersions,
} from './syncing-app';

test('a sync replaces the schedule and its file, also for the next launch', async () => {
  const app = launch();
  for (const version of ['first', 'second']) {
    publish(version);
    await app.syncSchedule();
  }
  expect([app.state(), app.inUse(), storedVersions()]).toEqual([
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
    expect([app.inUse(), storedVersions()]).toEqual(['first', ['first']]);
  });

  test('at launch is not deleted', async () => {
    const failure = (await launch().restore())._unsafeUnwrapErr();
    expect([failure.kind, storedVersions()]).toEqual([
      'unreadableSchedule',
      ['first'],
    ]);
  });
});

test('a map stays until a newer one is whole', async () => {
  const [assets, work] = [holder({}), holder({ rail: {} })];
  const { downloadMap, deleteMap } = mapWorkflows({
    assets,
    work,
    published: holder({}),
    schedules: holder({ schedule: null }),
    streets: holder({ open: null }),
  });
  function offer(text: string, sent = text) {
    const rail = { ...announced(text), width: 1, height: 1 };
    Object.assign(served, {
      '/maps/meta': JSON.stringify({ rail, bus: null }),
      '/maps/rail.png': sent,
    });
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
