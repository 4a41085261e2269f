import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import {
  getMergedPermissions,
  listExportedProviders,
  readLibraryManifests,
} from './libraryManifests';
import { RELEASE_ENV } from './runExpo';

const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

function checkGradleFiles(appDirectory: string): void {
  const buildScript = readFileSync(join(appDirectory, 'build.gradle'), 'utf8');
  assert.equal(/versionCode (\d+)/.exec(buildScript)?.[1], RELEASE_ENV.BUILD_NUMBER);
  assert.match(readFileSync(join(appDirectory, 'proguard-rules.pro'), 'utf8'), /RoomDatabase/);
}

function checkBackupRules(
  appDirectory: string,
  attributes: Record<string, string | undefined>,
): void {
  for (const name of ['android:fullBackupContent', 'android:dataExtractionRules']) {
    const rulesPath = join(appDirectory, `src/main/res/${attributes[name]?.slice(1)}.xml`);
    assert.match(readFileSync(rulesPath, 'utf8'), /<include domain="file" path="mmkv\/"/);
  }
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appDirectory = join(projectDirectory, 'android/app');
  checkGradleFiles(appDirectory);
  const manifestPath = join(appDirectory, 'src/main/AndroidManifest.xml');
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);

  const libraryManifests = await readLibraryManifests();
  const permissions = getMergedPermissions(document, libraryManifests);
  assert.deepEqual(permissions, EXPECTED_PERMISSIONS);
  assert.deepEqual([document, ...libraryManifests].flatMap(listExportedProviders), []);

  // Android blocks cleartext traffic unless one of these allows it. The debug manifest does.
  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(document).$;
  assert.notEqual(attributes['android:usesCleartextTraffic'], 'true');
  assert.equal(attributes['android:networkSecurityConfig'], undefined);

  assert.equal(attributes['android:supportsRtl'], 'false');
  checkBackupRules(appDirectory, attributes);

  assert.equal(
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      document,
      'com.google.android.geo.API_KEY',
    ),
    RELEASE_ENV.GOOGLE_MAPS_ANDROID_API_KEY,
  );
  console.info(`android: declares ${permissions.join(', ')}`);
}
