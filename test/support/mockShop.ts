import type { Shop } from '@/apis/shops';
import { buildCatalogue } from '@test/factories/catalogue';
import { buildShop } from '@test/factories/shop';

import { mockApi } from './mockApi';

/** Serves the merchant's shop and its catalogue. */
export function mockShop(overrides: Partial<Shop> = {}) {
  mockApi('GET /shops/shop-1', buildShop(overrides));
  mockApi('GET /shops/shop-1/catalogue', buildCatalogue());
}

/** Also answers PATCH, by applying its body. Returns the mock of that request. */
export function mockEditableShop(overrides: Partial<Shop> = {}) {
  mockShop(overrides);
  return mockApi('PATCH /shops/shop-1', ({ body }) =>
    buildShop({ ...overrides, ...(body as Partial<Shop>) }),
  );
}
