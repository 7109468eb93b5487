import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Linking, Platform } from 'react-native';
import { deviceAlarms } from '@/features/alarms/data/device-alarms';
import { centre } from '../support/fakes/notifee';
import {
  advance,
  renderApp,
  reopenApp,
  setAppState,
} from '../support/render-app';
import { syncTo, tap } from '../support/rider';
import {
  banner,
  clock,
  confirmAlarm,
  rings,
  ringTimes,
  running,
} from './rider';

const metro = running('A 13:00 > B 13:20', 'A 15:00 > B 15:20');
const ROUTE = '/route?from=A&to=B';

async function withAlarm(url = ROUTE) {
  await renderApp(url, { metro });
  await tap(/^Leaves.* 13:00/);
  await confirmAlarm();
  await banner();
}

const setFontScale = (fontScale: number) =>
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

beforeEach(() => setFontScale(1));

test('an alarm counts down with the chosen lead, fires, and goes at the arrival', async () => {
  await renderApp(ROUTE, { metro });
  await tap(/^Leaves 13:00/);
  await tap('Set arrival alarm');
  await tap('One minute more');
  expect(screen.getByText('Rings at 13:14')).toBeTruthy();
  await tap('Confirm alarm');
  expect(await banner()).toHaveTextContent(/Alarm in 1 h 14 min.*B at 13:20/);
  expect(ringTimes()).toEqual([clock('13:14')]);

  jest.setSystemTime(clock('13:13'));
  await setAppState('active');
  await advance(60_000);
  await screen.findByText('Alarm fired');
  await advance(6 * 60_000);
  expect(screen.queryByTestId('alarm-banner')).toBeNull();
});

test('an alarm weeks away names its date', async () => {
  await withAlarm(`${ROUTE}&date=2026-10-28&time=12:00`);
  expect(await banner()).toHaveTextContent(
    /Alarm on Wed 28 Oct.*at 13:20 on Wed 28 Oct/,
  );
});

test.each([
  [false, 'Alarm fired'],
  [true, 'This alarm could not ring'],
])(
  'closed at its time, where needsOpenPage is %s: "%s"',
  async (needsOpenPage, title) => {
    const own = jest.replaceProperty(
      deviceAlarms,
      'needsOpenPage',
      needsOpenPage,
    );
    await withAlarm();
    jest.setSystemTime(clock('13:16'));
    await reopenApp('/lines');
    await screen.findByText(title);
    own.restore();
  },
);

test('with notifications withdrawn it offers the settings, and never claims to have fired', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await withAlarm();
  centre.allowed = false;
  await setAppState('active');
  await screen.findByText('This alarm cannot ring');
  await tap('Review');
  await tap('Open settings');
  expect(
    Platform.OS === 'android' ? centre.settingsOpened : openSettings.mock.calls,
  ).toHaveLength(1);
  await tap('Close');

  jest.setSystemTime(clock('13:16'));
  await setAppState('active');
  await screen.findByText('This alarm could not ring');
});

test('a moved trip shows both times, and two taps move its alarm', async () => {
  await withAlarm();
  await syncTo(running('A 13:03 > B 13:24', 'A 15:00 > B 15:20'));
  await screen.findByText('Was 13:00 – 13:20 Now 13:03 – 13:24');
  expect(ringTimes()).toEqual([clock('13:15')]);

  await tap('Review');
  await tap('Update alarm');
  await tap('Close');
  expect(await banner()).toHaveTextContent(/Alarm in 1 h 19 min.*B at 13:24/);
  expect([...centre.pending.values()]).toMatchObject([
    {
      trigger: { timestamp: clock('13:19') },
      notification: { body: 'Line R is scheduled to arrive at 13:24.' },
    },
  ]);
});

test('a trip moved too early to ring for keeps its alarm, and says so', async () => {
  await withAlarm();
  jest.setSystemTime(clock('13:10'));
  await syncTo(running('A 12:50 > B 13:12', 'A 15:00 > B 15:20'));
  await tap('Review');
  await tap('Update alarm');
  await screen.findByText('At the new time it would have rung already.');
  expect(ringTimes()).toEqual([clock('13:15')]);
});

