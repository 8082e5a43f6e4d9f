// Runs the app's phone code under each system's preset. Everything else is tested by Vitest or Playwright.
const NEEDS_BABEL = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@iconify-icons',
  '@gorhom',
  '@mediapipe',
  'country-to-currency',
  'intl-messageformat',
  '@formatjs',
];

const phone = (system) => ({
  preset: `jest-expo/${system}`,
  displayName: system,
  roots: ['<rootDir>/test/phone'],
  setupFiles: [
    '<rootDir>/test/phone/hermesIntl.ts',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/phone/nativeModules.ts',
  ],
  resolver: 'react-native-worklets/jest/resolver',
  transform: {
    // Compiled for Hermes, as Metro does. The preset names no engine, and so rewrites far more.
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform: system, engine: 'hermes' } },
    ],
    '\\.tflite$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!${NEEDS_BABEL.join('|')})`, '/babel-preset/'],
});

module.exports = {
  projects: [phone('ios'), phone('android')],
  // The first test to open a screen also waits for Babel to compile them all.
  testTimeout: 300_000,
  maxWorkers: 2,
};
