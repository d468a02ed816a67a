import { expect } from '@playwright/test';

import type { Schemas } from '@/apis/types';

import { type Account, callApi, createCustomer, createShop, placeOrder } from './support/api';
import { API_PORT } from './support/environment';
import { test } from './support/fixtures';

async function listAcknowledgedKinds(account: Account) {
  const { items } = await callApi<Schemas['NotificationListResponse']>('GET /notifications', {
    account,
  });
  return items.filter((item) => item.acknowledgedAt !== null).map((item) => item.kind);
}

test('the app acknowledges a notification that the stream announces', async ({ openApp }) => {
  const [customer, shop] = await Promise.all([createCustomer(), createShop()]);
  const order = await placeOrder(customer, shop);
  const page = await openApp({ account: customer });
  await expect(page.getByRole('tab', { name: 'Shops' })).toBeVisible();

  await callApi(`POST /orders/${order.id}/accept`, { account: shop.merchant });

  await expect.poll(() => listAcknowledgedKinds(customer)).toEqual(['accepted']);
});

test('cached shops are marked offline after a restart with no server', async ({ openApp }) => {
  const page = await openApp({ account: await createCustomer() });
  await expect(page.getByText('Maison Garnier')).toBeVisible();
  await page.route(
    (url) => url.port === API_PORT,
    (route) => route.abort(),
  );

  await page.reload();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText('Maison Garnier')).toBeVisible();
});

test('a token revoked on the server returns the open app to Sign in', async ({ openApp }) => {
  const customer = await createCustomer();
  const page = await openApp({ account: customer });
  await expect(page.getByText('Maison Garnier')).toBeVisible();

  await callApi('POST /auth/signout', { account: customer });

  await expect(page).toHaveURL('/sign-in');
});
