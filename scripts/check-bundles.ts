/**
 * Builds the release bundles with the commands that Gradle and Xcode run, and fails if one holds
 * dev code or if the Android one exceeds its size limit.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ANDROID_HERMES_FLAGS } from '../app.config';

type Platform = 'ios' | 'android';

const OUTPUT_DIRECTORY = 'dist';
const ANDROID_MAX_BYTES = 4_735_000;
const DEV_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts|server)\//;
const HERMES_FLAGS: Record<Platform, string[]> = { ios: ['-O'], android: ANDROID_HERMES_FLAGS };
/** The compiler that React Native installs, and that android/app/build.gradle names. */
const HERMES_COMPILER_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function getOutputPath(platform: Platform, extension: string): string {
  return path.join(OUTPUT_DIRECTORY, `${platform}.${extension}`);
}

function exportJavaScript(platform: Platform): void {
  const options = [
    ['--platform', platform],
    ['--dev', 'false'],
    ['--minify', 'false'],
    ['--entry-file', 'index.ts'],
    ['--bundle-output', getOutputPath(platform, 'js')],
    ['--sourcemap-output', getOutputPath(platform, 'js.map')],
  ];
  execFileSync('npx', ['expo', 'export:embed', ...options.flat()], {
    stdio: 'inherit',
    env: { API_URL: 'https://api.example.com', ...process.env },
  });
}

function compileBytecode(platform: Platform): void {
  const paths = ['-out', getOutputPath(platform, 'hbc'), getOutputPath(platform, 'js')];
  execFileSync(HERMES_COMPILER_PATH, ['-w', '-emit-binary', ...paths, ...HERMES_FLAGS[platform]], {
    stdio: 'inherit',
  });
}

function checkSources(platform: Platform): void {
  const sourceMap = readFileSync(getOutputPath(platform, 'js.map'), 'utf8');
  const sources: string[] = JSON.parse(sourceMap).sources;
  // DEV_SOURCE_PATTERN relies on this form of path.
  if (!sources.includes('/src/createApp.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/createApp.tsx`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle holds dev code: ${devSources.join(', ')}`);
  }
}

function checkAndroidBundleSize(): void {
  const { size } = statSync(getOutputPath('android', 'hbc'));
  console.log(`Android Hermes bundle: ${size} bytes, limit ${ANDROID_MAX_BYTES}`);
  if (size > ANDROID_MAX_BYTES) {
    throw new Error(`size=${size} exceeds ANDROID_MAX_BYTES=${ANDROID_MAX_BYTES}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android'] as const) {
  exportJavaScript(platform);
  compileBytecode(platform);
  checkSources(platform);
}
checkAndroidBundleSize();
