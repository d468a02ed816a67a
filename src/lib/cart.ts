export interface CartLine {
  itemId: string;
  name: string;
  categoryName: string;
  photoUrl: string | null;
  ageRestricted: boolean;
  unitPriceCents: number;
  qty: number;
  note: string;
}

export type CartChange = { itemId: string; name: string } & (
  { kind: 'removed' } | { kind: 'repriced'; previousPriceCents: number; priceCents: number }
);

export interface CartRevision {
  lines: CartLine[];
  changes: CartChange[];
}

interface CatalogueItem {
  id: string;
  name: string;
  photoUrl: string | null;
  ageRestricted: boolean;
  priceCents: number;
  available: boolean;
}

interface CatalogueCategory {
  name: string;
  items: CatalogueItem[];
}

interface OrderedLine {
  itemId: string;
  nameSnapshot: string;
  unitPriceCents: number;
  qty: number;
  note: string | null;
}

const BANKNOTES_CENTS = [500, 1000, 2000, 5000, 10_000, 20_000];
const OFFERED_BANKNOTE_COUNT = 3;

export function buildCartLine(
  item: CatalogueItem,
  categoryName: string,
  qty: number,
  note = '',
): CartLine {
  const { id, name, photoUrl, ageRestricted, priceCents } = item;
  return {
    itemId: id,
    name,
    categoryName,
    photoUrl,
    ageRestricted,
    unitPriceCents: priceCents,
    qty,
    note,
  };
}

export function getTotalCents(lines: CartLine[]): number {
  return lines.reduce((total, line) => total + line.unitPriceCents * line.qty, 0);
}

export function getItemCount(lines: CartLine[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}

/** Maps the id of each available item to its price. */
export function getAvailablePrices(categories: CatalogueCategory[]): Map<string, number> {
  const items = categories.flatMap((category) => category.items).filter((item) => item.available);
  return new Map(items.map((item) => [item.id, item.priceCents]));
}

/** Gives each line its price in `pricesByItemId`, and removes the lines that have none. */
export function repriceLines(lines: CartLine[], pricesByItemId: Map<string, number>): CartRevision {
  const revision: CartRevision = { lines: [], changes: [] };
  for (const line of lines) {
    const { itemId, name, unitPriceCents: previousPriceCents } = line;
    const priceCents = pricesByItemId.get(itemId);
    if (priceCents === undefined) {
      revision.changes.push({ kind: 'removed', itemId, name });
    } else if (priceCents === previousPriceCents) {
      revision.lines.push(line);
    } else {
      revision.lines.push({ ...line, unitPriceCents: priceCents });
      revision.changes.push({ kind: 'repriced', itemId, name, previousPriceCents, priceCents });
    }
  }
  return revision;
}

/** Rebuilds a past order's lines at today's prices. A cart has one line per item. */
export function buildRepeatedLines(
  orderedLines: OrderedLine[],
  categories: CatalogueCategory[],
  maxQuantity: number,
): CartRevision {
  const currentLines = new Map(
    categories.flatMap(({ name, items }) =>
      items.map((item) => [item.id, buildCartLine(item, name, 0)] as const),
    ),
  );
  const linesByItemId = new Map<string, CartLine>();
  for (const { itemId, nameSnapshot, unitPriceCents, qty, note } of orderedLines) {
    const earlierLine = linesByItemId.get(itemId);
    const deletedItem = {
      name: nameSnapshot,
      categoryName: '',
      photoUrl: null,
      ageRestricted: false,
    };
    linesByItemId.set(itemId, {
      ...(currentLines.get(itemId) ?? deletedItem),
      itemId,
      unitPriceCents,
      qty: Math.min(qty + (earlierLine?.qty ?? 0), maxQuantity),
      note: note ?? earlierLine?.note ?? '',
    });
  }
  return repriceLines([...linesByItemId.values()], getAvailablePrices(categories));
}

/** Returns the smallest euro notes that exceed `totalCents`. */
export function getCoveringBanknotes(totalCents: number): number[] {
  return BANKNOTES_CENTS.filter((cents) => cents > totalCents).slice(0, OFFERED_BANKNOTE_COUNT);
}
