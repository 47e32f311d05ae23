// Exports the production bundles and checks their content and size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { createTemporaryDirectory } from './temporaryDirectory';

const MAX_IOS_BYTECODE_BYTES = 4_100_000;
const MAX_IOS_ASSET_BYTES = 2_500_000;
const PRODUCTION_ENTRY = '/index.ts';

const platformFilesSchema = v.object({
  bundle: v.string(),
  assets: v.array(v.object({ path: v.string() })),
});
const metadataSchema = v.object({
  fileMetadata: v.object({ ios: platformFilesSchema, android: platformFilesSchema }),
});
const sourceMapSchema = v.object({ sources: v.array(v.string()) });

type PlatformFiles = v.InferOutput<typeof platformFilesSchema>;

const outputDirectory = createTemporaryDirectory();

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function getFileBytes(relativePath: string): number {
  return statSync(path.join(outputDirectory, relativePath)).size;
}

function getAssetBytes({ assets }: PlatformFiles): number {
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  return assetPaths.reduce((totalBytes, assetPath) => totalBytes + getFileBytes(assetPath), 0);
}

function formatSize(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(3)} MB`;
}

function checkSources({ bundle }: PlatformFiles): void {
  const { sources } = v.parse(sourceMapSchema, readOutputJson(`${bundle}.map`));
  // Also confirms the path format that the next assertion relies on.
  assert.ok(sources.includes(PRODUCTION_ENTRY), `Expected ${PRODUCTION_ENTRY} in ${bundle}`);
  const developmentSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  assert.ok(developmentSources.length === 0, `${bundle} contains ${developmentSources.join(', ')}`);
}

function checkSize(label: string, byteCount: number, maxByteCount: number): void {
  assert.ok(
    byteCount <= maxByteCount,
    `Expected at most ${formatSize(maxByteCount)} of ${label}, received ${formatSize(byteCount)}`,
  );
}

// With source maps, as in a release build, the bytecode contains no debug information.
execFileSync('expo', ['export', '--source-maps', '--output-dir', outputDirectory], {
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = v.parse(metadataSchema, readOutputJson('metadata.json'));
for (const [platform, files] of Object.entries(fileMetadata)) {
  const bytecodeSize = formatSize(getFileBytes(files.bundle));
  const assetSize = formatSize(getAssetBytes(files));
  console.log(`${platform}: ${bytecodeSize} of Hermes bytecode, ${assetSize} of assets`);
  checkSources(files);
}
checkSize('iOS bytecode', getFileBytes(fileMetadata.ios.bundle), MAX_IOS_BYTECODE_BYTES);
checkSize('iOS assets', getAssetBytes(fileMetadata.ios), MAX_IOS_ASSET_BYTES);
