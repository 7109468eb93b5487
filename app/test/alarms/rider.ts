import { screen } from '@testing-library/react-native';
import type { FeedSpec } from '../../../server/test/support/feed';
import { centre } from '../support/fakes/notifee';
import { tap } from '../support/rider';

export const running = (...trips: FeedSpec['trips']) => ({
  feeds: [{ trips }],
});

/** That time today, in milliseconds. */
export const clock = (time: string) =>
  Date.parse(`2026-10-14T${time}:00-07:00`);

export const banner = () => screen.findByTestId('alarm-banner');

export const ringTimes = () =>
  [...centre.pending.values()].map(({ trigger }) => trigger.timestamp);

/** Each notification that the phone holds, as its time, title and body. */
export const rings = () =>
  [...centre.pending.values()].map(({ trigger, notification }) => [
    new Date(trigger.timestamp - clock('00:00')).toISOString().slice(11, 16),
    notification.title,
    notification.body,
  ]);

export async function confirmAlarm(
  button: string | RegExp = 'Set arrival alarm',
) {
  await tap(button);
  await tap('Confirm alarm');
}
