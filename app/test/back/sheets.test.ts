import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { confirmAlarm, running } from '../alarms/rider';
import { starred } from '../favorites/rider';
import { openPicker } from '../support/fakes/date-picker';
import { advance, renderApp } from '../support/render-app';
import { button, tap } from '../support/rider';
import { pressBack, shownSheets } from './rider';

const metro = running('A 13:00 > B 13:20', 'A 15:00 > B 15:20');

const isOpen = () => !!openPicker() || shownSheets().length > 0;

/** An iPhone has no Back, but VoiceOver's escape does the same. */
async function leave() {
  if (Platform.OS === 'android') return expect(await pressBack()).toBe(true);
  fireEvent(await button('Close'), 'accessibilityEscape');
  await advance();
}

async function expectOnlyItCloses(opener: RegExp, link: () => string) {
  const before = link();
  await tap(opener);
  expect(isOpen()).toBe(true);
  await leave();
  expect(isOpen()).toBe(false);
  expect(link()).toBe(before);
  await button(opener);
}

test.each([
  ['the date picker', '/schedule/A', /^Date,/],
  ['the time picker', '/route?from=A&to=B', /^Time,/],
  ['the picker of From', '/route?from=A&to=B', /^From,/],
  ['the picker of To', '/route', /^To,/],
  ['the choice of map app', '/station/A', /^Map app/],
])('Back closes %s, and nothing else', async (_, url, opener) => {
  const app = await renderApp(url, { metro });
  await expectOnlyItCloses(opener, () => app.getPathnameWithParams());
});

test('Back closes a favorite’s options, and nothing else', async () => {
  const app = await starred(['/station/A'], ...metro.feeds);
  await expectOnlyItCloses(/^Move or remove/, () => app.getPathname());
});

test('Back closes the list of alarms, and not the journey beneath', async () => {
  const app = await renderApp('/route?from=A&to=B', { metro });
  await tap(/^Leaves 13:00/);
  await confirmAlarm();
  await tap('Back');
  await tap(/^Leaves 15:00/);
  await confirmAlarm();
  await expectOnlyItCloses(/2 alarms/, () => app.getPathnameWithParams());
  expect(screen.getByText('Alarm set for 15:15')).toBeTruthy();
});
