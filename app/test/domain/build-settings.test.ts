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
  ['EAS_PROJECT_ID', 'transit', "the project's UUID"],
  ['EAS_OWNER', '@metro', "an account's name"],
  ['EAS_SLUG', 'my app', 'letters'],
])('%s=%s is refused by name', (key, value, wanted) => {
  expect(() => readSettings({ [key]: value })).toThrow(
    `${key} must be ${wanted}`,
  );
});
