// Each folder here is what one release left on a phone. Never regenerate one.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { useAlarmStore } from '@/features/alarms/presentation/alarm-store';
import { device } from '../support/fakes/device';
import { renderApp, reopenApp } from '../support/render-app';

test.each(['0.1.0'])('what release %s stored opens whole', async (release) => {
  const folder = join(__dirname, release);
  cpSync(join(folder, 'documents'), device.documents, { recursive: true });
  const stored = JSON.parse(readFileSync(join(folder, 'storage.json'), 'utf8'));
  for (const key of Object.keys(stored)) device.storage.set(key, stored[key]);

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
