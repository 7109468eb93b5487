import { findStops } from '@offline-transit/timetable/queries';
import { handOff, linkOpener } from '@/features/nearest/domain/hand-off';
import { locationSource } from '@/core/location/domain/location';
import {
  askAccess,
  riderFix,
  sharedWatch,
  watchFix,
} from '@/core/location/domain/location-workflows';
import { openFeeds } from '../../../server/test/support/open';
import { holder, log } from './fakes';

describe('locating', () => {
  const gps = new Set();
  const report = (fix) => gps.forEach((hear) => hear(fix));
  const at = (lat: number) => ({
    lat,
    lon: 0,
    accuracyM: 10,
    takenMs: Date.now(),
  });

  beforeEach(() => {
    jest.useFakeTimers();
    locationSource.set({
      askAccess: () => Promise.reject(new Error('No provider')),
      watchFix: (hear) => {
        gps.add(hear);
        return () => gps.delete(hear);
      },
    });
  });
  afterEach(() => jest.useRealTimers());

  test('times out, still takes a late fix, and ignores jitter', () => {
    const state = holder({ latest: null });
    const stop = watchFix(state);
    jest.advanceTimersByTime(20_000);
    expect(state.getState()).toEqual({ latest: null, timedOut: true });
    const first = at(1);
    [first, at(1.00004)].forEach(report);
    expect(state.getState().latest).toBe(first);
    jest.advanceTimersByTime(20_000);
    report(at(1.00004));
    expect(state.getState().latest).toEqual(at(1));

    stop();
    expect(gps.size).toBe(0);
    expect(state.getState().timedOut).toBe(false);
  });

  test('gives no fix that is half an hour old, or no longer allowed', () => {
    const state = { access: 'granted', latest: at(1) };
    expect(riderFix(state)).toBe(state.latest);
    expect(riderFix({ ...state, access: 'blocked' })).toBeNull();
    jest.advanceTimersByTime(30 * 60_000);
    expect(riderFix(state)).toBeNull();
  });

  test('runs one watch, until its last user leaves', () => {
    const watch = sharedWatch(() => watchFix(holder({})));
    const [one, other] = [watch.join(), watch.join()];
    watch.restart();
    one();
    expect(gps.size).toBe(1);
    other();
    watch.restart();
    expect(gps.size).toBe(0);
  });

  test('takes a system that cannot be asked as switched off, and logs why', async () => {
    const state = holder({});
    await askAccess(state);
    expect(state.getState()).toEqual({ access: 'services-off' });
    expect(log).toEqual([expect.stringContaining('No provider')]);
  });
});

test('a hand-off tries each link, and logs no position', async () => {
  const { timetable } = await openFeeds({
    trips: ['A 08:00 > B 08:10'],
    stops: { A: { stop_lat: 34.125, stop_lon: -118.25 } },
  });
  const [stop] = (await findStops(timetable, 'A'))!.stops;
  const tried = [];
  linkOpener.set(async (url) => {
    tried.push(url);
    throw new Error(`Could not open ${url}`);
  });
  const opened = await handOff(timetable, stop, {
    app: 'navigation',
    travel: 'walking',
    mode: 'bus',
  });
  expect(tried).toEqual([
    'google.navigation:q=34.125,-118.25&mode=w',
    'geo:34.125,-118.25?q=34.125,-118.25',
  ]);
  expect(opened._unsafeUnwrapErr()).toEqual({ lat: 34.125, lon: -118.25 });
  expect(log).toHaveLength(2);
  expect(log.join()).not.toMatch(/34\.1|118\.2/);
});
