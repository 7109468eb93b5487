import { screen } from '@testing-library/react-native';
import { placed } from '../../../server/test/support/feed';
import { advance, renderApp } from '../support/render-app';
import { tap } from '../support/rider';
import { departures, on, openRoute, rows } from './rider';

const every = (headway_secs: number, start: string, end: string) => ({
  calls: 'A 00:00 > B 00:10',
  frequencies: [
    {
      start_time: `${start}:00`,
      end_time: `${end}:00`,
      headway_secs,
      exact_times: 1,
    },
  ],
});
// The last to B leaves at 23:30, and A's last of all at 00:40.
const daytime = {
  trips: [every(1800, '06:00', '24:00'), ...on('N', 'A 24:40 > C 24:50')],
};
const allNight = { trips: [every(1200, '00:10', '24:10')] };
const AB = 'from=A&to=B';

describe('Later', () => {
  test('appends the next five, and keeps them under a chosen journey', async () => {
    await openRoute(daytime, AB);
    await tap('Later');
    const ten = ['12', '13', '14', '15', '16'].flatMap((hour) => [
      `${hour}:00`,
      `${hour}:30`,
    ]);
    expect(departures()).toEqual(ten);
    await tap(/^Leaves 16:30/);
    await tap('Back');
    expect(departures()).toEqual(ten);
  });

  test('shows no journey twice as the clock moves the list on', async () => {
    await openRoute(daytime, AB);
    await tap('Later');
    await advance(61_000);
    await tap('Later');
    expect(departures()[0]).toBe('12:30');
    expect(departures().at(-1)).toBe('19:00');
    expect(departures()).toHaveLength(14);
  });

  test('goes through the hour that repeats when the clocks go back', async () => {
    await renderApp(`/route?${AB}&date=2026-11-01&time=01:00`, {
      metro: { feeds: [allNight] },
    });
    await tap('Later');
    expect(departures().slice(0, 7)).toEqual([
      ...['before', 'after'].flatMap((side) =>
        ['10', '30', '50'].map((at) => `01:${at}, ${side} clocks go back`),
      ),
      '02:10',
    ]);
  });

  test('does not list a vehicle again from a stop further on', async () => {
    const stops = { A: placed(0), P: placed(200), X: placed(2000) };
    const trips = [
      ...on('T', 'A 12:10 > P 12:20 > X 12:30'),
      ...on('U', 'X 12:35 > Y 12:40'),
      ...on('V', 'Y 12:45 > B 12:50'),
    ];
    await openRoute({ stops, trips }, AB);
    await tap('Later');
    expect(departures().filter((at) => at.startsWith('12:'))).toEqual([
      '12:10',
    ]);
  });

  test('does not list a far direct trip again, or out of order', async () => {
    const changing = [1, 2, 3, 4, 5, 6, 7].flatMap((n) => [
      ...on('T', `A 1${n + 1}:00 > X 1${n + 1}:10`),
      ...on('U', `X 1${n + 1}:15 > B 1${n + 1}:25`),
    ]);
    await openRoute({ trips: [...changing, 'A 20:41 > B 21:00'] }, AB);
    expect(departures()).toEqual(['12:00', '13:00', '14:00', '15:00', '20:41']);
    await tap('Later');
    expect(departures().slice(3, 8)).toEqual([
      '15:00',
      '16:00',
      '17:00',
      '18:00',
      '20:41',
    ]);
  });
});

describe('Arrive by', () => {
  test('lists the latest in time, and marks those that have left', async () => {
    await openRoute(daytime, `${AB}&time=13:10`);
    await tap('Arrive by', 'radio');
    expect(departures()).toEqual(['11:00', '11:30', '12:00', '12:30', '13:00']);
    expect(rows().filter((row) => row.startsWith('Already left'))).toHaveLength(
      2,
    );
    expect(screen.queryByText('Later')).toBeNull();
  });

  test.each([
    ['', 'In 2 hours', '13:30'],
    ['&date=2026-10-20', 'End of day', '23:30'],
  ])('with no time, "%s" means "%s"', async (date, label, latest) => {
    await openRoute(daytime, `${AB}&aim=arrive${date}`);
    expect(screen.getByText(label)).toBeTruthy();
    expect(departures().at(-1)).toBe(latest);
  });
});

describe('Last trip', () => {
  const warning = () => screen.queryByText('The last trip has left');

  test("is tonight's, with the first of the morning after it", async () => {
    await openRoute(daytime, AB);
    await tap('Last trip', 'radio');
    expect(screen.getByText('Last trip of Wednesday’s service')).toBeTruthy();
    expect(departures()).toEqual(['23:30', 'Thursday 06:00']);
    expect(warning()).toBeNull();
  });

  test('after midnight is still that one, and says that it has left', async () => {
    await openRoute(daytime, `${AB}&aim=last`, '15T00:20');
    expect(departures()).toEqual(['Wednesday 23:30', '06:00']);
    expect(warning()).toBeTruthy();
  });

  test('after midnight can be still to come', async () => {
    await openRoute(daytime, 'from=A&to=C&aim=last', '15T00:20');
    expect(rows()[0]).toMatch(/^Leaves 00:40/);
    expect(warning()).toBeNull();
  });

  test("by day is the date's own, also before its first has left", async () => {
    await openRoute({ trips: ['A 16:00 > B 16:10'] }, `${AB}&aim=last`);
    expect(departures()).toEqual(['16:00', 'Thursday 16:00']);
    expect(warning()).toBeNull();
  });

  test("of a picked date is that date's own", async () => {
    await openRoute(daytime, 'from=A&to=C&aim=last&date=2026-10-20');
    expect(departures()[0]).toBe('Wednesday 00:40');
  });

  test('is no warning where the line runs all night', async () => {
    await openRoute(allNight, `${AB}&aim=last`, '15T00:00');
    expect(departures()).toEqual(['Wednesday 23:50', '00:10']);
    expect(warning()).toBeNull();
  });
});
