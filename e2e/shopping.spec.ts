import { expect, type Page } from '@playwright/test';

import type { Schemas } from '@/apis/types';

import {
  type Account,
  callApi,
  createCustomer,
  createShop,
  placeOrder,
  signInSeededAccount,
  type TestShop,
} from './support/api';
import { test } from './support/fixtures';

const ORDER_URL = /\/order\//;

async function listOrders(account: Account) {
  return (await callApi<Schemas['OrderListResponse']>('GET /orders', { account })).items;
}

function setLoafPrice(shop: TestShop, priceCents: number) {
  return callApi(`PATCH /items/${shop.items.loaf.id}`, {
    account: shop.merchant,
    body: { priceCents },
  });
}

/** Starts on Shop Detail. */
async function openCartWithTwoLoaves(page: Page) {
  await page.getByRole('button', { name: 'Add Pain de campagne' }).click();
  await page.getByRole('button', { name: 'Increase Pain de campagne' }).click();
  await page.getByRole('button', { name: 'View cart · 2 items, €9.00' }).click();
  await expect(page.getByRole('radio', { name: 'Pay at the car' })).toBeChecked();
}

function getPlaceOrderButton(page: Page) {
  return page.getByRole('button', { name: 'Place order' });
}

let customer: Account;
let shop: TestShop;

test.beforeEach(async () => {
  [customer, shop] = await Promise.all([createCustomer(), createShop()]);
});

test('an order of two items at €4.50 keeps that price after the shop changes it', async ({
  openApp,
}) => {
  const page = await openApp({ account: customer, path: `/shop/${shop.id}` });
  await openCartWithTwoLoaves(page);
  await expect(page.getByLabel('Total €9.00')).toBeVisible();
  await getPlaceOrderButton(page).click();
  await page.waitForURL(ORDER_URL);

  await setLoafPrice(shop, 500);

  expect(await listOrders(customer)).toMatchObject([
    { totalCents: 900, lines: [{ unitPriceCents: 450, qty: 2 }] },
  ]);
});

test('a price that changed under the cart creates no order until it is confirmed', async ({
  openApp,
}) => {
  const page = await openApp({ account: customer, path: `/shop/${shop.id}` });
  await openCartWithTwoLoaves(page);
  await setLoafPrice(shop, 500);

  await getPlaceOrderButton(page).click();
  await expect(page.getByRole('dialog').getByLabel('Total €10.00')).toBeVisible();
  expect(await listOrders(customer)).toEqual([]);

  await page.getByRole('dialog').getByRole('button', { name: 'Place order' }).click();
  await page.waitForURL(ORDER_URL);
  expect(await listOrders(customer)).toMatchObject([{ totalCents: 1000 }]);
});

test('a shop that is not accepting orders shows its items and disables "Place order"', async ({
  openApp,
}) => {
  await callApi(`PATCH /shops/${shop.id}`, {
    account: shop.merchant,
    body: { acceptingOrders: false },
  });
  const page = await openApp({ account: customer, path: `/shop/${shop.id}` });

  await openCartWithTwoLoaves(page);

  await expect(getPlaceOrderButton(page)).toBeDisabled();
});

test('placing an order offline says "No connection" and creates none, even after reconnecting', async ({
  openApp,
}) => {
  const page = await openApp({ account: customer, path: `/shop/${shop.id}` });
  await openCartWithTwoLoaves(page);
  await page.context().setOffline(true);

  await getPlaceOrderButton(page).click();

  await expect(page.getByRole('alert')).toHaveText(/No connection/);
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByLabel('Total €9.00')).toBeVisible();
  expect(await listOrders(customer)).toEqual([]);
});

