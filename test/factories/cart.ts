import { buildCartLine, type CartLine } from '@/lib/cart';

import { buildItem } from './catalogue';

/** Two loaves at €4.50. */
export function buildLine(overrides: Partial<CartLine> = {}): CartLine {
  return { ...buildCartLine(buildItem(), 'Pains', 2), ...overrides };
}
