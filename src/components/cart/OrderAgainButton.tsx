import { router } from 'expo-router';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/apis/orders';
import { Button } from '@/components/core';
import { useOrderAgain } from '@/hooks/useOrderAgain';
import { useCartStore } from '@/store/cart';

import { ReplaceCartSheet } from './ReplaceCartSheet';

interface OrderAgainButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'icon' | 'style'
> {
  order: Order;
}

/** Opens the cart with the lines of `order`, after asking if that would discard other items. */
export function OrderAgainButton({ order, ...buttonProps }: OrderAgainButtonProps): ReactElement {
  const { t } = useTranslation('cart');
  const { mutate: fillCart, isPending } = useOrderAgain(order);
  const [isConfirming, setIsConfirming] = useState(false);

  function orderAgain(): void {
    setIsConfirming(false);
    fillCart(undefined, { onSuccess: () => router.push('/cart') });
  }

  function handlePress(): void {
    const orderedItemIds = new Set(order.lines.map((line) => line.itemId));
    if (useCartStore.getState().lines.every((line) => orderedItemIds.has(line.itemId)))
      orderAgain();
    else setIsConfirming(true);
  }

  return (
    <>
      <Button {...buttonProps} label={t('orderAgain')} loading={isPending} onPress={handlePress} />
      <ReplaceCartSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={orderAgain}
      />
    </>
  );
}
