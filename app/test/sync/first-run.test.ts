import { rmSync } from 'node:fs';
import { FORMAT_VERSION } from '@offline-transit/timetable/format';
import { fireEvent, screen } from '@testing-library/react-native';
import { backend, json } from '../support/fakes/backend';
import { device } from '../support/fakes/device';
import { downloadPath, downloadedFiles } from '../support/phone';
import { advance, renderApp, reopenApp } from '../support/render-app';
import { FILE, HALF } from './old-and-new';

const DOWNLOAD = 'Download schedule database';
const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));

test('offline, it asks to connect, and Retry offers the download', async () => {
  const app = await renderApp('/', { installed: false, online: false });
  await screen.findByText('Connect once to download schedules');
  expect(screen.queryByText('Stations')).toBeNull();

  backend.online = true;
  await press('Retry');
  await screen.findByText('Fictional sample metro');
  await press(DOWNLOAD);
  await screen.findByText(/Red Line/);
  expect(app.getPathname()).toBe('/lines');
});

test('a real metro is not called fictional', async () => {
  const metro = { feeds: [{ trips: ['A 08:00 > B 08:10'] }] };
  await renderApp('/', { installed: false, metro });
  await screen.findByText('Test Transit');
  expect(screen.queryByText(/Fictional/)).toBeNull();
});

test('a stalled download shows how far it is, and Retry finishes it', async () => {
  await renderApp('/', { installed: false });
  backend.once(FILE, (asked) => backend.file(asked, { stallAfter: HALF }));
  await press(DOWNLOAD);
  await screen.findByText(/^(4\d|50)% · \d+ KB of \d+ KB$/);

  await advance(20_000);
  await screen.findByText(/The download was interrupted/);
  await press('Retry');
  await screen.findByText(/Red Line/);
});

test('low storage says how much is needed', async () => {
  await renderApp('/', { installed: false });
  device.freeBytes = 1000;
  await press(DOWNLOAD);
  expect(await screen.findByText(/Make sure \d+ KB is free/)).toBeVisible();
});

test('a newer format asks for a newer app', async () => {
  backend.routes['/db/meta'] = () => json({ format: FORMAT_VERSION + 1 });
  await renderApp('/', { installed: false });
  await screen.findByText(/Update the app/);
  expect(screen.queryByText(DOWNLOAD)).toBeNull();
});

test('a link opens after the download, and Back leads to Lines', async () => {
  const app = await renderApp('/line/blue', { installed: false });
  await press(DOWNLOAD);
  await screen.findByRole('button', { name: 'Back' });
  expect(app.getPathname()).toBe('/line/blue');
  await press('Back');
  expect(app.getPathname()).toBe('/lines');
});

test('a schedule that is gone leads back to First run', async () => {
  await renderApp('/lines');
  rmSync(downloadPath(), { recursive: true });
  await reopenApp('/lines');
  await screen.findByText('The saved schedule can no longer be read');
  await press(DOWNLOAD);
  expect(await screen.findByText(/Red Line/)).toBeVisible();
});

test('a disk that fails at launch costs no file', async () => {
  await renderApp('/lines');
  const files = downloadedFiles();
  jest.spyOn(device.storage, 'get').mockImplementation(() => {
    throw new Error('I/O error');
  });
  await reopenApp('/lines');
  await screen.findByText('The app could not start');
  expect(downloadedFiles()).toEqual(files);
});
