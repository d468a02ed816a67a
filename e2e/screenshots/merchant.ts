/** Test data and navigation that the captures of the staff's screens share. */
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { Catalogue } from '@/apis/catalogue';
import type { Order } from '@/apis/orders';

import { type Account, callApi, createShop, signInSeededAccount } from '../support/api';
import { pressButton } from './controls';

const LONGEST_SHOP_NAME = 'Aux Délices de la Presqu’île, épicerie fine depuis 1921';
const PHOTO_SUBJECT_PATH = path.join(__dirname, '../../assets/illustrations/bread.webp');

export interface LineDraft {
  name: string;
  qty: number;
  note?: string;
}

function getCatalogue(merchant: Account): Promise<Catalogue> {
  return callApi(`GET /shops/${merchant.user.shopId}/catalogue`, { account: merchant });
}

export function updateShop(merchant: Account, body: object): Promise<unknown> {
  return callApi(`PATCH /shops/${merchant.user.shopId}`, { account: merchant, body });
}

/** Returns the staff account of a shop that has no hours and no items yet. */
export async function createEmptyShop(): Promise<Account> {
  const { merchant } = await createShop(LONGEST_SHOP_NAME);
  for (const { id } of (await getCatalogue(merchant)).categories) {
    await callApi(`DELETE /categories/${id}?deleteItems=true`, { account: merchant });
  }
  await updateShop(merchant, { hours: [] });
  return merchant;
}

/** Also keeps the shop out of the customer's captures, which show the seeded town. */
export async function suspendShop(merchant: Account): Promise<void> {
  await callApi(`POST /admin/shops/${merchant.user.shopId}/suspend`, {
    account: await signInSeededAccount('operator'),
    body: { reason: 'Travaux dans la rue' },
  });
}

/** Orders items of the merchant's shop by name. `overrides` replaces fields of the request. */
export async function orderItems(
  customer: Account,
  merchant: Account,
  drafts: LineDraft[],
  overrides: object,
): Promise<Order> {
  const items = (await getCatalogue(merchant)).categories.flatMap((category) => category.items);
  const lines = drafts.map(({ name, ...line }) => ({
    ...line,
    item: items.find((item) => item.name === name)!,
  }));
  return callApi('POST /orders', {
    account: customer,
    headers: { 'Idempotency-Key': randomUUID() },
    body: {
      shopId: merchant.user.shopId,
      lines: lines.map(({ item, qty, note }) => ({ itemId: item.id, qty, note })),
      paymentMethod: 'pay_at_car',
      expectedTotalCents: lines.reduce((total, { item, qty }) => total + qty * item.priceCents, 0),
      ...overrides,
    },
  });
}

/** Answers the picker that `buttonName` opens. */
export async function choosePhoto(page: Page, buttonName: string): Promise<void> {
  const buffer = await sharp(PHOTO_SUBJECT_PATH)
    .flatten({ background: 'linen' })
    .resize(800, 600)
    .jpeg()
    .toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
