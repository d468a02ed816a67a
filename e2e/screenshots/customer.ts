import { randomUUID } from 'node:crypto';

import type { Catalogue, Item } from '@/apis/catalogue';
import type { Order } from '@/apis/orders';
import type { Schemas } from '@/apis/types';

import { type Account, callApi, signInSeededAccount } from '../support/api';

export const BAKERY_NAME = 'Maison Garnier';
export const LONG_SHOP_NAME = 'Boulangerie-pâtisserie artisanale des frères Delacroix-Beaumarchais';
export const LONG_ITEM_NAME =
  'Grande tourte de seigle au levain naturel, aux noix du Périgord et aux figues';

/** The first seeded shop, which is open at all hours, and the seeded customer. */
export interface SeededBakery {
  shopId: string;
  customer: Account;
  merchant: Account;
  getItem: (name: string) => Item;
  /** Orders two baguettes and a loaf, paid by card. `overrides` replaces fields of the request. */
  placeOrder: (overrides?: object) => Promise<Order>;
  /** Calls `POST /orders/{id}/{action}`, as staff unless `account` is given. */
  postAction: (order: Order, action: string, body?: object, account?: Account) => Promise<unknown>;
}

/** `newCustomer` orders in place of the seeded customer. */
export async function loadSeededBakery(newCustomer?: Account): Promise<SeededBakery> {
  const customer = newCustomer ?? (await signInSeededAccount('customer'));
  const merchant = await signInSeededAccount('merchant');
  const shopId = merchant.user.shopId!;
  const catalogue = await callApi<Catalogue>(`GET /shops/${shopId}/catalogue`, {
    account: customer,
  });
  const items = catalogue.categories.flatMap((category) => category.items);
  const getItem = (name: string): Item => items.find((item) => item.name === name)!;
  const [baguette, loaf] = [getItem('Baguette tradition'), getItem('Pain de campagne')];
  const request: Partial<Schemas['PlaceOrderRequest']> = {
    shopId,
    lines: [
      { itemId: baguette.id, qty: 2, note: 'Bien cuites' },
      { itemId: loaf.id, qty: 1 },
    ],
    expectedTotalCents: 2 * baguette.priceCents + loaf.priceCents,
    paymentMethod: 'card_in_app',
    paymentToken: 'test_approve',
  };

  return {
    shopId,
    customer,
    merchant,
    getItem,
    placeOrder: (overrides) =>
      callApi('POST /orders', {
        account: customer,
        headers: { 'Idempotency-Key': randomUUID() },
        body: { ...request, ...overrides },
      }),
    postAction: (order, action, body, account = merchant) =>
      callApi(`POST /orders/${order.id}/${action}`, { account, body }),
  };
}
