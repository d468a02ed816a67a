import type { Catalogue, Item } from '@/apis/catalogue';
import { createSearchMatcher } from '@/lib/search';

export interface HeadingRow {
  type: 'heading';
  id: string;
  name: string;
  /** The row's index in the list. */
  index: number;
}

export interface ItemEntry {
  item: Item;
  categoryName: string;
}

export type CatalogueRow = HeadingRow | ({ type: 'item'; id: string } & ItemEntry);

/** Flattens the items that match `query` under their categories. An empty category has no row. */
export function buildCatalogueRows({ categories }: Catalogue, query: string): CatalogueRow[] {
  const matchesQuery = createSearchMatcher(query);
  const rows: CatalogueRow[] = [];
  for (const { id, name: categoryName, items } of categories) {
    const matchingItems = items.filter((item) => matchesQuery(`${item.name} ${categoryName}`));
    if (matchingItems.length > 0)
      rows.push({ type: 'heading', id, name: categoryName, index: rows.length });
    matchingItems.forEach((item) => rows.push({ type: 'item', id: item.id, item, categoryName }));
  }
  return rows;
}
