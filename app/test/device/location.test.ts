import { Dimensions, Linking, Platform } from 'react-native';
import { deviceLocation } from '@/core/data/device-location';
import { phone, resetPhone } from '../nearest/fake-location';
import { relaunch } from '../support/phone';

jest.mock('expo-location', () =>
  jest.requireActual('../nearest/fake-location'),
);

const android = Platform.OS === 'android';

beforeEach(async () => {
  resetPhone();
  await relaunch();
});

test('a grant for one time that has lapsed is no refusal', async () => {
  expect(await deviceLocation.askAccess()).toBe('granted');
  const status = android ? 'denied' : 'undetermined';
  phone.permission = { status, granted: false, canAskAgain: true };
  await relaunch();
  expect(await deviceLocation.readAccess()).toBe('unasked');
});

test('a refusal outlives the app, until a visit to the settings', async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.answer = { status: 'denied', canAskAgain: false };
  await deviceLocation.askAccess();
  await relaunch();
  expect(await deviceLocation.readAccess()).toBe('blocked');

  // The rider picks "Ask every time", which only iOS reports.
  deviceLocation.openSettings!('app');
  if (!android) phone.permission.status = 'undetermined';
  expect(await deviceLocation.readAccess()).toBe(
    android ? 'denied' : 'unasked',
  );
});

describe('the compass', () => {
  function heard(trueHeading: number, accuracy = 3) {
    const hear = jest.fn();
    deviceLocation.watchHeading!(hear);
    phone.headingWatches.forEach((tell) => tell({ trueHeading, accuracy }));
    return hear.mock.lastCall[0];
  }

  test('wraps a heading just west of north', () => {
    expect(heard(-12.5)).toBe(347.5);
  });

  test('says nothing without true north or calibration', () => {
    expect([heard(-1), heard(90, 0)]).toEqual([null, null]);
  });

  test('says nothing on a screen that is turned sideways', () => {
    const upright = Dimensions.get('window');
    const sideways = { ...upright, width: 844, height: 390 };
    jest.spyOn(Dimensions, 'get').mockReturnValueOnce(sideways);
    expect(heard(90)).toBeNull();
  });
});
