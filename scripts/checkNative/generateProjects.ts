import { cpSync, existsSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'targets'];

/** Runs prebuild on a copy, so that a developer's own `android/` and `ios/` stay unchanged. */
export function generateProjects(projectDirectory: string): void {
  for (const path of PREBUILD_INPUTS.filter(existsSync)) {
    cpSync(path, join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  // Both widget plugins resolve paths against the working directory.
  runExpo('prebuild --no-install', projectDirectory);
}
