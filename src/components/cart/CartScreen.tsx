import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader, EmptyState, Screen } from '@/components/core';
import { openOrderTracking } from '@/components/orders/openOrderTracking';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { type PlacementResult, usePlaceOrder } from '@/hooks/usePlaceOrder';
import { playHaptic } from '@/lib/haptics';
import { useCartStore } from '@/store/cart';

import { CartChangesBanner } from './CartChanges';
import { CheckoutForm } from './CheckoutForm';

export function CartScreen(): ReactElement {
  const { t } = useTranslation('cart');
  const shop = useCartStore((state) => state.shop);
  const hasLines = useCartStore((state) => state.lines.length > 0);
  const placement = usePlaceOrder();
  const { requestPermission } = useNotificationPermission();

  function handleResult(result: PlacementResult): void {
    if (result.outcome === 'earlier_order') {
      router.push(`/order/${result.orderId}?isEarlierOrder=true`);
    } else if (result.outcome === 'placed') {
      playHaptic('success');
      // Back from the order leads to the tabs, not to the shop or the cart.
      if (router.canDismiss()) router.dismissAll();
      openOrderTracking(result.orderId);
    }
    if ('orderId' in result) void requestPermission();
  }

  if (shop && hasLines) {
    return (
      <CheckoutForm
        cartShop={shop}
        placement={placement}
        onPlaceOrder={(request) =>
          placement.mutate(request, { onSuccess: handleResult, onError: () => playHaptic('error') })
        }
      />
    );
  }

  // A placed order empties the cart just before the next screen covers it.
  const isLeaving = placement.isPending || placement.data?.outcome === 'placed';
  return (
    <Screen header={<DetailHeader title={t('title')} />}>
      {shop && <CartChangesBanner shopId={shop.id} />}
      {!isLeaving && (
        <EmptyState
          illustration="basket"
          title={t('empty.title')}
          message={t('empty.message')}
          action={
            shop
              ? { label: t('addItems'), onPress: () => router.dismissTo(`/shop/${shop.id}`) }
              : { label: t('empty.action'), onPress: () => router.dismissTo('/shops') }
          }
        />
      )}
    </Screen>
  );
}
