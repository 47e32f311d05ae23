// Reports syntax errors in the modules' Swift files. It does not check types.
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// The parser represents a missing token as a leaf of zero width.
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findSyntaxErrors);
}

function getErrorLocations(filePath: string): string[] {
  const rootNode = parse('swift', readFileSync(filePath, 'utf8')).root();
  return findSyntaxErrors(rootNode).map((node) => {
    const { line, column } = node.range().start;
    return `${filePath}:${line + 1}:${column + 1}`;
  });
}

registerDynamicLanguage({ swift });

const filePaths = readdirSync('modules', { recursive: true, encoding: 'utf8' })
  .filter((relativePath) => relativePath.endsWith('.swift'))
  .map((relativePath) => path.join('modules', relativePath));
assert.ok(filePaths.length > 0, 'Expected Swift files in modules/, found none');

const errorLocations = filePaths.flatMap(getErrorLocations);
assert.ok(errorLocations.length === 0, `Swift syntax errors at:\n${errorLocations.join('\n')}`);
console.log(`Parsed ${filePaths.length} Swift files without syntax errors`);
