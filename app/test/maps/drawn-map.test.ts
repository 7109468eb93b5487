import { screen, waitFor } from '@testing-library/react-native';
import { allowLocation, phone, resetPhone } from '../nearest/fake-location';
import { moveTo, press } from '../nearest/rider';
import { advance, renderApp } from '../support/render-app';
import { tap } from '../support/rider';

jest.mock('expo-location', () =>
  jest.requireActual('../nearest/fake-location'),
);

beforeEach(resetPhone);

const CREDIT = '© OpenStreetMap contributors';

const SCREENS: [name: string, url: string, open?: () => Promise<unknown>][] = [
  ['Nearest', '/stations', () => tap('Nearest')],
  ['Station Info', '/station/central'],
  ['Line Detail', '/line/red'],
  ['Trip', '/schedule/central', () => press(/^Line R to Airport, 12:/)],
  ['Route', '/route?from=central&to=airport', () => press(/^Leaves/)],
  ['Map', '/map', () => tap(/^(Street|Stop) map$/, 'radio')],
];

describe.each(SCREENS)('%s, with no signal', (_, url, open) => {
  async function show(streets: boolean) {
    allowLocation();
    await renderApp(url, { online: false, streets });
    await open?.();
    await waitFor(() => expect(phone.positionWatches.size).toBe(1));
    await moveTo();
    await screen.findByTestId('map-rider');
    await advance();
  }

  test('draws the streets with their credit, and the rider', async () => {
    await show(true);
    expect(await screen.findByTestId('map-streets')).toBeTruthy();
    expect(screen.getByText(CREDIT)).toBeTruthy();
    expect(screen.queryByText(/Streets need a connection/)).toBeNull();
  });

  test('draws the network alone without the street map', async () => {
    await show(false);
    expect(screen.getByTestId('map-lines')).toBeTruthy();
    expect(screen.queryByTestId('map-streets')).toBeNull();
    expect(screen.queryByText(CREDIT)).toBeNull();
  });
});

test('a map neither asks for the location nor follows it unasked', async () => {
  await renderApp('/station/central', { online: false });
  await screen.findByTestId('drawn-map');
  expect(phone.permission.status).toBe('undetermined');
  expect(phone.positionWatches.size).toBe(0);
  expect(screen.queryByTestId('map-rider')).toBeNull();
});

test.each([true, false])(
  'a mode with no stops says so, and offers the other (online: %s)',
  async (online) => {
    const metro = { feeds: [{ trips: ['A 12:10 > B 12:20'] }] };
    await renderApp('/map', { metro, online });
    await tap('Rail', 'radio');
    await tap(/^(Street|Stop) map$/, 'radio');
    expect(await screen.findByText('No rail stops to show')).toBeTruthy();
    await tap('Show Bus');
    expect(await screen.findByTestId(/^(drawn|online)-map$/)).toBeTruthy();
  },
);
