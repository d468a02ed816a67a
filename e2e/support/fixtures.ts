import {
  type BrowserContext,
  type BrowserContextOptions,
  type ConsoleMessage,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';

import { type Session, SESSION_STORAGE_KEY } from '@/store/session';

import type { Account } from './api';
import { APP_URL } from './environment';

/** Place de la Bastille, in the middle of the seeded town. */
const DEVICE_POSITION = { latitude: 48.8532, longitude: 2.3691 };

interface OpenAppOptions extends BrowserContextOptions {
  /** Starts signed in. */
  account?: Account;
  path?: string;
}

/** Opens the app on a device of its own: English, with location and notifications allowed. */
type OpenApp = (options?: OpenAppOptions) => Promise<Page>;

function buildStorageState({ token, user }: Account): BrowserContextOptions['storageState'] {
  const session: Session = { token, userId: user.id, role: user.role, shopId: user.shopId };
  const localStorage = [{ name: SESSION_STORAGE_KEY, value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

function isAppProblem(message: ConsoleMessage): boolean {
  // Chromium itself logs every refused or failed request, which tests cause on purpose.
  const isNetworkLog = message.text().startsWith('Failed to load resource');
  // Unlike a phone, it also refuses a haptic until the page has been tapped.
  const isHapticLog = message.text().startsWith('Blocked call to navigator.vibrate');
  return ['error', 'warning'].includes(message.type()) && !isNetworkLog && !isHapticLog;
}

/** Playwright's `test` with `openApp`. A console error or warning fails the test. */
export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provideFixture(async ({ account, path = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext({
        locale: 'en-GB',
        geolocation: DEVICE_POSITION,
        permissions: ['geolocation', 'notifications'],
        storageState: account && buildStorageState(account),
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.message));
      page.on('console', (message) => {
        if (isAppProblem(message)) {
          consoleProblems.push(message.text());
        }
      });
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});
