import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { resetPhone } from '../nearest/fake-location';
import { moveTo } from '../nearest/rider';
import { backend } from '../support/fakes/backend';
import { device } from '../support/fakes/device';
import notifee from '../support/fakes/notifee';
import { REVISED_SAMPLE, SAMPLE, metaOf } from '../support/metro';
import { renderApp, reopenApp } from '../support/render-app';
import { tap } from '../support/rider';

jest.mock('expo-location', () =>
  jest.requireActual('../nearest/fake-location'),
);
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

beforeEach(resetPhone);

function failAt(call: RegExp, message: string) {
  device.onCall = (name) => {
    if (call.test(name)) throw new Error(message);
  };
}

async function copied() {
  backend.requests = [];
  await tap('Copy details');
  await screen.findByText(/^Details copied/);
  expect(backend.requests).toEqual([]);
  return jest.mocked(setStringAsync).mock.lastCall![0];
}

test('a query that fails is logged, and its details hold no position', async () => {
  await renderApp('/stations');
  await tap('Nearest');
  failAt(/query/, 'no index near 40.792,-124.1');
  await moveTo();
  await screen.findByText('The schedule could not be read');
  const details = await copied();
  expect(details).toContain(metaOf(SAMPLE).version);
  expect(details).toContain('Error: no index near #,-#');
  expect(device.log).toContainEqual(
    expect.stringMatching(/^Failure \(nearest\): Error: no index/),
  );
  expect([details, ...device.log].join()).not.toMatch(/40\.79|124\.1/);
});

test('a sync that cannot write offers its details, and one without a network does not', async () => {
  await renderApp('/settings', { online: false });
  await tap('Sync');
  await screen.findByText(/^No connection/);
  expect(screen.queryByText('Copy details')).toBeNull();

  Object.assign(backend, { online: true, metro: REVISED_SAMPLE });
  failAt(/^rename/, 'EROFS');
  await tap('Sync');
  expect(await copied()).toContain('EROFS');
});

test('so does a launch that fails', async () => {
  await renderApp('/lines');
  jest.spyOn(device.storage, 'get').mockImplementation(() => {
    throw new Error('EIO');
  });
  await reopenApp('/lines');
  expect(await copied()).toContain('EIO');
});

test('so does a favorite that cannot be saved', async () => {
  await renderApp('/station/central?mode=rail');
  await screen.findByRole('button', { name: 'Add to Favorites' });
  failAt(/query/, 'disk is full');
  await tap('Add to Favorites');
  expect(await copied()).toContain('disk is full');
});

test('so does an alarm that the phone refuses', async () => {
  await renderApp('/route?from=central&to=airport&time=13:00');
  jest
    .spyOn(notifee, 'createChannel')
    .mockRejectedValueOnce(new Error('No channel'));
  await tap(/^Leaves (13|1):0/);
  await tap('Set arrival alarm');
  await tap('Confirm alarm');
  expect(await copied()).toContain('No channel');
});
