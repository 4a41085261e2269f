import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { RELEASE_ENV } from './runExpo';

const EXPECTED_USAGE_DESCRIPTIONS = [
  'Camera',
  // expo-dev-client adds this key, and a build phase removes it from release builds.
  'LocalNetwork',
  'LocationWhenInUse',
  'PhotoLibrary',
];

export function checkIosProject(projectDirectory: string): void {
  const infoPlist = readFileSync(join(projectDirectory, 'ios/Echotop/Info.plist'), 'utf8');

  const usageDescriptions = infoPlist.match(/(?<=<key>NS)\w+(?=UsageDescription)/g) ?? [];
  assert.deepEqual([...usageDescriptions].sort(), EXPECTED_USAGE_DESCRIPTIONS);
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.doesNotMatch(infoPlist, /<key>NSAllowsArbitraryLoads\w*<\/key>\s*<true\/>/);
  assert.doesNotMatch(infoPlist, /NSExceptionDomains/);
  assert.match(
    readFileSync(join(projectDirectory, 'ios/Echotop/PrivacyInfo.xcprivacy'), 'utf8'),
    /NSPrivacyCollectedDataTypeCoarseLocation/,
  );
  assert.ok(
    infoPlist.includes(RELEASE_ENV.GOOGLE_MAPS_IOS_API_KEY),
    'Info.plist does not contain GOOGLE_MAPS_IOS_API_KEY',
  );
  console.info(`ios: declares ${usageDescriptions.join(', ')}`);
}
