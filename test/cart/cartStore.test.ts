import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import {
  bindCartToSession,
  clearCart,
  ensureIdempotencyKey,
  putCartLine,
  repriceCart,
  updateCartLine,
  useCartStore,
} from '@/store/cart';
import { endSession, expireSession, startSession, useSessionStore } from '@/store/session';
import { buildLine } from '@test/factories/cart';
import { buildShop } from '@test/factories/shop';

const shop = buildShop();
let unbindCart: () => void;

async function signIn(userId: string) {
  startSession({ token: 'token', user: { id: userId, role: 'customer' } });
  await waitFor(() => expect(useCartStore.getState().ownerId).toBe(userId));
}

/** Loses what is in memory and keeps what is on disk. */
async function restartApp() {
  const storedCart = await AsyncStorage.getItem('cart');
  useSessionStore.setState(useSessionStore.getInitialState());
  await AsyncStorage.setItem('cart', storedCart!);
  await signIn('customer-1');
}

beforeEach(async () => {
  useCartStore.setState(useCartStore.getInitialState());
  unbindCart = bindCartToSession();
  await signIn('customer-1');
  putCartLine(shop, buildLine());
});

afterEach(() => unbindCart());

test('keeps its lines across a restart', async () => {
  await restartApp();

  expect(useCartStore.getState().lines).toEqual([buildLine()]);
});

test('is erased from the device at sign-out', async () => {
  endSession();

  expect(await AsyncStorage.getItem('cart')).not.toContain('Pain de campagne');
});

test('is kept when the same account signs in after its session expired', async () => {
  expireSession();

  await signIn('customer-1');

  expect(useCartStore.getState().lines).toEqual([buildLine()]);
});

test('is not shown to another account', async () => {
  expireSession();

  await signIn('customer-2');

  expect(useCartStore.getState().lines).toEqual([]);
});

test('removes a line whose quantity becomes 0', () => {
  updateCartLine('item-1', { qty: 0 });

  expect(useCartStore.getState().lines).toEqual([]);
});

test("ignores another shop's prices", () => {
  repriceCart('shop-2', new Map());

  expect(useCartStore.getState().lines).toEqual([buildLine()]);
});

test.each([
  ['an edit', () => updateCartLine('item-1', { qty: 3 })],
  ['emptying the cart', clearCart],
  ['a restart', restartApp],
])('keeps the idempotency key across %s', async (_description, changeCart) => {
  const firstKey = await ensureIdempotencyKey();

  await changeCart();

  expect(await ensureIdempotencyKey()).toBe(firstKey);
});
