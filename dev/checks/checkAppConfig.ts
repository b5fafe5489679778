import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import { OIDC_REDIRECT_URI } from '../../src/constants/links';
import { colors } from '../../src/constants/theme';

/** The app config with the native files that its plugins produce. */
interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        gradleProperties: { key?: string; value: string }[];
        styles: AndroidConfig.Resources.ResourceXML;
      };
    };
  };
}

const config: IntrospectedConfig = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

// expo-dev-client adds this key, and removes it from release builds.
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';
const usageKeys = Object.keys(ios.infoPlist).filter(
  (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_USAGE_KEY,
);

test('iOS declares only the calendar, the camera and the photo library', () => {
  assert.deepEqual([...usageKeys].sort(), [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('every iOS permission text is Japanese', () => {
  for (const key of usageKeys) assert.match(String(ios.infoPlist[key]), /ます。$/, key);
});

test('iOS shows system dialogs in Japanese', () => {
  assert.deepEqual(ios.infoPlist.CFBundleLocalizations, ['ja']);
});

test('iOS may deliver time-sensitive notifications', () => {
  assert.equal(ios.entitlements['com.apple.developer.usernotifications.time-sensitive'], true);
});

test('Android declares only the permissions that the app uses', () => {
  const names = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(names.sort(), [
    'CAMERA',
    'INTERNET',
    'READ_CALENDAR',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test('Android backup is off', () => {
  assert.equal(manifest.application?.[0]?.$['android:allowBackup'], 'false');
});

test('Android device transfer follows the rules of expo-secure-store', () => {
  const rules = manifest.application?.[0]?.$['android:dataExtractionRules'];
  assert.equal(rules, '@xml/secure_store_data_extraction_rules');
});

test('AsyncStorage may grow to 512 MB on Android', () => {
  const limit = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.equal(limit?.value, '512');
});

test('Android dialogs use the light theme', () => {
  const appTheme = android.styles.resources.style?.find(({ $ }) => $.name === 'AppTheme');
  assert.equal(appTheme?.$.parent, 'Theme.AppCompat.Light.NoActionBar');
});

test('the sign-in redirect uses the scheme of the app', () => {
  assert.equal(new URL(OIDC_REDIRECT_URI).protocol, `${config.scheme}:`);
});

test('the native colors match the theme', () => {
  const nativeColors = [config.android?.adaptiveIcon?.backgroundColor, config.primaryColor];
  assert.deepEqual(nativeColors, [colors.brand, colors.primary]);
});

test('every image in the config exists', () => {
  const paths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g) ?? [];
  assert.notEqual(paths.length, 0);
  for (const path of paths) assert.ok(existsSync(path), `${path} is missing`);
});
