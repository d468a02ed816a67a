import type { Formatters } from './formats';

/** `perBaseUnit` is how many of the unit make one kilogram or one litre. */
export const UNITS = {
  g: { symbol: 'g', baseUnit: 'kg', perBaseUnit: 1000 },
  kg: { symbol: 'kg', baseUnit: 'kg', perBaseUnit: 1 },
  ml: { symbol: 'ml', baseUnit: 'L', perBaseUnit: 1000 },
  cl: { symbol: 'cl', baseUnit: 'L', perBaseUnit: 100 },
  l: { symbol: 'L', baseUnit: 'L', perBaseUnit: 1 },
} as const;

interface MeasuredItem {
  priceCents: number;
  netQuantity: number | null;
  netQuantityUnit: keyof typeof UNITS | null;
}

/** Returns "250 g · €5.20/kg", or null for an item that has no net quantity. */
export function formatUnitPrice(
  { priceCents, netQuantity, netQuantityUnit }: MeasuredItem,
  { locale, formatMoney }: Formatters,
): string | null {
  if (!netQuantity || !netQuantityUnit) return null;
  const { symbol, baseUnit, perBaseUnit } = UNITS[netQuantityUnit];
  const unitPriceCents = Math.round((priceCents * perBaseUnit) / netQuantity);
  return `${netQuantity.toLocaleString(locale)}\u00A0${symbol} · ${formatMoney(unitPriceCents)}/${baseUnit}`;
}
