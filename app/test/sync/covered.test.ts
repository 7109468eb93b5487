import { FORMAT_VERSION } from '@offline-transit/timetable/format';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { backend, json } from '../support/fakes/backend';
import { SAMPLE, metaOf } from '../support/metro';
import { openSchedule } from '../support/phone';
import {
  advance,
  renderApp,
  reopenApp,
  resumeAfter,
} from '../support/render-app';
import { button, tap } from '../support/rider';
import { FILE } from './old-and-new';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;

// Today is Wednesday 14 October 2026.
const running = (start_date: number, end_date: number, time = '13:00') => ({
  feeds: [
    {
      trips: [`A ${time} > B 14:00`],
      services: { S: { start_date, end_date } },
    },
  ],
});
const OCTOBER = running(20261001, 20261022);
const AUTUMN = running(20261001, 20261231, '13:05');
const SEPTEMBER = running(20260901, 20260930);
const NOVEMBER = running(20261101, 20261130);

const line = () => screen.queryByTestId('sync-line');
const downloads = () => backend.requests.filter(({ path }) => path === FILE);
const expectInUse = (metro) =>
  expect(openSchedule()!.meta).toEqual(metaOf(metro));

test.each(['/lines', '/schedule/A'])(
  'on %s a newer schedule is one line, whose Sync works in place',
  async (path) => {
    const app = await renderApp(path, { metro: OCTOBER });
    expect(line()).toBeNull();
    backend.metro = AUTUMN;
    await resumeAfter(HOUR);
    expect(line()).toHaveTextContent('A newer schedule is availableSync');
    expect(downloads()).toEqual([]);
    await tap('Sync');
    await screen.findByText('Schedule updated');
    expect([line(), app.getPathname()]).toEqual([null, path]);
    expectInUse(AUTUMN);
  },
);

test('the line warns from 7 days before the end, and then says outdated', async () => {
  await renderApp('/route', { metro: OCTOBER, online: false });
  expect(line()).toBeNull();
  for (const days of [1, 7]) {
    await resumeAfter(days * DAY);
    expect(line()).toHaveTextContent('Schedule ends Thu 22 OctSync');
  }
  await resumeAfter(DAY);
  expect(line()).toHaveTextContent(
    'Schedule may be outdatedIt was valid until 22 Oct 2026.Sync',
  );
});

test.each([
  ['2026-10-20', 'Schedule ends Thu 22 Oct'],
  ['2026-10-23', 'Schedule may be outdated'],
  ['2026-09-20', 'Schedule does not cover today'],
])('on %s Settings says "%s", and never "up to date"', async (date, words) => {
  await renderApp('/settings', { metro: OCTOBER, now: `${date}T19:00Z` });
  await tap('Check for update');
  await screen.findByText('No newer schedule is published yet');
  expect(screen.getAllByText(words)).toHaveLength(1);
  expect(screen.queryByText(/up to date/)).toBeNull();
});

test.each([
  [NOVEMBER, 'The published one lacks today’s times for Test Transit.'],
  [SAMPLE, 'The published one is the fictional sample.'],
])(
  'an unfit schedule is not offered, and Check says why (%#)',
  async (metro, why) => {
    await renderApp('/lines', { metro: OCTOBER });
    backend.metro = metro;
    await resumeAfter(HOUR);
    expect(line()).toBeNull();
    await tap('Settings');
    for (const name of ['Check for update', 'Sync']) {
      await tap(name);
      await screen.findByText(why);
    }
    expect(downloads()).toEqual([]);
    expectInUse(OCTOBER);
  },
);

test('a file that proves unfit once opened is refused, also after a restart', async () => {
  await renderApp('/lines', { metro: OCTOBER });
  backend.metro = SEPTEMBER;
  await resumeAfter(HOUR);
  await tap('Sync');
  await screen.findByText(
    /^Your schedule stays. The published one lacks today/,
  );
  await reopenApp('/lines');
  expect(line()).toBeNull();
  await tap('Settings');
  await tap('Sync');
  await screen.findByText('Your schedule stays');
  expect(downloads()).toHaveLength(1);
  expectInUse(OCTOBER);
});

test('at launch, an expired schedule is replaced with no tap', async () => {
  await renderApp('/lines', { metro: OCTOBER });
  backend.metro = AUTUMN;
  jest.setSystemTime(Date.now() + 9 * DAY);
  await reopenApp('/schedule/A');
  await button(/^Line R to B, 13:05/);
  expect(line()).toBeNull();
});

test('Sync for a date that is not covered brings its times', async () => {
  await renderApp('/schedule/A?date=2026-11-04', { metro: OCTOBER });
  backend.metro = AUTUMN;
  await tap('Sync');
  expect(await button(/^Line R to B, 13:05/)).toBeVisible();
});

test('outside Settings, Sync asks for a newer app where one is needed', async () => {
  await renderApp('/lines', { metro: SEPTEMBER });
  backend.routes['/db/meta'] = () => json({ format: FORMAT_VERSION + 1 });
  await tap('Sync');
  await screen.findByText(/Update the app/);
  expect(screen.queryByText('Retry')).toBeNull();
});

describe('a sync that fails', () => {
  const FAILED = /^Sync failed. Your schedule is unchanged/;
  beforeEach(async () => {
    await renderApp('/lines', { metro: OCTOBER });
    await tap('Settings');
    backend.metro = AUTUMN;
    backend.once(FILE, (asked) => backend.file(asked, { stallAfter: 100 }));
    await tap('Sync');
  });

  test.each([
    ['has left Settings', () => router.back()],
    ['reads the advisories', () => router.push('/settings/advisories')],
  ])('while the rider %s says so, and offers Retry', async (_, leave) => {
    await act(async () => leave());
    await screen.findByText(FAILED, {}, { timeout: 60_000, interval: 1000 });
    await tap('Retry');
    await screen.findByText('Schedule updated');
    expectInUse(AUTUMN);
  });

  test('in Settings is not told again on leaving, nor on coming back', async () => {
    await advance(60_000);
    screen.getByText(FAILED);
    await tap('Back');
    expect(screen.queryByText(FAILED)).toBeNull();
    await tap(/^Settings/);
    expect(screen.queryByText(FAILED)).toBeNull();
  });
});
