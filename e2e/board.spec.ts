import { expect, type Page } from '@playwright/test';

import type { Order } from '@/apis/orders';

import { clickButton } from './support/accountForms';
import { type Account, callApi, createCustomer, createShop, placeOrder } from './support/api';
import { test } from './support/fixtures';

const CARD_PAYMENT = { paymentMethod: 'card_in_app', paymentToken: 'test_approve' };

function getOrder(account: Account, orderId: string): Promise<Order> {
  return callApi(`GET /orders/${orderId}`, { account });
}

async function waitUntilLive(board: Page): Promise<void> {
  await expect(board.getByText('Live', { exact: true })).toBeVisible();
}

test('an order placed while the board is offline appears on reconnection', async ({ openApp }) => {
  const shop = await createShop();
  const board = await openApp({ account: shop.merchant });
  await waitUntilLive(board);
  await board.context().setOffline(true);
  await expect(board.getByText('Offline: no orders can reach you')).toBeVisible();
  const order = await placeOrder(await createCustomer(), shop);

  await board.context().setOffline(false);

  await expect(board.getByRole('group', { name: order.number })).toBeVisible();
  await expect(board.getByText('Offline: no orders can reach you')).toBeHidden();
});

test('accepting a stale card of a cancelled order captures nothing', async ({ openApp }) => {
  const shop = await createShop();
  const customer = await createCustomer();
  const order = await placeOrder(customer, shop, CARD_PAYMENT);
  const board = await openApp({ account: shop.merchant });
  await waitUntilLive(board);
  // The cancellation commits after the tap and before its request reaches the server.
  await board.route('**/accept', async (route) => {
    await callApi(`POST /orders/${order.id}/cancel`, { account: customer });
    await route.continue();
  });

  await clickButton(board, 'Accept');

  await expect(board.getByText('This order has changed in the meantime.')).toBeVisible();
  await expect(board.getByText('No new orders')).toBeVisible();
  expect(await getOrder(customer, order.id)).toMatchObject({
    status: 'cancelled',
    paymentStatus: 'released',
    acceptedAt: null,
  });
});

test('accepting without an item that has run out charges only the rest', async ({ openApp }) => {
  const shop = await createShop();
  const customer = await createCustomer();
  const { baguette, loaf } = shop.items;
  const order = await placeOrder(customer, shop, {
    ...CARD_PAYMENT,
    lines: [
      { itemId: baguette.id, qty: 2 },
      { itemId: loaf.id, qty: 1 },
    ],
    expectedTotalCents: 710,
    allowMissingItems: true,
  });
  const board = await openApp({ account: shop.merchant });

  await board.getByRole('button', { name: 'Adjust' }).click();
  await clickButton(board, `Decrease ${loaf.name}`);
  await clickButton(board, 'Accept, €2.60');

  await expect(board.getByRole('tab', { name: 'In preparation, 1' })).toBeVisible();
  const { paymentRef } = await getOrder(customer, order.id);
  expect(await callApi('GET /dev/payments')).toContainEqual({
    reference: paymentRef,
    status: 'captured',
    amountCents: 260,
  });
});

test('a line ticked on a tablet is ticked on a phone', async ({ openApp }) => {
  const shop = await createShop();
  const order = await placeOrder(await createCustomer(), shop);
  await callApi(`POST /orders/${order.id}/accept`, { account: shop.merchant });
  const tablet = await openApp({ account: shop.merchant, viewport: { width: 1180, height: 820 } });
  const phone = await openApp({ account: shop.merchant, path: `/board?orderId=${order.id}` });

  await tablet.getByRole('checkbox', { name: '2 × Baguette tradition' }).click();

  await expect(phone.getByRole('checkbox', { name: '2 × Baguette tradition' })).toBeChecked();
});
