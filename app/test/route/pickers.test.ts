import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { placed, point } from '../../../server/test/support/feed';
import { starred } from '../favorites/rider';
import { allowLocation, phone, resetPhone } from '../nearest/fake-location';
import { moveTo } from '../nearest/rider';
import { device } from '../support/fakes/device';
import { advance, renderApp, reopenApp } from '../support/render-app';
import { button, syncTo, tap } from '../support/rider';
import { showTab } from '../tabs/rider';

jest.mock('expo-location', () =>
  jest.requireActual('../nearest/fake-location'),
);
beforeEach(resetPhone);

const stop = (stop_name: string, north: number) => ({
  stop_name,
  ...placed(north),
});

// T and U are trams, and R is a bus. Two tram stations are named Mill.
const feed = {
  routes: { T: { route_type: 0 }, U: { route_type: 0 } },
  stops: {
    A: stop('Alder', 0),
    B: stop('Birch', 1000),
    C: stop('Cedar', 2000),
    D: stop('Depot', 3000),
    E: stop('Elm', 4000),
    M: stop('Mill', 5000),
    N: stop('Mill', 9000),
    X: stop('Yard', 400),
  },
  trips: [
    {
      route_id: 'T',
      calls: 'A 12:10 > B 12:20 > C 12:30 > D 12:35 > E 12:40 > M 12:45',
    },
    { route_id: 'U', calls: 'N 12:10 > B 12:25' },
    { route_id: 'R', calls: 'X 13:00 > C 13:10' },
  ],
};
const open = (url: string) => renderApp(url, { metro: { feeds: [feed] } });

const labelsOf = (rows: ReturnType<typeof screen.getAllByTestId>): string[] =>
  rows.map(({ props }) => props.accessibilityLabel);
const namesOf = (labels: string[]) => labels.map((each) => each.split(',')[0]);

function suggested(group: 'favorites' | 'recent') {
  const list = screen.queryByTestId(`${group}-stations`);
  return list
    ? namesOf(labelsOf(within(list).getAllByTestId('station-row')))
    : [];
}

/** Each as "Alder, 100 m". */
const nearest = () =>
  labelsOf(screen.getAllByTestId('station-row')).flatMap(
    (label) => /^\w+, \d+ m/.exec(label) ?? [],
  );

async function openPicker(end = 'From') {
  await tap(new RegExp(`^${end}, `));
  await button('Nearest to me');
  await advance();
}

async function type(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advance();
}

async function pick(name: string, end = 'From') {
  await openPicker(end);
  await type(name);
  await tap(new RegExp(`^${name},`));
}

const standAt = (north: number) => {
  const { lat, lon } = point(north);
  return moveTo({ latitude: lat, longitude: lon });
};

describe('Nearest to me', () => {
  test('asks only when tapped, lists the mode’s five, and stops the GPS with the sheet', async () => {
    await open('/route');
    await openPicker();
    expect(phone.permission.status).toBe('undetermined');
    await tap('Nearest to me');
    screen.getByText('Finding your position');
    await standAt(300);
    expect(nearest()).toEqual([
      'Alder, 300 m',
      'Birch, 700 m',
      'Cedar, 1700 m',
      'Depot, 2700 m',
      'Elm, 3700 m',
    ]);
    await tap(/^Birch, 700 m/);
    await button(/^From, Birch/);
    expect(phone.positionWatches.size).toBe(0);
  });

  test('starts no GPS before the tap, though location is allowed', async () => {
    allowLocation();
    await open('/route');
    await openPicker();
    expect(phone.positionWatches.size).toBe(0);
  });

  test('after a refusal says so, leaves the search usable, and asks only by Ask again', async () => {
    phone.answer = { status: 'denied' };
    await open('/route');
    await openPicker();
    await tap('Nearest to me');
    screen.getByText('Allow location to find nearby stations');
    await button(/^Alder, Line T/);

    phone.answer = { status: 'granted', granted: true };
    await tap('Nearest to me');
    expect(phone.permission.status).toBe('denied');
    await tap('Ask again');
    await standAt(300);
    expect(nearest()).toHaveLength(5);
  });

  test('says when no position comes, and when it is only approximate', async () => {
    phone.answer = {
      status: 'granted',
      granted: true,
      ios: { accuracy: 'reduced' },
      android: { accuracy: 'coarse' },
    };
    await open('/route');
    await openPicker();
    await tap('Nearest to me');
    await advance(20_000);
    screen.getByText('Your position could not be found');
    await tap('Retry');
    await standAt(300);
    screen.getByText('Turn on precise location to get the true nearest');
    expect(nearest()).toHaveLength(5);
  });
});

