import { router } from 'expo-router';
import { type ComponentProps, useState } from 'react';

import type { Order } from '@/apis/orders';
import { useOrderAgain } from '@/hooks/useOrderAgain';
import { useCartStore } from '@/store/cart';

import type { ReplaceCartSheet } from './ReplaceCartSheet';

interface OrderAgainPrompt {
  requestOrderAgain: () => void;
  isPending: boolean;
  sheetProps: ComponentProps<typeof ReplaceCartSheet>;
}

/** Opens the cart with the lines of `order`, after asking if that would discard other items. */
export function useOrderAgainPrompt(order: Order): OrderAgainPrompt {
  const { mutate: fillCart, isPending } = useOrderAgain(order);
  const [isConfirming, setIsConfirming] = useState(false);

  function orderAgain(): void {
    setIsConfirming(false);
    fillCart(undefined, { onSuccess: () => router.push('/cart') });
  }

  function requestOrderAgain(): void {
    if (isPending) return;
    const orderedItemIds = new Set(order.lines.map((line) => line.itemId));
    const { lines } = useCartStore.getState();
    if (lines.every((line) => orderedItemIds.has(line.itemId))) orderAgain();
    else setIsConfirming(true);
  }

  return {
    requestOrderAgain,
    isPending,
    sheetProps: {
      visible: isConfirming,
      onClose: () => setIsConfirming(false),
      onConfirm: orderAgain,
    },
  };
}
