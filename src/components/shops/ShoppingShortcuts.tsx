import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Order } from '@/apis/orders';
import type { Shop } from '@/apis/shops';
import { ReplaceCartSheet } from '@/components/cart/ReplaceCartSheet';
import { useOrderAgainPrompt } from '@/components/cart/useOrderAgainPrompt';
import { Banner, Card, Icon, Text } from '@/components/core';
import { colors, radii, sizes, spacing, textColors } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveOrders, usePastOrders } from '@/hooks/useOrders';
import { getItemCount, getTotalCents } from '@/lib/cart';
import { useCartStore } from '@/store/cart';

/** Leads back to an unfinished cart. */
export function CartBanner(): ReactElement | null {
  const { t } = useTranslation('cart');
  const { formatMoney } = useFormatters();
  const shop = useCartStore((state) => state.shop);
  const lines = useCartStore((state) => state.lines);
  if (!shop || lines.length === 0) return null;
  return (
    <Banner
      tone="action"
      icon="shopping-basket"
      title={t('viewCart', { count: getItemCount(lines) })}
      message={`${shop.name} · ${formatMoney(getTotalCents(lines))}`}
      onPress={() => router.push('/cart')}
    />
  );
}

function OrderAgainCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['cart', 'orders']);
  const { requestOrderAgain, isPending, sheetProps } = useOrderAgainPrompt(order);
  const contents = order.lines
    .map((line) => `${line.qty}\u00A0×\u00A0${line.nameSnapshot}`)
    .join(', ');
  const itemCount = order.lines.reduce((sum, line) => sum + line.qty, 0);

  return (
    <>
      <Card
        tone="action"
        aria-label={t('orderAgain')}
        accessibilityHint={`${order.shop.name}, ${contents}`}
        aria-busy={isPending}
        onPress={requestOrderAgain}
        style={styles.card}
      >
        <View style={styles.text}>
          <Text variant="bodyStrong">{t('orderAgain')}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {order.shop.name} · {t('orders:itemCount', { count: itemCount })}
          </Text>
        </View>
        <View aria-hidden style={styles.disc}>
          {isPending ? (
            <ActivityIndicator color={textColors.onAction} />
          ) : (
            <Icon name="replay" size={sizes.iconLarge} color="onAction" />
          )}
        </View>
      </Card>
      <ReplaceCartSheet {...sheetProps} />
    </>
  );
}

/** Offers the last collected order from a shop with no order in progress, preferably an open one. */
export function LastOrderCard({ shops }: { shops: Shop[] }): ReactElement | null {
  const pastOrders = usePastOrders().data ?? [];
  const activeShopIds = useActiveOrders().data?.map((order) => order.shopId) ?? [];
  const findShop = (shopId: string): Shop | undefined => shops.find(({ id }) => id === shopId);
  const orders = pastOrders.filter(
    ({ status, shopId }) =>
      status === 'handed_over' && findShop(shopId) && !activeShopIds.includes(shopId),
  );
  const order = orders.find(({ shopId }) => findShop(shopId)?.isOpen) ?? orders[0];
  return order ? <OrderAgainCard order={order} /> : null;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.banner,
  },
  text: { flex: 1 },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
});
