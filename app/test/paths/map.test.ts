import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Dimensions } from 'react-native';
import { Marker, Polyline } from 'react-native-maps';
import { restReached, restTops } from '@/core/map/rests';
import { advance, renderApp } from '../support/render-app';
import { button, tap } from '../support/rider';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { ...actual.default.expoConfig };
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig },
  };
});

const trips = [
  { calls: 'A 12:10 > B 12:20 > C 12:30', direction_id: 0 },
  { calls: 'A 12:40 > B 12:50', direction_id: 0 },
  { calls: 'A 13:10 > B 13:20 > X 13:30', direction_id: 0 },
  { calls: 'C 14:10 > B 14:20 > A 14:30', direction_id: 1 },
];

async function open(url: string, width = 390) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });
  Constants.expoConfig!.extra = { hasMapsKey: true };
  const routes = { R: { route_color: 'AA0000' } };
  await renderApp(url, { metro: { feeds: [{ trips, routes }] } });
}

async function drawn() {
  await screen.findByTestId('online-map');
  fireEvent(screen.getByLabelText('Map of lines and stations'), 'mapReady');
  await advance();
  const props = (type: typeof Marker | typeof Polyline) =>
    screen.UNSAFE_getAllByType(type as typeof Marker).map((each) => each.props);
  return {
    paths: props(Polyline).map(({ strokeColor }) => strokeColor),
    stops: props(Marker)
      .map(({ title }) => title)
      .sort(),
  };
}

test('Line Detail draws the chosen direction’s branches, and no short working', async () => {
  await open('/line/R');
  expect(await drawn()).toEqual({
    paths: ['#AA0000', '#AA0000'],
    stops: ['A', 'B', 'C', 'X'],
  });
  await tap('To A', 'radio');
  expect(await drawn()).toEqual({ paths: ['#AA0000'], stops: ['A', 'B', 'C'] });
});

test('Trip draws its whole path, and marks the rider’s stop', async () => {
  await open('/schedule/B');
  await tap(/^Line R to X, 13:20/);
  expect(await drawn()).toEqual({
    paths: ['#AA0000'],
    stops: ['A', 'X', 'Your stop'],
  });
});

test('taps on the handle take the panel through its rests', async () => {
  await open('/line/R');
  await tap('Raise the panel over the map');
  await tap('Lower the panel to show the map');
  await tap('Raise the panel halfway');
  await button('Raise the panel over the map');
});

test('a wide window has a column, with no handle', async () => {
  await open('/line/R', 900);
  await screen.findAllByTestId('line-stop');
  expect(screen.queryByRole('button', { name: /the panel/ })).toBeNull();
});

test('a dragged panel comes to the nearest rest, and a flung one goes on', () => {
  const tops = restTops({ height: 800, clear: 50, least: 200, mapShare: 0.25 });
  expect(tops).toEqual([50, 200, 600]);
  expect(restReached(tops, 300, 0)).toBe(1);
  expect(restReached(tops, 300, 1200)).toBe(2);
  expect(restReached(tops, 180, -800)).toBe(0);
});

test('the rests keep their order under a head that fills the window', () => {
  const [high, half, low] = restTops({
    height: 300,
    clear: 20,
    least: 400,
    mapShare: 0.4,
  });
  expect(high < half && half < low).toBe(true);
});
