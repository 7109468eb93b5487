import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { button, tap } from '../support/rider';

const trip = (calls: string, more = {}) => ({
  calls,
  direction_id: 0,
  ...more,
});
const hourly = (from: number, until: number, to: string, more = {}) =>
  Array.from({ length: until - from + 1 }, (_, i) =>
    trip(`A ${from + i}:10 > M ${from + i}:15 > ${to} ${from + i}:20`, more),
  );
const TRIPS = [
  ...hourly(10, 23, 'C'),
  trip('A 12:05 > M 12:10'),
  trip('A 12:40 > M 12:45'),
  ...hourly(10, 20, 'Z', { route_id: 'Q' }),
  trip('M 09:30 > A 09:35 > Y 09:40', { direction_id: 1 }),
  trip('M 12:30 > A 12:35 > Y 12:40', { direction_id: 1 }),
];
const open = (url: string, trips: object[] = TRIPS) =>
  renderApp(url, { metro: { feeds: [{ trips }] }, online: false });
const group = (index: number) => within(screen.getAllByTestId('group')[index]);
const times = (index: number) => group(index).getAllByTestId('departure');

test('a group gives its wait, its next three times and its last', async () => {
  await open('/schedule/A?line=R');
  expect(screen.getAllByTestId('group')).toHaveLength(3);
  expect(screen.getAllByTestId('group')[0]).toHaveTextContent(
    'RC10 min12:1013:1014:10last 23:10',
  );
  expect(group(1).getByTestId('group-last')).toHaveTextContent('Last to M');
  expect(group(2).getByTestId('group-last')).toHaveTextContent(
    'Last of the day',
  );
});

test('a tap unfolds its later times and its first, and another folds them', async () => {
  await open('/schedule/A?line=R');
  await tap('All times, Line R to C');
  expect(times(0)).toHaveLength(12);
  expect(group(0).getByTestId('group-last')).toHaveTextContent(
    'First 10:10 · Last 23:10',
  );
  await tap('All times, Line R to C');
  expect(times(0)).toHaveLength(3);
});

test('the link’s direction narrows the list, until the rider asks for both', async () => {
  await open('/schedule/A?line=R&direction=1');
  expect(screen.getByRole('radio', { name: 'Y' })).toBeChecked();
  expect(screen.getAllByTestId('group')).toHaveLength(1);
  await tap('Both', 'radio');
  expect(screen.getAllByTestId('group')).toHaveLength(3);
});

test('a direction that only arrives here gives way to the other', async () => {
  await open('/schedule/A?line=R&direction=1', [
    trip('A 13:00 > B 13:10'),
    trip('B 14:00 > A 14:10', { direction_id: 1 }),
  ]);
  expect(await button(/^Line R to B, 13:00/)).toBeVisible();
});

test('what holds for every time is said once, and the rest under its time', async () => {
  await open(
    '/schedule/A',
    [1, 1, 2].map((wheelchair_accessible, i) =>
      trip(`A 1${i + 3}:00 {timepoint=0} > B 1${i + 3}:10`, {
        wheelchair_accessible,
        trip_short_name: `88${i}`,
      }),
    ),
  );
  expect(group(0).getAllByText(/approx|about|~/i)).toHaveLength(1);
  expect(times(0)[1]).toHaveTextContent('14:00Trip 881 · accessible');
  expect(times(0)[2]).toHaveAccessibleName(/Trip 882, No wheelchair access$/);
});

describe('the whole day', () => {
  test('is one table for a line and direction, with a letter for a short working', async () => {
    await open('/schedule/A?line=R');
    await tap('Whole day');
    expect(screen.getByTestId('current-hour')).toHaveTextContent('1205a1040a');
    expect(screen.getByTestId('poster-key')).toHaveTextContent('a = to M');
    expect(screen.getAllByTestId('poster-hour')).toHaveLength(13);
  });

  test('opens on the line with most departures left, not on the first', async () => {
    await open('/schedule/A', [
      trip('A 12:05 > Z 12:10', { route_id: 'Q' }),
      ...hourly(12, 14, 'C'),
    ]);
    await tap('Whole day');
    expect(screen.getByRole('radio', { name: 'Line R' })).toBeChecked();
  });

  test('keeps the rider’s choice across dates', async () => {
    await open('/schedule/A?view=day');
    await tap('Line R', 'radio');
    await tap('Y', 'radio');
    await tap('Next day');
    expect(screen.getByRole('radio', { name: 'Y' })).toBeChecked();
    expect(screen.getByTestId('current-hour')).toHaveTextContent('0935');
  });

  test('leaves the list unfiltered where the rider chose nothing', async () => {
    await open('/schedule/A');
    await tap('Whole day');
    await tap('Next');
    expect(screen.getAllByTestId('group')).toHaveLength(4);
  });
});
