import { expect } from '@playwright/test';

import { callApi, createCustomer, createShop, placeOrder } from './support/api';
import { test } from './support/fixtures';

async function createOrder(overrides?: object) {
  const [customer, shop] = await Promise.all([createCustomer(), createShop()]);
  const order = await placeOrder(customer, shop, overrides);
  const postAction = (action: string, body?: object, account = shop.merchant) =>
    callApi(`POST /orders/${order.id}/${action}`, { account, body });
  return { customer, shop, order, path: `/order/${order.id}`, postAction };
}

test('a driver with no saved vehicle checks in and sees the answer', async ({ openApp }) => {
  const { customer, order, path, postAction } = await createOrder();
  const page = await openApp({ account: customer, path });
  await expect(page.getByRole('button', { name: "I'm outside" })).toBeDisabled();
  await postAction('accept');
  await postAction('ready');

  await page.getByRole('button', { name: "I'm outside" }).click();
  await page.getByLabel('Plate', { exact: true }).fill('ab123cd');
  await page.getByLabel('Colour').selectOption('blue');
  await page.getByLabel('Parking note').fill('spot 4');
  await page.getByRole('button', { name: 'Tell the shop' }).click();
  await expect(page.getByText('The shop knows you’re here')).toBeVisible();
  await postAction('arrival-response', { waitMinutes: 2 });

  await expect(page.getByText('With you in 2 minutes')).toBeVisible();
  expect(await callApi(`GET /orders/${order.id}`, { account: customer })).toMatchObject({
    parkingNote: 'spot 4',
    vehicleSnapshot: { plate: 'AB-123-CD', colour: 'blue' },
  });
});

test('a driver with no answer after two minutes is offered the call', async ({ openApp }) => {
  const { customer, shop, path, postAction } = await createOrder();
  await callApi(`PATCH /shops/${shop.id}`, {
    account: shop.merchant,
    body: { phone: '0199001234' },
  });
  await postAction('accept');
  await postAction('ready');
  await postAction('arrive', { vehicle: { plate: 'AB-123-CD', colour: 'blue' } }, customer);
  const page = await openApp({ account: customer, path });
  await expect(page.getByText('The shop knows you’re here')).toBeVisible();

  await callApi('POST /dev/clock/advance', { body: { seconds: 121 } });

  await expect(page.getByText('We have alerted the shop again.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call the shop' })).toBeVisible();
});

test('cancelling a card order releases the hold', async ({ openApp }) => {
  const { customer, path } = await createOrder({
    paymentMethod: 'card_in_app',
    paymentToken: 'test_approve',
  });
  const page = await openApp({ account: customer, path });
  await expect(page.getByText('Held on card')).toBeVisible();

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByRole('heading', { name: 'Order cancelled' })).toBeVisible();
  await expect(page.getByText('Not charged', { exact: true })).toBeVisible();
});
