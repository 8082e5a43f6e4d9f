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
  'mirror',
  'club',
  'matchLog',
  'schedule',
  'standing',
  'guardians',
  'privacy',
  'moderation',
];

const zones = [
  { target: './core', from: ['./src', './server'] },
  { target: './src', from: './server' },
  { target: './server', from: './src' },
  { target: ['./index.ts', './src', './core', './server'], from: ['./dev', './test', './bench'] },
  ...SERVER_AREAS.slice(0, -1).map((area, index) => ({
    target: `./server/${area}`,
    from: SERVER_AREAS.slice(index + 1).map((later) => `./server/${later}`),
  })),
];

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
    files: ['core/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['node:*', 'react*', 'expo*', 'drizzle-orm*'] },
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
    ],
    plugins: { letcord: { rules: { 'translated-text': translatedText } } },
    rules: { 'letcord/translated-text': 'error' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
