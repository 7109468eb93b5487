import { fireEvent, screen } from '@testing-library/react-native';
import { withUserDatabase } from '@/core/database';
import { renderApp, reopenApp } from '../support/render-app';

const run = (query: string) => withUserDatabase((sql) => sql.run(query));

async function starCentral() {
  fireEvent.press(
    await screen.findByRole('button', { name: 'Add to Favorites' }),
  );
}

/** Saves Central, as an earlier schedule with one other value described it. */
async function savedEarlierWith(field: string, value: string) {
  await renderApp('/station/central?mode=rail');
  await starCentral();
  await screen.findByText('Saved to Favorites');
  await run(
    `UPDATE favorite SET json = json_set(json, '$.station.${field}', ${value})`,
  );
}

test('a renumbered station is still the saved one', async () => {
  await savedEarlierWith('id', "'100'");
  await reopenApp('/station/central?mode=rail');
  fireEvent.press(
    await screen.findByRole('button', { name: 'Saved in Favorites' }),
  );
  expect(await screen.findByText('Already saved')).toBeTruthy();
});

test('an id that is reused across town does not open the wrong stop', async () => {
  await savedEarlierWith('lat', '41.5');
  await reopenApp('/favorites');
  expect(await screen.findByText('No longer served')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /^Central/ })).toBeNull();
});

test('a save that fails says so, and leaves the star off', async () => {
  await renderApp('/station/central?mode=rail');
  await run(
    "CREATE TRIGGER refuse BEFORE INSERT ON favorite BEGIN SELECT RAISE(ABORT, 'full'); END",
  );
  await starCentral();
  expect(await screen.findByText(/^Favorites were not changed/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Add to Favorites' })).toBeTruthy();
});
