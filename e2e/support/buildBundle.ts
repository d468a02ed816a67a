import { chromium } from '@playwright/test';

import { APP_URL, findChromium } from './environment';

const BUILD_TIMEOUT_MS = 600_000;

/** Metro builds the bundle at the first request, which takes longer than a test may. */
export default async function buildBundle(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  await page.goto(APP_URL, { timeout: BUILD_TIMEOUT_MS });
  await browser.close();
}
