// Each folder here is what one release left on a phone. Never regenerate one.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { useAlarmStore } from '@/features/alarms/presentation/alarm-store';
import { useMapApp } from '@/features/nearest/presentation/map-app';
import { device } from '../support/fakes/device';
import { renderApp, reopenApp } from '../support/render-app';

function restore(release: string) {
  const folder = join(__dirname, release);
  cpSync(join(folder, 'documents'), device.documents, { recursive: true });
  const stored = JSON.parse(readFileSync(join(folder, 'storage.json'), 'utf8'));
  for (const key of Object.keys(stored)) device.storage.set(key, stored[key]);
}

const RELEASES = ['0.1.0', '0.1.1'];

test.each(RELEASES)('what release %s stored opens whole', async (release) => {
  restore(release);
  await renderApp('/favorites', { installed: false, online: false });
  await screen.findByText('Central');
  expect(screen.getByText(/^Central.*Airport$/)).toBeTruthy();
  expect(screen.getByText(/Red Line|Line R/)).toBeTruthy();
  expect(screen.queryByText(/No longer served/)).toBeNull();
  expect(useAlarmStore.getState().alarms).toMatchObject([
    { state: 'scheduled', leadMin: 5 },
  ]);

  await reopenApp('/lines');
  await screen.findByRole('radio', { name: 'Bus', checked: true });
  await reopenApp('/schedule/central?mode=rail');
  await screen.findByRole('button', { name: 'First 05:16' });
});

test('the advisories and the map app that 0.1.1 stored are kept', async () => {
  restore('0.1.1');
  await renderApp('/settings/advisories', { installed: false, online: false });
  await screen.findByText('Lift out of service');
  expect(screen.getByText('Last updated 14 Oct 2026, 11:55')).toBeTruthy();
  expect(useMapApp.getState().app).toBe('google');
});