test('a lost response, a restart and a second tap make one order', async ({ openApp }) => {
  const page = await openApp({ account: customer, path: `/shop/${shop.id}` });
  await openCartWithTwoLoaves(page);
  await page.route('**/orders', (route) => route.fetch().then(() => route.abort()));
  await getPlaceOrderButton(page).click();
  await expect(page.getByRole('alert')).toHaveText(/No connection/);
  expect(await listOrders(customer)).toHaveLength(1);

  await page.unrouteAll();
  await page.reload();
  await getPlaceOrderButton(page).click();

  await page.waitForURL(ORDER_URL);
  expect(await listOrders(customer)).toHaveLength(1);
});

test('a declined card creates no order and keeps the cart', async ({ openApp }) => {
  const page = await openApp({ account: customer, path: `/shop/${shop.id}` });
  await openCartWithTwoLoaves(page);
  await page.getByRole('radio', { name: 'Pay now by card' }).click();

  await getPlaceOrderButton(page).click();
  await page.getByRole('button', { name: 'Declined card' }).click();

  await expect(page.getByText(/Your card was declined/)).toBeVisible();
  await expect(page.getByLabel('Total €9.00')).toBeVisible();
  expect(await listOrders(customer)).toEqual([]);
});

test('a card order is repeated in three taps from opening the app', async ({ openApp }) => {
  const vehicle = { plate: 'AB-123-CD', colour: 'blue' };
  const { id } = await placeOrder(customer, shop, {
    paymentMethod: 'card_in_app',
    paymentToken: 'test_approve',
    vehicle,
  });
  await callApi(`POST /orders/${id}/accept`, { account: shop.merchant });
  await callApi(`POST /orders/${id}/ready`, { account: shop.merchant });
  await callApi(`POST /orders/${id}/arrive`, { account: customer, body: {} });
  await callApi(`POST /orders/${id}/handover`, { account: shop.merchant, body: {} });
  const page = await openApp({ account: customer });
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    window.addEventListener('pointerdown', () => (counter.count += 1), { capture: true });
    return counter;
  });

  await page.getByRole('button', { name: 'Order again' }).click();
  await getPlaceOrderButton(page).click();
  await page.getByRole('button', { name: 'Approved card' }).click();

  await page.waitForURL(ORDER_URL);
  expect(await tapCounter.jsonValue()).toEqual({ count: 3 });
  expect((await listOrders(customer))[0]).toMatchObject({
    status: 'submitted',
    paymentMethod: 'card_in_app',
    vehicleSnapshot: vehicle,
    totalCents: 260,
  });
});

test("no request carries the device's position", async ({ openApp }) => {
  const page = await openApp({
    account: customer,
    geolocation: { latitude: 47.31415, longitude: 5.92718 },
  });
  const requestTexts: string[] = [];
  page.context().on('request', (request) => {
    requestTexts.push(JSON.stringify([request.url(), request.headers(), request.postData()]));
  });
  await page.reload();

  await expect(page.getByText('Nearest first')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search shops' }).fill(shop.name);
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: shop.name, exact: true }).click();
  await page.getByRole('button', { name: `${shop.name}, Bakery` }).click();
  await openCartWithTwoLoaves(page);
  await getPlaceOrderButton(page).click();
  await page.waitForURL(ORDER_URL);

  const sentText = requestTexts.join('\n');
  expect(sentText).toContain('expectedTotalCents');
  expect(sentText).not.toMatch(/\b47\.3|\b5\.9|latitude|longitude/);
});

test('the selected category chip follows the scroll', async ({ openApp }) => {
  const { user: baker } = await signInSeededAccount('merchant');
  const page = await openApp({ account: customer, path: `/shop/${baker.shopId}` });
  await page.getByRole('radio', { name: 'Déjeuner' }).click();
  await expect(page.getByRole('button', { name: /^Jambon-beurre/ })).toBeInViewport();

  await page.mouse.move(200, 500);

  await expect(async () => {
    await page.mouse.wheel(0, -100);
    await expect(page.getByRole('radio', { name: 'Viennoiseries' })).toBeChecked({ timeout: 500 });
  }).toPass();
});
