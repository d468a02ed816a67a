import type { Locator, Page } from '@playwright/test';

import type { Order, OrderPage } from '@/apis/orders';

import { callApi, createCustomer } from '../support/api';
import { closeSheet, findControl, pressButton, scrollBy, waitForText } from './controls';
import { loadSeededBakery, LONG_ITEM_NAME, LONG_SHOP_NAME, servePhoto } from './customer';
import { test } from './fixtures';
import { editResponses, failRequests, goOffline, holdRequests } from './network';

const ROW_COUNT = 1000;
const ORDERS_PATH = /^\/orders$/;
const ORDER_PATH = /^\/orders\/[^/]+$/;
const PAY_AT_CAR = { paymentMethod: 'pay_at_car', paymentToken: null };

/** Starts from My Orders. */
function openOrder(page: Page, order: Order): Promise<void> {
  return page.getByText(order.number).filter({ visible: true }).click();
}

/** The browser keeps the top of the viewport in place when a capture resizes the page. */
function scrollToElement(locator: Locator): Promise<void> {
  return locator.evaluate((element) => {
    element.style.scrollMarginTop = '16px';
    element.scrollIntoView();
  });
}

function advanceClock(seconds: number): Promise<unknown> {
  return callApi('POST /dev/clock/advance', { body: { seconds } });
}

function lengthenNames(order: Order): Order {
  return {
    ...order,
    shop: { ...order.shop, name: LONG_SHOP_NAME },
    lines: order.lines.map((line) => ({
      ...line,
      nameSnapshot: LONG_ITEM_NAME,
      ageRestricted: true,
    })),
  };
}

function enlargeOrderPage({ items: [order] }: OrderPage): OrderPage {
  if (!order) return { items: [], nextCursor: null };
  const copies = Array.from({ length: ROW_COUNT }, (_, index) => ({
    ...order,
    id: `${order.id}-${index}`,
  }));
  return { items: [lengthenNames(order), ...(order.isActive ? [] : copies)], nextCursor: null };
}

test('tracking to the handover', async ({ openApp, capture, t }) => {
  const { customer, placeOrder, postAction } = await loadSeededBakery();
  const order = await placeOrder();
  const page = await openApp({ account: customer, path: '/orders' });
  await waitForText(page, t('orders:myOrders.past'));
  await capture(page, 'my-orders');

  await openOrder(page, order);
  await waitForText(page, t('tracking:hero.submitted.title'));
  await capture(page, 'tracking-submitted');

  await pressButton(page, t('tracking:cancellation.open'));
  await capture(page, 'tracking-cancel-sheet');

  await pressButton(page, t('tracking:cancellation.keep'));
  await postAction(order, 'accept');
  await advanceClock(3 * 60);
  await waitForText(page, t('tracking:eta.title'));
  await capture(page, 'tracking-accepted');

  await postAction(order, 'ready');
  await waitForText(page, t('tracking:hero.ready.title'));
  await capture(page, 'tracking-ready');

  await pressButton(page, t('tracking:eta.minutesLabel', { minutes: 5 }));
  await scrollBy(page, 380);
  await capture(page, 'tracking-on-my-way');

  await pressButton(page, t('tracking:arrival.open'));
  await findControl(page, 'radio', t('tracking:parkingNote.suggestions.inFront')).click();
  await capture(page, 'tracking-arrival-sheet');

  await pressButton(page, t('tracking:arrival.confirm'));
  await waitForText(page, t('tracking:hero.arrived.message'));
  await capture(page, 'tracking-waiting');

  await pressButton(page, t('tracking:parkingNote.editLabel'));
  await capture(page, 'tracking-parking-note-sheet');

  await closeSheet(page);
  await advanceClock(121);
  await waitForText(page, t('tracking:waiting.remindedStaff'));
  await capture(page, 'tracking-waiting-overdue');

  await postAction(order, 'arrival-response', { waitMinutes: 2 });
  await waitForText(page, t('tracking:waiting.comingIn', { count: 2 }));
  await capture(page, 'tracking-waiting-answered');

  await postAction(order, 'handover', {});
  await waitForText(page, t('tracking:hero.handed_over.title'));
  await capture(page, 'tracking-handed-over');

  await scrollBy(page, 340);
  await capture(page, 'tracking-receipt');
});

