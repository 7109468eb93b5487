import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { advance, renderApp, setAppState } from '../support/render-app';
import { phone, resetPhone } from './fake-location';
import { choose, moveTo, position, press, rows, tapNearest } from './rider';

jest.mock('expo-location', () => jest.requireActual('./fake-location'));
beforeEach(resetPhone);

const NEEDED = 'Allow location to find nearby stations';
const button = () => screen.getByRole('button', { name: 'Nearest' });
const firstWalk = () =>
  within(rows()[0]!).getAllByText(/^\d+ m$/)[0]!.props.children;

test('asks only on a tap, then lists five from the first fix', async () => {
  await renderApp('/stations');
  expect(phone.permission.status).toBe('undetermined');
  await press('Nearest');
  screen.getByText('Finding your position');
  await moveTo();
  expect(rows()).toHaveLength(5);
  within(rows()[0]!).getByText(/^Central/);
});

test('a refusal disables the button, and can be asked again', async () => {
  phone.answer = { status: 'denied' };
  await tapNearest();
  screen.getByText(NEEDED);
  expect(button()).toBeDisabled();
  expect(phone.positionWatches.size).toBe(0);
  expect(screen.queryByTestId('station-row')).toBeNull();

  phone.answer = { status: 'granted', granted: true };
  await press('Ask again');
  await moveTo();
  expect(rows()).toHaveLength(5);
});

test('a lasting refusal leads to settings, and is read on return', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.answer = { status: 'denied', canAskAgain: false };
  await tapNearest();
  expect(screen.queryByText('Ask again')).toBeNull();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await setAppState('background');
  phone.permission = { status: 'granted', granted: true, canAskAgain: true };
  await setAppState('active');
  expect(screen.queryByText(NEEDED)).toBeNull();
  expect(button()).toBeEnabled();
});

test('says when location services are off', async () => {
  phone.services = false;
  await tapNearest();
  screen.getByText('Location is switched off');
  phone.services = true;
  await press('Retry');
  await moveTo();
  expect(rows()).toHaveLength(5);
});

test('warns of an approximate grant', async () => {
  const accuracy = Platform.OS === 'ios' ? 'reduced' : 'coarse';
  phone.answer = { ...phone.answer, [Platform.OS]: { accuracy } };
  await tapNearest();
  await moveTo();
  screen.getByText(/Turn on precise location/);
});

test('warns of a weak fix, and of being far away', async () => {
  await tapNearest();
  await moveTo({ latitude: 45, accuracy: 900 });
  screen.getByText(/off by 900 m/);
  screen.getByText('You are far from this network');
  expect(rows()).toHaveLength(5);
});

test('ignores yesterday’s fix, times out, and takes a late one', async () => {
  phone.lastKnown = position({}, 24 * 60);
  await tapNearest();
  await advance(20_000);
  screen.getByText('Your position could not be found');
  await moveTo();
  expect(rows()).toHaveLength(5);
});

test('shows an old fix at once with its age, until GPS answers', async () => {
  phone.lastKnown = position({}, 10);
  await tapNearest();
  screen.getByText('This is where you were 10 min ago');
  expect(rows()).toHaveLength(5);
  await moveTo();
  expect(screen.queryByText(/where you were/)).toBeNull();
});

test('follows the rider, but not on jitter or under a finger', async () => {
  await tapNearest();
  await moveTo();
  const before = firstWalk();
  await moveTo({ latitude: 40.79204 });
  expect(firstWalk()).toBe(before);

  fireEvent(screen.getByTestId('nearest-list'), 'touchStart');
  await moveTo({ latitude: 40.791 });
  expect(firstWalk()).toBe(before);
  fireEvent(screen.getByTestId('nearest-list'), 'touchEnd');
  await advance();
  expect(firstWalk()).not.toBe(before);
});

test('runs the sensors only for a screen in view', async () => {
  const watches = () => phone.positionWatches.size + phone.headingWatches.size;
  const app = await tapNearest();
  await moveTo();
  expect(watches()).toBe(2);
  await setAppState('background');
  expect(watches()).toBe(0);
  await setAppState('active');
  expect(watches()).toBe(2);
  await press(/^Central.* walk/);
  expect(app.getPathname()).toBe('/station/central');
  expect(phone.headingWatches.size).toBe(0);
  await press('Schedule');
  expect(watches()).toBe(0);
});

test('points with an arrow once the compass answers', async () => {
  await tapNearest();
  await moveTo();
  within(rows()[0]!).getByText('south');
  await act(async () =>
    phone.headingWatches.forEach((hear) =>
      hear({ trueHeading: 90, accuracy: 3 }),
    ),
  );
  const { transform } = screen.getByTestId('bearing-arrow').props.style;
  expect(Math.abs(parseInt(transform[0].rotate) - 90)).toBeLessThan(15);
});

test('marks what leaves before the walk ends', async () => {
  await tapNearest();
  await moveTo();
  await choose(4);
  within(rows()[4]!).getAllByLabelText(/Leaves before you arrive, then /);
  expect(rows()[4]).toHaveTextContent(/Leaves before you arrive/);
});

test('says when the date is not covered', async () => {
  await tapNearest('2030-01-01T12:00:00-08:00');
  await moveTo();
  screen.getByText(/does not cover today/);
  screen.getByText('Schedule may be outdated');
});
