import { screen } from '@testing-library/react-native';
import { placed, type FeedSpec } from '../../../server/test/support/feed';
import { backend } from '../support/fakes/backend';
import { reopenApp } from '../support/render-app';
import { button, syncTo, tap } from '../support/rider';
import { starred } from './rider';

const named = (stop_name: string, north: number, stop_code = '') => ({
  stop_name,
  stop_code,
  ...placed(north),
});
const line = (route_id: string, ...stops: string[]) =>
  stops.map((stop) => ({ route_id, calls: `${stop} 13:00 > Z 13:30` }));

const feed: FeedSpec = {
  trips: [
    ...line('1', 'both', 'west', 'coded', 'bare'),
    ...line('2', 'both', 'east'),
    ...line('T', 'both'),
  ],
  routes: { T: { route_type: 0 } },
  stops: {
    both: named('Central', 0),
    west: named('86 St', 1000),
    east: named('86 St', 2000),
    coded: named('86 St', 3000, '67'),
    bare: named('86 St', 4000),
    Z: named('End', 9000),
  },
};

/** What is said of each row. */
const rows = async () =>
  (await screen.findAllByRole('button', { name: /^Move or remove/ })).map(
    ({ props }) =>
      (props['aria-label'] ?? props.accessibilityLabel).replace(
        'Move or remove ',
        '',
      ),
  );

test('a station is saved for each mode and each line filter, and each opens as saved', async () => {
  const app = await starred(
    [
      '/station/both?mode=rail',
      '/station/both?mode=bus',
      '/schedule/both?mode=bus&line=2',
    ],
    feed,
  );
  expect(await rows()).toEqual([
    'Central, Station · Rail',
    'Central, Station · Bus',
    'Central, Station · Bus · Line 2 only',
  ]);
  await tap('Central, Station · Bus');
  expect(app.getPathnameWithParams()).toBe('/station/both?mode=bus');

  await reopenApp('/schedule/both?mode=rail&line=T');
  await tap('Saved in Favorites');
  await screen.findByText('Already saved');
  await tap('Remove');
  await reopenApp('/favorites');
  expect(await rows()).toHaveLength(2);
});

test('a route is saved for each mode', async () => {
  await starred([], feed);
  await reopenApp('/route?from=both&to=Z');
  for (const mode of ['Rail', 'Bus']) {
    await tap(mode, 'radio');
    await tap('Add to Favorites');
  }
  await reopenApp('/favorites');
  expect(await rows()).toEqual([
    'Central to End, Route · Rail',
    'Central to End, Route · Bus',
  ]);
});

test('stations of one name are told apart by lines, else by code, else by where they lie', async () => {
  await starred(
    ['east', 'coded', 'west', 'bare'].map((id) => `/station/${id}`),
    feed,
  );
  await button('86 St, Station · Bus, Line 2');
  expect(await rows()).toEqual([
    '86 St, Station · Bus, Line 2',
    '86 St, Station · Bus, Line 1, Stop 67',
    '86 St, Station · Bus, Line 1, The one to the south',
    '86 St, Station · Bus, Line 1, The one to the north',
  ]);
});

test('routes of one name are told apart by the lines of the end that differs', async () => {
  const buses = { ...feed, routes: {} };
  await starred(['/route?from=west&to=Z', '/route?from=east&to=Z'], buses);
  await button('86 St to End, Route · Bus, Line 1, at 86 St');
  await button('86 St to End, Route · Bus, Line 2, at 86 St');
});

test('lines of one name are told apart by their agencies', async () => {
  const feeds = ['x', 'y'].map((id) => ({ id, trips: line('1', 'A') }));
  await starred(['/line/x:1', '/line/y:1'], ...feeds);
  await button('1, Line · Bus · x Transit');
  await button('1, Line · Bus · y Transit');
});

test('two whose stations a sync joins are one row, which moves, goes and comes back as one', async () => {
  const piers = (a: string, b: string) => ({
    trips: line('1', 'a', 'b'),
    stops: { a: named(a, 0), b: named(b, 40), Z: named('End', 9000) },
  });
  const apart = piers('Ferry/Ramp A', 'Pier');
  await starred(['/station/a', '/station/b', '/station/Z'], apart);
  backend.online = true;
  await syncTo({ feeds: [piers('Ferry/Ramp A', 'Ferry/Ramp B')] });
  const [ferry, end] = ['Ferry, Station · Bus', 'End, Station · Bus'];
  expect(await rows()).toEqual([ferry, end]);

  await tap(`Move or remove ${ferry}`);
  await tap('Move down');
  expect(await rows()).toEqual([end, ferry]);
  await tap(`Move or remove ${ferry}`);
  await tap('Remove');
  expect(await rows()).toEqual([end]);
  await tap('Undo');
  await syncTo({ feeds: [apart] });
  expect(await rows()).toHaveLength(3);
});
