import type { IllustrationName } from '@/constants';

const TRADE_ILLUSTRATIONS = {
  bakery: 'croissant',
  pastry: 'shortcake',
  butcher: 'cut-of-meat',
  cheese: 'cheese-wedge',
  greengrocer: 'red-apple',
  grocery: 'shopping-cart',
  fishmonger: 'fish',
  florist: 'bouquet',
  wine: 'wine-glass',
  pharmacy: 'pill',
  bookshop: 'books',
  caterer: 'shallow-pan-of-food',
  hardware: 'hammer-and-wrench',
  other: 'shopping-bags',
} as const satisfies Record<string, IllustrationName>;

export type Trade = keyof typeof TRADE_ILLUSTRATIONS;

export const TRADES = Object.keys(TRADE_ILLUSTRATIONS) as Trade[];

/** A shop's `category` is free text; only the known trades are translated and illustrated. */
export function isKnownTrade(category: string): category is Trade {
  return Object.hasOwn(TRADE_ILLUSTRATIONS, category);
}

export function getTradeIllustration(category: string): IllustrationName {
  return TRADE_ILLUSTRATIONS[isKnownTrade(category) ? category : 'other'];
}
