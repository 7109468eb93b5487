import type { Subject } from '@offline-transit/timetable/contract';
import { screen } from '@testing-library/react-native';
import { resetPhone } from '../nearest/fake-location';
import { moveTo, press, rows } from '../nearest/rider';
import { renderApp } from '../support/render-app';
import { tap } from '../support/rider';
import { advisory, serve } from './served';

jest.mock('expo-location', () =>
  jest.requireActual('../nearest/fake-location'),
);
beforeEach(resetPhone);

const feed = {
  trips: [
    { calls: 'A 13:00 > B > C 13:20', route_id: '1' },
    { calls: 'A 13:00 > C 13:20', route_id: '2' },
    { calls: 'B 13:00 > C 13:20', route_id: '3' },
  ],
};
const about = (title: string, ...subjects: Subject[]) =>
  advisory(title, { subjects });

async function open(url: string, ...advisories: object[]) {
  serve(...advisories);
  await renderApp(url, { metro: { feeds: [feed] } });
}

const spokenLines = () =>
  screen
    .queryAllByTestId('advisory-line')
    .map(({ props }) => props.accessibilityLabel);

test.each<[Subject, string[]]>([
  [{ stopId: 'A' }, ['Advisory, Works']],
  [{ stopId: 'A', routeId: '2' }, ['Advisory, Works']],
  [{ routeId: '1' }, ['Advisory, Line 1 · Works']],
  [{ routeType: 3 }, ['Advisory, Lines 1, 2 · Works']],
  [{ stopId: 'B', routeId: '1' }, ['Advisory, Elsewhere on line 1 · Works']],
  [{ stopId: 'B' }, []],
  [{ routeId: '3' }, []],
  [{ stopId: 'A', routeId: '3' }, []],
  [{ stopId: 'A', routeType: 0 }, []],
])('at A, an advisory about %j reads %j', async (subject, expected) => {
  await open('/station/A', about('Works', subject));
  await screen.findAllByTestId('next-group');
  expect(spokenLines()).toEqual(expected);
});

test('the stop’s own comes first, on the line and in the list that it opens', async () => {
  await open(
    '/station/A',
    about('Other', { routeId: '3' }),
    about('Far', { routeId: '1', stopId: 'B' }),
    about('Slow', { routeId: '2' }),
    about('Closed', { stopId: 'A' }),
  );
  await tap('3 advisories, Closed');
  const titles = (await screen.findAllByRole('heading')).slice(1);
  expect(titles.map(({ props }) => props.children)).toEqual([
    'Closed',
    'Slow',
    'Far',
    'Other',
  ]);
});

test('Nearest says it of the closed stop alone', async () => {
  await open('/stations', about('Closed', { routeId: '1', stopId: 'B' }));
  await press('Nearest');
  await moveTo({ latitude: 34, longitude: -118 });
  expect(rows()[0]).not.toHaveTextContent(/Closed/);
  expect(rows()[1]).toHaveTextContent(/^2B.*Closed/);
  screen.getByRole('button', { name: /^B, .*Closed/ });
});

test('Nearest says a line’s advisory at the unfolded station', async () => {
  await open('/stations', about('Works', { routeId: '1' }));
  await press('Nearest');
  await moveTo({ latitude: 34, longitude: -118 });
  expect(rows()[0]).toHaveTextContent(/Line 1 · Works/);
  expect(rows()[1]).not.toHaveTextContent(/Works/);
});
