/** What Xcode and Gradle would be given. `test:release` generates it as build 42 of letcord.example. */
import { LANGUAGES } from '@core/language/languages';
import plist from '@expo/plist';
import { expect, test } from '@playwright/test';
import { intersection, pickBy, without } from 'es-toolkit';
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const read = (file: string) => readFileSync(file, 'utf8');
const plistIn = (file: string) => plist.parse(read(`ios/${file}`));

const nameOf = ({ $ }) => $['android:name'];
const named = (elements, name: string) => elements.find((element) => nameOf(element) === name);
const actionsOf = (element) => element['intent-filter'].flatMap(({ action }) => action.map(nameOf));

async function androidManifest() {
  const file = 'android/app/src/main/AndroidManifest.xml';
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  return { ...manifest.application[0], permissions: manifest['uses-permission'] };
}

function linkedOn(platform: string): string[] {
  const autolinking = (command: string) =>
    JSON.parse(
      execFileSync(
        'node_modules/.bin/expo-modules-autolinking',
        [command, '--platform', platform, '--json'],
        { encoding: 'utf8' },
      ),
    );
  return [
    ...autolinking('resolve').modules.map(({ packageName }) => packageName),
    ...Object.keys(autolinking('react-native-config').dependencies),
  ];
}

test('each system links its own modules, and both link the rest', () => {
  const ours = Object.keys(JSON.parse(read('package.json')).dependencies);
  const [ios, android] = [linkedOn('ios'), linkedOn('android')];
  const onlyIn = (one: string[], other: string[]) =>
    ours.filter((name) => one.includes(name) && !other.includes(name));
  // On Android, expo-widgets brings a WorkManager whose classes clash with the others'.
  expect(onlyIn(ios, android)).toEqual([
    '@expo/ui',
    '@kingstinct/react-native-healthkit',
    'expo-widgets',
  ]);
  expect(onlyIn(android, ios)).toEqual([
    'expo-status-bar',
    'react-native-android-widget',
    'react-native-health-connect',
  ]);
  expect(android).toEqual(
    expect.arrayContaining(['expo-secure-store', 'react-native-vision-camera']),
  );
});

