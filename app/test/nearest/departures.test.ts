import { screen } from '@testing-library/react-native';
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

async function standAtA(time: string) {
  const now = `2026-10-14T${time}:00-07:00`;
  await renderApp('/stations', { metro: { feeds: [{ trips }] }, now });
  await press('Nearest');
  await moveTo({ latitude: 34, longitude: -118 });
}

test('only a line’s last departure is the last of the day', async () => {
  await standAtA('10:50');
  expect(rows()).toHaveLength(3);
  screen.getByLabelText(/to B, 11:00[^,]*, Last to B$/);
  screen.getByLabelText(/to C, 12:04[^,]*, Last of the day$/);
  screen.getByLabelText(/to C, about 12:14/);
});

test('marks a departure that the walk would miss', async () => {
  await standAtA('12:02');
  screen.getByLabelText(/12:04[^,]*, Last of the day$/);
  screen.getByLabelText(/12:14[^,]*, Leaves before you arrive/);
});

test('says when service resumes', async () => {
  await standAtA('13:00');
  screen.getByText(/^Service resumes Thursday 0?8:00/);
  screen.getByText(/^Arrivals only/);
});
