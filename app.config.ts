import type { ExpoConfig } from 'expo/config';
import { join } from 'node:path';
import 'tsx/cjs';
import { APP_ID, APP_LINK_PATHS } from './core/appLinks';
import { BRAND } from './core/brand';
import { version } from './package.json';
import { readBuildSettings, type BuildSettings } from './scripts/native/buildSettings';
import { ENGLISH, withSystemTexts } from './scripts/native/systemTexts';
import { withHealthPolicyLink } from './scripts/native/withHealthPolicyLink';

const asset = (name: string): string => join(__dirname, 'assets', name);

const widget = {
  name: 'NextMatch',
  displayName: ENGLISH.widgetLabel,
  description: ENGLISH.widgetDescription,
};

/** The hosts whose https links open the app. */
const linkHosts = ({ LETCORD_API_URL: url }: BuildSettings): string[] =>
  url?.startsWith('https:') ? [new URL(url).hostname] : [];

const describeApp = (settings: BuildSettings): ExpoConfig => ({
  name: 'Letcord',
  slug: 'letcord',
  scheme: 'letcord',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon.png'),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(settings.LETCORD_BUILD_NUMBER),
    associatedDomains: linkHosts(settings).map((host) => `applinks:${host}`),
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // The widget learns of changes in the background.
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    },
    entitlements: { 'com.apple.developer.declared-age-range': true },
  },
  android: {
    package: APP_ID,
    versionCode: settings.LETCORD_BUILD_NUMBER,
    intentFilters: linkHosts(settings).map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [
        { scheme: 'https', host },
        ...APP_LINK_PATHS.flatMap((path) => [{ path }, { pathPrefix: `${path}/` }]),
      ],
    })),
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_EXERCISE',
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_STEPS',
    ],
    blockedPermissions: [
      // The calendar's own form adds a match, and needs neither.
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      // Expo's template asks to draw over other apps.
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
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
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'expo-build-properties',
      {
        // Health Connect needs Android 8.
        android: { minSdkVersion: 26 },
        // Built with the iOS 27 SDK, an app without scenes doesn't launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription: ENGLISH.healthRead,
        NSHealthUpdateUsageDescription: ENGLISH.healthWrite,
        background: false,
      },
    ],
    ['expo-notifications', { icon: asset('notification.png'), color: BRAND.court }],
    ['expo-widgets', { widgets: [{ ...widget, supportedFamilies: ['systemSmall'] }] }],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...widget,
            label: '@string/widget_nextmatch_label',
            minWidth: '140dp',
            minHeight: '110dp',
            resizeMode: 'horizontal|vertical',
          },
        ],
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: ENGLISH.camera,
        microphonePermission: ENGLISH.microphone,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-audio', { microphonePermission: ENGLISH.microphone, enableBackgroundPlayback: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.LETCORD_ANDROID_MAPS_KEY }],
    [
      'expo-splash-screen',
      { image: asset('mark.png'), imageWidth: 220, backgroundColor: BRAND.court },
    ],
    ['expo-image-picker', { photosPermission: ENGLISH.photos }],
    [
      'expo-calendar',
      {
        calendarPermission: ENGLISH.calendar,
        remindersPermission: ENGLISH.reminders,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: ENGLISH.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: ENGLISH.motion,
      },
    ],
  ],
  extra: {
    hasAndroidMapsKey: Boolean(settings.LETCORD_ANDROID_MAPS_KEY),
    apiUrl: settings.LETCORD_API_URL,
    bugsnagKey: settings.LETCORD_BUGSNAG_KEY,
  },
});

export function configFor(environment: Record<string, string | undefined>): ExpoConfig {
  const settings = readBuildSettings(environment);
  const policyUrl = settings.LETCORD_API_URL
    ? `${settings.LETCORD_API_URL}/privacy`
    : 'letcord://privacy';
  return withHealthPolicyLink(withSystemTexts(describeApp(settings)), policyUrl);
}

export default (): ExpoConfig => configFor(process.env);
