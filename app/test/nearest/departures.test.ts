import { screen } from '@testing-library/react-native';
import { placed, type FeedSpec } from '../../../server/test/support/feed';
import { renderApp } from '../support/render-app';
import { resetPhone } from './fake-location';
import { moveTo, press, rows } from './rider';

jest.mock('expo-location', () => jest.requireActual('./fake-location'));
beforeEach(resetPhone);

const trips = [
  'A 08:00 > B > C 08:20',
  'A 11:00 > B 11:10',
  'A 12:04 > B > C 12:24',
];

async function standAtA(time: string, feed: FeedSpec = { trips }) {
  const now = `2026-10-14T${time}:00-07:00`;
  await renderApp('/stations', { metro: { feeds: [feed] }, now });
  await press('Nearest');
  await moveTo({ latitude: 34, longitude: -118 });
}

test('only a line’s last departure is the last of the day', async () => {
  await standAtA('10:50');
  expect(rows()).toHaveLength(2);
  screen.getByLabelText('Line R to B, 11:00, in 10 minutes, Last to B');
  screen.getByLabelText('Line R to C, 12:04, Last of the day');
  expect(rows()[0]).toHaveTextContent(/RCLast12:04RBLast10 min/);
  await press(/^B, /);
  screen.getByLabelText(/^Line R to C, about 12:14/);
});

test('marks a departure that the walk would miss', async () => {
  await standAtA('12:02');
  screen.getByLabelText(/12:04, in 2 minutes, Last of the day$/);
  await press(/^B, /);
  screen.getByLabelText(/12:14, in 12 minutes, Leaves before you arrive/);
});

test('follows a missed departure with the first that can be caught', async () => {
  await standAtA('12:00', {
    trips: ['02', '05', '40', '50'].map((m) => `B 12:${m} > C 13:00`),
    stops: { B: placed(1000), C: placed(5000) },
  });
  screen.getByLabelText(
    'Line R to C, 12:02, in 2 minutes, Leaves before you arrive, then 12:40, in 40 minutes',
  );
  expect(rows()[0]).toHaveTextContent(/RC2,40 min/);
});

test('says so when even the last cannot be caught', async () => {
  await standAtA('12:00', {
    trips: ['01', '03', '05'].map((m) => `B 12:${m} > C 13:00`),
    stops: { B: placed(1000), C: placed(5000) },
  });
  screen.getByLabelText(
    /then 12:05, in 5 minutes, Leaves before you arrive, Last of the day$/,
  );
});

test('counts the destinations that a row leaves out', async () => {
  await standAtA('12:00', {
    trips: [...'BCDEFG'].map((stop) => `A 12:30 > ${stop} 13:00`),
  });
  expect(rows()[0]).toHaveTextContent(/\+2 destinations/);
});

test('at night, closed lines leave room for the other stations', async () => {
  await standAtA('13:00', {
    trips: [...'1234'].map((route_id) => ({
      calls: 'A 08:00 > B 08:10',
      route_id,
    })),
  });
  expect(screen.getAllByTestId('next-group')).toHaveLength(2);
  expect(rows()[0]).toHaveTextContent(/\+2 destinations/);
});

test('says when service resumes', async () => {
  await standAtA('13:00');
  screen.getByLabelText('Line R to C, Last left at 12:04. First 08:00 (Thu)');
  expect(rows()[0]).toHaveTextContent(/Last left 12:04First 08:00/);
});
