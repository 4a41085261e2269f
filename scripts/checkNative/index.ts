import { rmSync } from 'node:fs';

import { checkAndroidProject } from './checkAndroidProject';
import { checkAndroidWidgets } from './checkAndroidWidgets';
import { checkBundles } from './checkBundles';
import { checkIosProject } from './checkIosProject';
import { checkIosWidgets } from './checkIosWidgets';
import { checkSwiftSyntax } from './checkSwiftSyntax';
import { checkDevelopmentVariables, checkReleaseVariables } from './checkVariables';
import { generateProjects } from './generateProjects';

const OUTPUT_DIRECTORY = '.expo/check-native';
const PROJECT_DIRECTORY = `${OUTPUT_DIRECTORY}/project`;

async function main(): Promise<void> {
  checkDevelopmentVariables();
  checkReleaseVariables();
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  generateProjects(PROJECT_DIRECTORY);
  await checkAndroidProject(PROJECT_DIRECTORY);
  await checkAndroidWidgets(PROJECT_DIRECTORY);
  checkIosProject(PROJECT_DIRECTORY);
  checkIosWidgets(PROJECT_DIRECTORY);
  checkSwiftSyntax();
  if (!process.argv.includes('--skip-bundles')) checkBundles(`${OUTPUT_DIRECTORY}/bundles`);
}

void main();