describe('recent stations', () => {
  test('are the latest four of the mode, outlive the app, and go once text is typed', async () => {
    await open('/route');
    for (const name of ['Alder', 'Birch', 'Cedar', 'Depot', 'Elm', 'Cedar']) {
      await pick(name);
    }
    await reopenApp('/route');
    await openPicker();
    expect(suggested('recent')).toEqual(['Cedar', 'Elm', 'Depot', 'Birch']);
    await type('mi');
    expect(suggested('recent')).toEqual([]);
    expect(screen.queryByText('Nearest to me')).toBeNull();

    await tap('Close');
    await tap('Bus', 'radio');
    await openPicker();
    expect(suggested('recent')).toEqual(['Cedar']);
  });

  test('leave out the other end', async () => {
    await open('/route');
    await pick('Alder');
    await pick('Birch');
    await openPicker('To');
    expect(suggested('recent')).toEqual(['Alder']);
  });

  test('follow a sync that hands their ids to others', async () => {
    await open('/route');
    await pick('Alder');
    await pick('Birch');
    const stops = {
      B: stop('Zoo', 20_000),
      A: stop('Pier', 30_000),
      Q: stop('Alder', 0),
    };
    const trips = [{ route_id: 'T', calls: 'Q 12:10 > B 12:20 > A 12:30' }];
    await syncTo({
      feeds: [{ routes: { T: { route_type: 0 } }, stops, trips }],
    });
    await openPicker();
    expect(suggested('recent')).toEqual(['Alder']);
  });

  const KEY = 'settings/recent-stations';
  test.each<[string, (stored: string) => string, string[]]>([
    ['one entry', (stored) => stored.replace('"id":"B"', '"id":7'), ['Alder']],
    ['the list', () => '{"state":{"recents":{"a":1}},"version":1}', []],
    ['the text', (stored) => stored.slice(0, 30), []],
  ])('damage to %s costs nothing else', async (_, damage, left) => {
    await open('/route');
    await pick('Alder');
    await pick('Birch');
    device.storage.set(KEY, damage(device.storage.get(KEY)!));
    await reopenApp('/route');
    await openPicker();
    expect(suggested('recent')).toEqual(left);
    await tap(/^Elm,/);
    await openPicker();
    expect(suggested('recent')).toEqual(['Elm', ...left]);
  });
});

test('favorites are saved stations and routes’ ends, each once and not again as recent', async () => {
  await starred(['/station/E', '/route?from=A&to=E', '/station/X'], feed);
  await reopenApp('/route');
  await pick('Elm');
  await pick('Birch');
  await openPicker();
  expect(suggested('favorites')).toEqual(['Elm', 'Alder']);
  expect(suggested('recent')).toEqual(['Birch']);
});

test('with the other mode let in, both modes’ stations are near and are found', async () => {
  await open('/route?mode=all');
  await openPicker();
  await tap('Nearest to me');
  await standAt(300);
  expect(namesOf(nearest())).toEqual([
    'Yard',
    'Alder',
    'Birch',
    'Cedar',
    'Depot',
  ]);
  await type('yard');
  await button('Yard, Line R');
  await type('cedar');
  await tap('Cedar, Line R, Line T');
  await button('From, Cedar, Line R, Line T');
});

test('a picked namesake keeps its lines on show', async () => {
  await open('/route');
  await openPicker();
  await type('mill');
  await tap('Mill, Line U');
  expect(await button('From, Mill, Line U')).toHaveTextContent('FromMillU');
});

describe('Station Info', () => {
  async function from(id: string, label: string) {
    act(() => router.push(`/station/${id}`));
    await tap(label);
  }

  test('fills one end, keeps the other, and searches from now', async () => {
    const app = await open('/stations');
    await from('A', 'Route from here');
    expect(app.getPathname()).toBe('/route');
    await button(/^From, Alder/);
    await button('To, Choose a stop');

    act(() => router.setParams({ date: '2026-10-20', time: '23:00' }));
    await showTab(/^Stations/);
    await from('B', 'Route to here');
    await button(/^Leaves 12:10, arrives 12:20/);
    expect(app.getSearchParams()).toEqual({ from: 'A', to: 'B' });
  });

  test('turns the route round where the station was its other end', async () => {
    await open('/route?from=A&to=B');
    await from('B', 'Route from here');
    await button(/^From, Birch/);
    await button(/^To, Alder/);
  });

  test('opens in a mode that the station serves, also from a link', async () => {
    await open('/station/X');
    await tap('Route from here');
    await button('From, Yard, Line R');
    expect(screen.getByRole('radio', { name: 'Bus' })).toBeChecked();
  });
});
