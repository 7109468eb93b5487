import { readSettings } from '../../plugins/settings';

test('unset and empty settings take their defaults', () => {
  expect(readSettings({ APP_ID: '', EAS_PROJECT_ID: ' ' })).toEqual({
    APP_ID: 'org.offlinetransit.app',
    APP_BUILD_NUMBER: '1',
    EAS_SLUG: 'offline-transit',
  });
});

test.each([
  ['APP_BUILD_NUMBER', '0', 'a whole number from 1 to 2100000000'],
  ['APP_BUILD_NUMBER', '1.2', 'a whole number'],
  ['APP_BUILD_NUMBER', '202701110530', 'a whole number'],
  ['APP_NAME', 'x'.repeat(31), 'one line of at most 30'],
  ['APP_SCHEME', 'metro://', 'a word of your own'],
  ['APP_SCHEME', 'https', 'a word of your own'],
  ['EAS_PROJECT_ID', 'transit', "the project's UUID"],
  ['EAS_OWNER', '@metro', "an account's name"],
  ['EAS_SLUG', 'my app', 'letters'],
])('%s=%s is refused by name', (key, value, wanted) => {
  expect(() => readSettings({ [key]: value })).toThrow(
    `${key} must be ${wanted}`,
  );
});

test('an app with a name of its own needs a scheme of its own', () => {
  const named = { APP_NAME: 'おかでん' };
  expect(() => readSettings(named)).toThrow('Set APP_SCHEME');
  expect(readSettings({ ...named, APP_SCHEME: 'okaden' })).toMatchObject(named);
});
