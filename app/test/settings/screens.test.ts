import { screen } from '@testing-library/react-native';
import { backend } from '../support/fakes/backend';
import { device } from '../support/fakes/device';
import { metaOf, REVISED_SAMPLE } from '../support/metro';
import { downloadedFiles } from '../support/phone';
import { renderApp, reopenApp } from '../support/render-app';
import { button, tap } from '../support/rider';

const mapFiles = () => downloadedFiles().filter((name) => /^map/.test(name));
const shownMap = async () =>
  (await screen.findByTestId('zoomable-image')).props.source.uri;

test('a map downloads on its tab, shows offline, and is deleted in Settings', async () => {
  await renderApp('/map');
  await tap(/^Download \(\d+ KB\)/);
  await shownMap();
  backend.online = false;
  await reopenApp('/map');
  expect(await shownMap()).toContain(mapFiles()[0]);
  await tap('Bus', 'radio');
  await button('Download');

  await tap('Settings');
  await tap('Delete: Rail system map');
  await button('Download: Rail system map');
  expect(mapFiles()).toEqual([]);
});

test('after a sync, a newer map replaces the old only once it is whole', async () => {
  await renderApp('/settings');
  await tap('Download: Bus system map');
  await button('Delete: Bus system map');
  const [old] = mapFiles();
  backend.metro = REVISED_SAMPLE;
  await tap('Sync');
  await screen.findByText(`Version ${metaOf(REVISED_SAMPLE).version}`);
  await button('Update: Bus system map');

  await reopenApp('/map');
  await tap('Bus', 'radio');
  backend.once('/maps/bus.png', (asked) =>
    backend.file(asked, { cutAfter: 9000 }),
  );
  await tap('Update');
  await screen.findByText(/^The download was interrupted/);
  expect(await shownMap()).toContain(old);

  await tap('Update');
  expect(await shownMap()).not.toContain(old);
  expect(mapFiles()).toHaveLength(1);
  expect(screen.queryByText('A newer map is available')).toBeNull();
});

test('a map is not fetched without twice its size free', async () => {
  await renderApp('/map');
  device.freeBytes = 1000;
  await tap(/^Download \(/);
  await screen.findByText(/^Storage is low/);
  expect(mapFiles()).toEqual([]);
});
