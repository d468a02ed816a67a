import path from 'node:path';

import { defineConfig } from '@playwright/test';

import endToEndConfig from '../../playwright.config';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

export default defineConfig({
  ...endToEndConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  globalSetup: '../support/buildBundle.ts',
  // One test captures many states.
  timeout: 600_000,
  projects: [{ name: 'en' }, { name: 'fr' }],
  webServer: [endToEndConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: ROOT_DIRECTORY })),
});
