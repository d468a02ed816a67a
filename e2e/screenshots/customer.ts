import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { Catalogue, Item } from '@/apis/catalogue';
import type { Order } from '@/apis/orders';
import type { Schemas } from '@/apis/types';

import { type Account, callApi, signInSeededAccount } from '../support/api';

export const BAKERY_NAME = 'Maison Garnier';
export const LONG_SHOP_NAME = 'Boulangerie-pâtisserie artisanale des frères Delacroix-Beaumarchais';
export const LONG_ITEM_NAME =
  'Grande tourte de seigle au levain naturel, aux noix du Périgord et aux figues';

/** Drawings that stand for uploaded photos, as the content of a 160×100 SVG. */
const PHOTO_DRAWINGS = {
  shopFront: `<rect width="160" height="100" fill="#D9C7A7"/>
    <rect x="25" y="14" width="110" height="62" fill="#27453B"/>
    <path d="M32 40h62v28H32zM102 40h26v36h-26z" fill="#F6D68B"/>
    <path d="M20 35h120" stroke="#FFF" stroke-width="14"/>
    <path d="M20 35h120" stroke="#B5392F" stroke-width="14" stroke-dasharray="8"/>
    <rect y="76" width="160" height="24" fill="#55585F"/>
    <path d="M30 82l-8 14h116l-8-14" fill="none" stroke="#FFF" stroke-width="1.5"/>`,
  loaf: `<rect width="160" height="100" fill="#EFE6D6"/>
    <ellipse cx="80" cy="56" rx="44" ry="27" fill="#CDBFA6"/>
    <ellipse cx="80" cy="50" rx="42" ry="27" fill="#B8742F"/>
    <path d="M56 58l12-20M74 61l13-24M92 61l12-20" stroke="#F3D9A4" stroke-width="5" stroke-linecap="round"/>`,
};

/** Serves a drawing to `page` as an uploaded photo, and returns its path on the server. */
export async function servePhoto(page: Page, name: keyof typeof PHOTO_DRAWINGS): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 100" width="800" height="500">${PHOTO_DRAWINGS[name]}</svg>`;
  const body = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  const photoUrl = `/images/${name}`;
  await page.route(`**${photoUrl}`, (route) => route.fulfill({ contentType: 'image/jpeg', body }));
  return photoUrl;
}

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
