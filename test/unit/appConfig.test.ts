import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import withOfflineRelease from '@/plugins/withOfflineRelease';
import { LANGUAGES } from '@/services/model/settings';

import { ANDROID_LIMITS } from '../support/memoryStorage';

const config = JSON.parse(execSync('npm run -s expo -- config --type introspect --json'));
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test('iOS runs on tablets, turns, follows the theme, and backs the garden up', () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(ios.infoPlist).toMatchObject({
    CFBundleDisplayName: 'Hortelo',
    CFBundleLocalizations: LANGUAGES,
    UIUserInterfaceStyle: 'Automatic',
    UISupportedInterfaceOrientations: expect.arrayContaining([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
    ]),
    RCTAsyncStorageExcludeFromBackup: false,
  });
});

test('iOS asks only for photos, in four languages', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(
    new Set(LANGUAGES.map((language) => config.locales[language].ios.NSPhotoLibraryUsageDescription)).size,
  ).toBe(4);
});

test('Android is resizable and backed up, with the larger database', () => {
  const [application] = manifest.application;
  expect(application.$['android:allowBackup']).toBe('true');
  expect(application.activity[0].$).toMatchObject({
    'android:resizeableActivity': 'true',
    'android:configChanges': expect.stringContaining('smallestScreenSize'),
  });
  expect(
    android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value * 2 ** 20,
  ).toBe(ANDROID_LIMITS.totalBytes);
});

test('Android has no camera or microphone, and loses INTERNET in release builds only', async () => {
  const removed = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(removed.sort()).toEqual(['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  expect(config.plugins).toContain('./plugins/withOfflineRelease.ts');

  const platformProjectRoot = mkdtempSync(join(tmpdir(), 'hortelo-'));
  const { mods } = withOfflineRelease({});
  await mods.android.dangerous({ mods, modResults: {}, modRequest: { platformProjectRoot } });
  expect(readFileSync(join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'), 'utf8')).toMatch(
    /INTERNET" tools:node="remove"/,
  );
  rmSync(platformProjectRoot, { recursive: true });
});
