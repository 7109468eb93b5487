import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import type { LatLng } from 'react-native-maps';
import { placed } from '../../../server/test/support/feed';
import { on } from '../route/rider';
import { advance, renderApp } from '../support/render-app';
import { tap } from '../support/rider';
import {
  UNSAFE,
  drawnBox,
  holdPhone,
  layOut,
  lines,
  loadMap,
  markers,
  nativeMap,
  panelTop,
  settle,
} from './online-rider';

jest.mock('react-native-maps/src/specs/NativeComponentMapView', () => {
  const fake = jest.requireActual('../support/fakes/native-map');
  return { __esModule: true, default: fake.default, Commands: fake.commands };
});

const [RED, BLUE, GREEN] = ['#C00000', '#0000C0', '#006000'];
const stops = {
  ...{ A: placed(0), M: placed(2000, 300), H: placed(4000) },
  ...{ D: placed(6000, 500), W: placed(6000, 700), X: placed(3000, -900) },
  E: placed(9000),
};
const feed = {
  stops,
  routes: Object.fromEntries(
    [RED, BLUE, GREEN].map((color, index) => [
      index + 1,
      { route_color: color.slice(1) },
    ]),
  ),
  trips: [
    ...on('1', 'A 12:10 > M 12:14 > H 12:20 > E 12:40'),
    ...on('2', 'H 12:27 > D 12:35'),
    ...on('3', 'A 14:00 > X 14:10 > W 14:20'),
  ],
};

const stopAt = ({ latitude, longitude }: LatLng) =>
  Object.entries(stops).find(
    ([, { stop_lat, stop_lon }]) =>
      Math.hypot(+stop_lat - latitude, +stop_lon - longitude) < 1e-4,
  )?.[0];

/** Each line as its colour, or "walk", and the stops that it joins. */
const drawn = () =>
  lines().map(({ strokeColor, lineDashPattern, coordinates }) =>
    [
      lineDashPattern ? 'walk' : strokeColor,
      ...new Set(coordinates.map(stopAt)),
    ].join(' '),
  );

const marked = () =>
  markers()
    .filter(({ title }) => title)
    .map(({ title, coordinate }) => `${title} at ${stopAt(coordinate)}`)
    .sort();

async function openJourney() {
  await renderApp('/route?from=A&to=W', { metro: { feeds: [feed] } });
  await tap(/^Leaves 12:10/);
}

/** The credit is just above `foot`, and the path fills the room above that. */
function expectFramedAbove(foot: number) {
  expect(nativeMap().inner.bottom).toBeCloseTo(foot);
  const { left, right, top, bottom } = drawnBox();
  expect(left).toBeGreaterThan(0);
  expect(right).toBeLessThan(nativeMap().size.width);
  expect(top).toBeGreaterThan(UNSAFE.top);
  expect(top).toBeLessThan(UNSAFE.top + 40);
  expect(bottom).toBeLessThan(foot - 20);
  // A tall map also leaves room for its buttons.
  expect(bottom).toBeGreaterThan(foot - (foot > 500 ? 150 : 60));
}

beforeEach(() => holdPhone(390, 844));

test('each leg is its line’s colour as far as it is ridden, and a walk is dashes', async () => {
  await openJourney();
  await loadMap();
  expect(drawn()).toEqual([`${RED} A M H`, `${BLUE} H D`, 'walk D W']);
  expect(marked()).toEqual(['A at A', 'D at D', 'H at H', 'M at M', 'W at W']);
});

test('a name stands beside its own stop', async () => {
  await openJourney();
  await loadMap();
  const name = screen.UNSAFE_root.find(
    ({ props }) =>
      props.coordinate &&
      props.children?.props.children?.props?.children === 'H',
  );
  const stop = markers().find(({ title }) => title === 'H')!;
  const [a, b] = [name.props, stop].map((each) =>
    nativeMap().project(each.coordinate),
  );
  const apart = Math.hypot(a!.x - b!.x, a!.y - b!.y);
  expect(apart).toBeGreaterThan(8);
  expect(apart).toBeLessThan(25);
});

test('the credit and the path stay above the panel as it moves', async () => {
  await openJourney();
  await loadMap();
  const half = panelTop();
  expectFramedAbove(half);

  // The high rest covers the map, which waits as it was.
  await tap('Raise the panel over the map');
  await settle();
  expectFramedAbove(half);

  await tap('Lower the panel to show the map');
  await settle();
  expect(panelTop()).toBeGreaterThan(half + 200);
  expectFramedAbove(panelTop());

  await tap('Raise the panel halfway');
  await settle();
  expectFramedAbove(half);
});

test('beside the column, they keep clear of the home bar', async () => {
  holdPhone(1180, 820);
  await openJourney();
  await loadMap({ width: 780, height: 820 });
  expectFramedAbove(820 - UNSAFE.bottom);
});

test('a map that the rider has moved stays, until Recentre', async () => {
  await openJourney();
  await loadMap();
  act(() => nativeMap().drag(300));
  await tap('Raise the panel over the map');
  await tap('Lower the panel to show the map');
  await settle();
  expect(drawnBox().left).toBeGreaterThan(390);
  expect(nativeMap().inner.bottom).toBeCloseTo(panelTop());
  await tap(/^Recent/);
  await settle();
  expectFramedAbove(panelTop());
});

test('another journey leaves nothing of the first, and is framed afresh', async () => {
  await openJourney();
  await loadMap();
  act(() => nativeMap().drag(300));
  await tap('Back');
  await tap(/^Leaves 14:00/);
  await loadMap();
  expect(drawn()).toEqual([`${GREEN} A X W`]);
  expect(marked()).toEqual(['A at A', 'W at W', 'X at X']);
  expectFramedAbove(panelTop());
});

test('a map that is made again is not padded before it is ready', async () => {
  await openJourney();
  await loadMap();
  act(() => router.push('/settings'));
  await advance();
  act(() => router.back());
  await layOut();
  await tap('Raise the panel over the map');
  await tap('Lower the panel to show the map');
  if (Platform.OS === 'android') act(() => nativeMap().load());
  await settle();
  expectFramedAbove(panelTop());
});

test('the Map tab frames the network under its header', async () => {
  await renderApp('/map', { metro: { feeds: [feed] } });
  await tap(/^(Street|Stop) map$/, 'radio');
  await loadMap({ width: 390, height: 400 });
  expect(nativeMap().inner.bottom).toBe(400 - UNSAFE.bottom);
  expect(drawnBox().top).toBeGreaterThan(UNSAFE.top + 60);
  expect(drawnBox().top).toBeLessThan(UNSAFE.top + 100);
});
