import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dependencies } from '../package.json';
import { runExpo } from './checkNative/runExpo';

const OUTPUT_PATH = 'app/Screens/Licenses/notices.json';
const PACKAGE_DIRECTORY_PATTERN = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Reads the source maps, because most transitive dependencies are build tools that do not ship. */
function listBundledDirectories(): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'echotop-licenses-'));
  try {
    // The options equal those of `checkBundles`, so that both use the same Metro cache.
    runExpo(`export -p ios -p android --source-maps --output-dir ${outputDirectory}`);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.map'))
      .flatMap((path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8')).sources)
      .flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[1] ?? [])
      .filter((directory) => existsSync(join(directory, 'package.json')));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Joins the lines of each paragraph, so that the text wraps at the width of the screen. */
function readLicenseText(directory: string): string {
  return readdirSync(directory)
    .filter((name) => LICENSE_FILE_PATTERN.test(name))
    .flatMap((name) =>
      readFileSync(join(directory, name), 'utf8')
        .trim()
        .split(/\n\s*\n/),
    )
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readNotice(directory: string): { name: string; license: string; text: string } {
  const { name, license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  return { name, license, text: readLicenseText(directory) };
}

// Direct dependencies also cover packages that contribute only native code or inlined assets.
const directories = new Set([
  ...listBundledDirectories(),
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
]);
const noticesByName = new Map(
  [...directories].map(readNotice).map((notice) => [notice.name, notice]),
);
const notices = [...noticesByName.values()].sort((first, second) =>
  first.name.localeCompare(second.name, 'en'),
);
const texts = [...new Set(notices.map(({ text }) => text))];
const packages = notices.map(({ text, ...notice }) => ({
  ...notice,
  textIndex: texts.indexOf(text),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
console.info(`Wrote ${packages.length} notices to ${OUTPUT_PATH}`);
