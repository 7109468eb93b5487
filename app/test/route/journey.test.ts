import { screen } from '@testing-library/react-native';
import { placed } from '../../../server/test/support/feed';
import { advisory, serve } from '../advisories/served';
import { renderApp } from '../support/render-app';
import { button, tap } from '../support/rider';
import { on, openRoute, rows } from './rider';

const platform = (platform_code: string) => ({
  ...placed(2000),
  stop_name: 'Hub',
  parent_station: 'H',
  platform_code,
});
const feed = {
  stops: {
    ...{ A: placed(0), M: placed(1000), C: placed(3000), D: placed(4000) },
    ...{ H1: platform('1'), H2: platform('2'), W: placed(4000, 200) },
    ...{ H: { ...placed(2000), stop_name: 'Hub', location_type: 1 } },
    E: placed(6000),
  },
  trips: [
    ...on('1', 'A 12:10 > M 12:14 > H1 12:20', 'A 23:50 > M 24:20'),
    { route_id: '2', calls: 'H2 12:27 > C 12:35', block_id: 'b' },
    { route_id: '12', calls: 'C 12:36 > D 12:45', block_id: 'b' },
    ...on('3', 'W 14:00 > E 14:10'),
  ],
  files: {
    'transfers.txt': [
      {
        from_stop_id: 'H',
        to_stop_id: 'H',
        transfer_type: 2,
        min_transfer_time: 300,
      },
    ],
  },
};

test('a change gives its platforms and minutes, and staying aboard is none', async () => {
  await openRoute(feed, 'from=A&to=D');
  await tap(/Line 1, Line 2, Line 12, Change at Hub$/);
  await button('Hub, 12:20, Platform 1');
  await button('Hub, 12:27, Platform 2');
  expect(screen.getAllByText(/to change/)).toHaveLength(1);
  expect(screen.getByText('7 min to change · needs 5 min')).toBeTruthy();
  expect(screen.getByText('Stay on board: continues as line 12')).toBeTruthy();
  expect(screen.getAllByRole('button', { name: /alarm/i })).toHaveLength(2);
});

test('a vehicle that goes on as the same line names it once', async () => {
  const trips = ['A 12:10 > B 12:20', 'B 12:21 > C 12:30'].map((calls) => ({
    calls,
    block_id: 'b',
  }));
  await openRoute({ trips }, 'from=A&to=C');
  expect(rows()[0]).toMatch(/20 minutes, Line R, Stay on board$/);
  expect(screen.getByTestId('journey-row')).toHaveTextContent(/minRStay/);
});

test('a ride unfolds into the stops that it passes', async () => {
  await openRoute(feed, 'from=A&to=D');
  await tap(/^Leaves 12:10/);
  expect(screen.queryByRole('button', { name: 'M, 12:14' })).toBeNull();
  await tap('Line 1 to Hub, 2 stops, 10 min');
  await button('M, 12:14');
});

test('a walk at the end is listed, with the stop that it leads to', async () => {
  await openRoute(feed, 'from=A&to=W');
  await tap(/^Leaves 12:10, arrives 12:48/);
  await button('D, 12:45');
  expect(screen.getByText('Walk 3 min · 200 m')).toBeTruthy();
  await button('W, 12:48');
});

test.each<[string, object, string | undefined]>([
  ['a line', { subjects: [{ routeId: '2' }] }, 'Line 2 · Works'],
  ['the change', { subjects: [{ stopId: 'H2' }] }, 'At Hub · Works'],
  ['a stop stayed aboard at', { subjects: [{ stopId: 'C' }] }, undefined],
  ['another line', { subjects: [{ routeId: '3' }] }, undefined],
  [
    'another day',
    { subjects: [{ routeId: '2' }], activeFrom: '2026-10-16T12:00:00Z' },
    undefined,
  ],
])('an advisory about %s', async (_, changes, text) => {
  serve(advisory('Works', changes));
  await renderApp('/route?from=A&to=D', { metro: { feeds: [feed] } });
  expect(rows()[0]!.endsWith('Advisory')).toBe(!!text);
  await tap(/^Leaves 12:10/);
  expect(screen.queryByTestId('advisory-line')?.props.accessibilityLabel).toBe(
    text && `Advisory, ${text}`,
  );
});

test('an advisory from midnight marks the journey that runs past it', async () => {
  const activeFrom = '2026-10-15T07:00:00Z';
  serve(advisory('Works', { subjects: [{ routeId: '1' }], activeFrom }));
  await renderApp('/route?from=A&to=M', { metro: { feeds: [feed] } });
  expect(rows().map((row) => row.endsWith('Advisory'))).toEqual([false, true]);
});
