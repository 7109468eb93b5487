import { findStops } from '@offline-transit/timetable/queries';
import { handOff, linkOpener } from '@/features/nearest/domain/hand-off';
import { locationSource } from '@/features/nearest/domain/location';
import {
  askAccess,
  watchFix,
} from '@/features/nearest/domain/location-workflows';
import { openFeeds } from '../../../server/test/support/open';
import { holder, log } from './fakes';

describe('locating', () => {
  const sensors = { fix: undefined, heading: undefined };
  const watching = (name) => (hear) => {
    sensors[name] = hear;
    return () => (sensors[name] = undefined);
  };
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
      watchFix: watching('fix'),
      watchHeading: watching('heading'),
    });
  });
  afterEach(() => jest.useRealTimers());

  test('times out, still takes a late fix, and ignores jitter', () => {
    const state = holder({ fix: null });
    const stop = watchFix(state);
    jest.advanceTimersByTime(20_000);
    expect(state.getState()).toEqual({ fix: null, timedOut: true });
    [at(1), at(1.00004)].forEach(sensors.fix);
    sensors.heading(93);
    expect(state.getState()).toMatchObject({ fix: { lat: 1 }, heading: 95 });

    stop();
    expect(sensors).toEqual({});
    expect(state.getState()).toMatchObject({ timedOut: false, heading: null });
  });

  test('forgets a fix that is half an hour old', () => {
    const state = holder({ fix: at(1) });
    jest.advanceTimersByTime(30 * 60_000);
    watchFix(state)();
    expect(state.getState().fix).toBeNull();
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
  });
  expect(tried).toEqual([
    'google.navigation:q=34.125,-118.25&mode=w',
    'geo:34.125,-118.25?q=34.125,-118.25',
  ]);
  expect(opened._unsafeUnwrapErr()).toEqual({ lat: 34.125, lon: -118.25 });
  expect(log).toHaveLength(2);
  expect(log.join()).not.toMatch(/34\.1|118\.2/);
});
