const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const translatedText = require('./scripts/language/translatedTextRule');

// A server area imports only those before it.
const SERVER_AREAS = [
  'cities',
  'accounts',
  'visibility',
  'photos',
  'notices',
  'reports',
  'ranking',
  'players',
  'courts',
  'matches',
  'invites',
  'chat',
  'tournaments',
  'americanos',
  'mirror',
  'club',
  'matchLog',
  'schedule',
  'links',
  'standing',
  'guardians',
  'privacy',
  'moderation',
];

// So it is in the app, for its layers and for the areas within two of them.
const APP_LAYERS = ['stores', 'theme', 'navigation', 'services', 'hooks', 'components', 'screens'];
const SERVICE_AREAS = [
  'storage',
  'language',
  'format',
  'device',
  'crashes',
  'api',
  'loading',
  'offline',
  'live',
  'outbox',
  'billing',
  'health',
  'push',
  'storeAge',
  'lockScreen',
  'accounts',
  'courts',
  'matches',
  'invites',
  'chat',
  'tournaments',
  'americanos',
  'scoreboard',
  'mirror',
  'moderation',
  'widget',
];
const COMPONENT_AREAS = [
  'common',
  'cities',
  'legal',
  'accounts',
  'notices',
  'links',
  'profile',
  'ranking',
  'players',
  'courts',
  'matches',
  'scoreboard',
  'americanos',
  'invites',
  'chat',
  'tournaments',
  'mirror',
  'club',
  'youth',
  'privacy',
  'moderation',
  'shell',
];

const inOrder = (parent, folders) =>
  folders.slice(0, -1).map((folder, index) => ({
    target: `${parent}/${folder}`,
    from: folders.slice(index + 1).map((later) => `${parent}/${later}`),
    // The device's storage lies beneath the stores that it keeps.
    ...(folder === 'stores' && { except: ['./storage'] }),
  }));

const zones = [
  { target: './core', from: ['./src', './server'] },
  { target: './src', from: './server' },
  { target: './server', from: './src' },
  { target: ['./index.ts', './src', './core', './server'], from: ['./dev', './test', './bench'] },
  ...inOrder('./server', SERVER_AREAS),
  ...inOrder('./src', APP_LAYERS),
  ...inOrder('./src/services', SERVICE_AREAS),
  ...inOrder('./src/components', COMPONENT_AREAS),
];

// Metro bundles all of what is imported.
const WHOLE_LIBRARIES = ['date-fns', 'es-toolkit'].map((name) => ({
  name,
  message: 'Import only the part that you need.',
}));

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '.cache',
      'android',
      'ios',
      'test-results',
      '**/public/litert',
    ],
  },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // TypeScript checks these, without parsing every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', '**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { paths: WHOLE_LIBRARIES }] },
  },
  {
    files: ['core/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: WHOLE_LIBRARIES, patterns: ['node:*', 'react*', 'expo*', 'drizzle-orm*'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Core has no clock: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['{core,server,src}/**'],
    ignores: [
      '**/*.test.*',
      // These speak to PostgreSQL, or to whoever runs the server.
      'server/**/tables.ts',
      'server/{settings,operator}.ts',
      'server/db/{columns,connect,migrate}.ts',
      'server/live/channel.ts',
      'server/courts/import/**',
    ],
    plugins: { letcord: { rules: { 'translated-text': translatedText } } },
    rules: { 'letcord/translated-text': 'error' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
