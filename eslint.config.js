import { readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import expo from 'eslint-config-expo/flat.js';
import lingui from 'eslint-plugin-lingui';
import globals from 'globals';

const SERVER_MODULES = readdirSync(new URL('server/src', import.meta.url), { recursive: true })
  .filter((path) => /^(?!platform)\w+\/index\.js$/.test(path))
  .map(dirname);
const FEATURES = readdirSync(new URL('app/src/screens', import.meta.url), { recursive: true })
  .filter((path) => path.endsWith('/index.js'))
  .map((path) => `screens/${dirname(path)}`);
const inServer = (names) => names.map((name) => `./server/src/${name}`);
const inApp = (...names) => names.map((name) => `./app/src/${name}`);

const layers = [
  { target: './core/src', from: ['./app', './server'], message: 'core imports neither side.' },
  { target: './server/src', from: './app', message: 'The server imports core, not the app.' },
  { target: './app/src', from: './server', message: 'The app imports core, not the server.' },
  {
    target: './server/src/platform',
    from: inServer(SERVER_MODULES),
    message: 'platform/ imports no module.',
  },
  ...SERVER_MODULES.map((name) => ({
    target: inServer(SERVER_MODULES.filter((other) => other !== name)),
    from: `./server/src/${name}`,
    except: ['./index.js'],
    message: 'Modules meet through their index.js.',
  })),
  ...FEATURES.map((name) => ({
    target: inApp(...FEATURES.filter((other) => other !== name)),
    from: `./app/src/${name}`,
    except: ['./index.js', './first.js'],
    message: 'Features meet through their index.js, or first.js in a first screen.',
  })),
  {
    target: inApp('components/ui'),
    from: './app/src/components',
    except: ['./ui'],
    message: 'Primitives know nothing of trips or people.',
  },
  ...[
    [
      inApp('utils', 'styles', 'config'),
      inApp('services', 'store', 'hooks', 'components', 'screens', 'navigation'),
    ],
    [inApp('services'), inApp('store', 'hooks', 'components', 'screens', 'navigation')],
    [inApp('store'), inApp('hooks', 'components', 'screens', 'navigation')],
    [inApp('hooks'), inApp('components', 'screens', 'navigation')],
    [inApp('components'), inApp('screens', 'navigation')],
  ].map(([target, from]) => ({
    target,
    from,
    message: 'Imports run screens → components → hooks → store → services.',
  })),
];

const wholeCore = {
  name: '@private-driver/core',
  message: 'Import a part, such as @private-driver/core/money: the index loads the directory.',
};
const deviceApis = {
  regex:
    '^(axios|socket\\.io-client|@react-native-async-storage/.*|@react-native-community/netinfo|' +
    'expo-(crypto|document-picker|file-system|haptics|image-.*|local.*|location|notifications|secure-store|sharing))$',
  message: 'Only services/ touches the network, storage and device APIs.',
};

// The screens' names look like words, and are not shown.
const routes = readFileSync(new URL('app/src/navigation/routes.js', import.meta.url), 'utf8');
const ROUTE_NAMES = ['Tabs', ...[...routes.matchAll(/name: '(\w+)'/g)].map(([, name]) => name)];

const NOT_WORDS = {
  ignore: [
    // Codes, paths and keys: one token that does not start as a sentence does.
    '^[^A-Z\\s]\\S*$',
    '^[A-Z0-9_-]+$',
    '^[^a-zA-Z]*$',
    '^(T12:00|HH:mm|Bearer ?)$',
    // Style classes, among which one at least has a hyphen.
    '^(?=.*\\w-[\\w\\[])[a-z0-9:/.\\[\\]%# -]+$',
    '^(Private Driver|PayPal|WhatsApp)$',
    // The folders of Expo's modules.
    '^(ImagePicker|DocumentPicker|ImageManipulator)$',
    // The cache's tags.
    '^(Me|Activity|TripList|Trip|Reach|OwnDriver|SavedPlaces|Messages|Admin)$',
    `^(${ROUTE_NAMES.join('|')})$`,
  ],
  ignoreNames: [
    {
      regex: { pattern: '[cC]lassName$|^(screen|type|d|transform|fontFamily|.*Tags|TAGS)$' },
    },
  ],
  ignoreFunctions: [
    'classes',
    'Error',
    'navigate',
    '*.navigate',
    '*.invalidateTags',
    '*Options',
    'laterPart',
    'laterScreen',
    'matchMedia',
    '*.matchMedia',
  ],
};

export default [
  {
    ignores: [
      'app/dist*/',
      'app/.expo/',
      'core/src/*/data/',
      'core/locales/',
      'data/',
      'demo-data/',
    ],
  },
  ...expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/named': 'error',
      // The rule's first pass would walk all of node_modules.
      'import/no-cycle': [
        'error',
        { ignoreExternal: true, disableScc: true, allowUnsafeDynamicCyclicDependency: true },
      ],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layers }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['app/src/**', 'core/src/**'],
    languageOptions: { globals: globals.node },
  },
  {
    ignores: ['app/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    // These install their own packages, which a lint run does not need.
    files: ['bench/**', 'tools/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^[^.]'] }] },
  },
  {
    // An installed package has only the root's own dependencies.
    files: ['core/src/**', 'server/src/**', 'server/migrations/**'],
    rules: {
      'import/no-extraneous-dependencies': [
        'error',
        { packageDir: import.meta.dirname, devDependencies: false },
      ],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'In core the time is an argument.' },
      ],
    },
  },
  {
    files: ['app/src/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [wholeCore], patterns: [deviceApis] }] },
  },
  {
    files: ['app/src/services/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [wholeCore] }] },
  },
  {
    files: ['app/src/**'],
    plugins: { lingui },
    rules: {
      'lingui/t-call-in-function': 'error',
      'lingui/no-expression-in-message': 'error',
      'lingui/no-unlocalized-strings': ['error', NOT_WORDS],
    },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['app/public/**'], languageOptions: { globals: globals.serviceworker } },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
];
