import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { advance, renderApp } from '../support/render-app';

/** The system's zone, which JavaScript has not heard of since a flight. */
const SYSTEM_ZONE = 'Asia/Kathmandu';

/** What the system's picker shows for an instant: "2026-10-14 12:00". */
const shownAs = (timestamp: number, timeZone = SYSTEM_ZONE) =>
  new Date(timestamp).toLocaleString('sv', { timeZone }).slice(0, 16);

/** Opens a picker, turns it on by `ms`, and gives what it showed at first. */
async function pick(kind: 'Date' | 'Time', ms: number) {
  let shown = '';
  NativeModules[`RNC${kind}Picker`].open.mockImplementation(
    async ({
      value,
      timeZoneName,
    }: {
      value: number;
      timeZoneName?: string;
    }) => {
      shown = shownAs(value, timeZoneName);
      const action = `${kind.toLowerCase()}SetAction`;
      return { action, timestamp: value + ms };
    },
  );
  fireEvent.press(
    screen.getByRole('button', { name: new RegExp(`^${kind},`) }),
  );
  if (Platform.OS === 'ios') {
    const picker = screen.UNSAFE_getByType('RNDateTimePicker' as never);
    const { date, timeZoneName } = picker.props;
    shown = shownAs(date, timeZoneName);
    fireEvent(picker, 'change', { nativeEvent: { timestamp: date + ms } });
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
  await advance();
  return shown;
}

test('the time picker shows and gives the agency’s time', async () => {
  const app = await renderApp('/schedule/central');
  expect(await pick('Time', 90 * 60_000)).toBe('2026-10-14 12:00');
  expect(app.getSearchParams()).toMatchObject({ time: '13:30' });
});

test('the date picker shows and gives the agency’s day', async () => {
  const app = await renderApp('/schedule/central?date=2026-10-31&time=23:30');
  expect(await pick('Date', 86_400_000)).toBe('2026-10-31 23:30');
  expect(app.getSearchParams()).toMatchObject({
    date: '2026-11-01',
    time: '23:30',
  });
});
