import { fireEvent, screen, within } from '@testing-library/react-native';
import { advance, renderApp } from '../support/render-app';
import { button, tap } from '../support/rider';
import { banner, clock, confirmAlarm, ringTimes, running } from './rider';

const STOPS = [...'BCDEFGHIJKL'];
const metro = running(
  ['A 13:00', ...STOPS.map((id, i) => `${id} 13:${20 + i}`)].join(' > '),
);
const PAUSE_MS = 700;

/** Opens the trip, and sets an alarm for each of its first stops. */
async function withAlarms(count: number) {
  await renderApp('/schedule/A?mode=bus', { metro });
  await tap(/^13:00/);
  for (const id of STOPS.slice(0, count)) {
    await confirmAlarm(new RegExp(`^Set arrival alarm for ${id} `));
  }
}

/** Presses the list's lowest button, whichever that now is. */
async function tapLowest() {
  const card = screen.getAllByTestId(/^(cancelled-)?alarm$/).at(-1)!;
  fireEvent.press(within(card).getAllByRole('button').at(-1)!);
  await advance(150);
}

test('a double tap on the lower Cancel cancels that alarm alone, and Undo restores it', async () => {
  await withAlarms(2);
  await tap('Show all 2 alarms');
  await tapLowest();
  await tapLowest();
  expect(ringTimes()).toEqual([clock('13:15')]);
  expect(screen.getByTestId('cancelled-alarm')).toHaveTextContent(
    /^Alarm cancelled.*Arrives at C/,
  );
  await advance(PAUSE_MS);
  await tapLowest();
  await tapLowest();
  expect(ringTimes()).toEqual([clock('13:15'), clock('13:16')]);
  expect(screen.getAllByTestId('alarm')).toHaveLength(2);
});

test('the list stays open for the Undo of its last alarm, and says when that is too late', async () => {
  await withAlarms(2);
  await tap('Show all 2 alarms');
  await tapLowest();
  await advance(PAUSE_MS);
  fireEvent.press(
    within(screen.getByTestId('alarm')).getByText('Cancel alarm'),
  );
  await advance();
  expect(screen.queryByTestId('alarm-banner')).toBeNull();
  jest.setSystemTime(clock('13:30'));
  await advance(PAUSE_MS);
  await tapLowest();
  await screen.findByText('Its trip has already arrived.');
});

test.each([
  ['the banner', []],
  ['its stop', ['Edit the alarm for B']],
])('an alarm cancelled from %s comes back with Undo', async (_, taps) => {
  await withAlarms(1);
  for (const name of taps) await tap(name);
  fireEvent.press(
    screen.getAllByRole('button', { name: 'Cancel alarm' }).at(-1)!,
  );
  await button(/^Set arrival alarm for B/);
  expect(ringTimes()).toEqual([]);
  await tap('Undo');
  expect(await banner()).toHaveTextContent(/B at 13:20/);
  expect(ringTimes()).toEqual([clock('13:15')]);
});

test('the eleventh alarm is refused until one is cancelled from the list', async () => {
  await withAlarms(11);
  await screen.findByText('You have 10 active alarms. Cancel one first.');
  await tap('Show all 10 alarms');
  expect(screen.getAllByTestId('alarm')).toHaveLength(10);
  await tapLowest();
  await tap('Close');
  await button('Show all 9 alarms');
  await tap('Confirm alarm');
  await button('Show all 10 alarms');
});