test('a trip with nothing close is gone, and its alarm can be cancelled', async () => {
  await withAlarm();
  await syncTo(running('A 15:00 > B 15:20'));
  await screen.findByText('Your trip is no longer scheduled');
  expect(rings()).toEqual([
    [
      '13:15',
      'Your trip is no longer scheduled',
      'Was 13:00 – 13:20 · Alarm for B',
    ],
  ]);
  await tap('Review');
  expect(screen.getByText('Wed 14 Oct · Line R from A to B')).toBeTruthy();
  expect(screen.queryByText('Update alarm')).toBeNull();
  await tap('Cancel alarm');
  expect(screen.queryByTestId('alarm-banner')).toBeNull();
  expect(ringTimes()).toEqual([]);
});

test('with large text the banner keeps to its title, and the rest is a tap away', async () => {
  setFontScale(2);
  await withAlarm();
  expect(await banner()).not.toHaveTextContent(/Arrives/);
  await tap('Review');
  expect(screen.getByTestId('alarm')).toHaveTextContent(
    /Arrives at B at 13:20/,
  );
});

test('a link that names one leg by its times alone still opens', async () => {
  const [departure, arrival] = [clock('13:00') / 1000, clock('13:20') / 1000];
  await renderApp(
    `/alarm?line=R&from=A&to=B&departure=${departure}&arrival=${arrival}`,
    { metro },
  );
  await tap('Confirm alarm');
  expect(rings()).toEqual([
    ['13:15', 'B in 5 min', 'Line R is scheduled to arrive at 13:20.'],
  ]);
});

test('the journey shows its alarm, whose lead can be changed', async () => {
  await withAlarm();
  await screen.findByText('Alarm set for 13:15');
  expect(screen.queryByText('Set arrival alarm')).toBeNull();
  await tap('Edit the alarm for B');
  await tap('One minute less');
  await tap('Update alarm');
  await screen.findByText('Alarm set for 13:16');
  expect(rings()).toMatchObject([['13:16', 'B in 4 min', expect.anything()]]);
  await tap('Edit the alarm for B');
  await screen.findByText('4 min before arrival');
});

test('two quick taps open one form, and set one alarm', async () => {
  await renderApp(ROUTE, { metro });
  await tap(/^Leaves 13:00/);
  for (const name of ['Set arrival alarm', 'Confirm alarm']) {
    const target = await screen.findByRole('button', { name });
    fireEvent.press(target);
    fireEvent.press(target);
    await advance();
  }
  expect(screen).toHavePathname('/route');
  expect(ringTimes()).toEqual([clock('13:15')]);
});

test('the alarm of a moved trip gives way to one set for its new time', async () => {
  await withAlarm();
  await syncTo(running('A 13:03 > B 13:24'));
  await tap(/^Leaves 13:03/);
  await tap('Set arrival alarm');
  await screen.findByText(/^This replaces your alarm at 13:15/);
  await tap('Update alarm');
  expect(ringTimes()).toEqual([clock('13:19')]);
});

test('a lead that rings before boarding gets a note, until it is short enough', async () => {
  await renderApp(ROUTE, { metro: running('A 13:14 > B 13:18') });
  await tap(/^Leaves 13:14/);
  await tap('Set arrival alarm');
  await screen.findByText('This rings before you board Line R at A at 13:14.');
  await tap('One minute less');
  expect(screen.queryByText(/before you board/)).toBeNull();
});

test('the form offers only a lead that it accepts, as the minutes pass', async () => {
  await renderApp(ROUTE, { metro: running('A 12:01 > B 12:04') });
  await tap(/^Leaves 12:01/);
  await tap('Set arrival alarm');
  await screen.findByText('3 min before arrival');
  await advance(2 * 60_000);
  await screen.findByText('1 min before arrival');
  await advance(60_000);
  await screen.findByText('It is too late to set an alarm for this trip.');
  expect(screen.queryByText('Confirm alarm')).toBeNull();
});

const leg = `line=R&from=A&to=B&departure=${clock('13:00') / 1000}&arrival=1`;

test.each([
  '/alarm',
  `/alarm?${leg}&leg=2`,
  `/alarm?${leg}&leg=x`,
  `/alarm?${leg}&line2=R`,
  `/alarm?line=R&from=A&to=B&departure=${clock('13:01') / 1000}&arrival=1`,
  '/alarm?line=R&from=A&to=B&departure=1e99&arrival=x',
])('%s names no trip, and sets nothing', async (url) => {
  await renderApp(url, { metro });
  await screen.findByText('This trip is not in the schedule');
});
