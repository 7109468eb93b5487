import { screen } from '@testing-library/react-native';
import { backend, silence } from '../support/fakes/backend';
import { REVISED_SAMPLE } from '../support/metro';
import { advance, renderApp } from '../support/render-app';
import { button, syncTo, tap } from '../support/rider';

/** The longest that a system lets pass between the taps of a double tap. */
const DOUBLE_TAP_MS = 500;

/** Taps a button, and counts those of `others` that a second tap could meet. */
async function afterTap(name: string, others: string | RegExp) {
  await tap(name);
  const met = screen.queryAllByRole('button', { name: others });
  await advance(DOUBLE_TAP_MS);
  return [...met, ...screen.queryAllByRole('button', { name: others })].length;
}

test.each(['Street map', 'Rail system map'])(
  'a second tap undoes neither Download nor Delete: %s',
  async (map) => {
    await renderApp('/settings');
    for (const verb of ['Download', 'Delete']) {
      expect(await afterTap(`${verb}: ${map}`, RegExp(`: ${map}$`))).toBe(0);
    }
    await button(`Download: ${map}`);
  },
);

test('a second tap on Update deletes nothing', async () => {
  await renderApp('/settings');
  await tap('Download: Bus system map');
  await syncTo(REVISED_SAMPLE);
  expect(await afterTap('Update: Bus system map', /: Bus system map$/)).toBe(0);
  await button('Delete: Bus system map');
});

test('a second tap on the first run’s Retry downloads nothing', async () => {
  await renderApp('/', { installed: false, online: false });
  await button('Retry');
  backend.online = true;
  expect(await afterTap('Retry', /./)).toBe(0);
  await button('Download schedule database');
});

test('Sync keeps its place while it downloads', async () => {
  await renderApp('/settings');
  backend.metro = REVISED_SAMPLE;
  backend.once('/db/latest.sqlite.gz', silence);
  await tap('Sync');
  expect(await button('Sync')).toBeDisabled();
});
