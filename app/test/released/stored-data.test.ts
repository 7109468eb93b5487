import { screen } from '@testing-library/react-native';
import type { Alarm } from '@/features/alarms/domain/alarm';
import { useAlarmStore } from '@/features/alarms/presentation/alarm-store';
import { useMapApp } from '@/features/nearest/presentation/map-app';
import { centre } from '../support/fakes/notifee';
import { openStreetMap, restore } from '../support/phone';
import { renderApp, reopenApp } from '../support/render-app';
import { button, tap } from '../support/rider';
import { RELEASES } from './releases';

test.each(RELEASES)('what release %s stored opens whole', async (release) => {
  restore(release);
  await renderApp('/favorites', { installed: false, online: false });
  await screen.findByText('Central');
  expect(screen.getByText(/^Central.*Airport$/)).toBeTruthy();
  expect(screen.getByText('R · Red Line')).toBeTruthy();
  expect(screen.queryByText(/No longer served/)).toBeNull();
  expect(useAlarmStore.getState().alarms).toMatchObject([
    {
      state: 'scheduled',
      leadMin: 5,
      // Before 0.2.0, an alarm held no other leg.
      before: release < '0.2' ? [] : [expect.anything()],
      after: [],
    },
  ]);
  expect(await screen.findByTestId('alarm-banner')).toHaveTextContent(
    /^Alarm in .*Arrives at Airport/,
  );
  const [{ id, message }] = useAlarmStore.getState().alarms as [Alarm];
  expect([...centre.pending.values()]).toMatchObject([
    { notification: { id, ...message } },
  ]);

  await reopenApp('/lines');
  await screen.findByRole('radio', { name: 'Bus', checked: true });
  await reopenApp('/schedule/central?mode=rail');
  expect(await screen.findByTestId('day-ends')).toHaveTextContent(
    /^First\s05:16/,
  );
});

test.each(['0.1.1', '0.2.0'])(
  'the advisories and the map app that %s stored are kept',
  async (release) => {
    restore(release);
    await renderApp('/settings/advisories', {
      installed: false,
      online: false,
    });
    await screen.findByText('Lift out of service');
    expect(screen.getByText('Last updated 14 Oct 2026, 11:55')).toBeTruthy();
    expect(useMapApp.getState().app).toBe('google');
  },
);

test('the tab, line filter, maps and recent station that 0.2.0 stored are kept', async () => {
  restore('0.2.0');
  const app = await renderApp('/', { installed: false, online: false });
  const groups = await screen.findAllByTestId('next-group');
  expect(app.getPathname()).toBe('/favorites');
  for (const group of groups) expect(group).toHaveTextContent(/^R/);
  expect(openStreetMap()).not.toBeNull();
  expect(useAlarmStore.getState().alarms[0]!.warning).toBeFalsy();

  await reopenApp('/settings');
  await button('Delete: Rail system map');
  await reopenApp('/route?mode=all');
  await tap(/^From/);
  expect(await screen.findByTestId('recent-stations')).toHaveTextContent(
    /University/,
  );
});
