import { settingsStore } from '@/core/settings';
import { device } from '../support/fakes/device';
import { relaunch } from '../support/phone';

const INITIAL = { size: 'small', count: 0 };

beforeEach(relaunch);

test('a setting outlives the app', async () => {
  const store = settingsStore('kept', INITIAL);
  store.setState({ size: 'large' });
  await relaunch();
  expect(store.getState()).toEqual({ size: 'large', count: 0 });
});

test('a store made after launch starts out with its saved value', async () => {
  settingsStore('late', INITIAL).setState({ count: 3 });
  await relaunch();
  expect(settingsStore('late', INITIAL).getState().count).toBe(3);
});

test('a later release that adds a field keeps the saved ones', async () => {
  settingsStore('reshaped', INITIAL).setState({ count: 3 });
  await relaunch();
  const later = settingsStore('reshaped', { ...INITIAL, sound: true });
  expect(later.getState()).toEqual({ size: 'small', count: 3, sound: true });
});

test('a garbled setting falls back, and can be set again', async () => {
  const store = settingsStore('garbled', INITIAL);
  device.storage.set('settings/garbled', '{"state":');
  await relaunch();
  expect(store.getState()).toEqual(INITIAL);

  store.setState({ count: 1 });
  await relaunch();
  expect(store.getState().count).toBe(1);
});
