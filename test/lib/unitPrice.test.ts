import { getFormatters } from '@/lib/formats';
import { formatUnitPrice } from '@/lib/unitPrice';

test.each([
  [130, 250, 'g', '250\u00A0g · €5.20/kg'],
  [900, 75, 'cl', '75\u00A0cl · €12.00/L'],
  [900, 0.75, 'l', '0.75\u00A0L · €12.00/L'],
  [110, 120, 'g', '120\u00A0g · €9.17/kg'],
  [130, null, null, null],
] as const)(
  'formats %i cents for %s %s as %s',
  (priceCents, netQuantity, netQuantityUnit, expectedText) => {
    expect(formatUnitPrice({ priceCents, netQuantity, netQuantityUnit }, getFormatters('en'))).toBe(
      expectedText,
    );
  },
);
