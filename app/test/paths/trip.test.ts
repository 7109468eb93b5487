import { fireEvent, screen } from '@testing-library/react-native';
import type { FeedSpec } from '../../../server/test/support/feed';
import { LIGHT } from '@/core/theme/palette';
import { advisory, serve } from '../advisories/served';
import { centre } from '../support/fakes/notifee';
import { renderApp, resumeAfter } from '../support/render-app';
import { button, syncTo, tap } from '../support/rider';

/** Opens the line's only trip at noon, from its first stop. */
async function openTrip(feed: FeedSpec) {
  await renderApp('/line/R', { metro: { feeds: [feed] } });
  fireEvent.press(
    (await screen.findAllByRole('button', { name: /^First/ }))[0],
  );
  await screen.findAllByTestId('trip-stop');
}

const offered = () =>
  screen
    .queryAllByRole('button', { name: /^Set arrival alarm/ })
    .map(({ props }) => props.accessibilityLabel.split(' for ')[1]);

describe('the arrival alarm', () => {
  const loop = (minute: number) => ({
    trips: [
      [...'ABACBA']
        .map((stop, at) => `${stop} 12:${minute + 6 * at}`)
        .join(' > '),
    ],
  });

  test.each(['B at 12:16', 'A at 12:22', 'B at 12:34', 'A at 12:40'])(
    'rings for %s of a trip that calls twice',
    async (arrival) => {
      await openTrip(loop(10));
      await tap(`Set arrival alarm for ${arrival}`);
      await tap('Confirm alarm');
      expect(await screen.findByTestId('alarm-banner')).toHaveTextContent(
        new RegExp(`Arrives at ${arrival}`),
      );
      const at = Date.parse(`2026-10-14T${arrival.slice(-5)}:00-07:00`);
      const [{ trigger }] = [...centre.pending.values()];
      expect(trigger.timestamp).toBe(at - 5 * 60_000);
    },
  );

  test('stays on the second call when a sync moves the trip', async () => {
    await openTrip(loop(10));
    await tap('Set arrival alarm for B at 12:34');
    await screen.findByText('Arrives at B at 12:34');
    await syncTo({ feeds: [loop(21)] });
    await screen.findByText('Arrives at B at 12:45');
  });

  test('is offered where riders may get off, until it is too late', async () => {
    await openTrip({
      trips: ['A 12:05 > B 12:10 > C 12:15 {drop_off_type=1} > D 12:20'],
    });
    expect(offered()).toEqual(['B at 12:10', 'D at 12:20']);
    await resumeAfter(9 * 60_000);
    expect(offered()).toEqual(['D at 12:20']);
    await resumeAfter(12 * 60_000);
    expect(offered()).toEqual([]);
  });

  test('is not offered for the stops before the rider’s', async () => {
    const trips = ['A 12:05 > B 12:10 > C 12:15 > D 12:20'];
    await renderApp('/schedule/C', { metro: { feeds: [{ trips }] } });
    await tap(/^Line R to D, 12:15/);
    await button('C, 12:15, Your stop');
    expect(offered()).toEqual(['D at 12:20']);
  });
});

test('stops that the vehicle has passed are grey', async () => {
  await openTrip({ trips: ['A 12:04 > B 12:05 > C 12:10'] });
  await resumeAfter(5 * 60_000);
  await button('A, 12:04, left, Your stop');
  expect(screen.getByText('12:04')).toHaveStyle({ color: LIGHT.secondary });
  expect(screen.getByText('12:05')).toHaveStyle({ color: LIGHT.text });
});

test('approximate times have a mark, and one key', async () => {
  await openTrip({ trips: ['A 12:10 > B > C > D 12:40'] });
  expect(screen.getAllByText(/^~12:[23]0$/)).toHaveLength(2);
  screen.getByText('~ marks an approximate time.');
  expect(screen.queryByText(/about/)).toBeNull();
  await button('B, about 12:20');
});

test('the head has the train’s number and access, and each stop only what differs', async () => {
  await openTrip({
    trips: [
      {
        calls: 'A 12:10 > B 12:20 > C 12:30 > D 12:40 > E 12:50',
        trip_short_name: '8841',
        wheelchair_accessible: 2,
      },
    ],
    routes: { R: { route_type: 2 } },
    stops: Object.fromEntries(
      [1, 1, 2, 0, 1].map((wheelchair_boarding, at) => [
        'ABCDE'[at],
        { wheelchair_boarding },
      ]),
    ),
  });
  screen.getByText('Wed 14 Oct · Train 8841 · No wheelchair access');
  screen.getByText('Wheelchair access at 3 of 5 stops');
  const rows = screen.getAllByTestId('trip-stop');
  expect(rows[1]).toHaveTextContent('B12:20');
  expect(rows[1]).toHaveAccessibleName('B, 12:20, Wheelchair access');
  expect(rows[2]).toHaveTextContent('C12:30 · No wheelchair access');
  expect(rows[3]).toHaveAccessibleName('D, 12:40');
});

test('what the feed does not say is not shown', async () => {
  await openTrip({ trips: ['A 12:10 > B 12:20'] });
  expect(screen.queryByText(/wheelchair|approximate|Train/i)).toBeNull();
});

test('an advisory about the line shows', async () => {
  serve(advisory('Detour', { routeIds: ['R'] }));
  await openTrip({ trips: ['A 12:10 > B 12:20'] });
  await button('Advisory, Detour');
});
