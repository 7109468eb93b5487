import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useNetworkState } from 'expo-network';
import { Platform } from 'react-native';
import { advance, renderApp } from '../support/render-app';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: {
      ...actual.default,
      expoConfig: { ...actual.default.expoConfig },
    },
  };
});
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  useNetworkState: jest.fn(),
}));

async function openStops({ online = true, hasMapsKey = true }) {
  jest
    .mocked(useNetworkState)
    .mockReturnValue({ isConnected: online, isInternetReachable: online });
  Constants.expoConfig!.extra = { hasMapsKey };
  const app = await renderApp('/map', { online });
  fireEvent.press(screen.getByText(/^(Street|Stop) map$/));
  await advance();
  await advance();
  return app;
}

test('online, stops lie on the street map and open their station', async () => {
  const app = await openStops({});
  expect(screen.queryByTestId('drawn-map')).toBeNull();
  fireEvent(screen.getByLabelText('Map of lines and stations'), 'mapReady');
  await advance();
  fireEvent.press(screen.getByLabelText(/^Central/));
  await advance();
  expect(app.getPathname()).toBe('/station/central');
});

test('offline, the drawn map takes its place and says why', async () => {
  await openStops({ online: false });
  expect(screen.getByTestId('drawn-map')).toBeTruthy();
  expect(screen.getByText(/Streets need a connection/)).toBeTruthy();
});

test('only Android needs a key for its streets', async () => {
  await openStops({ hasMapsKey: false });
  expect(
    screen.getByTestId(Platform.OS === 'android' ? 'drawn-map' : 'street-map'),
  ).toBeTruthy();
});
