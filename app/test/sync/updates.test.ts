import { FORMAT_VERSION } from '@offline-transit/timetable/format';
import { fireEvent, screen } from '@testing-library/react-native';
import { backend, json, silence } from '../support/fakes/backend';
import { device } from '../support/fakes/device';
import { metaOf } from '../support/metro';
import {
  advance,
  renderApp,
  reopenApp,
  resumeAfter,
} from '../support/render-app';
import { FILE, NEW, OLD } from './old-and-new';

const MINUTE = 60_000;
const MARKED_GEAR = 'Settings, a newer schedule is available';

const asked = (wanted: string) =>
  backend.requests.filter(({ path }) => path === wanted).length;
const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const version = (metro: typeof OLD) =>
  screen.findByText(`Version ${metaOf(metro).version}`);

describe('unprompted checks', () => {
  test('come at most hourly, mark the gear and download nothing', async () => {
    await renderApp('/lines');
    backend.metro = NEW;
    await resumeAfter(59 * MINUTE);
    await reopenApp('/lines');
    expect(asked('/db/meta')).toBe(0);
    expect(screen.queryByLabelText(MARKED_GEAR)).toBeNull();

    await resumeAfter(MINUTE);
    await screen.findByLabelText(MARKED_GEAR);
    await reopenApp('/lines');
    await screen.findByLabelText(MARKED_GEAR);
    expect([asked('/db/meta'), asked(FILE)]).toEqual([1, 0]);
  });

  test('never hold up a screen, nor report a failure', async () => {
    await renderApp('/lines');
    backend.routes['/db/meta'] = silence;
    jest.setSystemTime(Date.now() + 60 * MINUTE);
    await reopenApp('/settings');
    await version(OLD);
    await advance(10_000);
    expect(asked('/db/meta')).toBe(1);
    expect(screen.queryByText(/too long/)).toBeNull();
  });

  test('do not count a try that found no network', async () => {
    await renderApp('/lines', { online: false });
    await resumeAfter(60 * MINUTE);
    backend.online = true;
    await resumeAfter(MINUTE);
    expect(asked('/db/meta')).toBe(1);
  });

  test('go on after the clock is set back', async () => {
    await renderApp('/lines');
    await resumeAfter(-600 * MINUTE);
    expect(asked('/db/meta')).toBe(1);
  });
});

describe('Settings', () => {
  test('checks, syncs and shows the new version in place', async () => {
    await renderApp('/settings');
    await version(OLD);
    await press('Check for update');
    await screen.findByText('The schedule is up to date');

    backend.metro = NEW;
    await press('Check for update');
    await screen.findByText('A newer schedule is available');
    await press('Sync');
    await screen.findByText('Schedule updated');
    expect(await version(NEW)).toBeVisible();
  });

  test('says why a sync failed, and keeps the version', async () => {
    await renderApp('/settings', { online: false });
    await press('Sync');
    await screen.findByText('No connection. Connect and try again.');
    expect(await version(OLD)).toBeVisible();
  });

  test('asks for a newer app when the format is newer', async () => {
    await renderApp('/settings');
    backend.routes['/db/meta'] = () => json({ format: FORMAT_VERSION + 1 });
    await press('Sync');
    await screen.findByText(/Update the app/);
    await version(OLD);
    expect(asked(FILE)).toBe(0);
  });
});

test('a setting that cannot be saved is reported', async () => {
  await renderApp('/settings');
  device.writableBytes = 0;
  await advance(1000);
  await press('Check for update');
  expect(await screen.findByText(/could not read or save/)).toBeOnTheScreen();
});
