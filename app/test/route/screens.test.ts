import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advance, renderApp, reopenApp } from '../support/render-app';
import { button, syncTo, tap } from '../support/rider';
import { on, trams } from './rider';

// T and U are trams, and R is a bus.
const metro = {
  feeds: [
    {
      routes: trams('T', 'U'),
      trips: [
        ...on('T', 'A 12:10 > B 12:20', 'A 23:50 > B 24:05'),
        ...on('U', 'B 05:00 > C 05:10', 'B 12:25 > C 12:40 {drop_off_type=3}'),
        ...on('R', 'C 13:00 > D 13:10 > A 13:30'),
      ],
    },
  ],
};
const open = (query: string) =>
  renderApp(`/route?${query}`, { metro, online: false });
const legs = () => screen.findAllByTestId('leg');

test('the pickers lead to a journey with a change, and to its legs', async () => {
  await open('');
  for (const [end, name] of [
    ['From', 'A'],
    ['To', 'C'],
  ]) {
    await tap(`${end}, Choose a stop`);
    await screen.findAllByTestId('station-row');
    await tap(new RegExp(`^${name},`));
  }
  await tap(
    'Leaves 12:10, arrives 12:40, 30 minutes, Line T, Line U, Change at B, Ask the driver',
  );
  const [first, second] = await legs();
  expect(first).toHaveTextContent(/^A12:10.*Tto B.*B12:205 min to change/);
  expect(second).toHaveTextContent(/^B12:25.*Uto C.*C12:40 · Ask the driver$/);
  await screen.findByTestId('drawn-map');

  await tap('Set arrival alarm');
  await screen.findByText('Arrives at C at 12:40');
});

test('across midnight the arrival names its day, and a night-long wait is marked', async () => {
  await open('from=A&to=C&time=23:00');
  await screen.findByText('23:50 – 05:10 (Thu)');
  expect(screen.getAllByText(/^Long wait/)).toHaveLength(1);
  expect(screen.getByText('Long wait: 4 h 55 min')).toBeTruthy();
});

test('a journey that leaves the next day is shown under its own date', async () => {
  await open('from=A&to=C&time=23:00');
  fireEvent.press(await screen.findByText('Thu 15 Oct, 12:10 – 12:40'));
  await screen.findByTestId('drawn-map');
  await advance();
  await screen.findByText('Thu 15 Oct · 30 min');
  expect(screen.getByRole('heading', { name: '12:10 – 12:40' })).toBeTruthy();
});

test.each([
  ['from=A&to=A', 'Choose two different stops'],
  ['from=B&to=A', 'No trips found'],
  ['from=A&to=nowhere', 'A stop is no longer in the schedule'],
  ['from=A&to=B&date=2029-01-03', 'No schedule for Wednesday 3 Jan 2029'],
])('%s says "%s"', async (query, reason) => {
  await open(query);
  await screen.findByText(reason);
  expect(screen.queryByTestId('journey-row')).toBeNull();
  expect(screen.queryByText(/^Switch to/)).toBeNull();
});

test('a stop of the other mode offers a switch, where that serves both', async () => {
  await open('from=C&to=D');
  await screen.findByText('D has no rail service');
  await tap('Switch to Bus');
  await button(/^Leaves 13:00/);
  await reopenApp('/route?from=C&to=D');
  await button(/^Leaves 13:00/);
});

test('stops that no one mode joins get no switch and no star, but both modes', async () => {
  await open('from=B&to=D');
  await screen.findByText('D has no rail service');
  expect(screen.queryByText(/^Switch to/)).toBeNull();
  expect(screen.queryByLabelText('Add to Favorites')).toBeNull();
  await tap('Search with bus too');
  await button(/^Leaves 12:25, arrives 13:10/);
});

test('a favorite reopens the search from now, whatever Route last showed', async () => {
  await open('from=A&to=B&date=2026-10-20&time=23:00');
  await tap('Add to Favorites');
  await tap(/^Leaves 23:50/);
  await legs();
  for (let visit = 0; visit < 2; visit++) {
    act(() => router.navigate('/favorites'));
    await tap(/^A to B/);
    await tap(/^Leaves 12:10/);
    await legs();
  }
});

test('a chosen journey does not outlive a sync', async () => {
  await renderApp('/route?from=A&to=B', { metro });
  await tap(/^Leaves 12:10/);
  await legs();
  await syncTo({ feeds: [{ trips: ['A 12:12 > B 12:22'] }] });
  await button(/^Leaves 12:12/);
  expect(screen.queryByTestId('leg')).toBeNull();
});
