import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { RELEASE_ENV, runExpo } from './runExpo';

const MAX_BYTECODE_BYTES = 7_000_000;
const DEV_SOURCE_PATTERN = /^\/(dev|e2e)\/|\/node_modules\/react-native-web\//;

export function checkBundles(outputDirectory: string): void {
  runExpo(`export --platform ios --platform android --source-maps --output-dir ${outputDirectory}`);
  const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));

  for (const platform of ['ios', 'android']) {
    const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
    const bundle = readFileSync(bundlePath);
    const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

    assert.ok(sources.includes('/App.tsx'), `${platform} source map does not list /App.tsx`);
    assert.deepEqual(
      sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
      [],
    );
    assert.ok(
      bundle.includes(RELEASE_ENV.EXPO_PUBLIC_API_URL),
      `${platform} bundle does not contain EXPO_PUBLIC_API_URL`,
    );
    assert.ok(
      bundle.length <= MAX_BYTECODE_BYTES,
      `${platform} bundle has ${bundle.length} bytes, over MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`,
    );
    console.info(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB of bytecode, no dev code`);
  }
}
