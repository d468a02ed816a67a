import type { IllustrationName } from '@/constants';

import { PRODUCT_KEYWORDS } from './productKeywords';
import { normalizeSearchText } from './search';
import { getTradeIllustration } from './trades';

const MAX_KEYWORD_WORD_COUNT = 3;

const illustrationsByKeyword = new Map(
  Object.entries(PRODUCT_KEYWORDS).flatMap(([name, keywords]) =>
    keywords.split(', ').map((keyword) => [keyword, name as IllustrationName] as const),
  ),
);

/**
 * The earliest keyword wins, since French names the product first ("tarte aux pommes"), and then
 * the longest ("pain au chocolat" before "pain").
 */
function findIllustration(text: string): IllustrationName | undefined {
  const words = normalizeSearchText(text).split(' ');
  for (let startIndex = 0; startIndex < words.length; startIndex += 1) {
    for (let wordCount = MAX_KEYWORD_WORD_COUNT; wordCount > 0; wordCount -= 1) {
      const phrase = words.slice(startIndex, startIndex + wordCount).join(' ');
      const match =
        illustrationsByKeyword.get(phrase) ??
        illustrationsByKeyword.get(phrase.replace(/[sx]$/, ''));
      if (match) return match;
    }
  }
  return undefined;
}

/** Picks an item's illustration from its name, then its category's name, then its shop's trade. */
export function getItemIllustration(
  itemName: string,
  categoryName: string,
  trade: string,
): IllustrationName {
  return (
    findIllustration(itemName) ?? findIllustration(categoryName) ?? getTradeIllustration(trade)
  );
}
