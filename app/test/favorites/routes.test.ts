import * as queries from '@offline-transit/timetable/queries';
import { screen, waitFor } from '@testing-library/react-native';
import { placed, type FeedSpec } from '../../../server/test/support/feed';
import * as times from '@/features/favorites/domain/favorite-times';
import { advance, reopenApp } from '../support/render-app';
import { button, tap } from '../support/rider';
import { showTab } from '../tabs/rider';
import { journey, starred } from './rider';

jest.mock('@offline-transit/timetable/queries', () => {
  const real = jest.requireActual('@offline-transit/timetable/queries');
  return { ...real, otherWays: jest.fn(real.otherWays) };
});

const on = (route_id: string, calls: string, more = {}) => ({
  route_id,
  calls,
  ...more,
});

const twoChanges = [
  on('1', 'A 12:05 > B 12:10'),
  on('2', 'B 12:15 > C 12:20'),
  on('3', 'C 12:25 > D 12:30'),
];
const save = (feed: FeedSpec, query = 'from=A&to=D') =>
  starred([`/route?${query}`], feed);
const spokenJourney = async () => (await journey()).props['aria-label'];

afterEach(() => jest.restoreAllMocks());

test.each([
  ['has no trip', [], /^12312:05 – 12:305 min2 changes$/],
  ['arrives 15 minutes later', ['A 12:10 > D 12:45'], /^12312:05 – 12:30/],
  ['arrives 14 minutes later', ['A 12:10 > D 12:44'], /^R12:10 – 12:44/],
])(
  'where the list %s, the next journey follows Route',
  async (_, direct, shown) => {
    await save({ trips: [...twoChanges, ...direct] });
    await journey();
    await advance();
    expect(await journey()).toHaveTextContent(shown);
  },
);

test('once the other way has left, the list takes over', async () => {
  await save({ trips: [...twoChanges, 'A 12:10 > D 13:00'] });
  await journey();
  await advance(6 * 60_000);
  expect(await journey()).toHaveTextContent(/^R12:10 – 13:00/);
});

test('it counts down to setting out, where the journey starts with a walk', async () => {
  const stops = {
    A: placed(0),
    B: placed(240),
    D: placed(5000),
    Z: placed(-3000),
  };
  await save({
    stops,
    trips: [on('1', 'Z 09:00 > A 09:10'), on('2', 'B 12:15 > D 12:30')],
  });
  expect(await spokenJourney()).toMatch(
    /^Leaves 12:12, arrives 12:30, in 12 minutes, Walk 3 minutes, Line 2/,
  );
});

test('staying aboard is no change', async () => {
  const block = { block_id: 'K' };
  await save({
    trips: [
      on('1', 'A 12:05 > B 12:10', block),
      on('2', 'B 12:10 > D 12:20', block),
    ],
  });
  expect(await journey()).toHaveTextContent(
    '1212:05 – 12:205 minStay on board',
  );
});

test('stations a short walk apart give the walk, as Route does', async () => {
  const stops = { A: placed(0), D: placed(240), Z: placed(3000) };
  await save({ stops, trips: ['Z 09:00 > A 09:10', 'D 12:15 > Z 12:30'] });
  await screen.findByText('Walk 3 min · 240 m');
  expect(screen.queryByText(/^No trip/)).toBeNull();
});

test('a route saved with the other mode let in keeps both, and reopens so', async () => {
  const routes = { T: { route_type: 0 } };
  const trips = [on('T', 'A 12:05 > B 12:10'), on('R', 'B 12:15 > D 12:30')];
  const app = await save({ routes, trips }, 'from=A&to=D&mode=all');
  expect(await journey()).toHaveTextContent(/^TR12:05 – 12:30/);
  await tap('A to D, Route · Rail and bus');
  expect(app.getSearchParams()).toEqual({ from: 'A', to: 'D', mode: 'all' });
  await button(/^Leaves 12:05, arrives 12:30/);
  await button('Saved in Favorites');
});

test('saved routes are searched one at a time, also after one fails', async () => {
  const failures: (() => void)[] = [];
  const plan = jest
    .spyOn(times, 'favoritePlan')
    .mockImplementationOnce(
      () =>
        new Promise((_, reject) =>
          failures.push(() => reject(new Error('Unreadable'))),
        ),
    );
  await starred(['/route?from=A&to=B', '/route?from=A&to=D'], {
    trips: twoChanges,
  });
  await button(/^A to D/);
  await advance();
  expect(plan).toHaveBeenCalledTimes(1);
  failures[0]!();
  expect(await journey()).toHaveTextContent(/12:05 – 12:30/);
});

test('the list’s trip shows while other ways are sought, and "No trip" waits for them', async () => {
  const feed = { trips: [...twoChanges, 'A 12:10 > D 13:00'] };
  await starred(['/route?from=A&to=D', '/route?from=D&to=A'], feed);
  await screen.findByText(/^No trip/);
  let finish = () => {};
  const held = new Promise<void>((resolve) => (finish = resolve));
  const { otherWays } = jest.requireActual<typeof queries>(
    '@offline-transit/timetable/queries',
  );
  jest
    .mocked(queries.otherWays)
    .mockImplementationOnce((...given) => held.then(() => otherWays(...given)));
  await reopenApp('/favorites');
  expect(await journey()).toHaveTextContent(/^R12:10 – 13:00/);
  expect(screen.queryByText(/^No trip/)).toBeNull();
  finish();
  await screen.findByText('12:05 – 12:30');
  await screen.findByText('No trip in the next 24 hours.');
});

test('leaving the tab ends the search for other ways, and coming back starts it again', async () => {
  await save({ trips: twoChanges });
  await journey();
  const search = jest.mocked(queries.otherWays).mockClear();
  search.mockImplementationOnce(async (_, { pause }) => {
    for (;;) {
      await new Promise((wake) => setTimeout(wake, 1000));
      await pause!();
    }
  });
  await reopenApp('/favorites');
  await waitFor(() => expect(search).toHaveBeenCalledTimes(1));
  const ended = jest.fn();
  search.mock.results[0]!.value.catch(ended);
  await showTab(/^Lines/);
  await advance(2000);
  expect(ended).toHaveBeenCalled();
  await showTab(/^Favorites/);
  expect(await journey()).toHaveTextContent(/12:05 – 12:30/);
});
