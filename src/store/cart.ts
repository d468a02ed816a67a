import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { constraints } from '@/apis/constraints';
import type { Schemas } from '@/apis/types';
import { type CartChange, type CartLine, type CartRevision, repriceLines } from '@/lib/cart';

import { useSessionStore } from './session';

export const MAX_LINE_COUNT = constraints.PlaceOrderRequest.lines.maxItems;
export const MAX_LINE_QUANTITY = constraints.OrderLineRequest.qty.maximum;
export const MAX_NOTE_LENGTH = constraints.OrderLineRequest.note.maxLength;

export interface CartShop {
  id: string;
  name: string;
  category: string;
}

/** What the customer has chosen in the cart. Null leaves the default. */
export interface CheckoutChoices {
  paymentMethod: Schemas['PaymentMethod'] | null;
  carPaymentMethod: Schemas['CarPaymentMethod'] | null;
  tenderedCents: number | null;
  vehicleId: string | null;
  pickupTime: number | null;
  allowMissingItems: boolean;
}

interface CartContent extends CartRevision {
  shop: CartShop | null;
  choices: CheckoutChoices;
}

interface CartState extends CartContent {
  ownerId: string | null;
  /** Outlives edits and restarts, so that a placement whose response was lost is not repeated. */
  idempotencyKey: string | null;
}

const EMPTY_CONTENT: CartContent = {
  shop: null,
  lines: [],
  changes: [],
  choices: {
    paymentMethod: null,
    carPaymentMethod: null,
    tenderedCents: null,
    vehicleId: null,
    pickupTime: null,
    allowMissingItems: false,
  },
};

const INITIAL_STATE: CartState = { ...EMPTY_CONTENT, ownerId: null, idempotencyKey: null };

export const useCartStore = create<CartState>()(
  persist(() => INITIAL_STATE, {
    name: 'cart',
    // Increase it with the shape of `CartState`, and add a `migrate` option.
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedState) => ({ ...INITIAL_STATE, ...(storedState as CartState | undefined) }),
    skipHydration: true,
  }),
);

export function useCartLine(itemId: string): CartLine | undefined {
  return useCartStore((state) => state.lines.find((line) => line.itemId === itemId));
}

export function replaceCart({ id, name, category }: CartShop, revision: CartRevision): void {
  useCartStore.setState({ ...EMPTY_CONTENT, ...revision, shop: { id, name, category } });
}

/** Adds `line`, or replaces the line of the same item. A refusal changes nothing. */
export function putCartLine(shop: CartShop, line: CartLine): 'saved' | 'other_shop' | 'cart_full' {
  const { shop: cartShop, lines } = useCartStore.getState();
  if (lines.length === 0) {
    replaceCart(shop, { lines: [line], changes: [] });
  } else if (cartShop?.id !== shop.id) {
    return 'other_shop';
  } else if (lines.some(({ itemId }) => itemId === line.itemId)) {
    updateCartLine(line.itemId, line);
  } else if (lines.length >= MAX_LINE_COUNT) {
    return 'cart_full';
  } else {
    useCartStore.setState({ lines: [...lines, line] });
  }
  return 'saved';
}

/** A `qty` of 0 removes the line. */
export function updateCartLine(itemId: string, update: Partial<CartLine>): void {
  useCartStore.setState(({ lines }) => ({
    lines: lines
      .map((line) => (line.itemId === itemId ? { ...line, ...update } : line))
      .filter((line) => line.qty > 0),
  }));
}

export function setCheckoutChoices(update: Partial<CheckoutChoices>): void {
  useCartStore.setState(({ choices }) => ({ choices: { ...choices, ...update } }));
}

/** Applies a shop's current prices to the cart, if it is that shop's, and records the changes. */
export function repriceCart(shopId: string, pricesByItemId: Map<string, number>): void {
  const cart = useCartStore.getState();
  if (cart.shop?.id !== shopId) return;
  const { lines, changes } = repriceLines(cart.lines, pricesByItemId);
  if (changes.length === 0) return;
  const isSuperseded = (earlier: CartChange): boolean =>
    changes.some(({ itemId }) => itemId === earlier.itemId);
  useCartStore.setState({
    lines,
    changes: [...cart.changes.filter((change) => !isSuperseded(change)), ...changes],
  });
}

export function dismissCartChanges(): void {
  useCartStore.setState({ changes: [] });
}

export function clearCart(): void {
  useCartStore.setState(EMPTY_CONTENT);
}

/** Resolves once the key is on disk, so that it survives a crash during the request. */
export async function ensureIdempotencyKey(): Promise<string> {
  const idempotencyKey = useCartStore.getState().idempotencyKey ?? randomUUID();
  await useCartStore.setState({ idempotencyKey });
  return idempotencyKey;
}

/** Call it only once the app has seen the order that the key created. */
export function clearIdempotencyKey(): void {
  useCartStore.setState({ idempotencyKey: null });
}

async function restoreCart(ownerId: string): Promise<void> {
  await useCartStore.persist.rehydrate();
  if (useCartStore.getState().ownerId !== ownerId)
    useCartStore.setState({ ...INITIAL_STATE, ownerId });
}

/**
 * Restores the cart of the account that signs in, and erases it at sign-out. An expired session
 * keeps it for the same account. Returns the unsubscribe function.
 */
export function bindCartToSession(): () => void {
  return useSessionStore.subscribe(({ session, hasExpired }, previousState) => {
    if (session?.userId === previousState.session?.userId) return;
    if (session) void restoreCart(session.userId);
    else if (!hasExpired) useCartStore.setState(INITIAL_STATE);
  });
}
