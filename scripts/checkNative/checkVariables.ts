import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

import { RELEASE_ENV } from './runExpo';

const INVALID_VARIABLES = [
  ['EXPO_PUBLIC_API_URL', ''],
  ['EXPO_PUBLIC_API_URL', 'http://api.echotop.test'],
  ['GOOGLE_MAPS_ANDROID_API_KEY', ''],
  ['GOOGLE_MAPS_IOS_API_KEY', ''],
  ['BUILD_NUMBER', '1.2'],
] as const;

export function checkReleaseVariables(): void {
  for (const [name, value] of INVALID_VARIABLES) {
    const env = { ...process.env, ...RELEASE_ENV, NODE_ENV: 'production' as const, [name]: value };
    assert.throws(
      () => execSync('tsx app.config.ts', { env, stdio: 'pipe' }),
      new RegExp(`Error: ${name} must`),
      `app.config.ts does not reject ${name}="${value}" in a release`,
    );
  }
  console.info('config: rejects missing and invalid release variables');
}

export function checkDevelopmentVariables(): void {
  for (const platform of ['android', 'ios']) {
    const name = `GOOGLE_MAPS_${platform.toUpperCase()}_API_KEY`;
    const env = { ...process.env, npm_lifecycle_event: platform, [name]: '' };
    assert.throws(
      () => execSync('tsx app.config.ts', { env, stdio: 'pipe' }),
      new RegExp(`Error: ${name} must`),
      `app.config.ts does not reject an empty ${name} in "npm run ${platform}"`,
    );
  }
  console.info('config: rejects a development build without its Maps key');
}
