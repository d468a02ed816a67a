import type { Catalogue, Category, Item } from '@/apis/catalogue';

export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    id: 'item-1',
    shopId: 'shop-1',
    categoryId: 'category-1',
    name: 'Pain de campagne',
    description: '',
    sort: 0,
    priceCents: 450,
    available: true,
    soldOutUntil: null,
    reference: null,
    barcode: null,
    netQuantity: null,
    netQuantityUnit: null,
    allergens: null,
    ageRestricted: false,
    photoUrl: null,
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return { id: 'category-1', name: 'Pains', sort: 0, items: [buildItem()], ...overrides };
}

/** A catalogue of one category. */
export function buildCatalogue(items: Item[] = [buildItem()]): Catalogue {
  return { categories: [buildCategory({ items })] };
}
