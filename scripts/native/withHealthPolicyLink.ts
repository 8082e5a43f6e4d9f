/**
 * Makes Health Connect's privacy link open the policy, as Google Play requires. It takes the place
 * of react-native-health-connect's plugin, which points that link at the app's first screen.
 */
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { APP_ID } from '../../core/appLinks';

const ACTIVITY = 'HealthPolicyActivity';

const activitySource = (policyUrl: string): string => `package ${APP_ID}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse("${policyUrl}")))
    finish()
  }
}
`;

const named = (name: string): { $: { 'android:name': string } }[] => [
  { $: { 'android:name': name } },
];

const untilAndroid13: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': `.${ACTIVITY}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.NoDisplay',
  },
  'intent-filter': [{ action: named('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') }],
};

const fromAndroid14 = {
  $: {
    'android:name': '.ViewPermissionUsageActivity',
    'android:exported': 'true' as const,
    'android:targetActivity': `.${ACTIVITY}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: named('android.intent.action.VIEW_PERMISSION_USAGE'),
      category: named('android.intent.category.HEALTH_PERMISSIONS'),
    },
  ],
};

export const withHealthPolicyLink: ConfigPlugin<string> = (config, policyUrl) => {
  const declared = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.activity ?? []).filter(
      ({ $ }) => $['android:name'] !== `.${ACTIVITY}`,
    );
    application.activity = [...others, untilAndroid13];
    application['activity-alias'] = [fromAndroid14];
    return mod;
  });
  return withDangerousMod(declared, [
    'android',
    async (mod) => {
      const { platformProjectRoot } = mod.modRequest;
      const folder = join(platformProjectRoot, 'app/src/main/java', ...APP_ID.split('.'));
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${ACTIVITY}.kt`), activitySource(policyUrl));
      return mod;
    },
  ]);
};
