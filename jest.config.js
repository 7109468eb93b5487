const { join } = require('node:path');

/** Packages that ship only ES modules or untranspiled source. */
const UNTRANSPILED = [
  '@?expo',
  '@?react-native',
  '@notifee',
  '@shopify/flash-list',
  'flatqueue',
  'kdbush',
  'lineclip',
  'lucide-react-native',
  'osm-pbf-parser-node',
  'quickselect',
  'rbush',
  'standard-navigation',
  'supercluster',
];

const APP_ALIAS = { '^@/(.*)$': '<rootDir>/app/src/$1' };

/** These run in plain Node, where React Native cannot be loaded. */
const DOMAIN_TESTS = '<rootDir>/app/test/domain';

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app/src', '<rootDir>/app/test'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: [DOMAIN_TESTS],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: APP_ALIAS,
  transform: {
    '\\.[jt]sx?$': babel(platform),
    '\\.mjs$': babel(platform),
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
  globalSetup: '<rootDir>/app/test/support/run-folder.js',
  setupFilesAfterEnv: ['<rootDir>/app/test/support/setup.ts'],
});

const babel = (platform) => [
  'babel-jest',
  {
    configFile: join(__dirname, 'app/babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', platform },
  },
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      // Global look-ups in hot loops are slow inside Jest's sandbox.
      sandboxInjectedGlobals: [
        'Math',
        'Number',
        'String',
        'Map',
        'Set',
        'Array',
        'Object',
        'JSON',
        'Buffer',
      ],
      testEnvironment: 'node',
      roots: ['<rootDir>/timetable', '<rootDir>/server', DOMAIN_TESTS],
      moduleNameMapper: APP_ALIAS,
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.ts$': '<rootDir>/scripts/jest-esbuild.js',
        '/node_modules/.*\\.js$': '<rootDir>/scripts/jest-esbuild.js',
      },
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
    },
    phone('ios'),
    phone('android'),
  ],
};
