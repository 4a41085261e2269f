import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dependencies } from '../package.json';
import { runExpo } from './checkNative/runExpo';

const OUTPUT_PATH = 'app/Screens/Licenses/notices.generated.json';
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
function readLicenseParagraphs(directory: string): string[] {
  return readdirSync(directory)
    .filter((name) => LICENSE_FILE_PATTERN.test(name))
    .flatMap((name) =>
      readFileSync(join(directory, name), 'utf8')
        .trim()
        .split(/\n\s*\n/),
    )
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
}

function readNotice(directory: string): { name: string; license: string; paragraphs: string[] } {
  const { name, license } = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
  return { name, license, paragraphs: readLicenseParagraphs(directory) };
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
// Most licenses differ only in their copyright line, so each distinct paragraph is stored once.
const paragraphs = [...new Set(notices.flatMap((notice) => notice.paragraphs))];
const packages = notices.map((notice) => ({
  name: notice.name,
  license: notice.license,
  paragraphIndexes: notice.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, paragraphs }, null, 2)}\n`);
console.info(`Wrote ${packages.length} notices to ${OUTPUT_PATH}`);
