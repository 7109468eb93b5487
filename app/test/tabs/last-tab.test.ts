import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { device } from '../support/fakes/device';
import { restore } from '../support/phone';
import { renderApp, reopenApp } from '../support/render-app';
import { tap } from '../support/rider';
import { showTab } from './rider';

async function leaveOnFavorites() {
  await renderApp('/');
  await showTab(/^Favorites/);
  await screen.findByText('No favorites yet');
}

test('the app reopens on the tab last used, and never draws Lines', async () => {
  await leaveOnFavorites();
  const app = await reopenApp('/');
  await screen.findByText('No favorites yet');
  expect(app.getPathname()).toBe('/favorites');
  expect(router.canGoBack()).toBe(false);
  // A tab that has been drawn once stays mounted.
  const hidden = { includeHiddenElements: true };
  expect(screen.queryByText(/Red Line/, hidden)).toBeNull();
});

test('a look at Route from Favorites does not count', async () => {
  await leaveOnFavorites();
  await act(async () => router.navigate('/route?from=central&to=airport'));
  await screen.findAllByTestId('journey-row');
  expect((await reopenApp('/')).getPathname()).toBe('/favorites');
});

test('a link opens what it names, over the tab last used', async () => {
  await leaveOnFavorites();
  const app = await reopenApp('/station/central');
  expect(app.getPathname()).toBe('/station/central');
  await tap('Back');
  expect(app.getPathname()).toBe('/favorites');
  expect((await reopenApp('/stations')).getPathname()).toBe('/stations');
  expect((await reopenApp('/')).getPathname()).toBe('/stations');
});

test('with no tab stored, or an unknown one, it opens on Lines', async () => {
  restore('0.1.1');
  const app = await renderApp('/', { installed: false, online: false });
  expect(app.getPathname()).toBe('/lines');
  const stored = JSON.stringify({ state: { name: 'tickets' }, version: 1 });
  device.storage.set('settings/tab', stored);
  expect((await reopenApp('/')).getPathname()).toBe('/lines');
});
