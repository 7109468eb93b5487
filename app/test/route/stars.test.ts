import { screen } from '@testing-library/react-native';
import { renderApp, reopenApp } from '../support/render-app';
import { tap } from '../support/rider';

test('a station starred in Rail says so in Bus, and can be saved for Bus instead', async () => {
  await renderApp('/station/central?mode=rail');
  await tap('Add to Favorites');
  await reopenApp('/station/central?mode=bus');
  await tap('Saved in Favorites');
  await screen.findByText('Already saved. It opens in Rail.');
  await tap('Remove');
  await tap('Add to Favorites');

  const app = await reopenApp('/favorites');
  await tap(/^Central/);
  expect(app.getPathnameWithParams()).toBe('/station/central?mode=bus');
});
