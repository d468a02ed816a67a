/** A customer and a merchant, each on a device of their own. */
import { expect, type Page } from '@playwright/test';

import type { Order } from '@/apis/orders';

import { clickButton, fillFields, submitSignIn, submitSignUp } from './support/accountForms';
import {
  type Account,
  callApi,
  createCustomer,
  createEmailAddress,
  createShop,
  placeOrder,
  type TestShop,
} from './support/api';
import { test } from './support/fixtures';

const VEHICLE = { plate: 'AB-123-CD', colour: 'blue' };

interface PushMessage {
  userId: string;
  kind: string;
}

/** Waits until `account` has been sent a push of `kind` whose payload contains `text`. */
async function expectPush(account: Account, kind: string, text = ''): Promise<void> {
  async function readPushes(): Promise<string> {
    const messages = await callApi<PushMessage[]>('GET /dev/push-messages');
    return messages
      .filter((message) => message.userId === account.user.id && message.kind === kind)
      .map((message) => JSON.stringify(message))
      .join();
  }
  await expect.poll(readPushes).toContain(text || kind);
}

async function getLastOrder(shop: TestShop): Promise<Order | undefined> {
  return (await callApi<{ items: Order[] }>('GET /orders', { account: shop.merchant })).items[0];
}

async function openCartWithLoaf(page: Page, shop: TestShop): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search shops' }).fill(shop.name);
  await page.getByRole('button', { name: `${shop.name},` }).click();
  await clickButton(page, `Add ${shop.items.loaf.name}`);
  await page.getByRole('button', { name: /^View cart/ }).click();
}

test('an order goes from sign-up to handover', async ({ openApp }) => {
  const shop = await createShop();
  const board = await openApp();
  const phone = await openApp();

  await test.step('the merchant signs in and the customer signs up', async () => {
    await submitSignIn(board, shop.merchant.user.email, shop.merchant.password);
    await expect(board.getByText('No new orders')).toBeVisible();
    await submitSignUp(phone, createEmailAddress(), 'motdepasse1');
  });

  await test.step('the customer orders a loaf, to pay at the car', async () => {
    await openCartWithLoaf(phone, shop);
    await phone.getByRole('radio', { name: 'Pay at the car' }).click();
    await clickButton(phone, 'Place order');
    await expect(phone.getByText('Order sent').first()).toBeVisible();
  });

  await test.step('the merchant accepts and prepares it', async () => {
    await clickButton(board, 'Accept');
    await expect(phone.getByText('Being prepared', { exact: true })).toBeVisible();
    await board.getByRole('tab', { name: 'In preparation, 1' }).click();
    await clickButton(board, 'Ready');
  });

  await test.step('the customer parks', async () => {
    await clickButton(phone, "I'm outside");
    await fillFields(phone, { Plate: VEHICLE.plate, 'Parking note (optional)': 'spot 4' });
    await phone.getByLabel('Colour').selectOption(VEHICLE.colour);
    await clickButton(phone, 'Tell the shop');
  });

  await test.step('the merchant sees the car and hands the order over', async () => {
    await clickButton(board, 'Camille is outside');
    await expect(board.getByRole('img', { name: 'Plate AB-123-CD' })).toBeVisible();
    await expect(board.getByText('spot 4', { exact: true })).toBeVisible();
    await clickButton(board, 'Handed over');
    await clickButton(board, 'Payment collected');
  });

  await expect(phone.getByText('Your order was handed over.')).toBeVisible();
  expect(await getLastOrder(shop)).toMatchObject({
    status: 'handed_over',
    paymentStatus: 'collected_at_car',
  });
});

test('a refused card order gives the customer the reason and releases the hold', async ({
  openApp,
}) => {
  const shop = await createShop();
  const customer = await createCustomer();
  const board = await openApp({ account: shop.merchant });
  const phone = await openApp({ account: customer });
  await openCartWithLoaf(phone, shop);
  await phone.getByRole('radio', { name: 'Pay now by card' }).click();
  await clickButton(phone, 'Place order');
  await clickButton(phone, 'Approved card');

  await clickButton(board, 'Refuse');
  await clickButton(board, 'Out of stock');

  await expect(phone.getByText('The shop’s reason: “Out of stock”')).toBeVisible();
  await expect(phone.getByText('You were not charged.')).toBeVisible();
  await expectPush(customer, 'refused', 'Out of stock');
  expect(await getLastOrder(shop)).toMatchObject({ paymentStatus: 'released' });
});

test('"Ready" notifies the customer and enables "I\'m outside"', async ({ openApp }) => {
  const shop = await createShop();
  const customer = await createCustomer();
  const order = await placeOrder(customer, shop);
  await callApi(`POST /orders/${order.id}/accept`, { account: shop.merchant });
  const board = await openApp({ account: shop.merchant, path: `/board?orderId=${order.id}` });
  const phone = await openApp({ account: customer, path: `/order/${order.id}` });
  await expect(phone.getByRole('button', { name: "I'm outside" })).toBeDisabled();

  await clickButton(board, 'Ready');

  await expect(phone.getByRole('button', { name: "I'm outside" })).toBeEnabled();
  await expectPush(customer, 'ready');
});

test('"On my way", the arrival and the reply cross between two devices', async ({ openApp }) => {
  const shop = await createShop();
  const customer = await createCustomer();
  const order = await placeOrder(customer, shop, { vehicle: VEHICLE });
  await callApi(`POST /orders/${order.id}/accept`, { account: shop.merchant });
  await callApi(`POST /orders/${order.id}/ready`, { account: shop.merchant });
  const board = await openApp({ account: shop.merchant, path: `/board?orderId=${order.id}` });
  const phone = await openApp({ account: customer, path: `/order/${order.id}` });

  await clickButton(phone, 'On my way, 10 min');
  await expect(board.getByText(/^On the way · 9:\d\d$/)).toBeVisible();

  await clickButton(phone, "I'm outside");
  await fillFields(phone, { 'Parking note (optional)': 'spot 4' });
  await clickButton(phone, 'Tell the shop');
  await clickButton(board, 'Camille is outside');
  await expect(board.getByText('spot 4', { exact: true })).toBeVisible();
  await expectPush(shop.merchant, 'arrived', VEHICLE.plate);

  await clickButton(board, '2 minutes');
  await expect(phone.getByText('With you in 2 minutes')).toBeVisible();
});
