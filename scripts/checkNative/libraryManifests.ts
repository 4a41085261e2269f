import { execSync } from 'node:child_process';
import { globSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

const AUTOLINKING_COMMANDS = ['resolve', 'react-native-config'];

/** Expo's type omits `provider`. */
type ApplicationElement = AndroidConfig.Manifest.ManifestApplication & {
  provider?: { $: { 'android:name': string; 'android:exported'?: string } }[];
};

/** Lists the Android source directory of each Expo module and React Native library. */
function listLibraryDirectories(): string[] {
  const directories = new Set<string>();
  for (const command of AUTOLINKING_COMMANDS) {
    const output = execSync(`expo-modules-autolinking ${command} --platform android --json`);
    JSON.parse(output.toString(), (key, value) => {
      if (key === 'sourceDir' && value.includes('node_modules')) directories.add(value);
      return value;
    });
  }
  return [...directories];
}

function listPermissions({ manifest }: AndroidManifest, { isRemoved = false } = {}): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter((element) => (element.$['tools:node'] === 'remove') === isRemoved)
    .map((element) => element.$['android:name'].replace('android.permission.', ''));
}

/** Reads the manifests that Gradle merges into the app's. Maven artifacts are not covered. */
export function readLibraryManifests(): Promise<AndroidManifest[]> {
  return Promise.all(
    listLibraryDirectories()
      .flatMap((cwd) =>
        globSync('src/{main,release}/AndroidManifest*.xml', { cwd }).map((path) => join(cwd, path)),
      )
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
}

export function getMergedPermissions(
  appManifest: AndroidManifest,
  libraryManifests: AndroidManifest[],
): string[] {
  const removedPermissions = listPermissions(appManifest, { isRemoved: true });
  const permissions = [appManifest, ...libraryManifests]
    .flatMap((manifest) => listPermissions(manifest))
    .filter((permission) => !removedPermissions.includes(permission));
  return [...new Set(permissions)].sort();
}

export function listExportedProviders({ manifest }: AndroidManifest): string[] {
  const applications: ApplicationElement[] = manifest.application ?? [];
  return applications
    .flatMap((application) => application.provider ?? [])
    .filter(({ $ }) => $['android:exported'] === 'true')
    .map(({ $ }) => $['android:name']);
}
