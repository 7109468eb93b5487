import { statSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { downloadMap } from '@/features/maps/presentation/map-state';
import { backend } from '../support/fakes/backend';
import { device, replaceDevice } from '../support/fakes/device';
import { SAMPLE } from '../support/metro';
import {
  downloadPath,
  downloadedFiles,
  install,
  openStreetMap,
} from '../support/phone';
import { advance, renderApp } from '../support/render-app';

const streetFiles = () =>
  downloadedFiles().filter((name) => name.startsWith('map-streets.'));

async function download(onCall: (call: string) => void) {
  replaceDevice();
  await install(SAMPLE);
  device.onCall = onCall;
  await downloadMap('streets');
}

test('a kill at any write or rename is made good at the next launch, with no tap', async () => {
  const steps: string[] = [];
  await download((call) => steps.push(call));
  const whole = streetFiles();
  const changes = [...steps.keys()].filter((step) =>
    /^(create|write|rename|delete) map-streets/.test(steps[step]),
  );
  const resumed = [];

  for (const step of changes) {
    let count = 0;
    await download(() => count++ === step && (device.killed = true));
    const part = streetFiles().find((name) => name.endsWith('.gz.part'));
    const kept = part ? statSync(downloadPath(part)).size : 0;
    backend.requests = [];
    await renderApp('/lines', { installed: false });
    await advance(100);

    expect(openStreetMap()).not.toBeNull();
    expect(streetFiles()).toEqual(whole);
    screen.unmount();
    for (const { path, range } of backend.requests) {
      if (!path.includes('.sqlite')) continue;
      expect([path, range]).toEqual([
        '/streets/latest.sqlite.gz',
        kept ? `bytes=${kept}-` : null,
      ]);
      if (kept) resumed.push(kept);
    }
  }
  expect(resumed.length).toBeGreaterThan(1);
});
