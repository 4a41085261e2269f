import { cpSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { PBXFileSystemSynchronizedRootGroup, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { build } from '@bacons/xcode/json';
import { type ConfigPlugin, IOSConfig, withFinalizedMod } from 'expo/config-plugins';

const SHARED_DIRECTORY = 'targets/shared';
const TARGET_NAMES = ['FixedWidget', 'TravelWidget'];

function addSharedGroup(projectPath: string): void {
  const project = XcodeProject.open(projectPath);
  const { mainGroup, targets } = project.rootObject.props;
  const path = `../${SHARED_DIRECTORY}`;
  if (mainGroup.props.children.some((child) => child.props.path === path)) return;

  const group = PBXFileSystemSynchronizedRootGroup.create(project, {
    path,
    sourceTree: '<group>',
    explicitFileTypes: {},
    explicitFolders: [],
  });
  mainGroup.props.children.push(group);
  for (const target of targets) {
    if (PBXNativeTarget.is(target) && TARGET_NAMES.includes(target.props.name)) {
      target.props.fileSystemSynchronizedGroups?.push(group);
    }
  }
  writeFileSync(projectPath, build(project.toJSON()));
}

/**
 * Adds `targets/shared` and `fonts` to both widget extensions. The `_shared` directory of
 * @bacons/apple-targets also joins the app target, whose iOS version lacks the widgets' APIs.
 */
const withSharedWidgetSources: ConfigPlugin<{ fonts: string[] }> = (config, { fonts }) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const font of fonts) {
        cpSync(
          join(projectRoot, font),
          join(projectRoot, SHARED_DIRECTORY, 'Fonts', basename(font)),
        );
      }
      addSharedGroup(IOSConfig.Paths.getPBXProjectPath(projectRoot));
      return modConfig;
    },
  ]);

export default withSharedWidgetSources;