test('tracking to another ending', async ({ openApp, capture, t }) => {
  const { customer, placeOrder, postAction } = await loadSeededBakery();
  const page = await openApp({ account: customer, path: '/orders' });

  async function trackNewOrder(overrides?: object): Promise<Order> {
    const order = await placeOrder(overrides);
    await openOrder(page, order);
    return order;
  }

  async function captureEnding(title: string, name: string): Promise<void> {
    await waitForText(page, title);
    await capture(page, name);
    await pressButton(page, t('core:back'));
  }

  await postAction(await trackNewOrder(), 'refuse', { reason: 'Rupture de stock' });
  await captureEnding(t('tracking:hero.refused.title'), 'tracking-refused');

  await postAction(await trackNewOrder(PAY_AT_CAR), 'cancel', undefined, customer);
  await captureEnding(t('tracking:hero.cancelled.title'), 'tracking-cancelled');

  await trackNewOrder();
  await advanceClock(15 * 60);
  await captureEnding(t('tracking:hero.expired.title'), 'tracking-expired');

  const partialOrder = await trackNewOrder({ allowMissingItems: true });
  const lines = [{ lineId: partialOrder.lines[0]!.id, acceptedQty: 1 }];
  await postAction(partialOrder, 'accept', { lines });
  await waitForText(page, t('tracking:missingItems.title', { count: 1 }));
  await capture(page, 'tracking-missing-items');

  await postAction(partialOrder, 'terminate', { reason: 'cannot_fulfil' });
  await captureEnding(t('tracking:hero.cannot_fulfil.title'), 'tracking-cannot-fulfil');

  for (const reason of ['no_show', 'collected_inside'] as const) {
    const order = await trackNewOrder();
    await postAction(order, 'accept');
    await postAction(order, 'ready');
    await postAction(order, 'terminate', { reason });
    await captureEnding(t(`tracking:hero.${reason}.title`), `tracking-${reason.replace('_', '-')}`);
  }
  await capture(page, 'my-orders-past');
});

test('orders before they load', async ({ openApp, capture, t }) => {
  const customer = await createCustomer();
  const { placeOrder, postAction } = await loadSeededBakery(customer);
  const page = await openApp({ account: customer, path: '/orders' });
  await waitForText(page, t('orders:myOrders.emptyTitle'));
  await capture(page, 'my-orders-empty');

  await holdRequests(page, ORDERS_PATH);
  await page.reload();
  await waitForText(page, t('orders:myOrders.subtitle'));
  await capture(page, 'my-orders-loading');

  await failRequests(page, ORDERS_PATH);
  await page.reload();
  await waitForText(page, t('core:retry'));
  await capture(page, 'my-orders-error');

  const pastOrder = await placeOrder();
  await postAction(pastOrder, 'cancel', undefined, customer);
  const order = await placeOrder({ ...PAY_AT_CAR, carPaymentMethod: 'cash', tenderedCents: 2000 });
  await postAction(order, 'accept');
  await postAction(order, 'ready');
  await editResponses(page, ORDERS_PATH, enlargeOrderPage);
  await page.reload();
  await waitForText(page, t('orders:myOrders.past'));
  await capture(page, 'my-orders-thousand-rows');

  const goOnline = await goOffline(page);
  await waitForText(page, t('core:offline'));
  await capture(page, 'my-orders-offline');

  await goOnline();
  await holdRequests(page, ORDER_PATH);
  await page.goto(`/order/${pastOrder.id}`);
  await waitForText(page, t('tracking:title'));
  await capture(page, 'tracking-loading');

  await failRequests(page, ORDER_PATH);
  await page.reload();
  await waitForText(page, t('core:retry'));
  await capture(page, 'tracking-error');

  const pickupPhotoUrl = await servePhoto(page, 'shopFront');
  await editResponses<Order>(page, ORDER_PATH, (response) =>
    lengthenNames({
      ...response,
      pickupAt: response.expectedReadyAt,
      shop: { ...response.shop, pickupPhotoUrl },
    }),
  );
  // Permissions that are not granted here are denied.
  await page.context().clearPermissions();
  await page.context().grantPermissions(['geolocation']);
  await page.goto(`/order/${order.id}`);
  await scrollToElement(findControl(page, 'button', t('common:notifications.deniedTitle')));
  await capture(page, 'tracking-notifications-denied');

  await scrollToElement(page.getByText(t('tracking:stoppingPoint.title'), { exact: true }));
  await capture(page, 'tracking-stopping-point-photo');

  await scrollBy(page, -2000);
  await pressButton(page, t('tracking:arrival.open'));
  await capture(page, 'tracking-arrival-sheet-no-vehicle');

  await closeSheet(page);
  await goOffline(page);
  await waitForText(page, t('core:offline'));
  await capture(page, 'tracking-offline');

  await scrollBy(page, 2000);
  await capture(page, 'tracking-longest-names');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/order/unknown');
  await waitForText(page, t('tracking:notFound.title'));
  await capture(page, 'tracking-not-found');

  await postAction(order, 'terminate', { reason: 'no_show' });
});
