import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  STREETS_FORMAT,
  streetTiles,
} from '@offline-transit/timetable/streets';
import { screen } from '@testing-library/react-native';
import { omit } from 'es-toolkit';
import { deviceStreets } from '@/features/maps/data/device-streets';
import { writePbf } from '../../../server/src/osm/write-pbf';
import { Town, saved } from '../../../server/test/streets/town';
import { backend, json, silence } from '../support/fakes/backend';
import { device } from '../support/fakes/device';
import { openConnectionCount } from '../support/fakes/expo-sqlite';
import { SAMPLE, publishedFolder } from '../support/metro';
import {
  downloadPath,
  downloadedFiles,
  openStreetMap,
  restore,
} from '../support/phone';
import {
  advance,
  renderApp,
  reopenApp,
  resumeAfter,
} from '../support/render-app';
import { button, syncTo, tap } from '../support/rider';

const PLAIN = '/streets/latest.sqlite';
const FILE = `${PLAIN}.gz`;
const META = JSON.parse(
  readFileSync(join(publishedFolder(SAMPLE), 'streets/meta'), 'utf8'),
);
const HALF = META.gzip.sizeBytes >> 1;
const REAL = { feeds: [{ trips: ['A 08:00 > B 08:10'] }] };

const streetFiles = () =>
  downloadedFiles().filter((name) => name.startsWith('map-streets.'));
const ranges = () =>
  backend.requests
    .filter(({ path }) => path === FILE)
    .map(({ range }) => range);
const tick = () =>
  screen.findByRole('checkbox', { name: /^Street map\. \d+ KB/ });
const cutOnce = (fault: object, path = FILE) =>
  backend.once(path, (asked) => backend.file(asked, fault));

async function downloadSchedule() {
  await tap('Download schedule database');
  await screen.findByText(/Red Line/);
  await advance();
}

async function firstRun() {
  await renderApp('/', { installed: false });
  await tick();
  await downloadSchedule();
}

describe('the first run', () => {
  test('offers it ticked, fetches it after the schedule, and opens it offline', async () => {
    await renderApp('/', { installed: false });
    expect(await tick()).toBeChecked();
    await downloadSchedule();
    const files = backend.requests.filter(({ path }) => /sqlite/.test(path));
    expect(files.map(({ path }) => path)).toEqual([
      '/db/latest.sqlite.gz',
      FILE,
    ]);

    backend.online = false;
    await reopenApp('/lines');
    expect(openStreetMap()?.sha256).toBe(META.sha256);
  });

  test('leaves it alone once it is unticked', async () => {
    await renderApp('/', { installed: false });
    await tap(/^Street map/, 'checkbox');
    expect(await tick()).not.toBeChecked();
    await downloadSchedule();
    await reopenApp('/settings');
    await button('Download: Street map');
    expect(ranges()).toEqual([]);
  });

  test.each([
    ['a newer format', () => json({ ...META, format: STREETS_FORMAT + 1 })],
    ['a host without the folder', () => new Response(null, { status: 404 })],
    ['a host that does not answer', silence],
  ])('offers none for %s', async (_, answer) => {
    backend.routes['/streets/meta'] = answer;
    await renderApp('/', { installed: false });
    await button('Download schedule database');
    await advance(100);
    expect(screen.queryByRole('checkbox')).toBeNull();
    await downloadSchedule();
    expect(ranges()).toEqual([]);
  });
});

describe('a download that is cut', () => {
  beforeEach(async () => {
    cutOnce({ cutAfter: HALF });
    await firstRun();
    await screen.findByText(/^The street map is not ready.*by itself/);
    await advance(100);
    expect(openStreetMap()).toBeNull();
  });

  test.each([
    ['at the next launch', () => reopenApp('/lines')],
    ['on resume', () => resumeAfter(1000)],
    ['within a minute', () => advance(60_000)],
    ['on Retry', () => tap('Retry')],
  ])('goes on %s', async (_, prompt) => {
    await prompt();
    expect(ranges()).toEqual([null, `bytes=${HALF}-`]);
    expect(openStreetMap()).not.toBeNull();
  });

  test('waits in Settings, where it can be called off', async () => {
    backend.online = false;
    await reopenApp('/settings');
    await screen.findByText('Will go on by itself');
    await tap('Cancel: Street map');
    backend.online = true;
    await advance(120_000);
    expect([ranges(), streetFiles()]).toEqual([[null], []]);
  });
});

