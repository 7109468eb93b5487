import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { running } from '../alarms/rider';
import { allowLocation, resetPhone } from '../nearest/fake-location';
import { moveTo, rows as nearest, tapNearest } from '../nearest/rider';
import { rows as journeys } from '../route/rider';
import { advance, renderApp } from '../support/render-app';
import { button, tap } from '../support/rider';
import { showTab } from '../tabs/rider';
import { pressBack } from './rider';

jest.mock('expo-location', () =>
  jest.requireActual('../nearest/fake-location'),
);

const onAndroid = Platform.OS === 'android' ? describe : describe.skip;
const metro = running('A 13:00 > B 13:20');
const RAISE = 'Raise the panel over the map';
const LOWER = 'Lower the panel to show the map';

const search = () => screen.getByRole('searchbox');

async function type(text: string) {
  fireEvent.changeText(search(), text);
  await advance();
}

async function open(url: string) {
  act(() => router.push(url));
  await advance();
}

async function openJourney() {
  await renderApp('/route?from=A&to=B', { metro });
  await tap(/^Leaves 13:00/);
}

beforeEach(resetPhone);

onAndroid('Back', () => {
  test.each([
    '/line/R',
    '/station/A',
    '/schedule/A',
    '/settings',
    '/settings/advisories',
    '/alarm',
  ])('goes from a link to %s to the tabs, and then leaves', async (url) => {
    await renderApp(url, { metro });
    expect(await pressBack()).toBe(true);
    expect(screen).toHavePathname('/lines');
    expect(await pressBack()).toBe(false);
  });

  test('goes to the tab before', async () => {
    await renderApp('/lines', { metro });
    await showTab(/^Favorites/);
    await showTab(/^Map/);
    await pressBack();
    expect(screen).toHavePathname('/favorites');
  });

  test.each(['/lines', '/stations'])('clears the search on %s', async (url) => {
    await renderApp(url, { metro });
    await type('zz');
    expect(await pressBack()).toBe(true);
    expect(search()).toHaveDisplayValue('');
    expect(await pressBack()).toBe(false);
  });

  test('brings down the raised panel of a line and of a trip, and then closes them', async () => {
    await renderApp('/schedule/A', { metro });
    await tap(/^13:00/);
    await tap(RAISE);
    await open('/line/R');
    await tap(RAISE);
    for (const path of [/^\/line/, /^\/trip/]) {
      await button(LOWER);
      await pressBack();
      await button(RAISE);
      expect(screen.getPathname()).toMatch(path);
      await pressBack();
    }
    expect(screen).toHavePathname('/schedule/A');
  });

  test('closes a screen whose panel is lowered', async () => {
    await renderApp('/line/R', { metro });
    await tap(RAISE);
    await tap(LOWER);
    await pressBack();
    expect(screen).toHavePathname('/lines');
  });

  test('closes Alarm Setup, a raised panel and the journey, one at a time', async () => {
    await openJourney();
    await tap(RAISE);
    await tap('Set arrival alarm');
    await pressBack();
    await button(LOWER);
    await pressBack();
    await button(RAISE);
    expect(journeys()).toEqual([]);
    await pressBack();
    expect(journeys()).toHaveLength(1);
    expect(await pressBack()).toBe(false);
  });

  test('leaves a journey on another tab alone', async () => {
    await openJourney();
    await showTab(/^Favorites/);
    await pressBack();
    expect(screen).toHavePathname('/route');
    await button('Set arrival alarm');
  });

  test('closes a station, a search, a raised panel and Nearest, one at a time', async () => {
    allowLocation();
    await tapNearest();
    await moveTo();
    await tap(RAISE);
    await type('air');
    await tap(/^Airport/);

    await pressBack();
    expect(search()).toHaveDisplayValue('air');
    await pressBack();
    await button(LOWER);
    await pressBack();
    await button(RAISE);
    expect(nearest()).toHaveLength(5);
    await pressBack();
    expect(nearest()).toEqual([]);
    expect(await pressBack()).toBe(false);
  });
});
