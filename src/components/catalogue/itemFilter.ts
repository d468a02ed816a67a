import type { Catalogue, Category, Item } from '@/apis/catalogue';
import { createSearchMatcher } from '@/lib/search';

export type ItemFilter =
  | { type: 'all' }
  | { type: 'category'; categoryId: string }
  // The items are fixed when the filter is chosen, so that a row does not vanish under the thumb.
  | { type: 'unavailable'; itemIds: ReadonlySet<string> };

export const ALL_ITEMS: ItemFilter = { type: 'all' };

export type ListRow =
  | { type: 'heading'; id: string; name: string; itemCount: number }
  | { type: 'item'; id: string; item: Item; categoryName: string };

export function listItems({ categories }: Catalogue): Item[] {
  return categories.flatMap((category) => category.items);
}

function matchesFilter(item: Item, filter: ItemFilter): boolean {
  if (filter.type === 'category') return item.categoryId === filter.categoryId;
  if (filter.type === 'unavailable') return !item.available || filter.itemIds.has(item.id);
  return true;
}

function getSearchText({ name, reference, barcode }: Item, category: Category): string {
  return [name, category.name, reference, barcode].join(' ');
}

/** A search covers the whole catalogue, whatever the filter. */
export function buildListRows(catalogue: Catalogue, filter: ItemFilter, query: string): ListRow[] {
  const matchesQuery = createSearchMatcher(query);
  return catalogue.categories.flatMap((category): ListRow[] => {
    const items = category.items.filter((item) =>
      query ? matchesQuery(getSearchText(item, category)) : matchesFilter(item, filter),
    );
    if (items.length === 0) return [];
    const { id, name } = category;
    return [
      { type: 'heading', id, name, itemCount: items.length },
      ...items.map((item) => ({ type: 'item' as const, id: item.id, item, categoryName: name })),
    ];
  });
}
