import assert from 'node:assert/strict';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { RELEASE_ENV } from './runExpo';

const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'VIBRATE',
];

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const manifestPath = join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);

  const permissions = (document.manifest['uses-permission'] ?? [])
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_PERMISSIONS);

  assert.equal(
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      document,
      'com.google.android.geo.API_KEY',
    ),
    RELEASE_ENV.GOOGLE_MAPS_ANDROID_API_KEY,
  );
  console.info(`android: declares ${permissions.join(', ')}`);
}
