// Whole euros, with or without spaces between thousands, then one or two decimals.
const PRICE_PATTERN = /^(\d*|\d{1,3}(?:\s\d{3})+)(?:[.,€](\d{1,2})?)?$/;
const CURRENCY_PATTERN = /^€|(€|eur|euros?)$/i;

/**
 * Reads a price as people type it: "3,8", "3.80", "3,80 €", "3€80", "1 234,50".
 * Returns null for anything else, including "1,234", whose separator is ambiguous.
 */
export function parsePriceCents(text: string): number | null {
  const match = PRICE_PATTERN.exec(text.trim().replace(CURRENCY_PATTERN, '').trim());
  const [, euros = '', decimals = ''] = match ?? [];
  if (!euros && !decimals) return null;
  return Number(euros.replace(/\s/g, '') + decimals.padEnd(2, '0'));
}

/** Returns the text of a price field, such as "3,80", which `parsePriceCents` reads back. */
export function formatPriceInput(cents: number, locale: string): string {
  return (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2, useGrouping: false });
}
