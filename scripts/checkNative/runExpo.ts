import { execSync } from 'node:child_process';

import { OFFLINE_EXPO_ENV } from '../devEnvironment';

/** Release build variables with sentinel values that the checks assert in the output. */
export const RELEASE_ENV = {
  EXPO_PUBLIC_API_URL: 'https://api.echotop.test',
  BUILD_NUMBER: '42',
  APPLE_TEAM_ID: 'TESTTEAMID',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-test-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-test-key',
};

export function runExpo(argumentText: string, cwd?: string): void {
  execSync(`expo ${argumentText}`, {
    cwd,
    env: { ...process.env, ...OFFLINE_EXPO_ENV, ...RELEASE_ENV, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
