import { fireEvent, screen } from '@testing-library/react-native';
import { advance, renderApp } from '../support/render-app';
import { resetPhone } from './fake-location';
import { choose, moveTo, press, rows, tapNearest, unfolded } from './rider';

jest.mock('expo-location', () => jest.requireActual('./fake-location'));
beforeEach(resetPhone);

test('a tap unfolds a row, and a second leads to its station', async () => {
  const app = await tapNearest();
  await moveTo();
  expect(unfolded()).toBe('Central');
  await choose(1);
  expect(unfolded()).toBe('City Hall');
  expect(screen.getAllByRole('button', { name: /^Walk to/ })).toHaveLength(1);
  await choose(1);
  expect(app.getPathname()).toMatch(/^\/station\/.*hall/);
});

test('the choice holds while the order changes', async () => {
  await tapNearest();
  await moveTo();
  await choose(1);
  await moveTo({ latitude: 40.799 });
  expect(rows()[0]).toHaveTextContent(/^1City Hall/);
  expect(unfolded()).toBe('City Hall');
});

test('each tap on Nearest starts from the top', async () => {
  await tapNearest();
  await moveTo();
  await choose(3);
  await press('Raise the panel over the map');
  await press('Nearest');
  expect(unfolded()).toBe('Central');
  screen.getByRole('button', { name: 'Raise the panel over the map' });
});

test('a search takes its place, and clearing it brings the choice back', async () => {
  await tapNearest();
  await moveTo();
  await choose(1);
  fireEvent.changeText(screen.getByLabelText('Search stations'), 'old');
  await advance();
  expect(rows()).toEqual([]);
  await press('Clear');
  expect(unfolded()).toBe('City Hall');
});

test('a mode with no stops says so, with no wait for a fix', async () => {
  const metro = { feeds: [{ trips: ['A 13:00 > B 13:20'] }] };
  await renderApp('/stations', { metro });
  await press('Nearest');
  fireEvent.press(screen.getByRole('radio', { name: 'Rail' }));
  await advance();
  screen.getByText('This schedule has no rail stations');
  await press('Show Bus');
  await moveTo();
  expect(unfolded()).toBe('A');
});
