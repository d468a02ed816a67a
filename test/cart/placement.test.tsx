import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useCartStore } from '@/store/cart';
import { buildLine } from '@test/factories/cart';
import { buildOrder } from '@test/factories/order';
import { buildShop } from '@test/factories/shop';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { buildErrorResponse, mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { getCurrentLocation } from '@test/support/render';

import { choose, pressPlaceOrder, renderCart } from './renderCart';

function waitForOrderScreen(orderId = 'order-1') {
  return waitFor(() => expect(getCurrentLocation().pathname).toBe(`/order/${orderId}`));
}

function buildCartChangedResponse(prices: { itemId: string; priceCents: number }[]) {
  return buildErrorResponse(409, 'cart_changed', { details: { prices } });
}

test('empties the cart and forgets the key once the order is placed', async () => {
  mockApi('POST /orders', buildOrder());
  await renderCart();

  await pressPlaceOrder();

  await waitForOrderScreen();
  expect(useCartStore.getState()).toMatchObject({ lines: [], idempotencyKey: null });
});

test('asks for the notification permission after the first order', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.getPermission.mockResolvedValue('undetermined');
  mockApi('POST /orders', buildOrder());
  await renderCart({ adapters });
  expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();

  await pressPlaceOrder();

  await waitFor(() => expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(1));
});

test('shows "No connection" and sends nothing while the device is offline', async () => {
  const placeOrder = mockApi('POST /orders', buildOrder());
  await renderCart();
  act(() => onlineManager.setOnline(false));

  await pressPlaceOrder();

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(placeOrder).not.toHaveBeenCalled();
});

test('repeats the idempotency key after a lost response', async () => {
  const firstAttempt = mockApi('POST /orders', NO_CONNECTION);
  await renderCart();
  await pressPlaceOrder();
  await screen.findByText('No connection');
  const secondAttempt = mockApi('POST /orders', buildOrder());

  await pressPlaceOrder();

  await waitForOrderScreen();
  const firstKey = firstAttempt.mock.calls[0]?.[0].headers['Idempotency-Key'];
  expect(firstKey).toEqual(expect.any(String));
  expect(secondAttempt.mock.calls[0]?.[0].headers['Idempotency-Key']).toBe(firstKey);
});

test.each([
  [
    'has other lines',
    buildErrorResponse(409, 'idempotency_conflict', { details: { orderId: 'order-7' } }),
  ],
  ['is already over', buildOrder({ id: 'order-7', status: 'handed_over' })],
])(
  "opens the key's earlier order and keeps the cart when that order %s",
  async (_state, response) => {
    mockApi('POST /orders', response);
    await renderCart();

    await pressPlaceOrder();

    await waitForOrderScreen('order-7');
    expect(useCartStore.getState()).toMatchObject({ lines: [buildLine()], idempotencyKey: null });
  },
);

test('marks the order that it opens after a conflict as an earlier one', async () => {
  const details = { orderId: 'order-7' };
  mockApi('POST /orders', buildErrorResponse(409, 'idempotency_conflict', { details }));
  await renderCart();

  await pressPlaceOrder();

  await waitForOrderScreen('order-7');
  expect(getCurrentLocation().params).toMatchObject({ isEarlierOrder: 'true' });
});

test('places the order at a new price only once the customer confirms it', async () => {
  mockApi('POST /orders', buildCartChangedResponse([{ itemId: 'item-1', priceCents: 500 }]));
  await renderCart();
  await pressPlaceOrder();
  await screen.findByText('now €5.00 instead of €4.50');
  const secondAttempt = mockApi('POST /orders', buildOrder());

  fireEvent.press(screen.getAllByRole('button', { name: 'Place order' })[0]!);

  await waitForOrderScreen();
  expect(secondAttempt.mock.calls[0]?.[0].body).toMatchObject({ expectedTotalCents: 1000 });
});

test('removes an unavailable item and says so', async () => {
  mockApi('POST /orders', buildCartChangedResponse([{ itemId: 'item-1', priceCents: 450 }]));
  await renderCart({ lines: [buildLine(), buildLine({ itemId: 'item-2', name: 'Croissant' })] });

  await pressPlaceOrder();

  expect(await screen.findByText('no longer available, removed')).toBeOnTheScreen();
  expect(useCartStore.getState().lines).toEqual([buildLine()]);
});

test('says why the cart is empty when its only item is unavailable', async () => {
  mockApi('POST /orders', buildCartChangedResponse([]));
  await renderCart();

  await pressPlaceOrder();

  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
  expect(screen.getByText('Pain de campagne: no longer available, removed')).toBeOnTheScreen();
});

test("hides a card's refusal once the customer chooses to pay at the car", async () => {
  mockApi('POST /orders', buildErrorResponse(402, 'payment_timeout'));
  await renderCart();
  choose('Pay now by card');
  await pressPlaceOrder();
  await screen.findByText('Your order was not placed');

  choose('Pay at the car');

  expect(screen.queryByText('Your order was not placed')).not.toBeOnTheScreen();
});

test.each([
  [
    /insufficient funds/,
    buildErrorResponse(402, 'payment_declined', { details: { reason: 'insufficient_funds' } }),
  ],
  [/did not answer in time/, buildErrorResponse(402, 'payment_timeout')],
  [/very busy/, buildErrorResponse(409, 'shop_busy')],
  [
    /pickup time has passed/,
    buildErrorResponse(422, 'validation_error', {
      fields: [{ field: 'pickupAt', code: 'pickup_in_past' }],
    }),
  ],
])('keeps the cart and says %s after a refusal', async (expectedReason, response) => {
  mockApi('POST /orders', response);
  await renderCart();
  choose('Pay now by card');

  await pressPlaceOrder();

  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
  expect(useCartStore.getState().lines).toEqual([buildLine()]);
});

test('keeps the cart and says why when the shop closes during card entry', async () => {
  mockApi('POST /orders', buildErrorResponse(409, 'shop_closed'));
  await renderCart();
  choose('Pay now by card');
  mockApi('GET /shops/shop-1', buildShop({ isOpen: false, closedReason: 'outside_hours' }));

  await pressPlaceOrder();

  expect(await screen.findByText('This shop is closed')).toBeOnTheScreen();
  expect(useCartStore.getState().lines).toEqual([buildLine()]);
});

test('sends nothing when card entry is cancelled', async () => {
  const adapters = createFakeAdapters();
  adapters.cardEntry.requestPaymentToken.mockResolvedValue(null);
  const placeOrder = mockApi('POST /orders', buildOrder());
  await renderCart({ adapters });
  choose('Pay now by card');

  await pressPlaceOrder();

  await waitFor(() => expect(screen.getByRole('button', { name: 'Place order' })).toBeEnabled());
  expect(placeOrder).not.toHaveBeenCalled();
});
