import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('an unknown link shows the not-found screen', async ({ openApp }) => {
  const page = await openApp({ path: '/no-such-page' });

  await expect(page.getByRole('heading', { name: 'This page doesn’t exist' })).toBeVisible();
});
