// Nothing here depends on the preset, so it runs under one of them.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { APP_ROOT } from '../../testing/sources';

const PROJECT_ROOT = path.dirname(APP_ROOT);
const inPackages = (...parts) => path.join(PROJECT_ROOT, 'node_modules', ...parts);

function runForJson(script, args, { settings, ...options }) {
  const env = { ...process.env, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { stdout } = spawnSync(process.execPath, [inPackages(script), ...args], {
    env,
    ...options,
  });
  return JSON.parse(stdout);
}

/** Gradle merges these into the app's manifest, and Expo's resolved config does not show them. */
function permissionsOfLibraries() {
  return Object.keys(dependencies)
    .map((name) => inPackages(name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

describe('the resolved Expo config', () => {
  let config, manifest, infoPlist, entitlements;

  beforeAll(() => {
    const args = ['config', '--type', 'introspect', '--json'];
    const settings = { BUILD_NUMBER: '42', IOS_PUSH: 'off' };
    config = runForJson('expo/bin/cli', args, { cwd: APP_ROOT, settings });
    const { android, ios } = config._internal.modResults;
    manifest = android.manifest.manifest;
    ({ infoPlist, entitlements } = ios);
  });

  test('Android gets only the permissions that the app needs', () => {
    const entries = manifest['uses-permission'].map(({ $ }) => $);
    const namesOf = (some) => some.map((entry) => entry['android:name']);
    const removed = namesOf(entries.filter((entry) => entry['tools:node'] === 'remove'));
    const kept = [...new Set([...namesOf(entries), ...permissionsOfLibraries()])]
      .filter((name) => !removed.includes(name))
      .map((name) => name.replace('android.permission.', ''));

    expect(kept.sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      // The picker uses these two on old Android versions; they end with Android 12.
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('nothing private goes into a backup, or to a new phone', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('iOS launches with one scene, in which the capture guard finds a window that keeps its size', () => {
    expect(infoPlist.UIApplicationSceneManifest.UIApplicationSupportsMultipleScenes).toBe(false);
    expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
    expect(config.ios.supportsTablet).toBe(false);
    const guard = inPackages('expo-screen-capture/ios/ScreenCaptureModule.swift');
    expect(readFileSync(guard, 'utf8')).toContain('SceneGeometry.keyWindow()');
  });

  test('both stores get the build number, and Android an icon for notifications', () => {
    expect([infoPlist.CFBundleVersion, config.android.versionCode]).toEqual(['42', 42]);
    const resources = manifest.application[0]['meta-data'].map(({ $ }) => $['android:resource']);
    expect(resources).toContain('@drawable/notification_icon');
  });

  test('a build for a free Apple account asks for no entitlement', () => {
    expect(entitlements).toEqual({});
  });

  test('iOS asks for the camera and photos alone, and cannot save photos or share files', () => {
    const keys = Object.keys(infoPlist).filter((key) => /UsageDescription|FileSharing/.test(key));
    expect(keys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

test.each([
  ['BUILD_NUMBER', '1.5'],
  ['BUILD_NUMBER', '0'],
  ['BUILD_NUMBER', '2100000001'],
  ['IOS_PUSH', 'no'],
])('a build stops at %s=%s, and names it', (name, value) => {
  const settings = jest.replaceProperty(process, 'env', { ...process.env, [name]: value });
  expect(() => jest.isolateModules(() => require('../../app.config'))).toThrow(`${name} must be`);
  settings.restore();
});

test('the linter refuses each way out of the protected window', () => {
  const forbidden = [
    "import { Alert } from 'react-native';",
    "import { Modal } from 'react-native';",
    "import { ActionSheetIOS } from 'react-native';",
    "import { Share } from 'react-native';",
    "import * as Everything from 'react-native';",
    "import { useActionSheet } from '@expo/react-native-action-sheet';",
    "import { saveToLibraryAsync } from 'expo-media-library';",
    "import { allowScreenCaptureAsync } from 'expo-screen-capture';",
    "import { usePreventScreenCapture } from 'expo-screen-capture';",
    "import { getExpoPushTokenAsync } from 'expo-notifications';",
    "const options = { presentation: 'modal' };",
    'const menu = <ActionSheetProvider />;',
    'const field = <TextInput maxLength={12} />;',
    "alert('Hello');",
    "fetch('/me');",
  ];
  const args = ['--stdin', '--stdin-filename', 'mobile/features/Sample.jsx', '--format', 'json'];
  const input = forbidden.join('\n');
  const [{ messages }] = runForJson('eslint/bin/eslint.js', args, { cwd: PROJECT_ROOT, input });

  const refusedLines = messages
    .filter(({ ruleId }) => ruleId?.startsWith('no-restricted-'))
    .map(({ line }) => line);
  expect(forbidden.filter((_code, index) => !refusedLines.includes(index + 1))).toEqual([]);
});
