import { screen, within } from '@testing-library/react-native';
import type { FeedSpec } from '../../../server/test/support/feed';
import { LIGHT } from '@/core/theme/palette';
import { renderApp, resumeAfter } from '../support/render-app';
import { button, tap } from '../support/rider';

const MINUTE_MS = 60_000;
const nightly: FeedSpec = {
  trips: [
    'A 05:00 > B 05:10 > C 05:20',
    'A 23:46 > B 23:56 > C 24:06',
    ...['24:31', '24:46'].map((time) => ({
      calls: `A ${time} > B 24:55 > C 25:05`,
      service_id: 'SAT',
    })),
    'C 06:00 > B 06:10 > A 06:20',
  ].map((trip) => {
    const spec = typeof trip === 'string' ? { calls: trip } : trip;
    return { ...spec, direction_id: Number(spec.calls.startsWith('C')) };
  }),
  services: {
    SAT: {
      ...{ monday: 0, tuesday: 0, wednesday: 0 },
      ...{ thursday: 0, friday: 0, sunday: 0 },
    },
  },
};

/** 18 October 2026 is a Sunday. */
const open = (time: string, feed = nightly, url = '/line/R') =>
  renderApp(url, {
    metro: { feeds: [feed] },
    now: `2026-10-${time}:00-07:00`,
    online: false,
  });

test('after midnight, the night’s trips come before the date’s own', async () => {
  const app = await open('18T00:20');
  expect(await screen.findByTestId('trip-ends')).toHaveTextContent(
    'Still leaving A00:3100:46' +
      'Last tonight 00:46A to CFirst 05:00A to C' +
      'Sunday’s serviceFirst 05:00Last 23:46',
  );
  await tap('Still leaving A, 00:31, A to C, arrives 01:05');
  await button('A, 00:31, Your stop');
  expect(app.getSearchParams()).toMatchObject({ date: '2026-10-17' });
});

test('tonight’s last stays, in grey, until the first has come', async () => {
  await open('18T00:46');
  await screen.findByText('Last tonight 00:46');
  await resumeAfter(MINUTE_MS);
  expect(screen.getByText('Last left at 00:46')).toHaveStyle({
    color: LIGHT.secondary,
  });
  expect(screen.queryByTestId('remaining-trips')).toBeNull();
  await resumeAfter((4 * 60 + 14) * MINUTE_MS);
  expect(screen.getByTestId('trip-ends')).toHaveTextContent(
    'First trip · 05:00A to CLast trip · 23:46A to C',
  );
  await button(/^First trip · 05:00, left/);
  expect(screen.getByText('Last trip · 23:46')).toHaveStyle({
    color: LIGHT.text,
  });
});

test('once the evening’s last has left, the first is tomorrow’s', async () => {
  await open('18T23:50');
  await screen.findByText('Last left at 23:46');
  await button(/^First 05:00 \(Mon\)/);
});

test('a picked date shows its own trips, also at night', async () => {
  await open('18T00:20', nightly, '/line/R?date=2026-10-24');
  expect(await screen.findByTestId('trip-ends')).toHaveTextContent(
    'First trip · 05:00A to CLast trip · 00:46 (Sun)A to C',
  );
});

test('a line that runs all night warns of no last', async () => {
  const trips = Array.from({ length: 24 }, (_, hour) => hour + 2).map(
    (hour) => `A ${hour}:30 > B ${hour}:40`,
  );
  await open('18T00:20', { trips });
  expect(await screen.findByTestId('trip-ends')).toHaveTextContent(
    'Runs all nightNext from A00:3001:30' +
      'Sunday’s serviceFirst 02:30Last 01:30 (Mon)',
  );
});

test('the night after the last covered date keeps its trips', async () => {
  await open('19T00:20', {
    trips: ['A 08:00 > B 08:10', 'A 25:30 > B 25:40'],
    services: { S: { start_date: 20261001, end_date: 20261018 } },
  });
  expect(await screen.findByTestId('trip-ends')).toHaveTextContent(
    'Still leaving A01:30Last tonight 01:30A to B',
  );
  screen.getByText('No times are known after Sunday’s service.');
  expect(screen.queryByText(/No schedule|No trips|Not on this/)).toBeNull();
  await resumeAfter(71 * MINUTE_MS);
  screen.getByText('No schedule for Monday 19 Oct 2026');
  expect(screen.queryByTestId('trip-ends')).toBeNull();
});

test.each([
  ['', {}],
  ['?date=2026-10-24', { date: '2026-10-24' }],
])('a stop of /line/R%s keeps the rider’s choice', async (query, date) => {
  const app = await open('18T00:20', nightly, `/line/R${query}`);
  await tap('To A', 'radio');
  await tap('B');
  expect(app.getSearchParams()).toEqual({
    ...{ id: 'B', mode: 'bus', line: 'R', direction: '1' },
    ...date,
  });
});

test('a day unlike its weekday says so, for the direction that differs', async () => {
  const files = {
    'calendar_dates.txt': 'service_id,date,exception_type\nSAT,20261021,1',
  };
  await open('21T12:00', { ...nightly, files });
  const list = within(await screen.findByTestId('line-stops'));
  list.getByText('Not a usual Wednesday: 4 departures, not 2.');
  await tap('To A', 'radio');
  expect(list.queryByText(/Not a usual/)).toBeNull();
});
