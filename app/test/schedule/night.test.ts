import { act, screen } from '@testing-library/react-native';
import { LIGHT } from '@/core/theme/palette';
import { MomentPicker } from '@/core/widgets';
import { advance, renderApp } from '../support/render-app';
import { button, tap } from '../support/rider';

const trip = (time: string, to: string, direction_id: number) => ({
  calls: `A ${time} > ${to} ${time}:40`,
  direction_id,
});
const TRIPS = [
  ...['05:03', '23:48', '24:18'].map((time) => trip(time, 'B', 0)),
  ...['05:15', '24:47', '25:17'].map((time) => trip(time, 'Z', 1)),
];
const open = (url: string, now: string, trips = TRIPS) =>
  renderApp(url, {
    metro: { feeds: [{ trips }] },
    now: `2026-10-${now}:00-07:00`,
    online: false,
  });
const lasts = () => screen.getAllByTestId('group-last');

async function pickTime(hours: number, minutes: number) {
  const { moment } = screen.UNSAFE_getByType(MomentPicker).props;
  await act(async () => moment.setMinutes(hours * 60 + minutes));
  await advance();
}

test('each direction gives tonight’s last beside the coming first', async () => {
  await open('/schedule/A', '16T00:20');
  expect(lasts()[0]).toHaveTextContent(/^Last left at 00:18. First 05:03/);
  expect(lasts()[1]).toHaveTextContent(/^Last tonight 01:17. First 05:15/);
  expect(screen.getByTestId('day-ends')).toHaveTextContent(
    'Last tonight 01:17. First 05:03',
  );
  await button('Line R to Z, 00:47, in 27 minutes, Thursday’s service');
});

test('by day, a line that has yet to start also gives the date’s last', async () => {
  await open(
    '/schedule/A',
    '16T12:00',
    ['16:00', '18:30'].map((time) => trip(time, 'B', 0)),
  );
  expect(screen.getByTestId('day-ends')).toHaveTextContent(
    'Last left at 18:30 (Thu). First 16:00. Last 18:30',
  );
});

test('the whole day has the running night, with what has gone in grey', async () => {
  await open('/schedule/A?view=day&line=R&direction=0', '16T00:10');
  await button(/^Line R to B, Thursday 23:48, left/);
  expect(screen.getAllByText('48')[0]).toHaveStyle({ color: LIGHT.secondary });
  expect(screen.getAllByText('18')[0]).toHaveStyle({ color: LIGHT.danger });
  expect(screen.getByTestId('current-hour')).toHaveTextContent('00Thu night18');
});

test('a time picked in the past looks so', async () => {
  await open('/schedule/A?time=05:00', '16T12:00');
  await button(/^Line R to B, 05:03, left/);
  expect(screen.getByText('05:03')).toHaveStyle({ color: LIGHT.secondary });
  expect(screen.getByText('23:48')).toHaveStyle({ color: LIGHT.text });
});

test.each([
  ['17:59', [0, 30], '2026-10-15'],
  ['18:00', [0, 30], '2026-10-16'],
  ['23:50', [3, 59], '2026-10-16'],
  ['23:50', [4, 0], '2026-10-15'],
])('at %s, picking %j means %s', async (now, [hours, minutes], date) => {
  const app = await open('/schedule/A', `15T${now}`);
  await pickTime(hours, minutes);
  expect(app.getSearchParams()).toMatchObject({ date });
});

test('a date that moved with a time moves back, and a picked one stays', async () => {
  const app = await open('/schedule/A', '15T23:50');
  await pickTime(0, 30);
  await pickTime(23, 55);
  expect(app.getSearchParams()).toMatchObject({ date: '2026-10-15' });
  await tap('Next day');
  await pickTime(1, 0);
  await pickTime(19, 0);
  expect(app.getSearchParams()).toMatchObject({ date: '2026-10-16' });
});

test('a date without a time opens at its own first departure', async () => {
  await open('/schedule/A?date=2026-10-20', '16T00:20');
  expect(screen.getAllByTestId('departure')[3]).toHaveAccessibleName(
    'Line R to Z, 05:15, First of the day',
  );
  expect(screen.queryByText(/tonight|service/)).toBeNull();
});

test('Route does the same, and marks a trip that has left', async () => {
  await open('/route?from=A&to=Z&date=2026-10-20', '16T12:00');
  expect((await screen.findAllByTestId('journey-row'))[0]).toHaveTextContent(
    /^05:15/,
  );
  await tap('Back to now');
  await pickTime(5, 0);
  const [gone, coming] = await screen.findAllByTestId('journey-row');
  expect(gone).toHaveAccessibleName(/^Already left, Leaves 05:15/);
  expect(coming).toHaveAccessibleName(/^Leaves Saturday 00:47/);
});

test('a line that runs all night warns of no last', async () => {
  const trips = Array.from({ length: 24 }, (_, i) =>
    trip(`${i + 1}:26`, 'B', 0),
  );
  await open('/schedule/A', '16T00:20', trips);
  await button('Line R to B, 00:26, in 6 minutes, Thursday’s service');
  expect(screen.getByTestId('day-ends')).toHaveTextContent(
    'Runs all night First 01:26 · Last 00:26 (Sat)',
  );
  expect(screen.queryByText(/Last (of|tonight|left)|^Last$/)).toBeNull();
});
