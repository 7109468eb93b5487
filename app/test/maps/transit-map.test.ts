import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { createElement } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { ZoomableImage } from '@/core/map';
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

async function openStops({ online = true, hasMapsKey = true }) {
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

test('online, a stop’s name stands beside it', async () => {
  await openStops({});
  fireEvent(screen.getByLabelText('Map of lines and stations'), 'mapReady');
  await advance();
  expect(
    screen.getByText('Central', { includeHiddenElements: true }),
  ).toBeTruthy();
});

test('offline, the drawn map takes its place and says why', async () => {
  await openStops({ online: false });
  expect(screen.getByTestId('drawn-map')).toBeTruthy();
  expect(screen.getByText(/Streets need a connection/)).toBeTruthy();
});

test('only Android needs a key for its streets', async () => {
  await openStops({ hasMapsKey: false });
  expect(
    screen.getByTestId(Platform.OS === 'android' ? 'drawn-map' : 'online-map'),
  ).toBeTruthy();
});

test('no map is drawn until the system says whether it is online', async () => {
  Constants.expoConfig!.extra = { hasMapsKey: true };
  await renderApp('/map');
  fireEvent.press(screen.getByText(/^(Street|Stop) map$/));
  expect(screen.queryByTestId(/^(drawn|online)-map$/)).toBeNull();
  await advance();
  await advance();
  expect(screen.getByTestId('online-map')).toBeTruthy();
});

test('what comes on the street map goes after all that stays', async () => {
  const layers = () =>
    screen.UNSAFE_root.findAll(
      ({ type }) => type === Marker || type === Polyline,
    );
  await openStops({});
  const map = screen.getByLabelText('Map of lines and stations');
  fireEvent(map, 'mapReady');
  await advance();
  // The least busy station, which every other would be listed before.
  const { latitude, longitude } = layers().at(-1)!.props.coordinate;
  async function show(delta: number) {
    const region = {
      latitude,
      longitude,
      latitudeDelta: delta,
      longitudeDelta: delta,
    };
    fireEvent(
      screen.UNSAFE_getByType(MapView),
      'regionChangeComplete',
      region,
      {},
    );
    await advance();
    return layers();
  }
  const close = await show(0.004);
  const far = await show(0.1);
  const stayed = close.filter((layer) => far.includes(layer));
  expect(stayed.length).toBeGreaterThan(0);
  expect(far.length).toBeGreaterThan(stayed.length);
  expect(stayed.map((layer) => far.indexOf(layer))).toEqual([...stayed.keys()]);
});

test('Android’s street map is made afresh after its screen was away', async () => {
  await openStops({});
  const streets = () => screen.UNSAFE_queryAllByType(MapView);
  act(() => router.navigate('/lines'));
  expect(streets()).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  act(() => router.navigate('/map'));
  await advance();
  expect(streets()).toHaveLength(1);
});

test.each([
  [4096, 'none'],
  [6000, 'scale'],
])('a picture of %d pixels a side is resized by %s', (side, method) => {
  const picture = {
    uri: 'file:///map.png',
    label: 'Map',
    width: side,
    height: side,
  };
  render(createElement(ZoomableImage, picture));
  expect(screen.getByTestId('zoomable-image').props.resizeMethod).toBe(method);
});
