import type { Shop } from '@/apis/shops';
import { buildCatalogue } from '@test/factories/catalogue';
import { buildShop } from '@test/factories/shop';

import { mockApi } from './mockApi';

/** Serves the merchant's shop and its catalogue. Returns the mock of PATCH, which applies the body. */
export function mockShop(overrides: Partial<Shop> = {}) {
  const shop = buildShop(overrides);
  mockApi('GET /shops/shop-1', shop);
  mockApi('GET /shops/shop-1/catalogue', buildCatalogue());
  return mockApi('PATCH /shops/shop-1', ({ body }) => ({ ...shop, ...(body as object) }));
}
