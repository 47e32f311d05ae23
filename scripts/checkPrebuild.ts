// Generates the native projects in a temporary directory and checks what a store build would get.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { createTemporaryDirectory } from './temporaryDirectory';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const IOS_LOCALES = ['en', 'zh-Hans', 'ja'];
const LOCAL_MODULES = ['face-tracker', 'store-billing'];
// Gradle also merges com.android.vending.BILLING from the Play Billing artifact.
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

const autolinkingSchema = v.object({ modules: v.array(v.object({ packageName: v.string() })) });
const packageSchema = v.object({ dependencies: v.record(v.string(), v.string()) });

/** Returns the first capture group of each match of `pattern` in the file. */
function readMatches(filePath: string, pattern: RegExp): string[] {
  const matches = [...readFileSync(filePath, 'utf8').matchAll(pattern)];
  return matches.flatMap(([, capture]) => capture ?? []);
}

function generateNativeProjects(projectDirectory: string): void {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('expo', ['prebuild', projectDirectory, '--no-install'], { stdio: 'inherit' });
}

function getLibraryManifestPaths(): string[] {
  const { dependencies } = v.parse(packageSchema, JSON.parse(readFileSync('package.json', 'utf8')));
  return Object.keys(dependencies)
    .map((name) => path.join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

function checkAndroidPermissions(appManifestPath: string): void {
  const removedPermissions = readMatches(
    appManifestPath,
    /<uses-permission\s+android:name="([^"]+)"[^>]*tools:node="remove"/g,
  );
  const mergedPermissions = [appManifestPath, ...getLibraryManifestPaths()]
    .flatMap((filePath) => readMatches(filePath, /<uses-permission[^>]*android:name="([^"]+)"/g))
    .filter((permission) => !removedPermissions.includes(permission));
  assert.deepEqual([...new Set(mergedPermissions)].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function checkIosPermissions(appDirectory: string): void {
  const readKeys = (fileName: string): string[] =>
    readMatches(path.join(appDirectory, fileName), /<key>(.+?)<\/key>/g);
  const permissions = {
    infoKeys: readKeys('Info.plist')
      .filter((key) => /UsageDescription|BackgroundModes/.test(key))
      .sort(),
    entitlements: readKeys('Jadeline.entitlements'),
  };
  assert.deepEqual(permissions, {
    // A build phase of expo-dev-client removes the local network key from release builds.
    infoKeys: ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'],
    entitlements: [],
  });
}

function checkCameraPrompts(appDirectory: string): void {
  const prompts = IOS_LOCALES.flatMap((locale) =>
    readMatches(
      path.join(appDirectory, 'Supporting', `${locale}.lproj`, 'InfoPlist.strings'),
      /NSCameraUsageDescription = "(.+)";/g,
    ),
  );
  assert.equal(
    new Set(prompts).size,
    IOS_LOCALES.length,
    `Expected a distinct NSCameraUsageDescription for each of ${IOS_LOCALES.join(', ')}`,
  );
}

function checkPrivacyManifest(appDirectory: string): void {
  const manifest = readFileSync(path.join(appDirectory, 'PrivacyInfo.xcprivacy'), 'utf8');
  assert.match(manifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
}

function checkDisplaySettings(appDirectory: string): void {
  const infoPlist = readFileSync(path.join(appDirectory, 'Info.plist'), 'utf8');
  // An unregistered icon font loads only after the first screen has rendered without icons.
  assert.match(infoPlist, /<key>UIAppFonts<\/key>\s*<array>\s*<string>Ionicons\.ttf</);
  assert.match(infoPlist, /<key>CADisableMinimumFrameDurationOnPhone<\/key>\s*<false\/>/);
}

// checkBundles.ts measures bytecode without debug information, which requires this setting.
function checkSourceMapSetting(appDirectory: string): void {
  const project = readFileSync(`${appDirectory}.xcodeproj/project.pbxproj`, 'utf8');
  assert.ok(project.includes('SOURCEMAP_FILE = '), 'Expected the build setting SOURCEMAP_FILE');
}

function checkStorageLimit(gradlePropertiesPath: string): void {
  assert.deepEqual(readMatches(gradlePropertiesPath, /AsyncStorage_db_size_in_MB=(\d+)/g), ['100']);
}

function checkAutolinking(platform: 'apple' | 'android'): void {
  const output = execFileSync(
    'expo-modules-autolinking',
    ['resolve', '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  const { modules } = v.parse(autolinkingSchema, JSON.parse(output));
  for (const moduleName of LOCAL_MODULES) {
    assert.ok(
      modules.some(({ packageName }) => packageName === moduleName),
      `Autolinking did not resolve module ${moduleName} for platform ${platform}`,
    );
  }
}

const projectDirectory = createTemporaryDirectory();
const iosAppDirectory = path.join(projectDirectory, 'ios/Jadeline');

generateNativeProjects(projectDirectory);
checkAndroidPermissions(path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'));
checkStorageLimit(path.join(projectDirectory, 'android/gradle.properties'));
checkIosPermissions(iosAppDirectory);
checkCameraPrompts(iosAppDirectory);
checkPrivacyManifest(iosAppDirectory);
checkDisplaySettings(iosAppDirectory);
checkSourceMapSetting(iosAppDirectory);
checkAutolinking('apple');
checkAutolinking('android');
console.log('Permissions, entitlements, prompts, build settings and autolinking are as expected');
