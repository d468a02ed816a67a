import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CartLine } from '@/lib/cart';
import { showToast } from '@/lib/toast';
import { type CartShop, MAX_LINE_COUNT, putCartLine, replaceCart } from '@/store/cart';

interface AddToCart {
  addLine: (line: CartLine) => void;
  /** True while the customer is asked whether to clear another shop's cart. */
  isConfirming: boolean;
  confirmReplacement: () => void;
  cancelReplacement: () => void;
}

export function useAddToCart({ id, name, category }: CartShop): AddToCart {
  const { t } = useTranslation('cart');
  const [blockedLine, setBlockedLine] = useState<CartLine | null>(null);

  const addLine = useCallback(
    (line: CartLine) => {
      const result = putCartLine({ id, name, category }, line);
      if (result === 'other_shop') setBlockedLine(line);
      if (result === 'cart_full') {
        showToast({
          type: 'error',
          title: t('full.title'),
          message: t('full.message', { limit: MAX_LINE_COUNT }),
        });
      }
    },
    [id, name, category, t],
  );

  function confirmReplacement(): void {
    if (blockedLine) replaceCart({ id, name, category }, { lines: [blockedLine], changes: [] });
    setBlockedLine(null);
  }

  return {
    addLine,
    isConfirming: blockedLine !== null,
    confirmReplacement,
    cancelReplacement: () => setBlockedLine(null),
  };
}
