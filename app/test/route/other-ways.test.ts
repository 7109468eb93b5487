import { screen } from '@testing-library/react-native';
import { placed } from '../../../server/test/support/feed';
import { reopenApp } from '../support/render-app';
import { button, tap } from '../support/rider';
import { departures, on, openRoute, rows, trams } from './rider';

// R is the only bus. W is 200 m from D, and P 100 m from A.
const feed = {
  routes: trams('T', 'U', 'V', 'X'),
  stops: {
    ...{ A: placed(0), B: placed(1000), C: placed(2000), D: placed(3000) },
    ...{ W: placed(3000, 200), P: placed(0, 100), E: placed(5000) },
    ...{ F: placed(6000), Z: placed(7000) },
  },
  trips: [
    ...on('T', 'A 12:10 > B 12:20 > F 13:20'),
    ...on('U', 'B 12:25 > C 12:30'),
    ...on('V', 'C 12:35 > D 12:45'),
    ...on('X', 'A 20:41 > D 21:00', 'W 12:55 > E 13:05', 'P 09:00 > Z 09:30'),
    ...on('R', 'B 12:25 > F 12:40', 'F 14:00 > A 14:30'),
  ],
};

test('Other ways follow the list, and one that is far better is said above it', async () => {
  await openRoute(feed, 'from=A&to=D');
  expect(screen.getByRole('heading', { name: 'Other ways' })).toBeTruthy();
  expect(rows()).toEqual([
    'Leaves 20:41, arrives 21:00, 19 minutes, Line X, Direct',
    'Leaves 12:10, arrives 12:45, 35 minutes, Line T, Line U, Line V, 2 changes',
  ]);
  expect(screen.getByText('Another way arrives at 12:45')).toBeTruthy();
  await tap('Show');
  expect(await screen.findAllByTestId('leg')).toHaveLength(3);
});

test('an empty list is not "No trips" where another way has a walk', async () => {
  await openRoute(feed, 'from=A&to=E');
  expect(rows()[0]).toMatch(/Line V, Walk 3 minutes, Line X, 3 changes$/);
  expect(screen.queryByText('No trips found')).toBeNull();
  expect(departures()).not.toContain('Thursday 12:10');
  await tap('Later');
  expect(departures()).toContain('Thursday 12:10');
});

test('the bus is offered unnamed, is kept in the link, and turns off', async () => {
  const app = await openRoute(feed, 'from=A&to=F');
  expect(rows().join()).not.toContain('Line R');
  await tap('Faster with bus too');
  expect(rows()[0]).toMatch(/arrives 12:40, .*Line T, Line R/);
  expect(screen.queryByText(/with bus too/)).toBeNull();

  await reopenApp(app.getPathnameWithParams());
  expect(rows()[0]).toContain('Line R');
  await tap('Rail', 'radio');
  expect(rows().join()).not.toContain('Line R');
});

test('the bus is offered where it alone gives a journey, and not otherwise', async () => {
  await openRoute(feed, 'from=F&to=A');
  expect(screen.getByText('No trips found')).toBeTruthy();
  await tap('Search with bus too');
  expect(departures()).toEqual(['14:00']);

  await reopenApp('/route?from=A&to=B');
  await button(/^Leaves 12:10/);
  expect(screen.queryByText(/with bus too/)).toBeNull();
});

test('for the last trip, the bus is offered as a later start', async () => {
  const late = { ...feed, trips: [...feed.trips, 'A 22:00 > F 22:30'] };
  await openRoute(late, 'from=A&to=F&aim=last');
  await tap('Leave later with bus too');
  expect(departures()[0]).toBe('22:00');
});

test('two stops within a walk say so', async () => {
  await openRoute(feed, 'from=D&to=W');
  expect(screen.getByText('Walk 3 min · 200 m')).toBeTruthy();
});
