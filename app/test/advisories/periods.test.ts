import { ADVISORIES } from '@offline-transit/timetable/contract';
import { screen } from '@testing-library/react-native';
import { advisoriesOn } from '@/features/advisories/domain/selection';
import { backend } from '../support/fakes/backend';
import { openSchedule } from '../support/phone';
import { advance, renderApp, reopenApp } from '../support/render-app';
import { button } from '../support/rider';
import { SCREEN, advisory, serve } from './served';

const october = (day: number, time: string) =>
  `2026-10-${day}T${time}:00-07:00`;

const NIGHTS = [14, 15, 16, 17, 18];
const CLOSURE = advisory('Closed', {
  routeIds: ['red'],
  activeFrom: october(14, '22:00'),
  activeTo: october(15, '04:00'),
  periods: NIGHTS.map((day) => ({
    start: october(day, '22:00'),
    end: october(day + 1, '04:00'),
  })),
});

beforeEach(async () => {
  serve(CLOSURE);
  await renderApp(SCREEN, { now: october(14, '23:00') });
  await screen.findByText('4 more times, next from 15 Oct 2026, 22:00');
  backend.online = false;
});

function lookAt(path: string, day: number, time: string) {
  jest.setSystemTime(new Date(october(day, time)));
  return reopenApp(path);
}

test('five nightly closures, fetched once, are in force on each night', async () => {
  for (const day of NIGHTS) {
    await lookAt('/line/red', day, '23:00');
    await screen.findByText('Closed');
    await reopenApp(SCREEN);
    await screen.findByText(
      `${day} Oct 2026, 22:00 to ${day + 1} Oct 2026, 04:00`,
    );
    expect(screen.queryByText(/^(Ended|Upcoming)$/)).toBeNull();
  }
  await lookAt(SCREEN, 19, '04:00');
  await screen.findByText('Ended');
  await reopenApp('/line/red');
  await button('Add to Favorites');
  expect(screen.queryByTestId('advisory-line')).toBeNull();
});

test('by day the banner says when tonight’s closure begins', async () => {
  await lookAt(SCREEN, 15, '21:59');
  await screen.findByText('Upcoming');
  await reopenApp('/line/red');
  await screen.findByText('From 22:00 · Closed');
  await advance(60_000);
  expect(screen.getByText('Closed')).toBeTruthy();
});

test('another date has the advisories that are in force on it', () => {
  const { timetable } = openSchedule()!;
  const all = ADVISORIES.parse([CLOSURE]).map((each) => ({ advisory: each }));
  const counts = [13, 17, 19, 20].map(
    (day) =>
      advisoriesOn(timetable, all, `2026-10-${day}`, Date.now() / 1000).length,
  );
  expect(counts).toEqual([0, 1, 1, 0]);
});

test.each([
  [october(17, '00:00'), october(19, '00:00'), '17 Oct 2026 to 18 Oct 2026'],
  [october(17, '00:00'), october(18, '00:00'), '17 Oct 2026'],
  [null, october(19, '00:00'), 'Until 18 Oct 2026'],
  [
    october(17, '22:00'),
    october(18, '00:00'),
    '17 Oct 2026, 22:00 to 18 Oct 2026, 00:00',
  ],
])('the period from %s to %s reads "%s"', async (start, end, text) => {
  serve(advisory('Works', { periods: [{ start, end }] }));
  backend.online = true;
  await lookAt(SCREEN, 15, '12:00');
  await screen.findByText(text);
});
