import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

/** The parser represents a missing token, such as a brace, as an empty unnamed leaf. */
function findErrorLines(node: SgNode): number[] {
  const isMissingToken = node.isLeaf() && !node.isNamed() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node.range().start.line + 1];
  return node.children().flatMap(findErrorLines);
}

/** Finds syntax errors only. Type errors need Xcode. */
export function checkSwiftSyntax(): void {
  registerDynamicLanguage({ swift });
  const paths = globSync('targets/**/*.swift');
  const errorLocations = paths.flatMap((path) =>
    findErrorLines(parse('swift', readFileSync(path, 'utf8')).root()).map(
      (line) => `${path}:${line}`,
    ),
  );
  assert.notEqual(paths.length, 0, 'targets/ contains no Swift file');
  assert.deepEqual(errorLocations, []);
  console.info(`ios: ${paths.length} Swift files parse without errors`);
}
