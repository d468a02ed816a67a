import type { Catalogue } from '@/apis/catalogue';
import { buildCategory, buildItem } from '@test/factories/catalogue';
import { buildShop } from '@test/factories/shop';
import { mockApi } from '@test/support/mockApi';

export const LOAF = buildItem();
const BAGUETTE = buildItem({ id: 'item-2', name: 'Baguette', priceCents: 130 });
const ECLAIR = buildItem({
  id: 'item-3',
  categoryId: 'category-2',
  name: 'Éclair',
  priceCents: 380,
  barcode: '3250390001234',
  available: false,
});

export const CATALOGUE: Catalogue = {
  categories: [
    buildCategory({ items: [LOAF, BAGUETTE] }),
    buildCategory({ id: 'category-2', name: 'Gâteaux', sort: 1, items: [ECLAIR] }),
  ],
};

export function mockCatalogue(response: object = CATALOGUE) {
  mockApi('GET /shops/shop-1', buildShop());
  return mockApi('GET /shops/shop-1/catalogue', response);
}
