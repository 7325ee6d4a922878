import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { checkRelease, withMapsKeyCheck } from '../../phone/config/checks.js';

const root = join(import.meta.dirname, '../..');
const read = (path) => readFileSync(path, 'utf8');

const expo = (command, settings) =>
  promisify(execFile)(process.execPath, ['node_modules/expo/bin/cli', ...command.split(' ')], {
    cwd: root,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...settings,
    },
  });

const config = JSON.parse((await expo('config --type introspect --json')).stdout);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

// expo-dev-client takes this one out of a release.
const iosPurposes = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
  .sort();

/** Gradle merges these into ours, which introspection does not show. */
const permissionsOfLibraries = () =>
  Object.keys(JSON.parse(read(join(root, 'package.json'))).dependencies)
    .map((name) => join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => [...read(path).matchAll(/<uses-permission\s[^>]*?android:name="(.+?)"/g)])
    .map(([, name]) => name);

function androidPermissions() {
  const names = new Set(permissionsOfLibraries());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

test('Android gets only the permissions we use', () => {
  assert.deepEqual(androidPermissions(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS gets only the permissions we use', () => {
  assert.deepEqual(iosPurposes, [
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS is entitled to push and sign-in alone', () => {
  assert.deepEqual(Object.keys(ios.entitlements).sort(), [
    'aps-environment',
    'com.apple.developer.applesignin',
  ]);
});

test('iOS runs nothing in the background', () => {
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
});

for (const language of ['en', 'fr']) {
  test(`every iOS permission has its purpose in ${language}`, () => {
    assert.deepEqual(Object.keys(config.locales[language].ios).sort(), iosPurposes);
  });
}

test('Android backs up none of our stores', () => {
  const application = manifest.application[0].$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(
    application['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );
});

test('bundling a native release refuses an address that is not HTTPS', async () => {
  const bundling = expo(
    'export:embed --platform android --dev false --entry-file index.js --bundle-output dist/refused.js',
    { API_URL: 'http://village.example' },
  );
  await assert.rejects(bundling, /API_URL to be your server's https/);
});

const bundle = (platform, dev) => `node cli export:embed --platform ${platform} --dev ${dev}`;
const settings = { API_URL: 'https://village.example', GOOGLE_WEB_CLIENT_ID: 'web' };

test('a release with its settings goes ahead', () => {
  assert.doesNotThrow(() => checkRelease(bundle('android', false), settings));
});

test("a release is refused without Google's client id", () => {
  assert.throws(
    () => checkRelease(bundle('android', false), { API_URL: settings.API_URL }),
    /GOOGLE_WEB_CLIENT_ID/,
  );
});

test("an iOS release is refused without Google's iOS client id", () => {
  assert.throws(() => checkRelease(bundle('ios', false), settings), /GOOGLE_IOS_CLIENT_ID/);
});

for (const command of ['node cli start', 'node cli export', bundle('ios', true)]) {
  test(`"${command}" needs no setting`, () => {
    assert.doesNotThrow(() => checkRelease(command, {}));
  });
}

test('writing the Android project stops without a Maps key', async () => {
  const { mods } = withMapsKeyCheck({}, { mapsKey: undefined });
  await assert.rejects(mods.android.dangerous({ modRequest: {} }), /GOOGLE_MAPS_API_KEY/);
});
