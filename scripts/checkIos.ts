// Exports the iOS bundle, generates the Xcode project, and checks both. It needs no Mac.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

const EXPORT_DIRECTORY = 'output/ios-export';
const BUNDLE_DIRECTORY = `${EXPORT_DIRECTORY}/_expo/static/js/ios`;
const APP_DIRECTORY = 'ios/Deltos';
const MAX_BYTECODE_BYTE_COUNT = 5_000_000;
const UNSHIPPED_SOURCE_PATTERN =
  /^\/?(dev|test|content|e2e|benchmarks|scripts)\/|node_modules\/(sql\.js|react-native-web)\//;

function runExpo(...args: string[]): void {
  execFileSync('npx', ['expo', ...args], { stdio: 'inherit', env: { ...process.env, CI: '1' } });
}

function readPropertyList(fileName: string): Record<string, unknown> {
  return plist.parse(readFileSync(path.join(APP_DIRECTORY, fileName), 'utf8'));
}

function checkBundle(): void {
  const bundleName = readdirSync(BUNDLE_DIRECTORY).find((name) => name.endsWith('.hbc'));
  assert.ok(bundleName, `${BUNDLE_DIRECTORY} has no Hermes bytecode`);
  const bundlePath = path.join(BUNDLE_DIRECTORY, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const byteCount = statSync(bundlePath).size;
  console.log(`The iOS bundle has ${sources.length} modules and ${byteCount} bytes of bytecode.`);

  assert.ok(
    sources.includes('/index.tsx'),
    'The source map lacks /index.tsx, so its paths are not relative to the project',
  );
  assert.deepEqual(
    sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(
    byteCount <= MAX_BYTECODE_BYTE_COUNT,
    `The bytecode exceeds ${MAX_BYTECODE_BYTE_COUNT} bytes`,
  );
}

function checkInfoPropertyList(): void {
  const info = readPropertyList('Info.plist');
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    [],
  );
  assert.equal(info.UIBackgroundModes, undefined);
  assert.ok(
    info.UIApplicationSceneManifest,
    'Info.plist lacks UIApplicationSceneManifest, which the iOS 27 SDK requires',
  );
  assert.equal(info.UIUserInterfaceStyle, 'Automatic');
}

function checkEntitlements(): void {
  assert.deepEqual(Object.keys(readPropertyList('Deltos.entitlements')).sort(), [
    'com.apple.developer.icloud-container-identifiers',
    'com.apple.developer.icloud-services',
    'com.apple.developer.ubiquity-kvstore-identifier',
  ]);
}

function checkPrivacyManifest(): void {
  const manifest = readPropertyList('PrivacyInfo.xcprivacy');
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
}

function checkImages(): void {
  const readImageSet = (name: string): string =>
    readFileSync(path.join(APP_DIRECTORY, 'Images.xcassets', name, 'Contents.json'), 'utf8');
  assert.match(readImageSet('AppIcon.appiconset'), /"dark".*"tinted"/s);
  assert.match(readImageSet('SplashScreenLogo.imageset'), /"dark"/);
}

function checkNativeModuleLinking(): void {
  const linkedModules = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'],
    { encoding: 'utf8' },
  );
  assert.ok(
    linkedModules.includes('modules/icloud-sync/ios'),
    'Autolinking does not find modules/icloud-sync',
  );
}

runExpo('prebuild', '--platform', 'ios', '--no-install', '--clean');
checkInfoPropertyList();
checkEntitlements();
checkPrivacyManifest();
checkImages();
checkNativeModuleLinking();
runExpo('export', '--platform', 'ios', '--source-maps', '--output-dir', EXPORT_DIRECTORY);
checkBundle();
console.log('The iOS project and bundle passed their checks.');