test('a damaged download is not opened, nor fetched again unasked', async () => {
  cutOnce({ flipAt: HALF });
  cutOnce({ flipAt: HALF }, PLAIN);
  await firstRun();
  await screen.findByText(/arrived damaged/);
  await advance(120_000);
  await reopenApp('/settings');
  expect([ranges(), streetFiles(), openStreetMap()]).toEqual([
    [null],
    [],
    null,
  ]);
  await tap('Download: Street map');
  expect(openStreetMap()).not.toBeNull();
});

test('it is not fetched without twice its size free', async () => {
  await renderApp('/settings');
  device.freeBytes = 2 * META.sizeBytes - 1;
  await tap('Download: Street map');
  await screen.findByText(/^Storage is low/);
  expect(ranges()).toEqual([]);
});

test.each([
  ['lost', (path: string) => rmSync(path)],
  [
    'damaged',
    (path: string) => writeFileSync(path, readFileSync(path).reverse()),
  ],
])('a stored file that is %s means no streets', async (_, spoil) => {
  await renderApp('/lines', { streets: true });
  spoil(downloadPath(streetFiles()[0]));
  await reopenApp('/settings');
  await screen.findByText(/^The saved map can no longer be read/);
  expect([openStreetMap(), streetFiles()]).toEqual([null, []]);
  await tap('Download: Street map');
  expect(openStreetMap()).not.toBeNull();
});

test('a whole file that does not open stays for the next launch', async () => {
  await renderApp('/lines', { streets: true });
  const open = jest.spyOn(deviceStreets, 'connect');
  open.mockRejectedValue(new Error('Another format'));
  await reopenApp('/lines');
  await screen.findByText(/Red Line/);
  expect(openStreetMap()).toBeNull();
  open.mockRestore();
  await reopenApp('/lines');
  expect(openStreetMap()).not.toBeNull();
});

test('a reader may finish with a deleted street map, which is then closed', async () => {
  await renderApp('/settings', { streets: true });
  const { streets } = openStreetMap()!;
  const connections = openConnectionCount();
  await tap('Delete: Street map');
  expect([openStreetMap(), streetFiles()]).toEqual([null, []]);
  expect(await streetTiles(streets, streets.bounds, 50)).not.toEqual([]);
  await advance(60_000);
  expect(openConnectionCount()).toBe(connections - 1);
});

test('a newer street map replaces the open one only once it is whole', async () => {
  const streets = saved(writePbf(new Town().way('10,0 10,1000').elements));
  const wider = saved(writePbf(new Town().way('20,0 20,1000').elements));
  await renderApp('/lines', { metro: { ...REAL, streets }, streets: true });
  backend.metro = { ...REAL, streets: wider };
  await reopenApp('/settings');
  const old = openStreetMap()!;
  cutOnce({ cutAfter: 100 });
  await tap('Update: Street map');
  expect(openStreetMap()).toBe(old);
  await tap('Update: Street map');
  expect(openStreetMap()!.sha256).not.toBe(old.sha256);
  expect(streetFiles()).toHaveLength(1);
});

test('a rider of 0.1.1 keeps a system map, and finds the street map in Settings', async () => {
  await renderApp('/settings');
  await tap('Download: Rail system map');
  const { rail } = JSON.parse(device.storage.get('settings/map-assets')!).state;
  restore('0.1.1');
  const state = { rail: omit(rail, ['sample']), bus: null };
  device.storage.set(
    'settings/map-assets',
    JSON.stringify({ state, version: 1 }),
  );
  await reopenApp('/settings');
  await button('Delete: Rail system map');
  await tap('Download: Street map');
  expect(openStreetMap()).not.toBeNull();
});

test('Settings says nothing of streets where none are published', async () => {
  await renderApp('/settings', { metro: REAL });
  await button('Download: Bus system map');
  expect(screen.queryByText('Street map')).toBeNull();
});

describe('under a real metro, the sample’s maps', () => {
  test('are not offered', async () => {
    await renderApp('/lines', { metro: REAL });
    backend.metro = SAMPLE;
    await reopenApp('/settings');
    expect(screen.queryByRole('button', { name: /^Download: / })).toBeNull();
  });

  test('are deleted', async () => {
    await renderApp('/settings', { streets: true });
    await tap('Download: Rail system map');
    await syncTo(REAL);
    expect([openStreetMap(), downloadedFiles().length]).toEqual([null, 1]);
  });
});
