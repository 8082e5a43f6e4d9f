import type { ExpoConfig } from 'expo/config';
import { join } from 'node:path';
import 'tsx/cjs';
import { BRAND } from './core/brand';
import { version } from './package.json';

const asset = (name: string): string => join(__dirname, 'assets', name);

const androidGoogleMapsApiKey = process.env.LETCORD_ANDROID_MAPS_KEY;

const widget = {
  name: 'NextMatch',
  displayName: 'Next match',
  description: 'Your next match, from a day before it starts.',
};

const cameraPermission =
  'The court mirror watches you play to count your strokes. No picture leaves this phone.';
const microphonePermission =
  'The court mirror listens for the ball to time your strokes. No sound leaves this phone.';

const config: ExpoConfig = {
  name: 'Letcord',
  slug: 'letcord',
  scheme: 'letcord',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon.png'),
  ios: {
    bundleIdentifier: 'app.letcord',
    // The widget learns of changes in the background.
    infoPlist: {
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    },
    entitlements: { 'com.apple.developer.declared-age-range': true },
  },
  android: {
    package: 'app.letcord',
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_STEPS',
    ],
    // The calendar's own form adds a match, and needs neither.
    blockedPermissions: ['android.permission.READ_CALENDAR', 'android.permission.WRITE_CALENDAR'],
    adaptiveIcon: { foregroundImage: asset('mark.png'), backgroundColor: BRAND.court },
  },
  web: {
    output: 'single',
    favicon: asset('favicon.png'),
    themeColor: BRAND.court,
    description: 'Find a partner, a court and a tournament, and watch your ranking move.',
  },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-secure-store',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    'react-native-health-connect',
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Letcord shows your workouts, steps and sleep beside your matches, to you alone.',
        NSHealthUpdateUsageDescription: 'Letcord never writes to Apple Health.',
        background: false,
      },
    ],
    ['expo-notifications', { color: BRAND.court }],
    ['expo-widgets', { widgets: [{ ...widget, supportedFamilies: ['systemSmall'] }] }],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...widget,
            label: widget.displayName,
            minWidth: '140dp',
            minHeight: '110dp',
            resizeMode: 'horizontal|vertical',
          },
        ],
      },
    ],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    [
      'expo-splash-screen',
      { image: asset('mark.png'), imageWidth: 220, backgroundColor: BRAND.court },
    ],
    [
      'expo-image-picker',
      { photosPermission: 'Letcord uses the photos you pick for your profile and courts.' },
    ],
    [
      'expo-calendar',
      { calendarPermission: 'Letcord adds the matches you choose to your calendar.' },
    ],
    [
      'expo-location',
      { locationWhenInUsePermission: 'Letcord suggests your city and the courts nearest to you.' },
    ],
  ],
  extra: {
    hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey),
    apiUrl: process.env.LETCORD_API_URL,
    bugsnagKey: process.env.LETCORD_BUGSNAG_KEY,
  },
};

export default config;
