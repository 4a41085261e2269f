import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ANDROID_WIDGET_NAMES, WIDGET_FONTS } from '@Constants/widgets';

const EXPECTED_PROVIDER_ATTRIBUTES = [
  'android:resizeMode="horizontal|vertical"',
  'android:configure="app.echotop.WidgetConfigurationActivity"',
  'android:widgetFeatures="reconfigurable"',
  'android:updatePeriodMillis="1800000"',
];

export async function checkAndroidWidgets(projectDirectory: string): Promise<void> {
  const sourceDirectory = join(projectDirectory, 'android/app/src/main');
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    await AndroidConfig.Manifest.readAndroidManifestAsync(
      join(sourceDirectory, 'AndroidManifest.xml'),
    ),
  );
  const widgetNames = Object.values(ANDROID_WIDGET_NAMES);

  assert.deepEqual(
    application.receiver?.map(({ $ }) => [$['android:name'], $['android:exported']]),
    widgetNames.map((name) => [`.widget.${name}`, 'false']),
  );
  const configurationActivity = application.activity?.find(
    ({ $ }) => $['android:name'] === '.WidgetConfigurationActivity',
  );
  assert.match(configurationActivity?.$['android:configChanges'] ?? '', /orientation/);

  for (const name of widgetNames) {
    const providerPath = join(sourceDirectory, `res/xml/widgetprovider_${name.toLowerCase()}.xml`);
    const providerXml = readFileSync(providerPath, 'utf8');
    for (const attribute of EXPECTED_PROVIDER_ATTRIBUTES) {
      assert.ok(providerXml.includes(attribute), `${providerPath} does not contain ${attribute}`);
    }
  }

  const expectedPaths = [
    'java/app/echotop/WidgetConfigurationActivity.java',
    ...widgetNames.map((name) => `java/app/echotop/widget/${name}.java`),
    ...widgetNames.map((name) => `res/drawable/${name.toLowerCase()}_preview.png`),
    ...Object.values(WIDGET_FONTS).map((font) => `assets/fonts/${font}.ttf`),
  ];
  for (const path of expectedPaths) {
    assert.ok(existsSync(join(sourceDirectory, path)), `Prebuild did not generate ${path}`);
  }
  console.info(`android: widget receivers ${widgetNames.join(', ')}`);
}
