/** Edits of the server's responses, for shops and catalogues that the seed does not have. */
import type { Catalogue } from '@/apis/catalogue';
import type { Shop } from '@/apis/shops';
import type { Schemas } from '@/apis/types';

import { BAKERY_NAME, LONG_ITEM_NAME, LONG_SHOP_NAME } from './customer';

const ROW_COUNT = 1000;

export function closeShop(shop: Shop): Shop {
  return {
    ...shop,
    isOpen: false,
    closedReason: 'outside_hours',
    nextChangeAt: new Date(new Date().setUTCHours(24 + 8, 0, 0, 0)).toISOString(),
    closures: [{ startDate: '2099-08-03', endDate: '2099-08-23' }],
  };
}

/** The shops that other captures create share one address, and their pins cover the bakery's. */
export function removeCreatedShops({
  items,
}: Schemas['ShopListResponse']): Schemas['ShopListResponse'] {
  return { items: items.filter(({ address }) => !address.startsWith('8 rue de Lappe')) };
}

export function enlargeShopList({
  items,
}: Schemas['ShopListResponse']): Schemas['ShopListResponse'] {
  const copies = Array.from({ length: ROW_COUNT }, (_, index) => ({
    ...items[index % items.length]!,
    id: `copy-${index}`,
    name: `Commerce ${index + 1}`,
  }));
  const bakery = items.find(({ name }) => name === BAKERY_NAME)!;
  return { items: [{ ...bakery, name: LONG_SHOP_NAME }, ...copies] };
}

export function enlargeCatalogue(catalogue: Catalogue): Catalogue {
  const category = catalogue.categories[0]!;
  const item = category.items[0]!;
  const copies = Array.from({ length: ROW_COUNT }, (_, index) => ({
    ...category.items[index % category.items.length]!,
    id: `copy-${index}`,
  }));
  const items = [
    { ...item, name: LONG_ITEM_NAME, priceCents: 99_999, ageRestricted: true },
    ...copies,
  ];
  return { ...catalogue, categories: [{ ...category, items }] };
}

export function setItemPhotos(catalogue: Catalogue, photoUrl: string): Catalogue {
  const categories = catalogue.categories.map((category) => ({
    ...category,
    items: category.items.map((item) =>
      item.name.startsWith('Pain') ? { ...item, photoUrl } : item,
    ),
  }));
  return { ...catalogue, categories };
}
