/** Exports the release bundles, and fails if one holds dev code or exceeds the size ceiling. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const ANDROID_TARGET_BYTES = 4_735_000;
/** Slightly above the current size, so that a new heavy dependency fails the check. */
const ANDROID_REGRESSION_CEILING_BYTES = 5_300_000;
const DEV_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts|server)\//;

function exportBundles(): void {
  const options = ['--platform=ios', '--platform=android', '--source-maps'];
  execFileSync('npx', ['expo', 'export', ...options, `--output-dir=${OUTPUT_DIRECTORY}`], {
    stdio: 'inherit',
    env: { API_URL: 'https://api.example.com', ...process.env },
  });
}

function getBundlePath(platform: string): string {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

function checkSources(platform: string): void {
  const sourceMap = readFileSync(`${getBundlePath(platform)}.map`, 'utf8');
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
  const { size } = statSync(getBundlePath('android'));
  const result = size <= ANDROID_TARGET_BYTES ? 'met' : 'missed';
  console.log(`Android Hermes bundle: ${size} bytes, target ${ANDROID_TARGET_BYTES}: ${result}`);
  if (size > ANDROID_REGRESSION_CEILING_BYTES) {
    throw new Error(
      `size=${size} exceeds the regression ceiling of ${ANDROID_REGRESSION_CEILING_BYTES}`,
    );
  }
}

exportBundles();
checkSources('ios');
checkSources('android');
checkAndroidBundleSize();
