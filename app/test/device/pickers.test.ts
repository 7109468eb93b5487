import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal, Platform, ScrollView } from 'react-native';
import { departures, openRoute } from '../route/rider';
import { openPicker } from '../support/fakes/date-picker';
import { advance, renderApp } from '../support/render-app';
import { button, tap } from '../support/rider';

const SCHEDULE = '/schedule/central';
const iphoneTest = Platform.OS === 'ios' ? test : test.skip;

/** Opens a picker and confirms `text`. Gives what it showed at first. */
async function pick(field: 'Date' | 'Time', text: string) {
  await tap(new RegExp(`^${field},`));
  const { shown } = openPicker()!;
  await confirm(text);
  return shown;
}

async function confirm(text: string) {
  openPicker()!.turnTo(text);
  openPicker()!.confirm();
  await advance();
  expect(openPicker()).toBeUndefined();
}

test('in another zone, the time picker shows and gives the agency’s time', async () => {
  const app = await renderApp(SCHEDULE);
  expect(await pick('Time', '13:30')).toBe('12:00');
  expect(app.getSearchParams()).toMatchObject({
    date: '2026-10-14',
    time: '13:30',
  });
  await button('Time, 13:30');
});

test('the date picker keeps the time, across a change of the clocks', async () => {
  const app = await renderApp(`${SCHEDULE}?date=2026-10-31&time=23:30`);
  expect(await pick('Date', '2026-11-01')).toBe('2026-10-31');
  expect(app.getSearchParams()).toMatchObject({
    date: '2026-11-01',
    time: '23:30',
  });
});

test('Line Detail takes a date', async () => {
  await renderApp('/line/R', {
    metro: { feeds: [{ trips: ['A 08:00 > B 08:10'] }] },
  });
  expect(await pick('Date', '2026-10-17')).toBe('2026-10-14');
  await button('Date, Sat 17 Oct');
});

test('Route lists the trips from the picked time', async () => {
  const trips = ['A 13:00 > B 13:10', 'A 15:00 > B 15:10'];
  await openRoute({ trips }, 'from=A&to=B');
  expect(departures()[0]).toBe('13:00');
  await pick('Time', '14:00');
  expect(departures()[0]).toBe('15:00');
});

test.each([
  [/^Date,/, '2026-10-20', '2026-10-14'],
  [/^Time,/, '18:00', '12:00'],
])('a dismissed %s picker changes nothing', async (field, text, shown) => {
  const app = await renderApp(SCHEDULE);
  await tap(field);
  openPicker()!.turnTo(text);
  openPicker()!.dismiss();
  await advance();
  expect(app.getPathnameWithParams()).toBe(SCHEDULE);
  await tap(field);
  expect(openPicker()!.shown).toBe(shown);
});

test('a double tap opens one picker, which the minute’s tick leaves alone', async () => {
  const app = await renderApp(SCHEDULE);
  await tap(/^Time,/);
  await tap(/^Time,/);
  await advance(60_000);
  expect(openPicker()!.shown).toBe('12:00');
  await confirm('13:30');
  expect(app.getSearchParams()).toMatchObject({ time: '13:30' });
});

test('a time is meant from the moment that it is confirmed', async () => {
  const app = await renderApp(SCHEDULE, { now: '2026-10-14T23:59:30-07:00' });
  await tap(/^Time,/);
  await advance(60_000);
  await confirm('07:00');
  expect(app.getSearchParams()).toMatchObject({ date: '2026-10-15' });
});

test('a link that opens under a picker closes it', async () => {
  await renderApp(SCHEDULE);
  await tap(/^Time,/);
  await act(async () => router.push('/schedule/airport'));
  await advance();
  expect(openPicker()).toBeUndefined();
});

iphoneTest('sideways, its sheet stays so, and scrolls above Done', async () => {
  await renderApp(SCHEDULE);
  await tap(/^Date,/);
  const sheet = screen.UNSAFE_getByType(Modal);
  expect(sheet.props.supportedOrientations).toContain('landscape');
  const scrolled = sheet.findByType(ScrollView);
  expect(scrolled.findByProps({ mode: 'date' })).toBeTruthy();
  expect(scrolled.findAllByProps({ label: 'Done' })).toEqual([]);
});
