import assert from 'node:assert/strict';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';

import { APP_GROUP_ID, WIDGET_FONTS } from '@Constants/widgets';

import { RELEASE_ENV } from './runExpo';

const EXTENSIONS = [
  { name: 'FixedWidget', directory: 'fixed', usesLocation: false },
  { name: 'TravelWidget', directory: 'travel', usesLocation: true },
];

function findTarget(project: XcodeProject, name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert.ok(PBXNativeTarget.is(target), `The Xcode project has no target ${name}`);
  return target;
}

function checkSigning(target: PBXNativeTarget, projectDirectory: string): void {
  const settings = target.getDefaultConfiguration().props.buildSettings;
  const entitlementsPath = join(projectDirectory, 'ios', String(settings.CODE_SIGN_ENTITLEMENTS));
  assert.equal(settings.DEVELOPMENT_TEAM, RELEASE_ENV.APPLE_TEAM_ID);
  assert.ok(
    readFileSync(entitlementsPath, 'utf8').includes(`<string>${APP_GROUP_ID}</string>`),
    `${entitlementsPath} does not contain App Group ${APP_GROUP_ID}`,
  );
}

function checkExtension(
  target: PBXNativeTarget,
  { directory, usesLocation }: (typeof EXTENSIONS)[number],
): void {
  const settings = target.getDefaultConfiguration().props.buildSettings;
  assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, `app.echotop.${directory}-widget`);
  // App Store Connect requires the build number of the containing app.
  assert.equal(String(settings.CURRENT_PROJECT_VERSION), RELEASE_ENV.BUILD_NUMBER);
  assert.equal(settings.INFOPLIST_FILE, `../targets/${directory}/Info.plist`);
  assert.deepEqual(
    target.props.fileSystemSynchronizedGroups?.map((group) => group.props.path),
    [directory, '../targets/shared'],
  );

  const infoPlist = readFileSync(`targets/${directory}/Info.plist`, 'utf8');
  const sources = globSync(`targets/{shared,${directory}}/**/*.swift`);
  const importsLocation = sources.some((path) =>
    readFileSync(path).includes('import CoreLocation'),
  );
  assert.deepEqual(
    { directory, wantsLocation: infoPlist.includes('NSWidgetWantsLocation'), importsLocation },
    { directory, wantsLocation: usesLocation, importsLocation: usesLocation },
  );
}

export function checkIosWidgets(projectDirectory: string): void {
  const project = XcodeProject.open(
    join(projectDirectory, 'ios/Echotop.xcodeproj/project.pbxproj'),
  );
  const appTarget = findTarget(project, 'Echotop');
  checkSigning(appTarget, projectDirectory);
  for (const extension of EXTENSIONS) {
    const target = findTarget(project, extension.name);
    checkSigning(target, projectDirectory);
    checkExtension(target, extension);
  }

  const embeddedProducts = appTarget.props.buildPhases
    .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path));
  assert.deepEqual(
    embeddedProducts.sort(),
    EXTENSIONS.map(({ name }) => `${name}.appex`),
  );
  for (const font of Object.values(WIDGET_FONTS)) {
    const fontPath = join(projectDirectory, `targets/shared/Fonts/${font}.ttf`);
    assert.ok(existsSync(fontPath), `Prebuild did not generate ${fontPath}`);
  }
  console.info(`ios: embeds ${embeddedProducts.join(', ')} with App Group ${APP_GROUP_ID}`);
}
