import { expect } from '@playwright/test';

import { clickButton } from './support/accountForms';
import { callApi, createCustomer, createShop, placeOrder, type TestShop } from './support/api';
import { test } from './support/fixtures';

/** Sells two baguettes, for €2.60 by card. */
async function createSale(shop: TestShop, firstName: string): Promise<void> {
  const order = await placeOrder(await createCustomer(firstName), shop, {
    paymentMethod: 'card_in_app',
    paymentToken: 'test_approve',
  });
  await callApi(`POST /orders/${order.id}/accept`, { account: shop.merchant });
}

test('a paid order is counted in the sales and exported', async ({ openApp }) => {
  const shop = await createShop();
  await createSale(shop, 'Camille');
  const page = await openApp({ account: shop.merchant, path: '/sales' });
  await expect(page.getByText('2 sold')).toBeVisible();

  const download = page.waitForEvent('download');
  await clickButton(page, 'Export to a spreadsheet');

  expect((await download).suggestedFilename()).toMatch(/^sales-.*\.xlsx$/);
});

test('the order history finds a customer by first name', async ({ openApp }) => {
  const shop = await createShop();
  await createSale(shop, 'Chloé');
  await createSale(shop, 'Louis');
  const page = await openApp({ account: shop.merchant, path: '/order-history' });
  await expect(page.getByRole('button', { name: 'Louis' })).toBeVisible();

  await page.getByRole('searchbox').fill('chloe');

  await expect(page.getByRole('button', { name: 'Louis' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Chloé' })).toBeVisible();
});
