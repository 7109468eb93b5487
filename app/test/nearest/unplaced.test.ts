import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, reopenApp } from '../support/render-app';

const metro = {
  feeds: [
    {
      trips: ['Quay 13:00 > Lost 13:10 > Zoo 13:20'],
      stops: { Lost: { stop_lat: 0, stop_lon: 0 } },
    },
  ],
};

const UNPLACED = /^The schedule does not say where this stop is/;

test.each([
  ['Quay', true],
  ['Lost', false],
])('%s has directions and places: %s', async (id, placed) => {
  await renderApp(`/station/${id}?mode=bus`, { metro });
  await screen.findByText('Next departures');
  const shown = [/^Walking/, /^Driving/, 'Nearby places', UNPLACED].map(
    (text) => screen.queryByText(text) !== null,
  );
  expect(shown).toEqual([placed, placed, placed, !placed]);
});

test('a stop without a position can be a favourite', async () => {
  await renderApp('/station/Lost?mode=bus', { metro });
  fireEvent.press(
    await screen.findByRole('button', { name: 'Add to Favorites' }),
  );
  await screen.findByText('Saved to Favorites');
  await reopenApp('/favorites');
  fireEvent.press(await screen.findByRole('button', { name: /^Lost/ }));
  expect(await screen.findByText(UNPLACED)).toBeTruthy();
});
