import { expect } from '@playwright/test';

import {
  callApi,
  createCustomer,
  createShop,
  placeOrder,
  signInSeededAccount,
} from './support/api';
import { test } from './support/fixtures';

test('the overview flags an open shop whose board was never online', async ({ openApp }) => {
  const shop = await createShop();
  const page = await openApp({ account: await signInSeededAccount('operator'), path: '/overview' });

  await page.getByLabel('Search by name or address').fill(shop.name);

  await expect(page.getByRole('button', { name: shop.name })).toBeVisible();
  await expect(page.getByText('Open, but board offline').filter({ visible: true })).toHaveCount(1);
});

test('the operator finds an order and refunds it, and the customer sees it', async ({
  openApp,
}) => {
  const [customer, shop] = await Promise.all([createCustomer(), createShop()]);
  const order = await placeOrder(customer, shop, {
    paymentMethod: 'card_in_app',
    paymentToken: 'test_approve',
  });
  await callApi(`POST /orders/${order.id}/accept`, { account: shop.merchant });
  const customerPage = await openApp({ account: customer, path: `/order/${order.id}` });
  const page = await openApp({ account: await signInSeededAccount('operator'), path: '/lookup' });

  await page.getByLabel('Order number').fill(order.number.toLowerCase());
  await page.getByRole('button', { name: 'Close or refund this order' }).click();
  await page.getByRole('radio', { name: 'The shop cannot fulfil it' }).click();
  await page.getByRole('button', { name: 'Close and refund €2.60' }).click();

  await expect(page.getByText('Money returned to the card')).toBeVisible();
  await expect(customerPage.getByText('€2.60 was refunded to your card')).toBeVisible();
});
