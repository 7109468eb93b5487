import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp } from '../support/render-app';
import { button, syncTo, tap } from '../support/rider';

const stop = (stop_name: string, km: number, stop_code = '') => ({
  stop_name,
  stop_code,
  stop_lat: 34 + km / 111,
  stop_lon: -118,
});
const trip = (route_id: string, calls: string, direction_id = 0) => ({
  route_id,
  calls,
  direction_id,
});
const [ALDER, ALDER_OPPOSITE] = [
  stop('Alder', 0, '1'),
  stop('Alder', 0.02, '2'),
];
const [BIRCH, CEDAR] = [stop('Birch', 2), stop('Cedar', 4)];
const [FOUR, SEVEN] = ['4', '7'].map((name) => ({ route_short_name: name }));

const OLD = {
  stops: { A: ALDER, D: ALDER_OPPOSITE, B: BIRCH, C: CEDAR },
  routes: { R: FOUR, Q: SEVEN },
  trips: [
    trip('R', 'A 13:00 > B 13:10 > C 13:20'),
    trip('R', 'C 14:00 > B 14:10 > D 14:20', 1),
    trip('Q', 'D 15:00 > B 15:10 > C 15:20'),
  ],
};

/** Five minutes later, with these ids, and with the directions swapped. */
const later = ([A, D, B, C, R, Q]: string) => ({
  stops: { [A]: ALDER, [D]: ALDER_OPPOSITE, [B]: BIRCH, [C]: CEDAR },
  routes: { [R]: FOUR, [Q]: SEVEN },
  trips: [
    trip(R, `${A} 13:05 > ${B} 13:15 > ${C} 13:25`, 1),
    trip(R, `${C} 14:05 > ${B} 14:15 > ${D} 14:25`),
    trip(Q, `${D} 15:05 > ${B} 15:15 > ${C} 15:25`),
  ],
});

const open = (url: string) => renderApp(url, { metro: { feeds: [OLD] } });
const title = (name: string) => screen.findByRole('heading', { name });
const departures = () => screen.getAllByTestId('departure');

async function syncFromSettings(feed) {
  await act(async () => router.push('/settings'));
  await syncTo({ feeds: [feed] });
  await tap('Back');
}

describe.each([
  ['every id is new', 'WXYZMN'],
  ['every id means something else', 'DACBQR'],
  ['no id has changed', 'ADBCRQ'],
])('after a sync in which %s', (_, ids) => {
  const sync = () => syncFromSettings(later(ids));

  test('Line Detail, Stop Schedule and Trip hold, one beneath the other', async () => {
    const app = await open('/line/R');
    await tap(/^Birch/);
    await tap(/^Line 4 to Cedar, 13:10/);
    await sync();
    await button('Birch, 13:15, Your stop');
    screen.getByText('A sync changed this trip: 13:10 is now 13:15.');

    await tap('Back');
    await button(/^Line 4 to Cedar, 13:15/);
    expect(screen.getByRole('radio', { name: 'Line 4' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Cedar' })).toBeChecked();
    expect(departures()).toHaveLength(1);

    await tap('Back');
    await title('Line 4');
    expect(screen.getByTestId('own-ends')).toHaveTextContent(/First 13:05/);
    expect(app.getPathname()).toBe(`/line/${ids[4]}`);
  });

  test('Station Info and the whole day above it hold, and again after a second', async () => {
    await open('/station/B');
    await tap('Schedule');
    await tap('Whole day');
    await tap('Line 7', 'radio');
    await sync();
    await button(/^Line 7 to Cedar, 15:15/);
    await tap('Back');
    await screen.findByLabelText(/^Line 4 to Cedar, 13:15/);
    await syncTo({ feeds: [OLD] });
    expect(
      await screen.findByLabelText(/^Line 4 to Cedar, 13:10/),
    ).toBeVisible();
  });

  test('a direction stays the one that it was', async () => {
    await open('/schedule/B?line=R&direction=1');
    await sync();
    await button(/^Line 4 to Alder, 14:15/);
    expect(departures()).toHaveLength(1);
  });

  test('one side of the street stays that side', async () => {
    await open('/schedule/D');
    await sync();
    await button(/^Line 7 to Cedar, 15:05/);
    expect(departures()).toHaveLength(1);
  });

  test('Route and Alarm Setup hold', async () => {
    await open('/route?from=B&to=C');
    await tap(/^Leaves 13:10/);
    await tap('Set arrival alarm');
    await sync();
    await screen.findByText('Arrives at Cedar at 13:25');
    screen.getByText('A sync changed this trip: 13:20 is now 13:25.');
    await tap('Back');
    await button(/^Leaves 13:15, arrives 13:25/);
    await tap('Swap From and To');
    await button(/^From, Cedar,/);
    expect(await button(/^Leaves 14:05, arrives 14:15/)).toBeVisible();
  });
});

describe('where the line and the stop are gone, and others have their ids', () => {
  const sync = () =>
    syncFromSettings({
      stops: { B: stop('Dogwood', 9), C: CEDAR },
      routes: { R: SEVEN },
      trips: ['B 15:00 > C 15:20'],
    });

  test.each([
    ['/line/R', 'This line is not in the schedule'],
    ['/schedule/B', 'This stop is not in the schedule'],
  ])('%s says "%s"', async (url, words) => {
    await open(url);
    await sync();
    expect(await screen.findByText(words)).toBeVisible();
  });

  test('Route asks again, and takes the stop that now has the id', async () => {
    await open('/route?from=B&to=C');
    await sync();
    await screen.findByText('A stop is no longer in the schedule');
    await tap('From, Choose a stop');
    await tap(/^Dogwood/);
    expect(await button(/^Leaves 15:00/)).toBeVisible();
  });
});
