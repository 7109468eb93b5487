const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const SOURCE = ['{app,server,timetable}/src/**/*.{ts,tsx}'];

const features = readdirSync(`${__dirname}/app/src/features`);
const inApp = (folders) => folders.map((folder) => `./app/src/${folder}`);

/** Imports run routes → screens → features → core → timetable. */
const walls = [
  { target: './timetable/src', from: ['./app', './server'] },
  { target: './server/src', from: './app' },
  { target: './app/src', from: './server' },
  {
    target: './app/src/core',
    from: inApp(['features', 'screens', 'app', 'bootstrap']),
  },
  {
    target: './app/src/features',
    from: inApp(['screens', 'app', 'bootstrap']),
  },
  { target: './app/src/screens', from: inApp(['app', 'bootstrap']) },
  ...features.map((feature) => ({
    target: `./app/src/features/${feature}`,
    from: './app/src/features',
    except: [`./${feature}`],
  })),
];

const forbid = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '**/.cache',
      'app/{ios,android}',
      'test-results',
      'playwright-report',
    ],
  },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
  },
  {
    settings: {
      'import/resolver': {
        typescript: { project: `${__dirname}/app/tsconfig.json` },
      },
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // Only `npm run bench` installs what these import.
    files: ['bench/peers/*.js'],
    rules: {
      'import/no-unresolved': ['error', { ignore: ['^(gtfs|minotor)(/|$)'] }],
    },
  },
  {
    files: SOURCE,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportSpecifier[imported.name=/SearchParams$/]',
          message: 'It decodes ids twice. Use useLinkParams.',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: walls },
      ],
    },
  },
  {
    files: ['timetable/src/**'],
    rules: forbid('^[^.]', 'timetable runs everywhere, so it stands alone.'),
  },
  {
    files: ['app/src/features/*/domain/**'],
    rules: forbid('^@?(react|expo)', 'A domain knows no React and no Expo.'),
  },
  {
    files: ['app/src/app/**'],
    ignores: ['app/src/app/_layout.tsx'],
    rules: forbid('bootstrap', 'Only the root layout wires the app.'),
  },
]);
