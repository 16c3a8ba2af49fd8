const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['screens'],
  screens: ['hooks', 'components', 'theme', 'domain'],
  components: ['theme', 'domain'],
  theme: [],
  hooks: ['services', 'ports', 'domain'],
  services: ['database', 'ports', 'domain'],
  database: ['ports', 'domain'],
  adapters: ['ports', 'theme', 'domain'],
  ports: ['domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

const NETWORK_MESSAGE = 'The app makes no network calls.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_IMPORTS = ['expo/fetch', 'expo-updates'].map((name) => ({
  name,
  message: NETWORK_MESSAGE,
}));
const NETWORK_SYNTAX = [
  {
    selector:
      'Identifier[name=/PushToken|^setAutoServerRegistration|^(down|up)load(File)?(Async)?$|^create(Down|Up)load|^sendBeacon$/]',
    message: NETWORK_MESSAGE,
  },
  {
    selector: `MemberExpression[property.name=/^(${NETWORK_GLOBALS.join('|')})$/]`,
    message: NETWORK_MESSAGE,
  },
];

const CLOCK_SYNTAX = [
  'CallExpression[callee.object.name="Date"][callee.property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name=/^set(Timeout|Interval)$/]',
].map((selector) => ({ selector, message: 'Use the Clock port for the time and for timers.' }));

function restrictImports({ paths = [], patterns = [] }) {
  return {
    'no-restricted-imports': ['error', { paths: [...NETWORK_IMPORTS, ...paths], patterns }],
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['index.tsx', '{src,dev,e2e,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/*.tsx', from: './src/adapters' },
            { target: ['./src', './index.tsx'], from: ['./dev', './test', './scripts', './e2e'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', ...NETWORK_SYNTAX, ...CLOCK_SYNTAX],
      ...restrictImports({}),
    },
  },
  {
    files: ['src/adapters/system-clock.ts'],
    rules: { 'no-restricted-syntax': ['error', ...NETWORK_SYNTAX] },
  },
  {
    files: ['src/{services,database}/**'],
    ignores: TEST_FILES,
    rules: restrictImports({ patterns: [{ regex: '^(react|expo)' }] }),
  },
  {
    files: ['src/domain/**'],
    rules: restrictImports({ patterns: [{ regex: '^(react|expo|kysely)' }] }),
  },
  {
    files: ['src/screens/**'],
    ignores: TEST_FILES,
    rules: restrictImports({
      paths: [
        {
          name: 'react-native',
          importNames: ['Text', 'TextInput', 'Button', 'Alert'],
          message: 'Use the themed equivalent in src/components.',
        },
      ],
    }),
  },
]);
