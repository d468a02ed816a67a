import { type Coordinates, getDistanceMeters } from './geo';
import { createSearchMatcher } from './search';

interface ListedShop extends Coordinates {
  id: string;
  name: string;
  category: string;
  isOpen: boolean;
}

export interface ShopFilters {
  query: string;
  trade: string | null;
  isOpenOnly: boolean;
  isFavouriteOnly: boolean;
}

export interface ShopEntry<Shop> {
  shop: Shop;
  /** Null without the device's position. */
  distanceMeters: number | null;
  isFavourite: boolean;
}

export const NO_SHOP_FILTERS: ShopFilters = {
  query: '',
  trade: null,
  isOpenOnly: false,
  isFavouriteOnly: false,
};

const nameCollator = new Intl.Collator('fr');

/** Sorts by distance from `position`, or by name when it is null. */
export function buildShopEntries<Shop extends ListedShop>(
  shops: Shop[],
  favouriteShopIds: string[],
  position: Coordinates | null,
): ShopEntry<Shop>[] {
  return shops
    .map((shop) => ({
      shop,
      distanceMeters: position && getDistanceMeters(position, shop),
      isFavourite: favouriteShopIds.includes(shop.id),
    }))
    .sort(
      (first, second) =>
        (first.distanceMeters ?? 0) - (second.distanceMeters ?? 0) ||
        nameCollator.compare(first.shop.name, second.shop.name),
    );
}

export function filterShopEntries<Shop extends ListedShop>(
  entries: ShopEntry<Shop>[],
  { query, trade, isOpenOnly, isFavouriteOnly }: ShopFilters,
): ShopEntry<Shop>[] {
  const matchesQuery = createSearchMatcher(query);
  return entries.filter(
    ({ shop, isFavourite }) =>
      (trade === null || shop.category === trade) &&
      (!isOpenOnly || shop.isOpen) &&
      (!isFavouriteOnly || isFavourite) &&
      matchesQuery(shop.name),
  );
}