test('iOS has scenes, the background task, the widget and the lock screen', () => {
  expect(plistIn('Letcord/Info.plist')).toMatchObject({
    UIApplicationSceneManifest: {
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    },
    UIBackgroundModes: ['fetch'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    NSSupportsLiveActivities: true,
  });
  expect(read('ios/Letcord/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  expect(read('ios/ExpoWidgetsTarget/index.swift')).toContain('NextMatch');
});

test('iOS asks for these things only, each in our own words', () => {
  const purposes = Object.entries(plistIn('Letcord/Info.plist')).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(purposes.map(([key]) => key.replace(/^NS|UsageDescription$/g, ''))).toEqual([
    'CalendarsFullAccess',
    'Calendars',
    'Camera',
    'HealthShare',
    'HealthUpdate',
    'LocationWhenInUse',
    'Microphone',
    'Motion',
    'PhotoLibrary',
    'RemindersFullAccess',
    'Reminders',
  ]);
  for (const [, words] of purposes) expect(words).toMatch(/^(Letcord|The court mirror) /);
});

test('each permission prompt and the Android widget’s label are in every language', async () => {
  const entriesIn = (file: string, entry: RegExp) =>
    Object.fromEntries([...read(file).matchAll(entry)].map(([, key, text]) => [key, text]));
  const widgetTexts = (folder: string) =>
    entriesIn(`android/app/src/main/res/${folder}/strings.xml`, /name="(widget_\w+)">"?(.+?)"?</g);
  const prompts = pickBy(plistIn('Letcord/Info.plist'), (_, key) =>
    key.endsWith('UsageDescription'),
  );
  const english = { ...prompts, ...widgetTexts('values') };

  const { receiver } = await androidManifest();
  const label = named(receiver, '.widget.NextMatch').$['android:label'];
  expect(english[label.replace('@string/', '')]).toBe('Next match');

  for (const language of without(LANGUAGES, 'en')) {
    const translated = {
      ...entriesIn(
        `ios/Letcord/Supporting/${language}.lproj/InfoPlist.strings`,
        /^(\w+) = "([^"]+)";$/gm,
      ),
      ...widgetTexts(`values-b+${language}`),
    };
    expect(Object.keys(translated).sort()).toEqual(Object.keys(english).sort());
    expect(intersection(Object.values(translated), Object.values(english))).toEqual([]);
  }
});

test('the iOS entitlements are those that the docs list', () => {
  const group = { 'com.apple.security.application-groups': ['group.app.letcord'] };
  const entitlements = plistIn('Letcord/Letcord.entitlements');
  expect(entitlements).toEqual({
    ...group,
    'aps-environment': 'development',
    'com.apple.developer.associated-domains': ['applinks:letcord.example'],
    'com.apple.developer.declared-age-range': true,
    'com.apple.developer.healthkit': true,
  });
  expect(plistIn('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual(group);
  for (const name of Object.keys(entitlements)) expect(read('docs/phones.md')).toContain(name);
});

test('Android’s manifest asks for these things only', async () => {
  const { permissions } = await androidManifest();
  const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove').map(nameOf);
  expect(asked.map((name) => name.replace('android.permission.', ''))).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
    'health.READ_EXERCISE',
    'health.READ_SLEEP',
    'health.READ_STEPS',
  ]);
});

test('Android has the widget, a notification icon and verified links', async () => {
  const { activity, receiver, 'meta-data': metaData } = await androidManifest();
  expect(receiver.map(nameOf)).toContain('.widget.NextMatch');
  expect(metaData.map(nameOf)).toContain('expo.modules.notifications.default_notification_icon');
  expect(existsSync('android/app/src/main/res/drawable-xxxhdpi/notification_icon.png')).toBe(true);

  const links = named(activity, '.MainActivity')['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'] === 'true',
  );
  expect(links.data.map(({ $ }) => $)).toEqual(
    expect.arrayContaining([
      { 'android:scheme': 'https', 'android:host': 'letcord.example' },
      { 'android:path': '/guardian' },
      { 'android:pathPrefix': '/invites/' },
    ]),
  );
});

test('Health Connect’s privacy link opens the policy, before and from Android 14', async () => {
  const {
    activity,
    'activity-alias': [alias],
  } = await androidManifest();
  const rationale = 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE';
  const handlers = activity.filter((each) => actionsOf(each).includes(rationale));
  expect(handlers.map(nameOf)).toEqual(['.HealthPolicyActivity']);
  expect(actionsOf(alias)).toEqual(['android.intent.action.VIEW_PERMISSION_USAGE']);
  expect(alias.$['android:targetActivity']).toBe('.HealthPolicyActivity');
  expect(read('android/app/src/main/java/app/letcord/HealthPolicyActivity.kt')).toContain(
    '"https://letcord.example/privacy"',
  );
});

test('the build number reaches both apps and the widget', () => {
  expect(plistIn('Letcord/Info.plist').CFBundleVersion).toBe('42');
  expect(plistIn('ExpoWidgetsTarget/Info.plist').CFBundleVersion).toBe('42');
  expect(read('android/app/build.gradle')).toContain('versionCode 42\n');
});

test('the step that Xcode and Gradle run fails a release without an https server', () => {
  const embedConfig = (settings: object) =>
    spawnSync(
      process.execPath,
      ['node_modules/expo-constants/scripts/getAppConfig.js', process.cwd(), 'dist/phones'],
      {
        env: { EXPO_NO_DOTENV: '1', ...settings },
        encoding: 'utf8',
      },
    );
  const refused = { status: 1, stderr: expect.stringContaining('LETCORD_API_URL must be') };
  expect(embedConfig({})).toMatchObject(refused);
  expect(embedConfig({ LETCORD_API_URL: 'http://letcord.example' })).toMatchObject(refused);
  expect(embedConfig({ NODE_ENV: 'development' }).status).toBe(0);

  embedConfig({ LETCORD_API_URL: 'https://letcord.example/' });
  expect(JSON.parse(read('dist/phones/app.config')).extra.apiUrl).toBe('https://letcord.example');
});
