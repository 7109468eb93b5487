const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const SOURCE = ['{app,server,timetable}/src/**/*.{ts,tsx}'];

const features = readdirSync(`${__dirname}/app/src/features`);
const inApp = (folders) => folders.map((folder) => `./app/src/${folder}`);

/** Each of these folders imports only from those before it. */
const layered = (root, names) =>
  names.slice(0, -1).map((name, index) => ({
    target: `./${root}/${name}`,
    from: names.slice(index + 1).map((later) => `./${root}/${later}`),
  }));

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
  ...layered('timetable/src', [
    ...['time', 'geo', 'format', 'contract', 'drawing', 'search', 'network'],
    ...['tables', 'calendar', 'trips', 'departures', 'lines', 'stations'],
    ...['raptor', 'journeys', 'streets'],
  ]),
  ...layered('server/src', [
    ...['config', 'gtfs', 'lanes', 'compile', 'osm', 'streets', 'release'],
    ...['editions', 'maps', 'alerts', 'places', 'publish', 'sample', 'brand'],
    ...['http', 'cli'],
  ]),
  ...layered('app/src/core', [
    ...['domain', 'download', 'database', 'failures', 'settings', 'time'],
    ...['location', 'wording', 'widgets', 'map', 'data'],
  ]),
  {
    target: './app/src/!(bootstrap)/**/*',
    from: './app/src/{core,features/*}/data/*',
    message: 'Only bootstrap knows the adapters. Use their slots.',
  },
];

const LINK_PARAMS = {
  selector: 'ImportSpecifier[imported.name=/SearchParams$/]',
  message: 'It decodes ids twice. Use useLinkParams.',
};

const MODAL = {
  selector:
    'JSXOpeningElement[name.name="Modal"]:not(:has(> JSXAttribute[name.name="supportedOrientations"]))',
  message: 'It turns a sideways iPhone upright. Use Sheet.',
};

const SQL = {
  selector: 'Literal[value=/^SELECT /], TemplateElement[value.raw=/SELECT /]',
  message: 'SQL about the schedule belongs in timetable/src/tables.',
};

/** The libraries that run on Hermes, in browsers and in Node alike. */
const PORTABLE = 'es-toolkit/.+|zod/mini|rbush|flatqueue|neverthrow';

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
      'no-restricted-syntax': ['error', LINK_PARAMS, MODAL, SQL],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: walls },
      ],
    },
  },
  {
    files: [
      'timetable/src/tables/*',
      'timetable/src/streets/street-file.ts',
      'app/src/core/database/*',
    ],
    rules: { 'no-restricted-syntax': ['error', LINK_PARAMS] },
  },
  {
    files: ['timetable/src/**'],
    rules: forbid(
      `^(?![.]|(${PORTABLE})$)`,
      'timetable has to run everywhere.',
    ),
  },
  {
    // They may import only each other, so nothing comes in through a third.
    files: ['app/src/**/domain/**', 'app/src/core/download/**'],
    rules: forbid(
      `^(?![.]/|@/core/(domain|download)|@offline-transit/timetable/|(${PORTABLE}|fflate)$)`,
      'A domain knows no React, Expo or zustand.',
    ),
  },
  {
    files: ['app/src/app/**'],
    ignores: ['app/src/app/_layout.tsx'],
    rules: forbid('bootstrap', 'Only the root layout wires the app.'),
  },
]);
