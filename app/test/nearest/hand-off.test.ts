import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';
import {
  advance,
  renderApp,
  reopenApp,
  resumeAfter,
} from '../support/render-app';
import { allowLocation, resetPhone } from './fake-location';
import { moveTo, press } from './rider';

jest.mock('expo-location', () => jest.requireActual('./fake-location'));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

const openURL = jest.spyOn(Linking, 'openURL');
const opened = () => openURL.mock.calls.map(([url]) => url);

beforeEach(() => {
  resetPhone();
  openURL.mockReset().mockResolvedValue(true);
});

const ios = Platform.OS === 'ios';
const STATION = '/station/A?mode=rail';
const PLATFORM = '40.79,-124.1';
const ENTRANCE = '40.7905,-124.1';
const at = (lat: number) => ({
  stop_name: 'Hall',
  stop_lat: lat,
  stop_lon: -124.1,
});
const stops = {
  hall: { ...at(40.79), location_type: 1 },
  A: { ...at(40.79), parent_station: 'hall' },
  south: { ...at(40.7898), location_type: 2, parent_station: 'hall' },
  north: { ...at(40.7905), location_type: 2, parent_station: 'hall' },
  arrivals: { ...at(40.7908), parent_station: 'hall' },
  bay1: { ...at(40.7902), parent_station: 'hall', platform_code: '1' },
  bay2: {
    ...at(40.7896),
    stop_name: 'Hall East',
    parent_station: 'hall',
    platform_code: '2',
  },
  B: { ...at(40.7), stop_name: 'End' },
};
const metro = {
  feeds: [
    {
      stops,
      routes: { R: { route_type: 1 }, bus: { route_type: 3 } },
      trips: [
        'A 13:00 > B 13:20',
        { calls: 'B 12:30 > arrivals 12:50', route_id: 'bus' },
        { calls: 'bay1 13:00 > B 13:20', route_id: 'bus' },
        { calls: 'bay2 13:10 > B 13:30', route_id: 'bus' },
      ],
    },
  ],
};
const link = (place: string, mode: string) =>
  ios
    ? `https://maps.apple.com/?daddr=${place}&dirflg=${mode}`
    : `google.navigation:q=${place}&mode=${mode}`;

test('a row opens the platform’s map app with the travel mode', async () => {
  await renderApp('/stations', { metro });
  await press('Nearest');
  await moveTo();
  await press(/^Walk to Hall/);
  await press(/^Drive to Hall/);
  expect(opened()).toEqual([link(ENTRANCE, 'w'), link(PLATFORM, 'd')]);
});

test('a picked bus bay gets the bay, not the rail entrance', async () => {
  await renderApp('/station/hall?mode=bus', { metro });
  fireEvent.press(await screen.findByRole('radio', { name: /Platform 2/ }));
  await press('Walking directions');
  expect(opened()).toEqual([link('40.7896,-124.1', 'w')]);
});

test('a link to one bay names it, and leads to it', async () => {
  await renderApp('/station/bay2?mode=bus', { metro });
  await screen.findByText('Bus · Hall East');
  await press('Walking directions');
  expect(opened()).toEqual([link('40.7896,-124.1', 'w')]);
});

test('with none picked, the nearest bay with departures', async () => {
  allowLocation();
  await renderApp('/station/hall?mode=bus', { metro });
  await screen.findByText('Walking directions');
  await moveTo();
  await press('Walking directions');
  expect(opened()).toEqual([link('40.7902,-124.1', 'w')]);
});

test('a fix that has grown too old chooses no entrance', async () => {
  allowLocation();
  await renderApp(STATION, { metro });
  await screen.findByText('Walking directions');
  await moveTo();
  await press('Walking directions');
  await resumeAfter(31 * 60_000);
  await press('Walking directions');
  expect(opened()).toEqual([link(ENTRANCE, 'w'), link('40.7898,-124.1', 'w')]);
});

test('says when nothing opens, and copies the coordinates', async () => {
  openURL.mockRejectedValue(new Error('No app'));
  await renderApp(STATION, { metro });
  await press('Driving directions');
  expect(opened()).toEqual([
    link(PLATFORM, 'd'),
    ...(ios ? [] : [`geo:${PLATFORM}?q=${PLATFORM}`]),
  ]);
  screen.getByText('No map app could be opened.');
  await press('Copy coordinates');
  expect(setStringAsync).toHaveBeenCalledWith(PLATFORM);
});

test('remembers the choice of map app', async () => {
  await renderApp(STATION, { metro });
  await press(/^Map app/);
  fireEvent.press(screen.getByRole('radio', { name: 'Google Maps' }));
  await advance();
  await reopenApp(STATION);
  await press('Driving directions');
  expect(opened()).toEqual([
    `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(PLATFORM)}&travelmode=driving`,
  ]);
});
