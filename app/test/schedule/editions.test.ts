import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { resetPhone } from '../nearest/fake-location';
import { moveTo, press } from '../nearest/rider';
import { NOW } from '../support/metro';
import { renderApp, reopenApp, resumeAfter } from '../support/render-app';
import { tap } from '../support/rider';

jest.mock('expo-location', () =>
  jest.requireActual('../nearest/fake-location'),
);
beforeEach(resetPhone);

const edition = (time: string, start_date: number, end_date: number) => ({
  feeds: [
    {
      trips: [`A ${time} > B 14:00`],
      services: { S: { start_date, end_date } },
    },
  ],
});

// Nothing is published for 24 and 25 October.
const metro = {
  builds: [
    edition('13:00', 20261001, 20261023),
    edition('13:05', 20261026, 20261231),
  ],
  now: NOW,
};
const open = (url: string, date = '2026-10-14') =>
  renderApp(url, { metro, now: `${date}T19:00Z`, online: false });
const notes = () => screen.queryAllByText('New timetable from 26 October');

test.each(['/schedule/A?', '/line/R?', '/route?from=A&to=B&'])(
  '%s says that a coming date has a new timetable',
  async (url) => {
    await open(`${url}date=2026-12-01`);
    await screen.findAllByText(/13:05/);
    expect(notes()).toHaveLength(1);
    await tap(/^Back to/);
    await screen.findAllByText(/13:00/);
    expect(notes()).toHaveLength(0);
  },
);

test('Nearest, Station Info, Stop Schedule and Trip each say so once, for a week', async () => {
  await open('/stations', '2026-11-02');
  await press('Nearest');
  await moveTo({ latitude: 34, longitude: -118 });
  expect(notes()).toHaveLength(1);
  for (const name of [/^A, /, 'Schedule', /^Line R to B, 13:05/]) {
    await tap(name);
    expect(notes()).toHaveLength(1);
  }
  await resumeAfter(86_400_000);
  expect(notes()).toHaveLength(0);
});

test('a gap is foretold, and its dates say when the schedule resumes', async () => {
  await open('/schedule/A?date=2026-10-24', '2026-10-16');
  await screen.findByText(
    'The downloaded schedule stops after 23 Oct 2026 and resumes on 26 Oct 2026.',
  );
  expect(screen.getByTestId('sync-line')).toHaveTextContent(
    'Schedule has a gap after Fri 23 OctSync',
  );
});

test.each([
  ['2026-10-14', 'Old', 'New'],
  ['2026-11-02', 'New', 'Old'],
])(
  'on %s, Nearest and Station Info offer only the %s stop',
  async (date, own, other) => {
    const moved = ({ feeds: [feed] }, name: string, stop_lat: number) => ({
      feeds: [
        {
          ...feed,
          trips: [`${name} 13:00 > M${name} 13:30 > B 14:00`],
          stops: {
            [name]: { stop_lat },
            [`M${name}`]: { stop_name: 'Mill', stop_lat: stop_lat + 0.01 },
          },
        },
      ],
    });
    const [first, second] = metro.builds;
    const builds = [moved(first, 'Old', 34), moved(second, 'New', 34.001)];
    await renderApp('/stations', {
      metro: { builds, now: NOW },
      now: `${date}T19:00Z`,
    });
    await press('Nearest');
    await moveTo({ latitude: 34, longitude: -118 });
    expect(screen.queryAllByText(own)).not.toEqual([]);
    expect(screen.queryAllByText(other)).toEqual([]);

    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await reopenApp('/station/station:MNew');
    await tap(/^Walking/);
    expect(openURL).toHaveBeenLastCalledWith(
      expect.stringMatching(own === 'Old' ? /=34\.01\D/ : /=34\.011\D/),
    );
  },
);
