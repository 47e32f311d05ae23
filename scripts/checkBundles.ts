// Exports the production bundles and checks their content and size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { createTemporaryDirectory } from './temporaryDirectory';

const MAX_IOS_RELEASE_BYTECODE_BYTES = 4_100_000;
const MAX_IOS_PLAIN_BYTECODE_BYTES = 5_000_000;
const MAX_IOS_ASSET_BYTES = 2_500_000;
const PRODUCTION_ENTRY = '/index.ts';

const platformFilesSchema = v.object({
  bundle: v.string(),
  assets: v.array(v.object({ path: v.string() })),
});
const metadataSchema = v.object({ fileMetadata: v.record(v.string(), platformFilesSchema) });
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

interface PlatformExport {
  bundlePath: string;
  bytecodeBytes: number;
  assetBytes: number;
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Runs `expo export` and returns its output directory. */
function exportBundles(options: readonly string[]): string {
  const outputDirectory = createTemporaryDirectory();
  execFileSync('expo', ['export', ...options, '--output-dir', outputDirectory], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return outputDirectory;
}

function readExport(outputDirectory: string, platform: 'ios' | 'android'): PlatformExport {
  const resolvePath = (relativePath: string): string => path.join(outputDirectory, relativePath);
  const { fileMetadata } = v.parse(metadataSchema, readJson(resolvePath('metadata.json')));
  const files = fileMetadata[platform];
  assert.ok(files, `Expected platform ${platform} in metadata.json`);
  const bundlePath = resolvePath(files.bundle);
  const assetPaths = [...new Set(files.assets.map((asset) => resolvePath(asset.path)))];
  return {
    bundlePath,
    bytecodeBytes: statSync(bundlePath).size,
    assetBytes: assetPaths.reduce((sum, assetPath) => sum + statSync(assetPath).size, 0),
  };
}

function formatSize(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(3)} MB`;
}

function checkSources({ bundlePath }: PlatformExport): void {
  const { sources } = v.parse(sourceMapSchema, readJson(`${bundlePath}.map`));
  // Also confirms the path format that the next assertion relies on.
  assert.ok(sources.includes(PRODUCTION_ENTRY), `Expected ${PRODUCTION_ENTRY} in ${bundlePath}`);
  const developmentSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  assert.ok(
    developmentSources.length === 0,
    `${bundlePath} contains ${developmentSources.join(', ')}`,
  );
}

function checkSize(label: string, byteCount: number, maxByteCount: number): void {
  console.log(`${label}: ${formatSize(byteCount)}, limit ${formatSize(maxByteCount)}`);
  assert.ok(
    byteCount <= maxByteCount,
    `Expected at most ${formatSize(maxByteCount)} of ${label}, received ${formatSize(byteCount)}`,
  );
}

// With source maps, as in a release build, Hermes leaves its debug information out of the bytecode.
const releaseDirectory = exportBundles(['--source-maps']);
const ios = readExport(releaseDirectory, 'ios');
const android = readExport(releaseDirectory, 'android');
const plainIos = readExport(exportBundles(['--platform', 'ios']), 'ios');

checkSources(ios);
checkSources(android);
console.log(`Android release bytecode (--source-maps): ${formatSize(android.bytecodeBytes)}`);
console.log(`Android assets: ${formatSize(android.assetBytes)}`);
checkSize(
  'iOS release bytecode (--source-maps)',
  ios.bytecodeBytes,
  MAX_IOS_RELEASE_BYTECODE_BYTES,
);
checkSize(
  'iOS bytecode with debug information (plain export)',
  plainIos.bytecodeBytes,
  MAX_IOS_PLAIN_BYTECODE_BYTES,
);
checkSize('iOS assets', ios.assetBytes, MAX_IOS_ASSET_BYTES);
