import { expect } from '@playwright/test';

import { test } from './fixtures';

test('entry screens', async ({ openApp, capture, t }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: t('auth:signIn.action') })).toBeVisible();
  await capture(page, 'welcome');
});
