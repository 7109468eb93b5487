import { fireEvent, screen } from '@testing-library/react-native';
import type { FeedSpec } from '../../../server/test/support/feed';
import { advance, renderApp } from '../support/render-app';

async function openA(time: string, feed: FeedSpec) {
  const now = `2026-10-14T${time}:00-07:00`;
  const app = await renderApp('/station/A', { metro: { feeds: [feed] }, now });
  await screen.findByText('Next departures');
  return app;
}

const groups = () => screen.queryAllByTestId('next-group');
const spoken = () => groups().map(({ props }) => props['aria-label']);
const trips = (to: string, route_id: string, ...times: string[]) =>
  times.map((time) => ({ calls: `A ${time} > ${to} 30:00`, route_id }));

test('groups count down in their fixed order, and a tap opens the schedule', async () => {
  const app = await openA('12:00', {
    trips: [
      ...trips('B', '1', '12:09', '12:19', '20:00'),
      ...trips('C', '2', '12:01', '12:30', '12:40', '20:00'),
    ],
  });
  expect(groups()[0]).toHaveTextContent('1B9,19 min');
  expect(groups()[1]).toHaveTextContent('2C1,30 min');
  await advance(2 * 60_000);
  expect(groups()[0]).toHaveTextContent('1B7,17 min');
  expect(groups()[1]).toHaveTextContent('2C28,38 min');
  fireEvent.press(groups()[0]);
  await advance();
  expect(app.getPathname()).toBe('/schedule/A');
});

test('by day, yesterday’s last is not mentioned', async () => {
  await openA('12:00', { trips: trips('B', '1', '17:00', '18:00') });
  expect(spoken()).toEqual(['Line 1 to B, 17:00, then 18:00, Last of the day']);
});

test('a hub shows the six soonest, and counts the rest', async () => {
  await openA('12:00', {
    trips: [1, 2, 3, 4, 5, 6, 7, 8].flatMap((line) =>
      trips('B', String(line), `12:${50 - line}`),
    ),
  });
  expect(spoken().map((each) => each[5])).toEqual([...'345678']);
  screen.getByText('+2 destinations');
});

test('a line’s many branches do not crowd out another line', async () => {
  await openA('12:00', {
    trips: [
      ...[...'BCDEFG'].map((to) => ({
        calls: `A 12:05 > ${to} 13:00`,
        route_id: '1',
        direction_id: 0,
      })),
      ...trips('H', '2', '12:20'),
    ],
  });
  expect(spoken().at(-1)).toMatch(/^Line 2 to H, 12:20/);
});

describe('at night', () => {
  const feed = {
    trips: [
      ...trips('B', '1', '05:03', '05:20', '24:18'),
      ...trips('C', '2', '05:30', '24:31'),
    ],
  };

  test('a line whose last has left says so beside its first', async () => {
    await openA('00:20', feed);
    expect(spoken()).toEqual([
      'Line 1 to B, Last left at 00:18. First 05:03',
      'Line 2 to C, 00:31, in 11 minutes, Last of the day, then 05:30',
    ]);
    expect(groups()[0]).toHaveTextContent('1BFirst 05:03Last left at 00:18');
  });

  test('the first counts down once it is near', async () => {
    await openA('04:50', feed);
    expect(groups()[0]).toHaveTextContent('1B13,30 min');
  });

  test('a short working that has ended is not the line’s last', async () => {
    await openA('22:00', {
      trips: [
        { calls: 'A 21:32 > B 21:40', direction_id: 0 },
        { calls: 'A 22:10 > B > C 22:30', direction_id: 0 },
      ],
    });
    expect(spoken()).toEqual([expect.stringMatching(/^Line R to C, 22:10/)]);
  });

  test.each(['23:20', '23:45'])(
    'nothing warns at %s on a line that runs all night',
    async (time) => {
      const hours = [0, 1, 2, 3, 4, 5, 23].map((hour) => `${hour}:30`);
      await openA(time, { trips: trips('B', '1', ...hours) });
      expect(spoken()).toEqual([expect.stringMatching(/Thursday 00:30/)]);
      expect(screen.queryByText(/Last|No more/)).toBeNull();
    },
  );

  test('after the last covered date, it claims nothing', async () => {
    await openA('00:40', {
      ...feed,
      services: { S: { start_date: 20261001, end_date: 20261013 } },
    });
    screen.getByText('The downloaded schedule does not cover today.');
    expect(groups()).toEqual([]);
  });

  test('before a day without service, it names the next departure', async () => {
    await openA('20:00', {
      trips: trips('B', '1', '08:00'),
      services: { S: { thursday: 0 } },
    });
    expect(spoken()).toEqual(['Line 1 to B, Last left at 08:00']);
    screen.getByText('No more today. Next: Friday 08:00');
  });
});

test('approximate times are marked once for a group', async () => {
  await openA('12:00', {
    trips: ['00', '10', '20'].map((m) => `Z 12:${m} > A > B 12:${+m + 10}`),
  });
  expect(groups()[0]).toHaveTextContent('RB~5,15 min');
});

test('says where the day is not a usual one', async () => {
  await openA('12:00', {
    trips: [
      'A 13:00 > B 13:10',
      { calls: 'A 14:00 > B 14:10', service_id: 'X' },
    ],
    services: { X: { start_date: 20261014, end_date: 20261014 } },
  });
  screen.getByText(/^Not a usual Wednesday/);
});

test('gives the name as signed, where it is translated', async () => {
  await openA('12:00', {
    trips: ['A 13:00 > B 13:10'],
    stops: { A: { stop_name: '岡山駅' } },
    files: {
      'translations.txt': [
        {
          table_name: 'stops',
          field_name: 'stop_name',
          language: 'en',
          translation: 'Okayama Sta.',
          record_id: 'A',
        },
      ],
    },
  });
  screen.getByRole('heading', { name: 'Okayama Sta.' });
  screen.getByText('Bus · Signed 岡山駅');
});

describe('wheelchair access', () => {
  const withAccess = (one: number, two: number) =>
    openA('12:00', {
      trips: ['A1 13:00 > B 13:10', 'A2 13:00 > C 13:10'],
      stops: {
        A: { location_type: 1 },
        A1: { parent_station: 'A', wheelchair_boarding: one },
        A2: { parent_station: 'A', wheelchair_boarding: two },
      },
    });
  const said = () => screen.queryAllByText(/wheelchair/i);

  test('is said once where the boarding points agree', async () => {
    await withAccess(1, 1);
    expect(said()).toEqual([screen.getByText('Bus · Wheelchair access')]);
  });

  test('is said of each point where they differ', async () => {
    await withAccess(1, 2);
    const [one, two] = [/A1/, /A2/].map((name) =>
      screen.getByRole('radio', { name }),
    );
    expect(one).toHaveTextContent(/Wheelchair access/);
    expect(two).toHaveTextContent(/No wheelchair access/);
    expect(said()).toHaveLength(2);
  });

  test('is nothing where unknown', async () => {
    await withAccess(0, 0);
    expect(said()).toEqual([]);
  });
});
