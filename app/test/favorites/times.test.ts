import { fireEvent, screen } from '@testing-library/react-native';
import { placed } from '../../../server/test/support/feed';
import * as times from '@/features/favorites/domain/favorite-times';
import { backend } from '../support/fakes/backend';
import { advance, reopenApp } from '../support/render-app';
import { syncTo, tap } from '../support/rider';
import { showTab } from '../tabs/rider';
import { journey, starred } from './rider';

const MINUTE = 60_000;

const trips = [
  { calls: 'A 12:05 > B 12:15', route_id: '1' },
  { calls: 'A 12:20 > B 12:30', route_id: '1' },
  { calls: 'A 12:08 > C 12:18', route_id: '2' },
  { calls: 'B 12:40 > D 12:50', route_id: '3' },
];

const groups = () => screen.findAllByTestId('next-group');

afterEach(() => jest.restoreAllMocks());

test('a station counts down, and its times open it', async () => {
  const app = await starred(['/station/A'], { trips });
  expect((await groups())[0]).toHaveTextContent(/^1B5,20 min/);
  await advance(6 * MINUTE);
  const [one, two] = await groups();
  expect(one).toHaveTextContent(/^1B14 min/);
  expect(two).toHaveTextContent(/^2C2 min/);
  fireEvent.press(one);
  await advance();
  expect(app.getPathname()).toBe('/station/A');
});

test('a route moves on when its trip leaves, and is planned only then', async () => {
  const plan = jest.spyOn(times, 'favoritePlan');
  await starred(['/route?from=A&to=B'], { trips });
  expect(await journey()).toHaveTextContent('112:05 – 12:155 min');
  await advance(5 * MINUTE);
  expect(await journey()).toHaveTextContent('112:05 – 12:15now');
  expect(plan).toHaveBeenCalledTimes(1);
  await advance(MINUTE);
  expect(await journey()).toHaveTextContent('112:20 – 12:3014 min');
  expect(plan).toHaveBeenCalledTimes(2);
});

test('nothing is planned while the tab is hidden', async () => {
  const plan = jest.spyOn(times, 'favoritePlan');
  await starred(['/route?from=A&to=B'], { trips });
  await journey();
  await showTab(/^Lines/);
  await advance(30 * MINUTE);
  expect(plan).toHaveBeenCalledTimes(1);
  await showTab(/^Favorites/);
  expect(await journey()).toHaveTextContent(/Thu 15 Oct, 12:05 – 12:15/);
});

test('a route names its change, or says why it has no trip', async () => {
  await starred(['/route?from=A&to=D', '/route?from=D&to=A'], { trips });
  expect((await journey()).props['aria-label']).toBe(
    'Leaves 12:20, arrives 12:50, in 20 minutes, Line 1, Line 3, Change at B',
  );
  await screen.findByText(/^No trip in the next 24 hours/);
});

test('a date that is not covered has no times', async () => {
  await starred(['/station/A', '/route?from=A&to=B'], { trips });
  jest.setSystemTime(new Date('2028-02-01T12:00:00-08:00'));
  await reopenApp('/favorites');
  await advance();
  expect(screen.getAllByText(/does not cover today/)).toHaveLength(2);
});

test('a sync gives the new schedule’s times', async () => {
  await starred(['/station/A', '/route?from=A&to=B'], { trips });
  await journey();
  backend.online = true;
  const earlier = ['Y 08:00 > Z 08:10', { calls: 'A 12:11 > B 12:21' }];
  const stops = {
    A: placed(0),
    B: placed(1000),
    Y: placed(7000),
    Z: placed(8000),
  };
  await syncTo({ feeds: [{ trips: earlier, stops }] });
  expect(await journey()).toHaveTextContent('R12:11 – 12:2111 min');
  expect((await groups())[0]).toHaveTextContent(/^RB11 min/);
});

describe('a station starred with a line filter', () => {
  test('shows that line alone, and reopens on it', async () => {
    const app = await starred(['/schedule/A?line=2'], { trips });
    expect(await groups()).toHaveLength(1);
    await tap('A, Station · Bus · Line 2 only');
    expect(app.getPathnameWithParams()).toBe('/schedule/A?mode=bus&line=2');
  });

  test('shows every line once that one no longer calls', async () => {
    await starred(['/schedule/A?line=2'], { trips });
    backend.online = true;
    await syncTo({ feeds: [{ trips: trips.slice(0, 2) }] });
    expect((await groups())[0]).toHaveTextContent(/^1B/);
    expect(screen.queryByText(/only|No longer served/)).toBeNull();
  });
});
